import type { MessageGroup } from '@/i18n/messageGroup';

export const news = {
  title: { en: 'News', es: 'Noticias', pt: 'Notícias' },
  summary: {
    en: 'Recent stories, retold for your level',
    es: 'Noticias recientes, adaptadas a tu nivel',
    pt: 'Notícias recentes, adaptadas ao seu nível',
  },
  description: {
    en: 'Recent stories retold for your level, with audio and the meaning of each word a tap away.',
    es: 'Noticias recientes adaptadas a tu nivel, con audio y el significado de cada palabra a un toque.',
    pt: 'Notícias recentes adaptadas ao seu nível, com áudio e o significado de cada palavra a um toque.',
  },
  noFeeds: {
    en: 'No news source has been set up',
    es: 'No se ha configurado ninguna fuente de noticias',
    pt: 'Nenhuma fonte de notícias foi configurada',
  },
  noStories: {
    en: 'No stories yet. Check back later.',
    es: 'Aún no hay noticias. Vuelve más tarde.',
    pt: 'Ainda não há notícias. Volte mais tarde.',
  },
  alternative: {
    en: "For something to read, try today's story chapter or a reading task.",
    es: 'Si quieres leer, prueba el capítulo de hoy o una tarea de lectura.',
    pt: 'Se quiser ler, experimente o capítulo de hoje ou uma tarefa de leitura.',
  },
  original: { en: 'Read the original', es: 'Leer el original', pt: 'Ler o original' },
  disclaimer: {
    en: 'An AI model retold this story, and can get facts wrong.',
    es: 'Un modelo de IA ha adaptado esta noticia y puede equivocarse.',
    pt: 'Um modelo de IA adaptou esta notícia e pode errar.',
  },
  notAtLevel: {
    en: "This story isn't available at this level",
    es: 'Esta noticia no está disponible en este nivel',
    pt: 'Esta notícia não está disponível neste nível',
  },
  tryOtherLevel: {
    en: 'Try another level, or go back to the latest stories.',
    es: 'Prueba otro nivel o vuelve a las últimas noticias.',
    pt: 'Tente outro nível ou volte às últimas notícias.',
  },
} satisfies MessageGroup;
