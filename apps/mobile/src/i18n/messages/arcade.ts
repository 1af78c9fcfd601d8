import type { MessageGroup } from '@/i18n/messageGroup';

export const arcade = {
  title: { en: 'Arcade', es: 'Juegos', pt: 'Jogos' },
  summary: {
    en: 'One-minute games with your own words',
    es: 'Juegos de un minuto con tus palabras',
    pt: 'Jogos de um minuto com as suas palavras',
  },
  rules: {
    en: 'One minute, with your weakest words first. Right answers in a row multiply your points.',
    es: 'Un minuto, empezando por las palabras que más te cuestan. Los aciertos seguidos multiplican tus puntos.',
    pt: 'Um minuto, começando pelas palavras mais difíceis para você. Acertos seguidos multiplicam seus pontos.',
  },
  match: { en: 'Word match', es: 'Parejas', pt: 'Pares' },
  matchDetail: {
    en: 'Pair each word with its meaning',
    es: 'Une cada palabra con su significado',
    pt: 'Ligue cada palavra ao significado',
  },
  sprint: { en: 'Conjugation sprint', es: 'Esprint de verbos', pt: 'Corrida de verbos' },
  sprintDetail: {
    en: 'Pick the right form, fast',
    es: 'Elige rápido la forma correcta',
    pt: 'Escolha rápido a forma certa',
  },
  listening: { en: 'Listening pick', es: 'Oído rápido', pt: 'Ouvido rápido' },
  listeningDetail: {
    en: 'Hear it and pick its meaning',
    es: 'Escucha y elige el significado',
    pt: 'Ouça e escolha o significado',
  },
  best: { en: 'Your best', es: 'Tu récord', pt: 'Seu recorde' },
  newBest: { en: 'A new personal best!', es: '¡Nuevo récord personal!', pt: 'Novo recorde pessoal!' },
  points: { en: 'Points', es: 'Puntos', pt: 'Pontos' },
  seconds: { en: 'Seconds', es: 'Segundos', pt: 'Segundos' },
  combo: { en: 'Combo', es: 'Combo', pt: 'Combo' },
  missed: { en: 'What you missed', es: 'Lo que has fallado', pt: 'O que você errou' },
  playAgain: { en: 'Play again', es: 'Jugar otra vez', pt: 'Jogar de novo' },
  tooFewTitle: {
    en: 'Learn a few more first',
    es: 'Aprende un poco más primero',
    pt: 'Aprenda mais um pouco primeiro',
  },
  tooFewBody: {
    en: "This game uses words and verbs from your lessons, and you don't have enough yet.",
    es: 'Este juego usa palabras y verbos de tus lecciones, y aún no tienes suficientes.',
    pt: 'Este jogo usa palavras e verbos das suas lições, e você ainda não tem o suficiente.',
  },
  goToLessons: { en: 'Go to lessons', es: 'Ir a las lecciones', pt: 'Ir para as lições' },
} satisfies MessageGroup;
