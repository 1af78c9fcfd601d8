import { useColors } from './theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const SCALLOP_COUNT = 20;
const EDGE_RADIUS = 44;

const EDGE_PATH = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
  return `${index === 0 ? 'M' : 'A 8 8 0 0 1'} ${EDGE_RADIUS * Math.cos(angle)} ${EDGE_RADIUS * Math.sin(angle)}`;
}).join(' ');

interface StampProps extends PropsWithChildren {
  size: number;
  /** False draws only the dashed outline of the space that the stamp will fill. */
  isFilled: boolean;
}

/** A scalloped, tilted border around children. */
export function Stamp({ size, isFilled, children }: StampProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[{ width: size, height: size }, isFilled && styles.tilted]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {isFilled && <Path d={EDGE_PATH} fill={colors.accentSurface} stroke={colors.accent} strokeWidth={2.5} />}
        <Circle
          r={isFilled ? 38 : 44}
          fill="none"
          stroke={isFilled ? colors.accent : colors.border}
          strokeWidth={1.2}
          strokeDasharray={isFilled ? undefined : '4 4'}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tilted: { transform: [{ rotate: '-8deg' }] },
  content: { alignItems: 'center', justifyContent: 'center' },
});
