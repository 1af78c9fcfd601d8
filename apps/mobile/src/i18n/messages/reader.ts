import type { MessageGroup } from '@/i18n/messageGroup';

export const reader = {
  title: { en: 'Read anything', es: 'Lee lo que quieras', pt: 'Leia o que quiser' },
  emptyTitle: { en: 'Bring your own Spanish', es: 'Trae tus propios textos', pt: 'Traga seus próprios textos' },
  emptyBody: {
    en: 'Paste an article, a message or a chapter. Tap any word for its meaning, and see how much you already know.',
    es: 'Pega un artículo, un mensaje o un capítulo. Toca una palabra para ver qué significa y descubre cuánto sabes ya.',
    pt: 'Cole um artigo, uma mensagem ou um capítulo. Toque em uma palavra para ver o significado e descubra quanto você já sabe.',
  },
  newText: { en: 'Add a text', es: 'Añadir un texto', pt: 'Adicionar um texto' },
  pasteLabel: { en: 'Paste Spanish here', es: 'Pega aquí el texto en español', pt: 'Cole aqui o texto em espanhol' },
  pasteHint: {
    en: 'It is kept in your account, and opens without a connection.',
    es: 'Se guarda en tu cuenta y se abre sin conexión.',
    pt: 'Ele fica salvo na sua conta e abre sem conexão.',
  },
  save: { en: 'Save and read', es: 'Guardar y leer', pt: 'Salvar e ler' },
  textTitle: { en: 'My text', es: 'Mi texto', pt: 'Meu texto' },
  counting: { en: 'Counting the words…', es: 'Contando las palabras…', pt: 'Contando as palavras…' },
  knownShare: {
    en: 'You know {{percent}}% of the words',
    es: 'Conoces el {{percent}} % de las palabras',
    pt: 'Você conhece {{percent}}% das palavras',
  },
  usefulWords: { en: 'Most useful new words', es: 'Palabras nuevas más útiles', pt: 'Palavras novas mais úteis' },
  remove: { en: 'Remove this text', es: 'Quitar este texto', pt: 'Remover este texto' },
  removeWarning: {
    en: 'It is erased from your account and all your phones. The cards that you made from it stay.',
    es: 'Se borra de tu cuenta y de todos tus móviles. Las tarjetas que hiciste con él se quedan.',
    pt: 'Ele é apagado da sua conta e de todos os seus celulares. Os cartões que você criou com ele ficam.',
  },
  confirmRemove: { en: 'Yes, remove it', es: 'Sí, quitarlo', pt: 'Sim, remover' },
} satisfies MessageGroup;
