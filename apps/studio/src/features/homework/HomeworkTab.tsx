import { Link } from 'react-router';
import { useDraft } from '../../ui/draft';
import { useCreateRequest } from '../../ui/useCreateRequest';
import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaticApiQuery } from '../../api/requests';
import { useUiLang } from '../../i18n/i18n';
import { DueDateField, SelectField } from '../../ui/Fields';
import { Form, getDueDate, getFormText } from '../../ui/Form';
import { ItemList, ItemRow } from '../../ui/ItemList';
import type { ClassProps } from '../../common/classes/classContext';
import { DeleteItemButton } from '../../common/classes/DeleteItemButton';
import { useDescribeTask } from '../../common/classes/useDescribeTask';

function NewHomeworkForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const topics = useStaticApiQuery(endpoints.getCourseCatalog, {}).data?.examTopics ?? [];
  const draft = useDraft('homework', {});
  const request = useCreateRequest(draft, ({ api, id, formData }) => {
    const topicId = getFormText(formData, 'topicId') || null;
    return api.call(endpoints.createHomework, { classId, id, topicId, dueDate: getDueDate(formData) });
  });
  return (
    <Form title={t('newHomework')} submitLabel={t('setHomework')} request={request} draft={draft}>
      <SelectField label={t('homeworkTopic')} name="topicId">
        <option value="">{t('fullMock')}</option>
        {topics.map(({ id, title }) => (
          <option key={id} value={id}>
            {title[uiLang]}
          </option>
        ))}
      </SelectField>
      <DueDateField />
    </Form>
  );
}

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
            detail={describeTask(task)}
            action={<DeleteItemButton kind="homework" classId={classId} id={id} title={title[uiLang]} />}
          >
            <Link to={`/classes/${classId}/homework/${id}`}>{title[uiLang]}</Link>
          </ItemRow>
        ))}
      </ItemList>
    </div>
  );
}
