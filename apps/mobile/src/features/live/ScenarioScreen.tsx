import { Picture } from '@/ui/Picture';
import { Portrait } from '@/ui/Portrait';
import { findPictureName } from '@/common/pictures/pictures';
import { useApi } from '@/api/useApi';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useUiLang } from '@/i18n/LanguageProvider';
import { goBack } from '@/ui/goBack';
import { Block, Inline, SectionHeader } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { findScenario } from '@coach/content';
import { endpoints } from '@coach/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhraseBlock } from '@/common/cards/PhraseBlock';
import { GoalList } from './GoalList';
import { ScenarioTranscript } from './ScenarioTranscript';
import { SessionScreen } from '@/common/talk/SessionScreen';
import { StartSessionButton } from '@/common/talk/StartSessionButton';

export function ScenarioScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const device = useDevice();
  const uiLang = useUiLang();
  const localDate = useToday();
  const { id: scenarioId } = useLocalSearchParams<{ id: string }>();
  const scenario = useMemo(() => findScenario(scenarioId), [scenarioId]);
  const [sessionId, setSessionId] = useState<string>();
  const isCreatedRef = useRef(false);
  if (!scenario) return <NotFoundScreen />;

  if (sessionId) {
    return (
      <SessionScreen
        title={scenario.title[uiLang]}
        portraitId={scenario.portrait}
        hasTranscript
        sessionId={sessionId}
        createSession={async () => {
          await api.call(endpoints.createLiveSession, { id: sessionId, scenarioId, localDate });
          isCreatedRef.current = true;
        }}
        onEnd={(reason) =>
          isCreatedRef.current ? router.replace(`/live/report/${sessionId}?reason=${reason}`) : goBack()
        }
        renderTurns={(turns, partialTurn) => (
          <ScenarioTranscript scenario={scenario} sessionId={sessionId} turns={turns} partialTurn={partialTurn} />
        )}
      />
    );
  }
  return (
    <Screen
      title={scenario.title[uiLang]}
      coachContext={{ text: scenario.goals.map(({ example }) => example.es).join(' ') }}
      footer={<StartSessionButton label={t('live.start')} onPress={() => setSessionId(device.createId())} />}
    >
      <Block background="sandSurface">
        <Inline>
          <Portrait id={scenario.portrait} size={96} />
          <Picture name={findPictureName('scenes', scenario.id)} size={96} />
        </Inline>
        <Text variant="heading">{scenario.setting[uiLang]}</Text>
      </Block>
      <SectionHeader title={t('live.goals')} />
      <GoalList scenario={scenario} reachedIndexes={[]} />
      <SectionHeader title={t('skills.usefulPhrases')} />
      {scenario.goals.map(({ example }) => (
        <PhraseBlock key={example.es} phrase={example} />
      ))}
    </Screen>
  );
}
