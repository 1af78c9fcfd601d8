import { SCORE_WEIGHTS } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { Figure } from '@/ui/Figure';
import { Icon } from '@/ui/Icon';
import { Block, Split } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useScore } from './useScore';

const PARTS = [
  { name: 'retention', icon: 'cards-outline', href: '/review' },
  { name: 'skills', icon: 'pencil-outline', href: '/skills' },
  { name: 'fluency', icon: 'microphone-outline', href: '/live' },
] as const;

export function ScoreScreen(): ReactElement {
  const { t } = useTranslation();
  const score = useScore();
  return (
    <Screen title={t('score.title')}>
      <Block hasRule gap="sm">
        <Figure value={score.total} label={t('score.outOf1000')} />
        <Text>{t('score.introduction')}</Text>
      </Block>
      {PARTS.map(({ name, icon, href }) => (
        <Block key={name} hasRule gap="sm" margin={<Icon name={icon} />}>
          <Split trailing={<Text variant="label" color="accent">{`${score[name]} / 100`}</Text>}>
            <Text role="heading" variant="label">
              {t(`score.${name}`)}
            </Text>
          </Split>
          <ProgressBar label={t(`score.${name}`)} fraction={score[name] / 100} />
          <Text variant="caption" color="muted">
            {t('score.weight', { percent: 10 * SCORE_WEIGHTS[name] })} {t(`score.${name}Detail`)}
          </Text>
          <Button variant="link" label={t(`score.${name}Action`)} onPress={() => router.push(href)} />
        </Block>
      ))}
    </Screen>
  );
}
