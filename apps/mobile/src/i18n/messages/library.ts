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
  searchVerbs: { en: 'Look in the conjugator', es: 'Buscar en el conjugador', pt: 'Buscar no conjugador' },
  latinAmerica: { en: 'In Latin America', es: 'En Latinoamérica', pt: 'Na América Latina' },
  falseFriend: { en: 'False friend', es: 'Falso amigo', pt: 'Falso amigo' },
  conjugate: { en: 'See every form', es: 'Ver todas las formas', pt: 'Ver todas as formas' },
  noGloss: {
    en: "That word isn't in our dictionary. You can ask the coach about it.",
    es: 'Esa palabra no está en nuestro diccionario. Puedes preguntarle al tutor.',
    pt: 'Essa palavra não está no nosso dicionário. Você pode perguntar ao tutor.',
  },
} satisfies MessageGroup;
