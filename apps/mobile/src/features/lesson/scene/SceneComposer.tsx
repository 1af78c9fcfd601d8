import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SkillPauseButton } from '@/common/audio/SkillPauseButton';
import { useSkillPause } from '@/common/audio/useSkillPause';
import { SpeakingControl, type Utterance } from '@/common/speaking/SpeakingControl';
import { Text } from '@/ui/Text';
import { useShowToast } from '@/ui/Toast';
import { IconButton } from '@/ui/Button';
import { SpanishField } from '@/ui/SpanishField';

const MAX_ANSWER_LENGTH = 300;

interface SceneComposerProps {
  /** One answer that the scene accepts. */
  exampleAnswer: string;
  onSubmit: (answer: string) => void;
}

function AnswerField({ onSubmit }: Pick<SceneComposerProps, 'onSubmit'>): ReactElement {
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

/** The character needs the answer's words, so an utterance that cannot be transcribed is typed instead. */
export function SceneComposer({ exampleAnswer, onSubmit }: SceneComposerProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const speaking = useSkillPause('speaking');
  const [hasRecognitionFailed, setHasRecognitionFailed] = useState(false);

  function submitUtterance(utterance: Utterance): void {
    if ('failure' in utterance) setHasRecognitionFailed(true);
    else if (utterance.transcript) onSubmit(utterance.transcript);
    else showToast(t('speaking.nothingHeard'));
  }

  if (hasRecognitionFailed) {
    return (
      <>
        <Text role="alert" variant="caption">
          {t('speaking.sceneUnavailable')}
        </Text>
        <AnswerField onSubmit={onSubmit} />
      </>
    );
  }
  return (
    <>
      {speaking.isPaused ? (
        <AnswerField onSubmit={onSubmit} />
      ) : (
        <SpeakingControl expectedText={exampleAnswer} onUtterance={submitUtterance} />
      )}
      <SkillPauseButton skill="speaking" />
    </>
  );
}
