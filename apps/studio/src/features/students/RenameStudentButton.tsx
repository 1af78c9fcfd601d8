import { endpoints, MAX_DISPLAY_NAME_LENGTH, type ClassKey, type Student } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STUDENT_QUERIES } from '../../common/classes/classContext';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { InputField, NOT_BLANK_PATTERN } from '../../ui/Fields';
import { getFormText } from '../../ui/Form';

export function RenameStudentButton({ displayName, ...key }: ClassKey & Student): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t('rename')}
      subject={displayName}
      consequence={t('renameBody')}
      changedEndpoints={STUDENT_QUERIES}
      sendRequest={(api, formData) =>
        api.call(endpoints.renameStudent, { ...key, displayName: getFormText(formData, 'displayName') })
      }
    >
      <InputField
        key={displayName}
        label={t('nameInClass')}
        name="displayName"
        defaultValue={displayName}
        required
        pattern={NOT_BLANK_PATTERN}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
      />
    </ConfirmButton>
  );
}
