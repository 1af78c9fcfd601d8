import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { Notice } from '@/ui/Notice';

export function AnswerNotice({ isCorrect, answer }: { isCorrect: boolean; answer: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  useEffect(() => void device.playHaptic(isCorrect ? 'success' : 'error'), [device, isCorrect]);
  if (isCorrect) return <Notice tone="success" title={t('exercises.correct')} />;
  return <Notice tone="error" icon="close-thick" title={t('classes.answerIs', { answer })} />;
}
