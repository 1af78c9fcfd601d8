import { GAMES } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgress } from '@/store/useProgress';
import { Figure } from '@/ui/Figure';
import { Block, Split } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { getTileBackground, Tile, TileGrid } from '@/ui/Tile';
import { Picture } from '@/ui/Picture';
import { AREA_PICTURES } from '@/common/pictures/pictures';

export function ArcadeScreen(): ReactElement {
  const { t } = useTranslation();
  const completions = useProgress('completions');
  return (
    <Screen isFullWidth title={t('arcade.title')}>
      <Block>
        <Text color="muted">{t('arcade.rules')}</Text>
      </Block>
      <TileGrid>
        {GAMES.map((game, index) => {
          const bestPoints = completions[`arcade:${game}`]?.bestPoints;
          return (
            <Tile
              key={game}
              isWide
              picture={
                <Split trailing={bestPoints !== undefined && <Figure value={bestPoints} label={t('arcade.best')} />}>
                  <Picture name={AREA_PICTURES[game]} size={88} />
                </Split>
              }
              title={t(`arcade.${game}`)}
              subtitle={t(`arcade.${game}Detail`)}
              background={getTileBackground(index)}
              onPress={() => router.navigate(`/arcade/${game}`)}
            />
          );
        })}
      </TileGrid>
    </Screen>
  );
}
