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
  regularForm: {
    en: 'This form is regular: it keeps the stem of the infinitive.',
    es: 'Esta forma es regular: conserva la raíz del infinitivo.',
    pt: 'Esta forma é regular: mantém o radical do infinitivo.',
  },
  infinitiveStem: {
    en: 'The stem is wrong. This form is regular, so it is built on “{{stem}}-”.',
    es: 'La raíz no es correcta. Esta forma es regular y se construye sobre «{{stem}}-».',
    pt: 'O radical está errado. Esta forma é regular e se constrói com “{{stem}}-”.',
  },
  futureStem: {
    en: 'The stem is wrong. This verb has its own stem for the future and conditional: “{{stem}}-”.',
    es: 'La raíz no es correcta. Este verbo tiene una raíz propia en futuro y condicional: «{{stem}}-».',
    pt: 'O radical está errado. Este verbo tem um radical próprio no futuro e no condicional: “{{stem}}-”.',
  },
  preteriteStem: {
    en: 'The stem is wrong. This verb has its own stem for the preterite and past subjunctive: “{{stem}}-”.',
    es: 'La raíz no es correcta. Este verbo tiene una raíz propia en el indefinido y el imperfecto de subjuntivo: «{{stem}}-».',
    pt: 'O radical está errado. Este verbo tem um radical próprio no pretérito e no imperfeito do subjuntivo: “{{stem}}-”.',
  },
  firstPersonStem: {
    en: 'The stem is wrong. The yo form has its own stem: “{{stem}}-”.',
    es: 'La raíz no es correcta. La forma de yo tiene una raíz propia: «{{stem}}-».',
    pt: 'O radical está errado. A forma de yo tem um radical próprio: “{{stem}}-”.',
  },
  changeStem: {
    en: 'The stem is wrong. In this form it changes to “{{stem}}-”.',
    es: 'La raíz no es correcta. En esta forma cambia a «{{stem}}-».',
    pt: 'O radical está errado. Nesta forma ele muda para “{{stem}}-”.',
  },
  cBeforeESpelling: {
    en: 'Before e or i, Spanish writes c, not z.',
    es: 'Delante de e o i se escribe c, no z.',
    pt: 'Antes de e ou i, o espanhol usa c, não z.',
  },
  zcSpelling: {
    en: 'Verbs like conocer and conducir take zc before o and a.',
    es: 'Los verbos como conocer y conducir llevan zc delante de o y a.',
    pt: 'Verbos como conocer e conducir levam zc antes de o e a.',
  },
  imperfectBSpelling: {
    en: 'B and v sound the same. Iba and the ending -aba always have b.',
    es: 'La b y la v suenan igual. Iba y la terminación -aba van siempre con b.',
    pt: 'B e v têm o mesmo som. Iba e a terminação -aba são sempre com b.',
  },
  silentHSpelling: {
    en: 'This form starts with a silent h.',
    es: 'Esta forma empieza por h muda.',
    pt: 'Esta forma começa com h mudo.',
  },
  sameSoundSpelling: {
    en: 'It sounds right, but it is spelled differently. Compare the letters.',
    es: 'Suena bien, pero se escribe de otra manera. Compara las letras.',
    pt: 'O som está certo, mas a grafia é outra. Compare as letras.',
  },
  accentChangesForm: {
    en: 'The accent changes the form: “{{form}}” is {{reading}}.',
    es: 'La tilde cambia la forma: «{{form}}» es {{reading}}.',
    pt: 'O acento muda a forma: “{{form}}” é {{reading}}.',
  },
} satisfies MessageGroup;
