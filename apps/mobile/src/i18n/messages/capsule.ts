import type { MessageGroup } from '@/i18n/messageGroup';

export const capsule = {
  title: { en: 'Time capsule', es: 'Cápsula del tiempo', pt: 'Cápsula do tempo' },
  summary: {
    en: 'Your Spanish then and now',
    es: 'Tu español de antes y de ahora',
    pt: 'Seu espanhol de antes e de agora',
  },
  start: { en: 'Start your time capsule', es: 'Empieza tu cápsula del tiempo', pt: 'Comece sua cápsula do tempo' },
  startDetail: {
    en: "Save today's Spanish, and compare it in a month",
    es: 'Guarda tu español de hoy y compáralo dentro de un mes',
    pt: 'Guarde seu espanhol de hoje e compare daqui a um mês',
  },
  reopen: {
    en: 'Your time capsule is open',
    es: 'Tu cápsula del tiempo está abierta',
    pt: 'Sua cápsula do tempo está aberta',
  },
  reopenDetail: {
    en: "Answer again and see how far you've come",
    es: 'Responde otra vez y mira cuánto has avanzado',
    pt: 'Responda de novo e veja o quanto você avançou',
  },
  answerPrompt: { en: 'Answer the question', es: 'Responder a la pregunta', pt: 'Responder à pergunta' },
  opensOn: { en: 'Opens again on {{date}}', es: 'Se abre de nuevo el {{date}}', pt: 'Abre de novo em {{date}}' },
  hint: {
    en: 'Write or speak, with no help. A few words are enough, and nobody marks them.',
    es: 'Escribe o habla, sin ayuda. Bastan unas palabras y nadie las corrige.',
    pt: 'Escreva ou fale, sem ajuda. Poucas palavras bastam, e ninguém vai corrigir.',
  },
  answer: { en: 'Your answer', es: 'Tu respuesta', pt: 'Sua resposta' },
  record: { en: 'Record your answer', es: 'Grabar tu respuesta', pt: 'Gravar sua resposta' },
  recordAgain: { en: 'Record again', es: 'Grabar otra vez', pt: 'Gravar de novo' },
  stop: { en: 'Stop · {{seconds}} s left', es: 'Parar · quedan {{seconds}} s', pt: 'Parar · restam {{seconds}} s' },
  seal: { en: 'Seal it for a month', es: 'Cerrarla durante un mes', pt: 'Lacrar por um mês' },
  noTranscript: {
    en: "Your recording is saved on this phone, but we couldn't write it down. You can type what you said.",
    es: 'Tu grabación está guardada en este móvil, pero no hemos podido transcribirla. Puedes escribir lo que has dicho.',
    pt: 'Sua gravação está salva neste celular, mas não foi possível transcrevê-la. Você pode digitar o que disse.',
  },
  spokenOnly: {
    en: 'A spoken answer, kept on the phone that recorded it.',
    es: 'Una respuesta hablada, guardada en el móvil que la grabó.',
    pt: 'Uma resposta falada, guardada no celular que a gravou.',
  },
  then: { en: 'Then', es: 'Antes', pt: 'Antes' },
  now: { en: 'Now', es: 'Ahora', pt: 'Agora' },
  awaitingAnswer: {
    en: 'Your next answer goes here.',
    es: 'Aquí irá tu próxima respuesta.',
    pt: 'Sua próxima resposta fica aqui.',
  },
  knownWordsDetail: {
    en: 'A word counts once its reviews are a week or more apart.',
    es: 'Una palabra cuenta cuando pasa una semana o más entre sus repasos.',
    pt: 'Uma palavra conta quando há uma semana ou mais entre as revisões dela.',
  },
  figures_zero: { en: 'At the very start', es: 'Justo al empezar', pt: 'Bem no começo' },
  figures_one: {
    en: 'When you knew {{count}} word',
    es: 'Cuando sabías {{count}} palabra',
    pt: 'Quando você sabia {{count}} palavra',
  },
  figures_other: {
    en: 'When you knew {{count}} words',
    es: 'Cuando sabías {{count}} palabras',
    pt: 'Quando você sabia {{count}} palavras',
  },
} satisfies MessageGroup;
