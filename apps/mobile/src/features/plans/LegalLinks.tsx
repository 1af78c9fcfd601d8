import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/useApiQuery';
import { LinkRow } from '@/ui/LinkRow';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useApiQuery(endpoints.getLegalUrls, {}).data ?? {};
  return (
    <>
      {termsUrl && <LinkRow title={t('plans.terms')} url={termsUrl} />}
      {privacyUrl && <LinkRow title={t('plans.privacy')} url={privacyUrl} />}
    </>
  );
}
