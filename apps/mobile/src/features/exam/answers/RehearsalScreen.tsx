import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildReadAloud } from '@coach/content';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useStartSpeaking } from '@/common/exercises/useStartQuiz';
import { useRecordEvents } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SpanishText, Text } from '@/ui/Text';

/** A stage's index is the number of words that it hides in each group of three. */
const STAGES = ['100%', '66%', '33%', '0%'] as const;
const GROUP_SIZE = 3;

/** A hidden word keeps its first letter. */
function hideWords(text: string, hiddenCountPerGroup: number): string {
  let wordIndex = 0;
  return text.replace(/\p{L}+/gu, (word) => {
    const isShown = wordIndex % GROUP_SIZE < GROUP_SIZE - hiddenCountPerGroup;
    wordIndex += 1;
    return isShown ? word : word.charAt(0).padEnd(word.length, '_');
  });
}

interface RehearsalScreenProps {
  title: string;
  /** The question or the role-play. */
  contentId: string;
  exchanges: { question: string; instruction?: string; answer: string }[];
  headerAction?: ReactNode;
  /** Shown under the answers while none of their words is hidden. */
  findings?: ReactNode;
  onLearned: () => void;
}

/** Shows answers with fewer and fewer of their words, until the learner says that they know them. */
export function RehearsalScreen({
  title,
  contentId,
  exchanges,
  headerAction,
  findings,
  onLearned,
}: RehearsalScreenProps): ReactElement {
  const { t } = useTranslation();
  const recordEvents = useRecordEvents();
  const startSpeaking = useStartSpeaking();
  const [stage, setStage] = useState<(typeof STAGES)[number]>(STAGES[0]);
  const nextStage = STAGES[STAGES.indexOf(stage) + 1];
  const text = exchanges.map(({ answer }) => answer).join('\n');
  const getPrompt = (sentences: string): string => hideWords(sentences.normalize(), STAGES.indexOf(stage));

  function finishRehearsal(): void {
    if (
      recordEvents([
        { type: 'examTextLearned', contentId },
        { type: 'activityFinished', kind: 'exam' },
      ])
    )
      onLearned();
  }

  return (
    <Screen
      title={title}
      coachContext={{ text }}
      headerAction={headerAction}
      footer={
        nextStage ? (
          <Button label={t('exam.hideMore')} onPress={() => setStage(nextStage)} />
        ) : (
          <Button icon="check" label={t('exam.knowIt')} onPress={finishRehearsal} />
        )
      }
    >
      <SectionHeader title={t('exam.rehearse')} />
      <SegmentedControl values={STAGES} selectedValue={stage} getLabel={String} onSelect={setStage} />
      {exchanges.map(({ question, instruction, answer }, index) => (
        <Block key={index} hasRule gap="sm">
          <SpanishText color="accent">{question}</SpanishText>
          {instruction ? (
            <Text variant="caption" color="muted">
              {instruction}
            </Text>
          ) : null}
          <SpanishText>{getPrompt(answer)}</SpanishText>
          <PlayButtons source={answer} />
        </Block>
      ))}
      {stage === STAGES[0] && findings}
      <Row
        icon="microphone"
        title={t('speaking.readAloud')}
        subtitle={t('exam.readAloudHint')}
        onPress={() => startSpeaking(buildReadAloud(text, getPrompt))}
      />
    </Screen>
  );
}
