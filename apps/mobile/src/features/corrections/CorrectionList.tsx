import type { Correction } from '@coach/contract';
import type { ReactElement } from 'react';
import { AddToReviewButton } from '@/features/review/AddToReviewButton';
import { Text } from '@/ui/Text';
import { CorrectedText } from './CorrectedText';
import { getCorrectionCardSource } from './correctionCards';

interface CorrectionListProps {
  text: string;
  corrections: Correction[];
  canAddToReview?: boolean;
}

/** The learner's text with its fixes, and the reason for each. */
export function CorrectionList({ text, corrections, canAddToReview }: CorrectionListProps): ReactElement {
  return (
    <>
      <CorrectedText text={text} fixes={corrections} />
      {corrections.map(({ start, message }) => (
        <Text key={start} variant="caption" color="muted">
          {message}
        </Text>
      ))}
      {canAddToReview && corrections.length > 0 && (
        <AddToReviewButton
          variant="link"
          sources={corrections.map((correction) => getCorrectionCardSource(text, corrections, correction))}
        />
      )}
    </>
  );
}
