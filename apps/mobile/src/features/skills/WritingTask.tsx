import { findWordSpans } from '@coach/content';
import {
  endpoints,
  MAX_WRITING_LENGTH,
  WRITING_WORD_PATTERN,
  type SkillAttempt,
  type SkillPrompt,
} from '@coach/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/common/support/useLocale';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { useToday } from '@/device/useToday';
import { useChargedMutation } from '@/common/entitlements/useChargedMutation';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useDraftSelector } from '@/store/useDraft';
import { Button } from '@/ui/Button';
import { EssayField } from '@/ui/EssayField';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { AttemptView } from './AttemptView';
import { useTaskDraft, type TaskDraftHandle } from './useTaskDraft';
import { findWritingWarning, type WritingWarning } from './writingWarning';

interface DraftFieldProps {
  draftHandle: TaskDraftHandle;
  targetWordCount: number;
  isReadOnly: boolean;
}

function DraftField({
  draftHandle: { document, updateDraft },
  targetWordCount,
  isReadOnly,
}: DraftFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = useDraftSelector(document, (draft) => draft.text);
  return (
    <>
      <EssayField
        label={t('skills.textLabel')}
        value={text}
        onChangeText={(newText) => updateDraft({ text: newText })}
        readOnly={isReadOnly}
        limit={MAX_WRITING_LENGTH}
      />
      <Text variant="caption" color="muted">
        {t('skills.wordCount', { written: findWordSpans(text).length, target: targetWordCount })}
      </Text>
    </>
  );
}

export function WritingTask({ task }: { task: Extract<SkillPrompt, { type: 'writing' }> }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { uiLang, region } = useLocale();
  const lang = useMeaningLang();
  const localDate = useToday();
  const draftHandle = useTaskDraft(task.id);
  const { document, readDraft, clearDraft } = draftHandle;
  const canSend = useDraftSelector(
    document,
    ({ text }) => WRITING_WORD_PATTERN.test(text) && text.length <= MAX_WRITING_LENGTH,
  );
  const [attempt, setAttempt] = useState<SkillAttempt>();
  const [warning, setWarning] = useState<WritingWarning>();
  const submission = useChargedMutation(() => {
    const { attemptId: id, text } = readDraft();
    return api.stream(
      endpoints.submitWriting,
      { id, taskId: task.id, text, uiLang, region, localDate },
      (storedAttempt) => {
        setAttempt(storedAttempt);
        // The server may not have stored a text that got the support reply.
        if (storedAttempt.result.type === 'writing' && !storedAttempt.result.isSupport) clearDraft();
      },
    );
  });
  if (attempt) return <AttemptView attempt={attempt} isCommentPending={submission.isPending} />;

  const closeWarning = (): void => setWarning(undefined);

  function sendText(): void {
    closeWarning();
    submission.mutate();
  }

  function warnOrSendText(): void {
    const newWarning = findWritingWarning(readDraft().text, task.targetWordCount);
    if (newWarning) setWarning(newWarning);
    else sendText();
  }

  return (
    <Screen
      coachContext={{ text: task.usefulPhrases.map(({ es }) => es).join(' ') }}
      title={task.title[uiLang]}
      feedback={submission.error && <RequestError error={submission.error} />}
      footer={
        <Button
          label={t('skills.submitWriting')}
          isDisabled={!canSend}
          isBusy={submission.isPending}
          onPress={warnOrSendText}
        />
      }
    >
      <Block>
        <Text>{task.instructions[uiLang]}</Text>
        <DraftField
          draftHandle={draftHandle}
          targetWordCount={task.targetWordCount}
          isReadOnly={submission.isPending}
        />
      </Block>
      <SectionHeader title={t('skills.usefulPhrases')} />
      {task.usefulPhrases.map((phrase) => (
        <Row key={phrase.es} isSpanish title={phrase.es} subtitle={phrase[lang]} />
      ))}
      {warning && (
        <Sheet title={t(`skills.${warning}Title`)} onClose={closeWarning}>
          <Block gap="sm">
            <Text>{t(`skills.${warning}Body`, { target: task.targetWordCount })}</Text>
            <Button variant="secondary" label={t('skills.sendAnyway')} onPress={sendText} />
            <Button label={t('skills.keepWriting')} onPress={closeWarning} />
          </Block>
        </Sheet>
      )}
    </Screen>
  );
}
