import { formatLocalDate } from '@coach/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps, PickerProps } from '@/device/device';

interface SystemPickerProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  minimumDate?: Date;
}

function WheelPicker({ label, mode, value, minimumDate, onChange }: SystemPickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Opens on mount. The library's component would open it again on each render, which resets the selection. */
function DialogPicker({ mode, value, minimumDate, onChange, onClose }: SystemPickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function SystemPicker(props: SystemPickerProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <WheelPicker {...props} />;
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
