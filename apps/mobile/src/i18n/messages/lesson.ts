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
  skip: { en: 'I know these, skip it', es: 'Ya me lo sé, saltar', pt: 'Já sei isso, pular' },
  finished: { en: 'Done', es: 'Hecha', pt: 'Feita' },
  skipped: { en: 'Skipped', es: 'Saltada', pt: 'Pulada' },
  next: { en: 'Next', es: 'Siguiente', pt: 'Próxima' },
  openNext: { en: 'Next lesson', es: 'Siguiente lección', pt: 'Próxima lição' },
  showEarlier: { en: 'Earlier lessons', es: 'Lecciones anteriores', pt: 'Lições anteriores' },
} satisfies MessageGroup;
