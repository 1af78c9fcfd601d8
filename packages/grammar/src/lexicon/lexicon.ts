import { memoize } from '@coach/domain';
import { analyzeVerbForm, listVerbs, type VerbReading } from '@coach/spanish';
import englishFiles from 'dictionary-en';
import spanishFiles from 'dictionary-es';
import { readLines } from '../data/tables';
import { NOUNS } from '../data/wordClasses';
import { removeDiacritics } from '../text/orthography';
import { CONJUGATION_FLAGS, deriveReadings, guessArInfinitive, guessReadings, isConjugatedForm } from './guessing';
import { parseDictionary, type Derivation } from './hunspell';
import { createNominal, createParadigm } from './inflection';
import { loadListedWords, loadPortugueseWords, loadUncommonWords, type Readings } from './listedWords';

/** Core lemmas are in core-words.txt, common ones in the other data files, and rare ones only in the dictionary. */
export type Frequency = 'core' | 'common' | 'rare' | 'unknown';

export interface LexiconEntry extends Readings {
  /** The most likely reading is first. */
  verbs: VerbReading[];
  /** A conjugated form of a verb that only the dictionary knows, so it has no reading in verbs. */
  isUnanalyzedVerb: boolean;
  /** An indicative form of a core verb. */
  hasCoreVerb: boolean;
  /** Whether the readings come from a data file; otherwise they are guesses. */
  isListed: boolean;
  /** Whether the word is listed, or is one of the dictionary's uncommon nouns. Its gender is then no guess. */
  hasKnownFeatures: boolean;
  frequency: Frequency;
}

export interface Lexicon {
  /** word must be in lower case. */
  getEntry(word: string): LexiconEntry;
  /** Includes the forms that differ from word in their accents. */
  findVerbReadings(word: string): VerbReading[];
  isEnglishWord(word: string): boolean;
  /** Returns the common Spanish noun or adjective that the Portuguese word means. */
  translatePortuguese(word: string): string | undefined;
  /** Whether either dictionary lists text with its capital letter. */
  isProperName(text: string): boolean;
  /** Returns the name that word spells without its capital letter or diacritics. */
  findSpanishName(word: string): string | undefined;
  listDictionaryStems(): string[];
  /** Every form of the words in the data files, apart from verbs. */
  listedForms: string[];
  coreVerbs: string[];
  commonVerbs: ReadonlySet<string>;
}

export const UNKNOWN_ENTRY: LexiconEntry = {
  noun: undefined,
  adjective: undefined,
  determiner: undefined,
  partOfSpeech: undefined,
  verbs: [],
  isUnanalyzedVerb: false,
  hasCoreVerb: false,
  isListed: false,
  hasKnownFeatures: false,
  frequency: 'unknown',
};

const COMMON_VERB_COUNT = 1100;
const MAX_WORD_LENGTH = 30;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}+$/u;
const INFINITIVE_WITH_PRONOUN = /^(.+r)(?:me|te|se|nos|os|l[aeo]s?)$/;
const VERBAL_ADJECTIVE_SUFFIX = /ables?$/;
const SPECIALIST_SUFFIX = /ólog[oa]s?$/;
const SHOP_SUFFIX = /erías?$/;
const UNACCENTED_IA_SUFFIX = /ia$/;
const GENDER_AND_NUMBER_SUFFIX = /[oa]s?$/;

