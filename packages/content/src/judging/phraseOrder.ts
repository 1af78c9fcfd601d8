import { removeAccents } from '@coach/spanish';
import grammarWords from '../../data/language/grammarWords.json';
import { precedesPunctuation } from './clauses';
import { splitPhrases, type Phrase } from './phrases';
import {
  isFormOfClass,
  isInClass,
  isOnlyVerb,
  isPermutation,
  listVerbIndexes,
  listVerbReadings,
  type SentenceKey,
} from './words';

/** The order of phrases that spells answerWords, accents aside. */
function matchPhrases(phrases: Phrase[], answerWords: string[]): Phrase[] | undefined {
  if (phrases.length === 0) return answerWords.length === 0 ? [] : undefined;
  const [phrase] = phrases
    .filter(({ words }) => words.every((word, index) => removeAccents(word) === answerWords[index]))
    .sort((a, b) => b.words.length - a.words.length);
  if (!phrase) return undefined;
  const laterPhrases = matchPhrases(
    phrases.filter((candidate) => candidate !== phrase),
    answerWords.slice(phrase.words.length),
  );
  return laterPhrases && [phrase, ...laterPhrases];
}

function splitClauses(phrases: Phrase[]): Phrase[][] {
  const clauses: Phrase[][] = [[]];
  for (const phrase of phrases) {
    const hasVerb = clauses.at(-1)?.some(({ kind }) => kind === 'verb');
    if (phrase.kind === 'conjunction') clauses.push([phrase], []);
    else if (phrase.kind === 'verb' && hasVerb) clauses.push([phrase]);
    else clauses.at(-1)?.push(phrase);
  }
  return clauses;
}

function splitAtPunctuation(words: string[], key: SentenceKey): string[][] {
  const parts: string[][] = [[]];
  for (const word of words) {
    parts.at(-1)?.push(word);
    if (precedesPunctuation(word, key)) parts.push([]);
  }
  return parts;
}

/** The verbs of a third-person phrase that decide whether a noun after it is its subject. An infinitive decides alone. */
function listMainVerbs({ words }: Phrase): string[] {
  const readings = words.flatMap((word) => listVerbReadings(word));
  if (!readings.some(({ person }) => person?.startsWith('3'))) return [];
  const lastReading = readings.findLast(({ tense }) => tense === 'infinitive' || tense === 'gerund');
  return (lastReading ? [lastReading] : readings).map(({ infinitive }) => infinitive);
}

/** The parse has then missed the start of a clause. */
function hasSecondVerb(clause: Phrase[]): boolean {
  return clause.some(
    ({ kind, words }) => kind !== 'verb' && listVerbIndexes(words).some((index) => isOnlyVerb(words[index])),
  );
}

/** Whether phrase can move before its verb. An object would need a pronoun there, and an adjunct must not leave a bare verb last. */
function canPrecedeVerb({ kind, words }: Phrase, verbs: string[], endsWithBareVerb: boolean): boolean {
  const canBeObject = isInClass(words[0], 'objectMarkers') && !verbs.some((verb) => isInClass(verb, 'linkingVerbs'));
  if (kind === 'adjunct') return !endsWithBareVerb && !canBeObject;
  return (
    kind === 'nominal' && verbs.some((verb) => isInClass(verb, 'dativeVerbs', 'linkingVerbs', 'intransitiveVerbs'))
  );
}

/** Whether phrase can move after its verb. "Tiene mi hijo hambre" has the order of a question. */
function canFollowVerb(phrase: Phrase, verbs: string[], order: Phrase[], isQuestion: boolean): boolean {
  if (phrase.kind !== 'nominal') return phrase.kind === 'adjunct';
  const hasQuestionOrder = order[0]?.kind === 'verb' && order.at(-1) !== phrase;
  return isQuestion || !hasQuestionOrder || verbs.some((verb) => isInClass(verb, 'dativeVerbs', 'intransitiveVerbs'));
}

function isValidOrder(clause: Phrase[], order: Phrase[], isQuestion: boolean): boolean {
  if (clause.every((phrase, index) => phrase === order[index])) return true;
  const verbPhrase = clause.find(({ kind }) => kind === 'verb');
  if (!verbPhrase || hasSecondVerb(clause) || !order.every((phrase) => clause.includes(phrase))) return false;

  const verbs = listMainVerbs(verbPhrase);
  const precedesVerb = (phrases: Phrase[], phrase: Phrase): boolean =>
    phrases.indexOf(phrase) < phrases.indexOf(verbPhrase);
  const findFirstNominal = (phrases: Phrase[]): Phrase | undefined => phrases.find(({ kind }) => kind === 'nominal');
  // Only the two sides of ser can be exchanged.
  if (!verbs.includes(grammarWords.be) && findFirstNominal(clause) !== findFirstNominal(order)) return false;

  // A bare noun would become part of a noun phrase that moved before it: "un poco español".
  const absorbsComplement = order.some(
    ({ kind }, index) => kind === 'complement' && order[index - 1]?.kind === 'nominal',
  );
  if (absorbsComplement && !isQuestion) return false;

  const endsWithVerb =
    order.at(-1) === verbPhrase && !verbPhrase.words.some((word) => isInClass(word, 'questionWords'));
  if (endsWithVerb && isFormOfClass(verbPhrase.words.at(-1), 'linkingVerbs')) return false;
  const endsWithBareVerb = endsWithVerb && verbPhrase.words.filter((word) => !isInClass(word, 'clitics')).length === 1;
  if (endsWithBareVerb && order.at(-2)?.kind === 'adjunct' && order.at(-3)?.kind === 'nominal') return false;

  const movedPhrases = clause.filter((phrase) => precedesVerb(clause, phrase) !== precedesVerb(order, phrase));
  // "Nadie" needs "no" when it follows the verb, and excludes it when it precedes the verb.
  if (movedPhrases.some(({ words }) => isInClass(words[0], 'negativeQuantifiers'))) return false;
  return movedPhrases.every((phrase) =>
    precedesVerb(order, phrase)
      ? canPrecedeVerb(phrase, verbs, endsWithBareVerb)
      : canFollowVerb(phrase, verbs, order, isQuestion),
  );
}

/** words in the order of answerWords, when that order only moves subjects and adjuncts within their clauses. */
export function reorderPhrases(words: string[], answerWords: string[], key: SentenceKey): string[][] {
  if (!isPermutation(words, answerWords)) return [];
  const clauses = splitAtPunctuation(words, key).map(splitPhrases).flatMap(splitClauses);
  const order = matchPhrases(clauses.flat(), answerWords.map(removeAccents));
  if (!order) return [];

  const remainingPhrases = [...order];
  const isQuestion = key.english.endsWith('?');
  const isValid = clauses.every((clause) =>
    isValidOrder(clause, remainingPhrases.splice(0, clause.length), isQuestion),
  );
  return isValid ? [order.flatMap((phrase) => phrase.words)] : [];
}
