import {
  anyOf,
  areInAgreement,
  canBeAdjective,
  findController,
  findHeadNoun,
  findNextClauseVerb,
  findPhraseStart,
  findPreposition,
  getFeatures,
  getNominal,
  hasNaturalGender,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isCoordinator,
  isCourseName,
  isDeterminer,
  isFeminine,
  isFollowedBy,
  isFormOf,
  isIn,
  isInflectionOf,
  isListSeparator,
  isName,
  isNoun,
  isPersonNoun,
  isPlural,
  isSentenceEnd,
  isSubjectPronoun,
  listTokens,
  matchAfter,
  matchBefore,
  skipBackward,
  type Controller,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, CONJUNCTIONS, DETERMINERS, NOUNS, PREPOSITIONS } from '../../data/wordClasses';
import { SHORT_FORMS } from '../../lexicon/functionWords';
import { agreesWith, inflectNominal, inflectsForGender } from '../../lexicon/inflection';
import { getInlineText } from '../edits';
import type { Finding, Rule } from '../rule';
import { requireAgreement } from './findings';

/** Returns the form of ser that has noun as its predicate, or as one of a list of them: es actriz y escritora. */
function findCopulaOfNoun(noun: Token): Token | undefined {
  const firstToken = findPhraseStart(noun);
  // After a comma with no "y" to follow, the noun may address the listener: es médica, hijo.
  const mayBeVocative = firstToken.previous.word === ',' && !isCoordinator(noun.next);
  if (mayBeVocative || findPreposition({ head: noun, firstToken })) return undefined;

  const isSeparator = anyOf(',', CONJUNCTIONS.listing);
  const isListItem = isSeparator(noun.previous) && !isName(noun.next) && !findNextClauseVerb(noun);
  const verb = isListItem
    ? skipBackward(noun, isSeparator, isPersonNoun, DETERMINERS.indefiniteSingular)
    : skipBackward(firstToken, isAdverb);
  return isFormOf(verb, 'ser') ? verb : undefined;
}

/** Returns the verb that gives noun as a role of its subject: es actriz, trabaja como guía, se convirtió en jefa. */
function findRoleVerb(noun: Token): Token | undefined {
  const [verb] = matchBefore(findPhraseStart(noun), 'convertir', 'en');
  if (!verb) return matchBefore(noun, 'trabajar', 'como')[0] ?? findCopulaOfNoun(noun);
  const isPronominal = verb.previous.word === 'se' || verb.word === 'convertirse';
  return isPronominal && !isIn(noun, NOUNS.child) ? verb : undefined;
}

/** Returns the subject of verb, with its gender only where that is the person's own. */
function findPersonSubject(verb: Token | undefined): Controller | undefined {
  const subject = verb && findController(verb);
  if (!subject) return undefined;
  const showsOwnGender =
    isAnyOf(subject.head, isSubjectPronoun, isName, hasNaturalGender) && !subject.coordinationStart;
  return showsOwnGender ? subject : { ...subject, gender: undefined };
}

/** A masculine role may cover both sexes until a feminine phrase identifies its holder: el ganador fue una turista. */
function identifiesWoman(noun: Token, { head }: Controller): boolean {
  const determiner = findPhraseStart(noun);
  const isGenericRole = isNoun(head) && !isIn(head, NOUNS.sexSpecific);
  return (
    isGenericRole && isDeterminer(determiner) && [determiner, noun].some(isFeminine) && areInAgreement(determiner, noun)
  );
}

/** A noun for a role agrees with the subject: mi hermana es abogado, ellos son estudiante. */
function checkPredicateNoun(token: Token): Finding | undefined {
  const noun = isPersonNoun(token) && token.word !== 'pareja' ? token.entry.noun : undefined;
  const subject = noun && findPersonSubject(findRoleVerb(token));
  if (!noun || !subject || identifiesWoman(token, subject)) return undefined;

  // Each item of a list may describe one member of a plural subject: son madre e hijo.
  const hasPluralSubject = subject.number === 'plural';
  if (hasPluralSubject && (isListSeparator(token.previous) || isListSeparator(token.next))) return undefined;
  const gender = inflectsForGender(noun) ? subject.gender : undefined;
  const number = hasPluralSubject && findPhraseStart(token) === token ? 'plural' : undefined;
  return requireAgreement(token, noun, { head: subject.head, gender, number });
}

