import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SCORE_WEIGHTS } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';
import { ScoreBar } from '@/ui/ScoreBar';
import { useScore } from '@/common/score/useScore';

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
        <CircledMark value={score.total} label={t('score.outOf1000')} />
        <Text>{t('score.introduction')}</Text>
      </Block>
      {PARTS.map(({ name, icon, href }) => (
        <Block key={name} hasRule gap="sm" margin={<Icon name={icon} />}>
          <ScoreBar label={t(`score.${name}`)} score={score[name]} />
          <Text variant="caption" color="muted">
            {t('score.weight', { percent: 10 * SCORE_WEIGHTS[name] })} {t(`score.${name}Detail`)}
          </Text>
          <Button variant="link" label={t(`score.${name}Action`)} onPress={() => router.navigate(href)} />
        </Block>
      ))}
    </Screen>
  );
}
