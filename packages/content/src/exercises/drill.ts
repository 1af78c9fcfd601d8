import type { Level, MistakePattern, Variety } from '@coach/domain';
import {
  findIrregularSpans,
  getDictionaryForm,
  getVerb,
  getVerbForms,
  getVerbMeaning,
  isDrillable,
  listVerbs,
  PERSONS,
  type ConjugationPrompt,
  type PersonOrVos,
  type Tense,
} from '@coach/spanish';
import subjects from '../../data/language/subjects.json';
import wordClasses from '../../data/language/wordClasses.json';
import { shuffleList } from '../random';
import { OPTION_COUNT, type ChoiceExercise, type ExerciseContext, type TypedExercise } from './exercise';

export const VERB_SETS = ['frequent', 'regular', 'irregular'] as const;
export type VerbSet = (typeof VERB_SETS)[number];

export const LEVEL_TENSES: Record<Level, Tense[]> = {
  A1: ['present'],
  A2: ['present', 'preterite', 'imperfect'],
  B1: ['preterite', 'imperfect', 'future', 'conditional', 'presentSubjunctive'],
  B2: ['preterite', 'conditional', 'presentSubjunctive', 'imperfectSubjunctive'],
};

const VERB_SET_SIZE = 100;

interface DrillOptions {
  infinitives: string[];
  tenses: readonly Tense[];
  showsVos: boolean;
  exerciseCount: number;
}

export function getSubject(person: PersonOrVos, tense: string): string {
  return subjects[tense.startsWith('imperative') ? 'command' : 'statement'][person];
}

export function listVerbSet(verbSet: VerbSet): string[] {
  return listVerbs()
    .filter((verb) => isDrillable(verb) && verb.infinitive !== 'haber')
    .filter((verb) => verbSet === 'frequent' || verb.isIrregular === (verbSet === 'irregular'))
    .slice(0, VERB_SET_SIZE)
    .map(getDictionaryForm);
}

/** The pattern that a correct answer counts toward. An incorrect one counts toward that of its diagnosis. */
function getTrainedPattern({ infinitive, tense, person }: ConjugationPrompt, form: string): MistakePattern {
  if (/Perfect|pluperfect/.test(tense)) return 'tense.compound';
  if (tense.startsWith('imperative')) return 'imperative';
  if (tense.endsWith('Subjunctive')) return 'subjunctive';
  if (infinitive.endsWith('se')) return 'verb.reflexive';
  return findIrregularSpans(infinitive, tense, person, form).length > 0 ? 'verb.irregular' : 'verb.ending';
}

/** The persons that a learner sees in tables and drills. Latin America has no vosotros. */
export function listPersons({ showsVos, variety }: { showsVos: boolean; variety?: Variety }): PersonOrVos[] {
  return PERSONS.flatMap((person): PersonOrVos[] => {
    if (person === '2s' && showsVos) return [person, 'vos'];
    return person === '2p' && variety === 'latinAmerica' ? [] : [person];
  });
}

function listPrompts(
  infinitive: string,
  { tenses, showsVos }: DrillOptions,
  { variety }: ExerciseContext,
): ConjugationPrompt[] {
  const persons = listPersons({ showsVos, variety });
  return tenses
    .filter((tense) => !(tense.startsWith('imperative') && wordClasses.verbsWithoutCommands.includes(infinitive)))
    .flatMap((tense) => persons.map((person) => ({ infinitive, tense, person })))
    .filter(({ tense, person }) => getVerbForms(infinitive, tense, person).length > 0);
}

function createConjugationExercise(conjugation: ConjugationPrompt, { lang }: ExerciseContext): TypedExercise {
  const { infinitive, tense, person } = conjugation;
  const acceptedAnswers = getVerbForms(infinitive, tense, person);
  const [form = ''] = acceptedAnswers;
  return {
    kind: 'typed',
    instruction: 'conjugate',
    spanishPrompt: infinitive,
    translatedPrompt: getVerbMeaning(infinitive, lang),
    conjugation,
    acceptedAnswers,
    solution: { es: form },
    pattern: getTrainedPattern(conjugation, form),
  };
}

/** Spreads the exercises evenly over the verbs and repeats no cell. Verbs that must not be drilled are left out. */
export function buildDrill(options: DrillOptions, context: ExerciseContext): TypedExercise[] {
  const drillableInfinitives = [...new Set(options.infinitives)].filter((infinitive) => {
    const verb = getVerb(infinitive);
    return verb && isDrillable(verb);
  });
  const infinitives = shuffleList(drillableInfinitives, context.random).slice(0, 2 * options.exerciseCount);
  const countPerVerb = Math.ceil(options.exerciseCount / infinitives.length);
  const prompts = infinitives.flatMap((infinitive) =>
    shuffleList(listPrompts(infinitive, options, context), context.random).slice(0, countPerVerb),
  );
  return shuffleList(prompts, context.random)
    .slice(0, options.exerciseCount)
    .map((prompt) => createConjugationExercise(prompt, context));
}

/** Asks for one cell. The distractors are other persons of the tense that are not also correct. */
export function createConjugationChoice(
  infinitive: string,
  tenses: Tense[],
  context: ExerciseContext,
): ChoiceExercise | undefined {
  const [exercise] = buildDrill({ infinitives: [infinitive], tenses, showsVos: false, exerciseCount: 1 }, context);
  if (!exercise?.conjugation) return undefined;

  const { acceptedAnswers, ...prompt } = exercise;
  const { tense } = exercise.conjugation;
  const otherForms = listPersons({ ...context, showsVos: false }).flatMap(
    (person) => getVerbForms(infinitive, tense, person)[0] ?? [],
  );
  const distractors = shuffleList([...new Set(otherForms)], context.random).filter(
    (form) => !acceptedAnswers.includes(form),
  );
  const answer = exercise.solution.es;
  return {
    ...prompt,
    kind: 'choice',
    instruction: 'conjugate',
    answer,
    options: shuffleList([answer, ...distractors.slice(0, OPTION_COUNT - 1)], context.random),
    hasSpanishOptions: true,
  };
}
