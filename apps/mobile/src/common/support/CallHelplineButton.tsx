import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { useOpenUrl } from '@/ui/useOpenUrl';
import { useHelpline } from './useHelpline';

/** An operator's helpline is free text, which is dialled only in the form "name: number". */
const PHONE_NUMBER_PATTERN = /: (\+?\d[\d -]+)$/;

export function CallHelplineButton(): ReactElement | null {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const phoneNumber = PHONE_NUMBER_PATTERN.exec(useHelpline())?.[1];
  if (!phoneNumber) return null;
  return (
    <Button
      variant="secondary"
      icon="phone-outline"
      label={t('support.call', { phoneNumber })}
      onPress={() => openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`)}
    />
  );
}
