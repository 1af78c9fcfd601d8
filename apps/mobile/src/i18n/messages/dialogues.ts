import type { MessageGroup } from '@/i18n/messageGroup';

export const dialogues = {
  title: { en: 'On the go', es: 'De viaje', pt: 'Em viagem' },
  emergencies: { en: 'Emergencies', es: 'Emergencias', pt: 'Emergências' },
  travel: { en: 'Travel', es: 'Viajes', pt: 'Viagens' },
  shops: { en: 'Shops', es: 'Tiendas', pt: 'Lojas' },
  hotels: { en: 'Hotels', es: 'Hoteles', pt: 'Hotéis' },
  transport: { en: 'Transport', es: 'Transporte', pt: 'Transporte' },
  doctors: { en: 'Doctors', es: 'Médicos', pt: 'Médicos' },
  emergencyNumber: {
    en: 'In Spain and the rest of the EU, call 112.',
    es: 'En España y el resto de la UE, llama al 112.',
    pt: 'Na Espanha e no resto da UE, ligue para o 112.',
  },
  keyPhrases: {
    en: 'Key phrases to show someone',
    es: 'Frases clave para enseñar a alguien',
    pt: 'Frases-chave para mostrar a alguém',
  },
  showFullScreen: { en: 'Show full screen', es: 'Mostrar en pantalla completa', pt: 'Mostrar em tela cheia' },
  hideMyPart: { en: 'Hide my part', es: 'Ocultar mi parte', pt: 'Ocultar a minha fala' },
  reveal: { en: 'Say it, then tap to check', es: 'Dilo y toca para comprobar', pt: 'Diga e toque para conferir' },
  call: { en: 'Call 112', es: 'Llamar al 112', pt: 'Ligar para o 112' },
} satisfies MessageGroup;
