import { MAX_LIST_CELL_LENGTH, type ListWord } from '@coach/contract';
import { normalizeForSearch } from '@coach/spanish';
import { splitRows, type Row } from './splitRows';

const MAX_TITLE_ROW_COUNT = 5;
const SPANISH_HEADING_PATTERN =
  /^(es|(spanish|espanol|espanhol|castellano|word|term|termino|termo|palabra|palavra|front)s?( words?)?)$/;
const MEANING_HEADING_PATTERN =
  /^(en|pt|(english|ingles|portugues|portuguese|meaning|significado|translation|traduccion|traducao|definition|definicion|definicao|back)s?( \w+)?)$/;
const SPANISH_MARKER_PATTERN = /^(el|la|los|las|un|una) |[ñ¿¡]|ción$/i;
const MEANING_MARKER_PATTERN = /^(the|to|o|os|as|um|uma) |[ãõçw]|th|sh|ck/i;
/** A replacement or control character, or UTF-8 that was once read as Windows-1252, such as "niÃ±o". */
const GARBLED_PATTERN = /[\uFFFD\p{Cc}]|[ÃÂ][\u00A1-\u00BF]/u;

interface RowProblem {
  rowNumber: number;
  cause: 'title' | 'missingCell' | 'extraCell' | 'tooLong' | 'garbled' | 'quote';
  text: string;
}

export interface ParsedWordList {
  words: ListWord[];
  /** Every rejected row, other than empty rows and headings. */
  problems: RowProblem[];
}

interface Columns {
  esIndex: number;
  meaningIndex: number;
  /** A non-empty cell past columnCount indicates an unquoted delimiter. */
  columnCount: number;
}

function findHeadingColumns({ cells }: Row): Columns | undefined {
  const headings = cells.map(normalizeForSearch);
  const esIndex = headings.findIndex((heading) => SPANISH_HEADING_PATTERN.test(heading));
  const meaningIndex = headings.findIndex((heading) => MEANING_HEADING_PATTERN.test(heading));
  if (esIndex < 0 || meaningIndex < 0) return undefined;
  return { esIndex, meaningIndex, columnCount: cells.findLastIndex(Boolean) + 1 };
}

function scoreAsSpanish(rows: Row[], columnIndex: number): number {
  const countMatches = (pattern: RegExp): number =>
    rows.filter(({ cells }) => pattern.test(cells[columnIndex] ?? '')).length;
  return countMatches(SPANISH_MARKER_PATTERN) - countMatches(MEANING_MARKER_PATTERN);
}

/** Takes the first two non-empty columns after any row numbers. esIndex has the higher score, or is first in a tie. */
function inferColumns(rows: Row[]): Columns {
  const wordRows = rows.filter(({ filledCells }) => filledCells.length > 1);
  const filledIndexes = new Set(wordRows.flatMap(({ cells }) => cells.flatMap((cell, index) => (cell ? index : []))));
  const isNumbered = wordRows.every(
    ({ filledCells }) => filledCells.length > 2 && /^\d+\.?$/.test(filledCells[0] ?? ''),
  );
  const [firstIndex = 0, secondIndex = 1] = [...filledIndexes].sort((a, b) => a - b).slice(isNumbered ? 1 : 0);
  const columnCount = secondIndex + 1;
  return scoreAsSpanish(wordRows, secondIndex) > scoreAsSpanish(wordRows, firstIndex)
    ? { esIndex: secondIndex, meaningIndex: firstIndex, columnCount }
    : { esIndex: firstIndex, meaningIndex: secondIndex, columnCount };
}

/** Rows before startIndex are titles. */
function findLayout(rows: Row[]): Columns & { startIndex: number } {
  for (const [startIndex, row] of rows.slice(0, MAX_TITLE_ROW_COUNT + 1).entries()) {
    const columns = findHeadingColumns(row);
    if (columns) return { ...columns, startIndex };
  }
  const startIndex = rows.findIndex(({ filledCells, hasQuoteError }) => filledCells.length > 1 || hasQuoteError);
  return { ...inferColumns(rows), startIndex };
}

function findProblemCause(row: Row, { es, meaning }: ListWord, columnCount: number): RowProblem['cause'] | undefined {
  if (row.hasQuoteError) return 'quote';
  if (GARBLED_PATTERN.test(es + meaning)) return 'garbled';
  if (!es || !meaning) return 'missingCell';
  if (row.cells.slice(columnCount).some(Boolean)) return 'extraCell';
  if (Math.max(es.length, meaning.length) > MAX_LIST_CELL_LENGTH) return 'tooLong';
  return undefined;
}

/** A Spanish word is one review card, so a word that is listed twice gets both meanings. */
function mergeMeanings(knownMeaning: string | undefined, meaning: string): string {
  if (!knownMeaning || !meaning) return meaning;
  return [...new Set([...knownMeaning.split('; '), ...meaning.split('; ')])].join('; ');
}

export function parseWordList(text: string, swapsColumns: boolean = false): ParsedWordList {
  const rows = splitRows(text);
  const { esIndex, meaningIndex, columnCount, startIndex } = findLayout(rows);
  const cellIndexes = swapsColumns ? [meaningIndex, esIndex] : [esIndex, meaningIndex];
  const words = new Map<string, ListWord>();
  const problems: RowProblem[] = [];

  for (const [index, row] of rows.entries()) {
    if (findHeadingColumns(row)) continue;
    const [es = '', meaning = ''] = cellIndexes.map((cellIndex) => row.cells[cellIndex]);
    const word = { es, meaning: mergeMeanings(words.get(es)?.meaning, meaning) };
    const cause = index < startIndex ? 'title' : findProblemCause(row, word, columnCount);
    if (cause) problems.push({ rowNumber: row.rowNumber, cause, text: row.filledCells.join(' | ') });
    else words.set(es, word);
  }
  return { words: [...words.values()], problems };
}
