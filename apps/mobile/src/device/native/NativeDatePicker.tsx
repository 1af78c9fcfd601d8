import { formatLocalDate } from '@coach/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps, PickerProps } from '../device';

interface SystemPickerProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  minimumDate?: Date;
}

/** Wheels on iOS. On Android it is a dialog that opens on mount and closes with the choice. */
function SystemPicker({ label, onChange, onClose, ...props }: SystemPickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      {...props}
      accessibilityLabel={label}
      display={isDialog ? 'default' : 'spinner'}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(date);
      }}
    />
  );
}

export function NativeDatePicker({ value, minimumDate, onChange, ...props }: DatePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={parseISO(value)}
      minimumDate={parseISO(minimumDate)}
      onChange={(date) => onChange(formatLocalDate(date))}
    />
  );
}

export function NativeTimePicker({ value, onChange, ...props }: PickerProps<string>): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="time"
      value={parseISO(`${formatLocalDate(new Date())}T${value}`)}
      onChange={(date) => onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}
