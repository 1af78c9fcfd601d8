import type { MistakePattern } from '@coach/domain';
import { getVerbForms } from '../conjugation/conjugate';
import { analyzeVerbForm } from '../lookup/analyze';
import { formatVerbPhrase, listPronounSplits, parseVerbPhrase, type VerbPhrase } from '../lookup/phrase';
import { removeAccents } from '../text/normalize';
import type { PersonOrVos, Tense, VerbReading } from '../types';
import { SIMPLE_TENSES } from '../verbs/endings';
import { getVerb, parseInfinitive } from '../verbs/lexicon';
import { explainAnswer } from './checkAnswer';
import { findMisderivedForms, type Irregularity } from '../lookup/irregularity';
import { diagnoseSpelling, type SpellingDiagnosis } from './spellingRules';
import { diagnoseStem, type StemDiagnosis } from './stems';

export interface ConjugationPrompt {
  infinitive: string;
  tense: Tense;
  person: PersonOrVos;
}

export type ConjugationDiagnosis = { pattern: MistakePattern } & (
  | Irregularity
  | SpellingDiagnosis
  | StemDiagnosis
  | { kind: 'accent'; accentIndexes: number[]; otherReading?: VerbReading }
  | { kind: 'otherTense'; tense: VerbReading['tense']; person?: PersonOrVos }
  | { kind: 'otherPerson'; person: PersonOrVos }
  | { kind: 'missingPronoun' | 'wrongPronoun' | 'misplacedPronoun'; expectedPronoun: string }
  | { kind: 'unexpectedPronoun' }
  | { kind: 'missingNegation' }
  | { kind: 'wrongAuxiliary'; expectedAuxiliary: string }
  | { kind: 'wrongParticiple'; expectedParticiple: string }
  | { kind: 'unknown' }
);

const UNKNOWN_DIAGNOSIS: ConjugationDiagnosis = { kind: 'unknown', pattern: 'verb.ending' };

function getTensePattern(expectedTense: Tense, actualTense: VerbReading['tense']): MistakePattern {
  const tenses = [expectedTense, actualTense];
  if (tenses.includes('preterite') && tenses.includes('imperfect')) return 'tense.preterite_imperfect';
  if (expectedTense.startsWith('imperative')) return 'imperative';
  if (expectedTense.endsWith('Subjunctive') !== actualTense.endsWith('Subjunctive')) return 'subjunctive';
  return 'tense.choice';
}

/** Leaves out vos unless the prompt asks for it: from other learners, sentate is a missing stem change. */
function listReadings(form: string, prompt: ConjugationPrompt): VerbReading[] {
  return analyzeVerbForm(form, { includeRare: true }).filter(
    ({ infinitive, person }) => infinitive === prompt.infinitive && (person !== 'vos' || prompt.person === 'vos'),
  );
}

/** Explains a correct form of the verb that belongs to another cell, preferring the cell nearest to the prompt. */
function diagnoseOtherCell(readings: VerbReading[], prompt: ConjugationPrompt): ConjugationDiagnosis | undefined {
  // Without its "no", a negative imperative reads as the present subjunctive.
  const tense = prompt.tense === 'imperativeNegative' ? 'presentSubjunctive' : prompt.tense;
  const otherPerson = readings.find((reading) => reading.tense === tense)?.person;
  if (otherPerson) return { kind: 'otherPerson', pattern: 'agreement.subject_verb', person: otherPerson };

  const reading = readings.find(({ person }) => person === prompt.person) ?? readings[0];
  return (
    reading && {
      kind: 'otherTense',
      pattern: getTensePattern(prompt.tense, reading.tense),
      tense: reading.tense,
      person: reading.person,
    }
  );
}

function diagnoseCompoundForm(
  typed: VerbPhrase,
  acceptedPhrases: VerbPhrase[],
  expected: VerbPhrase,
): ConjugationDiagnosis {
  if (acceptedPhrases.some(({ mainWord }) => removeAccents(mainWord) === removeAccents(typed.mainWord))) {
    return { kind: 'wrongAuxiliary', pattern: 'tense.compound', expectedAuxiliary: expected.auxiliary };
  }
  const isRegularized = findMisderivedForms(typed.mainWord).some(
    ({ candidate }) => candidate.tense === 'pastParticiple',
  );
  const pattern = isRegularized ? 'verb.irregular' : 'tense.compound';
  return { kind: 'wrongParticiple', pattern, expectedParticiple: expected.mainWord };
}

function findIrregularity(word: string, { infinitive, tense, person }: ConjugationPrompt): Irregularity | undefined {
  const expectedWords = getVerbForms(infinitive, tense, person).map((form) => parseVerbPhrase(form).mainWord);
  return listPronounSplits(word)
    .flatMap(({ verbWord }) => findMisderivedForms(verbWord))
    .find(
      ({ candidate, correctForm }) =>
        candidate.entry.verb.infinitive === infinitive && expectedWords.includes(correctForm),
    )?.irregularity;
}

/** A spelling change of the verb says more than a general spelling rule, and that more than "irregular". */
function diagnoseSimpleForm(
  word: string,
  expectedWord: string,
  prompt: ConjugationPrompt,
): ConjugationDiagnosis | undefined {
  const irregularity = findIrregularity(word, prompt);
  return irregularity?.kind === 'spellingChange'
    ? irregularity
    : (diagnoseSpelling(word, expectedWord) ?? irregularity);
}

