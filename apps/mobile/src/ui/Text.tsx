import { splitBySpans, type TextSpan } from '@coach/domain';
import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type ColorName, type TextVariant } from './theme';

/** Large text is already readable, and at 200% a long word in it would not fit the page. */
export const MAX_SCALED_FONT_SIZE = 38;

/** The size at which the phone's text setting stops enlarging text. Parts of a screen that cannot scroll lower it. */
export const MaxFontSizeContext = createContext(MAX_SCALED_FONT_SIZE);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const maxFontSize = useContext(MaxFontSizeContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(maxFontSize / typography[variant].fontSize, 1)}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

/** Spanish is set in the serif, and a screen reader pronounces it as Spanish. */
export function SpanishText({ variant = 'reading', style, ...props }: TextProps): ReactElement {
  const isBold = variant === 'label' || variant === 'title' || variant === 'display';
  const { fontFamily } = typography[isBold ? 'title' : 'reading'];
  return (
    <Text
      accessibilityLanguage="es-ES"
      variant={variant}
      style={[{ fontFamily, fontWeight: 'normal' }, style]}
      {...props}
    />
  );
}

interface HighlightedTextProps extends TextProps {
  text: string;
  spans: TextSpan[];
}

/** Spanish text with a highlighter over spans. */
export function HighlightedText({ text, spans, ...props }: HighlightedTextProps): ReactElement {
  const colors = useColors();
  return (
    <SpanishText {...props}>
      {splitBySpans(text, spans).map((segment, index) => (
        <NativeText key={index} style={segment.span && { backgroundColor: colors.highlight }}>
          {segment.text}
        </NativeText>
      ))}
    </SpanishText>
  );
}
