import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { getPromptScript } from '@coach/content';
import { endpoints, isSupportTurn, type ExamPrompt, type RequestInput, type Turn } from '@coach/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { useToday } from '@/device/useToday';
import { encodeWav } from '@/common/audio/pcm';
import type { EndReason } from '@/common/talk/sessionMachine';
import { SessionScreen } from '@/common/talk/SessionScreen';
import { TurnView } from '@/common/talk/TurnView';
import { useUiLang } from '@/i18n/LanguageProvider';
import { saveRecording } from '@/store/recordings';
import { useLearnerStore } from '@/store/useDocument';
import { useProfile } from '@/store/useProgress';
import { useTrySave } from '@/store/useTrySave';
import { Block, Split } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { SpanishText, Text } from '@/ui/Text';
import { HiddenText } from './HiddenText';
import { getRecordingName } from './recordings';

export type AttemptRequest = Pick<
  RequestInput<typeof endpoints.createExamAttempt>,
  'id' | 'mode' | 'contentId' | 'card'
>;

function CurrentPrompt({ prompts, turn }: { prompts: ExamPrompt[]; turn: Turn }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const index = Math.min(turn.prompt?.index ?? 0, prompts.length - 1);
  const { setting, points } = getPromptScript(prompts[index]);
  const label = t('onboarding.questionNumber', { number: index + 1, total: prompts.length });
  if (isSupportTurn(turn)) return <TurnView turn={turn} />;
  return (
    <>
      <Block gap="sm">
        <Split trailing={<ReportOutputButton isIconOnly source="exam" text={turn.text} />}>
          <Text variant="label">{label}</Text>
        </Split>
        <ProgressBar label={label} fraction={index / prompts.length} />
        {setting && <Text color="muted">{setting[uiLang]}</Text>}
        <HiddenText label={t('exam.showQuestion')}>
          <SpanishText>{turn.text}</SpanishText>
        </HiddenText>
      </Block>
      {points.map(({ instruction }) => (
        <Row key={instruction.en} icon="arrow-right-bold" title={instruction[uiLang]} />
      ))}
    </>
  );
}

interface ExamSessionProps {
  title: string;
  attempt: AttemptRequest;
  /** reason is undefined when the attempt never reached the server. */
  onEnd: (reason: EndReason | undefined) => void;
}

export function ExamSession({ title, attempt, onEnd }: ExamSessionProps): ReactElement {
  const api = useApi();
  const store = useLearnerStore();
  const trySave = useTrySave();
  const localDate = useToday();
  const { examLevel } = useProfile();
  const { homeworkId } = useLocalSearchParams<{ homeworkId?: string }>();
  const [prompts, setPrompts] = useState<ExamPrompt[]>();

  function renderTurns(turns: Turn[], partialTurn: Turn | undefined): ReactElement {
    const examinerTurn = turns.findLast(({ prompt }) => prompt);
    return (
      <>
        {prompts && examinerTurn && <CurrentPrompt key={examinerTurn.text} prompts={prompts} turn={examinerTurn} />}
        {partialTurn?.speaker === 'learner' && <TurnView turn={partialTurn} isPartial />}
      </>
    );
  }

  return (
    <SessionScreen
      title={title}
      portraitId="examiner"
      hasTranscript={false}
      sessionId={attempt.id}
      createSession={async () =>
        setPrompts(
          (await api.call(endpoints.createExamAttempt, { ...attempt, examLevel, homeworkId, localDate })).prompts,
        )
      }
      onTurnRecorded={(turnIndex, pcmChunks) =>
        trySave(() => saveRecording(store, getRecordingName(attempt.id, turnIndex), encodeWav(pcmChunks)))
      }
      onEnd={(reason) => onEnd(prompts && reason)}
      renderTurns={renderTurns}
    />
  );
}
