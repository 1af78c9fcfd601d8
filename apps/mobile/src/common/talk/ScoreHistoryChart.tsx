import type { LocalDate } from '@coach/domain';
import type { ReactElement } from 'react';
import { formatDate, SHORT_DATE_FORMAT } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { BarChart } from '@/ui/BarChart';
import { Block } from '@/ui/Layout';

const MAX_BAR_COUNT = 6;

interface ScoreHistoryChartProps {
  title: string;
  /** Newest first, with scores from 0 to 100. An entry with no score is left out. */
  entries: { localDate: LocalDate; score: number | null | undefined }[];
}

export function ScoreHistoryChart({ title, entries }: ScoreHistoryChartProps): ReactElement | null {
  const uiLang = useUiLang();
  const bars = entries
    .filter(({ score }) => typeof score === 'number')
    .slice(0, MAX_BAR_COUNT)
    .map(({ score, localDate }) => ({ value: score ?? 0, label: formatDate(localDate, uiLang, SHORT_DATE_FORMAT) }))
    .reverse();
  if (bars.length === 0) return null;
  return (
    <Block hasRule>
      <BarChart title={title} bars={bars} maxValue={100} />
    </Block>
  );
}
