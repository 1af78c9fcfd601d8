import type { MessageGroup } from '../messageGroup';

export const classes = {
  title: { en: 'My class', es: 'Mi clase', pt: 'Minha turma' },
} satisfies MessageGroup;
