import { Link } from 'react-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '../../i18n/i18n';
import { ItemList, ItemRow } from '../../ui/ItemList';
import type { ClassProps } from '../../common/classes/classContext';
import { DeleteItemButton } from '../../common/classes/DeleteItemButton';
import { useDescribeTask } from '../../common/classes/useDescribeTask';
import { describeHomework } from './describeHomework';
import { NewHomeworkForm } from './NewHomeworkForm';

export function HomeworkTab({ schoolClass }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const classId = schoolClass.id;
  const describeTask = useDescribeTask(schoolClass);
  return (
    <div className="band columns">
      <NewHomeworkForm classId={classId} />
      <ItemList title={t('setForClass')} emptyText={t('noHomework')}>
        {schoolClass.homework.map(({ id, title, ...task }) => (
          <ItemRow
            key={id}
            detail={`${describeHomework(task, t)} · ${describeTask(task)}`}
            action={<DeleteItemButton kind="homework" classId={classId} id={id} title={title[uiLang]} />}
          >
            <Link to={`/classes/${classId}/homework/${id}`}>{title[uiLang]}</Link>
          </ItemRow>
        ))}
      </ItemList>
    </div>
  );
}