export function createLexicon(): Lexicon {
  const spanish = parseDictionary(spanishFiles);
  const english = parseDictionary(englishFiles);
  const names = [...spanish.flagsByStem.keys()].filter((stem) => CAPITALIZED_WORD.test(stem));
  const namesByPlainForm = new Map(names.map((name) => [removeDiacritics(name.toLowerCase()), name]));
  const listedWords = loadListedWords();
  const uncommonWords = loadUncommonWords();
  const portugueseWords = loadPortugueseWords();
  const coreLemmas = new Set(readLines('lexicon/core-words.txt'));
  const acceptedWords = new Set(readLines('lexicon/accepted-words.txt'));
  const obscureWords = new Set(readLines('lexicon/obscure-words.txt'));
  const regionalWords = new Set(readLines('lexicon/regional-words.txt').flatMap((lemma) => createParadigm(lemma)));
  const regionalVerbs = new Set(readLines('lexicon/regional-verbs.txt'));
  const infinitives = listVerbs().map((verb) => verb.infinitive);
  const commonVerbs = new Set(infinitives.filter((verb, rank) => rank < COMMON_VERB_COUNT || coreLemmas.has(verb)));

  const findVerbReadings = memoize((word: string) => analyzeVerbForm(word));
  const findEnglishDerivations = memoize((word: string) => english.findDerivations(word.replace('’', "'")));

  /** The rank is 0 for the most likely readings. */
  function rankReading({ infinitive, tense, person }: VerbReading): number {
    let rank = coreLemmas.has(infinitive) ? 0 : 3;
    if (tense === 'imperativeAffirmative' || person === 'vos') rank += 2;
    else if (tense === 'presentSubjunctive') rank += 1;
    // Where the first and third person share a form (era, tenga), the third comes first.
    if (person === '1s' && tense !== 'present' && tense !== 'preterite') rank += 0.5;
    return rank;
  }

  /** An uncommon word has only its main parts of speech in the dictionary, so guesses supply the others. */
  function findUnlistedReadings(word: string, derivations: Derivation[]): Readings {
    return { ...guessReadings(word, derivations), ...uncommonWords.get(word) };
  }

  function findReadings(word: string): Readings {
    return listedWords.get(word) ?? findUnlistedReadings(word, spanish.findDerivations(word));
  }

  function getListedFrequency(listed: Readings | undefined, verbs: VerbReading[]): Frequency | undefined {
    const verbLemmas = verbs.filter((verb) => verb.person !== 'vos').map((verb) => verb.infinitive);
    const lemmas = [listed?.noun?.lemma ?? '', listed?.adjective?.lemma ?? '', ...verbLemmas];
    if (listed?.partOfSpeech || listed?.determiner || lemmas.some((lemma) => coreLemmas.has(lemma))) return 'core';
    return listed || verbLemmas.some((lemma) => commonVerbs.has(lemma)) ? 'common' : undefined;
  }

  /** Whether word is correct although the dictionary lacks it. */
  function isAcceptedForm(word: string): boolean {
    const [, infinitive = ''] = INFINITIVE_WITH_PRONOUN.exec(word) ?? [];
    const isVerbalAdjective = word.includes('able') && commonVerbs.has(word.replace(VERBAL_ADJECTIVE_SUFFIX, 'ar'));
    const hasAttachedPronoun =
      CONJUGATION_FLAGS.test(spanish.flagsByStem.get(infinitive) ?? '') && !obscureWords.has(infinitive);
    const isSpecialist = word.includes('ólog') && spanish.flagsByStem.has(word.replace(SPECIALIST_SUFFIX, 'ología'));
    const isShop = word.includes('ería') && spanish.flagsByStem.has(word.replace(SHOP_SUFFIX, 'ero'));
    const isRegional = regionalWords.has(word) || regionalVerbs.has(guessArInfinitive(word));
    return isShop || isSpecialist || isVerbalAdjective || hasAttachedPronoun || isRegional;
  }

  function createEntry(word: string): LexiconEntry {
    const listed = listedWords.get(word);
    if (!listed && acceptedWords.has(word)) return { ...UNKNOWN_ENTRY, frequency: 'common' };

    // Unlike filter, toSorted always returns a packed array, so V8 need not recompile the rules that read it.
    const verbs = findVerbReadings(word)
      .filter((reading) => reading.form === word)
      .toSorted((left, right) => rankReading(left) - rankReading(right));
    const derivations =
      listed || obscureWords.has(word)
        ? []
        : spanish.findDerivations(word).filter(({ stem }) => !obscureWords.has(stem));
    const isInDictionary =
      verbs.length > 0 || derivations.length > 0 || uncommonWords.has(word) || isAcceptedForm(word);
    // A listed word without its accent is not a prefixed form: biologia is not bio + logia.
    const lacksAccent = listedWords.has(word.replace(UNACCENTED_IA_SUFFIX, 'ía'));
    const mayBeDerived = !listed && !lacksAccent && verbs.length === 0 && (!isInDictionary || word.endsWith('mente'));
    const derived = mayBeDerived ? deriveReadings(word, findReadings) : undefined;
    const { noun, adjective, determiner, partOfSpeech } = listed ?? derived ?? findUnlistedReadings(word, derivations);
    const mayOmitNoun = adjective && !adjective.gender && !NOUNS.seldomAdjective.has(adjective.lemma);
    const isParticiple = !listed?.noun && verbs.some((verb) => verb.tense === 'pastParticiple');

    return {
      // The article before an invariant adjective may refer to an omitted noun of either gender: el azul, la azul.
      noun: noun && mayOmitNoun ? { ...noun, gender: undefined } : noun,
      adjective: isParticiple
        ? createNominal(word, createParadigm(word.replace(GENDER_AND_NUMBER_SUFFIX, 'o')))
        : adjective,
      determiner,
      partOfSpeech,
      verbs,
      isUnanalyzedVerb: verbs.length === 0 && derivations.some(isConjugatedForm),
      hasCoreVerb: verbs.some((verb) => verb.person !== undefined && rankReading(verb) === 0),
      isListed: listed !== undefined,
      hasKnownFeatures: listed !== undefined || uncommonWords.get(word)?.noun !== undefined,
      frequency: getListedFrequency(listed, verbs) ?? (isInDictionary || derived ? 'rare' : 'unknown'),
    };
  }

  const getCachedEntry = memoize(createEntry);
  return {
    getEntry: (word) => (word.length > MAX_WORD_LENGTH ? UNKNOWN_ENTRY : getCachedEntry(word)),
    findVerbReadings,
    isEnglishWord: (word) => word.length <= MAX_WORD_LENGTH && findEnglishDerivations(word).length > 0,
    translatePortuguese: (word) => portugueseWords.get(word),
    isProperName: (text) => spanish.flagsByStem.has(text) || english.flagsByStem.has(text),
    findSpanishName: (word) => namesByPlainForm.get(removeDiacritics(word)),
    listDictionaryStems: () => [...spanish.flagsByStem.keys(), ...uncommonWords.keys()],
    listedForms: [...listedWords.keys()],
    coreVerbs: infinitives.filter((verb) => coreLemmas.has(verb)),
    commonVerbs,
  };
}
