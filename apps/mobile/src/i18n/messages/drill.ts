import type { MessageGroup } from '@/i18n/messageGroup';

export const drill = {
  title: { en: 'Tense drill', es: 'Práctica de tiempos', pt: 'Treino de tempos' },
  summary: {
    en: 'Ten forms, in the tenses you choose',
    es: 'Diez formas, en los tiempos que elijas',
    pt: 'Dez formas, nos tempos que você escolher',
  },
  frequent: { en: 'Most frequent verbs', es: 'Verbos más frecuentes', pt: 'Verbos mais frequentes' },
  regular: { en: 'Regular verbs', es: 'Verbos regulares', pt: 'Verbos regulares' },
  irregular: { en: 'Irregular verbs', es: 'Verbos irregulares', pt: 'Verbos irregulares' },
  start: { en: 'Start drill', es: 'Empezar', pt: 'Começar o treino' },
} satisfies MessageGroup;
