import { endpoints, MAX_DICTATION_LENGTH, type SkillPrompt } from '@coach/contract';
import { queryOptions, usePrefetchQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { useToday } from '@/device/useToday';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { useChargedMutation } from '@/common/entitlements/useChargedMutation';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useDocumentValue, useLearnerStore } from '@/store/useDocument';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SpanishField } from '@/ui/SpanishField';
import { SpanishText, Text } from '@/ui/Text';
import { AttemptView } from './AttemptView';
import { useTaskDraft } from './useTaskDraft';

/** The clip starts to download when its step opens, so that Play does not wait for it. */
function TaskAudio({ taskId, part }: { taskId: string; part: 'passage' | 'dictation' }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const clipQuery = useMemo(
    () =>
      queryOptions({
        queryKey: ['skillAudio', taskId, part],
        queryFn: () => api.download(endpoints.getSkillAudio, { taskId, part }),
        staleTime: Infinity,
        networkMode: 'always',
      }),
    [api, taskId, part],
  );
  usePrefetchQuery(clipQuery);
  const loadClip = useCallback(() => queryClient.fetchQuery(clipQuery), [queryClient, clipQuery]);
  return <Row icon="headphones" title={t(`skills.${part}`)} trailing={<PlayButtons source={loadClip} />} />;
}

export function PassageTask({ task }: { task: Exclude<SkillPrompt, { type: 'writing' }> }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const uiLang = useUiLang();
  const localDate = useToday();
  const { document, updateDraft, clearDraft } = useTaskDraft(task.id);
  const draft = useDocumentValue(useLearnerStore(), document);
  const [isDictationOpen, setIsDictationOpen] = useState(false);
  const answers = task.questions.map((_, index) => draft.answers[index] ?? '');
  const submission = useChargedMutation(async () => {
    const attempt = await api.call(endpoints.submitPassageAnswers, {
      id: draft.attemptId,
      taskId: task.id,
      answers,
      dictation: draft.text,
      localDate,
    });
    clearDraft();
    return attempt;
  });
  if (submission.data) return <AttemptView attempt={submission.data} />;

  const feedback = submission.error && <RequestError error={submission.error} />;
  if (isDictationOpen) {
    const isBlank = draft.text.trim() === '';
    return (
      <Screen
        key="dictation"
        title={task.title[uiLang]}
        onBack={() => setIsDictationOpen(false)}
        feedback={feedback}
        footer={
          <Button
            variant={isBlank ? 'secondary' : 'primary'}
            label={t(isBlank ? 'skills.skipDictation' : 'exercises.check')}
            isBusy={submission.isPending}
            onPress={submission.mutate}
          />
        }
      >
        <TaskAudio taskId={task.id} part="dictation" />
        <Block>
          <SpanishField
            label={t('skills.dictationLabel')}
            multiline
            value={draft.text}
            onChangeText={(text) => updateDraft({ text })}
            maxLength={MAX_DICTATION_LENGTH}
          />
        </Block>
      </Screen>
    );
  }

  const chooseOption = (questionIndex: number, option: string): void =>
    updateDraft({ answers: answers.map((answer, index) => (index === questionIndex ? option : answer)) });

  return (
    <Screen
      coachContext={{ text: task.passage }}
      title={task.title[uiLang]}
      feedback={feedback}
      footer={
        <Button
          label={t(task.type === 'listening' ? 'skills.openDictation' : 'exercises.check')}
          isDisabled={answers.includes('')}
          isBusy={submission.isPending}
          onPress={task.type === 'listening' ? () => setIsDictationOpen(true) : submission.mutate}
        />
      }
    >
      {task.type === 'listening' ? (
        <TaskAudio taskId={task.id} part="passage" />
      ) : (
        <Block hasRule>
          <GlossedText text={task.passage} />
        </Block>
      )}
      {task.questions.map(({ prompt, options }, index) => (
        <Block key={prompt} hasRule gap="sm" margin={<Text color="muted">{index + 1}</Text>}>
          <SpanishText color="accent">{prompt}</SpanishText>
          {options.map((option) => (
            <Choice
              key={option}
              isSpanish
              label={option}
              state={option === answers[index] ? 'selected' : 'idle'}
              onPress={() => chooseOption(index, option)}
            />
          ))}
        </Block>
      ))}
    </Screen>
  );
}
