import { getRemainingQuota, type Quota } from '@coach/contract';
import type { QuotaKind } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Icon, type IconName } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { formatSeconds } from '@/i18n/formatSeconds';

const QUOTA_ICONS: Record<QuotaKind, IconName> = {
  interactions: 'message-text-outline',
  liveSeconds: 'microphone-outline',
  images: 'image-outline',
  skillTasks: 'pencil-outline',
};

export function QuotaMeter({ kind, quota }: { kind: QuotaKind; quota: Quota }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const remainingAmount = getRemainingQuota(quota);
  const formatAmount = kind === 'liveSeconds' ? formatSeconds : String;
  return (
    <Block hasRule gap="xs" margin={<Icon name={QUOTA_ICONS[kind]} />}>
      <Text variant="label">{t(`plans.${kind}`)}</Text>
      {quota.limit !== null && <ProgressBar label={t(`plans.${kind}`)} fraction={remainingAmount / quota.limit} />}
      <Text variant="caption" color={remainingAmount === 0 ? 'error' : 'muted'}>
        {quota.limit === null
          ? t('plans.unlimited')
          : t('plans.remaining', {
              remaining: formatAmount(remainingAmount),
              limit: formatAmount(quota.limit),
              date: formatDate(quota.resetDate, uiLang),
            })}
      </Text>
    </Block>
  );
}
