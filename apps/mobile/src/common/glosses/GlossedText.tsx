import { ignoreDoubleTap } from '@/ui/doubleTap';
import { findWordSpans } from '@coach/content';
import { splitBySpans, type TextSpan } from '@coach/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { SpanishText } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { WordSheet } from './WordSheet';

/** Spanish text in which a tap on any word opens its meaning. */
export function GlossedText({ text }: { text: string }): ReactElement {
  const colors = useColors();
  const [selectedSpan, setSelectedSpan] = useState<TextSpan>();
  const segments = useMemo(() => splitBySpans(text, findWordSpans(text)), [text]);
  return (
    <>
      <SpanishText>
        {segments.map(({ text: segmentText, span }) =>
          span ? (
            <NativeText
              key={span.start}
              onPress={ignoreDoubleTap(() => setSelectedSpan(span))}
              style={span === selectedSpan && { backgroundColor: colors.highlight }}
            >
              {segmentText}
            </NativeText>
          ) : (
            segmentText
          ),
        )}
      </SpanishText>
      {selectedSpan && (
        <WordSheet word={text.slice(selectedSpan.start, selectedSpan.end)} onClose={() => setSelectedSpan(undefined)} />
      )}
    </>
  );
}
