import { endpoints } from '@coach/contract';
import { applyFixes, MAX_EVENT_TEXT_LENGTH } from '@coach/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportReply } from '@/common/support/SupportReply';
import { useLocale } from '@/common/support/useLocale';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { CorrectionList } from '@/common/corrections/CorrectionList';
import { Button } from '@/ui/Button';
import { EssayField } from '@/ui/EssayField';
import { Block } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';

export function AnswerEditor({
  text,
  isValid,
  onChange,
}: {
  text: string;
  isValid: boolean;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const locale = useLocale();
  const checkMutation = useMutation({ mutationFn: () => api.call(endpoints.checkExamAnswer, { text, ...locale }) });
  const result = checkMutation.data?.text === text.trim() ? checkMutation.data : undefined;
  return (
    <>
      <Block hasRule>
        <EssayField
          label={t('exercises.answerLabel')}
          value={text}
          onChangeText={onChange}
          limit={MAX_EVENT_TEXT_LENGTH}
        />
        <Button
          variant="secondary"
          label={t('skills.submitWriting')}
          isDisabled={!isValid}
          isBusy={checkMutation.isPending}
          onPress={checkMutation.mutate}
        />
      </Block>
      {checkMutation.error && <RequestError error={checkMutation.error} />}
      {result?.supportReply && <SupportReply text={result.supportReply} />}
      {result?.corrections.length === 0 && !result.supportReply && (
        <Notice tone="success" title={t('skills.correctionCount', { count: 0 })} />
      )}
      {result && result.corrections.length > 0 && (
        <Block hasRule gap="xs">
          <CorrectionList {...result} />
          <Button
            variant="link"
            icon="auto-fix"
            label={t('exam.applyFixes')}
            onPress={() => onChange(applyFixes(result.text, result.corrections))}
          />
        </Block>
      )}
    </>
  );
}
