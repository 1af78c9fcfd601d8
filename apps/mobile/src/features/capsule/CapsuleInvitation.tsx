import { getNextCapsuleDate, listCapsuleEntries } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useProgress } from '@/store/useProgress';
import { Row } from '@/ui/Row';

/** Shows while the prompt is open: from the first day, and a month after each answer. */
export function CapsuleInvitation(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const entries = listCapsuleEntries(useProgress('capsuleEntries'));
  if (getNextCapsuleDate(entries, today) > today) return null;

  const stage = entries.length === 0 ? 'start' : 'reopen';
  return (
    <Row
      icon="email-seal-outline"
      title={t(`capsule.${stage}`)}
      subtitle={t(`capsule.${stage}Detail`)}
      onPress={() => router.navigate('/capsule')}
    />
  );
}
