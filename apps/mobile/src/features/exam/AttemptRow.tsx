import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router, type Href } from 'expo-router';
import type { ExamAttemptSummary } from '@coach/contract';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Row } from '@/ui/Row';
import { describeUnfinished } from './report/reportText';

interface AttemptRowProps {
  attempt: ExamAttemptSummary;
  title: string;
  href: Href;
}

/** An unfinished attempt says so, and shows no mark. */
export function AttemptRow({ attempt: { mode, localDate, result }, title, href }: AttemptRowProps): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(localDate, useUiLang());
  return (
    <Row
      icon={result?.isComplete ? undefined : 'progress-clock'}
      marginText={String(result?.estimatedMark)}
      isSpanish={mode === 'single'}
      title={title}
      subtitle={
        result?.isComplete ? date : `${describeUnfinished(result?.answerCount, result?.promptCount, t)} · ${date}`
      }
      onPress={() => router.navigate(href)}
    />
  );
}
