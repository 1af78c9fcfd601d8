import { attachPronouns } from '@coach/spanish';
import {
  ANY_TOKEN,
  anyOf,
  canBeCoreVerb,
  canBeSubjunctive,
  findNextToken,
  findPreviousToken,
  findSubordinator,
  getFiniteReading,
  getInfinitiveForm,
  getPerson,
  getTense,
  hasNextToken,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isClitic,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isGerund,
  isIn,
  isInfinitive,
  isMentionedForm,
  isName,
  isNoun,
  isPlainDeterminer,
  isPrecededBy,
  isPunctuation,
  isSentenceInitial,
  isUnambiguousFiniteVerb,
  isUnambiguousSer,
  isVerb,
  matchBefore,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, CONJUNCTIONS, NOUNS, PREPOSITIONS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { deleteToken, getPhraseText, replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** The words from triggerStart up to verb are those that require the infinitive. */
function requireInfinitive(verb: Token, triggerStart = verb.previous): Finding | undefined {
  const trigger = getPhraseText(triggerStart, verb.previous);
  return createFinding('infinitive', replaceToken(verb, getInfinitiveForm(verb)), { trigger });
}

/** Whether preposition may stand for the English "by", where Spanish has a gerund alone: aprendo por leyendo. */
function mayTranslateBy(preposition: Token): boolean {
  return preposition.word === 'por' && isVerb(skipBackward(preposition, isAdverb));
}

function offerBareGerund(gerund: Token): Finding | undefined {
  const trigger = gerund.previous;
  const edit = replaceTokens(trigger, gerund, `${trigger.word} ${getInfinitiveForm(gerund)}`, [gerund.word]);
  return createFinding('infinitive', edit, { trigger });
}

/** A verb after a preposition is an infinitive: para comiendo, voy a duermo. */
function checkVerbAfterPreposition(verb: Token): Finding | undefined {
  const followsPreposition =
    isIn(verb.previous, PREPOSITIONS.beforeInfinitive) && !isAnyOf(verb.previous, isVerb, isNoun, isName);
  if (!followsPreposition || isAnyOf(verb, VERBS.elapsedTime, isMentionedForm)) return undefined;
  if (!isGerund(verb)) return isUnambiguousFiniteVerb(verb) ? requireInfinitive(verb) : undefined;
  return mayTranslateBy(verb.previous) ? offerBareGerund(verb) : requireInfinitive(verb);
}

/** The "que" after auxiliary may be a relative: el amigo que tengo que vive allí, los hay que cantan. */
function precedesRelativeClause(auxiliary: Token): boolean {
  return auxiliary.word === 'hay'
    ? isIn(auxiliary.previous, PRONOUNS.accusative)
    : isPrecededBy(auxiliary, isNoun, 'que');
}

/** "Tener que" and "hay que" take an infinitive: tengo que voy. */
function checkVerbAfterObligation(verb: Token): Finding | undefined {
  const [auxiliary] = matchBefore(verb, anyOf('tener', 'hay'), 'que');
  if (!auxiliary || !isUnambiguousFiniteVerb(verb) || precedesRelativeClause(auxiliary)) return undefined;
  return requireInfinitive(verb, auxiliary);
}

/** In a transcript, only a verb that copies the person of modal is certainly in its sentence: quiero voy. */
function mayOpenSentence(verb: Token, modal: Token): boolean {
  const copiesModal = verb.entry.verbs.some(({ person, tense }) => person === getPerson(modal) && tense === 'present');
  const givesReason = isIn(modal, VERBS.liking) && isAnyOf(verb, VERBS.stative, 'estar');
  return !copiesModal || givesReason || isIn(modal.previous, ADVERBS.answer);
}

/** A main verb may follow modal (lo que quiero es leer), but not in a question (¿dónde puedo compro?). */
function mayEndSubordinateClause(modal: Token): boolean {
  const subordinator = findSubordinator(modal);
  return subordinator !== undefined && (!isIn(subordinator, PRONOUNS.interrogative) || isUnambiguousSer(modal.next));
}

/** When modal has an object, a gerund after it gives the manner: lo logré estudiando, lo que puedo leyendo. */
function hasOwnObject(modal: Token): boolean {
  return isIn(modal, VERBS.modal) && (isClitic(modal.previous) || isPrecededBy(modal, 'lo', ANY_TOKEN));
}

/** A modal or a verb of liking takes an infinitive: puedo hablo, me gusta leyendo. */
function checkVerbAfterModal(verb: Token, { mode }: RuleContext): Finding | undefined {
  const modal = verb.previous;
  if (!isAnyOf(modal, VERBS.modal, VERBS.liking) || (!isFiniteVerb(modal) && !isGerund(verb))) return undefined;
  if (isGerund(verb)) return hasOwnObject(modal) ? undefined : requireInfinitive(verb);
  const mayBeMainVerb = mayEndSubordinateClause(modal) || (mode === 'speech' && mayOpenSentence(verb, modal));
  return isUnambiguousFiniteVerb(verb) && !mayBeMainVerb ? requireInfinitive(verb) : undefined;
}

/** Returns the first of two words before token that leave it no reading as a noun. */
function findInfinitiveTrigger(token: Token): Token | undefined {
  const { word, previous, next } = token;
  const [obligation] = matchBefore(token, 'tener', 'que');
  if (obligation) return hasPreviousToken(obligation, anyOf(ADVERBS.comparative, 'que'), 4) ? undefined : obligation;
  const [future] = matchBefore(token, 'ir', 'a');
  if (future) return isNoun(next) && !isIn(next, NOUNS.time) && word !== 'casa' ? future : undefined;
  const [experiencer] = matchBefore(token, isClitic, VERBS.liking);
  return experiencer && isAnyOf(next, isNoun, isPlainDeterminer) && !mayEndSubordinateClause(previous)
    ? experiencer
    : undefined;
}

/** A verb form that is also a noun is an infinitive after an auxiliary, when it has an object: voy a compra pan. */
function checkHomographAfterAuxiliary(token: Token): Finding | undefined {
  const triggerStart = canBeCoreVerb(token) ? findInfinitiveTrigger(token) : undefined;
  return triggerStart && requireInfinitive(token, triggerStart);
}

/** Every verb in a list of liked activities is an infinitive: me gusta leer y escribiendo. */
function checkCoordinatedGerund(gerund: Token): Finding | undefined {
  if (!isGerund(gerund) || !isPrecededBy(gerund, anyOf(isVerb, isNoun, isPunctuation), CONJUNCTIONS.listing))
    return undefined;
  // A gerund of manner may be joined to another adverbial: me gusta viajar sin prisa y mirando el paisaje.
  if (hasNextToken(gerund, isFiniteVerb) || hasPreviousToken(gerund, PREPOSITIONS.manner, 4)) return undefined;
  const trigger = findPreviousToken(gerund, (token) => isVerb(token) && !isInfinitive(token));
  if (!isIn(trigger, VERBS.liking) || !isInfinitive(skipForward(trigger, isAdverb))) return undefined;
  return createFinding('infinitive', replaceToken(gerund, getInfinitiveForm(gerund)), { trigger });
}

/** An opening "antes" or "después" with no comma takes "de" and an infinitive: Después comiendo, salgo. */
function checkGerundAfterTimeAdverb(gerund: Token, { mode }: RuleContext): Finding | undefined {
  const [adverb] = matchBefore(gerund, ADVERBS.relativeTime);
  if (mode === 'speech' || !adverb || !isGerund(gerund) || !isSentenceInitial(adverb)) return undefined;
  const edit = replaceToken(gerund, `de ${getInfinitiveForm(gerund)}`);
  return createFinding('infinitive', edit, { trigger: `${adverb.word} de` });
}

/** A modal or an impersonal adjective takes its infinitive with no "que": quiero que aprender. */
function checkQueBeforeInfinitive(conjunction: Token): Finding | undefined {
  const { word, previous: trigger, next: verb } = conjunction;
  if (word !== 'que' || !isInfinitive(verb)) return undefined;
  const followsModal = isIn(trigger, VERBS.modal) && !isFormOf(trigger, 'decidir');
  if (!followsModal && !isPrecededBy(conjunction, 'ser', ADJECTIVES.impersonal)) return undefined;

  // The infinitive may be a term of comparison, or the subject of a later verb: quiero que leer sea fácil.
  const mayBeComparison = hasPreviousToken(conjunction, anyOf(ADVERBS.comparative, 'antes'));
  if (mayBeComparison || canBeSubjunctive(findNextToken(verb, anyOf(isFiniteVerb, CONJUNCTIONS.temporal))))
    return undefined;
  return createFinding('infinitive', deleteToken(conjunction), { trigger });
}

function followsInfinitivePreposition(token: Token): boolean {
  return (
    isPrecededBy(token, 'sin') || isPrecededBy(token, ADVERBS.relativeTime, 'de') || isPrecededBy(token, 'ir', 'a')
  );
}

/** After a preposition, a verb is an infinitive with its pronoun attached: voy a me ducho. */
function checkPronounAndVerbAfterPreposition(verb: Token): Finding | undefined {
  const pronoun = verb.previous;
  const reading = isClitic(pronoun) && isUnambiguousFiniteVerb(verb) ? getFiniteReading(verb) : undefined;
  if (!reading || !followsInfinitivePreposition(pronoun)) return undefined;
  const edit = replaceTokens(pronoun, verb, attachPronouns(reading.infinitive, [pronoun.word]));
  return createFinding('infinitive', edit, { trigger: pronoun.previous });
}

/** What the speaker wants to do is an infinitive, and not a clause: quiero que yo voy, espero puedo. */
function checkClauseWithSameSubject(verb: Token, { mode }: RuleContext): Finding | undefined {
  const mainVerb = skipBackward(verb, 'que', 'yo');
  if (!isIn(mainVerb, VERBS.wishing) || getPerson(mainVerb) !== '1s' || findSubordinator(mainVerb)) return undefined;
  if (getPerson(verb) !== '1s' || getTense(verb) !== 'present' || isFollowedBy(verb, 'a', isInfinitive))
    return undefined;
  if (mode === 'speech' && mainVerb.next.word !== 'que') return undefined;
  return createFinding('infinitive', replaceTokens(mainVerb.next, verb, getInfinitiveForm(verb)), {
    trigger: mainVerb,
  });
}

export const infinitiveRules: Rule[] = [
  { check: checkVerbAfterPreposition, tags: ['verb'] },
  { check: checkVerbAfterObligation, tags: ['verb'] },
  { check: checkVerbAfterModal, tags: ['verb'] },
  { check: checkHomographAfterAuxiliary, tags: ['verb', 'noun'] },
  { check: checkCoordinatedGerund, tags: ['verb'] },
  { check: checkGerundAfterTimeAdverb, tags: ['verb'] },
  { check: checkQueBeforeInfinitive, tags: ['conjunction'] },

  { check: checkPronounAndVerbAfterPreposition, tags: ['verb'] },
  { check: checkClauseWithSameSubject, tags: ['verb'] },
];
