import { normalizeForSearch } from '@coach/spanish';
import headings from '../data/headings.json';
import { scoreAsSpanish } from './language';
import { countFilledCells, type Row } from './splitRows';

const MAX_TITLE_ROW_COUNT = 5;
const SAMPLE_ROW_COUNT = 40;
const MAX_HEADING_LENGTH = 40;
/** A column with fewer distinct values than this share of its cells holds categories, such as a unit's name. */
const MIN_DISTINCT_FRACTION = 0.4;
/** In order of precedence: "English word" names a language. */
const HEADING_KINDS = ['spanish', 'otherLanguage', 'back', 'front'] as const;
const HEADING_WORDS = new Set([...HEADING_KINDS.flatMap((kind) => headings[kind]), ...headings.fillers]);

type HeadingKind = (typeof HEADING_KINDS)[number];

export interface ColumnChoice {
  esIndex: number;
  meaningIndex: number;
}

export interface Layout extends ColumnChoice {
  /** The index of the headings, or else of the first word. Earlier rows are titles. */
  startIndex: number;
  /** A filled cell past columnCount indicates an unquoted delimiter. */
  columnCount: number;
}

function findHeadingKind(cell: string): HeadingKind | undefined {
  if (cell.length > MAX_HEADING_LENGTH) return undefined;
  const words = normalizeForSearch(cell.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .split(' ')
    .map((word) => (HEADING_WORDS.has(word) ? word : word.replace(/s$/, '')));
  if (!words.every((word) => HEADING_WORDS.has(word))) return undefined;
  return HEADING_KINDS.find((kind) => words.some((word) => headings[kind].includes(word)));
}

/** Headings are of two kinds at least, unlike the words "español, Spanish" and "palabra, word". */
export function isHeadingRow({ cells }: Row): boolean {
  return new Set(cells.flatMap((cell) => findHeadingKind(cell) ?? [])).size > 1;
}

function isWordColumn(rows: Row[], columnIndex: number): boolean {
  const words = rows
    .map(({ cells }) => normalizeForSearch(cells[columnIndex] ?? ''))
    .filter((cell) => /[a-z]/.test(cell) && !cell.startsWith('http') && !headings.grammarLabels.includes(cell));
  return words.length * 2 >= rows.length && new Set(words).size >= words.length * MIN_DISTINCT_FRACTION;
}

/** The Spanish is the column with the most Spanish words, or the first in a tie. The meaning is beside it. */
function chooseByLanguage(rows: Row[], columnIndexes: number[]): ColumnChoice {
  const scores = columnIndexes.map((index) =>
    rows.reduce((sum, { cells }) => sum + scoreAsSpanish(cells[index] ?? ''), 0),
  );
  // A column of example sentences can score a little higher than the words before it.
  const threshold = (Math.max(...scores) * 3 + Math.min(...scores)) / 4;
  const position = Math.max(
    scores.findIndex((score) => score >= threshold),
    0,
  );
  const meaningPosition = position === 0 ? 1 : position - 1;
  return { esIndex: columnIndexes[position] ?? 0, meaningIndex: columnIndexes[meaningPosition] ?? 1 };
}

function chooseByHeadings({ cells }: Row, rows: Row[]): ColumnChoice {
  const kinds = cells.map(findHeadingKind);
  const [firstIndex = 0, secondIndex = 1, ...otherIndexes] = HEADING_KINDS.map((kind) => kinds.indexOf(kind)).filter(
    (index) => index >= 0,
  );
  if (kinds.includes('spanish')) return { esIndex: firstIndex, meaningIndex: secondIndex };
  if (kinds.includes('otherLanguage')) return { esIndex: otherIndexes[0] ?? secondIndex, meaningIndex: firstIndex };
  return chooseByLanguage(rows, [secondIndex, firstIndex]);
}

export function listFilledColumns(rows: Row[]): number[] {
  const indexes = new Set(rows.flatMap(({ cells }) => cells.flatMap((cell, index) => (cell ? index : []))));
  return [...indexes].sort((left, right) => left - right);
}

function countColumns({ cells }: Row): number {
  return cells.findLastIndex(Boolean) + 1;
}

function sampleWordRows(rows: Row[]): Row[] {
  return rows.filter((row) => countFilledCells(row) > 1).slice(0, SAMPLE_ROW_COUNT);
}

export function findLayout(rows: Row[]): Layout {
  const headingIndex = rows.slice(0, MAX_TITLE_ROW_COUNT + 1).findIndex(isHeadingRow);
  const headingRow = rows[headingIndex];
  const sample = sampleWordRows(rows.slice(headingIndex + 1));
  if (headingRow) {
    return { ...chooseByHeadings(headingRow, sample), startIndex: headingIndex, columnCount: countColumns(headingRow) };
  }

  const filledIndexes = listFilledColumns(sample);
  const wordIndexes = filledIndexes.filter((index) => isWordColumn(sample, index));
  const columnCounts = sample.map(countColumns).sort((left, right) => left - right);
  return {
    ...chooseByLanguage(sample, wordIndexes.length > 1 ? wordIndexes : filledIndexes),
    startIndex: rows.findIndex((row) => countFilledCells(row) > 1 || row.hasQuoteError),
    columnCount: columnCounts[(columnCounts.length - 1) >> 1] ?? 2,
  };
}
