import { MAX_EVENT_TEXT_LENGTH, type EventDraft } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordEvents } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useShowToast } from '@/ui/Toast';

const EXCERPT_LINE_COUNT = 3;

interface ReportSheetProps {
  report: Extract<EventDraft, { type: 'contentReported' | 'outputReported' }>;
  onChangeComment: (comment: string) => void;
  onSent?: () => void;
  onClose: () => void;
}

/** A report is an event, so it works offline. */
export function ReportSheet({ report, onChangeComment, onSent, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const recordEvents = useRecordEvents();
  const isCommentMissing = report.type === 'contentReported' && report.comment.trim() === '';

  function sendReport(): void {
    onClose();
    if (!recordEvents([report])) return;
    onChangeComment('');
    onSent?.();
    showToast(t('reports.saved'));
  }

  return (
    <Sheet
      title={t(`reports.${report.type}`)}
      onClose={onClose}
      footer={<Button label={t('common.send')} isDisabled={isCommentMissing} onPress={sendReport} />}
    >
      <Block>
        {report.type === 'outputReported' && (
          <>
            <Text>{t('reports.explanation')}</Text>
            <Text color="muted" numberOfLines={EXCERPT_LINE_COUNT}>
              {report.text}
            </Text>
          </>
        )}
        <TextField
          label={t(`reports.${report.type}Label`)}
          value={report.comment}
          onChangeText={onChangeComment}
          maxLength={MAX_EVENT_TEXT_LENGTH}
          multiline
          autoFocus={isCommentMissing}
        />
      </Block>
    </Sheet>
  );
}
