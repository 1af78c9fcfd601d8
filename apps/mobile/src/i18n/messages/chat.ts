import type { MessageGroup } from '@/i18n/messageGroup';

export const chat = {
  emptyTitle: { en: 'Write to your coach', es: 'Escribe a tu tutor', pt: 'Escreva para o seu tutor' },
  emptyBody: {
    en: 'Tell the coach about your day in Spanish, or ask about a word or a rule. Mistakes are welcome: they become your practice.',
    es: 'Cuéntale tu día en español o pregunta por una palabra o una regla. Los errores son bienvenidos: se convierten en tu práctica.',
    pt: 'Conte o seu dia em espanhol ou pergunte sobre uma palavra ou regra. Erros são bem-vindos: eles viram a sua prática.',
  },
  messageLabel: { en: 'Your message', es: 'Tu mensaje', pt: 'Sua mensagem' },
  writing: { en: 'The coach is writing…', es: 'El tutor está escribiendo…', pt: 'O tutor está escrevendo…' },
  notSent: { en: 'Not sent', es: 'No enviado', pt: 'Não enviada' },
  sendAgain: { en: 'Send again', es: 'Volver a enviar', pt: 'Enviar de novo' },
  addNamed: { en: 'Add “{{name}}” to review', es: 'Añadir «{{name}}» al repaso', pt: 'Adicionar “{{name}}” à revisão' },
  addedNamed: {
    en: '“{{name}}” is in your review',
    es: '«{{name}}» está en tu repaso',
    pt: '“{{name}}” está na sua revisão',
  },
  starters: { en: 'Try one of these', es: 'Prueba con una de estas', pt: 'Experimente uma destas' },
  grammarStarter: {
    en: 'When do I use ser or estar?',
    es: '¿Cuándo se usa ser o estar?',
    pt: 'Quando uso ser ou estar?',
  },
  verbStarter: { en: 'How do I conjugate tener?', es: '¿Cómo se conjuga tener?', pt: 'Como se conjuga tener?' },
} satisfies MessageGroup;
