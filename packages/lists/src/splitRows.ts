import { decode } from 'html-entities';
import Papa from 'papaparse';
import { scoreAsSpanish } from './language';

/** These seldom occur inside a word or a meaning. In order of preference. */
const PLAIN_DELIMITERS = ['\t', '##', '::', '|', '=>', '->', '→', '=', ' - '];
/** These are also punctuation. */
const PUNCTUATION_DELIMITERS = [';', ',', ':'];
const DELIMITERS = [...PLAIN_DELIMITERS, ...PUNCTUATION_DELIMITERS];
const SAMPLE_LINE_COUNT = 200;

const BREAK_TAG_PATTERN = /<\/?(?:br|div|p|li)\b[^<>\n]*>/gi;
const MARKUP_PATTERN = /<\/?(?:[abisu]|em|strong|span|font|img|su[bp]|[ou]l)\b[^<>\n]*>|\[sound:[^\]\n]*\]|\*\*|`/gi;
const MARKDOWN_RULE_PATTERN = /^[|: ]*-[-|: ]+$/gm;
const INVISIBLE_PATTERN = /[\u00AD\u200B\uFEFF]/g;
const DASH_PATTERN = /[ \u00A0](?:--?|[–—])[ \u00A0]/g;
const LIST_MARKER_PATTERN =
  /^(?:[•·▪◦●○‣\uF0B7\uF0A7] ?|(?:[*+–-]|[a-z]\))(?: |$)|\(?\d+(?:\.-|[.)])(?: |$|(?=\p{L}{2})))/u;

export interface Row {
  /** Counts from 1 and includes empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
  delimiter: string;
  hasQuoteError: boolean;
}

export function countFilledCells({ cells }: Pick<Row, 'cells'>): number {
  return cells.filter(Boolean).length;
}

function toPlainText(text: string): string {
  const lines = text.replace(/\r*\n|\r/g, '\n').replace(MARKDOWN_RULE_PATTERN, '');
  return decode(lines.replace(BREAK_TAG_PATTERN, ' ').replace(MARKUP_PATTERN, ''), { scope: 'strict' })
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, ' - ');
}

/** In "ser,to be, to exist" the first comma has no space after it, so the second one is punctuation. */
function joinPunctuatedCells(cells: string[], delimiter: string): string[] {
  if (!PUNCTUATION_DELIMITERS.includes(delimiter) || cells[1]?.startsWith(' ')) return cells;
  const joinedCells: string[] = [];
  for (const cell of cells) {
    const continuesCell = joinedCells.length > 1 && /^ \S/.test(cell);
    joinedCells.push(continuesCell ? joinedCells.pop() + delimiter + cell : cell);
  }
  return joinedCells;
}

function cleanCells(rawCells: string[], delimiter: string): string[] {
  return joinPunctuatedCells(rawCells, delimiter)
    .map((cell) => cell.replace(/\s+/g, ' ').trim())
    .map((cell, index) => (index === 0 ? cell.replace(LIST_MARKER_PATTERN, '') : cell));
}

function parseCsv(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // Typed lists have a space between the delimiter and an opening quote, where the parser allows none.
  const compactText = text.replaceAll(`${delimiter} "`, `${delimiter}"`).replace(/^ +(?=")/gm, '');
  return Papa.parse<string[]>(compactText, { delimiter, newline: '\n' });
}

/** Quotation marks that are not CSV quoting stay in their cell, as in `"hi" (informal)`. */
function splitLine(line: string, lineIndex: number, delimiter: string): Row {
  const { data, errors } = parseCsv(line, delimiter);
  const cells = cleanCells(errors.length > 0 ? line.split(delimiter) : (data[0] ?? []), delimiter);
  const hasUnclosedQuote = errors.length > 0 && line.split('"').length % 2 === 0;
  return { rowNumber: lineIndex + 1, cells, delimiter, hasQuoteError: hasUnclosedQuote };
}

/** A quoted cell can span lines, so text is read a line at a time only when it is not valid CSV. */
function splitText(text: string, delimiter: string): Row[] {
  const { data, errors } = parseCsv(text, delimiter);
  if (errors.length > 0) return text.split('\n').map((line, index) => splitLine(line, index, delimiter));
  return data.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cleanCells(cells, delimiter),
    delimiter,
    hasQuoteError: false,
  }));
}

function isSplit(row: Row): boolean {
  return countFilledCells(row) > 1 && !row.hasQuoteError;
}

/** Punctuation is likelier a delimiter when no space follows it, and when Spanish is on one side of it only. */
function scorePunctuation(line: string, delimiter: string): number {
  const index = line.indexOf(delimiter);
  const contrast = Math.abs(scoreAsSpanish(line.slice(0, index)) - scoreAsSpanish(line.slice(index + 1)));
  return (line[index + 1] === ' ' ? 0 : 2) + contrast;
}

/** The delimiters that split line outside its quotations, the likeliest first. */
function listLineDelimiters(line: string): string[] {
  const unquotedLine = line.replace(/"[^"]*"/g, 'x');
  const splitsLine = (delimiter: string): boolean =>
    unquotedLine.includes(delimiter) && isSplit(splitLine(line, 0, delimiter));
  return [
    ...PLAIN_DELIMITERS.filter(splitsLine),
    ...PUNCTUATION_DELIMITERS.filter(splitsLine).sort(
      (left, right) => scorePunctuation(unquotedLine, right) - scorePunctuation(unquotedLine, left),
    ),
  ];
}

/** The delimiter that splits the most lines. Undefined when the lines have no delimiter in common. */
function findCommonDelimiter(lines: string[]): string | undefined {
  const candidateLists = lines
    .filter((line) => line.trim())
    .slice(0, SAMPLE_LINE_COUNT)
    .map(listLineDelimiters)
    .filter(({ length }) => length > 0);
  const [topCandidate] = DELIMITERS.map((delimiter) => ({
    delimiter,
    lineCount: candidateLists.filter((candidates) => candidates.includes(delimiter)).length,
    likeliestCount: candidateLists.filter(([likeliest]) => likeliest === delimiter).length,
  })).sort((left, right) => right.lineCount - left.lineCount || right.likeliestCount - left.likeliestCount);
  return topCandidate && topCandidate.lineCount * 2 > candidateLists.length ? topCandidate.delimiter : undefined;
}

/** The rows that are not empty, as plain text without list numbers or bullets. */
export function splitRows(text: string): Row[] {
  const plainText = toPlainText(text);
  const lines = plainText.split('\n');
  const delimiter = findCommonDelimiter(lines);
  const rows = delimiter
    ? splitText(plainText, delimiter)
    : lines.map((line, index) => splitLine(line, index, listLineDelimiters(line)[0] ?? '\t'));
  return rows.filter(countFilledCells);
}
