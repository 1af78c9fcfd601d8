import type { MessageGroup } from '@/i18n/messageGroup';

export const home = {
  streak: { en: 'Day streak', es: 'Racha', pt: 'Sequência' },
  score: { en: 'Score', es: 'Puntuación', pt: 'Pontuação' },
  plan: { en: "Today's plan", es: 'El plan de hoy', pt: 'Plano de hoje' },
  review: { en: 'Review', es: 'Repaso', pt: 'Revisão' },
  lesson: { en: 'New lesson', es: 'Lección nueva', pt: 'Lição nova' },
  story: { en: 'Story', es: 'Historia', pt: 'História' },
  reviewAction: { en: 'Start review', es: 'Empezar el repaso', pt: 'Começar a revisão' },
  lessonAction: { en: 'Start lesson', es: 'Empezar la lección', pt: 'Começar a lição' },
  resumeLessonAction: { en: 'Resume lesson', es: 'Retomar la lección', pt: 'Retomar a lição' },
  storyAction: { en: "Read today's chapter", es: 'Leer el capítulo de hoy', pt: 'Ler o capítulo de hoje' },
  planDone: {
    en: "That's today done. ¡Hasta mañana!",
    es: 'Ya está por hoy. ¡Hasta mañana!',
    pt: 'Por hoje é só. ¡Hasta mañana!',
  },
  practiseMore: { en: 'Practise some more', es: 'Practicar un poco más', pt: 'Praticar mais um pouco' },
  shortcuts: { en: 'More', es: 'Más', pt: 'Mais' },
  setExamDate: { en: 'Set your exam date', es: 'Pon la fecha de tu examen', pt: 'Defina a data do seu exame' },
  examCountdown_zero: {
    en: 'Your exam is today. ¡Suerte!',
    es: 'Tu examen es hoy. ¡Suerte!',
    pt: 'Seu exame é hoje. ¡Suerte!',
  },
  examCountdown_one: { en: 'Your exam is tomorrow', es: 'Tu examen es mañana', pt: 'Seu exame é amanhã' },
  examCountdown_other: {
    en: '{{count}} days to your exam',
    es: 'Faltan {{count}} días para tu examen',
    pt: 'Faltam {{count}} dias para o seu exame',
  },
  topMistake: { en: 'To work on', es: 'Para mejorar', pt: 'Para melhorar' },
  tripCountdown_zero: {
    en: 'Your trip is today. ¡Buen viaje!',
    es: 'Tu viaje es hoy. ¡Buen viaje!',
    pt: 'Sua viagem é hoje. ¡Buen viaje!',
  },
  tripCountdown_one: { en: 'Your trip is tomorrow', es: 'Tu viaje es mañana', pt: 'Sua viagem é amanhã' },
  tripCountdown_other: {
    en: '{{count}} days to your trip',
    es: 'Faltan {{count}} días para tu viaje',
    pt: 'Faltam {{count}} dias para a sua viagem',
  },
} satisfies MessageGroup;
