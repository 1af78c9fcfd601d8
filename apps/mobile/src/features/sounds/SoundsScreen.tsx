import { listSoundLessons } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useProgress } from '@/store/useProgress';
import { Screen } from '@/ui/Screen';
import { SpanishText } from '@/ui/Text';
import { Tile, TileGrid } from '@/ui/Tile';

export function SoundsScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const completions = useProgress('completions');
  return (
    <Screen isFullWidth title={t('sounds.title')}>
      <TileGrid>
        {listSoundLessons().map(({ id, symbol, title }) => (
          <Tile
            key={id}
            picture={<SpanishText variant="title">{symbol}</SpanishText>}
            title={title[uiLang]}
            subtitle={completions[`drill:${id}`] && t('sounds.finished')}
            background={completions[`drill:${id}`] ? 'successSurface' : 'accentSurface'}
            onPress={() => router.navigate(`/sounds/${id}`)}
          />
        ))}
      </TileGrid>
    </Screen>
  );
}
