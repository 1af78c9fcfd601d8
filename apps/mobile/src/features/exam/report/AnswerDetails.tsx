import { requireFound, type AnswerReport } from '@coach/contract';
import { Fragment, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/features/audio/PlayButtons';
import { CorrectionList } from '@/features/corrections/CorrectionList';
import { useUiLang } from '@/i18n/LanguageProvider';
import { findRecording, hasRecording } from '@/store/recordings';
import { useLearnerStore } from '@/store/useDocument';
import { Split } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { getRecordingName } from '../ExamSession';
import { describeAnswer } from './reportText';

/** Shows nothing for a typed turn, or on another phone than the one that recorded it. */
function RecordingPlayer({ fileName }: { fileName: string }): ReactElement | null {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const loadRecording = useCallback(async () => requireFound(findRecording(store, fileName)), [store, fileName]);
  if (!hasRecording(store, fileName)) return null;
  return (
    <Split trailing={<PlayButtons source={loadRecording} />}>
      <Text variant="caption">{t('exam.yourRecording')}</Text>
    </Split>
  );
}

export function AnswerDetails({ attemptId, answer }: { attemptId: string; answer: AnswerReport }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const isTimeFrameMissed = answer.askedTimeFrame && !answer.usedTimeFrames.includes(answer.askedTimeFrame);
  return (
    <>
      {answer.turns.map(({ turnIndex, text, corrections }) => (
        <Fragment key={turnIndex}>
          <CorrectionList text={text} corrections={corrections} canAddToReview />
          <RecordingPlayer fileName={getRecordingName(attemptId, turnIndex)} />
        </Fragment>
      ))}
      {answer.points.map(({ instruction, isConveyed }) => (
        <Text key={instruction.en} variant="caption" color={isConveyed ? 'success' : 'error'}>
          {t(isConveyed ? 'exam.pointMade' : 'exam.pointMissed', { point: instruction[uiLang] })}
        </Text>
      ))}
      <Text variant="caption" color={isTimeFrameMissed ? 'error' : 'muted'}>
        {describeAnswer(answer, t)}
      </Text>
    </>
  );
}
