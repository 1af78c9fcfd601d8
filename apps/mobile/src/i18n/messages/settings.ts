import type { MessageGroup } from '../messageGroup';

export const settings = {
  title: { en: 'Settings', es: 'Ajustes', pt: 'Configurações' },
  language: { en: 'App language', es: 'Idioma de la aplicación', pt: 'Idioma do aplicativo' },
  learning: { en: 'Learning', es: 'Aprendizaje', pt: 'Aprendizado' },
  goal: { en: 'Goal', es: 'Objetivo', pt: 'Objetivo' },
  retakeQuiz: { en: 'Retake the placement quiz', es: 'Repetir la prueba de nivel', pt: 'Refazer o teste de nível' },
  examDate: { en: 'Exam date', es: 'Fecha del examen', pt: 'Data do exame' },
  removeExamDate: { en: 'Remove the exam date', es: 'Quitar la fecha del examen', pt: 'Remover a data do exame' },
  notSet: { en: 'Not set', es: 'Sin definir', pt: 'Não definida' },
  vos: { en: 'Show vos forms', es: 'Mostrar las formas de vos', pt: 'Mostrar as formas de vos' },
  vosDetail: {
    en: 'Used in Argentina, Uruguay and much of Central America',
    es: 'Se usan en Argentina, Uruguay y gran parte de Centroamérica',
    pt: 'Usadas na Argentina, no Uruguai e em boa parte da América Central',
  },
  account: { en: 'Account', es: 'Cuenta', pt: 'Conta' },
  unsynced_zero: { en: 'Everything is backed up', es: 'Todo está sincronizado', pt: 'Tudo está sincronizado' },
  unsynced_one: {
    en: '{{count}} change is waiting to sync. It stays on this phone, even if you sign out.',
    es: 'Hay {{count}} cambio sin sincronizar. Se queda en este móvil aunque cierres sesión.',
    pt: '{{count}} alteração aguarda sincronização. Ela fica neste celular, mesmo se você sair.',
  },
  unsynced_other: {
    en: '{{count}} changes are waiting to sync. They stay on this phone, even if you sign out.',
    es: 'Hay {{count}} cambios sin sincronizar. Se quedan en este móvil aunque cierres sesión.',
    pt: '{{count}} alterações aguardam sincronização. Elas ficam neste celular, mesmo se você sair.',
  },
  signOut: { en: 'Sign out', es: 'Cerrar sesión', pt: 'Sair' },
} satisfies MessageGroup;
