import {
  ANY_TOKEN,
  anyOf,
  areInAgreement,
  canBeAdjective,
  canBeAdjectiveOf,
  canBeCoreVerb,
  canBeFinite,
  canBeParticiple,
  canBeReferent,
  findHeadNoun,
  findNextToken,
  findPhraseEndingAt,
  findSubject,
  getFeatures,
  getLemma,
  getNominal,
  getPerson,
  hasObjectPronoun,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isClauseBoundary,
  isClitic,
  isDeterminer,
  isFeminine,
  isFiniteVerb,
  isFirstToken,
  isFollowedBy,
  isFormOf,
  isIn,
  isInflectionOf,
  isListed,
  isNoun,
  isNumeral,
  isPersonNoun,
  isPlainDeterminer,
  isPlural,
  isPreposition,
  isPronoun,
  isSingular,
  isVerb,
  listPhraseChain,
  matchAfter,
  matchBefore,
  precedesClauseVerb,
  skipBackward,
  skipForward,
  type NounPhrase,
  type Token,
} from '../../analysis';
import { readMap } from '../../data/tables';
import { ADJECTIVES, DETERMINERS, NOUNS, PRONOUNS, VERBS } from '../../data/wordClasses';
import {
  createNominal,
  createParadigm,
  differsInGender,
  inflectNominal,
  MASCULINE_SINGULAR,
} from '../../lexicon/inflection';
import { SUBJECT_PRONOUNS } from '../../lexicon/pronouns';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';
import { createNounController, requireAgreement, requireFeminine } from './findings';

const DETERMINERS_BY_PRONOUN = readMap('tables/pronouns-for-determiners.tsv', 'pronoun', 'determiner');

/** Whether the word after pronoun may be its predicate, its verb or its adjective. */
function mayStandAlone(pronoun: Token): boolean {
  const { word, previous, next } = pronoun;
  // "Lo" goes with any adjective (lo buenas que son), and a neuter with a masculine singular one.
  const isInflected = next.word.endsWith('a') || next.word.endsWith('s');
  if (canBeCoreVerb(next) || (canBeAdjective(next) && (word === 'lo' || !isInflected))) return true;
  // A noun may be the predicate of a neuter: ¿es eso verdad?, llaman a eso amor.
  if (isAnyOf(previous, 'a', 'ser') || hasPreviousToken(pronoun, '¿', 3)) return true;
  // "Por eso" is a connector, unless it precedes a word for a cause: por eso razón.
  if (isIn(pronoun, PRONOUNS.neuter)) return previous.word === 'por' && word === 'eso' && !isIn(next, NOUNS.cause);
  return (canBeFinite(next) && !precedesClauseVerb(next)) || isFollowedBy(pronoun, isPersonNoun, 'que');
}

/** A noun takes a determiner, and not the pronoun that resembles it: esto libro, lo problemas. */
function checkPronounBeforeNoun(pronoun: Token, { lexicon, mode }: RuleContext): Finding | undefined {
  const noun = pronoun.next;
  const lemma = DETERMINERS_BY_PRONOUN.get(pronoun.word);
  const determiner = lemma && mode === 'writing' ? lexicon.getEntry(lemma).determiner : undefined;
  if (!determiner || !isNoun(noun) || !isListed(noun) || !noun.entry.noun?.gender) return undefined;
  const edit = replaceToken(pronoun, inflectNominal(determiner, noun.entry.noun));
  return mayStandAlone(pronoun) ? undefined : createFinding('pronounBeforeNoun', edit, { noun });
}

/** Returns the verb that shows "unos" or "unas" to mean one: es unos de ellos, unas de mis tías vive aquí. */
function findSingularVerb(pronoun: Token): Token | undefined {
  if (!isIn(pronoun, DETERMINERS.indefinite) || !isPlural(pronoun)) return undefined;
  if (isIn(pronoun.previous, VERBS.serSingular)) return pronoun.previous;
  const verb = findNextToken(pronoun, (token) => isFiniteVerb(token) && findSubject(token)?.head === pronoun);
  return getPerson(verb) === '3s' ? verb : undefined;
}

