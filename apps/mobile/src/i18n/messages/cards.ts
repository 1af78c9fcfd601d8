import { listMessages } from '@coach/lists/messages';
import type { MessageGroup } from '@/i18n/messageGroup';

export const cards = {
  ...listMessages,
  title: { en: 'My cards', es: 'Mis tarjetas', pt: 'Meus cartões' },
  search: { en: 'Search my cards', es: 'Buscar en mis tarjetas', pt: 'Buscar nos meus cartões' },
  count_one: { en: '{{count}} card', es: '{{count}} tarjeta', pt: '{{count}} cartão' },
  count_other: { en: '{{count}} cards', es: '{{count}} tarjetas', pt: '{{count}} cartões' },
  dueToday: { en: 'Due today', es: 'Para hoy', pt: 'Para hoje' },
  emptyTitle: { en: 'No cards yet', es: 'Aún no hay tarjetas', pt: 'Ainda não há cartões' },
  emptyBody: {
    en: 'Lessons add their words here. You can also write a card of your own, or import a list.',
    es: 'Las lecciones añaden aquí sus palabras. También puedes escribir una tarjeta o importar una lista.',
    pt: 'As lições adicionam as palavras aqui. Você também pode escrever um cartão ou importar uma lista.',
  },
  noResultsBody: {
    en: 'Try fewer letters, or make it a new card.',
    es: 'Prueba con menos letras, o crea una tarjeta nueva.',
    pt: 'Tente com menos letras, ou crie um novo cartão.',
  },
  newCard: { en: 'New card', es: 'Nueva tarjeta', pt: 'Novo cartão' },
  import: { en: 'Import a list', es: 'Importar una lista', pt: 'Importar uma lista' },
  chooseFile: {
    en: 'Choose an Excel, CSV or text file',
    es: 'Elegir un archivo de Excel, CSV o texto',
    pt: 'Escolher um arquivo do Excel, CSV ou texto',
  },
  fileTooLarge: {
    en: 'That file is too large for a word list. Copy the words and paste them above.',
    es: 'El archivo es demasiado grande para una lista. Copia las palabras y pégalas arriba.',
    pt: 'O arquivo é grande demais para uma lista. Copie as palavras e cole acima.',
  },
  fileUnreadable: {
    en: "That file couldn't be opened. Try again, or paste the words above.",
    es: 'No se ha podido abrir el archivo. Inténtalo de nuevo o pega las palabras arriba.',
    pt: 'Não foi possível abrir o arquivo. Tente de novo ou cole as palavras acima.',
  },
  addCount_zero: { en: 'Add cards', es: 'Añadir tarjetas', pt: 'Adicionar cartões' },
  addCount_one: { en: 'Add {{count}} card', es: 'Añadir {{count}} tarjeta', pt: 'Adicionar {{count}} cartão' },
  addCount_other: { en: 'Add {{count}} cards', es: 'Añadir {{count}} tarjetas', pt: 'Adicionar {{count}} cartões' },
  added_zero: { en: 'You already have these cards', es: 'Ya tienes estas tarjetas', pt: 'Você já tem esses cartões' },
  added_one: { en: '{{count}} card added', es: '{{count}} tarjeta añadida', pt: '{{count}} cartão adicionado' },
  added_other: { en: '{{count}} cards added', es: '{{count}} tarjetas añadidas', pt: '{{count}} cartões adicionados' },
  sentence: { en: 'Where you met it', es: 'Dónde la viste', pt: 'Onde você a viu' },
} satisfies MessageGroup;
