import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/api/useApi';
import { LinkRow } from '@/ui/LinkRow';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  // useApiQuery needs a learner's store, which does not exist before sign-in.
  const query = useQuery({
    queryKey: [endpoints.getLegalUrls.path],
    queryFn: () => api.call(endpoints.getLegalUrls, {}),
  });
  const { termsUrl, privacyUrl } = query.data ?? {};
  return (
    <>
      {termsUrl && <LinkRow title={t('plans.terms')} url={termsUrl} />}
      {privacyUrl && <LinkRow title={t('plans.privacy')} url={privacyUrl} />}
    </>
  );
}
