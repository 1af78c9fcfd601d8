import type { MessageGroup } from '@/i18n/messageGroup';

export const story = {
  chapter: { en: 'Chapter {{number}}', es: 'Capítulo {{number}}', pt: 'Capítulo {{number}}' },
  unlocksTomorrow: {
    en: 'The next chapter unlocks tomorrow',
    es: 'El próximo capítulo se abre mañana',
    pt: 'O próximo capítulo abre amanhã',
  },
  allFinished: {
    en: 'Finished. Each level has its own story',
    es: 'Terminada. Cada nivel tiene su historia',
    pt: 'Concluída. Cada nível tem sua história',
  },
  tapHint: {
    en: 'Tap any word for its meaning.',
    es: 'Toca una palabra para ver qué significa.',
    pt: 'Toque em uma palavra para ver o significado.',
  },
  answerQuestions: { en: 'Answer two questions', es: 'Responder a dos preguntas', pt: 'Responder a duas perguntas' },
  progress: {
    en: '{{done}} of {{total}} chapters',
    es: '{{done}} de {{total}} capítulos',
    pt: '{{done}} de {{total}} capítulos',
  },
} satisfies MessageGroup;
