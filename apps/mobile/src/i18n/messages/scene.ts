import type { MessageGroup } from '@/i18n/messageGroup';

export const scene = {
  title: { en: 'Guided scene', es: 'Escena guiada', pt: 'Cena guiada' },
  start: { en: 'Play the scene', es: 'Hacer la escena', pt: 'Fazer a cena' },
  stampHint: {
    en: "Pass it to earn the unit's stamp",
    es: 'Supérala para ganar el sello de la unidad',
    pt: 'Passe para ganhar o carimbo da unidade',
  },
  testOutHint: {
    en: 'Know this already? Pass it to test out of the unit',
    es: '¿Ya lo sabes? Supérala para saltarte la unidad',
    pt: 'Já sabe isto? Passe para pular a unidade',
  },
  hint: { en: 'Show a hint', es: 'Ver una pista', pt: 'Ver uma dica' },
  tooManyHints: {
    en: 'You got there. To pass, play it again with one hint at most.',
    es: 'Has llegado al final. Para superarla, repítela con una pista como máximo.',
    pt: 'Você chegou ao fim. Para passar, repita com no máximo uma dica.',
  },
  passedEarly: {
    en: 'Scene passed. Translate ten sentences to test out of this unit.',
    es: 'Escena superada. Traduce diez frases para saltarte esta unidad.',
    pt: 'Cena concluída. Traduza dez frases para pular esta unidade.',
  },
  testOut: { en: 'Test out of the unit', es: 'Prueba de la unidad', pt: 'Teste da unidade' },
  testFailed: {
    en: "Testing out takes {{count}} right answers. The unit's lessons will get you there.",
    es: 'Necesitas {{count}} aciertos. Las lecciones de la unidad te ayudarán.',
    pt: 'Você precisa de {{count}} acertos. As lições da unidade vão ajudar.',
  },
  stamped: { en: 'Now you can', es: 'Ya puedes', pt: 'Agora você sabe' },
  tryLive: {
    en: 'Try this scene in live talk',
    es: 'Probar esta escena en una conversación en directo',
    pt: 'Tentar esta cena na conversa ao vivo',
  },
} satisfies MessageGroup;
