import type { Derivation } from '../spelling/hunspell';
import { createWordMap } from '../text/wordLists';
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

/** Bases that lose their accent before a suffix. */
const ACCENTED_BASES = createWordMap('dificil:difícil facil:fácil util:útil debil:débil');

/** The words that may underlie a stem before -ito or -ísimo: poqu → poco, cafec → café, felic → feliz. */
function listBaseCandidates(stem: string): string[] {
  const stems = [
    stem,
    stem.replace(/qu$/, 'c'),
    stem.replace(/gu$/, 'g'),
    stem.replace(/c$/, 'z'),
    ACCENTED_BASES.get(stem) ?? stem,
  ];
  const shortStem = stem.replace(/e?c$/, '');
  return [...stems, shortStem, shortStem.replace(/on$/, 'ón')].flatMap((base) =>
    ['o', 'a', 'e', 'é', ''].map((ending) => base + ending),
  );
}

/** Reads the productive forms that no dictionary lists in full: adverbs, superlatives, diminutives and prefixes. */
export function deriveReadings(word: string, findReadings: (base: string) => Readings): Readings | undefined {
  const [, adverbBase] = /^(.{3,})mente$/.exec(word) ?? [];
  if (adverbBase) {
    const { adjective } = findReadings(adverbBase);
    return adjective?.paradigm[1] === adverbBase ? { wordClass: 'adverb' } : undefined;
  }

  const [, prefixBase] = /^(?:super|mini|ex|mega|hiper|ultra|multi|eco|bio|micro|ciber|neuro)(.{4,})$/.exec(word) ?? [];
  const { noun, adjective } = prefixBase ? findReadings(prefixBase) : ({} as Readings);
  if (word.startsWith('ex') ? noun?.isPerson : (noun ?? adjective)) return { noun, adjective };

  const [, stem, suffix] = /^(.{3,})(ísim|it)[oa]s?$/.exec(word) ?? [];
  if (!stem) return undefined;
  const bases = listBaseCandidates(stem).map(findReadings);
  const nominal = createNominal(word, createParadigm(`${stem}${suffix}o`));
  const baseNoun = suffix === 'it' ? bases.find((base) => base.noun)?.noun : undefined;
  if (bases.some((base) => base.adjective)) return { adjective: nominal };
  // The ending of a diminutive does not give its gender: el problemita, la fotito.
  return baseNoun && { noun: { ...nominal, lemma: baseNoun.lemma, gender: undefined, isPerson: baseNoun.isPerson } };
}
