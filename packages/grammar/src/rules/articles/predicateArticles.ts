import {
  findController,
  findFavorite,
  findHeadNoun,
  getFeatures,
  getLemma,
  hasHumanSubject,
  hasNextToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isDeterminer,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isNoun,
  isPersonNoun,
  isSingular,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, NOUNS, PREPOSITIONS } from '../../data/wordClasses';
import { GENDERS, inflectNominal } from '../../lexicon/inflection';
import { getPhraseText, prependWord, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';
import { insertArticle, sharesArticle } from './findings';

/** A favourite takes an article: mi deporte favorito es tenis. */
function checkFavoriteNoun(noun: Token): Finding | undefined {
  // The name of a dish needs no article: arroz con pollo.
  const isDescription = isAnyOf(noun, isPersonNoun, NOUNS.bareAfterSer) || isFollowedBy(noun, 'con', isNoun);
  const favorite = isDescription || sharesArticle(noun) ? undefined : findFavorite(noun);
  return favorite && createFinding('favoriteArticle', insertArticle(noun), { noun, favorite });
}

/** The name of a colour is a masculine noun: mi color favorito es azul. */
function checkFavoriteColor(color: Token): Finding | undefined {
  const favorite = isIn(color, ADJECTIVES.color) ? findFavorite(color) : undefined;
  if (!favorite || ![favorite.previous, favorite.next].map(getLemma).includes('color')) return undefined;
  return createFinding('favoriteArticle', prependWord('el', color), { noun: color, favorite });
}

/** Whether the phrase after lastToken is the group in which a superlative ranks its noun: del mundo, en mi clase. */
function precedesRankedGroup(lastToken: Token): boolean {
  const determiner = skipForward(lastToken, 'de', 'en');
  const group = isDeterminer(determiner) ? findHeadNoun(determiner) : undefined;
  // Before "que" or "de lo que", the adjective is a comparative: es más fanático del equipo que tú.
  return group !== undefined && isIn(group, NOUNS.rankedGroup) && !hasNextToken(group, 'que', 3);
}

/** A superlative before its noun takes an article: es mejor jugador del mundo. */
function checkSuperlativeArticle(adjective: Token): Finding | undefined {
  const noun = adjective.next;
  if (!isIn(adjective, ADJECTIVES.ranking) || !isNoun(noun) || !precedesRankedGroup(noun)) return undefined;
  if (!isFormOf(skipBackward(adjective, isAdverb), 'ser') || isIn(noun, NOUNS.office)) return undefined;
  return createFinding('definitePhrase', insertArticle(noun, adjective), { phrase: getPhraseText(adjective, noun) });
}

/** Whether adjective ranks the subject of copula in a group (menor de mi familia) or a sequence (primera en llegar). */
function isBareSuperlative(adjective: Token, copula: Token): boolean {
  if (isIn(adjective, ADJECTIVES.ordinal)) return isFollowedBy(adjective, 'en', isInfinitive);
  // With "en", a comparative that gives no age compares two settings: el ruido es mayor en la ciudad.
  const givesAge = isIn(adjective, ADJECTIVES.sizeComparative) && hasHumanSubject(copula);
  const isRanked = adjective.next.word === 'en' ? givesAge : isIn(adjective, ADJECTIVES.irregularComparative);
  return isRanked && precedesRankedGroup(adjective);
}

/** A superlative with no noun takes an article too: soy menor de mi familia, fue primera en llegar. */
function checkBareSuperlative(adjective: Token): Finding | undefined {
  const copula = skipBackward(adjective, ADVERBS.preverbal);
  if (!isFormOf(copula, 'ser') || !isSingular(adjective) || !isBareSuperlative(adjective, copula)) return undefined;

  const gender = getFeatures(adjective).gender ?? findController(copula)?.gender;
  const [phrase, ...alternatives] = (gender ? [gender] : GENDERS).map(
    (value) => `${value === 'feminine' ? 'la' : 'el'} ${adjective.word}`,
  );
  return createFinding('definitePhrase', replaceToken(adjective, phrase, alternatives), {
    phrase: getPhraseText(adjective, adjective.next),
  });
}

/** A superlative with "más" takes an article: es más alto de la clase, es chico más alto de la clase. */
function checkSuperlativeWithMas(adverb: Token, { lexicon }: RuleContext): Finding | undefined {
  const { previous, next: adjective } = adverb;
  if (adverb.word !== 'más' || !isFollowedBy(adverb, isAdjective, PREPOSITIONS.formsOfDe)) return undefined;
  if (!precedesRankedGroup(adjective)) return undefined;
  const firstToken = isNoun(previous) ? previous : adverb;
  const { gender, number } = getFeatures(isNoun(previous) ? previous : adjective);
  if (!gender || !isFormOf(firstToken.previous, 'ser') || isIn(adjective, ADJECTIVES.takingDeComplement))
    return undefined;
  const { determiner } = lexicon.getEntry('el');
  const article = determiner && inflectNominal(determiner, { gender, number });
  return createFinding('definitePhrase', prependWord(article, firstToken), {
    phrase: getPhraseText(adverb, adjective.next),
  });
}

export const predicateArticleRules: Rule[] = [
  { check: checkFavoriteColor, tags: ['adjective', 'noun'] },
  { check: checkFavoriteNoun, tags: ['noun'] },
  { check: checkSuperlativeArticle, tags: ['adjective'] },
  { check: checkBareSuperlative, tags: ['adjective'] },
  { check: checkSuperlativeWithMas, tags: ['adverb'] },
];
