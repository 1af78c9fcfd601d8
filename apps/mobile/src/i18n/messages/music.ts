import type { MessageGroup } from '@/i18n/messageGroup';

export const music = {
  title: { en: 'Music', es: 'Música', pt: 'Música' },
  summary: { en: 'Songs for your level', es: 'Canciones para tu nivel', pt: 'Canções para o seu nível' },
  description: {
    en: 'Well-known songs for your level, each with what to listen for and words to learn. It also comes with a class.',
    es: 'Canciones conocidas para tu nivel, con pistas para escuchar y palabras que aprender. También viene con una clase.',
    pt: 'Canções conhecidas para o seu nível, com dicas de escuta e palavras para aprender. Também vem com uma turma.',
  },
  listenFor: { en: 'Listen for', es: 'Fíjate en', pt: 'Preste atenção' },
  search: { en: 'Find it on {{service}}', es: 'Buscarla en {{service}}', pt: 'Buscar no {{service}}' },
  vocabulary: { en: 'Words that help', es: 'Palabras que ayudan', pt: 'Palavras que ajudam' },
  pop: { en: 'Pop', es: 'Pop', pt: 'Pop' },
  rock: { en: 'Rock', es: 'Rock', pt: 'Rock' },
  ballad: { en: 'Ballad and bolero', es: 'Balada y bolero', pt: 'Balada e bolero' },
  folk: { en: 'Folk and songwriters', es: 'Folclore y cantautores', pt: 'Folclore e canção de autor' },
  tropical: { en: 'Tropical', es: 'Tropical', pt: 'Tropical' },
  urban: { en: 'Urban', es: 'Urbana', pt: 'Urbana' },
  flamenco: { en: 'Flamenco', es: 'Flamenco', pt: 'Flamenco' },
  tango: { en: 'Tango', es: 'Tango', pt: 'Tango' },
} satisfies MessageGroup;
