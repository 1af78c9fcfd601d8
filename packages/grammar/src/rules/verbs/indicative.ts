import type { PersonOrVos, Tense } from '@coach/spanish';
import {
  anyOf,
  findNextClauseVerb,
  findPreviousToken,
  findRunStart,
  findSubject,
  getFiniteReading,
  getTense,
  hasNextToken,
  hasPerson,
  hasPreviousToken,
  hasTense,
  isAdverb,
  isAnyOf,
  isBoundary,
  isDerivedAdverb,
  isFiniteVerb,
  isFirstToken,
  isIn,
  isLikelySubjunctive,
  isNoun,
  isPerfectParticiple,
  isSubjectPronoun,
  isVerb,
  listTokens,
  reconjugateVerb,
  skipBackward,
  type FiniteReading,
  type Subject,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, MARKERS, NOUNS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { hasSameLetters } from '../../text/orthography';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** The indicative tenses that a learner may mean by each subjunctive, the likeliest first. */
const INDICATIVE_TENSES: Partial<Record<Tense, Tense[]>> = {
  presentSubjunctive: ['present'],
  imperfectSubjunctive: ['imperfect', 'conditional'],
};

/** The first and the third person share their subjunctive, so with no subject either may be meant. */
function listPersons(verb: Token, reading: FiniteReading): PersonOrVos[] {
  const subject = findSubject(verb);
  const mayBeSpeaker = !subject && hasPerson(verb, '1s') && verb.previous.word !== 'se';
  return mayBeSpeaker ? ['3s', '1s'] : [subject?.person ?? reading.person];
}

/** A future or a preterite that differs from verb only in its accent is offered first: llegaran, llegarán. */
function requireIndicative(verb: Token): Finding | undefined {
  const reading = getFiniteReading(verb);
  const tenses = reading && INDICATIVE_TENSES[reading.tense];
  if (!reading || !tenses || hasTense(verb, 'present') || isIn(verb, VERBS.independentSubjunctive)) return undefined;
  // A repeated subjunctive is a concession: tengas la edad que tengas.
  if (isIn(verb.next, MARKERS.afterIndependentSubjunctive) || hasNextToken(verb, verb.word, 4)) return undefined;

  const listForms = (formTenses: Tense[]): string[] =>
    listPersons(verb, reading).flatMap((person) =>
      formTenses.flatMap((tense) => reconjugateVerb(reading, { tense, person }) ?? []),
    );
  const homographs = listForms(['future', 'preterite']).filter((form) => hasSameLetters(form, verb.word));
  const [form, ...alternatives] = new Set([...homographs, ...listForms(tenses)]);
  const isExistential = form === 'ha' && !isPerfectParticiple(verb.next);
  return createFinding(
    'mainClauseSubjunctive',
    isExistential ? replaceToken(verb, 'hay') : replaceToken(verb, form, alternatives),
  );
}

/** Whether the clause at firstToken depends on nothing: it opens the sentence, or follows an opening time clause. */
function opensMainClause(firstToken: Token): boolean {
  const opener = skipBackward(firstToken, isAdverb);
  if (opener.word !== ',') return isAnyOf(opener, isBoundary, 'pero');
  const isSubordinator = anyOf(MARKERS.subjunctiveLicensor, 'si');
  const subordinator = findPreviousToken(opener, isSubordinator);
  return isBoundary(subordinator)
    ? !hasPreviousToken(opener, isVerb)
    : subordinator.word === 'cuando' && isFirstToken(subordinator);
}

/** A wish or an instruction may have a subject and no "que": los interesados pasen por aquí. */
function mayBeCommand(verb: Token, { firstToken, head, isHuman }: Subject): boolean {
  if (getTense(verb) !== 'presentSubjunctive') return false;
  if (isSubjectPronoun(head)) return isIn(head, PRONOUNS.commandSubject);
  return !isIn(firstToken, DETERMINERS.possessive) || !(isHuman || isIn(head, NOUNS.sentient));
}

/** A main clause that cannot be a command takes the indicative: mi madre trabaje mucho. */
function checkMainClauseSubjunctive(verb: Token): Finding | undefined {
  const subject = isLikelySubjunctive(verb) ? findSubject(verb) : undefined;
  if (!subject || isNoun(subject.firstToken) || mayBeCommand(verb, subject)) return undefined;
  const clauseStart = findRunStart(subject.firstToken, isAdverb);
  const isLicensed = listTokens(clauseStart, verb).some(anyOf(MARKERS.subjunctiveLicensor));
  return !isLicensed && opensMainClause(subject.firstToken) ? requireIndicative(verb) : undefined;
}

/** After an effort, a feeling or a doubt, or before its main clause, "porque" may take the subjunctive. */
function statesCause(conjunction: Token): boolean {
  const allowsSubjunctive = anyOf(VERBS.striving, ADJECTIVES.emotion, MARKERS.conjecture);
  return hasPreviousToken(conjunction, isFiniteVerb) && !hasPreviousToken(conjunction, allowsSubjunctive);
}

/** Whether conjunction opens a belief, a certainty or a cause that nothing earlier denies or questions. */
function opensAssertion(conjunction: Token): boolean {
  const { word, previous } = conjunction;
  const isCertainty = isIn(previous, ADJECTIVES.certainty) && skipBackward(previous, 'muy').word === 'es';
  const isAssertion =
    word === 'que' ? isCertainty || isIn(previous, VERBS.ownBelief) : word === 'porque' && statesCause(conjunction);
  return (
    isAssertion &&
    !hasPreviousToken(conjunction, anyOf(MARKERS.negativeLicensor, isDerivedAdverb, ADVERBS.only, 'menos'))
  );
}

/** What the speaker holds true takes the indicative: creo que sea fácil, porque ellos sean amables. */
function checkAssertedClause(conjunction: Token): Finding | undefined {
  const verb = opensAssertion(conjunction) ? findNextClauseVerb(conjunction) : undefined;
  const isLicensed = verb && listTokens(conjunction.next, verb).some(anyOf(MARKERS.subjunctiveLicensor));
  return verb && !isLicensed ? requireIndicative(verb) : undefined;
}

export const indicativeRules: Rule[] = [
  { check: checkMainClauseSubjunctive, tags: ['verb'] },
  { check: checkAssertedClause, tags: ['conjunction'] },
];
