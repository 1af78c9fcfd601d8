import { memoize } from '@coach/domain';
import { conjugateVerb, getVerb, PERSONS, transcribeSounds, type Tense } from '@coach/spanish';
import { isCommandReading, isSubjunctiveReading } from '../analysis';
import { groupBy } from '../collections';
import { readLines, readTable } from '../data/tables';
import type { Frequency, Lexicon } from '../lexicon/lexicon';
import { addAccent, removeDiacritics } from '../text/orthography';
import { createFuzzyIndex, EDIT_COST, type FuzzyMatch } from './fuzzyIndex';

export interface Speller {
  /** Returns the known words that differ from word only in diacritics, the most likely first. */
  findAccentVariants(word: string): string[];
  /** Returns known words close to word, the most likely first. Each cost includes a penalty for rare words. */
  findSuggestions(word: string): FuzzyMatch[];
}

const FREQUENCY_PENALTIES: Record<Frequency, number> = { core: 0, common: 3, rare: 8, unknown: Infinity };
const UNUSUAL_VERB_FORM_PENALTY = 3;
const COGNATE_COST = 2;
const SAME_SOUND_COST = 2;
/** Learners often misremember whether a noun ends in -o or -a: tazo, pauso. */
const GENDER_VOWEL_COST = 2;
const ACCENT_PENALTY = 2;
const NEAR_COST = EDIT_COST;
const FAR_COST = 17;
const MIN_FAR_WORD_LENGTH = 6;
const MAX_WORD_LENGTH = 24;

const ACCENTED_VOWEL = /[áéíóú]/;
const LETTERS_THAT_TAKE_A_MARK = /n(?=[aeiou])|(?<=g)u(?=[ei])/g;
const GENDER_VOWEL = /[oa](?=s?$)/;
const ADVERB_SUFFIX = /mente$/;
const INFLECTION_SUFFIX = /([aeo]?s|a|a?mente|simo)$/;
const WORD_WITH_UNINDEXED_SUFFIX = /^(.{3,})(mente|(?<=r)(?:me|te|se|nos|l[aeo]s?))$/;
const ACCENTED_SUFFIX = /(ísim|ólog|erí)[oa]s?$/;

const SUGGESTED_TENSES: Tense[] = ['present', 'preterite', 'imperfect', 'future', 'conditional', 'presentSubjunctive'];

const SUGGESTED_PERSONS = PERSONS.filter((person) => person !== '2p');

const COGNATE_REWRITES = readTable('tables/cognate-spellings.tsv', ['regex', 'replacement']).map(
  ({ regex, replacement }) => ({ spelling: new RegExp(regex, 'g'), replacement }),
);

function listVerbForms(infinitive: string): string[] {
  const table = getVerb(infinitive)?.isVulgar ? undefined : conjugateVerb(infinitive);
  if (!table) return [];
  // This runs for every common verb at start-up, where loops are much faster than nested flatMap calls.
  const forms: string[] = [];
  for (const tense of SUGGESTED_TENSES) {
    for (const person of SUGGESTED_PERSONS) forms.push(...(table.tenses[tense][person] ?? []));
  }
  return forms.concat(table.gerund, table.pastParticiple);
}

/** Lists the spellings of word with at most one acute accent and at most one ñ or ü. */
function listDiacriticSpellings(word: string): string[] {
  const plainWord = removeDiacritics(word);
  const bases = [...plainWord.matchAll(LETTERS_THAT_TAKE_A_MARK)].map(
    ({ 0: letter, index }) => plainWord.slice(0, index) + (letter === 'n' ? 'ñ' : 'ü') + plainWord.slice(index + 1),
  );
  return [plainWord, ...bases].flatMap((base) => [
    base,
    ...[...base].flatMap((_, index) => addAccent(base, index) ?? []),
  ]);
}

