import { computeStreak, isActiveDay, type LocalDate } from '@coach/domain';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { WeekStrip } from './WeekStrip';
import type { StoredDocument } from '@/store/documents';
import { useLearnerDocument } from '@/store/useDocument';
import { useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CelebrationStamp } from './CelebrationStamp';
import { TodaysBadges } from './TodaysBadges';

const celebratedDateDocument: StoredDocument<LocalDate | null> = { key: 'celebratedDate', defaultValue: null };

/** Render it while the day's plan is done. It opens once a day. */
export function DayCelebration(): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const today = useToday();
  const activityLog = useProgress('activityLog');
  const [celebratedDate, setCelebratedDate] = useLearnerDocument(celebratedDateDocument);
  const isOpen = useIsFocused() && isActiveDay(activityLog[today]) && celebratedDate !== today;

  useEffect(() => {
    if (isOpen) device.playHaptic('success');
  }, [device, isOpen]);

  if (!isOpen) return null;
  const closeSheet = (): void => setCelebratedDate(today);
  return (
    <Sheet
      title={t('rewards.dayDone')}
      onClose={closeSheet}
      footer={<Button label={t('common.continue')} onPress={closeSheet} />}
    >
      <Block hasRule>
        <CelebrationStamp date={today} />
        <Text variant="heading">{t('rewards.streak', { count: computeStreak(activityLog, today) })}</Text>
        <WeekStrip activityLog={activityLog} today={today} />
      </Block>
      <TodaysBadges />
    </Sheet>
  );
}
