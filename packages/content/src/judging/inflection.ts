import {
  attachPronouns,
  conjugateVerb,
  getFeminine,
  getPlural,
  getVerb,
  getVerbForms,
  REFLEXIVE_PRONOUNS,
  type VerbReading,
} from '@coach/spanish';
import { followsNounSubject } from './subjects';
import { isInClass, listFiniteReadings, listVerbReadings } from './words';

type VerbCell = Pick<VerbReading, 'infinitive' | 'tense' | 'person'>;

type Inflection = (lemma: string) => string;

const MASCULINE_INFLECTIONS: Inflection[] = [String, getPlural];
const FEMININE_INFLECTIONS: Inflection[] = [getFeminine, (lemma) => getPlural(getFeminine(lemma))];
/** In the order to try, which decides for an adjective with one form for both genders. */
const NOMINAL_INFLECTIONS = {
  fixed: MASCULINE_INFLECTIONS,
  m: [...MASCULINE_INFLECTIONS, ...FEMININE_INFLECTIONS],
  f: [...FEMININE_INFLECTIONS, ...MASCULINE_INFLECTIONS],
};

/** The usual form of a cell, without pronouns. It is empty when the verb lacks the cell. */
export function getBareForm({ infinitive, tense, person }: VerbCell): string {
  if (tense === 'infinitive') return infinitive;
  if (tense === 'gerund' || tense === 'pastParticiple') return conjugateVerb(infinitive)?.[tense][0] ?? '';
  return getVerbForms(infinitive, tense, person ?? '3s')[0] ?? '';
}

/** Decides between the readings of an ambiguous form. */
interface InflectionContext {
  gender?: keyof typeof NOMINAL_INFLECTIONS;
  /** A verb is then read as a tú imperative where it can be one. */
  isClauseInitial?: boolean;
}

function isTuImperative({ tense, person }: VerbReading): boolean {
  return tense === 'imperativeAffirmative' && person === '2s';
}

/** The form of targetLemma that corresponds to word as a form of sourceLemma. Undefined when it is not one. */
export function inflectLike(
  word: string,
  sourceLemma: string,
  targetLemma: string,
  { gender = 'm', isClauseInitial = false }: InflectionContext = {},
): string | undefined {
  const [sourceVerb, targetVerb] = [getVerb(sourceLemma), getVerb(targetLemma)];
  if (!sourceVerb || !targetVerb) {
    return NOMINAL_INFLECTIONS[gender].find((inflect) => inflect(sourceLemma) === word)?.(targetLemma);
  }

  const readings = listVerbReadings(word).filter(({ infinitive }) => infinitive === sourceVerb.infinitive);
  const reading = (isClauseInitial && readings.find(isTuImperative)) || readings[0];
  // A participle that agrees with a noun is an adjective.
  if (reading?.tense === 'pastParticiple' && !word.endsWith('o')) return undefined;
  if (!reading || sourceLemma.endsWith('se') !== targetLemma.endsWith('se')) return undefined;
  const form = getBareForm({ ...reading, infinitive: targetVerb.infinitive });
  return form ? attachPronouns(form, reading.pronouns, reading.person) : undefined;
}

/** Like inflectLike for the verb at index, when only targetLemma is pronominal: "van" becomes "se van". */
export function inflectAsPronominal(
  words: string[],
  index: number,
  sourceLemma: string,
  targetLemma: string,
): string | undefined {
  const infinitive = targetLemma.endsWith('se') && getVerb(targetLemma)?.infinitive;
  const readings = listVerbReadings(words[index]).filter((candidate) => candidate.infinitive === sourceLemma);
  // "Estaba" is of yo, unless a noun is its subject.
  const reading = readings.find(({ person }) => person === '3s' && followsNounSubject(words, index)) ?? readings[0];
  const hasPronoun = isInClass(words[index - 1], 'clitics') || Boolean(reading?.pronouns.length);
  if (!infinitive || !reading || hasPronoun || reading.tense === 'pastParticiple') return undefined;

  const form = getBareForm({ ...reading, infinitive });
  if (reading.person && reading.tense !== 'imperativeAffirmative')
    return `${REFLEXIVE_PRONOUNS[reading.person]} ${form}`;
  const subjectReadings = words
    .slice(0, index + 1)
    .flatMap((_, wordIndex) => listFiniteReadings(words, wordIndex).slice(0, 1));
  return attachPronouns(form, [REFLEXIVE_PRONOUNS[subjectReadings.at(-1)?.person ?? '3s']], reading.person);
}

/** The words of a headword after form, its inflected first word. An adjective takes its number: "están apurados". */
export function inflectTail(form: string, [firstWord = '', ...tailWords]: string[]): string[] {
  const isPlural = getVerb(firstWord)
    ? listVerbReadings(form.split(' ').at(-1))[0]?.person?.endsWith('p')
    : form !== firstWord && form === getPlural(firstWord);
  return tailWords.map((word) => (isPlural && isInClass(word, 'headwordAdjectives') ? getPlural(word) : word));
}
