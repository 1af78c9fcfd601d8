import { classCodeSchema, displayNameSchema, endpoints, MAX_DISPLAY_NAME_LENGTH, hasErrorCode } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import * as v from 'valibot';
import { describeError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { spacing, typography } from '@/ui/theme';
import { EndedClassNotice } from './EndedClassNotice';
import { PrivacyNotes } from './PrivacyNotes';
import { useRefreshMembership } from './useRefreshMembership';

export function JoinForm({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const nameFieldRef = useRef<TextInput>(null);
  const [code, setCode] = useState(initialCode);
  const [displayName, setDisplayName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const request = useMutation({
    mutationFn: () => api.call(endpoints.joinClass, { code, displayName }),
    onSuccess: useRefreshMembership(),
  });
  const isCodeValid = v.safeParse(classCodeSchema, code).success;
  const isNameValid = v.safeParse(displayNameSchema, displayName).success;
  const isNameError =
    hasErrorCode(request.error, 'display_name_refused') || hasErrorCode(request.error, 'display_name_taken');
  const requestError = request.error ? describeError(request.error, t) : undefined;
  const nameError = isNameError ? requestError : undefined;
  const codeError = isNameError ? undefined : requestError;

  function changeCode(text: string): void {
    setCode(text);
    request.reset();
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (isCodeValid && isNameValid && !request.isPending) request.mutate();
  }

  return (
    <Screen
      title={t('classes.joinTitle')}
      footer={<Button label={t('classes.join')} isBusy={request.isPending} onPress={submitForm} />}
    >
      <EndedClassNotice />
      <Block hasRule gap="lg">
        <TextField
          label={t('classes.code')}
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={() => nameFieldRef.current?.focus()}
          error={hasSubmitted && !isCodeValid ? t('classes.codeInvalid') : codeError}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          style={styles.code}
        />
        <TextField
          ref={nameFieldRef}
          label={t('classes.displayName')}
          value={displayName}
          onChangeText={setDisplayName}
          onSubmitEditing={submitForm}
          error={hasSubmitted && !isNameValid ? t('classes.displayNameMissing') : nameError}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
        />
      </Block>
      <PrivacyNotes />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: typography.title.fontSize, letterSpacing: spacing.xs } });
