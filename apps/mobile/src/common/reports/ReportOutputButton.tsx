import type { Correction } from '@coach/contract';
import { MAX_REPORTED_TEXT_LENGTH, type EventOfType } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/ui/Button';
import { ReportSheet } from './ReportSheet';

type ReportOutputButtonProps = Pick<EventOfType<'outputReported'>, 'source' | 'text' | 'imageId'> & {
  /** Reported with text. */
  corrections?: Correction[];
  isIconOnly?: boolean;
};

/** Reports an ad, or text or a picture from a model. */
export function ReportOutputButton({
  source,
  text,
  imageId,
  corrections = [],
  isIconOnly,
}: ReportOutputButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [comment, setComment] = useState('');
  const [reportedText, setReportedText] = useState<string>();
  const fullText = [text, ...corrections.map(({ fix, message }) => `${fix}: ${message}`)].join('\n');
  const isReported = text === reportedText;
  const buttonProps = {
    icon: isReported ? 'message-alert' : 'message-alert-outline',
    label: t(isReported ? 'reports.done' : 'reports.outputReported'),
    isDisabled: isReported,
    onPress: () => setIsOpen(true),
  } as const;

  return (
    <>
      {isIconOnly ? <IconButton color="muted" {...buttonProps} /> : <Button variant="link" {...buttonProps} />}
      {isOpen && (
        <ReportSheet
          report={{
            type: 'outputReported',
            source,
            text: fullText.slice(0, MAX_REPORTED_TEXT_LENGTH),
            imageId,
            comment,
          }}
          onChangeComment={setComment}
          onSent={() => setReportedText(text)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
