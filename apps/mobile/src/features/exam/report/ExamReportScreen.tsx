import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { RequestStatus } from '@/api/RequestStatus';
import { OutOfMinutesNotice } from '@/common/talk/OutOfMinutesNotice';
import { useUiLang } from '@/i18n/LanguageProvider';
import { StartSessionButton } from '@/common/talk/StartSessionButton';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Figure } from '@/ui/Figure';
import { Block, SectionHeader, Split } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SpanishText, Text } from '@/ui/Text';
import type { ExamPrompt, ExamReport } from '@coach/contract';
import { ROLE_PLAY_MARKS } from '@coach/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';
import { ScoreBar } from '@/ui/ScoreBar';
import { SharePdfButton } from '@/features/exam/SharePdfButton';
import { AnswerDetails } from './AnswerDetails';
import { describeTip, describeUnfinished, listReportBlocks } from './reportText';
import { useExamReport } from './useExamReport';

/** The examiner takes a role-play only whole, so one turn is tried again self-marked. */
function retryPrompt({ questionId, rolePlayId, turnIndex }: ExamPrompt): void {
  if (questionId) router.navigate(`/exam/question/${questionId}`);
  else router.navigate({ pathname: '/exam/practice', params: { kind: 'turn', id: rolePlayId, turnIndex } });
}

function ReportMark({ report }: { report: ExamReport }): ReactElement {
  const { t } = useTranslation();
  if (!report.isComplete || report.estimatedMark === null)
    return (
      <Notice
        tone="accent"
        icon="progress-clock"
        title={describeUnfinished(report.answers.length, report.promptCount, t)}
      >
        <Text variant="caption">{t('exam.incomplete')}</Text>
      </Notice>
    );

  return (
    <Block hasRule>
      <CircledMark value={report.estimatedMark} label={t('common.outOf100')}>
        <Text variant="label">{t('exam.estimatedMark')}</Text>
      </CircledMark>
      {report.rolePlayMark !== null && (
        <Figure value={`${report.rolePlayMark}/${ROLE_PLAY_MARKS}`} label={t('exam.rolePlay')} />
      )}
      <Text variant="caption" color="muted">
        {t('exam.estimateNote')}
      </Text>
    </Block>
  );
}

function ReportDetails({ id, report }: { id: string; report: ExamReport }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  if (report.answers.length === 0)
    return <EmptyState icon="microphone-outline" title={t('common.nothingYet')} body={t('exam.emptyHistory')} />;

  return (
    <>
      <ReportMark report={report} />
      {report.tips.length > 0 && <SectionHeader title={t('exam.tips')} />}
      {report.tips.map((tip, index) => {
        const { text, href } = describeTip(tip, t, uiLang);
        return (
          <Row
            key={tip.criterion}
            marginText={String(index + 1)}
            title={text}
            subtitle={report.isComplete ? t('exam.marksAtStake', { count: tip.marksAtStake }) : undefined}
            onPress={() => router.navigate(href)}
          />
        );
      })}
      {report.tips.length > 0 && (
        <Block hasRule>
          <ReportOutputButton
            source="exam"
            text={report.tips.map((tip) => describeTip(tip, t, uiLang).text).join('\n')}
          />
        </Block>
      )}
      {report.criteria.length > 0 && (
        <SectionHeader title={t(report.isComplete ? 'exam.criteria' : 'exam.criteriaSoFar')} />
      )}
      {report.criteria.map(({ name, score, evidence }) => (
        <Block key={name} hasRule gap="xs">
          <ScoreBar label={t(`exam.${name}`)} score={score} />
          {evidence.length > 0 && (
            <SpanishText variant="caption" color="muted">
              {evidence.map((quotation) => `«${quotation}»`).join(' ')}
            </SpanishText>
          )}
        </Block>
      ))}
      {report.criteria.length > 0 && report.criteria.every(({ name }) => name !== 'fluency') && (
        <Row title={t('exam.fluency')} subtitle={t('exam.fluencyUnmeasured')} />
      )}
      <SectionHeader title={t('exam.yourAnswers')} />
      {report.answers.map((answer, index) => (
        <Block key={index} hasRule gap="xs" margin={<Text color="muted">{index + 1}</Text>}>
          <Split
            trailing={
              <ReportOutputButton
                isIconOnly
                source="exam"
                text={[answer.prompt.text, ...answer.turns.flatMap(({ followUp }) => followUp ?? [])].join('\n')}
                corrections={answer.turns.flatMap(({ corrections }) => corrections)}
              />
            }
          >
            <SpanishText color="accent">{answer.prompt.text}</SpanishText>
          </Split>
          <AnswerDetails attemptId={id} answer={answer} />
          <Button
            variant="link"
            icon="replay"
            label={t('common.tryAgain')}
            onPress={() => retryPrompt(answer.prompt)}
          />
        </Block>
      ))}
    </>
  );
}

export function ExamReportScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const { id, reason } = useLocalSearchParams<{ id: string; reason?: string }>();
  const query = useExamReport(id);
  const report = query.data;
  return (
    <Screen
      title={t('live.report')}
      coachContext={{ patterns: report?.tips.flatMap(({ pattern }) => pattern ?? []) }}
      headerAction={report && <SharePdfButton listBlocks={() => listReportBlocks(report, t, uiLang)} />}
      footer={
        report &&
        !report.isComplete && (
          <StartSessionButton label={t('exam.resume')} onPress={() => router.replace(`/exam/resume/${id}`)} />
        )
      }
    >
      {reason === 'quota' && <OutOfMinutesNotice />}
      {report ? <ReportDetails id={id} report={report} /> : <RequestStatus query={query} />}
    </Screen>
  );
}
