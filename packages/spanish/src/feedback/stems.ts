import { distance } from 'fastest-levenshtein';
import { createParadigms, listStems, type Paradigm } from '../conjugation/paradigm';
import { removeAccents } from '../text/normalize';
import type { PersonOrVos } from '../types';
import { ROW_PERSONS, type SimpleTense } from '../verbs/endings';
import type { VerbEntry } from '../verbs/lexicon';

/** Why a cell has the stem that it has. */
type StemSource = 'infinitive' | 'future' | 'preterite' | 'firstPerson' | 'change';

export type StemDiagnosis =
  | { kind: 'wrongEnding'; pattern: 'verb.ending' }
  | { kind: 'irregularForm'; pattern: 'verb.irregular' }
  | { kind: 'wrongStem'; pattern: 'verb.irregular' | 'verb.ending'; expectedStem: string; source: StemSource };

const MAX_EDIT_DISTANCE = 2;
const ENDING_START_PATTERN = /^([aeiouy]|$)/;

function findStemSource({ model, group, baseStem }: Paradigm, tense: SimpleTense, stem: string): StemSource {
  if (stem === baseStem || stem === baseStem + group) return 'infinitive';
  if (tense === 'future' || tense === 'conditional') return 'future';
  if (tense === 'preterite' || tense === 'imperfectSubjunctive') return model.preteriteStem ? 'preterite' : 'change';
  return model.subjunctiveStem && tense === 'present' ? 'firstPerson' : 'change';
}

/** Compares typedWord with the stem of one cell. Returns undefined for a word that is no attempt at the verb. */
export function diagnoseStem(
  typedWord: string,
  expectedWord: string,
  { entry, tense, person }: { entry: VerbEntry; tense: SimpleTense; person: PersonOrVos },
): StemDiagnosis | undefined {
  const [paradigm] = createParadigms(entry);
  const expectedStem =
    paradigm?.stems[tense][ROW_PERSONS.indexOf(person)] ?? paradigm?.stems[tense][ROW_PERSONS.indexOf('2s')];
  if (!paradigm || expectedStem === undefined) return undefined;

  const [typed, expected, stem] = [removeAccents(typedWord), removeAccents(expectedWord), removeAccents(expectedStem)];
  const hasCellStem = (word: string): boolean =>
    stem !== '' && word.startsWith(stem) && ENDING_START_PATTERN.test(word.slice(stem.length));
  const hasAnyStem = listStems(paradigm).some((other) => other !== '' && typed.startsWith(removeAccents(other)));
  if (!hasCellStem(expected)) return hasAnyStem ? { kind: 'irregularForm', pattern: 'verb.irregular' } : undefined;
  if (hasCellStem(typed)) return { kind: 'wrongEnding', pattern: 'verb.ending' };

  const source = findStemSource(paradigm, tense, expectedStem);
  const isRegular = source === 'infinitive';
  const isAttempt = hasAnyStem || (!isRegular && distance(typed, expected) <= MAX_EDIT_DISTANCE);
  return isAttempt
    ? { kind: 'wrongStem', pattern: isRegular ? 'verb.ending' : 'verb.irregular', expectedStem, source }
    : undefined;
}
