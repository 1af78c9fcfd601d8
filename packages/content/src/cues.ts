import { analyzeVerbForm, findInfinitives, findLemmaCandidates, normalizeForSearch } from '@coach/spanish';
import wordClasses from '../data/language/wordClasses.json';
import { spellNumbers } from './numbers';

const TOKEN_PATTERN = /[\p{L}\p{M}]+|[,.;:!?]/gu;

/** Each word of a text and every dictionary form that it can have, without accents. */
export interface ClauseForms {
  allForms: Set<string>;
  /** Those that occur outside the scope of a negation. */
  affirmedForms: Set<string>;
}

/** Not "anuncio" after an article, "visto" after "he", or "libre", which could only be a subjunctive. */
function isFirstPersonVerb(word: string, previousWord: string): boolean {
  const { determiners, prepositions } = wordClasses;
  if (determiners.includes(previousWord) || prepositions.includes(previousWord)) return false;
  if (findInfinitives(previousWord).includes('haber')) return false;
  return analyzeVerbForm(word).some(
    ({ isExact, person, tense }) => isExact && person === '1s' && tense !== 'presentSubjunctive',
  );
}

/** A negation lasts until punctuation or a new clause. A transcript has no commas, so a second "yo" verb also ends it. */
export function listClauseForms(text: string): ClauseForms {
  const forms: ClauseForms = { allForms: new Set(), affirmedForms: new Set() };
  let negatedWordCount: number | undefined;
  let previousToken = '';
  for (const token of spellNumbers(text).toLowerCase().match(TOKEN_PATTERN) ?? []) {
    const word = normalizeForSearch(token);
    if (word === '' || wordClasses.clauseOpeners.includes(word)) negatedWordCount = undefined;
    else if (wordClasses.negators.includes(token)) negatedWordCount = 0;
    else if (negatedWordCount && isFirstPersonVerb(token, previousToken)) negatedWordCount = undefined;
    else if (negatedWordCount !== undefined && !wordClasses.clitics.includes(word)) negatedWordCount++;
    previousToken = token;

    for (const form of [token, ...findInfinitives(token), ...findLemmaCandidates(token)].map(normalizeForSearch)) {
      forms.allForms.add(form);
      if (negatedWordCount === undefined) forms.affirmedForms.add(form);
    }
  }
  return forms;
}

/** A cue matches when each of its words was used, in any form or order. Only a negative cue matches negated words. */
export function matchesAnyCue({ allForms, affirmedForms }: ClauseForms, cues: string[]): boolean {
  return cues.some((cue) => {
    const words = normalizeForSearch(cue).split(' ');
    const isNegative = words.some((word) => wordClasses.negators.includes(word));
    return words.every((word) => (isNegative ? allForms : affirmedForms).has(word));
  });
}

/** Like matchesAnyCue, for words that show a topic whether they are affirmed or denied. */
export function mentionsAnyKeyword({ allForms }: ClauseForms, keywords: string[]): boolean {
  return matchesAnyCue({ allForms, affirmedForms: allForms }, keywords);
}
