import type { MessageGroup } from '@/i18n/messageGroup';

export const navigation = {
  today: { en: 'Today', es: 'Hoy', pt: 'Hoje' },
  library: { en: 'Library', es: 'Biblioteca', pt: 'Biblioteca' },
  practice: { en: 'Practice', es: 'Práctica', pt: 'Prática' },
  coach: { en: 'Coach', es: 'Tutor', pt: 'Tutor' },
  profile: { en: 'You', es: 'Tú', pt: 'Você' },
  notFoundTitle: { en: "There's no such page", es: 'Esta página no existe', pt: 'Esta página não existe' },
  notFoundBody: {
    en: 'The link may be old, or it may need a newer version of the app.',
    es: 'Puede que el enlace sea antiguo o necesite una versión más reciente de la aplicación.',
    pt: 'O link pode ser antigo ou precisar de uma versão mais nova do aplicativo.',
  },
  leave: { en: 'Leave this page', es: 'Salir de esta página', pt: 'Sair desta página' },
  crashTitle: { en: 'Something went wrong', es: 'Algo ha fallado', pt: 'Algo deu errado' },
  crashBody: {
    en: 'Your progress is saved on this phone.',
    es: 'Tu progreso está guardado en este móvil.',
    pt: 'Seu progresso está salvo neste celular.',
  },
  wordsAndGrammar: { en: 'Words and grammar', es: 'Palabras y gramática', pt: 'Palavras e gramática' },
  realSpanish: { en: 'Read, listen and write', es: 'Leer, escuchar y escribir', pt: 'Ler, ouvir e escrever' },
  speaking: { en: 'Say it out loud', es: 'En voz alta', pt: 'Em voz alta' },
} satisfies MessageGroup;
