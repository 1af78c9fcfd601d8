import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/Button';
import { SpanishField } from '@/ui/SpanishField';

const MAX_ANSWER_LENGTH = 300;

export function SceneComposer({ onSubmit }: { onSubmit: (answer: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const answer = text.trim();

  function submitAnswer(): void {
    if (!answer) return;
    onSubmit(answer);
    setText('');
  }

  return (
    <SpanishField
      label={t('exercises.answerLabel')}
      isLabelHidden
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitAnswer}
      submitBehavior="submit"
      enterKeyHint="send"
      maxLength={MAX_ANSWER_LENGTH}
      trailing={<IconButton icon="send" label={t('common.send')} isDisabled={!answer} onPress={submitAnswer} />}
    />
  );
}
