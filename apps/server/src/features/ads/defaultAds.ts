import type { Ad } from '@coach/contract';

/** Shown while the operator has listed no ads. */
export const DEFAULT_ADS: Ad[] = [
  {
    title: { en: 'Talk for longer with Premium', es: 'Habla más con Premium', pt: 'Fale mais com o Premium' },
    body: {
      en: '35 minutes of live talk a month, and no ads.',
      es: '35 minutos de conversación al mes, y sin anuncios.',
      pt: '35 minutos de conversa por mês, e sem anúncios.',
    },
    url: null,
  },
  {
    title: { en: 'Practise more with Premium', es: 'Practica más con Premium', pt: 'Pratique mais com o Premium' },
    body: {
      en: 'Unlimited writing, reading and listening, plus music and news.',
      es: 'Escritura, lectura y comprensión oral sin límite, con música y noticias.',
      pt: 'Escrita, leitura e escuta sem limite, com música e notícias.',
    },
    url: null,
  },
];