/** Returns the plural noun that pronoun selects from. */
function findGroupNoun(pronoun: Token): Token | undefined {
  const [, determiner] = matchAfter(pronoun, 'de', isDeterminer);
  const head = determiner && findHeadNoun(determiner);
  if (!head || !isPlural(head) || isNoun(pronoun.previous)) return undefined;

  // The phrase may give an origin (una de los años ochenta), an owner (y otro de mis primas) or the topic of a verb.
  const isOrigin = head.word === 'afueras' || (head.word === 'años' && isNumeral(head.next));
  const mayBeOwner = isInflectionOf(pronoun, 'otro') && hasPreviousToken(pronoun, anyOf(isNoun, isVerb));
  const mayBeTopic = pronoun.word === 'mucho' && !isClauseBoundary(pronoun.previous);
  return isOrigin || mayBeOwner || mayBeTopic ? undefined : head;
}

/** A partitive pronoun takes the gender of its group: uno de las casas, mucho de mis amigos. */
function checkPartitive(token: Token): Finding | undefined {
  const pronoun = token.entry.determiner;
  const group = pronoun && DETERMINERS.partitive.has(pronoun.lemma) ? findGroupNoun(token) : undefined;
  if (!pronoun || !group) return undefined;

  // A woman may be one of a mixed group: una de mis hijos.
  const gender = isFeminine(token) && isSingular(token) && isPersonNoun(group) ? undefined : getFeatures(group).gender;
  const singularVerb = findSingularVerb(token);
  const number = pronoun.lemma === 'mucho' ? 'plural' : singularVerb && 'singular';
  const head = singularVerb && !differsInGender(pronoun, getFeatures(group)) ? singularVerb : group;
  return requireAgreement(token, pronoun, { head, gender, number });
}

function findPredicateNoun(copula: Token): Token | undefined {
  const firstToken = skipForward(copula, isAdverb);
  const isNounPhrase = isDeterminer(firstToken)
    ? isPlainDeterminer(firstToken)
    : isPlural(firstToken) && !isPersonNoun(firstToken);
  return isFormOf(copula, 'ser') && isNounPhrase ? findHeadNoun(firstToken) : undefined;
}

/** A demonstrative with no antecedent agrees with its predicate noun: este es mi casa. */
function checkDemonstrativeSubject(pronoun: Token): Finding | undefined {
  if (!isIn(pronoun, DETERMINERS.demonstrative) || !isPronoun(pronoun) || !isClauseBoundary(pronoun.previous))
    return undefined;
  const copula = skipForward(pronoun, isAdverb);
  const head = findPredicateNoun(copula);
  if (!head || hasPreviousToken(pronoun, (token) => canBeReferent(token, getFeatures(pronoun)))) return undefined;

  // The pronoun may refer to people whom the noun only describes: esta es un encanto, estos son mi familia.
  const isGroup = isPlural(pronoun) && getPerson(copula) === '3p' && isSingular(head);
  if (isGroup || isAnyOf(head, NOUNS.evaluative, 'pareja')) return undefined;
  return requireAgreement(pronoun, getNominal(pronoun), createNounController(head));
}

/** Whether the relative after article can only refer to antecedent. "Con la que" may mean "with the one that". */
function refersToAntecedent({ previous: preposition, next: relative }: Token, antecedent: NounPhrase): boolean {
  if (relative.word !== 'que') return true;
  if (preposition.word === 'en') return !isIn(antecedent.head, NOUNS.takingEn);
  if (preposition.word === 'por') return isIn(antecedent.head, NOUNS.cause);
  return preposition.word === 'con' && isFirstToken(antecedent.firstToken) && isPersonNoun(antecedent.head);
}

/** The article of a relative takes the gender of its antecedent: la casa en el que vivo. */
function checkRelativeArticle(article: Token): Finding | undefined {
  if (!isIn(article, DETERMINERS.definite) || !isIn(article.next, PRONOUNS.afterArticle)) return undefined;
  const [antecedentEnd] = matchBefore(article, ANY_TOKEN, isPreposition);
  const antecedent = antecedentEnd && findPhraseEndingAt(antecedentEnd);
  if (!antecedent || !isNoun(antecedent.head) || listPhraseChain(antecedent).length > 1) return undefined;

  const controller = createNounController(antecedent.head);
  const hasOtherAntecedent = hasPreviousToken(
    antecedent.head,
    (token) => isNoun(token) && areInAgreement(article, token),
  );
  if (hasOtherAntecedent || !refersToAntecedent(article, antecedent)) return undefined;
  if (!differsInGender(getFeatures(article), controller)) return undefined;
  return requireAgreement(article, getNominal(article), controller);
}

