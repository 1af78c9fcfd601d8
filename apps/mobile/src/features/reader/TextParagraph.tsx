import { findSentences } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';

/** A long text is played a paragraph at a time. */
export function TextParagraph({ text }: { text: string }): ReactElement {
  const [playingIndex, setPlayingIndex] = useState<number>();
  const sentences = findSentences(text);
  return (
    <>
      <GlossedText text={text} playingSpan={sentences[playingIndex ?? -1]} />
      {sentences.length > 0 && (
        <PlayButtons source={sentences.map((sentence) => sentence.text).join('\n')} onLineChange={setPlayingIndex} />
      )}
    </>
  );
}
