import { MAX_EVENT_TEXT_LENGTH } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordEvents } from '@/store/useProgress';
import { Button, Touchable } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useShowToast } from '@/ui/Toast';

/** Reports a mistake in the course. The report is an event, so it works offline. */
export function ReportButton({ contentId }: { contentId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const recordEvents = useRecordEvents();
  const [isOpen, setIsOpen] = useState(false);
  const [comment, setComment] = useState('');

  function sendReport(): void {
    setIsOpen(false);
    if (!recordEvents([{ type: 'contentReported', contentId, comment }])) return;
    setComment('');
    showToast(t('library.reportSaved'));
  }

  return (
    <Block>
      <Touchable onPress={() => setIsOpen(true)}>
        <Text variant="caption" color="accent">
          {t('library.report')}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={t('library.report')} onClose={() => setIsOpen(false)}>
          <Block>
            <TextField
              label={t('library.reportLabel')}
              value={comment}
              onChangeText={setComment}
              maxLength={MAX_EVENT_TEXT_LENGTH}
              multiline
              autoFocus
            />
            <Button label={t('common.send')} isDisabled={comment.trim() === ''} onPress={sendReport} />
          </Block>
        </Sheet>
      )}
    </Block>
  );
}
