import type { MessageGroup } from '@/i18n/messageGroup';

export const diagnosis = {
  otherTense: {
    en: 'That is the {{actual}}; you need the {{expected}}.',
    es: 'Eso es el {{actual}}; necesitas el {{expected}}.',
    pt: 'Isso é o {{actual}}; você precisa do {{expected}}.',
  },
  otherPerson: {
    en: 'That is the form for {{actual}}; you need {{expected}}.',
    es: 'Esa es la forma de {{actual}}; necesitas la de {{expected}}.',
    pt: 'Essa é a forma de {{actual}}; você precisa da de {{expected}}.',
  },
  missingStemChange: {
    en: 'The stem changes from {{from}} to {{to}}.',
    es: 'La raíz cambia de {{from}} a {{to}}.',
    pt: 'O radical muda de {{from}} para {{to}}.',
  },
  misappliedStemChange: {
    en: "This form doesn't change {{from}} to {{to}}.",
    es: 'En esta forma, {{from}} no cambia a {{to}}.',
    pt: 'Nesta forma, {{from}} não muda para {{to}}.',
  },
  spellingChange: {
    en: 'The spelling changes from {{from}} to {{to}} here.',
    es: 'Aquí la ortografía cambia de {{from}} a {{to}}.',
    pt: 'Aqui a grafia muda de {{from}} para {{to}}.',
  },
  irregularForm: { en: 'This form is irregular.', es: 'Esta forma es irregular.', pt: 'Esta forma é irregular.' },
  missingPronoun: {
    en: 'The verb is reflexive, so it needs “{{expected}}”.',
    es: 'El verbo es reflexivo y necesita «{{expected}}».',
    pt: 'O verbo é reflexivo e precisa de “{{expected}}”.',
  },
  wrongPronoun: {
    en: 'The pronoun for this person is “{{expected}}”.',
    es: 'El pronombre de esta persona es «{{expected}}».',
    pt: 'O pronome desta pessoa é “{{expected}}”.',
  },
  misplacedPronoun: {
    en: '“{{expected}}” joins the end of a positive command, and otherwise goes before the verb.',
    es: '«{{expected}}» va unido al imperativo afirmativo y, si no, delante del verbo.',
    pt: '“{{expected}}” se junta ao imperativo afirmativo e, nos outros casos, vem antes do verbo.',
  },
  unexpectedPronoun: {
    en: 'No pronoun is needed here.',
    es: 'Aquí no hace falta pronombre.',
    pt: 'Aqui não é preciso pronome.',
  },
  missingNegation: {
    en: 'A negative command starts with “no”.',
    es: 'El imperativo negativo empieza por «no».',
    pt: 'O imperativo negativo começa com “no”.',
  },
  wrongAuxiliary: {
    en: 'The form of haber here is “{{expected}}”.',
    es: 'La forma de haber aquí es «{{expected}}».',
    pt: 'A forma de haber aqui é “{{expected}}”.',
  },
  wrongParticiple: {
    en: 'The participle is “{{expected}}”.',
    es: 'El participio es «{{expected}}».',
    pt: 'O particípio é “{{expected}}”.',
  },
  wrongEnding: {
    en: 'The stem is right. Look at the ending.',
    es: 'La raíz está bien. Fíjate en la terminación.',
    pt: 'O radical está certo. Veja a terminação.',
  },
  accentChangesForm: {
    en: 'The accent changes the form: “{{form}}” is {{reading}}.',
    es: 'La tilde cambia la forma: «{{form}}» es {{reading}}.',
    pt: 'O acento muda a forma: “{{form}}” é {{reading}}.',
  },
} satisfies MessageGroup;
