import type { MessageGroup } from '@/i18n/messageGroup';

export const notes = {
  title: { en: 'Grammar', es: 'Gramática', pt: 'Gramática' },
  search: { en: 'Search the grammar notes', es: 'Busca en la gramática', pt: 'Busque na gramática' },
  noResultsBody: {
    en: 'Try one word, such as “subjunctive” or “por”.',
    es: 'Prueba con una sola palabra, como «subjuntivo» o «por».',
    pt: 'Tente uma palavra só, como “subjuntivo” ou “por”.',
  },
  practise: { en: 'Practise this', es: 'Practicar esto', pt: 'Praticar isto' },
} satisfies MessageGroup;
