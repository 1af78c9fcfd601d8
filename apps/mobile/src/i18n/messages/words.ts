import type { MessageGroup } from '@/i18n/messageGroup';

export const words = {
  noun: { en: 'noun', es: 'sustantivo', pt: 'substantivo' },
  verb: { en: 'verb', es: 'verbo', pt: 'verbo' },
  adjective: { en: 'adjective', es: 'adjetivo', pt: 'adjetivo' },
  adverb: { en: 'adverb', es: 'adverbio', pt: 'advérbio' },
  pronoun: { en: 'pronoun', es: 'pronombre', pt: 'pronome' },
  determiner: { en: 'determiner', es: 'determinante', pt: 'determinante' },
  preposition: { en: 'preposition', es: 'preposición', pt: 'preposição' },
  conjunction: { en: 'conjunction', es: 'conjunción', pt: 'conjunção' },
  number: { en: 'number', es: 'número', pt: 'número' },
  interjection: { en: 'interjection', es: 'interjección', pt: 'interjeição' },
  phrase: { en: 'phrase', es: 'expresión', pt: 'expressão' },
  name: { en: 'name', es: 'nombre propio', pt: 'nome próprio' },
  m: { en: 'masculine', es: 'masculino', pt: 'masculino' },
  f: { en: 'feminine', es: 'femenino', pt: 'feminino' },
  mf: { en: 'masculine or feminine', es: 'masculino o femenino', pt: 'masculino ou feminino' },
} satisfies MessageGroup;
