import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import pictures from './generated/pictures.json';
import { useColors, useHasLargeText, type ColorName } from './theme';

const PICTURE_BODIES: Record<string, string> = pictures;

interface PictureProps {
  name: string | undefined;
  size: number;
}

/** A decorative drawing in the theme's colours. name is a value of pictureNames.json. */
export const Picture = memo(function Picture({ name, size }: PictureProps) {
  const colors = useColors();
  const body = PICTURE_BODIES[name ?? '']?.replace(/\{(\w+)\}/g, (_, colorName: ColorName) => colors[colorName]);
  if (!body) return null;
  return (
    <View aria-hidden>
      <SvgXml width={size} height={size} xml={`<svg viewBox="0 0 72 72" fill="${colors.text}">${body}</svg>`} />
    </View>
  );
});

/** A Picture beside text. It is hidden when large text needs the width. */
export function SidePicture(props: PictureProps): ReactNode {
  return !useHasLargeText() && <Picture {...props} />;
}
