import type { MessageGroup } from '@/i18n/messageGroup';

export const mistakes = {
  title: { en: 'My mistakes', es: 'Mis errores', pt: 'Meus erros' },
  summary: {
    en: 'What trips you up, and how to fix it',
    es: 'Dónde tropiezas y cómo arreglarlo',
    pt: 'Onde você tropeça e como corrigir',
  },
  emptyTitle: { en: 'No mistakes recorded', es: 'No hay errores registrados', pt: 'Nenhum erro registrado' },
  emptyBody: {
    en: 'When you slip in chat, writing, drills or live talk, the pattern shows up here with your own sentences.',
    es: 'Cuando falles en el chat, al escribir, en los ejercicios o al hablar, el error aparecerá aquí con tus propias frases.',
    pt: 'Quando você errar no chat, na escrita, nos treinos ou na conversa, o padrão aparece aqui com as suas próprias frases.',
  },
  resolved: { en: 'Resolved', es: 'Superado', pt: 'Superado' },
  justResolved: {
    en: 'Resolved: {{pattern}}. Well done!',
    es: 'Superado: {{pattern}}. ¡Bien hecho!',
    pt: 'Superado: {{pattern}}. Muito bem!',
  },
  progress: {
    en: '{{done}} of {{total}} right in a row. Get {{total}}, over two days, to resolve it.',
    es: '{{done}} de {{total}} aciertos seguidos. Consigue {{total}}, repartidos en dos días, para superarlo.',
    pt: '{{done}} de {{total}} acertos seguidos. Chegue a {{total}}, em dois dias diferentes, para superar o erro.',
  },
  oneMoreDay: {
    en: 'Nearly there. One more right answer on another day resolves it.',
    es: 'Casi lo tienes. Un acierto más otro día y lo superas.',
    pt: 'Quase lá. Mais um acerto em outro dia e você supera.',
  },
  trend: { en: 'Times a week', es: 'Veces por semana', pt: 'Vezes por semana' },
  weeksAgo_zero: { en: 'Now', es: 'Ahora', pt: 'Agora' },
  weeksAgo_one: { en: '{{count}} wk ago', es: 'Hace {{count}} sem.', pt: 'Há {{count}} sem.' },
  weeksAgo_other: { en: '{{count}} wks ago', es: 'Hace {{count}} sem.', pt: 'Há {{count}} sem.' },
  yourSentences: { en: 'Your sentences', es: 'Tus frases', pt: 'Suas frases' },
} satisfies MessageGroup;
