import { readDataFile, splitWords } from '../text/wordLists';
import type { PartOfSpeech } from '../types';
import { DETERMINER_PARADIGMS, FUNCTION_WORDS, SHORT_FORMS } from './functionWords';
import { createNominal, createParadigm, type Gender, type Nominal, type Paradigm } from './inflection';

interface Noun extends Nominal {
  isPerson: boolean;
}

/** What a word form can be, apart from a verb. */
export interface Readings {
  noun?: Noun;
  adjective?: Nominal;
  determiner?: Nominal;
  /** The part of speech of a word that does not inflect. */
  wordClass?: PartOfSpeech;
}

type NounGender = Gender | 'either' | 'paired';

const NOUN_GENDERS: NounGender[] = ['either', 'feminine', 'masculine', 'paired'];

export function readWordList(name: string): string[] {
  return splitWords(readDataFile(name));
}

function createNounParadigm(lemma: string, gender: NounGender): Paradigm {
  if (gender === 'paired') return createParadigm(lemma);
  // Masculine nouns in -as are compounds that have a singular (el paraguas).
  const isPluralOnly = gender === 'feminine' && lemma.endsWith('as');
  return isPluralOnly ? ['', '', lemma, lemma] : createParadigm(lemma, lemma);
}

/** Returns the readings of every form of the function words and of the lemmas in the data files. */
export function loadListedWords(): Map<string, Readings> {
  const readingsByForm = new Map<string, Readings>();

  /** The first reading of each kind wins. */
  function addReadings(form: string, readings: Readings): void {
    if (form !== '') readingsByForm.set(form, { ...readings, ...readingsByForm.get(form) });
  }

  function addNouns(category: 'nouns' | 'people', gender: NounGender): void {
    for (const lemma of readWordList(`${category}-${gender}`)) {
      const paradigm = createNounParadigm(lemma, gender);
      for (const form of new Set(paradigm)) {
        const noun: Noun = { ...createNominal(form, paradigm), lemma, isPerson: category === 'people' };
        if (gender === 'masculine' || gender === 'feminine') noun.gender = gender;
        addReadings(form, { noun });
      }
    }
  }

  function addModifier(kind: 'adjective' | 'determiner', paradigm: Paradigm): void {
    for (const form of new Set(paradigm)) {
      const nominal = { ...createNominal(form, paradigm), lemma: paradigm[0] || paradigm[2] };
      addReadings(form, { [kind]: nominal });
      addReadings(SHORT_FORMS.get(form) ?? '', { [kind]: nominal });
    }
  }

  FUNCTION_WORDS.forEach((wordClass, word) => addReadings(word, { wordClass }));
  readWordList('adverbs').forEach((word) => addReadings(word, { wordClass: 'adverb' }));
  DETERMINER_PARADIGMS.forEach((paradigm) => addModifier('determiner', paradigm));
  readWordList('adjectives').forEach((lemma) => addModifier('adjective', createParadigm(lemma)));
  NOUN_GENDERS.forEach((gender) => addNouns('nouns', gender));
  NOUN_GENDERS.forEach((gender) => addNouns('people', gender));
  return readingsByForm;
}
