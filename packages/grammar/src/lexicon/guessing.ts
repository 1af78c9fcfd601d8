import { readTable } from '../data/tables';
import type { Derivation } from './hunspell';
import { createNominal, createParadigm, type Gender } from './inflection';
import type { Readings } from './listedWords';

// Affix flags of dictionary-es.
const PLURAL_FLAG = 'S';
const FEMININE_FLAG = 'G';
const NOUN_DERIVATION_FLAGS = /[ABCFHJKLMNOPQU]/;
export const CONJUGATION_FLAGS = /[REIX]/;

const UNCERTAIN_GENDER_SUFFIX = /(ma|ista|[aeio]ta|uta|cida|arca|[ií]cola|atra|[aen]ca|ita)$/;
const FEMININE_SUFFIX = /(a|[csx]ión|dad|tad|tud|umbre|triz|itis)$/;
const MASCULINE_SUFFIX = /(o|aje|or)$/;
const INVARIANT_ADJECTIVE_SUFFIX = /(ble|al|ar|il|nte|ense|ista|az|oz|í)$/;

function guessGender(lemma: string): Gender | undefined {
  if (UNCERTAIN_GENDER_SUFFIX.test(lemma)) return undefined;
  if (FEMININE_SUFFIX.test(lemma)) return 'feminine';
  return MASCULINE_SUFFIX.test(lemma) ? 'masculine' : undefined;
}

const AR_VERB_ENDING =
  /(o|[ae][sn]?|[ae]mos|[éó]|aste|aron|[aá][br]a(s|n|mos)?|ar(é|á[sn]?|emos|ía(s|n|mos)?)|ad[oa]s?|(ar|[aá]ndo)(me|te|se|nos|l[aeo]s?)?)$/;

/** Returns the infinitive that word would have as a form of a regular -ar verb. */
export function guessArInfinitive(word: string): string {
  return word.replace(AR_VERB_ENDING, 'ar');
}

export function isConjugatedForm({ suffixFlag }: Derivation): boolean {
  return CONJUGATION_FLAGS.test(suffixFlag);
}

function findNominalLemma(word: string, { stem, stemFlags, suffixFlag }: Derivation): string | undefined {
  if (suffixFlag === PLURAL_FLAG || suffixFlag === FEMININE_FLAG) return stem;
  if (NOUN_DERIVATION_FLAGS.test(suffixFlag) || word.endsWith('ble')) return word;
  return suffixFlag === '' && stemFlags.includes(PLURAL_FLAG) ? word : undefined;
}

/** Guesses the readings of a word that no data file lists, from its ending and its affix flags. */
export function guessReadings(word: string, derivations: Derivation[]): Readings {
  const readings: Readings = {};
  for (const derivation of derivations) {
    const lemma = findNominalLemma(word, derivation);
    if (lemma === undefined) continue;

    const hasFeminine = lemma === derivation.stem && derivation.stemFlags.includes(FEMININE_FLAG);
    const nominal = createNominal(word, hasFeminine ? createParadigm(lemma) : createParadigm(lemma, lemma));
    if (hasFeminine || INVARIANT_ADJECTIVE_SUFFIX.test(lemma)) readings.adjective ??= nominal;
    readings.noun ??= { ...nominal, gender: hasFeminine ? nominal.gender : guessGender(lemma), isPerson: false };
  }
  return readings;
}

const STEM_CHANGES = readTable('tables/derived-stems.tsv', ['derivedEnding', 'baseEnding']);
const BASE_ENDINGS = ['o', 'a', 'e', 'é', ''];
const DIMINUTIVE_INFIX = /e?c$/;
const UNACCENTED_ON_SUFFIX = /on$/;
const DERIVED_ADVERB = /^(.{3,})mente$/;
const PREFIXED_WORD = /^(?:anti|super|mini|ex|mega|hiper|ultra|multi|eco|bio|micro|ciber|neuro)(.{4,})$/;
const GRADED_WORD = /^(.{3,})(ísim|it|ill|az)[oa]s?$/;

/** The words that may underlie a stem before -ito or -ísimo: poqu → poco, cafec → café, felic → feliz. */
function listBaseCandidates(stem: string): string[] {
  const changedStems = STEM_CHANGES.filter(({ derivedEnding }) => stem.endsWith(derivedEnding)).map(
    ({ derivedEnding, baseEnding }) => stem.slice(0, -derivedEnding.length) + baseEnding,
  );
  const shortStem = stem.replace(DIMINUTIVE_INFIX, '');
  const stems = [stem, ...changedStems, shortStem, shortStem.replace(UNACCENTED_ON_SUFFIX, 'ón')];
  return stems.flatMap((baseStem) => BASE_ENDINGS.map((ending) => baseStem + ending));
}

/** Reads the productive forms that no dictionary lists in full: -mente, -ísimo, -ito, -illo, -azo and prefixes. */
export function deriveReadings(word: string, findReadings: (base: string) => Readings): Readings | undefined {
  const [, adverbBase] = DERIVED_ADVERB.exec(word) ?? [];
  if (adverbBase) {
    const { adjective } = findReadings(adverbBase);
    return adjective?.paradigm[1] === adverbBase ? { partOfSpeech: 'adverb' } : undefined;
  }

  const [, prefixBase] = PREFIXED_WORD.exec(word) ?? [];
  const { noun, adjective }: Readings = prefixBase ? findReadings(prefixBase) : {};
  if (word.startsWith('ex') ? noun?.isPerson : (noun ?? adjective)) return { noun, adjective };

  const [, stem, suffix] = GRADED_WORD.exec(word) ?? [];
  if (!stem) return undefined;
  const bases = listBaseCandidates(stem).map(findReadings);
  const nominal = createNominal(word, createParadigm(`${stem}${suffix}o`));
  const baseNoun = suffix === 'ísim' ? undefined : bases.find((base) => base.noun)?.noun;
  if (bases.some((base) => base.adjective)) return { adjective: nominal };
  // The ending of a diminutive does not give its gender: el problemita, la fotito.
  return baseNoun && { noun: { ...nominal, lemma: baseNoun.lemma, gender: undefined, isPerson: baseNoun.isPerson } };
}
