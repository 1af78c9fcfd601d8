/** The texts of a list import, which the app and the studio share. */
export const listMessages = {
  pasteWords: {
    en: 'Paste your words: Spanish, then the meaning',
    es: 'Pega las palabras: primero el español y luego el significado',
    pt: 'Cole as palavras: primeiro o espanhol, depois o significado',
  },
  wordListExample: { en: 'el perro, dog', es: 'el perro, dog', pt: 'el perro, cachorro' },
  notUtf8: {
    en: "This file isn't UTF-8 text, so letters such as ñ would be garbled. In your spreadsheet, save it as .xlsx or “CSV UTF-8”, or copy the cells and paste them above.",
    es: 'El archivo no es texto UTF-8 y letras como la ñ saldrían mal. En tu hoja de cálculo, guárdalo como .xlsx o «CSV UTF-8», o copia las celdas y pégalas arriba.',
    pt: 'O arquivo não é texto UTF-8, e letras como ñ sairiam erradas. Na planilha, salve como .xlsx ou “CSV UTF-8”, ou copie as células e cole acima.',
  },
  noWordsFound: {
    en: 'No words were found.',
    es: 'No se han encontrado palabras.',
    pt: 'Nenhuma palavra foi encontrada.',
  },
  tooManyWords: {
    en: "That's {{length, number}} words, and a list holds {{limit, number}}. Split it into smaller lists.",
    es: 'Son {{length, number}} palabras y en una lista caben {{limit, number}}. Divídela en varias.',
    pt: 'São {{length, number}} palavras, e cabem {{limit, number}} em uma lista. Divida em listas menores.',
  },
  preview: { en: 'Preview', es: 'Vista previa', pt: 'Prévia' },
  previewLimit: {
    en: 'The preview shows the first {{limit}} words.',
    es: 'La vista previa muestra las primeras {{limit}} palabras.',
    pt: 'A prévia mostra as primeiras {{limit}} palavras.',
  },
  skippedRows_one: {
    en: '{{count}} row will be left out',
    es: 'Se omitirá {{count}} fila',
    pt: '{{count}} linha ficará de fora',
  },
  skippedRows_other: {
    en: '{{count, number}} rows will be left out',
    es: 'Se omitirán {{count, number}} filas',
    pt: '{{count, number}} linhas ficarão de fora',
  },
  rowText: {
    en: 'Row {{rowNumber}}, “{{text}}”:',
    es: 'Fila {{rowNumber}}, «{{text}}»:',
    pt: 'Linha {{rowNumber}}, “{{text}}”:',
  },
  titleRow: { en: 'it looks like a title.', es: 'parece un título.', pt: 'parece um título.' },
  missingCellRow: {
    en: 'it needs a word and a meaning, with the same tab, comma or semicolon between them as in the other rows.',
    es: 'necesita una palabra y un significado, separados por un tabulador, una coma o un punto y coma, igual que las demás filas.',
    pt: 'precisa de uma palavra e um significado, separados por tabulação, vírgula ou ponto e vírgula, como nas outras linhas.',
  },
  extraCellRow: {
    en: 'it has too many columns. Put quotes around a text with a comma, or head the columns “Spanish” and “Meaning”.',
    es: 'tiene demasiadas columnas. Pon entre comillas los textos con comas, o titula las columnas «Español» y «Significado».',
    pt: 'tem colunas demais. Ponha entre aspas os textos com vírgula, ou dê às colunas os títulos “Espanhol” e “Significado”.',
  },
  tooLongRow: {
    en: 'a word or a meaning holds {{limit}} characters.',
    es: 'una palabra o un significado admite {{limit}} caracteres.',
    pt: 'uma palavra ou um significado aceita {{limit}} caracteres.',
  },
  garbledRow: {
    en: 'it has garbled or invisible characters. Save the original as “CSV UTF-8”, or retype them.',
    es: 'tiene letras dañadas o invisibles. Guarda el original como «CSV UTF-8» o corrígelas.',
    pt: 'tem letras corrompidas ou invisíveis. Salve o original como “CSV UTF-8” ou corrija-as.',
  },
  quoteRow: {
    en: 'a quotation mark is not closed.',
    es: 'hay unas comillas sin cerrar.',
    pt: 'há aspas sem fechar.',
  },
  notSpreadsheet: {
    en: "This file couldn't be read as a spreadsheet. Save it again as .xlsx, or copy the cells and paste them above.",
    es: 'No se ha podido leer el archivo como hoja de cálculo. Guárdalo de nuevo como .xlsx, o copia las celdas y pégalas arriba.',
    pt: 'Não foi possível ler o arquivo como planilha. Salve de novo como .xlsx, ou copie as células e cole acima.',
  },
  spanishColumn: { en: 'Spanish column', es: 'Columna del español', pt: 'Coluna do espanhol' },
  meaningColumn: { en: 'Meaning column', es: 'Columna del significado', pt: 'Coluna do significado' },
};
