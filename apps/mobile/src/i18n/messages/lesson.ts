import type { MessageGroup } from '@/i18n/messageGroup';

export const lesson = {
  path: { en: 'Your path', es: 'Tu ruta', pt: 'Sua trilha' },
  pathProgress: {
    en: '{{done}} of {{total}} lessons',
    es: '{{done}} de {{total}} lecciones',
    pt: '{{done}} de {{total}} lições',
  },
  allFinished: {
    en: "You've finished every lesson",
    es: 'Has terminado todas las lecciones',
    pt: 'Você concluiu todas as lições',
  },
  addedToReview: {
    en: 'In your review from tomorrow',
    es: 'En tu repaso desde mañana',
    pt: 'Na sua revisão a partir de amanhã',
  },
  levelUp: {
    en: 'Level finished. Welcome to {{level}}!',
    es: 'Nivel terminado. ¡Ya estás en {{level}}!',
    pt: 'Nível concluído. Agora você está no {{level}}!',
  },
  finished: { en: 'Done', es: 'Hecha', pt: 'Feita' },
  skipped: { en: 'Skipped', es: 'Saltada', pt: 'Pulada' },
  openNext: { en: 'Next: {{title}}', es: 'Siguiente: {{title}}', pt: 'Próxima: {{title}}' },
  unit: { en: 'Unit {{number}}', es: 'Unidad {{number}}', pt: 'Unidade {{number}}' },
  unitProgress: {
    en: '{{done}} of {{total}} units',
    es: '{{done}} de {{total}} unidades',
    pt: '{{done}} de {{total}} unidades',
  },
  canSay: { en: 'You can now say', es: 'Ya sabes decir', pt: 'Você já sabe dizer' },
  wordPacks: { en: 'Word packs', es: 'Paquetes de palabras', pt: 'Pacotes de palavras' },
  moreWordPacks: { en: 'More words for this level', es: 'Más palabras de este nivel', pt: 'Mais palavras deste nível' },
  fittingUnit: {
    en: 'Your cards already cover the first units.',
    es: 'Tus tarjetas ya cubren las primeras unidades.',
    pt: 'Seus cartões já cobrem as primeiras unidades.',
  },
  startAtUnit: { en: 'Skip to “{{title}}”', es: 'Saltar a «{{title}}»', pt: 'Pular para “{{title}}”' },
  soonCanDo: { en: 'In five minutes you can', es: 'En cinco minutos podrás', pt: 'Em cinco minutos você vai poder' },
} satisfies MessageGroup;
