import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { RequestStatus } from '@/api/RequestStatus';
import { OutOfMinutesNotice } from '@/common/talk/OutOfMinutesNotice';
import { useUiLang } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Figure } from '@/ui/Figure';
import { Block, SectionHeader, Split } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SpanishText, Text } from '@/ui/Text';
import type { ExamReport } from '@coach/contract';
import { ROLE_PLAY_MARKS } from '@coach/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';
import { ScoreBar } from '@/ui/ScoreBar';
import { SharePdfButton } from '@/features/exam/SharePdfButton';
import { AnswerDetails } from './AnswerDetails';
import { describeTip, listReportBlocks } from './reportText';
import { useExamReport } from './useExamReport';

function ReportDetails({ id, report }: { id: string; report: ExamReport }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  if (report.answers.length === 0)
    return <EmptyState icon="microphone-outline" title={t('common.nothingYet')} body={t('exam.emptyHistory')} />;

  return (
    <>
      {!report.isComplete && <Notice tone="accent" title={t('exam.incomplete')} />}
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
      {report.tips.length > 0 && <SectionHeader title={t('exam.tips')} />}
      {report.tips.map((tip, index) => {
        const { text, href } = describeTip(tip, t, uiLang);
        return (
          <Row
            key={tip.criterion}
            marginText={String(index + 1)}
            title={text}
            subtitle={t('exam.marksAtStake', { count: tip.marksAtStake })}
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
      <SectionHeader title={t('exam.criteria')} />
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
      <SectionHeader title={t('exam.yourAnswers')} />
      {report.answers.map((answer, index) => (
        <Block key={index} hasRule gap="xs" margin={<Text color="muted">{index + 1}</Text>}>
          <Split
            trailing={
              <ReportOutputButton
                isIconOnly
                source="exam"
                text={answer.prompt.text}
                corrections={answer.turns.flatMap(({ corrections }) => corrections)}
              />
            }
          >
            <SpanishText color="accent">{answer.prompt.text}</SpanishText>
          </Split>
          <AnswerDetails attemptId={id} answer={answer} />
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
    >
      {reason === 'quota' && <OutOfMinutesNotice />}
      {report ? <ReportDetails id={id} report={report} /> : <RequestStatus query={query} />}
    </Screen>
  );
}
