import { GAMES } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgress } from '@/store/useProgress';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { GAME_ICONS } from '@/common/games/ArcadeGame';

export function ArcadeScreen(): ReactElement {
  const { t } = useTranslation();
  const completions = useProgress('completions');
  return (
    <Screen title={t('arcade.title')}>
      <Block hasRule>
        <Text color="muted">{t('arcade.rules')}</Text>
      </Block>
      {GAMES.map((game) => {
        const points = completions[`arcade:${game}`]?.bestPoints;
        return (
          <Row
            key={game}
            icon={GAME_ICONS[game]}
            title={t(`arcade.${game}`)}
            subtitle={t(`arcade.${game}Detail`)}
            detail={points ? t('arcade.bestPoints', { points }) : undefined}
            onPress={() => router.navigate(`/arcade/${game}`)}
          />
        );
      })}
    </Screen>
  );
}
