import { WaitingNotice } from '@/api/WaitingNotice';
import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { describeError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { useMeaningLang, useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';
import { listReachedGoalIndexes, type LocalizedText, type Scenario } from '@coach/content';
import { endpoints, isSupportTurn, listLearnerTurns, type Turn } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalChecklist } from './GoalChecklist';
import { TurnView } from '@/common/talk/TurnView';
import hintAfterGoals from './hintAfterGoals.json';

/** The help under the coach's last turn: its translation, and something to say. */
function TurnHelp({
  sessionId,
  turnIndex,
  hint,
}: {
  sessionId: string;
  turnIndex: number;
  hint: LocalizedText;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const uiLang = useUiLang();
  const lang = useMeaningLang();
  const [isHintShown, setIsHintShown] = useState(false);
  const translation = useMutation({
    mutationFn: () => api.call(endpoints.translateTurn, { id: sessionId, turnIndex, uiLang }),
  });
  return (
    <>
      {translation.data && <Text color="muted">{translation.data.text}</Text>}
      {translation.isPending && <WaitingNotice />}
      {translation.error && <Text color="error">{describeError(translation.error, t)}</Text>}
      {isHintShown && <SpanishText color="accent">{hint.es}</SpanishText>}
      {isHintShown && <Text color="muted">{hint[lang]}</Text>}
      <Inline gap="lg">
        {!translation.data && (
          <Button
            variant="link"
            label={t('live.translate')}
            isBusy={translation.isPending}
            onPress={translation.mutate}
          />
        )}
        {translation.data && <ReportOutputButton source="translation" text={translation.data.text} />}
        {!isHintShown && <Button variant="link" label={t('live.hint')} onPress={() => setIsHintShown(true)} />}
      </Inline>
    </>
  );
}

interface ScenarioTranscriptProps {
  scenario: Scenario;
  sessionId: string;
  turns: Turn[];
  partialTurn: Turn | undefined;
}

export function ScenarioTranscript({ scenario, sessionId, turns, partialTurn }: ScenarioTranscriptProps): ReactElement {
  const reachedIndexes = useMemo(
    () =>
      listReachedGoalIndexes(
        scenario,
        listLearnerTurns(turns).map(({ text }) => text),
      ),
    [scenario, turns],
  );
  const hint = scenario.goals.find((_, index) => !reachedIndexes.includes(index))?.example ?? hintAfterGoals;
  const lastCoachIndex = turns.findLastIndex(({ speaker }) => speaker === 'coach');
  return (
    <>
      {turns.map((turn, index) => (
        <TurnView key={index} turn={turn}>
          {index === lastCoachIndex && !isSupportTurn(turn) && (
            <TurnHelp sessionId={sessionId} turnIndex={index} hint={hint} />
          )}
        </TurnView>
      ))}
      {partialTurn && partialTurn.text !== '' && <TurnView turn={partialTurn} isPartial />}
      {!isSupportTurn(turns.at(-1)) && <GoalChecklist scenario={scenario} reachedIndexes={reachedIndexes} />}
    </>
  );
}
