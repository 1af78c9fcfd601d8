import { removeAccents } from '../text/normalize';
import type { VerbGroup } from '../verbs/endings';

export interface SpellingChange {
  from: string;
  to: string;
}

/** An -ar stem is respelled before e: busqué, llegué, crucé, averigüé. */
const CHANGES_BEFORE_E: SpellingChange[] = [
  { from: 'c', to: 'qu' },
  { from: 'g', to: 'gu' },
  { from: 'z', to: 'c' },
  { from: 'gu', to: 'gü' },
];

/** An -er or -ir stem is respelled before a or o: venzo, cojo, sigo, delinco. */
const CHANGES_BEFORE_A_OR_O: SpellingChange[] = [
  { from: 'c', to: 'z' },
  { from: 'g', to: 'j' },
  { from: 'gu', to: 'g' },
  { from: 'qu', to: 'c' },
];

/** The changes that keep the sound of a stem's last consonant before a vowel unlike that of the infinitive. */
export const CONSONANT_CHANGES: Record<VerbGroup, SpellingChange[]> = {
  ar: CHANGES_BEFORE_E,
  er: CHANGES_BEFORE_A_OR_O,
  ir: CHANGES_BEFORE_A_OR_O,
};

/** An ending that starts with an unstressed i before a vowel. */
const GLIDE_ENDING_PATTERN = /^i[eéó]/;
const GLIDE_ABSORBING_STEM_PATTERN = /(ñ|ll|[iy])$/;
const GLIDE_ABSORBING_STRONG_STEM_PATTERN = /[ju]$/;
const FINAL_STRONG_VOWEL_PATTERN = /[aeo]$/;
const NON_SYLLABIC_STEM_PATTERN = /^(gu|[^aeiouáéíóú]+)[iu]?$/;
const ACCENTED_MONOSYLLABLE_PATTERN = /^(gu|[^aeiouáéíóú]+)[iu]?[áéíó]i?s?$/;

export function respellStem(stem: string, group: VerbGroup): string {
  const change = CONSONANT_CHANGES[group].find(({ from }) => stem.endsWith(from));
  return change ? stem.slice(0, -change.from.length) + change.to : stem;
}

/** The inverse of respellStem for a stem without diacritics: returns stem and each stem that it may derive from. */
export function listSourceStems(stem: string, group: VerbGroup): string[] {
  const sourceStems = [stem];
  for (const { from, to } of CONSONANT_CHANGES[group]) {
    if (stem.endsWith(to)) sourceStems.push(stem.slice(0, -to.length) + from);
  }
  return sourceStems;
}

/** Joins a stem and an ending, respelling an initial i of the ending as the last sound of the stem requires. */
export function joinEnding(stem: string, ending: string): string {
  if (ending[0] !== 'i') return stem + ending;

  const isGlide = GLIDE_ENDING_PATTERN.test(ending);
  // A palatal sound absorbs the glide: gruñó, riendo, huyó.
  if (isGlide && GLIDE_ABSORBING_STEM_PATTERN.test(stem)) return stem + ending.slice(1);
  // After a strong vowel, a glide is spelled y, and a stressed i takes an accent: leyó, leíste.
  if (FINAL_STRONG_VOWEL_PATTERN.test(stem)) return stem + (isGlide ? 'y' : 'í') + ending.slice(1);
  return stem + ending;
}

/** An irregular preterite stem in j or u absorbs the i of -ieron and -iera: dijeron, fuera. */
export function joinStrongEnding(stem: string, ending: string): string {
  const absorbsGlide = GLIDE_ABSORBING_STRONG_STEM_PATTERN.test(stem) && GLIDE_ENDING_PATTERN.test(ending);
  return absorbsGlide ? stem + ending.slice(1) : stem + ending;
}

/** Lists the spellings, accents aside, that ending can have once joined to a stem: -ió, -ó, -yó. */
export function listEndingSpellings(ending: string): string[] {
  return GLIDE_ENDING_PATTERN.test(ending) ? [ending, ending.slice(1), `y${ending.slice(1)}`] : [ending];
}

/** Whether stem adds no syllable to a stressed ending: d-, v-, gui-, hu-. */
export function isNonSyllabicStem(stem: string): boolean {
  return NON_SYLLABIC_STEM_PATTERN.test(stem);
}

/** A monosyllable takes no written accent: vio, dais, guie, hui. */
export function removeMonosyllableAccent(form: string): string {
  return ACCENTED_MONOSYLLABLE_PATTERN.test(form) ? removeAccents(form) : form;
}
