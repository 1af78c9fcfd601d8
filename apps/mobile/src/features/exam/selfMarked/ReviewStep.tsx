import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ANSWER_CHECKS, findExamQuestion, findTopAnswer, getPromptScript, type ExaminerPrompt } from '@coach/content';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Block, SectionHeader } from '@/ui/Layout';
import { SelectionRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SpanishText } from '@/ui/Text';
import { toggleElement } from '@/ui/toggleElement';
import { useSavedAnswer } from '@/features/exam/answers/savedAnswers';
import { AnswerText, AudioHeading, TopAnswerText } from '@/features/exam/AnswerTexts';
import { useDescribeCheck } from '@/features/exam/useDescribeCheck';

interface ReviewStepProps {
  title: string;
  headerAction: ReactNode;
  prompt: ExaminerPrompt;
  wav: Uint8Array;
  isLast: boolean;
  onRetry: () => void;
  onFinish: (tickedIndexes: number[]) => void;
}

function useChecklistLabels(prompt: ExaminerPrompt): string[] {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const describeCheck = useDescribeCheck('spoken');
  const question = findExamQuestion(prompt.questionId);
  if (question) return ANSWER_CHECKS.map((check) => describeCheck(check, question.timeFrame));
  const { points } = getPromptScript(prompt);
  return points.length > 0 ? points.map(({ instruction }) => instruction[uiLang]) : [t('exam.unseenCheck')];
}

export function ReviewStep({ prompt, wav, isLast, onRetry, onFinish, ...screenProps }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [tickedIndexes, setTickedIndexes] = useState<number[]>([]);
  const loadRecording = useCallback(async () => wav, [wav]);
  const labels = useChecklistLabels(prompt);
  const savedText = useSavedAnswer(findExamQuestion(prompt.questionId));
  const topAnswer = findTopAnswer(prompt.questionId);
  const { sampleAnswer } = getPromptScript(prompt);
  const toggleTick = (index: number): void => setTickedIndexes((indexes) => toggleElement(indexes, index));

  return (
    <Screen
      isFullWidth
      {...screenProps}
      coachContext={{ text: sampleAnswer }}
      footer={
        <Button label={t(isLast ? 'common.finish' : 'exam.nextQuestion')} onPress={() => onFinish(tickedIndexes)} />
      }
    >
      <Block hasRule gap="xs" background="accentSurface">
        <SpanishText color="accent">{prompt.text}</SpanishText>
        <AudioHeading label={t('exam.yourRecording')} source={loadRecording} />
        {sampleAnswer && <AudioHeading label={t('exam.sampleAnswer')} source={sampleAnswer} />}
        {sampleAnswer && <SpanishText variant="body">{sampleAnswer}</SpanishText>}
      </Block>
      <SectionHeader title={t('exam.tickHeard')} />
      {labels.map((label, index) => (
        <SelectionRow
          key={index}
          role="checkbox"
          title={label}
          isChecked={tickedIndexes.includes(index)}
          onPress={() => toggleTick(index)}
        />
      ))}
      <Block hasRule>
        <Button variant="link" icon="microphone" label={t('exam.recordAgain')} onPress={onRetry} />
      </Block>
      {savedText && (
        <Block hasRule gap="xs">
          <AnswerText label={t('exam.myAnswer')} text={savedText} />
        </Block>
      )}
      {topAnswer && (
        <Block hasRule gap="xs">
          <TopAnswerText answer={topAnswer} />
        </Block>
      )}
    </Screen>
  );
}
