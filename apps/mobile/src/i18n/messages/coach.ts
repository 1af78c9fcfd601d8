import type { MessageGroup } from '@/i18n/messageGroup';

export const coach = {
  title: { en: 'Ask the coach', es: 'Pregunta al tutor', pt: 'Pergunte ao tutor' },
  example: { en: 'Give me an example', es: 'Dame un ejemplo', pt: 'Quero um exemplo' },
  quiz: { en: 'Quiz me', es: 'Hazme tres preguntas', pt: 'Quero três perguntas' },
  tip: { en: 'Give me a tip', es: 'Dame un consejo', pt: 'Quero uma dica' },
  resume: {
    en: 'See the answer you asked for',
    es: 'Ver la respuesta que pediste',
    pt: 'Ver a resposta que você pediu',
  },
  waiting: {
    en: 'Waiting for the coach. At busy times this can take up to two minutes.',
    es: 'Esperando al tutor. Si hay mucha gente, puede tardar hasta dos minutos.',
    pt: 'Esperando o tutor. Com muita gente, pode levar até dois minutos.',
  },
  cost: { en: '1 interaction', es: '1 interacción', pt: '1 interação' },
} satisfies MessageGroup;
