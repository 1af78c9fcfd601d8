import { findCharacter } from '@coach/content';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUiLang } from '@/i18n/LanguageProvider';
import { SpanishText } from '@/ui/Text';
import { useColors } from '@/ui/theme';

const SIZE = 36;

export function Avatar({ characterId }: { characterId: string }): ReactElement {
  const colors = useColors();
  const uiLang = useUiLang();
  return (
    <View aria-hidden style={[styles.circle, { borderColor: colors.accent, backgroundColor: colors.accentSurface }]}>
      <SpanishText variant="label" color="accent" maxFontSizeMultiplier={1}>
        {findCharacter(characterId)?.name[uiLang].charAt(0)}
      </SpanishText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
