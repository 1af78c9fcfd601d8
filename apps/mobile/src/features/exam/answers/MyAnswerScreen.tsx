import { findExamQuestion } from '@coach/content';
import { MAX_EVENT_TEXT_LENGTH } from '@coach/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useDraft } from '@/store/useDraft';
import { useRecordEvents, useStoreQuery } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { SpanishText } from '@/ui/Text';
import { AnswerEditor } from './AnswerEditor';
import { Rehearsal } from './Rehearsal';
import { createAnswerDraft, listSavedAnswers } from './savedAnswers';

export function MyAnswerScreen(): ReactElement {
  const { t } = useTranslation();
  const recordEvents = useRecordEvents();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [draft, setDraft] = useDraft<{ text: string } | null>({ key: `answerDraft.${id}`, defaultValue: null });
  const question = findExamQuestion(id);
  const savedText = useStoreQuery('cards', (store) => question && listSavedAnswers(store, [question])[0]?.text, id);
  if (!question) return <NotFoundScreen />;

  const text = draft?.text ?? savedText ?? '';
  const isEditing = draft !== null || text === '';
  const isValid = text.trim() !== '' && text.length <= MAX_EVENT_TEXT_LENGTH;
  const footer = isEditing ? (
    <Button
      label={t('exam.saveAnswer')}
      isDisabled={!isValid}
      onPress={() => recordEvents([createAnswerDraft(question, text.trim())]) && setDraft(null)}
    />
  ) : (
    <Button variant="secondary" label={t('exam.editAnswer')} onPress={() => setDraft({ text })} />
  );
  return (
    <Screen title={t('exam.myAnswers')} coachContext={{ text: text || question.sampleAnswer }} footer={footer}>
      <Block hasRule>
        <SpanishText variant="heading">{question.es}</SpanishText>
      </Block>
      {isEditing ? (
        <AnswerEditor text={text} isValid={isValid} onChange={(newText) => setDraft({ text: newText })} />
      ) : (
        <Rehearsal text={text} />
      )}
    </Screen>
  );
}
