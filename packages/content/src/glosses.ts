import { findEntries, type EntryTag, type PartOfSpeech } from '@coach/dictionary';
import type { Level, TextSpan } from '@coach/domain';
import {
  analyzeVerbForm,
  findLemmaCandidates,
  hasReflexivePronoun,
  listInflections,
  type VerbReading,
} from '@coach/spanish';
import invariableWords from '../data/lookup/invariableWords.json';
import { listBaseCandidates, type Derivation } from './lookup/derivations';
import { findWords, getFrequencyBand, type Word } from './lookup/words';

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const MAX_WORD_LENGTH = 60;
const INFLECTED_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective', 'determiner', 'pronoun', 'number'];
const INFREQUENT_TENSES: VerbReading['tense'][] = ['presentSubjunctive', 'imperativeAffirmative'];

/** In frequency bands. A verb's uses are spread over its many forms, so each form is rarer than the verb. */
const VERB_FORM_PENALTY = 1.5;
const INFREQUENT_FORM_PENALTY = 4.5;

export interface Gloss {
  /** It has an id when it is a library item. */
  entry: Word;
  /** For a verb, what the word is as a form of it. */
  readings: VerbReading[];
  /** Set when the word has no entry of its own, and a rule derives it from entry. */
  derivation?: Derivation;
}

function hasTag({ es }: Word, tag: EntryTag): boolean {
  return findEntries(es).some(({ tags }) => tags.includes(tag));
}

/** Only a paired noun has a feminine: "casa" is not a form of "caso". */
function hasInflection(word: Word, form: string): boolean {
  if (!INFLECTED_PARTS_OF_SPEECH.includes(word.partOfSpeech) || invariableWords.includes(word.es)) return false;
  const hasFeminine = word.partOfSpeech !== 'noun' || hasTag(word, 'paired');
  return listInflections(word.es, { hasFeminine }).includes(form);
}

function findNonVerbGlosses(word: string): Gloss[] {
  const form = word.toLowerCase();
  return [...new Set([word, ...findLemmaCandidates(form)])]
    .flatMap((headword) =>
      findWords(headword).filter((entry) => headword === word || headword === form || hasInflection(entry, form)),
    )
    .filter(({ es, partOfSpeech }) => partOfSpeech !== 'verb' || es.includes(' '))
    .map((entry) => ({ entry, readings: [] }));
}

/** One group for each verb. Its pronominal entry is first when the form has a reflexive pronoun. */
function findVerbGlossGroups(form: string): Gloss[][] {
  const allReadings = analyzeVerbForm(form).filter(({ isExact }) => isExact);
  return [...new Set(allReadings.map(({ infinitive }) => infinitive))].map((infinitive) => {
    const readings = allReadings.filter((reading) => reading.infinitive === infinitive);
    const headwords = [infinitive, `${infinitive}se`];
    return (readings.some(hasReflexivePronoun) ? headwords.reverse() : headwords)
      .flatMap(findWords)
      .filter(({ partOfSpeech }) => partOfSpeech === 'verb')
      .map((entry) => ({ entry, readings }));
  });
}

/** Lower is likelier. */
function rankGloss({ entry, readings }: Gloss): number {
  // A name is a gloss only of a capitalized word.
  if (entry.partOfSpeech === 'name') return 0;
  const band = getFrequencyBand(entry);
  if (readings.every(({ tense }) => tense === 'infinitive')) return band;
  const isInfrequent = readings.every(({ tense, person }) => INFREQUENT_TENSES.includes(tense) || person === 'vos');
  return band + (isInfrequent ? INFREQUENT_FORM_PENALTY : VERB_FORM_PENALTY);
}

function findListedGlosses(word: string): Gloss[] {
  return [...findNonVerbGlosses(word).map((gloss) => [gloss]), ...findVerbGlossGroups(word)]
    .map((glosses) => ({ glosses, rank: Math.min(...glosses.map(rankGloss)) }))
    .sort((left, right) => left.rank - right.rank)
    .flatMap(({ glosses }) => glosses);
}

function isAdjectival({ entry, readings }: Gloss): boolean {
  return entry.partOfSpeech === 'adjective' || readings.some(({ tense }) => tense === 'pastParticiple');
}

const BASE_CONDITIONS: Record<Derivation, (base: Gloss) => boolean> = {
  variant: () => true,
  adverb: isAdjectival,
  superlative: (base) => isAdjectival(base) || base.entry.partOfSpeech === 'adverb',
  diminutive: (base) => isAdjectival(base) || ['noun', 'adverb', 'determiner'].includes(base.entry.partOfSpeech),
  former: ({ entry }) => entry.partOfSpeech === 'noun' && hasTag(entry, 'person'),
};

function findDerivedGlosses(form: string): Gloss[] {
  for (const { base, derivation } of listBaseCandidates(form)) {
    const glosses = findListedGlosses(base).filter(BASE_CONDITIONS[derivation]);
    // An adjective with an entry of its own says more than the verb whose participle it is.
    const [firstGloss] = glosses;
    const nonVerbGlosses = glosses.filter(({ readings }) => readings.length === 0);
    if (firstGloss)
      return (nonVerbGlosses.length > 0 ? nonVerbGlosses : [firstGloss]).map((gloss) => ({ ...gloss, derivation }));
  }
  return [];
}

/** Every word that a written form can be, the most frequent first: "vino" is wine and a form of venir. */
export function findGlosses(word: string): Gloss[] {
  if (word.length > MAX_WORD_LENGTH) return [];
  const composedWord = word.normalize();
  const glosses = findListedGlosses(composedWord);
  return glosses.length > 0 ? glosses : findDerivedGlosses(composedWord.toLowerCase());
}

export function findWordSpans(text: string): TextSpan[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** The level at which the course first teaches lemma. */
export function findLemmaLevel(lemma: string): Level | undefined {
  return [lemma, `${lemma}se`].flatMap(findWords).find((word) => 'level' in word)?.level;
}