/** "Cual" takes the number of its article: los cual. */
function checkCual(relative: Token): Finding | undefined {
  const article = relative.previous;
  if (!isAnyOf(relative, 'cual', 'cuales') || !isIn(article, DETERMINERS.definite)) return undefined;
  const controller = { head: article, number: article.entry.determiner?.number };
  return requireAgreement(relative, createNominal(relative.word, createParadigm('cual', 'cual')), controller);
}

/** "Quien" takes the number of its antecedent: las amigas con quien vivo. */
function checkQuien(relative: Token): Finding | undefined {
  const antecedent =
    relative.word === 'quien' ? findPhraseEndingAt(skipBackward(relative, ',', isPreposition)) : undefined;
  if (!antecedent || !isPersonNoun(antecedent.head) || !isPlural(antecedent.head)) return undefined;
  // After a verb, "quien" may have no antecedent: deja a los niños con quien quieras.
  const hasAntecedent = isPreposition(relative.previous)
    ? isFirstToken(antecedent.firstToken)
    : getPerson(skipForward(relative, isClitic, isAdverb)) === '3p';
  if (!hasAntecedent) return undefined;
  return createFinding('agreement.plural', replaceToken(relative, 'quienes'), { controller: antecedent.head });
}

/** An article agrees with the pronoun "otro": los otras. */
function checkArticleBeforeOtro(article: Token): Finding | undefined {
  const pronoun = article.next;
  if (!isIn(article, DETERMINERS.definite) || !isPronoun(pronoun) || getLemma(pronoun) !== 'otro') return undefined;
  return requireAgreement(article, article.entry.determiner, { ...getFeatures(pronoun), head: pronoun });
}

/** "Uno" in a range agrees with the noun after the range: uno o dos semanas. */
function checkUnoInRange(token: Token): Finding | undefined {
  const [, upperBound] = isIn(token, DETERMINERS.masculineOne) ? matchAfter(token, 'o', 'dos') : [];
  const head = upperBound && findHeadNoun(upperBound);
  return head && isFeminine(head) ? requireFeminine(token, 'una', head) : undefined;
}

/** An adjective after the object "algo" is masculine singular: quiero algo bonita. */
function checkAdjectiveAfterAlgo(adjective: Token): Finding | undefined {
  const [verb] = matchBefore(adjective, VERBS.indefiniteObjectTaking, 'algo');
  if (!verb || hasObjectPronoun(verb) || isAnyOf(adjective.next, isDeterminer, isNoun)) return undefined;
  if (canBeParticiple(adjective) || canBeAdjectiveOf(adjective, ADJECTIVES.floating)) return undefined;
  return requireAgreement(adjective, adjective.entry.adjective, { head: adjective.previous, ...MASCULINE_SINGULAR });
}

/** "Mismo" agrees with the subject pronoun that it stresses: ella mismo. */
function checkMismo(token: Token): Finding | undefined {
  const pronoun = isInflectionOf(token, 'mismo') ? SUBJECT_PRONOUNS.get(token.previous.word) : undefined;
  return pronoun && requireAgreement(token, token.entry.adjective, { ...pronoun, head: token.previous });
}

export const pronounAgreementRules: Rule[] = [
  { check: checkPronounBeforeNoun, tags: ['pronoun', 'clitic'] },
  { check: checkPartitive, tags: ['pronoun', 'adverb'] },
  { check: checkDemonstrativeSubject, tags: ['pronoun'] },
  { check: checkRelativeArticle, tags: ['determiner'] },
  { check: checkCual, tags: ['pronoun'] },
  { check: checkQuien, tags: ['pronoun'] },
  { check: checkArticleBeforeOtro, tags: ['determiner'] },
  { check: checkUnoInRange, tags: ['determiner', 'pronoun'] },
  { check: checkAdjectiveAfterAlgo, tags: ['adjective', 'noun'] },
  { check: checkMismo, tags: ['adjective', 'noun'] },
];
