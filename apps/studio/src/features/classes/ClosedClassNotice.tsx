import { endpoints, type ApiClient } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../ui/ConfirmButton';
import type { ClassProps } from './classProps';

export function ClosedClassNotice({ schoolClass }: ClassProps): ReactElement {
  const { t } = useTranslation();

  async function deleteClass(api: ApiClient): Promise<void> {
    await api.call(endpoints.deleteClass, { classId: schoolClass.id });
    location.hash = '/';
  }

  return (
    <div className="band stack">
      <p className="notice">{t('class_inactive')}</p>
      <ConfirmButton
        label={t('deleteClass')}
        subject={schoolClass.name}
        consequence={t('deleteClassBody')}
        sendRequest={deleteClass}
      />
    </div>
  );
}
