import { removeDuplicates } from '../collections';
import { AUXILIARIES, isCompoundTense } from '../conjugation/auxiliaries';
import { conjugateCell } from '../conjugation/conjugate';
import { ROW_PERSONS } from '../verbs/endings';
import { REFLEXIVE_PRONOUNS } from '../conjugation/pronouns';
import { normalizeWords, removeAccents } from '../text/normalize';
import { PERSONS, TENSES, type VerbReading } from '../types';
import { getVerb } from '../verbs/lexicon';
import { analyzeWord, takesAttachedPronouns, type VerbMatch } from './analyzeWord';
import { formatVerbPhrase, parseVerbPhrase, type VerbPhrase } from './phrase';

export interface AnalyzeOptions {
  /** Off by default, because a rare verb would make a verb form of words such as pero and mía. */
  includeRare?: boolean;
}

const N_IN_LAST_WORD_PATTERN = /n(?=\S{1,20}$)/g;
const TENSE_ORDER: VerbReading['tense'][] = ['infinitive', 'gerund', 'pastParticiple', ...TENSES];

function matchSimpleTense({ isNegated, leadingPronouns, mainWord }: VerbPhrase): VerbMatch[] {
  return analyzeWord(mainWord).flatMap((match) => {
    const { entry, tense, person } = match;
    if (leadingPronouns.length > 0 && (takesAttachedPronouns(tense) || tense === 'pastParticiple')) return [];
    if (!isNegated) return [match];
    if (tense === 'imperativeAffirmative') return [];

    const isAlsoImperative =
      tense === 'presentSubjunctive' &&
      conjugateCell({ entry, isReflexive: false }, 'imperativeNegative', person).length > 0;
    return isAlsoImperative ? [match, { ...match, tense: 'imperativeNegative' }] : [match];
  });
}

/** Each cell of a compound tense, with its auxiliaries written without accents. */
const COMPOUND_CELLS = TENSES.filter(isCompoundTense).flatMap((tense) =>
  PERSONS.map((person, cellIndex) => ({
    tense,
    person,
    auxiliaries: AUXILIARIES[tense][cellIndex]?.map(removeAccents),
  })),
);

function matchCompoundTense({ auxiliary, mainWord }: VerbPhrase): VerbMatch[] {
  const typedAuxiliary = removeAccents(auxiliary);
  const typedForm = `${typedAuxiliary} ${removeAccents(mainWord)}`;
  const cells = COMPOUND_CELLS.filter(({ auxiliaries }) => auxiliaries?.includes(typedAuxiliary));
  if (cells.length === 0) return [];

  const participles = analyzeWord(mainWord).filter((match) => match.tense === 'pastParticiple');
  return participles.flatMap(({ entry }) =>
    cells.flatMap(({ tense, person }) =>
      conjugateCell({ entry, isReflexive: false }, tense, person)
        .filter((form) => removeAccents(form) === typedForm)
        .map((form) => ({ entry, form, tense, person, pronouns: [] })),
    ),
  );
}

/** Reads "haberlo dicho" and "habiendo dicho" as the infinitive and the gerund of decir. */
function matchPerfectNonFinite({ leadingPronouns, auxiliary, mainWord }: VerbPhrase): VerbMatch[] {
  const auxiliaryMatch = analyzeWord(auxiliary).find(
    ({ entry, tense }) => entry.verb.infinitive === 'haber' && (tense === 'infinitive' || tense === 'gerund'),
  );
  if (!auxiliaryMatch || leadingPronouns.length > 0) return [];

  return analyzeWord(mainWord)
    .filter(({ tense, form }) => tense === 'pastParticiple' && form.endsWith('o'))
    .map(({ entry, form }) => ({ ...auxiliaryMatch, entry, form: `${auxiliaryMatch.form} ${form}` }));
}

function compareMatches(left: VerbMatch, right: VerbMatch): number {
  return (
    left.entry.rank - right.entry.rank ||
    TENSE_ORDER.indexOf(left.tense) - TENSE_ORDER.indexOf(right.tense) ||
    ROW_PERSONS.indexOf(left.person ?? '1s') - ROW_PERSONS.indexOf(right.person ?? '1s')
  );
}

/** Returns every reading of a verb form: those whose accents match first, then by the frequency of the verb. */
export function analyzeVerbForm(form: string, { includeRare = false }: AnalyzeOptions = {}): VerbReading[] {
  const phrase = parseVerbPhrase(form);
  const typedForm = formatVerbPhrase(phrase);
  const matches =
    phrase.auxiliary === ''
      ? matchSimpleTense(phrase)
      : [...matchCompoundTense(phrase), ...matchPerfectNonFinite(phrase)];

  const readings = matches
    .filter((match) => includeRare || !match.entry.verb.isRare)
    .sort(compareMatches)
    .map((match): VerbReading => {
      const correctForm = formatVerbPhrase({ ...phrase, auxiliary: '', mainWord: match.form });
      return {
        infinitive: match.entry.verb.infinitive,
        form: correctForm,
        tense: match.tense,
        person: match.person,
        pronouns: [...phrase.leadingPronouns, ...match.pronouns],
        isExact: correctForm === typedForm,
      };
    });
  return [...readings.filter((reading) => reading.isExact), ...readings.filter((reading) => !reading.isExact)];
}

/** Like analyzeVerbForm, but a query with no reading is tried again with ñ in place of each n (enseno). */
export function analyzeSearchQuery(query: string, options?: AnalyzeOptions): VerbReading[] {
  const readings = analyzeVerbForm(query, options);
  if (readings.length > 0) return readings;

  const text = normalizeWords(query);
  return [...text.matchAll(N_IN_LAST_WORD_PATTERN)]
    .flatMap(({ index }) => analyzeVerbForm(`${text.slice(0, index)}ñ${text.slice(index + 1)}`, options))
    .map((reading) => ({ ...reading, isExact: false }));
}

export function hasReflexivePronoun({ person, pronouns }: VerbReading): boolean {
  const reflexivePronouns = person ? [REFLEXIVE_PRONOUNS[person]] : Object.values(REFLEXIVE_PRONOUNS);
  return pronouns.some((pronoun) => reflexivePronouns.includes(pronoun));
}

function isReflexiveReading(reading: VerbReading): boolean {
  return hasReflexivePronoun(reading) || getVerb(reading.infinitive)?.isPronominal === true;
}

/** Returns the infinitives that form may belong to. A reflexive form gives both levantar and levantarse. */
export function findInfinitives(form: string): string[] {
  const infinitives = analyzeSearchQuery(form, { includeRare: true }).flatMap((reading) =>
    isReflexiveReading(reading) ? [reading.infinitive, `${reading.infinitive}se`] : [reading.infinitive],
  );
  return removeDuplicates(infinitives);
}
