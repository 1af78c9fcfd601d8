import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, ScrollView, View, type TextInput } from 'react-native';
import type { TextSpan } from '@coach/domain';
import { Touchable } from './Button';
import { SpanishText } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { typography } from './theme';

const ACCENT_KEYS = ['á', 'é', 'í', 'ó', 'ú', 'ñ', '¿', '¡', 'ü'];

export interface SpanishFieldProps extends Omit<TextFieldProps, 'ref'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** A field for typing Spanish, with an accent row. Autocorrect is off, since it would answer for the learner. */
export function SpanishField({ value, onChangeText, style, ...props }: SpanishFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSpan>(undefined);
  // The selection is controlled only after an accent key; controlling it while typing makes the cursor jump.
  const [forcedSelection, setForcedSelection] = useState<TextSpan>();

  function insertCharacter(character: string): void {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    const textBefore = value.slice(0, start) + character;
    selectionRef.current = { start: textBefore.length, end: textBefore.length };
    onChangeText(textBefore + value.slice(end));
    setForcedSelection(selectionRef.current);
    inputRef.current?.focus();
  }

  return (
    <View>
      <TextField
        ref={inputRef}
        accessibilityLanguage="es-ES"
        autoCorrect={false}
        spellCheck={false}
        value={value}
        selection={forcedSelection}
        onChangeText={(text) => {
          setForcedSelection(undefined);
          onChangeText(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        style={[styles.input, style]}
        {...props}
      />
      {!props.readOnly && (
        <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
          {ACCENT_KEYS.map((character) => (
            <Touchable isRepeatable key={character} onPress={() => insertCharacter(character)} style={styles.key}>
              <SpanishText color="accent">{character}</SpanishText>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: typography.reading.fontFamily, fontSize: typography.reading.fontSize },
  key: { alignItems: 'center' },
});
