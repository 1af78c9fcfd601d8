import { Picture } from '@/ui/Picture';
import { AREA_PICTURES } from '@/common/pictures/pictures';
import { ILLUSTRATION_SIZE, PromptArea } from '@/ui/PromptArea';
import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { createGameQuestion, type Game, type GameItem } from '@coach/content';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '@/common/exercises/AnswerInputs';
import { describeReading } from '@/common/verbs/describeDiagnosis';
import { ExercisePrompt } from '@/common/exercises/ExercisePrompt';
import { useProfile } from '@/store/useProgress';
import type { AnswerHandler } from './useArcadeRound';

const FEEDBACK_DURATIONS_MS = { correct: 250, incorrect: 1100 };

export function QuickQuestions({
  game,
  items,
  onAnswer,
}: {
  game: Game;
  items: GameItem[];
  onAnswer: AnswerHandler;
}): ReactElement | null {
  const { t } = useTranslation();
  const context = useExerciseContext();
  const { level } = useProfile();
  const [{ questionIndex, chosenOption }, setState] = useState<{ questionIndex: number; chosenOption?: string }>({
    questionIndex: 0,
  });
  const exercise = useMemo(
    () => createGameQuestion(game, items, questionIndex, level, context),
    [game, items, questionIndex, level, context],
  );

  useEffect(() => {
    if (chosenOption === undefined) return undefined;
    const durationMs = FEEDBACK_DURATIONS_MS[chosenOption === exercise?.answer ? 'correct' : 'incorrect'];
    const timer = setTimeout(() => setState({ questionIndex: questionIndex + 1 }), durationMs);
    return () => clearTimeout(timer);
  }, [chosenOption, exercise, questionIndex]);
  if (!exercise) return null;

  const chooseOption = (option: string): void => {
    const { conjugation, solution, answer } = exercise;
    const translation = conjugation
      ? `${conjugation.infinitive} · ${describeReading(conjugation, t)}`
      : solution.translation;
    setState({ questionIndex, chosenOption: option });
    onAnswer(option === answer, { es: solution.es, translation });
  };
  return (
    <>
      <PromptArea illustration={<Picture name={AREA_PICTURES[game]} size={ILLUSTRATION_SIZE} />}>
        <ExercisePrompt exercise={exercise} />
      </PromptArea>
      <OptionList exercise={exercise} chosenOption={chosenOption} onChoose={chooseOption} />
    </>
  );
}
