import { formatFixes } from '@coach/contract';
import { applyFixes, splitBySpans, type TextSpan } from '@coach/domain';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { SpanishText } from '@/ui/Text';
import { useColors, type TextVariant } from '@/ui/theme';

interface CorrectedTextProps {
  text: string;
  fixes: (TextSpan & { fix: string; alternatives?: string[] })[];
  variant?: TextVariant;
}

/** Renders text with the span of each of fixes struck through, followed by its fix. */
export function CorrectedText({ text, fixes, variant }: CorrectedTextProps): ReactElement {
  const colors = useColors();
  const labelFixes = fixes.map((span) => ({ ...span, fix: formatFixes(span) }));
  return (
    <SpanishText variant={variant} aria-label={applyFixes(text, labelFixes)}>
      {splitBySpans(text, fixes).map((segment, index) =>
        segment.span ? (
          <NativeText key={index}>
            <NativeText style={{ color: colors.error, textDecorationLine: 'line-through' }}>{segment.text}</NativeText>{' '}
            <NativeText style={{ color: colors.success }}>{formatFixes(segment.span)}</NativeText>
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </SpanishText>
  );
}
