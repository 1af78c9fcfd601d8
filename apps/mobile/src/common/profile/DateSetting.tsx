import type { ReactElement } from 'react';
import { useProfile, useRecordEvents } from '@/store/useProgress';
import { DateRow, type DateField } from './DateRow';

export function DateSetting({ field }: { field: DateField }): ReactElement {
  const profile = useProfile();
  const recordEvents = useRecordEvents();
  return (
    <DateRow
      field={field}
      date={profile[field]}
      onChange={(date) => recordEvents([{ type: 'profileUpdated', changes: { [field]: date } }])}
    />
  );
}
