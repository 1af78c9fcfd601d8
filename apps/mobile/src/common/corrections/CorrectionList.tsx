import type { Correction } from '@coach/contract';
import type { ReactElement } from 'react';
import { NoteLink } from '@/common/notes/NoteLink';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { Text } from '@/ui/Text';
import { CorrectedText } from './CorrectedText';
import { getCorrectionCardSource } from './correctionCards';

interface CorrectionListProps {
  text: string;
  corrections: Correction[];
  /** Adds "Add to review" and the links to the grammar notes. */
  hasActions?: boolean;
}

/** The learner's text with its fixes, and the reason for each. */
export function CorrectionList({ text, corrections, hasActions }: CorrectionListProps): ReactElement {
  const patterns = [...new Set(corrections.map(({ pattern }) => pattern))];
  return (
    <>
      <CorrectedText text={text} fixes={corrections} />
      {corrections.map(({ start, message }) => (
        <Text key={start} variant="caption" color="muted">
          {message}
        </Text>
      ))}
      {hasActions && patterns.map((pattern) => <NoteLink key={pattern} pattern={pattern} />)}
      {hasActions && corrections.length > 0 && (
        <AddToReviewButton
          variant="link"
          sources={corrections.map((correction) => getCorrectionCardSource(text, corrections, correction))}
        />
      )}
    </>
  );
}
