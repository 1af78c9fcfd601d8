import { listAllItems, listSenses, type Item } from '@coach/content';
import {
  analyzeVerbForm,
  findLemmaCandidates,
  findRegularizedForms,
  normalizeForSearch,
  type VerbReading,
} from '@coach/spanish';
import { FRAMING_WORDS, TENSE_PATTERNS } from './questionWords';

const MAX_PHRASE_WORD_COUNT = 5;

const itemsByTerm = new Map<string, Item[]>();
for (const item of listAllItems()) {
  const terms = [
    normalizeForSearch(item.es),
    ...listSenses(`${item.en};${item.pt}`).map((sense) => sense.replace(/^to /, '')),
  ];
  for (const term of new Set(terms)) itemsByTerm.set(term, [...(itemsByTerm.get(term) ?? []), item]);
}

function isSubjectWord(word: string): boolean {
  return !FRAMING_WORDS.has(word) && !TENSE_PATTERNS.some(([pattern]) => pattern.test(word));
}

/** The items whose Spanish or meaning is in normalizedText, the longest match first. */
export function findMentionedItems(normalizedText: string): Item[] {
  const words = normalizedText.split(' ');
  const phrases = words
    .flatMap((_, start) =>
      Array.from({ length: MAX_PHRASE_WORD_COUNT }, (_, index) => words.slice(start, start + index + 1)),
    )
    .filter((phraseWords) => phraseWords.some(isSubjectWord))
    .map((phraseWords) => phraseWords.join(' '))
    .sort((a, b) => b.length - a.length);
  return phrases.flatMap((phrase) => {
    const items =
      itemsByTerm.get(phrase) ?? findLemmaCandidates(phrase).flatMap((lemma) => itemsByTerm.get(lemma) ?? []);
    const spanishMatches = items.filter(({ es }) => es === phrase);
    if (spanishMatches.length === 0) return items;
    // A false friend such as "cachorro" is also another word's meaning. Another verb would add a whole table.
    return [...spanishMatches, ...items.filter(({ kind }) => kind === 'word')];
  });
}

/** The verb forms in text, wrongly regularized ones included. */
export function findMentionedVerbs(text: string): Pick<VerbReading, 'infinitive' | 'tense'>[] {
  const words = (text.match(/[\p{L}\p{M}]+/gu) ?? []).filter((word) => isSubjectWord(normalizeForSearch(word)));
  return words.flatMap((word) => analyzeVerbForm(word)[0] ?? findRegularizedForms(word)[0] ?? []);
}
