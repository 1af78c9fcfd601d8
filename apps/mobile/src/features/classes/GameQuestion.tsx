import { endpoints, NetworkError, type ClassItemKey } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { Block } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { AnswerNotice } from './AnswerNotice';
import { QuestionView } from './QuestionView';
import type { LiveGame } from './useLiveGame';

const TICK_INTERVAL_MS = 200;
const RETRY_DELAY_MS = 500;
const MAX_RETRY_COUNT = 3;

function TimeBar({ game: { view, deadline } }: { game: LiveGame }): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(() => performance.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Math.min(performance.now(), deadline)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadline]);
  return <ProgressBar label={t('classes.timeLeft')} fraction={(deadline - now) / (1000 * view.questionSeconds)} />;
}

export function GameQuestion({ gameKey, game }: { gameKey: ClassItemKey; game: LiveGame }): ReactElement | null {
  const { t } = useTranslation();
  const api = useApi();
  const { question, questionIndex, questionCount, answerIndex, player } = game.view;
  const request = useMutation({
    mutationFn: (optionIndex: number) =>
      api.call(endpoints.answerGameQuestion, { ...gameKey, questionIndex, optionIndex }),
    retry: (failureCount, error) => error instanceof NetworkError && failureCount < MAX_RETRY_COUNT,
    retryDelay: RETRY_DELAY_MS,
  });
  if (!question) return null;

  const storedIndex = player?.optionIndex ?? null;
  const isRevealed = answerIndex !== null;
  const sentIndex = isRevealed || request.isError ? null : (request.variables ?? null);

  function renderStatus(): ReactElement | null {
    if (isRevealed)
      return <AnswerNotice isCorrect={storedIndex === answerIndex} answer={question?.options[answerIndex]} />;
    if (storedIndex !== null) return <Notice tone="accent" icon="timer-sand" title={t('classes.answerSent')} />;
    return request.error && <RequestError error={request.error} />;
  }

  return (
    <>
      <Block>
        <TimeBar game={game} />
      </Block>
      <QuestionView
        label={t('classes.questionNumber', { number: questionIndex + 1, total: questionCount })}
        question={question}
        chosenIndex={storedIndex ?? sentIndex}
        answerIndex={answerIndex}
        isClosed={isRevealed}
        onChoose={request.mutate}
      />
      {renderStatus()}
    </>
  );
}
