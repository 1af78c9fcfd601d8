import { removeAccents } from '@coach/spanish';
import { splitPhrases, type Phrase } from './phrases';
import { isInClass, isPermutation, listVerbReadings } from './words';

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

function listThirdPersonVerbs({ words }: Phrase): string[] {
  const readings = words.flatMap((word) => listVerbReadings(word));
  return readings.some(({ person }) => person?.startsWith('3')) ? readings.map(({ infinitive }) => infinitive) : [];
}

/** Whether phrase can stand on the other side of its verb. An object that is moved forward would need a pronoun. */
function canCrossVerb({ kind, words }: Phrase, movesForward: boolean, verbs: string[]): boolean {
  if (kind === 'adjunct') return !movesForward || !['a', 'al'].includes(words[0] ?? '');
  const hasPostverbalSubject = verbs.some((verb) => isInClass(verb, 'dativeVerbs', 'copulas', 'intransitiveVerbs'));
  return kind === 'nominal' && (!movesForward || hasPostverbalSubject);
}

function isValidOrder(clause: Phrase[], order: Phrase[]): boolean {
  if (clause.every((phrase, index) => phrase === order[index])) return true;
  const verbPhrase = clause.find(({ kind }) => kind === 'verb');
  if (!verbPhrase || !order.every((phrase) => clause.includes(phrase))) return false;

  const verbs = listThirdPersonVerbs(verbPhrase);
  const precedesVerb = (phrases: Phrase[], phrase: Phrase): boolean =>
    phrases.indexOf(phrase) < phrases.indexOf(verbPhrase);
  const findFirstNominal = (phrases: Phrase[]): Phrase | undefined => phrases.find(({ kind }) => kind === 'nominal');
  // Only the two sides of ser can be exchanged, and ser cannot end a clause.
  if (verbs.includes('ser') ? order.at(-1) === verbPhrase : findFirstNominal(clause) !== findFirstNominal(order))
    return false;
  return clause
    .filter((phrase) => precedesVerb(clause, phrase) !== precedesVerb(order, phrase))
    .every((phrase) => canCrossVerb(phrase, precedesVerb(order, phrase), verbs));
}

/** words in the order of answerWords, when that order only moves subjects and adjuncts within their clauses. */
export function reorderPhrases(words: string[], answerWords: string[]): string[][] {
  if (!isPermutation(words, answerWords)) return [];
  const phrases = splitPhrases(words);
  const order = matchPhrases(phrases, answerWords.map(removeAccents));
  if (!order) return [];

  const remainingPhrases = [...order];
  const isValid = splitClauses(phrases).every((clause) =>
    isValidOrder(clause, remainingPhrases.splice(0, clause.length)),
  );
  return isValid ? [order.flatMap((phrase) => phrase.words)] : [];
}
