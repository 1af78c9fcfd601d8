import { listDialogues } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTileBackground, Tile, TileGrid } from '@/ui/Tile';
import { findPictureName } from '@/common/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { CATEGORIES } from './categories';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isFullWidth title={t('dialogues.title')}>
      <TileGrid>
        {CATEGORIES.map((category, index) => (
          <Tile
            key={category}
            picture={findPictureName('dialogueCategories', category)}
            title={t(`dialogues.${category}`)}
            subtitle={t('dialogues.count', { count: listDialogues(category).length })}
            background={getTileBackground(index)}
            onPress={() => router.navigate(`/on-the-go/${category}`)}
          />
        ))}
      </TileGrid>
    </Screen>
  );
}
