import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { ANSWER_CHECKS, getPromptScript } from '@coach/content';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { Block, SectionHeader, Split } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useDescribeCheck } from '@/features/exam/useDescribeCheck';
import type { SelfMarkedRun } from './selfMarkedRun';

const WEAKEST_ANSWER_COUNT = 3;

function TickCount({ label, done, total }: { label: string; done: number; total: number }): ReactElement | null {
  if (total === 0) return null;
  return (
    <Block hasRule gap="xs">
      <Split trailing={<Text variant="label" color="accent">{`${done}/${total}`}</Text>}>
        <Text variant="label">{label}</Text>
      </Split>
      <ProgressBar label={label} fraction={done / total} />
    </Block>
  );
}

export function RunSummary({ run: { prompts, ticks } }: { run: SelfMarkedRun }): ReactElement {
  const { t } = useTranslation();
  const describeCheck = useDescribeCheck('spoken');
  const allAnswers = prompts.map((prompt, index) => ({ prompt, tickedIndexes: ticks[index] ?? [] }));
  const answers = allAnswers.filter(({ prompt }) => prompt.questionId);
  const turns = allAnswers.filter(({ prompt }) => prompt.turnIndex !== undefined);
  const weakestAnswers = answers
    .filter(({ tickedIndexes }) => tickedIndexes.length < ANSWER_CHECKS.length)
    .sort((a, b) => a.tickedIndexes.length - b.tickedIndexes.length)
    .slice(0, WEAKEST_ANSWER_COUNT);

  return (
    <Screen title={t('exam.yourTicks')} footer={<Button label={t('common.done')} onPress={goBack} />}>
      <Notice tone="success" title={t('exam.runFinished', { count: prompts.length })}>
        <Text variant="caption">{t('exam.noMarkNote')}</Text>
      </Notice>
      {ANSWER_CHECKS.map((check, index) => (
        <TickCount
          key={check}
          label={describeCheck(check)}
          done={answers.filter(({ tickedIndexes }) => tickedIndexes.includes(index)).length}
          total={answers.length}
        />
      ))}
      <TickCount
        label={t('exam.rolePlayPoints')}
        done={turns.flatMap(({ tickedIndexes }) => tickedIndexes).length}
        total={turns.flatMap(({ prompt }) => getPromptScript(prompt).points).length}
      />
      {weakestAnswers.length > 0 && <SectionHeader title={t('exam.workOnThese')} />}
      {weakestAnswers.map(({ prompt: { questionId, text } }) => (
        <Row
          key={questionId}
          isSpanish
          icon="pencil-outline"
          title={text}
          onPress={() => router.navigate(`/exam/answers/${questionId}`)}
        />
      ))}
    </Screen>
  );
}
