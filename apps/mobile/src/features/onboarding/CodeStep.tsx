import { CODE_LENGTH, endpoints, signInCodeSchema, NetworkError } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { describeError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useSessionControl } from '@/common/session/SessionProvider';
import { useRequestCode } from './useRequestCode';

interface CodeStepProps {
  email: string;
  codeLength: number | undefined;
  onCodeSent: (codeLength: number) => void;
  onBack: () => void;
}

export function CodeStep({ email, codeLength = CODE_LENGTH, onCodeSent, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { signIn } = useSessionControl();
  const [code, setCode] = useState('');
  const request = useRequestCode();
  const verification = useMutation({
    mutationFn: async () => signIn(await api.call(endpoints.verifySignInCode, { email, code })),
  });
  const error = verification.error ?? request.error;
  const isComplete = v.safeParse(signInCodeSchema, code).success;

  function requestNewCode(): void {
    verification.reset();
    setCode('');
    request.mutate(email, { onSuccess: (response) => onCodeSent(response.codeLength) });
  }

  return (
    <Screen
      title={t('session.codeTitle')}
      onBack={onBack}
      footer={
        <Button
          label={t(verification.error instanceof NetworkError ? 'common.tryAgain' : 'session.signIn')}
          isDisabled={!isComplete}
          isBusy={verification.isPending}
          onPress={verification.mutate}
        />
      }
    >
      <Block gap="lg">
        <Text color="muted">{t('session.codeBody', { email })}</Text>
        <TextField
          label={t('session.codeLabel', { codeLength })}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => isComplete && !verification.isPending && verification.mutate()}
          error={error ? describeError(error, t) : undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <Button variant="link" label={t('session.resend')} isBusy={request.isPending} onPress={requestNewCode} />
      </Block>
      {request.isSuccess && !error && <Notice tone="success" title={t('session.resent')} />}
    </Screen>
  );
}
