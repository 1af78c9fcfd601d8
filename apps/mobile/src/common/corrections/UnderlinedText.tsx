import { ignoreDoubleTap } from '@/ui/doubleTap';
import { formatFixes, type Correction } from '@coach/contract';
import { splitBySpans } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { NoteLink } from '@/common/notes/NoteLink';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { SpanishText, Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { listCorrectionCardSources } from './correctionCards';

/** The learner's text with its errors underlined. A tap explains one, applies its fix or adds it to review. */
export function UnderlinedText({ text, corrections }: { text: string; corrections: Correction[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [openCorrection, setOpenCorrection] = useState<Correction>();
  const [appliedFixesByStart, setAppliedFixesByStart] = useState<Partial<Record<number, string>>>({});
  const cardSources = openCorrection ? listCorrectionCardSources(text, corrections, [openCorrection]) : [];
  const closeSheet = (): void => setOpenCorrection(undefined);

  function renderCorrection(correction: Correction, originalText: string): ReactElement {
    const appliedFix = appliedFixesByStart[correction.start];
    const isApplied = appliedFix !== undefined;
    const tone = isApplied ? 'success' : 'error';
    return (
      <NativeText
        key={correction.start}
        role="link"
        onPress={ignoreDoubleTap(() => setOpenCorrection(correction))}
        style={{
          color: colors[tone],
          backgroundColor: colors[`${tone}Surface`],
          textDecorationLine: isApplied ? 'none' : 'underline',
        }}
      >
        {appliedFix ?? originalText}
      </NativeText>
    );
  }

  function applyFix({ start }: Correction, fix: string): void {
    setAppliedFixesByStart({ ...appliedFixesByStart, [start]: fix });
    closeSheet();
  }

  return (
    <>
      <SpanishText>
        {splitBySpans(text, corrections).map((segment) =>
          segment.span ? renderCorrection(segment.span, segment.text) : segment.text,
        )}
      </SpanishText>
      {openCorrection && (
        <Sheet
          title={`${text.slice(openCorrection.start, openCorrection.end)} → ${formatFixes(openCorrection)}`}
          onClose={closeSheet}
        >
          <Block gap="sm">
            <Text>{openCorrection.message}</Text>
            <NoteLink pattern={openCorrection.pattern} onOpen={closeSheet} />
            {cardSources.length > 0 && <AddToReviewButton variant="secondary" sources={cardSources} />}
            {[openCorrection.fix, ...(openCorrection.alternatives ?? [])].map((fix) => (
              <Button
                key={fix}
                label={openCorrection.alternatives ? t('skills.chooseFix', { fix }) : t('skills.applyFix')}
                onPress={() => applyFix(openCorrection, fix)}
              />
            ))}
          </Block>
        </Sheet>
      )}
    </>
  );
}
