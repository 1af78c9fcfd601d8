import { attachPronouns, conjugateVerb, getVerbForms } from '@coach/spanish';
import {
  anyOf,
  findNextToken,
  getInfinitiveForm,
  getLemma,
  hasNextToken,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isDelimiter,
  isFiniteVerb,
  isFirstToken,
  isGerund,
  isIn,
  isInfinitive,
  isSentenceInitial,
  listAttachedPronouns,
  skipForward,
  type Token,
} from '../../analysis';
import { CONJUNCTIONS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { SUBJECT_PRONOUNS } from '../../lexicon/pronouns';
import { prependWord, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** A verb as the subject of ser is an infinitive: nadando es divertido. */
function checkGerundSubject(gerund: Token): Finding | undefined {
  if (!isGerund(gerund)) return undefined;
  const opensClause = isSentenceInitial(gerund) || isAnyOf(gerund.previous, 'que', CONJUNCTIONS.contrastOrCause);
  const verb = findNextToken(gerund, anyOf(isFiniteVerb, isDelimiter, 'que', 'como'));
  const hasOtherSubject = isInfinitive(skipForward(verb, isAdverb, isAdjective)) || isIn(verb.next, PRONOUNS.cleft);
  if (!opensClause || !isAnyOf(verb, 'es', 'era') || hasOtherSubject) return undefined;
  return createFinding('gerundSubject', replaceToken(gerund, getInfinitiveForm(gerund)), { verb });
}

/** A progressive auxiliary takes a gerund: estoy estudiar. */
function checkProgressive(verb: Token): Finding | undefined {
  const auxiliary = verb.previous;
  if (!isInfinitive(verb) || !isIn(auxiliary, VERBS.progressive) || isGerund(auxiliary)) return undefined;
  // The infinitive may be the subject: ahora sigue pintar, entre sus planes está viajar.
  if (auxiliary.word === 'sigue' || hasPreviousToken(auxiliary, 'entre')) return undefined;
  const gerund = conjugateVerb(getLemma(verb))?.gerund[0];
  const edit = replaceToken(verb, gerund && attachPronouns(gerund, listAttachedPronouns(verb)));
  return createFinding('progressive', edit, { auxiliary });
}

/** A gerund needs estar to be the main verb: yo estudiando español. */
function checkMissingAuxiliary(gerund: Token): Finding | undefined {
  const subject =
    isGerund(gerund) && isFirstToken(gerund.previous) ? SUBJECT_PRONOUNS.get(gerund.previous.word) : undefined;
  if (!subject || hasNextToken(gerund, anyOf(isFiniteVerb, isGerund, '!'))) return undefined;
  return createFinding('missingEstar', prependWord(getVerbForms('estar', 'present', subject.person)[0], gerund));
}

export const gerundRules: Rule[] = [
  { check: checkGerundSubject, tags: ['verb'] },
  { check: checkProgressive, tags: ['verb'] },
  { check: checkMissingAuxiliary, tags: ['verb'] },
];
