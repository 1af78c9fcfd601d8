import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { RequestStatus } from '@/api/RequestStatus';
import { useApiQuery } from '@/api/useApiQuery';
import { useApi } from '@/api/useApi';
import { useReplaceResponse } from '@/api/useReplaceResponse';
import { MisheardButton } from '@/common/talk/MisheardButton';
import { CorrectionList } from '@/common/corrections/CorrectionList';
import { useRefreshAccount } from '@/common/entitlements/useRefreshAccount';
import { PhraseBlock } from '@/common/cards/PhraseBlock';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Figure } from '@/ui/Figure';
import { goBack } from '@/ui/goBack';
import { Block, Inline, SectionHeader } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { findScenario, type LocalizedText } from '@coach/content';
import { endpoints, type LiveReport } from '@coach/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';
import { GoalList } from './GoalList';
import { OutOfMinutesNotice } from '@/common/talk/OutOfMinutesNotice';
import { TurnView } from '@/common/talk/TurnView';

function FluencySummary({ fluency }: Pick<LiveReport, 'fluency'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Block hasRule>
      {fluency ? (
        <>
          <CircledMark value={fluency.score} label={t('common.outOf100')}>
            <Text variant="title">{t('live.fluency')}</Text>
          </CircledMark>
          <Inline gap="xl">
            <Figure value={fluency.wordsPerMinute} label={t('live.wordsPerMinute')} />
            <Figure value={fluency.pauseCount} label={t('live.pauses')} />
          </Inline>
        </>
      ) : (
        <Text color="muted">{t('live.noScore')}</Text>
      )}
    </Block>
  );
}

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, reason } = useLocalSearchParams<{ id: string; reason?: string }>();
  const refreshAccount = useRefreshAccount();
  const api = useApi();
  const input = { id, uiLang: useUiLang() };
  const query = useApiQuery(endpoints.endLiveSession, input);
  const replaceSession = useReplaceResponse(endpoints.endLiveSession, input);
  const { report, scenarioId = '', turns = [] } = query.data ?? {};
  const scenario = findScenario(scenarioId);
  const phrases: LocalizedText[] = scenario?.goals.map(({ example }) => example) ?? [];
  useEffect(refreshAccount, [refreshAccount, report]);

  function renderMisheardButton(turnIndex: number | undefined, start: number): ReactElement | null {
    if (turnIndex === undefined || !turns[turnIndex]?.timing) return null;
    const retraction = { ...input, turnIndex, start };
    return (
      <MisheardButton
        retractCorrection={() => api.call(endpoints.retractLiveCorrection, retraction).then(replaceSession)}
      />
    );
  }

  return (
    <Screen
      title={t('live.report')}
      coachContext={{ text: phrases.map(({ es }) => es).join(' ') }}
      footer={<Button label={t('common.finish')} onPress={goBack} />}
    >
      {reason === 'quota' && <OutOfMinutesNotice />}
      {report ? (
        <>
          <FluencySummary fluency={report.fluency} />
          {scenario && <GoalList scenario={scenario} reachedIndexes={report.reachedGoalIndexes} />}
          {report.errors.length > 0 && <SectionHeader title={t('live.errors')} />}
          {report.errors.map((error, index) => (
            <Block key={error.turnIndex ?? index} hasRule gap="xs">
              <CorrectionList
                {...error}
                hasActions
                renderCorrectionAction={({ start }) => renderMisheardButton(error.turnIndex, start)}
              />
              <ReportOutputButton source="live" text={error.text} corrections={error.corrections} />
            </Block>
          ))}
          <SectionHeader title={t('skills.usefulPhrases')} />
          {phrases.map((phrase) => (
            <PhraseBlock key={phrase.es} phrase={phrase} />
          ))}
          <SectionHeader title={t('live.transcript')} />
          {turns.map((turn, index) => (
            <TurnView key={index} turn={turn} />
          ))}
        </>
      ) : (
        <RequestStatus query={query} />
      )}
    </Screen>
  );
}
