import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import pictures from './generated/pictures.json';
import { useColors, type ColorName } from './theme';

const PICTURE_BODIES: Record<string, string> = pictures;

/** A decorative drawing in the theme's colours. name is a value of pictureNames.json. */
export const Picture = memo(function Picture({ name, size }: { name: string | undefined; size: number }) {
  const colors = useColors();
  const body = PICTURE_BODIES[name ?? '']?.replace(/\{(\w+)\}/g, (_, colorName: ColorName) => colors[colorName]);
  if (!body) return null;
  return (
    <View aria-hidden>
      <SvgXml width={size} height={size} xml={`<svg viewBox="0 0 72 72" fill="${colors.text}">${body}</svg>`} />
    </View>
  );
});
