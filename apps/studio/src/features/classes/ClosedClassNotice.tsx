import { useNavigate } from 'react-router';
import { endpoints, type ApiClient } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../ui/ConfirmButton';
import type { ClassProps } from '../../common/classes/classContext';

export function ClosedClassNotice({ schoolClass }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();

  async function deleteClass(api: ApiClient): Promise<void> {
    await api.call(endpoints.deleteClass, { classId: schoolClass.id });
    await navigate('/');
  }

  return (
    <div className="band stack">
      <p className="notice">{t('class_inactive')}</p>
      <ConfirmButton
        label={t('deleteClass')}
        subject={schoolClass.name}
        consequence={t('deleteClassBody')}
        changedEndpoints={[endpoints.listClasses]}
        sendRequest={deleteClass}
      />
    </div>
  );
}
