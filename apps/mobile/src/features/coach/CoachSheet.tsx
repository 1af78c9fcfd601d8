import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import type { CoachContext } from '@coach/content';
import {
  COACH_REQUEST_KINDS,
  endpoints,
  hasErrorCode,
  MAX_CONTEXT_TEXT_LENGTH,
  type CoachRequestKind,
} from '@coach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineState, RequestError } from '@/api/RequestStatus';
import { useApi, useIsOnline } from '@/api/useApi';
import { useDevice } from '@/device/useDevice';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useSaveQuiz } from '@/common/exercises/useStartQuiz';
import { useChargedMutation } from '@/common/entitlements/useChargedMutation';
import { useUiLang } from '@/i18n/LanguageProvider';
import { LoadingState } from '@/ui/EmptyState';
import { Icon, type IconName } from '@/ui/Icon';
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
  const api = useApi();
  const device = useDevice();
  const uiLang = useUiLang();
  const isOnline = useIsOnline();
  const saveQuiz = useSaveQuiz();
  const request = useChargedMutation((input: { id: string; kind: CoachRequestKind }) =>
    api.call(endpoints.askCoach, {
      ...input,
      uiLang,
      focus: { ...coachContext, text: coachContext.text?.slice(0, MAX_CONTEXT_TEXT_LENGTH) },
    }),
  );
  const answerText = request.data && 'text' in request.data && request.data.text;

  function askCoach(kind: CoachRequestKind): void {
    if (request.isPending) return;
    // A retry keeps its id, so that an answer that was lost on the way is not charged again.
    const isRetry = request.isError && request.variables.kind === kind;
    request.mutate(isRetry ? request.variables : { id: device.createId(), kind }, {
      onError: (error) => hasErrorCode(error, 'quota_exceeded') && onClose(),
      onSuccess(answer) {
        if (!('questions' in answer)) return;
        onClose();
        // The current screen can itself be a quiz, on which navigate would stay.
        if (saveQuiz(answer.questions)) router.push('/quiz');
      },
    });
  }

  return (
    <Sheet title={t('coach.title')} onClose={onClose}>
      {request.isPending && <LoadingState />}
      {request.error && <RequestError error={request.error} />}
      {answerText && (
        <Block hasRule background="accentSurface" margin={<Icon name="fountain-pen-tip" />}>
          {request.variables?.kind === 'tip' ? <Text>{answerText}</Text> : <SpanishText>{answerText}</SpanishText>}
          {request.variables?.kind === 'example' && <PlayButtons source={answerText} />}
          <ReportOutputButton source="coach" text={answerText} />
        </Block>
      )}
      {isOnline ? (
        COACH_REQUEST_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`coach.${kind}`)}
            detail={t('coach.cost')}
            onPress={() => askCoach(kind)}
          />
        ))
      ) : (
        <OfflineState />
      )}
    </Sheet>
  );
}
