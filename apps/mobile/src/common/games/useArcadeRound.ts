import type { Exercise, Game } from '@coach/content';
import {
  applyArcadeAnswer,
  ARCADE_ROUND_SECONDS,
  computeArcadeScore,
  EMPTY_TALLY,
  type ArcadeTally,
} from '@coach/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { usePlayFeedback } from '@/common/audio/usePlayFeedback';
import { useProgress, useRecordEvents } from '@/store/useProgress';

export type AnswerHandler = (isCorrect: boolean, solution: Exercise['solution']) => void;

export interface ArcadeRound {
  secondsLeft: number;
  tally: ArcadeTally;
  missedSolutions: Exercise['solution'][];
  previousBestPoints: number;
  recordAnswer: AnswerHandler;
}

/** The clock stops while isPaused, under another screen and in the background. */
export function useArcadeRound(game: Game, isPaused: boolean): ArcadeRound {
  const playFeedback = usePlayFeedback();
  const recordEvents = useRecordEvents();
  const isFocused = useIsFocused();
  const completions = useProgress('completions');
  const [previousBestPoints] = useState(completions[`arcade:${game}`]?.bestPoints ?? 0);
  const [secondsLeft, setSecondsLeft] = useState(ARCADE_ROUND_SECONDS);
  const [tally, setTally] = useState(EMPTY_TALLY);
  const [missedSolutions, setMissedSolutions] = useState<Exercise['solution'][]>([]);
  const isOver = secondsLeft <= 0;

  const saveResult = useEffectEvent(() => {
    if (tally === EMPTY_TALLY) return;
    recordEvents([
      {
        type: 'activityFinished',
        kind: 'arcade',
        contentId: game,
        score: computeArcadeScore(tally),
        points: tally.points,
      },
    ]);
  });

  useEffect(() => {
    if (isOver) saveResult();
  }, [isOver]);

  useEffect(() => {
    if (isOver || isPaused || !isFocused) return undefined;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') setSecondsLeft((seconds) => seconds - 1);
    }, 1000);
    return () => clearInterval(timer);
  }, [isOver, isPaused, isFocused]);

  const recordAnswer: AnswerHandler = (isCorrect, solution) => {
    playFeedback(isCorrect ? 'correct' : 'incorrect');
    setTally(applyArcadeAnswer(tally, isCorrect));
    if (!isCorrect && !missedSolutions.some(({ es }) => es === solution.es))
      setMissedSolutions([...missedSolutions, solution]);
  };

  return { secondsLeft, tally, missedSolutions, previousBestPoints, recordAnswer };
}
