import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaidPlanGate } from '@/common/entitlements/PaidPlanGate';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { EmptyState } from '@/ui/EmptyState';

/** The server refuses news too. This also hides stories that were saved on the phone earlier. */
export function NewsGate({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  if (useEntitlements().data?.schoolMode) {
    return <EmptyState icon="shield-check-outline" title={t('errors.school_mode')} body={t('news.alternative')} />;
  }
  return <PaidPlanGate description={t('news.description')}>{children}</PaidPlanGate>;
}
