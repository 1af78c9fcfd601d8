import { endpoints, type ClassKey, type Student } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STUDENT_QUERIES } from '../../common/classes/classContext';
import { ConfirmButton } from '../../ui/ConfirmButton';

export function RemoveStudentButton({ classId, userId, displayName }: ClassKey & Student): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t('remove')}
      subject={displayName}
      consequence={t('removeBody')}
      changedEndpoints={STUDENT_QUERIES}
      sendRequest={(api) => api.call(endpoints.removeStudent, { classId, userId })}
    />
  );
}
