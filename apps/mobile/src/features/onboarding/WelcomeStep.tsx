import { expiredEmailDocument } from '@/common/session/signedOutAccounts';
import { useDeviceDocument } from '@/store/useDocument';
import { Notice } from '@/ui/Notice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectedText } from '@/common/corrections/CorrectedText';
import { LanguageOptions } from '@/common/profile/ProfileOptions';
import { useDeviceUiLang, useSetDeviceUiLang } from '@/common/profile/useDeviceUiLang';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block, SectionHeader } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const ILLUSTRATION = { text: 'Hoy es una buen día para empezar.', fixes: [{ start: 7, end: 10, fix: 'un' }] };

interface WelcomeStepProps {
  onStart: () => void;
  onSignIn: (email?: string) => void;
}

export function WelcomeStep({ onStart, onSignIn }: WelcomeStepProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useDeviceUiLang();
  const setUiLang = useSetDeviceUiLang();
  const [expiredEmail] = useDeviceDocument(expiredEmailDocument);
  return (
    <Screen
      title={t('common.appName')}
      onBack={null}
      footer={
        expiredEmail ? (
          <>
            <Button label={t('session.signInAgain')} onPress={() => onSignIn(expiredEmail)} />
            <Button variant="secondary" label={t('session.useOtherEmail')} onPress={() => onSignIn('')} />
          </>
        ) : (
          <>
            <Button label={t('onboarding.start')} onPress={onStart} />
            <Button variant="secondary" label={t('onboarding.haveAccount')} onPress={onSignIn} />
          </>
        )
      }
    >
      {expiredEmail && (
        <Notice tone="accent" title={t('session.expired')}>
          <Text>{t('session.expiredBody', { email: expiredEmail })}</Text>
        </Notice>
      )}
      <Block hasRule gap="lg" margin={<Icon name="fountain-pen-tip" color="error" size={32} />}>
        <CorrectedText variant="display" {...ILLUSTRATION} />
        <Text color="muted">{t('onboarding.pitch')}</Text>
      </Block>
      <SectionHeader title={t('settings.language')} />
      <LanguageOptions selectedValue={uiLang} onSelect={setUiLang} />
    </Screen>
  );
}
