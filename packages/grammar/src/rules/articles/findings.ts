import {
  findListStart,
  getDefiniteArticle,
  getIndefiniteArticle,
  hasKnownFeatures,
  isAnyOf,
  isFollowedBy,
  isIn,
  isPlural,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, DETERMINERS, PREPOSITIONS } from '../../data/wordClasses';
import { CONTRACTIONS } from '../../lexicon/functionWords';
import { prependWord, replaceToken, type Edit } from '../edits';
import { createFinding, type Finding } from '../rule';

function prependArticle(article: string | undefined, firstToken: Token): string | undefined {
  return article && `${article} ${firstToken.word}`;
}

/** Inserts the definite article of noun at the start of its phrase. A guessed gender gives no replacement. */
export function insertArticle(noun: Token, firstToken = noun): Edit {
  const article = hasKnownFeatures(noun) ? getDefiniteArticle(noun) : undefined;
  const contraction = article === 'el' ? CONTRACTIONS.get(firstToken.previous.word) : undefined;
  return contraction ? replaceToken(firstToken.previous, contraction) : prependWord(article, firstToken);
}

/** Only "sábado" and "domingo" show their number. Any other day is taken as singular. */
export function getWeekdayArticle({ word }: Token): string {
  return word.endsWith('os') ? 'los' : 'el';
}

export function requireArticle(noun: Token): Finding | undefined {
  return createFinding('requiredArticle', insertArticle(noun), { noun, previousWord: noun.previous });
}

/** Offers both articles, since only the writer knows whether the referent of noun is new. */
export function requireEitherArticle(noun: Token): Finding | undefined {
  const { previous } = noun;
  const [indefinitePhrase, definitePhrase] = [getIndefiniteArticle(noun), getDefiniteArticle(noun)].map((article) =>
    prependArticle(article, noun),
  );
  if (!indefinitePhrase || !definitePhrase) return requireArticle(noun);
  const contraction = definitePhrase.startsWith('el ') ? CONTRACTIONS.get(previous.word) : undefined;
  const edit = contraction
    ? replaceToken(previous, `${previous.word} un`, [contraction])
    : replaceToken(noun, indefinitePhrase, [definitePhrase]);
  return createFinding('requiredArticle', edit, { noun, previousWord: previous });
}

/** Whether the words after noun make it some members of a kind, and not the whole kind: deportes como el tenis. */
export function namesSomeOfKind(noun: Token): boolean {
  const precedesExample = isPlural(noun) && isAnyOf(skipForward(noun, 'muy'), 'como', 'así', ADJECTIVES.determining);
  return precedesExample || isFollowedBy(noun, 'de', 'todo', 'tipo');
}

/** Nouns may share a possessive, or an article when they have the same one or one complement: el pan y queso. */
export function sharesArticle(noun: Token): boolean {
  const determiner = findListStart(noun);
  if (!isIn(determiner, DETERMINERS.definite)) return isIn(determiner, DETERMINERS.possessive);
  return getDefiniteArticle(noun) === determiner.word || isIn(noun.next, PREPOSITIONS.formsOfDe);
}
