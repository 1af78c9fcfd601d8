import type { Row } from './splitRows';

/** Marks the app's own export. */
export const ANKI_DECK_HEADER = '#deck:Spanish Coach';

const HEADER_PATTERN = /^#(?:separator|html|columns|if matches|(?:tags|deck|notetype|guid)(?: column)?):.*$/gm;
const METADATA_COLUMN_PATTERN = /^#\w+ column:(\d+)/gm;
/** The tags of a learner's own cards, which have the Spanish on the back. */
const OWN_CARD_TAGS = ['word', 'correction', 'answer'];
const EXAMPLE_PATTERN = / \([^()]*[.!?…»”]\)$/;
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+@-])/;

/** Leaves empty lines, so that row numbers stay those of the file. */
export function removeAnkiHeaders(text: string): string {
  return text.replace(HEADER_PATTERN, '');
}

/** Undoes buildAnkiText: the Spanish comes first, and the back loses its example sentence. */
function restoreCard([front = '', back = '', tags = '']: string[]): string[] {
  const sides = [front, back.replace(EXAMPLE_PATTERN, '')].map((side) => side.replace(FORMULA_ESCAPE_PATTERN, ''));
  return OWN_CARD_TAGS.includes(tags) ? sides.reverse() : sides;
}

/** rows without the columns that the Anki headers of text declare as tags, deck, note type or id. */
export function selectAnkiFields(text: string, rows: Row[]): Row[] {
  if (text.includes(ANKI_DECK_HEADER)) return rows.map((row) => ({ ...row, cells: restoreCard(row.cells) }));
  const metadataIndexes = [...text.matchAll(METADATA_COLUMN_PATTERN)].map((match) => Number(match[1]) - 1);
  return rows.map((row) => ({ ...row, cells: row.cells.filter((_, index) => !metadataIndexes.includes(index)) }));
}
