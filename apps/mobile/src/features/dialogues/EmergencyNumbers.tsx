import { EMERGENCY_COUNTRIES } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredDocument } from '@/store/documents';
import { useLearnerDocument } from '@/store/useDocument';
import { useProfile } from '@/store/useProgress';
import { LinkRow } from '@/ui/LinkRow';
import { Row, SelectionRow } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

/** The learner picks the country, since the phone's region setting does not change with travel. */
const regionDocument: StoredDocument<string | null> = { key: 'emergencyRegion', defaultValue: null };

const DEFAULT_REGIONS = { spain: 'ES', latinAmerica: 'MX' };

export function EmergencyNumbers(): ReactElement | null {
  const { t } = useTranslation();
  const { uiLang, variety } = useProfile();
  const [savedRegion, saveRegion] = useLearnerDocument(regionDocument);
  const [isChoosing, setIsChoosing] = useState(false);
  const country = EMERGENCY_COUNTRIES.find(({ region }) => region === (savedRegion ?? DEFAULT_REGIONS[variety]));
  if (!country) return null;

  const { name, number, ambulanceNumber } = country;
  const chooseRegion = (region: string): void => {
    saveRegion(region);
    setIsChoosing(false);
  };
  return (
    <>
      <Row
        icon="phone-outline"
        iconColor="error"
        title={name[uiLang]}
        subtitle={t('dialogues.changeCountry')}
        onPress={() => setIsChoosing(true)}
      />
      <LinkRow
        title={t(ambulanceNumber ? 'dialogues.callPolice' : 'dialogues.call', { number })}
        url={`tel:${number}`}
      />
      {ambulanceNumber && (
        <LinkRow title={t('dialogues.callAmbulance', { number: ambulanceNumber })} url={`tel:${ambulanceNumber}`} />
      )}
      {isChoosing && (
        <Sheet title={t('dialogues.changeCountry')} onClose={() => setIsChoosing(false)}>
          {EMERGENCY_COUNTRIES.map((option) => (
            <SelectionRow
              key={option.region}
              title={option.name[uiLang]}
              isChecked={option === country}
              onPress={() => chooseRegion(option.region)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
