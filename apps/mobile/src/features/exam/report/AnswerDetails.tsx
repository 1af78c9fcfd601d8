import { endpoints, type AnswerReport } from '@coach/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordingPlayer } from '@/common/audio/RecordingPlayer';
import { useApi } from '@/api/useApi';
import { useReplaceResponse } from '@/api/useReplaceResponse';
import { MisheardButton } from '@/common/talk/MisheardButton';
import { CorrectionList } from '@/common/corrections/CorrectionList';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Text } from '@/ui/Text';
import { getRecordingName } from '@/features/exam/getRecordingName';
import { describeAnswer } from './reportText';

export function AnswerDetails({ attemptId, answer }: { attemptId: string; answer: AnswerReport }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const api = useApi();
  const replaceReport = useReplaceResponse(endpoints.getExamReport, { id: attemptId, uiLang });
  const retractCorrection = (turnIndex: number, start: number): Promise<void> =>
    api.call(endpoints.retractExamCorrection, { id: attemptId, turnIndex, start, uiLang }).then(replaceReport);
  const isTimeFrameMissed = answer.askedTimeFrame && !answer.usedTimeFrames.includes(answer.askedTimeFrame);
  return (
    <>
      {answer.turns.map(({ turnIndex, text, corrections, isSpoken }) => (
        <Fragment key={turnIndex}>
          <CorrectionList
            text={text}
            corrections={corrections}
            hasActions
            renderCorrectionAction={({ start }) =>
              isSpoken && <MisheardButton retractCorrection={() => retractCorrection(turnIndex, start)} />
            }
          />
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
