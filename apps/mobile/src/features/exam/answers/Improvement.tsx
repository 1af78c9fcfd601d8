import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { endpoints, type AnswerImprovement } from '@coach/contract';
import { findSentenceSpan } from '@coach/domain';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { WaitingNotice } from '@/api/WaitingNotice';
import { CorrectedText } from '@/common/corrections/CorrectedText';
import { useChargedMutation } from '@/common/entitlements/useChargedMutation';
import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { SupportReply } from '@/common/support/SupportReply';
import { useLocale } from '@/common/support/useLocale';
import { useDevice } from '@/device/useDevice';
import { useLearnerDocument } from '@/store/useDocument';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block, Inline, SectionHeader, Split } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import type { EditorProps } from './editorProps';
import { relocateChanges, settleChange } from './relocateChanges';

/** Saved on the phone, so that a retry has the same id and a result that was paid for survives leaving the screen. */
interface SavedRequest {
  id: string;
  text: string;
  result?: AnswerImprovement;
}

interface ChangeViewProps {
  text: string;
  change: AnswerImprovement['changes'][number];
  onSettle: (isAccepted: boolean) => void;
}

function ChangeView({ text, change, onSettle }: ChangeViewProps): ReactElement {
  const { t } = useTranslation();
  const { start, end } = findSentenceSpan(text, change);
  return (
    <Block hasRule gap="xs" margin={<Icon name="auto-fix" size={20} />}>
      <Split trailing={<ReportOutputButton isIconOnly source="exam" text={change.fix} />}>
        <Text variant="label">{t(`exam.${change.kind}Change`)}</Text>
      </Split>
      <CorrectedText
        text={text.slice(start, end)}
        fixes={[{ ...change, start: change.start - start, end: change.end - start }]}
      />
      <Inline gap="xl">
        <Button variant="link" icon="check" label={t('exam.acceptChange')} onPress={() => onSettle(true)} />
        <Button variant="link" icon="close" label={t('exam.rejectChange')} onPress={() => onSettle(false)} />
      </Inline>
    </Block>
  );
}

export function Improvement({ question, text: typedText, isValid, onChange }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const device = useDevice();
  const locale = useLocale();
  const [savedRequest, setSavedRequest] = useLearnerDocument<SavedRequest | null>({
    key: `answerImprovement.${question.id}`,
    defaultValue: null,
  });
  // The server trims the text that its offsets refer to.
  const text = typedText.trim();
  const result = savedRequest?.result;
  const isSameText = savedRequest?.text === text;
  // The learner can go on typing while suggestions are shown or their request is pending.
  const changes = result ? relocateChanges(result, text) : [];

  const mutation = useChargedMutation(async () => {
    const request = { id: isSameText && !result ? savedRequest.id : device.createId(), text };
    setSavedRequest(request);
    const newResult = await api.call(endpoints.improveExamAnswer, { ...request, ...locale, questionId: question.id });
    setSavedRequest({ ...request, result: newResult });
  });

  if (savedRequest && changes.length > 0) {
    const saveResult = (newResult: AnswerImprovement): void => {
      setSavedRequest({ ...savedRequest, result: newResult });
      onChange(newResult.text);
    };
    return (
      <>
        <SectionHeader title={t('exam.suggestions')} />
        {changes.map((change, index) => (
          <ChangeView
            key={change.start}
            text={text}
            change={change}
            onSettle={(isAccepted) => saveResult(settleChange({ text, changes }, index, isAccepted))}
          />
        ))}
      </>
    );
  }

  return (
    <>
      <Block hasRule gap="xs">
        <Button
          variant="secondary"
          icon="auto-fix"
          label={t('exam.improve')}
          isDisabled={!isValid}
          isBusy={mutation.isPending}
          onPress={mutation.mutate}
        />
        <Text variant="caption" color="muted">
          {t('exam.improveCost')}
        </Text>
        {mutation.isPending && <WaitingNotice />}
      </Block>
      {mutation.error && <RequestError error={mutation.error} />}
      {isSameText && result?.supportReply && <SupportReply text={result.supportReply} />}
    </>
  );
}
