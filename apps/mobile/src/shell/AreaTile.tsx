import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/ui/theme';
import { Tile } from '@/ui/Tile';
import { AREA_PICTURES } from '@/common/pictures/pictures';

/** Each names a route, a message group and a picture. */
type Area =
  'live' | 'exam' | 'sounds' | 'mistakes' | 'drill' | 'arcade' | 'skills' | 'music' | 'news' | 'score' | 'capsule';

export function AreaTile({ area, background }: { area: Area; background: ColorName }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tile
      picture={AREA_PICTURES[area]}
      title={t(`${area}.title`)}
      subtitle={t(`${area}.summary`)}
      background={background}
      onPress={() => router.navigate(`/${area}`)}
    />
  );
}
