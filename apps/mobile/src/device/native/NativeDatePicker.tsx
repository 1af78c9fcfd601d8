import { formatLocalDate } from '@coach/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../device';

/** Wheels on iOS. On Android it is a dialog that opens on mount and closes with the choice. */
export function NativeDatePicker({ label, value, minimumDate, onChange, onClose }: DatePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display={isDialog ? 'default' : 'spinner'}
      value={parseISO(value)}
      minimumDate={parseISO(minimumDate)}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(formatLocalDate(date));
      }}
    />
  );
}
