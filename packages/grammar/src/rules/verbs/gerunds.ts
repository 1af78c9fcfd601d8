import { attachPronouns, conjugateVerb, getVerbForms } from '@coach/spanish';
import {
  anyOf,
  BOUNDARY,
  findNextToken,
  findPreverbalPhrase,
  findSubject,
  getInfinitiveForm,
  getLemma,
  hasNextToken,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isBoundary,
  isDelimiter,
  isFiniteVerb,
  isFormOf,
  isGerund,
  isIn,
  isInfinitive,
  isSentenceInitial,
  isUnambiguousSer,
  listAttachedPronouns,
  matchPhrase,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, CONJUNCTIONS, NOUNS, PHRASES, PRONOUNS, VERBS } from '../../data/wordClasses';
import { SUBJECT_PRONOUNS } from '../../lexicon/pronouns';
import { prependWord, replaceToken, replaceVerb } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** A verb as the subject of ser is an infinitive: nadando es divertido. */
function checkGerundSubject(gerund: Token): Finding | undefined {
  if (!isGerund(gerund) || matchPhrase(gerund, PHRASES.adverbialGerund)) return undefined;
  const opensClause = isSentenceInitial(gerund) || isAnyOf(gerund.previous, 'que', CONJUNCTIONS.contrastOrCause);
  const verb = findNextToken(gerund, anyOf(isFiniteVerb, isDelimiter, 'que', 'como'));
  const hasOtherSubject = isInfinitive(skipForward(verb, isAdverb, isAdjective)) || isIn(verb.next, PRONOUNS.cleft);
  if (!opensClause || !isIn(verb, VERBS.serWithClauseSubject) || hasOtherSubject) return undefined;
  return createFinding('gerundSubject', replaceToken(gerund, getInfinitiveForm(gerund)), { verb });
}

/** A progressive auxiliary takes a gerund: estoy estudiar. */
function checkProgressive(verb: Token): Finding | undefined {
  const auxiliary = verb.previous;
  if (!isInfinitive(verb) || isIn(verb, ADJECTIVES.wellBeing)) return undefined;
  if (!isIn(auxiliary, VERBS.progressive) || isGerund(auxiliary)) return undefined;
  // The infinitive may be the subject: ahora sigue pintar, entre sus planes está viajar.
  if (auxiliary.word === 'sigue' || hasPreviousToken(auxiliary, 'entre')) return undefined;
  // A state has no progressive, so the wrong word is the auxiliary: estoy tener quince años.
  if (isIn(verb, VERBS.stative) && isFormOf(auxiliary, 'estar')) return undefined;
  // An aim is identified with ser: mi sueño está viajar.
  if (isIn(findSubject(auxiliary)?.head ?? BOUNDARY, NOUNS.pursuit))
    return createFinding('identity', replaceVerb(auxiliary, 'ser'), { identity: verb });

  const gerund = conjugateVerb(getLemma(verb))?.gerund[0];
  const edit = replaceToken(verb, gerund && attachPronouns(gerund, listAttachedPronouns(verb)));
  return createFinding('progressive', edit, { auxiliary });
}

/** A gerund needs estar to be the main verb: yo estudiando español. */
function checkMissingAuxiliary(gerund: Token): Finding | undefined {
  const opensSentence = isBoundary(skipBackward(gerund.previous, isAdverb, ','));
  const subject = isGerund(gerund) && opensSentence ? SUBJECT_PRONOUNS.get(gerund.previous.word) : undefined;
  if (!subject || hasNextToken(gerund, anyOf(isFiniteVerb, isGerund, '!'))) return undefined;
  const tense = hasPreviousToken(gerund, ADVERBS.pastDay) ? 'imperfect' : 'present';
  return createFinding('missingEstar', prependWord(getVerbForms('estar', tense, subject.person)[0], gerund));
}

/** An activity that a noun names is an infinitive: mi pasatiempo es nadando. */
function checkGerundPredicate(gerund: Token): Finding | undefined {
  const copula = gerund.previous;
  const subject = isGerund(gerund) && isUnambiguousSer(copula) ? findPreverbalPhrase(copula) : undefined;
  if (!subject || !isIn(subject.head, NOUNS.pursuit)) return undefined;
  return createFinding('infinitive', replaceToken(gerund, getInfinitiveForm(gerund)), { trigger: copula });
}

export const gerundRules: Rule[] = [
  { check: checkGerundSubject, tags: ['verb'] },
  { check: checkProgressive, tags: ['verb'] },
  { check: checkMissingAuxiliary, tags: ['verb'] },
  { check: checkGerundPredicate, tags: ['verb'] },
];
