import { useToday } from '@/device/useToday';
import { MilestoneRecorder } from '@/common/score/MilestoneRecorder';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { compareEventStamps, getNextCapsuleDate, listCapsuleEntries, listSnapshots } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CapsulePrompt } from './CapsulePrompt';
import { Comparison } from './Comparison';
import { ENTRY_DATE_FORMAT, EntryView } from './EntryView';
import { ProgressCharts } from './ProgressCharts';

export function CapsuleScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const today = useToday();
  const entries = listCapsuleEntries(useProgress('capsuleEntries'));
  const snapshots = listSnapshots(useProgress('snapshots'));
  const earlierSnapshots = snapshots.filter(({ localDate }) => localDate < today);
  const [firstEntry, ...laterEntries] = entries;
  const nextDate = getNextCapsuleDate(entries, today);
  const timeline = [...entries, ...snapshots].sort(compareEventStamps).reverse();

  return (
    <Screen
      title={t('capsule.title')}
      isScrollable={false}
      footer={
        nextDate <= today && (
          <Button label={t('capsule.answerPrompt')} onPress={() => router.navigate('/capsule/new')} />
        )
      }
    >
      <MilestoneRecorder />
      <List
        data={timeline}
        ListHeaderComponent={
          <>
            <CapsulePrompt />
            {firstEntry ? (
              <Comparison firstEntry={firstEntry} latestEntry={laterEntries.at(-1)} />
            ) : (
              <Row icon="email-seal-outline" title={t('capsule.start')} subtitle={t('capsule.startDetail')} />
            )}
            {nextDate > today && (
              <Row icon="lock-clock" title={t('capsule.opensOn', { date: formatDate(nextDate, uiLang) })} />
            )}
            {earlierSnapshots.length > 0 && <ProgressCharts snapshots={earlierSnapshots} />}
            {timeline.length > 0 && <SectionHeader title={t('common.history')} />}
          </>
        }
        renderItem={({ item }) =>
          item.type === 'capsuleEntrySaved' ? (
            <Block hasRule gap="xs" margin={<Icon name="email-seal-outline" />}>
              <EntryView entry={item} />
            </Block>
          ) : (
            <Row
              icon="circle-medium"
              title={formatDate(item.localDate, uiLang, ENTRY_DATE_FORMAT)}
              subtitle={t('capsule.figures', { count: item.knownWordCount })}
            />
          )
        }
      />
    </Screen>
  );
}
