import type { MessageGroup } from './messageGroup';

export const classErrorMessages = {
  class_not_found: { en: 'Class not found', es: 'No se ha encontrado la clase', pt: 'Turma não encontrada' },
} satisfies MessageGroup;
