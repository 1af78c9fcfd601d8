import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { listExamQuestions } from '@coach/content';
import { endpoints } from '@coach/contract';
import { MAX_EVENT_TEXT_LENGTH } from '@coach/domain';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { useLocale } from '@/common/support/useLocale';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Button, IconButton } from '@/ui/Button';
import { EssayField } from '@/ui/EssayField';
import { Block, SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { SpanishText, Text } from '@/ui/Text';
import { useShowToast } from '@/ui/Toast';
import { SampleAnswers } from '@/features/exam/AnswerTexts';
import { AnswerChecklist } from './AnswerChecklist';
import { CheckFindings } from './CheckFindings';
import type { EditorProps } from './editorProps';
import { Improvement } from './Improvement';

function WritingCheck({ text, isValid, onChange }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const locale = useLocale();
  const checkMutation = useMutation({ mutationFn: () => api.call(endpoints.checkExamAnswer, { text, ...locale }) });
  const result = checkMutation.data?.text === text.trim() ? checkMutation.data : undefined;

  return (
    <>
      <Block hasRule>
        <Button
          variant="secondary"
          label={t('skills.submitWriting')}
          isDisabled={!isValid}
          isBusy={checkMutation.isPending}
          onPress={checkMutation.mutate}
        />
      </Block>
      {checkMutation.error && <RequestError error={checkMutation.error} />}
      {result?.corrections.length === 0 && !result.supportReply && (
        <Notice tone="accent" title={t('skills.correctionCount', { count: 0 })} />
      )}
      {result && <CheckFindings result={result} onFix={onChange} />}
    </>
  );
}

/** The phrases of the question, then those of the topic's other questions in the same time frame. */
function TopicPhrases({ question, text, onChange }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const showToast = useShowToast();
  const relatedQuestions = listExamQuestions().filter(
    ({ topic, timeFrame }) => topic === question.topic && timeFrame === question.timeFrame,
  );
  const phrases = [question, ...relatedQuestions].flatMap(({ usefulPhrases }) => usefulPhrases);
  const meaningsByPhrase = new Map(phrases.map((phrase) => [phrase.es, phrase[lang]]));

  function appendPhrase(es: string): void {
    onChange(`${text.trimEnd()} ${es.replace(/…$/, '')} `.trimStart());
    showToast(t('exam.phraseAdded'));
  }

  return (
    <>
      <SectionHeader title={t('skills.usefulPhrases')} />
      {[...meaningsByPhrase].map(([es, meaning]) => (
        <Row
          key={es}
          isSpanish
          title={es}
          subtitle={meaning}
          trailing={
            <IconButton icon="plus" label={t('exam.addPhrase', { phrase: es })} onPress={() => appendPhrase(es)} />
          }
        />
      ))}
    </>
  );
}

export function AnswerEditor(props: EditorProps): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const { question, text, onChange } = props;

  return (
    <>
      <Block gap="sm">
        <SpanishText color="accent">{question.es}</SpanishText>
        <Text variant="caption" color="muted">
          {question[lang]}
        </Text>
        <EssayField
          label={t('exercises.answerLabel')}
          value={text}
          onChangeText={onChange}
          limit={MAX_EVENT_TEXT_LENGTH}
        />
        <AnswerChecklist text={text} timeFrame={question.timeFrame} />
      </Block>
      <WritingCheck {...props} />
      <Improvement {...props} />
      <SampleAnswers question={question} />
      <TopicPhrases {...props} />
    </>
  );
}
