import { useProgress } from '@/store/useProgress';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { isMistakeResolved, listActiveMistakes, listMistakes, type MistakeRecord } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MistakeRow } from './MistakeRow';

export function MistakesScreen(): ReactElement {
  const { t } = useTranslation();
  const mistakes = useProgress('mistakes');
  const activeRecords = listActiveMistakes(mistakes);
  const resolvedRecords = listMistakes(mistakes).filter(isMistakeResolved);
  const renderRecord = (record: MistakeRecord, index: number, records: MistakeRecord[]): ReactElement => (
    <MistakeRow key={record.pattern} record={record} earlierRecords={records.slice(0, index)} />
  );
  return (
    <Screen
      title={t('mistakes.title')}
      coachContext={{ patterns: activeRecords.slice(0, 3).map(({ pattern }) => pattern) }}
    >
      {activeRecords.length === 0 && (
        <EmptyState icon="eraser" title={t('mistakes.emptyTitle')} body={t('mistakes.emptyBody')} />
      )}
      {activeRecords.map(renderRecord)}
      {resolvedRecords.length > 0 && <SectionHeader title={t('mistakes.resolved')} />}
      {resolvedRecords.map(renderRecord)}
    </Screen>
  );
}
