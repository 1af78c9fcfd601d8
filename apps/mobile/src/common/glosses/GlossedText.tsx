import { ignoreDoubleTap } from '@/ui/doubleTap';
import { findWordSpans } from '@coach/content';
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
  const [selectedSpan, setSelectedSpan] = useState<TextSpan>();
  const segments = useMemo(() => splitBySpans(text, findWordSpans(text)), [text]);
  const { start: markStart = 0, end: markEnd = 0 } = selectedSpan ?? playingSpan ?? {};
  return (
    <>
      <SpanishText>
        {segments.map(({ text: segmentText, start, span }) => (
          <NativeText
            key={start}
            onPress={span && ignoreDoubleTap(() => setSelectedSpan(span))}
            style={start >= markStart && start < markEnd && { backgroundColor: colors.highlight }}
          >
            {segmentText}
          </NativeText>
        ))}
      </SpanishText>
      {selectedSpan && (
        <WordSheet word={text.slice(selectedSpan.start, selectedSpan.end)} onClose={() => setSelectedSpan(undefined)} />
      )}
    </>
  );
}
