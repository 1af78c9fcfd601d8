import { getFeminine, removeAccents } from '@coach/spanish';
import spellings from '../../data/lookup/spellings.json';

export type Derivation = 'adverb' | 'superlative' | 'diminutive' | 'former' | 'variant';

export interface BaseCandidate {
  /** May not be a word. The caller looks it up. */
  base: string;
  derivation: Derivation;
}

const ADVERB_PATTERN = /^(.{3,})mente$/;
const SUPERLATIVE_PATTERN = /^(.{2,})ísim[oa]s?$/;
const DIMINUTIVE_PATTERN = /^(.{2,})it([oa])s?$/;
const FORMER_PATTERN = /^ex(.{4,})$/;
const VOWEL_PATTERN = /[aeiou]/g;
const MONOSYLLABLE_PATTERN = /^[^aeiou]*[aeiou]+[^aeiou]*$/;
const DIPHTHONG_STEM_PATTERN = /^[^aeiou]*(ie|ue)[^aeiou]+[oa]$/;

/** The spelling of base before a suffix that starts with e or i: poco gives poqu, and feliz gives felic. */
function getStem(base: string): string {
  return base
    .replace(/gu[oa]$/, 'gü')
    .replace(/c[oa]$/, 'qu')
    .replace(/g[oa]$/, 'gu')
    .replace(/i?[aeo]$/, '')
    .replace(/z$/, 'c');
}

function listSuperlativeStems(base: string): string[] {
  return [/(n|or)$/.test(base) ? `${base}c` : getStem(base.replace(/ble$/, 'bil'))];
}

function listDiminutiveStems(base: string): string[] {
  const stems = /[enr]$/.test(base) ? [`${base}c`, getStem(base)] : [getStem(base)];
  const takesLongSuffix = MONOSYLLABLE_PATTERN.test(base) || DIPHTHONG_STEM_PATTERN.test(base);
  return takesLongSuffix ? [...stems, `${getStem(base)}ec`] : stems;
}

/** A suffix takes the stress, so the base may have had an accent on any vowel. */
function listAccentVariants(word: string): string[] {
  const accentedWords = [...word.matchAll(VOWEL_PATTERN)].map(({ index }) =>
    `${word.slice(0, index + 1)}\u0301${word.slice(index + 1)}`.normalize(),
  );
  return [word, ...accentedWords];
}

/** Guesses bases, and keeps those from which listStems gives stem again, which rejects a misspelling (pocito, poco). */
function listBases(stem: string, vowel: string, listStems: (base: string) => string[]): string[] {
  const roots = [stem, stem.replace(/c$/, ''), stem.replace(/ec$/, '')].flatMap((root) => [
    root.replace(/qu$/, 'c').replace(/gu$/, 'g').replace(/gü$/, 'gu').replace(/bil$/, 'bl'),
    root.replace(/c$/, 'z'),
    root,
  ]);
  const bases = [vowel, '', 'e', `i${vowel}`, 'o', 'a'].flatMap((ending) => roots.map((root) => root + ending));
  return [...new Set(bases)].filter((base) => listStems(base).includes(stem)).flatMap(listAccentVariants);
}

function listVariantBases(form: string): string[] {
  if (spellings.oldSpellings.includes(form)) return [removeAccents(form)];
  return Object.entries(spellings.variantPrefixes)
    .filter(([variantPrefix]) => form.startsWith(variantPrefix))
    .map(([variantPrefix, prefix]) => form.replace(variantPrefix, prefix));
}

/** The words that form could be derived from by rule, the likeliest first. form must be in lower case. */
export function listBaseCandidates(form: string): BaseCandidate[] {
  const [, adjective] = ADVERB_PATTERN.exec(form) ?? [];
  const [, superlativeStem] = SUPERLATIVE_PATTERN.exec(form) ?? [];
  const [, diminutiveStem, vowel = ''] = DIMINUTIVE_PATTERN.exec(form) ?? [];
  const [, title] = FORMER_PATTERN.exec(form) ?? [];
  const basesByDerivation: [Derivation, string[]][] = [
    ['variant', listVariantBases(form)],
    ['adverb', adjective && getFeminine(adjective) === adjective ? [adjective] : []],
    ['superlative', superlativeStem ? listBases(superlativeStem, 'o', listSuperlativeStems) : []],
    ['diminutive', diminutiveStem ? listBases(diminutiveStem, vowel, listDiminutiveStems) : []],
    ['former', title ? [title] : []],
  ];
  return basesByDerivation.flatMap(([derivation, bases]) => bases.map((base) => ({ base, derivation })));
}
