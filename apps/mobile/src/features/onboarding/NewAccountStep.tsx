import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionControl } from '@/common/session/SessionProvider';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useOnboarding } from './onboardingDraft';

/** Follows "I already have an account" when the account has no profile. */
export function NewAccountStep(): ReactElement {
  const { t } = useTranslation();
  const { session, signOut } = useSessionControl();
  const { goToStep, goToPreviousStep } = useOnboarding();

  function returnToEmailStep(): void {
    void signOut().then(goToPreviousStep);
  }

  return (
    <Screen
      title={t('session.newAccountTitle')}
      onBack={returnToEmailStep}
      footer={
        <>
          <Button label={t('session.startFresh')} onPress={() => goToStep('goal')} />
          <Button variant="secondary" label={t('session.useOtherEmail')} onPress={returnToEmailStep} />
        </>
      }
    >
      <Block margin={<Icon name="account-plus-outline" />}>
        <Text>{t('session.newAccountBody', { email: session?.email })}</Text>
      </Block>
    </Screen>
  );
}
