import type { LocalDate } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { formatDate } from '@/i18n/formatDate';
import { useProfile, useRecordEvents } from '@/store/useProgress';
import { IconButton } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';

export function ExamDateSetting(): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const today = useToday();
  const { examDate, uiLang } = useProfile();
  const recordEvents = useRecordEvents();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setExamDate(date: LocalDate | null): void {
    recordEvents([{ type: 'profileUpdated', changes: { examDate: date } }]);
  }

  return (
    <>
      <Row
        icon="calendar-outline"
        title={t('settings.examDate')}
        subtitle={
          examDate
            ? formatDate(examDate, uiLang, { day: 'numeric', month: 'long', year: 'numeric' })
            : t('settings.notSet')
        }
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        trailing={
          examDate && <IconButton icon="close" label={t('settings.removeExamDate')} onPress={() => setExamDate(null)} />
        }
      />
      {isPickerOpen && (
        <Block hasRule>
          <DatePicker
            label={t('settings.examDate')}
            value={examDate ?? today}
            minimumDate={today}
            onChange={setExamDate}
            onClose={() => setIsPickerOpen(false)}
          />
        </Block>
      )}
    </>
  );
}
