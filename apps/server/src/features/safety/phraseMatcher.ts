import { groupByKeys } from '../../groupByKeys';
import { CLAUSE_END, tokenizeText } from './normalize';

const GAP = '…';
const MAX_GAP_TOKEN_COUNT = 8;
const SHORT_GAP = '_';
const MAX_SHORT_GAP_TOKEN_COUNT = 3;

type WordLists = Record<string, string[]>;
/** The token sequences that one part of a phrase accepts, by their first token. */
type Alternatives = Map<string, string[][]>;
type Phrase = (Alternatives | typeof GAP | typeof SHORT_GAP)[];

/** Token indexes; end is exclusive. */
interface Match {
  start: number;
  end: number;
}

function createAlternatives(entries: string[]): Alternatives {
  const sequences = entries.map(tokenizeText);
  if (sequences.some((tokens) => tokens.length === 0)) throw new Error(`An entry of ${entries} holds only fillers`);
  return groupByKeys(sequences, (tokens) => tokens.slice(0, 1));
}

function expandWordLists(entry: string, wordLists: WordLists): string[] {
  const [reference, name = ''] = entry.match(/\{(\w+)\}/) ?? [];
  if (!reference) return [entry];

  const words = wordLists[name];
  if (!words) throw new Error(`The word list ${reference} is not defined`);
  return words.flatMap((word) => expandWordLists(entry.replace(reference, word), wordLists));
}

function parsePhrases(lines: string[], wordLists: WordLists): Phrase[] {
  const parsedParts = new Map<string, Phrase[number]>([
    [GAP, GAP],
    [SHORT_GAP, SHORT_GAP],
  ]);
  function parsePart(text: string): Phrase[number] {
    const part =
      parsedParts.get(text) ??
      createAlternatives(text.split('/').flatMap((entry) => expandWordLists(entry, wordLists)));
    parsedParts.set(text, part);
    return part;
  }
  return lines.map((line) => line.split(' ').map(parsePart));
}

function listGapEnds(start: number, maxLength: number): number[] {
  return Array.from({ length: maxLength + 1 }, (_, length) => start + length);
}

function listPartEnds(part: Phrase[number], tokens: string[], start: number): number[] {
  if (part === GAP) return listGapEnds(start, MAX_GAP_TOKEN_COUNT);
  if (part === SHORT_GAP) {
    return listGapEnds(start, MAX_SHORT_GAP_TOKEN_COUNT).filter(
      (end) => !tokens.slice(start, end).includes(CLAUSE_END),
    );
  }
  return (part.get(tokens[start] ?? '') ?? [])
    .filter((sequence) => sequence.every((token, index) => token === tokens[start + index]))
    .map((sequence) => start + sequence.length);
}

function listPhraseEnds(phrase: Phrase, tokens: string[], start: number): number[] {
  return phrase.reduce((ends, part) => ends.flatMap((end) => listPartEnds(part, tokens, end)), [start]);
}

function createMatchFinder(sources: WordLists[], sectionName: string): (tokens: string[]) => Match[] {
  const phrases = sources.flatMap((wordLists) => parsePhrases(wordLists[sectionName] ?? [], wordLists));
  const phrasesByFirstToken = groupByKeys(phrases, ([firstPart]) => (firstPart instanceof Map ? firstPart.keys() : []));
  return (tokens) =>
    tokens.flatMap((token, start) =>
      (phrasesByFirstToken.get(token) ?? [])
        .flatMap((phrase) => listPhraseEnds(phrase, tokens, start))
        .map((end) => ({ start, end })),
    );
}

function cancelsMatch(exception: Match, match: Match): boolean {
  const hasOverlap = exception.start < match.end && match.start < exception.end;
  return hasOverlap && (exception.start < match.start || exception.end >= match.end);
}

/**
 * The returned function tells whether tokens hold one of the phrases of sources. In a phrase, "a/b" stands for either
 * word, "{name}" for any entry of that word list, "…" for up to MAX_GAP_TOKEN_COUNT words, "_" for up to
 * MAX_SHORT_GAP_TOKEN_COUNT words of one clause, and "." for the end of a clause.
 * An exception lies within one clause. It cancels a match that it overlaps when it starts before that match or reaches
 * its end, as "die of embarrassment" does for "want to die".
 */
export function createPhraseMatcher(...sources: WordLists[]): (tokens: string[]) => boolean {
  const findPhrases = createMatchFinder(sources, 'phrases');
  const findExceptions = createMatchFinder(sources, 'exceptions');

  return (tokens) => {
    const matches = findPhrases(tokens);
    if (matches.length === 0) return false;

    const exceptionMatches = findExceptions(tokens).filter(
      ({ start, end }) => !tokens.slice(start, end - 1).includes(CLAUSE_END),
    );
    return matches.some((match) => !exceptionMatches.some((exception) => cancelsMatch(exception, match)));
  };
}
