import { MAX_LIST_CELL_LENGTH, type ListWord } from '@coach/contract';
import { removeAnkiHeaders, selectAnkiFields } from './anki';
import { findLayout, isHeadingRow, listFilledColumns, type ColumnChoice } from './columns';
import { splitRows, type Row } from './splitRows';

/** A replacement or control character, or UTF-8 that was once read as Windows-1252, such as "niÃ±o". */
const GARBLED_PATTERN = /[\uFFFD\p{Cc}]|[ÃÂ][\u00A1-\u00BF]/u;
const MAX_COLUMN_COUNT = 30;

export interface RowProblem {
  rowNumber: number;
  cause: 'title' | 'missingCell' | 'extraCell' | 'tooLong' | 'garbled' | 'quote';
  text: string;
}

export interface ParsedWordList {
  words: ListWord[];
  /** Every rejected row, other than empty rows and headings. */
  problems: RowProblem[];
  /** The columns to choose from. label is the column's heading or first cell. */
  columns: { index: number; label: string }[];
  /** The columns that words come from. */
  choice: ColumnChoice;
}

function findProblemCause(row: Row, { es, meaning }: ListWord, columnCount: number): RowProblem['cause'] | undefined {
  if (row.hasQuoteError) return 'quote';
  if (GARBLED_PATTERN.test(es + meaning)) return 'garbled';
  if (!es || !meaning) return 'missingCell';
  // No meaning has a tab in it, so a further cell after a tab is a column of its own.
  if (row.delimiter !== '\t' && row.cells.slice(columnCount).some(Boolean)) return 'extraCell';
  if (Math.max(es.length, meaning.length) > MAX_LIST_CELL_LENGTH) return 'tooLong';
  return undefined;
}

/** A Spanish word is one review card, so a word that is listed twice gets both meanings. */
function mergeMeanings(knownMeaning: string | undefined, meaning: string): string {
  if (!knownMeaning || !meaning) return meaning;
  return [...new Set([...knownMeaning.split('; '), ...meaning.split('; ')])].join('; ');
}

function listColumns(rows: Row[]): ParsedWordList['columns'] {
  return listFilledColumns(rows)
    .slice(0, MAX_COLUMN_COUNT)
    .map((index) => ({ index, label: rows.find(({ cells }) => cells[index])?.cells[index] ?? '' }));
}

/** Sets one field of choice. Choosing the other field's column swaps the two. */
export function chooseColumn(choice: ColumnChoice, field: keyof ColumnChoice, index: number): ColumnChoice {
  const newChoice = { ...choice, [field]: index };
  if (newChoice.esIndex !== newChoice.meaningIndex) return newChoice;
  return { esIndex: choice.meaningIndex, meaningIndex: choice.esIndex };
}

/** Without userChoice, the columns are found by their headings or their language. */
export function parseWordList(text: string, userChoice?: ColumnChoice): ParsedWordList {
  const rows = selectAnkiFields(text, splitRows(removeAnkiHeaders(text.replace(/^\uFEFF/, ''))));
  const { startIndex, columnCount, ...foundChoice } = findLayout(rows);
  const columns = listColumns(rows.slice(Math.max(startIndex, 0)));
  // The text may have been replaced since the user chose.
  const isAvailable = (index: number): boolean => columns.some((column) => column.index === index);
  const choice =
    userChoice && [userChoice.esIndex, userChoice.meaningIndex].every(isAvailable) ? userChoice : foundChoice;
  const firstRow = rows[startIndex];
  const headings = firstRow && isHeadingRow(firstRow) ? firstRow.cells.join() : undefined;
  const words = new Map<string, ListWord>();
  const problems: RowProblem[] = [];

  for (const [index, row] of rows.entries()) {
    // A printed table repeats its headings on each page.
    if (row.cells.join() === headings) continue;
    const es = row.cells[choice.esIndex] ?? '';
    const word = { es, meaning: mergeMeanings(words.get(es)?.meaning, row.cells[choice.meaningIndex] ?? '') };
    const cause = index < startIndex ? 'title' : findProblemCause(row, word, columnCount);
    if (cause) problems.push({ rowNumber: row.rowNumber, cause, text: row.cells.filter(Boolean).join(' | ') });
    else words.set(es, word);
  }
  return { words: [...words.values()], problems, columns, choice };
}
