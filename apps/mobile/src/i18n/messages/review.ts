import type { MessageGroup } from '@/i18n/messageGroup';

export const review = {
  title: { en: 'Review', es: 'Repaso', pt: 'Revisão' },
  due_zero: { en: 'No cards due', es: 'No hay tarjetas pendientes', pt: 'Nenhum cartão pendente' },
  due_one: { en: '{{count}} card due', es: '{{count}} tarjeta pendiente', pt: '{{count}} cartão pendente' },
  due_other: { en: '{{count}} cards due', es: '{{count}} tarjetas pendientes', pt: '{{count}} cartões pendentes' },
  stillDue_one: {
    en: 'One more card is due, if you have the time.',
    es: 'Queda una tarjeta, si tienes tiempo.',
    pt: 'Ainda há um cartão, se você tiver tempo.',
  },
  stillDue_other: {
    en: '{{count}} more cards are due, if you have the time.',
    es: 'Quedan {{count}} tarjetas, si tienes tiempo.',
    pt: 'Ainda há {{count}} cartões, se você tiver tempo.',
  },
  finished: { en: 'Review finished', es: 'Repaso terminado', pt: 'Revisão concluída' },
  emptyBody: {
    en: "Cards come back just before you'd forget them. A lesson adds new ones.",
    es: 'Las tarjetas vuelven justo antes de que las olvides. Cada lección añade más.',
    pt: 'Os cartões voltam pouco antes de você esquecê-los. Cada lição adiciona novos.',
  },
  keepGoing: { en: 'Keep going', es: 'Seguir', pt: 'Continuar revisando' },
  showAnswer: { en: 'Show answer', es: 'Ver la respuesta', pt: 'Mostrar resposta' },
  again: { en: 'Again', es: 'Otra vez', pt: 'Errei' },
  hard: { en: 'Hard', es: 'Difícil', pt: 'Difícil' },
  good: { en: 'Good', es: 'Bien', pt: 'Bom' },
  easy: { en: 'Easy', es: 'Fácil', pt: 'Fácil' },
  undo: { en: 'Undo last grade', es: 'Deshacer la última nota', pt: 'Desfazer a última nota' },
  recallMeaning: { en: 'What does this mean?', es: '¿Qué significa?', pt: 'O que significa?' },
  recallSpanish: {
    en: 'How do you say this in Spanish?',
    es: '¿Cómo se dice en español?',
    pt: 'Como se diz em espanhol?',
  },
  recallHeard: { en: 'Listen. What does it mean?', es: 'Escucha. ¿Qué significa?', pt: 'Ouça. O que significa?' },
  recallFix: {
    en: 'You wrote this. How would you fix it?',
    es: 'Escribiste esto. ¿Cómo lo corregirías?',
    pt: 'Você escreveu isto. Como corrigiria?',
  },
  needsUpdate: {
    en: 'Update the app to see this card.',
    es: 'Actualiza la aplicación para ver esta tarjeta.',
    pt: 'Atualize o aplicativo para ver este cartão.',
  },
  add: { en: 'Add to review', es: 'Añadir al repaso', pt: 'Adicionar à revisão' },
  added: { en: 'In your review', es: 'En tu repaso', pt: 'Na sua revisão' },
  recallAnswer: {
    en: 'Say your answer aloud',
    es: 'Di tu respuesta en voz alta',
    pt: 'Diga a sua resposta em voz alta',
  },
  remembered: { en: 'Remembered', es: 'Recordadas', pt: 'Lembrados' },
  backTomorrow: { en: 'Back tomorrow', es: 'Vuelven mañana', pt: 'Voltam amanhã' },
  oneRound: {
    en: 'A round of {{count}} is enough for today.',
    es: 'Una ronda de {{count}} basta por hoy.',
    pt: 'Uma rodada de {{count}} já basta por hoje.',
  },
} satisfies MessageGroup;
