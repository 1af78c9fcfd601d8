import { conjugateVerb, getVerbForms } from '@coach/spanish';
import {
  anyOf,
  findAntecedent,
  findMainVerb,
  findNextClauseVerb,
  findNextToken,
  findPreverbalToken,
  findPreviousToken,
  findSubject,
  followsClauseVerb,
  getLemma,
  getTense,
  hasAttachedPronoun,
  hasNextToken,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isComparativeQue,
  isDelimiter,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isGerund,
  isIn,
  isInfinitive,
  isListSeparator,
  isNoun,
  isPastTense,
  isVerb,
  mayOpenQuestion,
  precedesOwnVerb,
  reconjugateVerb,
  skipBackward,
  substituteVerb,
  type Subject,
  type Token,
} from '../../analysis';
import { CONJUNCTIONS, NOUNS, PREPOSITIONS, PRONOUNS, PUNCTUATION, VERBS } from '../../data/wordClasses';
import { createVerbAgreementFinding } from '../agreement/findings';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** A second subject may share the auxiliary of an earlier infinitive: yo quiero leer y ella dormir. */
function mayOmitAuxiliary({ firstToken, isCoordinated, mayBeCoordinated }: Subject): boolean {
  const continuesSentence = mayBeCoordinated || (isListSeparator(firstToken.previous) && !isCoordinated);
  return continuesSentence && hasPreviousToken(firstToken, isInfinitive);
}

function isFutureVerb(token: Token): boolean {
  return getTense(token) === 'future' || (isFormOf(token, 'ir') && isFollowedBy(token, 'a', isInfinitive));
}

/** A verb with a subject is conjugated: yo trabajar, mi madre cocinar. */
function checkUnconjugatedVerb(verb: Token): Finding | undefined {
  const [reading] = verb.entry.verbs;
  const subject = isInfinitive(verb) && !hasAttachedPronoun(verb) ? findSubject(verb) : undefined;
  const isAgent = subject?.isHuman || (subject && isIn(subject.head, NOUNS.sentient) && !subject.mayBeCoordinated);
  if (!reading || !subject || !isAgent) return undefined;
  // The infinitive may be the topic of a later verb: yo cocinar no sé.
  if (isNoun(subject.firstToken) || precedesOwnVerb(verb)) return undefined;
  const opener = subject.firstToken.previous;
  if (isIn(opener, PUNCTUATION.inverted) || mayOmitAuxiliary(subject)) return undefined;

  // The Portuguese future subjunctive is spelled like the infinitive: cuando yo llegar, voy a llamar.
  const tense = opener.word === 'cuando' && hasNextToken(verb, isFutureVerb) ? 'presentSubjunctive' : 'present';
  const form = reconjugateVerb({ ...reading, tense, person: subject.person }, {});
  return createVerbAgreementFinding(replaceToken(verb, form), subject);
}

/** Whether an infinitive after token may belong to a question or a list of activities that token opens. */
function mayGovernInfinitive(token: Token): boolean {
  return isAnyOf(
    token,
    isInfinitive,
    ':',
    'como',
    PRONOUNS.interrogative,
    PREPOSITIONS.infinitiveListing,
    VERBS.modal,
    VERBS.experiencer,
  );
}

/** Returns the verb of infinitive in the form of model, which is conjugated or a gerund. */
function copyVerbForm(infinitive: Token, model: Token): string | undefined {
  const lemma = getLemma(infinitive);
  return isGerund(model) ? conjugateVerb(lemma)?.gerund[0] : substituteVerb(model, lemma);
}

/** A verb that is coordinated with another takes the same form: cenamos juntos y hablar mucho. */
function checkCoordinatedInfinitive(token: Token): Finding | undefined {
  const conjunction = skipBackward(token, isAdverb);
  if (conjunction.word !== 'y' || !isInfinitive(token) || hasAttachedPronoun(token)) return undefined;
  const verb = findPreviousToken(token, isVerb);
  const mayBeSubject = isFiniteVerb(findNextToken(token, anyOf(isFiniteVerb, CONJUNCTIONS.clausal)));
  if (!isIn(verb, VERBS.activity) || mayBeSubject || hasPreviousToken(token, mayGovernInfinitive)) return undefined;
  return createFinding('coordinatedVerb', replaceToken(token, copyVerbForm(token, verb)), { verb });
}

/** A clause after "cuando" or "mientras" has a conjugated verb, whose subject is usually that of the main verb. */
function checkInfinitiveInTimeClause(verb: Token): Finding | undefined {
  const conjunction = skipBackward(verb, 'no');
  if (!isIn(conjunction, CONJUNCTIONS.temporal) || !isInfinitive(verb) || hasAttachedPronoun(verb)) return undefined;
  // The infinitive may be the subject of the clause: cuando viajar era caro.
  if (mayOpenQuestion(conjunction) || isFiniteVerb(findNextToken(verb, anyOf(isFiniteVerb, isDelimiter))))
    return undefined;
  const mainVerb = findMainVerb(conjunction, verb);
  const isNarrated = getTense(mainVerb) === 'present' || isPastTense(mainVerb);
  if (!isNarrated || isIn(mainVerb, VERBS.experiencer)) return undefined;
  return createFinding('clauseVerb', replaceToken(verb, copyVerbForm(verb, mainVerb)), { previousWord: conjunction });
}

/** Gustar is conjugated after its pronoun: me gustar nadar. */
function checkUnconjugatedGustar(verb: Token): Finding | undefined {
  if (!isInfinitive(verb) || !isIn(verb, VERBS.experiencer) || !isIn(verb.previous, PRONOUNS.dative)) return undefined;
  if (followsClauseVerb(verb)) return undefined;
  const edit = replaceToken(verb, getVerbForms(verb.word, 'present', '3s')[0]);
  return createFinding('clauseVerb', edit, { previousWord: verb.previous });
}

/** A relative clause about people has a conjugated verb: hay estudiantes que correr. */
function checkInfinitiveInRelativeClause(verb: Token): Finding | undefined {
  const antecedent =
    isInfinitive(verb) && isAnyOf(verb, VERBS.objectless, VERBS.intransitive) ? findAntecedent(verb) : undefined;
  if (!antecedent?.isHuman || hasAttachedPronoun(verb) || isComparativeQue(findPreverbalToken(verb))) return undefined;
  if (hasPreviousToken(verb, isInfinitive) || findNextClauseVerb(verb)) return undefined;
  return createVerbAgreementFinding(
    replaceToken(verb, getVerbForms(verb.word, 'present', antecedent.person)[0]),
    antecedent,
  );
}

export const unconjugatedVerbRules: Rule[] = [
  { check: checkUnconjugatedGustar, tags: ['verb'] },
  { check: checkUnconjugatedVerb, tags: ['verb'] },
  { check: checkCoordinatedInfinitive, tags: ['verb'] },
  { check: checkInfinitiveInTimeClause, tags: ['verb'] },
  { check: checkInfinitiveInRelativeClause, tags: ['verb'] },
];
