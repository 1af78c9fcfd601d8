import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui/Row';

export function PrivacyNotes(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row icon="eye-outline" title={t('classes.teacherSees')} subtitle={t('classes.teacherSeesBody')} />
      <Row icon="lock-outline" title={t('classes.staysPrivate')} subtitle={t('classes.staysPrivateBody')} />
      <Row icon="shield-check-outline" title={t('classes.schoolMode')} subtitle={t('classes.schoolModeBody')} />
    </>
  );
}
