import { PLAN_ALLOWANCES, type Plan } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { getDisplayAmount } from './QuotaMeter';

export function PlanSummary({ plan, isCurrent }: { plan: Plan; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { interactions, liveSeconds, images } = PLAN_ALLOWANCES[plan];
  const minutes = getDisplayAmount('liveSeconds', liveSeconds ?? 0);
  return (
    <Block
      hasRule
      gap="xs"
      background={isCurrent ? 'accentSurface' : undefined}
      margin={isCurrent && <Icon name="check-bold" />}
    >
      <Text role="heading" variant="heading">
        {isCurrent ? t('plans.current', { plan: t(`plans.${plan}`) }) : t(`plans.${plan}`)}
      </Text>
      <Text>{t('plans.allowance', { interactions, minutes, images })}</Text>
      <Text variant="caption" color="muted">
        {t(`plans.${plan}Detail`)}
      </Text>
    </Block>
  );
}
