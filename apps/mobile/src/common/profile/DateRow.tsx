import type { LocalDate } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { IconButton } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';

export type DateField = 'examDate' | 'tripDate';

const REMOVE_LABELS = { examDate: 'settings.removeExamDate', tripDate: 'settings.removeTripDate' } as const;

interface DateRowProps {
  field: DateField;
  date: LocalDate | null | undefined;
  onChange: (date: LocalDate | null) => void;
}

export function DateRow({ field, date, onChange }: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const today = useToday();
  const uiLang = useUiLang();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t(`settings.${field}`);
  return (
    <>
      <Row
        icon="calendar-outline"
        title={label}
        subtitle={
          date ? formatDate(date, uiLang, { day: 'numeric', month: 'long', year: 'numeric' }) : t('settings.notSet')
        }
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        trailing={date && <IconButton icon="close" label={t(REMOVE_LABELS[field])} onPress={() => onChange(null)} />}
      />
      {isPickerOpen && (
        <Block hasRule>
          <DatePicker
            label={label}
            value={date ?? today}
            minimumDate={today}
            onChange={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        </Block>
      )}
    </>
  );
}
