import { ENDINGS, getVerbGroup, STRONG_ENDINGS } from '../verbs/endings';
import { findIrregularSpans } from '../conjugation/irregularSpans';
import { createParadigms } from '../conjugation/paradigm';
import { CONSONANT_CHANGES, listSourceStems, type SpellingChange } from '../conjugation/spelling';
import { conjugateCandidate } from './analyzeWord';
import { findCandidates, type Candidate } from './candidates';
import { removeAccents } from '../text/normalize';
import type { VerbEntry } from '../verbs/lexicon';

/** The rule that a wrong form breaks. In a stem change, from is the vowel of the infinitive. */
export type Irregularity =
  | { kind: 'spellingChange'; pattern: 'verb.spelling_change'; from: string; to: string }
  | { kind: 'missingStemChange'; pattern: 'verb.stem_change'; from: string; to: string }
  | { kind: 'misappliedStemChange'; pattern: 'verb.stem_change'; from: string; to: string }
  | { kind: 'irregularForm'; pattern: 'verb.irregular' }
  | { kind: 'regularForm'; pattern: 'verb.irregular' };

interface MisderivedForm {
  candidate: Candidate;
  correctForm: string;
  irregularity: Irregularity;
}

/** The changes that joinEnding makes. */
const GLIDE_CHANGES: SpellingChange[] = [
  { from: 'i', to: 'y' },
  { from: 'ñi', to: 'ñ' },
  { from: 'lli', to: 'll' },
];

/** Whether replacing one occurrence of from with to turns source into target. */
function differsByReplacement(source: string, target: string, from: string, to: string): boolean {
  for (let index = source.indexOf(from); index >= 0; index = source.indexOf(from, index + 1)) {
    if (source.slice(0, index) + to + source.slice(index + from.length) === target) return true;
  }
  return false;
}

const RESPELLED_C_PATTERN = /z|qu/g;
const RESPELLED_G_PATTERN = /j|gu(?=e(s|n|mos|is)?$)/g;

/** Removes accents and spelling changes, so that empeze and empiece differ only in the stem vowel. */
function foldSpelling(word: string): string {
  return removeAccents(word).replace(RESPELLED_C_PATTERN, 'c').replace(RESPELLED_G_PATTERN, 'g');
}

function findStemChangeError(entry: VerbEntry, word: string, correctForm: string): Irregularity | undefined {
  const stemChange = entry.models[0]?.stemChange;
  if (!stemChange) return undefined;

  const { from, stressed, raised = stressed } = stemChange;
  const isFixedBy = (typedVowel: string, correctVowel: string): boolean =>
    differsByReplacement(
      foldSpelling(word),
      foldSpelling(correctForm),
      removeAccents(typedVowel),
      removeAccents(correctVowel),
    );

  const pattern = 'verb.stem_change';
  for (const to of [stressed, raised]) {
    if ([from, stressed, raised].some((vowel) => isFixedBy(vowel, to)))
      return { kind: 'missingStemChange', pattern, from, to };
    if (isFixedBy(to, from)) return { kind: 'misappliedStemChange', pattern, from, to };
  }
  return undefined;
}

function isRegularForm({ entry, tense, person }: Candidate, form: string): boolean {
  return tense === 'infinitive' || findIrregularSpans(entry.verb.infinitive, tense, person, form).length === 0;
}

function classifyIrregularity(candidate: Candidate, word: string, correctForm: string): Irregularity {
  const { entry } = candidate;
  const requiredChanges = CONSONANT_CHANGES[getVerbGroup(entry.verb.infinitive)];
  // A change may also be applied where the ending does not require it: cojemos.
  const reversedChanges = requiredChanges.map(({ from, to }) => ({ from: to, to: from }));
  const spellingChange = [...requiredChanges, ...reversedChanges, ...GLIDE_CHANGES].find(({ from, to }) =>
    differsByReplacement(removeAccents(word), removeAccents(correctForm), from, to),
  );
  if (spellingChange) return { kind: 'spellingChange', pattern: 'verb.spelling_change', ...spellingChange };
  const kind = isRegularForm(candidate, correctForm) ? 'regularForm' : 'irregularForm';
  return findStemChangeError(entry, word, correctForm) ?? { kind, pattern: 'verb.irregular' };
}

/** An ending that only other verbs take (habliste, comendo) is a wrong ending, not a missed irregularity. */
function isPlausibleEnding({ entry, tense, ending }: Candidate): boolean {
  const regularEndings = ENDINGS[getVerbGroup(entry.verb.infinitive)];
  if (tense === 'gerund') return ending === regularEndings.gerund;
  if (tense !== 'preterite' && tense !== 'imperfectSubjunctive') return true;

  const strongEndings = entry.models.some((model) => model.preteriteStem) ? STRONG_ENDINGS[tense] : undefined;
  return [...regularEndings.tenses[tense], ...(strongEndings ?? [])].flat().includes(ending);
}

/** Whether a learner would build the candidate's tense on stem: tuví and teneré, but not tendro or tenero. */
function isPlausibleStem(stem: string, { entry, tense }: Candidate): boolean {
  return createParadigms(entry).some(({ group, baseStem, stressedStem, raisedStem, stems }) => {
    const isBuiltOnInfinitive = tense === 'future' || tense === 'conditional';
    const generalStems = isBuiltOnInfinitive
      ? [baseStem + group, stressedStem + group]
      : [baseStem, stressedStem, raisedStem];
    const isNonFinite = tense === 'infinitive' || tense === 'gerund' || tense === 'pastParticiple';
    const plausibleStems = [...generalStems, ...(isNonFinite ? [] : stems[tense])].map(removeAccents);
    return listSourceStems(stem, group).some((sourceStem) => plausibleStems.includes(sourceStem));
  });
}

/** Shorter stems would make verb forms of words such as so and en. */
const MIN_STEM_LENGTH = 2;

/** Finds the cells for which word joins a stem and an ending of the verb, but is not the form, accents aside. */
export function findMisderivedForms(word: string): MisderivedForm[] {
  const unaccentedWord = removeAccents(word);
  return findCandidates(unaccentedWord).flatMap((candidate) => {
    const stem = unaccentedWord.slice(0, unaccentedWord.length - candidate.ending.length);
    if (stem.length < MIN_STEM_LENGTH || !isPlausibleStem(stem, candidate) || !isPlausibleEnding(candidate)) return [];

    const forms = conjugateCandidate(candidate);
    const correctForm = forms.find((form) => form.endsWith(candidate.ending.slice(1))) ?? forms[0];
    if (correctForm === undefined || forms.map(removeAccents).includes(unaccentedWord)) return [];
    return [{ candidate, correctForm, irregularity: classifyIrregularity(candidate, word, correctForm) }];
  });
}
