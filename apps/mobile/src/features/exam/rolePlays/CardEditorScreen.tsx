import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router, useLocalSearchParams } from 'expo-router';
import {
  buildCardFields,
  buildRolePlayCard,
  CARD_TURN_FIELDS,
  listFormTurnIndexes,
  listRequiredCardFields,
  MAX_CARD_TEXT_LENGTH,
  MAX_CARD_TITLE_LENGTH,
  type CardFields,
} from '@coach/domain';
import { useDevice } from '@/device/useDevice';
import { useDraft } from '@/store/useDraft';
import { useProgress, useRecordEvents } from '@/store/useProgress';
import { Button, IconButton } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { SpanishField } from '@/ui/SpanishField';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

const SPANISH_FIELDS = ['examiner', 'answer', 'unseenQuestions'];

type FieldKind = (typeof CARD_TURN_FIELDS)[number] | 'title' | 'setting' | 'unseenQuestions';

function RemoveCardButton({ onRemove }: { onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton icon="delete-outline" label={t('exam.removeCard')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet
          title={t('exam.removeCard')}
          onClose={() => setIsAsking(false)}
          footer={<Button label={t('common.delete')} onPress={onRemove} />}
        >
          <Block>
            <Text>{t('exam.removeCardBody')}</Text>
          </Block>
        </Sheet>
      )}
    </>
  );
}

/** Types in a role-play card or, with the id parameter, edits one. */
export function CardEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const recordEvents = useRecordEvents();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const savedCard = useProgress('ownRolePlays')[id ?? '']?.card;
  const [draft, setDraft] = useDraft<CardFields | null>({ key: `rolePlayDraft.${id ?? 'new'}`, defaultValue: null });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fields = draft ?? (savedCard ? buildCardFields(savedCard) : {});
  const requiredNames = listRequiredCardFields(fields);

  function findError(name: string): string | undefined {
    const { length } = fields[name]?.trim() ?? '';
    const limit = name === 'title' ? MAX_CARD_TITLE_LENGTH : MAX_CARD_TEXT_LENGTH;
    if (length > limit) return t('common.tooLong', { length, limit });
    return length === 0 && requiredNames.includes(name) ? t('exam.fieldMissing') : undefined;
  }
  const hasErrors = [...requiredNames, ...Object.keys(fields)].some(findError);

  function saveCard(): void {
    setHasSubmitted(hasErrors);
    const rolePlayId = id ?? device.createId();
    if (hasErrors || !recordEvents([{ type: 'rolePlaySaved', rolePlayId, card: buildRolePlayCard(fields) }])) return;
    setDraft(null);
    if (id) goBack();
    else router.replace(`/exam/role-play/${rolePlayId}`);
  }

  function removeCard(rolePlayId: string): void {
    if (!recordEvents([{ type: 'rolePlayRemoved', rolePlayId }])) return;
    setDraft(null);
    router.dismissTo('/exam');
  }

  function renderField(kind: FieldKind, turnIndex?: number): ReactElement {
    const name = `${kind}${turnIndex ?? ''}`;
    const Field = SPANISH_FIELDS.includes(kind) ? SpanishField : TextField;
    return (
      <Field
        key={name}
        label={t(`exam.${kind}Field`)}
        multiline={kind !== 'title'}
        value={fields[name] ?? ''}
        onChangeText={(text) => setDraft({ ...fields, [name]: text })}
        error={hasSubmitted || fields[name] ? findError(name) : undefined}
      />
    );
  }

  return (
    <Screen
      title={t(id ? 'exam.editCard' : 'exam.addCard')}
      headerAction={id && <RemoveCardButton onRemove={() => removeCard(id)} />}
      footer={
        <>
          {hasSubmitted && hasErrors && (
            <Text role="alert" variant="caption" color="error">
              {t('exam.cardHasErrors')}
            </Text>
          )}
          <Button label={t('exam.saveCard')} onPress={saveCard} />
        </>
      }
    >
      <Block hasRule gap="lg">
        <Text color="muted">{t('exam.cardHelp')}</Text>
        {renderField('title')}
        {renderField('setting')}
      </Block>
      {listFormTurnIndexes(fields).map((turnIndex) => (
        <Block key={turnIndex} hasRule margin={<Text color="muted">{turnIndex + 1}</Text>}>
          {CARD_TURN_FIELDS.map((kind) => renderField(kind, turnIndex))}
        </Block>
      ))}
      <Block hasRule>{renderField('unseenQuestions')}</Block>
    </Screen>
  );
}
