import type { MessageGroup } from '@/i18n/messageGroup';

export const dialogues = {
  title: { en: 'On the go', es: 'De viaje', pt: 'Em viagem' },
  emergencies: { en: 'Emergencies', es: 'Emergencias', pt: 'Emergências' },
  travel: { en: 'Travel', es: 'Viajes', pt: 'Viagens' },
  shops: { en: 'Shops', es: 'Tiendas', pt: 'Lojas' },
  hotels: { en: 'Hotels', es: 'Hoteles', pt: 'Hotéis' },
  transport: { en: 'Transport', es: 'Transporte', pt: 'Transporte' },
  doctors: { en: 'Doctors', es: 'Médicos', pt: 'Médicos' },
  keyPhrases: {
    en: 'Key phrases to show someone',
    es: 'Frases clave para mostrar a alguien',
    pt: 'Frases-chave para mostrar a alguém',
  },
  showFullScreen: { en: 'Show full screen', es: 'Mostrar en pantalla completa', pt: 'Mostrar em tela cheia' },
  hideMyPart: { en: 'Hide my part', es: 'Ocultar mi parte', pt: 'Ocultar a minha fala' },
  reveal: { en: 'Say it, then tap to check', es: 'Dilo y toca para comprobar', pt: 'Diga e toque para conferir' },
  call: { en: 'Call {{number}}', es: 'Llamar al {{number}}', pt: 'Ligar para o {{number}}' },
  callPolice: {
    en: 'Call the police: {{number}}',
    es: 'Llamar a la policía: {{number}}',
    pt: 'Ligar para a polícia: {{number}}',
  },
  callAmbulance: {
    en: 'Call an ambulance: {{number}}',
    es: 'Llamar a una ambulancia: {{number}}',
    pt: 'Chamar uma ambulância: {{number}}',
  },
  changeCountry: { en: 'Change country', es: 'Cambiar de país', pt: 'Mudar de país' },
  count: { en: '{{count}} dialogues', es: '{{count}} diálogos', pt: '{{count}} diálogos' },
} satisfies MessageGroup;
