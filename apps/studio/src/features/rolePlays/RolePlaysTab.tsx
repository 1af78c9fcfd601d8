import { endpoints, type ClassRolePlay } from '@coach/contract';
import {
  buildCardFields,
  buildRolePlayCard,
  CARD_TURN_FIELDS,
  listFormTurnIndexes,
  listRequiredCardFields,
  MAX_CARD_TEXT_LENGTH,
  MAX_CARD_TITLE_LENGTH,
} from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassProps } from '../../common/classes/classContext';
import { DeleteItemButton } from '../../common/classes/DeleteItemButton';
import { useDraft, type Draft } from '../../ui/draft';
import { TextAreaField, TitleField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { ItemList, ItemRow } from '../../ui/ItemList';
import { useCreateRequest } from '../../ui/useCreateRequest';

/** The draft holds the card's fields, and editedId while it replaces a shared card. */
function CardForm({ classId, draft }: { classId: string; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { editedId, ...fields } = draft.values;
  const requiredNames = listRequiredCardFields(fields);
  const request = useCreateRequest(draft, ({ api, id }) =>
    api.call(endpoints.saveClassRolePlay, { classId, id: editedId ?? id, card: buildRolePlayCard(fields) }),
  );
  const renderField = (name: string, label: string, lang?: 'es'): ReactElement => (
    <TextAreaField
      key={name}
      name={name}
      label={label}
      lang={lang}
      rows={2}
      maxLength={MAX_CARD_TEXT_LENGTH}
      required={requiredNames.includes(name)}
    />
  );

  return (
    <Form
      title={t(editedId ? 'editCard' : 'newCard')}
      submitLabel={t(editedId ? 'saveChanges' : 'shareCard')}
      request={request}
      draft={draft}
      secondaryActions={
        editedId && (
          <button type="button" onClick={draft.resetDraft}>
            {t('cancel')}
          </button>
        )
      }
    >
      <p className="caption">{t('cardHelp')}</p>
      <TitleField maxLength={MAX_CARD_TITLE_LENGTH} />
      {renderField('setting', t('settingField'))}
      {listFormTurnIndexes(fields).map((index) => (
        <fieldset
          key={index}
          className="stack numbered"
          data-number={index + 1}
          aria-label={t('turnNumber', { number: index + 1 })}
        >
          {CARD_TURN_FIELDS.map((kind) =>
            renderField(`${kind}${index}`, t(`${kind}Field`), kind === 'instruction' ? undefined : 'es'),
          )}
        </fieldset>
      ))}
      {renderField('unseenQuestions', t('unseenQuestionsField'), 'es')}
    </Form>
  );
}

export function RolePlaysTab({ schoolClass: { id: classId, rolePlays } }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft('rolePlay', {});

  function editCard({ id, card }: ClassRolePlay): void {
    if (Object.values(draft.values).some(Boolean) && !confirm(t('discardCard'))) return;
    draft.resetDraft();
    draft.updateValues({ ...buildCardFields(card), editedId: id });
  }

  return (
    <div className="band columns">
      <CardForm classId={classId} draft={draft} />
      <ItemList title={t('sharedWithClass')} emptyText={t('noCards')}>
        {rolePlays.map(({ id, card }) => (
          <ItemRow
            key={id}
            detail={t('turnCount', { count: card.turns.length })}
            action={<DeleteItemButton kind="rolePlay" classId={classId} id={id} title={card.title} />}
          >
            <button
              className="link"
              aria-label={`${t('editCard')}: ${card.title}`}
              onClick={() => editCard({ id, card })}
            >
              {card.title}
            </button>
          </ItemRow>
        ))}
      </ItemList>
    </div>
  );
}
