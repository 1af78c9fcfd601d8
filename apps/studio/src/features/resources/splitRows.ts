import { parse } from 'papaparse';

/** In order of preference, for text that several would split equally well. */
const DELIMITERS = ['\t', ';', '|', ' = ', ' – ', ' — ', ' - ', ',', ':'];

export interface Row {
  /** Counts from 1 and includes empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
  filledCells: string[];
  hasQuoteError: boolean;
}

function splitByDelimiter(text: string, delimiter: string): Row[] {
  // Typed lists have a space between the delimiter and an opening quote, where the parser allows none.
  const compactText = text.replaceAll(`${delimiter} "`, `${delimiter}"`).replace(/^ +(?=")/gm, '');
  const { data, errors } = parse<string[]>(compactText, { delimiter, newline: '\n' });
  const errorIndexes = new Set(errors.map(({ row }) => row));
  return data
    .map((rawCells, index) => {
      const cells = rawCells.map((cell) => cell.replace(/\s+/g, ' ').trim());
      return {
        rowNumber: index + 1,
        cells,
        filledCells: cells.filter(Boolean),
        hasQuoteError: errorIndexes.has(index),
      };
    })
    .filter(({ filledCells }) => filledCells.length > 0);
}

function countSplitRows(rows: Row[]): number {
  return rows.filter(({ filledCells, hasQuoteError }) => filledCells.length > 1 && !hasQuoteError).length;
}

/** The rows that are not empty, split by the delimiter that splits the most of them. */
export function splitRows(text: string): Row[] {
  const normalizedText = text.normalize('NFC').replace(/\r*\n|\r/g, '\n');
  return DELIMITERS.map((delimiter) => splitByDelimiter(normalizedText, delimiter)).reduce((best, rows) =>
    countSplitRows(rows) > countSplitRows(best) ? rows : best,
  );
}