export function createSpeller(lexicon: Lexicon): Speller {
  const unsuggestedWords = new Set(readLines('lexicon/unsuggested-words.txt'));
  const getForms = memoize(listVerbForms);
  const verbForms = [...lexicon.commonVerbs].flatMap(getForms);
  const index = createFuzzyIndex(new Set(lexicon.listedForms.concat(lexicon.listDictionaryStems(), verbForms)));
  const frequentWords = new Set([
    ...lexicon.listedForms,
    ...lexicon.commonVerbs,
    ...lexicon.coreVerbs.flatMap(getForms),
  ]);
  const frequentIndex = createFuzzyIndex(frequentWords);
  const frequentWordsBySound = groupBy([...frequentWords], transcribeSounds);

  function getPenalty(word: string): number {
    const { frequency, isListed, verbs, noun, partOfSpeech } = lexicon.getEntry(word);
    if (unsuggestedWords.has(noun?.lemma ?? word)) return Infinity;
    // An adverb is as frequent as its adjective.
    if (partOfSpeech === 'adverb' && word.endsWith('mente')) return getPenalty(word.replace(ADVERB_SUFFIX, ''));
    const [reading] = verbs;
    const isUnusualForm =
      !isListed && reading && (isSubjunctiveReading(reading) || isCommandReading(reading) || reading.person === '2s');
    return FREQUENCY_PENALTIES[frequency] + (isUnusualForm ? UNUSUAL_VERB_FORM_PENALTY : 0);
  }

  function rankMatches(word: string, matches: FuzzyMatch[]): FuzzyMatch[] {
    // Among equals, prefer the word that keeps the learner's ending, which carries tense and agreement.
    const getTieBreaker = (match: FuzzyMatch): number => (match.word.at(-1) === word.at(-1) ? 0 : 1);
    // Edits ignore diacritics, so an accent that comes or goes beside another edit is counted here.
    const getAccentPenalty = (match: FuzzyMatch): number =>
      match.cost > 0 && ACCENTED_VOWEL.test(match.word) !== ACCENTED_VOWEL.test(word) ? ACCENT_PENALTY : 0;
    return matches
      .map((match) => ({
        word: match.word,
        cost: match.cost + getPenalty(match.word) + getAccentPenalty(match) + getTieBreaker(match),
      }))
      .filter((match) => match.word !== word && match.cost < Infinity)
      .sort((left, right) => left.cost - right.cost);
  }

  /** Looking up a new word is slow, so an accent is tried only where the lemma or the suffix has one. */
  function listInflectedSpellings(word: string): string[] {
    const stem = word.replace(INFLECTION_SUFFIX, '');
    if (stem === word) return [];
    const lemmas = ['', 'o', 'a', 'e'].flatMap((ending) => index.findMatches(stem + ending, 0));
    return listDiacriticSpellings(word).filter(
      (spelling) =>
        !ACCENTED_VOWEL.test(spelling.replace(ACCENTED_SUFFIX, '')) ||
        lemmas.some((lemma) => spelling.startsWith(lemma.word.slice(0, stem.length))),
    );
  }

  const findAccentVariants = memoize((word: string) => {
    const indexedMatches = rankMatches(word, index.findMatches(word, 0));
    if (indexedMatches.length > 0 || lexicon.getEntry(word).frequency !== 'unknown') {
      return indexedMatches.map((match) => match.word);
    }

    // The index lacks the less common verb forms, and the inflections of rare words.
    const unindexedVerbForms = lexicon.findVerbReadings(word).map((reading) => reading.form);
    const spellings = [...new Set([...unindexedVerbForms, ...listInflectedSpellings(word)])].map((spelling) => ({
      word: spelling,
      cost: 0,
    }));
    return rankMatches(word, spellings).map((match) => match.word);
  });

  /** Corrects the base of the forms that the index does not hold: adverbs, and infinitives with a pronoun. */
  function findBaseMatches(word: string): FuzzyMatch[] {
    const [, base, suffix] = WORD_WITH_UNINDEXED_SUFFIX.exec(word) ?? [];
    const matches = base ? index.findMatches(base, NEAR_COST) : [];
    return matches.map((match) => ({ word: match.word + suffix, cost: match.cost }));
  }

  const findSuggestions = memoize((word: string) => {
    const cognate = COGNATE_REWRITES.reduce(
      (result, { spelling, replacement }) => result.replace(spelling, replacement),
      word,
    );
    const cognateMatches =
      cognate === word ? [] : [{ word: cognate, cost: 0 }, ...index.findMatches(cognate, NEAR_COST)];
    const otherGender = word.replace(GENDER_VOWEL, (vowel) => (vowel === 'o' ? 'a' : 'o'));
    const genderMatches =
      frequentWords.has(otherGender) && lexicon.getEntry(otherGender).isListed
        ? [{ word: otherGender, cost: GENDER_VOWEL_COST }]
        : [];
    const homophones = frequentWordsBySound.get(transcribeSounds(word)) ?? [];
    const extraMatches = [
      ...homophones.map((homophone) => ({ word: homophone, cost: SAME_SOUND_COST })),
      ...cognateMatches.map((match) => ({ word: match.word, cost: match.cost + COGNATE_COST })),
      ...genderMatches,
      ...findBaseMatches(word),
    ];
    const nearMatches = rankMatches(word, [...extraMatches, ...index.findMatches(word, NEAR_COST)]);
    const hasCloseMatch = (nearMatches[0]?.cost ?? Infinity) <= NEAR_COST + FREQUENCY_PENALTIES.common + 1;
    if (hasCloseMatch || word.length < MIN_FAR_WORD_LENGTH) return nearMatches;
    // At this distance only a frequent word is a likely correction.
    const farMatches = rankMatches(word, frequentIndex.findMatches(word, FAR_COST));
    return [...nearMatches, ...farMatches].sort((left, right) => left.cost - right.cost);
  });

  return {
    findAccentVariants: (word) => (word.length > MAX_WORD_LENGTH ? [] : findAccentVariants(word)),
    findSuggestions: (word) => (word.length > MAX_WORD_LENGTH ? [] : findSuggestions(word)),
  };
}