/** The group gives the gender, and not the subject: ella es el menor de mis problemas. */
function precedesGroup(token: Token): boolean {
  return canBeAdjective(token) && isFollowedBy(token, 'de', isPlural);
}

/** The modifier of a role noun with either gender takes that of the subject: ella es un cantante. */
function checkPredicateModifier(modifier: Token): Finding | undefined {
  const head = findHeadNoun(modifier);
  if (!head || head === modifier || !hasNaturalGender(head) || getFeatures(head).gender) return undefined;
  // The masculine of a superlative may cover both sexes: ella es el mejor piloto.
  if ((head.previous.word === 'mejor' && head.word.endsWith('o')) || precedesGroup(head)) return undefined;
  const subject = findPersonSubject(findRoleVerb(head));
  if (!subject || identifiesWoman(head, subject)) return undefined;
  const finding = requireAgreement(modifier, getNominal(modifier), { head: subject.head, gender: subject.gender });
  return finding && { ...finding, replacement: SHORT_FORMS.get(finding.replacement) ?? finding.replacement };
}

/** Returns the adjective of a superlative that follows article and has no noun: el mejor, el más alto. */
function findBareSuperlative(article: Token): Token | undefined {
  const adjective =
    matchAfter(article, ADVERBS.comparative, canBeAdjective)[1] ??
    matchAfter(article, ADJECTIVES.inherentSuperlative)[0];
  if (!adjective || precedesGroup(adjective)) return undefined;
  const isPhraseEnd = anyOf(isSentenceEnd, PREPOSITIONS.formsOfDe, 'en', 'que', CONJUNCTIONS.contrastOrCause);
  return isPhraseEnd(adjective.next) ? adjective : undefined;
}

/** A superlative with no noun takes the gender of the subject: mi hermana es el más alto. */
function checkPredicateSuperlative(article: Token): Finding | undefined {
  const superlative = isIn(article, DETERMINERS.definiteSingular) ? findBareSuperlative(article) : undefined;
  if (!superlative?.entry.adjective) return undefined;
  const copula = skipBackward(article, isAdverb);
  const subject = isFormOf(copula, 'ser') ? findPersonSubject(copula) : undefined;
  const finding = subject?.gender && requireAgreement(article, article.entry.determiner, subject);
  if (!subject || !finding || agreesWith(superlative.entry.adjective, subject)) return finding;

  const degreeWords = listTokens(article, superlative).slice(1, -1).map(getInlineText);
  const words = [finding.replacement, ...degreeWords, inflectNominal(superlative.entry.adjective, subject)];
  return { ...finding, lastToken: superlative, replacement: words.join(' ') };
}

/** "Favorito" with no noun agrees with the subject: esta canción es mi favorito. */
function checkPredicateFavorito(token: Token): Finding | undefined {
  const [copula] = isInflectionOf(token, 'favorito') ? matchBefore(token, 'ser', DETERMINERS.shortPossessive) : [];
  const subject = copula && findController(copula);
  if (!subject) return undefined;
  // It may stand for a category, named before or implied by a school subject: el español es mi favorita.
  const namesCategory = (noun: Token): boolean =>
    isNoun(noun) && getFeatures(noun).gender === getFeatures(token).gender;
  const mayOmitNoun =
    hasPreviousToken(subject.head, namesCategory) || (isCourseName(subject.head) && isFeminine(token));
  return mayOmitNoun ? undefined : requireAgreement(token, token.entry.adjective, subject);
}

/** Runs before noun phrase agreement, so that the modifiers of a corrected noun follow it. */
export const predicateNounRules: Rule[] = [
  { check: checkPredicateNoun, tags: ['noun'] },
  { check: checkPredicateModifier, tags: ['determiner', 'adjective'] },
  { check: checkPredicateSuperlative, tags: ['determiner'] },
  { check: checkPredicateFavorito, tags: ['noun'] },
];
