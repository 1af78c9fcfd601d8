import type { Nominal } from '../lexicon/inflection';
import { createWordSet } from '../text/wordLists';
import {
  ADVERB_HOMOGRAPHS,
  agreesWithNominal,
  canBeNominal,
  followsCopula,
  followsSubjectPronoun,
  isLikelyNoun,
  precedesClauseVerb,
  PREVERBAL_ADVERBS,
} from './taggingCues';
import { isDelimiter, type Tag, type Token } from './token';
import { canBeFinite, hasTense, isOnlyFinite } from './verbs';

const ARTICLES_OR_CLITICS = createWordSet('la los las');
/** Determiners that cannot stand for a noun phrase. */
const BOUND_DETERMINERS = createWordSet('el al del un mi mis tu tus su sus cada cualquier algún ningún');
const ADVERBIAL_QUANTIFIERS = createWordSet('mucho poco demasiado bastante tanto');
/** Determiners that are as often the subject or object of the next word. */
const FREQUENT_PRONOUNS = createWordSet('todo uno cuánto');

/** Tells the pronoun in "la ayuda mucho" from the article in "la ayuda llegó". */
function isObjectClitic(token: Token, article: Nominal): boolean {
  const { previous, next } = token;
  if (!canBeFinite(next) || next.tag === 'name' || previous.tag === 'preposition') return false;
  if (previous.tag === 'clitic') return true;
  if (next.entry.determiner) return false;
  if (!canBeNominal(next)) return true;
  const isConcession = hasTense(next.next, 'presentSubjunctive') && previous.tag === 'boundary';
  if (previous.tag === 'determiner' || (isOnlyFinite(next.next) && !isConcession)) return false;
  if (previous.tag === 'boundary' && next.entry.isListed && precedesClauseVerb(next)) return false;
  if (!next.entry.isListed && next.entry.frequency !== 'rare' && !agreesWithNominal(article, next)) return true;
  if (previous.tag === 'verb') return false;
  if (previous.word === 'no' || followsSubjectPronoun(token)) return true;
  if (!next.entry.hasCoreVerb) {
    const isShortClause = previous.word === 'que' && (isDelimiter(next.next) || hasTense(next, 'presentSubjunctive'));
    const fitsClause = isShortClause || /^(cuando|si|donde|quien)$/.test(previous.word);
    return fitsClause && !agreesWithNominal(article, next);
  }
  return PREVERBAL_ADVERBS.has(previous.word) || !agreesWithNominal(article, next);
}

function isPlainNoun(token: Token): boolean {
  return isLikelyNoun(token) && !token.entry.adjective && !ADVERB_HOMOGRAPHS.has(token.word);
}

/** muchas más cosas, mucha buena gente */
function quantifiesModifiedNoun(token: Token): boolean {
  const { word, next } = token;
  if (!word.startsWith('much') || !/^(más|buen[oa]?s?|nuev[oa]s?|diferentes)$/.test(next.word)) return false;
  return isPlainNoun(next.next) && !followsCopula(token);
}

/** trabajo mucho, poco amable, mucho mayor */
function isAdverbialQuantifier({ word, next }: Token): boolean {
  if (!ADVERBIAL_QUANTIFIERS.has(word)) return false;
  if (!isLikelyNoun(next) || hasTense(next, 'infinitive') || ADVERB_HOMOGRAPHS.has(next.word)) return true;
  return next.entry.adjective !== undefined && (word !== 'mucho' || /^(mayor|menor)/.test(next.word));
}

/** todos juntos, uno nuevo, algunos solo miran, todo cuanto */
function isPronounBeforeModifier({ word, next }: Token): boolean {
  const { adjective } = next.entry;
  if (next.word === 'solo') return !isLikelyNoun(next.next);
  return word === 'cuanto' || adjective?.lemma === 'junto' || (word === 'uno' && adjective !== undefined);
}

/** The next word is a noun or a verb, and as a noun it would not agree: todo ayuda, este cuenta chistes. */
function precedesVerbHomograph({ word, previous, next }: Token, determiner: Nominal): boolean {
  if (!canBeFinite(next) || agreesWithNominal(determiner, next)) return false;
  // A conjugated verb after it shows that it is the noun: este lucha es larga.
  if (next.entry.isListed && isOnlyFinite(next.next) && previous.tag !== 'conjunction') return false;
  if (!next.entry.isListed || FREQUENT_PRONOUNS.has(word)) return true;
  return next.entry.hasCoreVerb && previous.tag !== 'preposition' && previous.tag !== 'verb';
}

/** Tags a word that can be a determiner, and may also be a clitic, a pronoun or an adverb. */
export function tagDeterminer(token: Token, determiner: Nominal): Tag {
  const { word, previous, next } = token;
  if (ARTICLES_OR_CLITICS.has(word)) return isObjectClitic(token, determiner) ? 'clitic' : 'determiner';
  if (word === 'un' && /^(poco|poquito|tanto)$/.test(next.word) && next.next.word !== 'de') return 'adverb';
  if (word === 'un' && /^poc(a|os|as)$/.test(next.word) && !isLikelyNoun(next.next)) return 'adverb';
  if (BOUND_DETERMINERS.has(word) || quantifiesModifiedNoun(token)) return 'determiner';
  if (previous.word === 'un' && ADVERBIAL_QUANTIFIERS.has(word)) {
    return previous.tag === 'adverb' ? 'adverb' : 'pronoun';
  }
  if (isAdverbialQuantifier(token)) return 'adverb';
  if (isPronounBeforeModifier(token)) return 'pronoun';
  if (
    next.word === 'muy' &&
    next.next.entry.adjective &&
    isPlainNoun(next.next.next) &&
    !next.next.next.entry.hasCoreVerb
  )
    return 'determiner';

  if (next.entry.determiner || next.entry.wordClass === 'numeral' || next.tag === 'numeral') return 'determiner';
  if (next.tag === 'name' || (next.kind === 'word' && next.entry.frequency === 'unknown')) return 'determiner';
  if (!canBeNominal(next) || isOnlyFinite(next) || (next.entry.wordClass && !next.entry.adjective)) return 'pronoun';
  return precedesVerbHomograph(token, determiner) ? 'pronoun' : 'determiner';
}
