import type { MessageGroup } from '@/i18n/messageGroup';

export const support = {
  link: { en: 'Need to talk?', es: '¿Necesitas hablar?', pt: 'Precisa conversar?' },
  title: { en: 'Talk to a person', es: 'Habla con una persona', pt: 'Fale com uma pessoa' },
  body: {
    en: 'If something is weighing on you, tell someone you trust, or contact:',
    es: 'Si algo te está pesando, cuéntaselo a alguien de confianza o contacta con:',
    pt: 'Se algo está pesando, conte a alguém de confiança ou entre em contato com:',
  },
  emergency: {
    en: "If you're in danger right now, call your local emergency number.",
    es: 'Si estás en peligro ahora mismo, llama al número de emergencias de tu país.',
    pt: 'Se estiver em perigo agora, ligue para o número de emergência do seu país.',
  },
  call: { en: 'Call {{phoneNumber}}', es: 'Llamar al {{phoneNumber}}', pt: 'Ligar para {{phoneNumber}}' },
} satisfies MessageGroup;
