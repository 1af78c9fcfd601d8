import type { MessageGroup } from '@/i18n/messageGroup';

export const speaking = {
  idle: { en: 'Tap and speak', es: 'Toca y habla', pt: 'Toque e fale' },
  retry: { en: 'Say it again', es: 'Dilo otra vez', pt: 'Fale de novo' },
  recording: { en: 'Listening. Tap to stop', es: 'Te escucho. Toca para parar', pt: 'Ouvindo. Toque para parar' },
  recognizing: { en: 'One moment', es: 'Un momento', pt: 'Um momento' },
  reproduce: { en: 'Listen and repeat', es: 'Escucha y repite', pt: 'Ouça e repita' },
  translate: { en: 'Say it in Spanish', es: 'Dilo en español', pt: 'Diga em espanhol' },
  readAloud: { en: 'Say it aloud', es: 'Dilo en voz alta', pt: 'Diga em voz alta' },
  understood: { en: 'Understood', es: 'Se te ha entendido', pt: 'Deu para entender' },
  notUnderstood: {
    en: 'Not all of that came through',
    es: 'No se ha entendido todo',
    pt: 'Não deu para entender tudo',
  },
  nothingHeard: {
    en: 'We heard no words. Hold the phone closer.',
    es: 'No se ha oído ninguna palabra. Acércate el móvil.',
    pt: 'Não ouvimos nenhuma palavra. Aproxime o celular.',
  },
  unavailable: {
    en: "We can't check speech right now. Listen to both and judge for yourself.",
    es: 'Ahora no podemos comprobar tu voz. Escucha las dos y decide tú.',
    pt: 'Não podemos verificar a fala agora. Ouça as duas e decida você.',
  },
  limitReached: {
    en: "That's all the checked sentences for today. Listen to both and judge for yourself.",
    es: 'Por hoy no podemos comprobar más frases. Escucha las dos y decide tú.',
    pt: 'Por hoje não podemos verificar mais frases. Ouça as duas e decida você.',
  },
  solution: { en: 'Listen, then say it', es: 'Escucha y dilo tú', pt: 'Ouça e depois diga' },
  missedWords: { en: 'Not caught: {{words}}', es: 'No se ha captado: {{words}}', pt: 'Não captamos: {{words}}' },
  yourVoice: { en: 'You', es: 'Tú', pt: 'Você' },
  modelVoice: { en: 'Model', es: 'Modelo', pt: 'Modelo' },
  countIt: { en: 'Count it', es: 'Darla por buena', pt: 'Pode contar' },
  skip: { en: 'Skip', es: 'Saltar', pt: 'Pular' },
  showSolution: { en: 'Show me', es: 'Ver la frase', pt: 'Ver a frase' },
  cannotSpeak: { en: "Can't speak now", es: 'Ahora no puedo hablar', pt: 'Não posso falar agora' },
  canSpeak: { en: 'I can speak now', es: 'Ya puedo hablar', pt: 'Já posso falar' },
  round: { en: 'Speak', es: 'Hablar', pt: 'Falar' },
  roundSummary: {
    en: 'Say ten sentences that you find hard',
    es: 'Di diez frases que te cuestan',
    pt: 'Diga dez frases que você acha difíceis',
  },
  sayMyPart: { en: 'Say my part', es: 'Decir mi parte', pt: 'Dizer a minha parte' },
  readParagraph: { en: 'Read this aloud', es: 'Leer esto en voz alta', pt: 'Ler isto em voz alta' },
  sceneUnavailable: {
    en: "We can't check speech right now. Type what you said.",
    es: 'Ahora no podemos comprobar tu voz. Escribe lo que has dicho.',
    pt: 'Não podemos verificar a fala agora. Digite o que você disse.',
  },
} satisfies MessageGroup;
