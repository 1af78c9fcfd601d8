import { PLAN_ALLOWANCES, type Plan } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/ui/Figure';
import { Icon, type IconName } from '@/ui/Icon';
import { Block, Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';

const PLAN_ICONS: Record<Plan, IconName> = {
  free: 'notebook-outline',
  premium: 'star-outline',
  class: 'school-outline',
};

export function PlanSummary({ plan, isFeatured }: { plan: Plan; isFeatured?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { interactions, liveSeconds, images } = PLAN_ALLOWANCES[plan];
  return (
    <Block
      hasRule
      gap="xs"
      background={isFeatured ? 'accentSurface' : undefined}
      margin={<Icon name={PLAN_ICONS[plan]} />}
    >
      <Text role="heading" variant="title">
        {t(`plans.${plan}`)}
      </Text>
      <Text>
        {t(`plans.${plan}Detail`)} {t('plans.eachMonth')}
      </Text>
      <Inline gap="lg">
        <Figure value={secondsToMinutes(liveSeconds ?? 0)} label={t('plans.minutesShort')} />
        <Figure value={interactions ?? 0} label={t('plans.interactionsShort')} />
        <Figure value={images ?? 0} label={t('plans.images')} />
      </Inline>
    </Block>
  );
}
