import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import portraits from './generated/portraits.json';
import { PALETTES } from './theme';

const PORTRAIT_MARKUP: Record<string, string> = portraits;

/** id is a character of the course, "coach" or "examiner". The disc is light in both themes, since the ink is dark. */
export const Portrait = memo(function Portrait({ id, size }: { id: string; size: number }) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      <SvgXml width={size} height={size} xml={PORTRAIT_MARKUP[id] ?? portraits.coach} />
    </View>
  );
});

const styles = StyleSheet.create({ disc: { overflow: 'hidden', backgroundColor: PALETTES.light.rule } });
