import { LegalLinks } from '@/common/session/LegalLinks';
import { emailSchema } from '@coach/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { describeError } from '@/api/RequestStatus';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useRequestCode } from './useRequestCode';

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: (email: string, codeLength: number) => void;
  onBack: () => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent, onBack }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const request = useRequestCode();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedEmail = v.safeParse(emailSchema, email);
  const requestError = request.error ? describeError(request.error, t) : undefined;

  function submitEmail(): void {
    setHasSubmitted(true);
    if (!parsedEmail.success || request.isPending) return;
    request.mutate(parsedEmail.output, { onSuccess: ({ codeLength }) => onCodeSent(parsedEmail.output, codeLength) });
  }

  return (
    <Screen
      title={t('session.emailTitle')}
      onBack={onBack}
      footer={
        <Button
          label={t(request.error ? 'common.tryAgain' : 'session.sendCode')}
          isBusy={request.isPending}
          onPress={submitEmail}
        />
      }
    >
      <Block hasRule gap="xl">
        <Text color="muted">{t('session.emailBody')}</Text>
        <TextField
          label={t('session.emailLabel')}
          value={email}
          onChangeText={onChangeEmail}
          onSubmitEditing={submitEmail}
          error={hasSubmitted && !parsedEmail.success ? t('session.emailInvalid') : requestError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      </Block>
      <LegalLinks />
    </Screen>
  );
}
