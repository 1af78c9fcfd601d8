import { ignoreDoubleTap } from '@/ui/doubleTap';
import { findTextGlosses, findWordSpans, getSentence, type TextGlosses } from '@coach/content';
import { splitBySpans, type TextSpan } from '@coach/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { SpanishText } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { WordSheet } from './WordSheet';

interface GlossedTextProps {
  text: string;
  /** The sentence that is being played. */
  playingSpan?: TextSpan;
}

/** Spanish text in which a tap on any word opens its meaning. */
export function GlossedText({ text, playingSpan }: GlossedTextProps): ReactElement {
  const colors = useColors();
  const [selection, setSelection] = useState<TextGlosses>();
  const segments = useMemo(() => splitBySpans(text, findWordSpans(text)), [text]);
  const { start: markStart = 0, end: markEnd = 0 } = selection?.span ?? playingSpan ?? {};
  return (
    <>
      <SpanishText>
        {segments.map(({ text: segmentText, start, span }) => (
          <NativeText
            key={start}
            onPress={span && ignoreDoubleTap(() => setSelection(findTextGlosses(text, span)))}
            style={start >= markStart && start < markEnd && { backgroundColor: colors.highlight }}
          >
            {segmentText}
          </NativeText>
        ))}
      </SpanishText>
      {selection && (
        <WordSheet
          word={text.slice(selection.span.start, selection.span.end)}
          glosses={selection.glosses}
          sentence={getSentence(text, selection.span)}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}
