import type { MessageGroup } from '@/i18n/messageGroup';

export const faults = {
  missingWord: { en: '“{{expected}}” is missing.', es: 'Falta «{{expected}}».', pt: 'Falta “{{expected}}”.' },
  extraWord: {
    en: 'Spanish has no “{{actual}}” here.',
    es: 'Aquí sobra «{{actual}}».',
    pt: 'Em espanhol não se usa “{{actual}}” aqui.',
  },
  order: {
    en: 'The words are right, but not their order.',
    es: 'Las palabras están bien, pero el orden no.',
    pt: 'As palavras estão certas, mas a ordem não.',
  },
  gender: {
    en: 'The gender has to agree: “{{expected}}”, not “{{actual}}”.',
    es: 'El género debe concordar: «{{expected}}», no «{{actual}}».',
    pt: 'O gênero precisa concordar: “{{expected}}”, e não “{{actual}}”.',
  },
  number: {
    en: 'Singular or plural? Here it is “{{expected}}”.',
    es: '¿Singular o plural? Aquí es «{{expected}}».',
    pt: 'Singular ou plural? Aqui é “{{expected}}”.',
  },
  enye: {
    en: 'Ñ is a letter of its own: “{{expected}}”.',
    es: 'La ñ es otra letra: «{{expected}}».',
    pt: 'O ñ é outra letra: “{{expected}}”.',
  },
  portuguese: {
    en: '“{{actual}}” is not a Spanish spelling. Write “{{expected}}”.',
    es: '«{{actual}}» no se escribe así en español: «{{expected}}».',
    pt: '“{{actual}}” tem grafia do português. Em espanhol é “{{expected}}”.',
  },
  spelling: { en: 'It is spelled “{{expected}}”.', es: 'Se escribe «{{expected}}».', pt: 'Escreve-se “{{expected}}”.' },
  infinitive: {
    en: 'Here the verb stays in the infinitive: “{{expected}}”.',
    es: 'Aquí el verbo va en infinitivo: «{{expected}}».',
    pt: 'Aqui o verbo fica no infinitivo: “{{expected}}”.',
  },
  otherWord: {
    en: '{{pattern}}: here it is “{{expected}}”, not “{{actual}}”.',
    es: '{{pattern}}: aquí es «{{expected}}», no «{{actual}}».',
    pt: '{{pattern}}: aqui é “{{expected}}”, e não “{{actual}}”.',
  },
} satisfies MessageGroup;
