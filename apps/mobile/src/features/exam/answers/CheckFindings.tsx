import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { endpoints, listCertainCorrections, type Output } from '@coach/contract';
import { applyFixes } from '@coach/domain';
import { useApiQuery } from '@/api/useApiQuery';
import { CorrectionList } from '@/common/corrections/CorrectionList';
import { SupportReply } from '@/common/support/SupportReply';
import { useLocale } from '@/common/support/useLocale';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';

interface CheckFindingsProps {
  result: Output<typeof endpoints.checkExamAnswer>;
  title?: string;
  onFix: (correctedText: string) => void;
}

/** Renders nothing when result has no finding. */
export function CheckFindings({ result, title, onFix }: CheckFindingsProps): ReactElement | null {
  const { t } = useTranslation();
  const { text, corrections, supportReply } = result;
  if (supportReply) return <SupportReply text={supportReply} />;
  if (corrections.length === 0) return null;

  const certainCorrections = listCertainCorrections(text, corrections);
  return (
    <Block hasRule gap="xs">
      {title && (
        <Text variant="label" color="error">
          {title}
        </Text>
      )}
      <CorrectionList text={text} corrections={corrections} />
      {certainCorrections.length > 0 && (
        <Button
          variant="link"
          icon="auto-fix"
          label={t('exam.applyFixes')}
          onPress={() => onFix(applyFixes(text, certainCorrections))}
        />
      )}
    </Block>
  );
}

/** Checks a saved answer in the background, so that its errors are not learned by heart. */
export function SavedAnswerCheck({ text, onFix }: { text: string } & Pick<CheckFindingsProps, 'onFix'>): ReactNode {
  const { t } = useTranslation();
  const { data: result } = useApiQuery(endpoints.checkExamAnswer, { text, ...useLocale() });
  return result && <CheckFindings result={result} title={t('exam.fixFirst')} onFix={onFix} />;
}
