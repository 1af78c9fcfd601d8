import {
  BOUNDARY,
  findPhraseEndingAt,
  findPreviousToken,
  findRunStart,
  getDefiniteArticle,
  getLemma,
  getPerson,
  hasNextToken,
  hasPreposition,
  hasPreviousToken,
  hasTense,
  isAdverb,
  isAnyOf,
  isClitic,
  isFiniteVerb,
  isFirstToken,
  isFollowedBy,
  isGerund,
  isIn,
  isInfinitive,
  isNoun,
  isPersonNoun,
  isPlural,
  isSerOrEstar,
  isSubjectPronoun,
  isUnambiguousFiniteVerb,
  isVerb,
  listTokens,
  matchAfter,
  mayOpenQuestion,
  skipBackward,
  skipForward,
  type NounPhrase,
  type Token,
} from '../../analysis';
import { DETERMINERS, NOUNS, PREPOSITIONS, PRONOUNS, PUNCTUATION, VERBS } from '../../data/wordClasses';
import { CONTRACTIONS } from '../../lexicon/functionWords';
import { isFirstPerson, isThirdPerson } from '../../lexicon/pronouns';
import { findThemeAfter } from '../agreement/gustar';
import { getInlineText, getPhraseText, prependWord, replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** A cleft sentence keeps "quien". With an indefinite focus, it needs the preterite or the future of ser. */
function mayBeCleft(relative: Token, { firstToken, head }: NounPhrase): boolean {
  const copula = findPreviousToken(relative, 'ser');
  const isIndefinite = firstToken === head || isIn(firstToken, DETERMINERS.indefinite);
  const isDescription = isIndefinite && (hasTense(copula, 'present') || hasTense(copula, 'imperfect'));
  return isVerb(copula) && !isDescription;
}

/** A restrictive relative with no preposition is "que": una amiga quien vive en Lima. */
function checkRestrictiveQuien(relative: Token, { mode }: RuleContext): Finding | undefined {
  const isRelative =
    isIn(relative, PRONOUNS.personalRelative) || (isAnyOf(relative, 'quién', 'quiénes') && !mayOpenQuestion(relative));
  // A transcript lacks the comma that would make "quien" correct.
  const phrase = isRelative && mode === 'writing' ? findPhraseEndingAt(relative.previous) : undefined;
  if (!phrase || !isAnyOf(phrase.head, isPersonNoun, 'alguien') || mayBeCleft(relative, phrase)) return undefined;
  // After an indirect object, it may be a question word that lacks its accent: pregunté al niño quien era.
  if (hasPreposition(phrase, PREPOSITIONS.formsOfA) || !isFiniteVerb(skipForward(relative, isClitic, isAdverb)))
    return undefined;
  return createFinding('restrictiveQuien', replaceToken(relative, 'que'), { relative, antecedent: phrase.head });
}

/** A relative whose antecedent is a clause is "lo cual": llovió, cual fue una pena. */
function checkBareCual(relative: Token): Finding | undefined {
  if (relative.word !== 'cual' || relative.previous.word !== ',' || hasNextToken(relative, '?')) return undefined;
  const joinsClauses = hasPreviousToken(relative, isFiniteVerb) && isFiniteVerb(skipForward(relative, isClitic));
  return joinsClauses ? createFinding('bareCual', prependWord('lo', relative)) : undefined;
}

/** A relative that stands for the person who likes something takes "a" and an article: una chica que le gusta leer. */
function checkExperiencerRelative(relative: Token): Finding | undefined {
  const clitic = relative.word === 'que' ? skipForward(relative, 'no') : BOUNDARY;
  const [verb] = isIn(clitic, PRONOUNS.thirdPersonDative) ? matchAfter(clitic, VERBS.liking) : [];
  const antecedent = verb && findThemeAfter(verb) ? findPhraseEndingAt(relative.previous) : undefined;
  if (!verb || !antecedent || !isAnyOf(antecedent.head, isPersonNoun, NOUNS.humanGroup)) return undefined;
  const article = getDefiniteArticle(antecedent.head);
  // After a recipient or another verb, "que" may open a statement: dice a su madre que le gusta leer.
  const isIntroduced = isIn(findPreviousToken(relative, isVerb), VERBS.presentative);
  if (!article || !isIntroduced || hasPreposition(antecedent, PREPOSITIONS.formsOfA)) return undefined;
  const words = [
    article === 'el' ? 'al' : `a ${article}`,
    ...listTokens(relative, clitic.previous).map(getInlineText),
    isPlural(antecedent.head) ? 'les' : 'le',
  ];
  return createFinding('gustarConstruction', replaceTokens(relative, clitic, words.join(' ')), {
    verb: getLemma(verb),
  });
}

/** A relative cannot be omitted, as it is in English: el libro leí es bueno. */
function checkMissingRelative(verb: Token, { mode }: RuleContext): Finding | undefined {
  if (mode === 'speech' || !isUnambiguousFiniteVerb(verb) || !isFirstPerson(getPerson(verb))) return undefined;
  // A verb of belief may be an aside: el libro creo es bueno.
  if (isIn(verb, VERBS.belief)) return undefined;
  const antecedent = findPhraseEndingAt(skipBackward(verb, 'yo', 'nosotros'));
  const mainVerb = skipForward(verb, isAdverb, isGerund, isInfinitive);
  if (!antecedent || !isNoun(antecedent.head) || !isFirstToken(antecedent.firstToken)) return undefined;
  if (isIn(antecedent.head, NOUNS.time) || !isSerOrEstar(mainVerb) || !isThirdPerson(getPerson(mainVerb)))
    return undefined;
  return createFinding('queBeforeVerb', prependWord('que', findRunStart(verb, isSubjectPronoun)), { verb });
}

/** A preposition precedes its relative, and never ends a clause: la casa que vivo en. */
function checkStrandedPreposition(preposition: Token, { mode }: RuleContext): Finding | undefined {
  const { previous: verb, next } = preposition;
  const isStranded = isVerb(verb) && isAnyOf(next, PUNCTUATION.terminal, 'porque', VERBS.serThirdSingular);
  if (mode === 'speech' || !isStranded || isFollowedBy(preposition, '.', '.')) return undefined;
  const relative = skipBackward(verb, isVerb, isClitic, isAdverb, isSubjectPronoun);
  const antecedent = relative.word === 'que' ? findPhraseEndingAt(relative.previous) : undefined;
  const article = antecedent && getDefiniteArticle(antecedent.head);
  if (!article) return undefined;
  const opener = (article === 'el' && CONTRACTIONS.get(preposition.word)) || `${preposition.word} ${article}`;
  const edit = replaceTokens(relative, preposition, `${opener} ${getPhraseText(relative, verb)}`);
  return createFinding('strandedPreposition', edit, { preposition });
}

export const relativeRules: Rule[] = [
  { check: checkRestrictiveQuien, tags: ['pronoun'] },
  { check: checkBareCual, tags: ['pronoun'] },
  { check: checkExperiencerRelative, tags: ['conjunction'] },
  { check: checkMissingRelative, tags: ['verb'] },
  { check: checkStrandedPreposition, tags: ['preposition'] },
];
