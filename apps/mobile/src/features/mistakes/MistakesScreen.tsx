import { isMistakeResolved, listActiveMistakes, listMistakes, type MistakeRecord } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgress } from '@/store/useProgress';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

function MistakeRow({ record }: { record: MistakeRecord }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      marginText={`×${record.count}`}
      icon={isMistakeResolved(record) ? 'check-bold' : undefined}
      iconColor="success"
      title={t(`patterns.${record.pattern}`)}
      subtitle={record.examples.at(-1)?.correctedText}
      onPress={() => router.push(`/mistakes/${record.pattern}`)}
    />
  );
}

export function MistakesScreen(): ReactElement {
  const { t } = useTranslation();
  const mistakes = useProgress('mistakes');
  const activeRecords = listActiveMistakes(mistakes);
  const resolvedRecords = listMistakes(mistakes).filter(isMistakeResolved);
  const renderRecord = (record: MistakeRecord): ReactElement => <MistakeRow key={record.pattern} record={record} />;
  return (
    <Screen title={t('mistakes.title')} focus={{ patterns: activeRecords.slice(0, 3).map(({ pattern }) => pattern) }}>
      {activeRecords.length === 0 && (
        <EmptyState icon="eraser" title={t('mistakes.emptyTitle')} body={t('mistakes.emptyBody')} />
      )}
      {activeRecords.map(renderRecord)}
      {resolvedRecords.length > 0 && <SectionHeader title={t('mistakes.resolved')} />}
      {resolvedRecords.map(renderRecord)}
    </Screen>
  );
}
