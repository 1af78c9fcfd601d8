import { findPointExample, getPromptScript } from '@coach/content';
import { applyFixes } from '@coach/domain';
import { endpoints, type AnswerReport } from '@coach/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordingPlayer } from '@/common/audio/RecordingPlayer';
import { useApi } from '@/api/useApi';
import { useReplaceResponse } from '@/api/useReplaceResponse';
import { MisheardButton } from '@/common/talk/MisheardButton';
import { CorrectionList } from '@/common/corrections/CorrectionList';
import { useUiLang } from '@/i18n/LanguageProvider';
import { SpanishText, Text } from '@/ui/Text';
import { AnswerText } from '@/features/exam/AnswerTexts';
import { getRecordingName } from '@/features/exam/recordings';
import { describeAnswer } from './reportText';

export function AnswerDetails({ attemptId, answer }: { attemptId: string; answer: AnswerReport }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const api = useApi();
  const replaceReport = useReplaceResponse(endpoints.getExamReport, { id: attemptId, uiLang });
  const retractCorrection = (turnIndex: number, start: number): Promise<void> =>
    api.call(endpoints.retractExamCorrection, { id: attemptId, turnIndex, start, uiLang }).then(replaceReport);
  const script = getPromptScript(answer.prompt);
  const isTimeFrameMissed = answer.askedTimeFrame && !answer.usedTimeFrames.includes(answer.askedTimeFrame);
  return (
    <>
      {answer.turns.map(({ turnIndex, text, corrections, isSpoken, followUp }) => (
        <Fragment key={turnIndex}>
          {followUp && <SpanishText color="accent">{followUp}</SpanishText>}
          <CorrectionList
            text={text}
            corrections={corrections}
            hasActions
            renderCorrectionAction={({ start }) =>
              isSpoken && <MisheardButton retractCorrection={() => retractCorrection(turnIndex, start)} />
            }
          />
          {corrections.length > 0 && corrections.every(({ alternatives }) => !alternatives) && (
            <AnswerText label={t('exam.correctedVersion')} text={applyFixes(text, corrections)} />
          )}
          <RecordingPlayer fileName={getRecordingName(attemptId, turnIndex)} />
        </Fragment>
      ))}
      {answer.points.map(({ instruction, isConveyed }, index) => (
        <Fragment key={index}>
          <Text variant="caption" color={isConveyed ? 'success' : 'error'}>
            {t(isConveyed ? 'exam.pointMade' : 'exam.pointMissed', { point: instruction[uiLang] })}
          </Text>
          {!isConveyed && <AnswerText label={t('exam.youCouldSay')} text={findPointExample(script, index) ?? ''} />}
        </Fragment>
      ))}
      <Text variant="caption" color={isTimeFrameMissed ? 'error' : 'muted'}>
        {describeAnswer(answer, t)}
      </Text>
      {isTimeFrameMissed && script.sampleAnswer && (
        <AnswerText label={t('exam.youCouldSay')} text={script.sampleAnswer} />
      )}
    </>
  );
}
