import { SupportReply } from '@/common/support/SupportReply';
import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import type { WritingResult } from '@coach/contract';
import { LEVELS } from '@coach/domain';
import { TENSES } from '@coach/spanish';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlinedText } from '@/common/corrections/UnderlinedText';
import { Icon } from '@/ui/Icon';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { SpanishText, Text } from '@/ui/Text';
import { WritingMark } from './WritingMark';

export function WritingFeedback({
  result: { text, analysis, comment, isSupport },
  commentFallback,
}: {
  result: WritingResult;
  commentFallback: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const formatList = (values: string[]): string => values.join(', ') || t('skills.noneUsed');
  if (isSupport && comment) {
    return (
      <>
        <SupportReply text={comment} />
        <Block hasRule>
          <SpanishText>{text}</SpanishText>
        </Block>
      </>
    );
  }
  return (
    <>
      <Block hasRule>
        <UnderlinedText text={text} corrections={analysis?.corrections ?? []} />
        <Text variant="caption" color="muted">
          {analysis ? t('skills.correctionCount', { count: analysis.corrections.length }) : t('skills.checkerFailed')}
        </Text>
      </Block>
      {comment ? (
        <Block hasRule background="accentSurface" margin={<Icon name="fountain-pen-tip" />}>
          <Text>{comment}</Text>
          <ReportOutputButton source="writing" text={comment} corrections={analysis?.corrections} />
        </Block>
      ) : (
        commentFallback
      )}
      {analysis?.mark && <WritingMark {...analysis.mark} />}
      {analysis && (
        <>
          <SectionHeader title={t('skills.range')} />
          <Row
            title={t('skills.tenses')}
            subtitle={formatList(
              TENSES.filter((tense) => analysis.tenses.includes(tense)).map((tense) => t(`tenses.${tense}`)),
            )}
          />
          <Row title={t('skills.connectors')} subtitle={formatList(analysis.connectors)} />
          <Row
            title={t('skills.vocabulary')}
            subtitle={formatList(LEVELS.map((level) => `${level}: ${analysis.lemmaCountsByLevel[level]}`))}
          />
        </>
      )}
    </>
  );
}
