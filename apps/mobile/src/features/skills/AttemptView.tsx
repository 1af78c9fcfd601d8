import { ReportButton } from '@/common/reports/ReportButton';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import type { SkillAttempt } from '@coach/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';
import { MissingComment } from './MissingComment';
import { PassageFeedback } from './PassageFeedback';
import { WritingFeedback } from './WritingFeedback';

export function AttemptView({
  attempt,
  isCommentPending,
}: {
  attempt: SkillAttempt;
  isCommentPending?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const [commentedAttempt, setCommentedAttempt] = useState<SkillAttempt>();
  const { id, title, score, result, taskId } = commentedAttempt ?? attempt;
  return (
    <Screen
      coachContext={{ text: result.type === 'writing' ? result.text : result.passage }}
      title={title[uiLang]}
      footer={<Button label={t('common.finish')} onPress={goBack} />}
    >
      {score !== null && (
        <Block hasRule>
          <CircledMark value={score} label={t('common.outOf100')} />
        </Block>
      )}
      {result.type === 'writing' ? (
        <WritingFeedback
          result={result}
          commentFallback={
            <MissingComment attemptId={id} isPending={isCommentPending} onReceived={setCommentedAttempt} />
          }
        />
      ) : (
        <PassageFeedback result={result} />
      )}
      <ReportButton contentId={taskId} />
    </Screen>
  );
}
