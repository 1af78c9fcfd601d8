import type { Snapshot } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScore } from '@/common/score/useScore';
import { formatDate, SHORT_DATE_FORMAT } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { countKnownWords } from '@/store/cards';
import { useStoreQuery } from '@/store/useProgress';
import { BarChart } from '@/ui/BarChart';
import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';

const MAX_SNAPSHOT_BAR_COUNT = 5;

/** Snapshots spread evenly from the first one, and then today. */
export function ProgressCharts({ snapshots }: { snapshots: Snapshot[] }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const stride = Math.ceil(snapshots.length / MAX_SNAPSHOT_BAR_COUNT);
  const points = [
    ...snapshots
      .filter((_, index) => index % stride === 0)
      .map((snapshot) => ({ ...snapshot, label: formatDate(snapshot.localDate, uiLang, SHORT_DATE_FORMAT) })),
    { label: t('navigation.today'), score: useScore().total, knownWordCount: useStoreQuery('cards', countKnownWords) },
  ];
  return (
    <>
      <Block hasRule>
        <BarChart title={t('home.score')} bars={points.map(({ label, score }) => ({ label, value: score }))} />
      </Block>
      <Block hasRule gap="sm">
        <BarChart
          title={t('badges.wordsTitle')}
          bars={points.map(({ label, knownWordCount }) => ({ label, value: knownWordCount }))}
        />
        <Text variant="caption" color="muted">
          {t('capsule.knownWordsDetail')}
        </Text>
      </Block>
    </>
  );
}
