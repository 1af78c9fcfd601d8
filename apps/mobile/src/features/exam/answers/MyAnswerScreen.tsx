import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router, useLocalSearchParams } from 'expo-router';
import { findExamQuestion } from '@coach/content';
import { MAX_EVENT_TEXT_LENGTH } from '@coach/domain';
import { useDraft } from '@/store/useDraft';
import { useRecordEvents } from '@/store/useProgress';
import { Button, IconButton } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { useSpeakHref } from '@/features/exam/useSpeakHref';
import { AnswerEditor } from './AnswerEditor';
import { SavedAnswerCheck } from './CheckFindings';
import { RehearsalScreen } from './RehearsalScreen';
import { createAnswerDraft, useSavedAnswer } from './savedAnswers';

export function MyAnswerScreen(): ReactElement {
  const { t } = useTranslation();
  const recordEvents = useRecordEvents();
  const getSpeakHref = useSpeakHref();
  const { id, from } = useLocalSearchParams<{ id: string; from?: 'question' }>();
  const [draft, setDraft] = useDraft<{ text: string } | null>({ key: `answerDraft.${id}`, defaultValue: null });
  const question = findExamQuestion(id);
  const savedText = useSavedAnswer(question);
  if (!question) return <NotFoundScreen />;

  if (savedText && !draft)
    return (
      <RehearsalScreen
        title={t('exam.myAnswer')}
        contentId={id}
        exchanges={[{ question: question.es, answer: savedText }]}
        headerAction={
          <IconButton
            icon="pencil-outline"
            label={t('exam.editAnswer')}
            onPress={() => setDraft({ text: savedText })}
          />
        }
        findings={<SavedAnswerCheck text={savedText} onFix={(text) => setDraft({ text })} />}
        onLearned={from === 'question' ? goBack : () => router.replace(getSpeakHref(id))}
      />
    );

  const text = draft?.text ?? '';
  const isValid = text.trim() !== '' && text.length <= MAX_EVENT_TEXT_LENGTH;
  return (
    <Screen
      title={t('exam.myAnswer')}
      coachContext={{ text: text || question.sampleAnswer }}
      footer={
        <Button
          label={t('exam.saveAnswer')}
          isDisabled={!isValid}
          onPress={() => recordEvents([createAnswerDraft(question, text.trim())]) && setDraft(null)}
        />
      }
    >
      <AnswerEditor
        question={question}
        text={text}
        isValid={isValid}
        onChange={(newText) => setDraft({ text: newText })}
      />
    </Screen>
  );
}
