import {
  compareEventStamps,
  getEventStamp,
  UNSTORABLE_CHARACTER_PATTERN,
  type EventStamp,
  type LearnerEvent,
} from './events';
import { listRows, type RowUpdate, type Table } from './rowUpdate';

const MAX_TITLE_LENGTH = 60;
/** A paragraph is one row of a virtualized list and one audio clip. */
const MAX_PARAGRAPH_LENGTH = 600;
const SENTENCE_END_PATTERN = /[.!?…][»”"')]* /g;

/** The text itself stays in its event, whose id this has. */
export type SavedText = EventStamp & { title: string };

interface SavedTextRow {
  savedText?: SavedText;
  isRemoved?: boolean;
}

/** By the id of the textSaved event. */
export type SavedTexts = Table<SavedTextRow>;

/** One paragraph a line, with single spaces and no control characters. */
export function normalizePastedText(text: string): string {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) =>
      line
        .replace(UNSTORABLE_CHARACTER_PATTERN, ' ')
        .replace(/\u00AD/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n');
}

/** The length of the first piece of line: up to the last sentence that fits maxLength, or else the last word. */
function findBreakIndex(line: string, maxLength: number): number {
  if (line.length <= maxLength) return line.length;
  const head = line.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
  const sentenceEnd = [...head.matchAll(SENTENCE_END_PATTERN)].at(-1);
  return sentenceEnd ? sentenceEnd.index + sentenceEnd[0].length : head.lastIndexOf(' ') + 1 || head.length;
}

export function splitParagraphs(text: string): string[] {
  const paragraphs: string[] = [];
  for (let line of text.split('\n')) {
    while (line) {
      const breakIndex = findBreakIndex(line, MAX_PARAGRAPH_LENGTH);
      paragraphs.push(line.slice(0, breakIndex).trimEnd());
      line = line.slice(breakIndex);
    }
  }
  return paragraphs;
}

function getTitle(text: string): string {
  const [line = ''] = text.split('\n', 1);
  const title = line.slice(0, findBreakIndex(line, MAX_TITLE_LENGTH)).trimEnd();
  return title === line ? title : title.replace(/([\p{L}\p{N}])[,;:]?$/u, '$1…');
}

export function isTextEvent({ type }: LearnerEvent): boolean {
  return type === 'textSaved' || type === 'textRemoved';
}

export function listSavedTextUpdates(event: LearnerEvent): RowUpdate<SavedTextRow>[] {
  if (event.type === 'textRemoved') return [{ rowId: event.textId, updateRow: () => ({ isRemoved: true }) }];
  if (event.type !== 'textSaved') return [];
  const savedText = { ...getEventStamp(event), title: getTitle(event.text) };
  return [{ rowId: event.id, updateRow: (row) => row ?? { savedText } }];
}

export function listRemovedTextIds(savedTexts: SavedTexts): string[] {
  return Object.keys(savedTexts).filter((textId) => savedTexts[textId]?.isRemoved);
}

/** Newest first. An erased text has no title, and its removal can be on a later page of a sync. */
export function listSavedTexts(savedTexts: SavedTexts): SavedText[] {
  return listRows(savedTexts)
    .flatMap(({ savedText }) => savedText ?? [])
    .filter(({ title }) => title !== '')
    .sort((left, right) => compareEventStamps(right, left));
}
