import * as v from 'valibot';

const MAX_CARD_TURN_COUNT = 6;
export const MAX_CARD_TITLE_LENGTH = 80;
export const MAX_CARD_TEXT_LENGTH = 500;
export const CARD_TURN_FIELDS = ['examiner', 'instruction', 'answer'] as const;

const optionalText = v.pipe(v.string(), v.maxLength(MAX_CARD_TEXT_LENGTH));
const text = v.pipe(optionalText, v.regex(/\S/));

/** A role-play that a student or a teacher typed in. */
export const rolePlayCardSchema = v.strictObject({
  title: v.pipe(text, v.maxLength(MAX_CARD_TITLE_LENGTH)),
  setting: optionalText,
  /** instruction is what the card asks for, in any language, and answer says it in Spanish. */
  turns: v.pipe(
    v.array(v.strictObject(v.entriesFromList(CARD_TURN_FIELDS, text))),
    v.nonEmpty(),
    v.maxLength(MAX_CARD_TURN_COUNT),
  ),
  /** One question a line. */
  unseenQuestions: optionalText,
});

export type RolePlayCard = v.InferOutput<typeof rolePlayCardSchema>;

/** A card as a form holds it. The name of a turn's field ends in the turn's index, as in answer0. */
export type CardFields = Partial<Record<string, string>>;

function listFilledTurnIndexes(fields: CardFields): number[] {
  return Array.from({ length: MAX_CARD_TURN_COUNT }, (_, index) => index).filter((index) =>
    CARD_TURN_FIELDS.some((name) => fields[`${name}${index}`]?.trim()),
  );
}

/** The turns that a form shows: all up to the last one with text, and a blank one after it. */
export function listFormTurnIndexes(fields: CardFields): number[] {
  const lastIndex = listFilledTurnIndexes(fields).at(-1) ?? -1;
  return Array.from({ length: Math.min(lastIndex + 2, MAX_CARD_TURN_COUNT) }, (_, index) => index);
}

/** A turn is whole or blank, and a card has at least one. */
export function listRequiredCardFields(fields: CardFields): string[] {
  const filledIndexes = listFilledTurnIndexes(fields);
  const turnIndexes = filledIndexes.length > 0 ? filledIndexes : [0];
  return ['title', ...turnIndexes.flatMap((index) => CARD_TURN_FIELDS.map((name) => `${name}${index}`))];
}

export function buildRolePlayCard(fields: CardFields): RolePlayCard {
  const getText = (name: string): string => fields[name]?.trim() ?? '';
  return {
    title: getText('title'),
    setting: getText('setting'),
    turns: listFilledTurnIndexes(fields).map((index) => ({
      examiner: getText(`examiner${index}`),
      instruction: getText(`instruction${index}`),
      answer: getText(`answer${index}`),
    })),
    unseenQuestions: getText('unseenQuestions'),
  };
}

export function buildCardFields({ turns, ...texts }: RolePlayCard): CardFields {
  const turnEntries = turns.flatMap((turn, index) => CARD_TURN_FIELDS.map((name) => [`${name}${index}`, turn[name]]));
  return { ...texts, ...Object.fromEntries(turnEntries) };
}
