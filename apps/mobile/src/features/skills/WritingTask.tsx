import { findWordSpans } from '@coach/content';
import { endpoints, MAX_WRITING_LENGTH, type SkillAttempt, type SkillPrompt } from '@coach/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/common/support/useLocale';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { useToday } from '@/device/useToday';
import { useChargedMutation } from '@/common/entitlements/useChargedMutation';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { EssayField } from '@/ui/EssayField';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { AttemptView } from './AttemptView';
import { useTaskDraft } from './useTaskDraft';

export function WritingTask({ task }: { task: Extract<SkillPrompt, { type: 'writing' }> }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { uiLang, region } = useLocale();
  const lang = useMeaningLang();
  const localDate = useToday();
  const { draft, updateDraft, clearDraft } = useTaskDraft(task.id);
  const [attempt, setAttempt] = useState<SkillAttempt>();
  const submission = useChargedMutation(() =>
    api.stream(
      endpoints.submitWriting,
      { id: draft.attemptId, taskId: task.id, text: draft.text, uiLang, region, localDate },
      (storedAttempt) => {
        setAttempt(storedAttempt);
        // The server may not have stored a text that got the support reply.
        if (storedAttempt.result.type === 'writing' && !storedAttempt.result.isSupport) clearDraft();
      },
    ),
  );
  if (attempt) return <AttemptView attempt={attempt} isCommentPending={submission.isPending} />;

  const isTooLong = draft.text.length > MAX_WRITING_LENGTH;
  return (
    <Screen
      coachContext={{ text: task.usefulPhrases.map(({ es }) => es).join(' ') }}
      title={task.title[uiLang]}
      feedback={submission.error && <RequestError error={submission.error} />}
      footer={
        <Button
          label={t('skills.submitWriting')}
          isDisabled={!draft.text.trim() || isTooLong}
          isBusy={submission.isPending}
          onPress={submission.mutate}
        />
      }
    >
      <Block>
        <Text>{task.instructions[uiLang]}</Text>
        <EssayField
          label={t('skills.textLabel')}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          readOnly={submission.isPending}
          limit={MAX_WRITING_LENGTH}
        />
        <Text variant="caption" color="muted">
          {t('skills.wordCount', { written: findWordSpans(draft.text).length, target: task.targetWordCount })}
        </Text>
      </Block>
      <SectionHeader title={t('skills.usefulPhrases')} />
      {task.usefulPhrases.map((phrase) => (
        <Row key={phrase.es} isSpanish title={phrase.es} subtitle={phrase[lang]} />
      ))}
    </Screen>
  );
}
