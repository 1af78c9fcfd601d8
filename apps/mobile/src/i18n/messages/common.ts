import type { MessageGroup } from '@/i18n/messageGroup';

export const common = {
  appName: { en: 'Spanish Coach', es: 'Spanish Coach', pt: 'Spanish Coach' },
  back: { en: 'Back', es: 'Atrás', pt: 'Voltar' },
  close: { en: 'Close', es: 'Cerrar', pt: 'Fechar' },
  continue: { en: 'Continue', es: 'Continuar', pt: 'Continuar' },
  finish: { en: 'Finish', es: 'Terminar', pt: 'Concluir' },
  done: { en: 'Done', es: 'Hecho', pt: 'Feito' },
  send: { en: 'Send', es: 'Enviar', pt: 'Enviar' },
  delete: { en: 'Delete', es: 'Eliminar', pt: 'Excluir' },
  tryAgain: { en: 'Try again', es: 'Reintentar', pt: 'Tentar de novo' },
  loading: { en: 'Loading…', es: 'Cargando…', pt: 'Carregando…' },
  loadFailed: { en: "That didn't load", es: 'No se ha podido cargar', pt: 'Não foi possível carregar' },
  needsConnection: { en: 'Needs connection', es: 'Necesita conexión', pt: 'Precisa de conexão' },
  offlineBody: {
    en: "Lessons, review and the library still work while you're offline.",
    es: 'Las lecciones, el repaso y la biblioteca funcionan sin conexión.',
    pt: 'As lições, a revisão e a biblioteca funcionam sem conexão.',
  },
  showingSaved: {
    en: 'No connection. This may be out of date.',
    es: 'Sin conexión. Puede que esto no esté al día.',
    pt: 'Sem conexão. Isto pode estar desatualizado.',
  },
  noResults: { en: 'Nothing found', es: 'Sin resultados', pt: 'Nada encontrado' },
  tooLong: {
    en: "That's {{length}} characters, and the limit is {{limit}}. Shorten it and nothing is lost.",
    es: 'Son {{length}} caracteres y el límite es {{limit}}. Acórtalo; no se pierde nada.',
    pt: 'São {{length}} caracteres, e o limite é {{limit}}. Encurte o texto; nada se perde.',
  },
  days_one: { en: '{{count}} day', es: '{{count}} día', pt: '{{count}} dia' },
  days_other: { en: '{{count}} days', es: '{{count}} días', pt: '{{count}} dias' },
  history: { en: 'History', es: 'Historial', pt: 'Histórico' },
  nothingYet: { en: 'Nothing here yet', es: 'Aún no hay nada', pt: 'Ainda não há nada aqui' },
  outOf100: { en: 'Out of 100', es: 'Sobre 100', pt: 'De 100' },
  showTranslation: { en: 'Show translation', es: 'Mostrar la traducción', pt: 'Mostrar a tradução' },
  openSettings: { en: 'Open settings', es: 'Abrir los ajustes', pt: 'Abrir as configurações' },
} satisfies MessageGroup;
