import { DEFAULT_REMINDER_TIME } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDevice } from '@/device/useDevice';
import { useProfile, useRecordEvents } from '@/store/useProgress';
import { Block } from '@/ui/Layout';
import { Row, SelectionRow } from '@/ui/Row';
import { useNotificationPermission } from './useNotificationPermission';

export function ReminderSetting(): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useDevice();
  const { reminderTime } = useProfile();
  const recordEvents = useRecordEvents();
  const { isGranted, hasAsked, requestPermission } = useNotificationPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOn = isGranted === true && reminderTime !== null;
  const isDenied = isGranted === false && hasAsked;

  function setReminderTime(time: string | null): void {
    recordEvents([{ type: 'profileUpdated', changes: { reminderTime: time } }]);
  }

  function enableReminder(): void {
    setReminderTime(reminderTime ?? DEFAULT_REMINDER_TIME);
    if (isDenied) void Linking.openSettings();
    else requestPermission();
  }

  return (
    <>
      <SelectionRow
        role="checkbox"
        title={t('settings.reminder')}
        subtitle={t(isDenied ? 'settings.notificationsOff' : 'settings.reminderDetail')}
        isChecked={isOn}
        onPress={isOn ? () => setReminderTime(null) : enableReminder}
      />
      {isOn && (
        <Row
          icon="clock-outline"
          title={t('settings.reminderTime')}
          subtitle={reminderTime}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      )}
      {isOn && isPickerOpen && (
        <Block hasRule>
          <TimePicker
            label={t('settings.reminderTime')}
            value={reminderTime}
            onChange={setReminderTime}
            onClose={() => setIsPickerOpen(false)}
          />
        </Block>
      )}
    </>
  );
}
