import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeaturedRow } from '@/ui/FeaturedRow';
import { Row } from '@/ui/Row';
import type { PlanEntry } from './planEntry';

const STATUS_MARKS = {
  open: { icon: 'checkbox-blank-outline', iconColor: 'border' },
  done: { icon: 'check-bold', iconColor: 'success' },
  empty: { icon: 'minus', iconColor: 'border' },
} as const;

export function PlanRow({ entry, isNext }: { entry: PlanEntry; isNext: boolean }): ReactElement {
  const { t } = useTranslation();
  const openEntry = (): void => router.navigate(entry.href);
  if (isNext) return <FeaturedRow {...entry} onPress={openEntry} />;

  return (
    <Row
      {...STATUS_MARKS[entry.status]}
      title={entry.label}
      subtitle={entry.title}
      detail={entry.status === 'done' ? t('common.done') : undefined}
      onPress={openEntry}
    />
  );
}
