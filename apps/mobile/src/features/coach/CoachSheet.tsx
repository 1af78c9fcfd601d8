import { Portrait } from '@/ui/Portrait';
import { WaitingNotice } from '@/api/WaitingNotice';
import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import type { CoachContext } from '@coach/content';
import { COACH_REQUEST_KINDS, hasErrorCode, MAX_CONTEXT_TEXT_LENGTH, type CoachRequestKind } from '@coach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineState, RequestError } from '@/api/RequestStatus';
import { useIsOnline } from '@/api/useApi';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useSaveQuiz } from '@/common/exercises/useStartQuiz';
import { useCoachRequest } from './useCoachRequest';
import { useUiLang } from '@/i18n/LanguageProvider';
import { LoadingState } from '@/ui/EmptyState';
import type { IconName } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { SpanishText, Text } from '@/ui/Text';

const KIND_ICONS: Record<CoachRequestKind, IconName> = {
  example: 'format-quote-open',
  quiz: 'help-circle-outline',
  tip: 'lightbulb-outline',
};

export function CoachSheet({
  coachContext,
  onClose,
}: {
  coachContext: CoachContext;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const isOnline = useIsOnline();
  const saveQuiz = useSaveQuiz();
  const {
    mutation: request,
    pendingQuestion,
    askCoach,
  } = useCoachRequest({
    onError: (error) => hasErrorCode(error, 'quota_exceeded') && onClose(),
    onAnswer(answer) {
      if (!('questions' in answer)) return;
      onClose();
      // The current screen can itself be a quiz, on which navigate would stay.
      if (saveQuiz(answer.questions)) router.push('/quiz');
    },
  });
  const answerText = request.data && 'text' in request.data && request.data.text;
  const truncatedContext = { ...coachContext, text: coachContext.text?.slice(0, MAX_CONTEXT_TEXT_LENGTH) };

  return (
    <Sheet title={t('coach.title')} onClose={onClose}>
      {request.isPending && (
        <>
          <LoadingState />
          <Block>
            <WaitingNotice />
          </Block>
        </>
      )}
      {request.error && <RequestError error={request.error} />}
      {answerText && (
        <Block hasRule background="accentSurface" margin={<Portrait id="coach" size={36} />}>
          {request.variables?.kind === 'tip' ? <Text>{answerText}</Text> : <SpanishText>{answerText}</SpanishText>}
          {request.variables?.kind === 'example' && <PlayButtons source={answerText} />}
          <ReportOutputButton source="coach" text={answerText} />
        </Block>
      )}
      {isOnline && pendingQuestion && (
        <Row
          icon="history"
          title={t('coach.resume')}
          subtitle={t(`coach.${pendingQuestion.kind}`)}
          onPress={() => askCoach(pendingQuestion)}
        />
      )}
      {isOnline ? (
        COACH_REQUEST_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`coach.${kind}`)}
            detail={t('coach.cost')}
            onPress={() => askCoach({ kind, uiLang, focus: truncatedContext })}
          />
        ))
      ) : (
        <OfflineState />
      )}
    </Sheet>
  );
}
