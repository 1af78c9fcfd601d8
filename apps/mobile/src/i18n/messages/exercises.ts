import type { MessageGroup } from '@/i18n/messageGroup';

export const exercises = {
  chooseMeaning: { en: 'What does this mean?', es: '¿Qué significa?', pt: 'O que significa?' },
  chooseSpanish: { en: 'Choose the Spanish', es: 'Elige la traducción', pt: 'Escolha a tradução' },
  chooseAnswer: { en: 'Choose the answer', es: 'Elige la respuesta', pt: 'Escolha a resposta' },
  chooseHeard: { en: 'Listen. What does it mean?', es: 'Escucha. ¿Qué significa?', pt: 'Ouça. O que significa?' },
  fillGap: { en: 'Fill the gap', es: 'Completa el hueco', pt: 'Complete a lacuna' },
  typeSpanish: { en: 'Write it in Spanish', es: 'Escríbelo en español', pt: 'Escreva em espanhol' },
  buildSentence: { en: 'Put the sentence in order', es: 'Ordena la frase', pt: 'Coloque a frase em ordem' },
  conjugate: { en: 'Conjugate the verb', es: 'Conjuga el verbo', pt: 'Conjugue o verbo' },
  tapTiles: { en: 'Tap the words in order.', es: 'Toca las palabras en orden.', pt: 'Toque nas palavras em ordem.' },
  answerLabel: { en: 'Your answer', es: 'Tu respuesta', pt: 'Sua resposta' },
  check: { en: 'Check', es: 'Comprobar', pt: 'Verificar' },
  dontKnow: { en: "I don't know", es: 'No lo sé', pt: 'Não sei' },
  correct: { en: 'Correct', es: 'Correcto', pt: 'Certo' },
  accentError: {
    en: 'Correct, but mind the accent',
    es: 'Correcto, pero ojo con la tilde',
    pt: 'Certo, mas atenção ao acento',
  },
  incorrect: { en: 'The answer is', es: 'La respuesta es', pt: 'A resposta é' },
  rightFirstTime: { en: 'Right first time', es: 'Aciertos a la primera', pt: 'Acertos de primeira' },
  repeat: { en: 'One more try', es: 'Un intento más', pt: 'Mais uma tentativa' },
  fromMistakes: {
    en: 'From your mistakes: {{pattern}}',
    es: 'De tus errores: {{pattern}}',
    pt: 'Dos seus erros: {{pattern}}',
  },
  inARow: { en: '{{count}} right in a row', es: '{{count}} aciertos seguidos', pt: '{{count}} acertos seguidos' },
  wordIsNew: { en: 'New word', es: 'Palabra nueva', pt: 'Palavra nova' },
  verbIsNew: { en: 'New verb', es: 'Verbo nuevo', pt: 'Verbo novo' },
  phraseIsNew: { en: 'New phrase', es: 'Frase nueva', pt: 'Frase nova' },
} satisfies MessageGroup;
