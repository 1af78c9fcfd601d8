import type { Correction } from '@coach/contract';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { NoteLink } from '@/common/notes/NoteLink';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { CorrectedText } from './CorrectedText';
import { listCorrectionCardSources } from './correctionCards';

interface CorrectionListProps {
  text: string;
  corrections: Correction[];
  /** Adds "Add to review" and the links to the grammar notes. */
  hasActions?: boolean;
  /** Shown under the reason for each correction. */
  renderCorrectionAction?: (correction: Correction) => ReactNode;
}

/** The learner's text with its fixes, and the reason for each. */
export function CorrectionList({
  text,
  corrections,
  hasActions,
  renderCorrectionAction,
}: CorrectionListProps): ReactElement {
  const patterns = [...new Set(corrections.map(({ pattern }) => pattern))];
  const cardSources = listCorrectionCardSources(text, corrections);
  return (
    <>
      <CorrectedText text={text} fixes={corrections} />
      {corrections.map((correction) => (
        <Fragment key={correction.start}>
          <Text variant="caption" color="muted">
            {correction.message}
          </Text>
          {renderCorrectionAction?.(correction)}
        </Fragment>
      ))}
      {hasActions && corrections.length > 0 && (
        <Inline>
          {cardSources.length > 0 && <AddToReviewButton variant="chip" sources={cardSources} />}
          {patterns.map((pattern) => (
            <NoteLink key={pattern} pattern={pattern} />
          ))}
        </Inline>
      )}
    </>
  );
}