function diagnoseStemOrEnding(word: string, expectedWord: string, prompt: ConjugationPrompt): ConjugationDiagnosis {
  const entry = parseInfinitive(prompt.infinitive)?.entry;
  // The negative imperative, which is the only other one-word tense, has the forms of the present subjunctive.
  const tense = SIMPLE_TENSES.find((simpleTense) => simpleTense === prompt.tense) ?? 'presentSubjunctive';
  return (entry && diagnoseStem(word, expectedWord, { entry, tense, person: prompt.person })) ?? UNKNOWN_DIAGNOSIS;
}

/** Ignores pronouns and negation; prompt.infinitive has no "se". Returns undefined when only accents differ. */
function diagnoseVerbForm(typed: VerbPhrase, prompt: ConjugationPrompt): ConjugationDiagnosis | undefined {
  const formatVerb = (phrase: VerbPhrase): string =>
    formatVerbPhrase({ ...phrase, isNegated: false, leadingPronouns: [] });
  const typedVerb = formatVerb(typed);
  const acceptedPhrases = getVerbForms(prompt.infinitive, prompt.tense, prompt.person).map(parseVerbPhrase);
  const [expected] = acceptedPhrases;
  if (!expected || acceptedPhrases.map(formatVerb).map(removeAccents).includes(removeAccents(typedVerb)))
    return undefined;

  const readings = listReadings(typedVerb, prompt).filter(
    ({ tense }) => !expected.auxiliary || tense !== 'pastParticiple',
  );
  const exactReadings = readings.filter((reading) => reading.isExact);
  const diagnosis =
    diagnoseOtherCell(exactReadings, prompt) ??
    (expected.auxiliary
      ? diagnoseCompoundForm(typed, acceptedPhrases, expected)
      : diagnoseSimpleForm(typed.mainWord, expected.mainWord, prompt)) ??
    diagnoseOtherCell(readings, prompt);
  return diagnosis ?? diagnoseStemOrEnding(typed.mainWord, expected.mainWord, prompt);
}

function diagnosePronouns(
  typed: VerbPhrase,
  expected: VerbPhrase,
  isPositionWrong: boolean,
): ConjugationDiagnosis | undefined {
  const typedPronoun = typed.leadingPronouns.join(' ');
  const expectedPronoun = expected.leadingPronouns.join(' ');
  if (typedPronoun === expectedPronoun) {
    return isPositionWrong ? { kind: 'misplacedPronoun', pattern: 'pronoun.position', expectedPronoun } : undefined;
  }
  if (expectedPronoun === '') return { kind: 'unexpectedPronoun', pattern: 'verb.reflexive' };
  return { kind: typedPronoun === '' ? 'missingPronoun' : 'wrongPronoun', pattern: 'verb.reflexive', expectedPronoun };
}

/** Moves attached pronouns before the verb, so that the verb and the pronouns are judged separately. */
function detachPronouns(phrase: VerbPhrase, prompt: ConjugationPrompt): VerbPhrase {
  const reading = listReadings(phrase.mainWord, prompt).find(({ tense }) => tense !== 'pastParticiple');
  if (reading?.tense !== 'imperativeAffirmative' || !reading.person || reading.pronouns.length === 0) return phrase;

  const [mainWord = ''] = getVerbForms(prompt.infinitive, reading.tense, reading.person);
  return { ...phrase, mainWord, leadingPronouns: [...phrase.leadingPronouns, ...reading.pronouns] };
}

/**
 * Classifies how answer differs from the form of prompt; an error in the verb takes precedence over one in the
 * pronoun. Returns undefined for a correct answer, and throws when the prompt has no form.
 */
export function diagnoseConjugation(answer: string, prompt: ConjugationPrompt): ConjugationDiagnosis | undefined {
  const infinitive = getVerb(prompt.infinitive)?.infinitive;
  const acceptedForms = getVerbForms(prompt.infinitive, prompt.tense, prompt.person);
  if (infinitive === undefined || acceptedForms.length === 0) {
    throw new RangeError(
      `prompt has no form: infinitive ${prompt.infinitive}, tense ${prompt.tense}, person ${prompt.person}`,
    );
  }

  const { result, expected: expectedForm, accentIndexes, otherReading } = explainAnswer(answer, acceptedForms);
  if (result === 'correct') return undefined;
  if (accentIndexes.length > 0) return { kind: 'accent', pattern: 'accent', accentIndexes, otherReading };

  const typedPhrase = parseVerbPhrase(answer);
  const expectedPhrase = parseVerbPhrase(expectedForm);
  const isPositionWrong = typedPhrase.leadingPronouns.length !== expectedPhrase.leadingPronouns.length;
  const barePrompt = { ...prompt, infinitive };
  const typed = detachPronouns(typedPhrase, barePrompt);
  const expected = detachPronouns(expectedPhrase, barePrompt);
  const diagnosis = diagnoseVerbForm(typed, barePrompt) ?? diagnosePronouns(typed, expected, isPositionWrong);
  if (diagnosis) return diagnosis;

  return expected.isNegated && !typed.isNegated
    ? { kind: 'missingNegation', pattern: 'imperative' }
    : UNKNOWN_DIAGNOSIS;
}
