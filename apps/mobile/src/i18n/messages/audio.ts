import type { MessageGroup } from '@/i18n/messageGroup';

export const audio = {
  normal: { en: 'Play', es: 'Escuchar', pt: 'Ouvir' },
  slow: { en: 'Play slowly', es: 'Escuchar despacio', pt: 'Ouvir devagar' },
  stop: { en: 'Stop', es: 'Parar', pt: 'Parar' },
  cannotListen: { en: "Can't listen now", es: 'Ahora no puedo escuchar', pt: 'Não posso ouvir agora' },
  failed: {
    en: "That didn't play. Connect to the internet, or add a Spanish voice in your phone's settings.",
    es: 'No se ha podido reproducir. Conéctate a internet o añade una voz en español en los ajustes del móvil.',
    pt: 'Não foi possível reproduzir. Conecte-se à internet ou adicione uma voz em espanhol nas configurações do celular.',
  },
  canListen: { en: 'I can listen now', es: 'Ya puedo escuchar', pt: 'Já posso ouvir' },
} satisfies MessageGroup;
