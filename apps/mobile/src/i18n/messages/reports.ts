import type { MessageGroup } from '@/i18n/messageGroup';

export const reports = {
  contentReported: { en: 'Report a mistake', es: 'Avisar de un error', pt: 'Informar um erro' },
  outputReported: { en: 'Report this', es: 'Denunciar', pt: 'Denunciar' },
  contentReportedLabel: { en: 'What looks wrong?', es: '¿Qué está mal?', pt: 'O que parece errado?' },
  outputReportedLabel: {
    en: "What's wrong? (optional)",
    es: '¿Qué está mal? (opcional)',
    pt: 'Qual é o problema? (opcional)',
  },
  explanation: {
    en: 'Offensive, unsafe or wrong? We will receive this with your report:',
    es: '¿Es ofensivo, peligroso o incorrecto? Recibiremos esto con tu aviso:',
    pt: 'É ofensivo, perigoso ou incorreto? Vamos receber isto com o seu aviso:',
  },
  done: { en: 'Reported', es: 'Denunciado', pt: 'Denunciado' },
  saved: {
    en: 'Thank you. Your report goes out with your next sync.',
    es: 'Gracias. Tu aviso se enviará en la próxima sincronización.',
    pt: 'Obrigado. Seu aviso será enviado na próxima sincronização.',
  },
} satisfies MessageGroup;
