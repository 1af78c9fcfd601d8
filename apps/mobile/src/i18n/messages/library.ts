import type { MessageGroup } from '@/i18n/messageGroup';

export const library = {
  search: { en: 'Search in any language', es: 'Busca en cualquier idioma', pt: 'Busque em qualquer idioma' },
  word: { en: 'Words', es: 'Palabras', pt: 'Palavras' },
  verb: { en: 'Verbs', es: 'Verbos', pt: 'Verbos' },
  phrase: { en: 'Phrases', es: 'Frases', pt: 'Frases' },
  noResultsBody: {
    en: 'Try fewer letters, or the English or Portuguese word.',
    es: 'Prueba con menos letras, o con la palabra en inglés o portugués.',
    pt: 'Tente com menos letras, ou com a palavra em português ou inglês.',
  },
  verbForms: { en: 'Verb forms', es: 'Formas verbales', pt: 'Formas verbais' },
  moreWords: { en: 'More words', es: 'Más palabras', pt: 'Mais palavras' },
  notFound: { en: 'Not what you wanted?', es: '¿No es lo que buscas?', pt: 'Não é o que você procura?' },
  addOwnCard: { en: 'Add my own card', es: 'Añadir mi propia tarjeta', pt: 'Adicionar meu próprio cartão' },
  askCoach: { en: 'Ask the coach', es: 'Preguntar al tutor', pt: 'Perguntar ao tutor' },
  coachQuestion: {
    en: 'What does “{{query}}” mean?',
    es: '¿Qué significa «{{query}}»?',
    pt: 'O que significa “{{query}}”?',
  },
  translationQuestion: {
    en: 'How do you say “{{query}}” in Spanish?',
    es: '¿Cómo se dice «{{query}}» en español?',
    pt: 'Como se diz “{{query}}” em espanhol?',
  },
  adverbOf: { en: 'The adverb (“-ly”) from', es: 'Adverbio formado con', pt: 'Advérbio formado de' },
  superlativeOf: { en: 'The superlative (“very”) of', es: 'Superlativo («muy») de', pt: 'Superlativo (“muito”) de' },
  diminutiveOf: { en: 'The diminutive (“little”) of', es: 'Diminutivo de', pt: 'Diminutivo de' },
  formerOf: { en: '“Ex-” (former) with', es: 'El prefijo «ex-» con', pt: 'O prefixo “ex-” com' },
  variantOf: { en: 'Another spelling of', es: 'Otra grafía de', pt: 'Outra grafia de' },
  latinAmerica: { en: 'In Latin America', es: 'En América Latina', pt: 'Na América Latina' },
  falseFriend: { en: 'False friend', es: 'Falso amigo', pt: 'Falso amigo' },
  conjugate: { en: 'See every form', es: 'Ver todas las formas', pt: 'Ver todas as formas' },
  noGloss: {
    en: "That word isn't in our dictionary. It may be a name. You can make your own card for it.",
    es: 'Esa palabra no está en nuestro diccionario. Puede ser un nombre propio. Puedes hacer tu propia tarjeta.',
    pt: 'Essa palavra não está no nosso dicionário. Pode ser um nome próprio. Você pode criar seu próprio cartão.',
  },
} satisfies MessageGroup;
