import { DEGREE_ADVERBS } from '../lexicon/functionWords';
import { agreesWith, type Nominal } from '../lexicon/inflection';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { createWordSet } from '../text/wordLists';
import { findBefore, getNominal, isDelimiter, skipAdverbsBefore, type Tag, type Token } from './token';
import { canBeFinite, hasTense, isFiniteVerb, isOnlyFinite, isPerfectParticiple } from './verbs';

const ARTICLES_OR_CLITICS = createWordSet('la los las');
/** Determiners that cannot stand for a noun phrase. */
const BOUND_DETERMINERS = createWordSet('el al del un mi mis tu tus su sus cada cualquier algún ningún');
const ADVERBIAL_QUANTIFIERS = createWordSet('mucho poco demasiado bastante tanto');
/** Adjectives and nouns that are adverbs unless a determiner precedes them. */
const ADVERB_HOMOGRAPHS = createWordSet('solo tarde mañana justo');
const COPULAS = createWordSet('ser estar sentir quedar parecer');
const PREVERBAL_ADVERBS = createWordSet('no nunca siempre también tampoco ya');

function canBeNominal({ entry, tag }: Token): boolean {
  return tag !== 'name' && !entry.determiner && (entry.noun ?? entry.adjective) !== undefined;
}

function isLikelyNoun(token: Token): boolean {
  const { noun, isListed, wordClass, adjective } = token.entry;
  return canBeNominal(token) && noun !== undefined && !wordClass && (isListed || (!adjective && !canBeFinite(token)));
}

function agreesWithNominal(modifier: Nominal, { entry }: Token): boolean {
  return [entry.noun, entry.adjective].some((nominal) => nominal && agreesWith(modifier, nominal));
}

function followsCopula(token: Token): boolean {
  const { tag, entry } = skipAdverbsBefore(token);
  return tag === 'verb' && entry.verbs.some((reading) => COPULAS.has(reading.infinitive));
}

function followsSubjectPronoun({ previous }: Token): boolean {
  return (
    SUBJECT_PRONOUNS.has(previous.word) && previous.previous.tag !== 'preposition' && previous.previous.tag !== 'verb'
  );
}

/** Whether the clause of token already has a conjugated verb. */
function followsClauseVerb(token: Token): boolean {
  return isFiniteVerb(
    findBefore(token, (other) => isFiniteVerb(other) || isDelimiter(other) || other.tag === 'conjunction'),
  );
}

/** Tells the pronoun in "la ayuda mucho" from the article in "la ayuda llegó". */
function isObjectClitic(token: Token, article: Nominal): boolean {
  const { previous, next } = token;
  if (!canBeFinite(next) || next.tag === 'name' || previous.tag === 'preposition') return false;
  if (previous.tag === 'clitic') return true;
  if (next.entry.determiner) return false;
  if (!canBeNominal(next)) return true;
  if (previous.tag === 'determiner' || isOnlyFinite(next.next)) return false;
  if (!next.entry.isListed && next.entry.frequency !== 'rare' && !agreesWithNominal(article, next)) return true;
  if (previous.tag === 'verb') return false;
  if (previous.word === 'no' || followsSubjectPronoun(token)) return true;
  if (!next.entry.hasCoreVerb) {
    const isShortClause = previous.word === 'que' && (isDelimiter(next.next) || hasTense(next, 'presentSubjunctive'));
    const fitsClause = isShortClause || /^(cuando|si|donde)$/.test(previous.word);
    return fitsClause && !agreesWithNominal(article, next);
  }
  return PREVERBAL_ADVERBS.has(previous.word) || !agreesWithNominal(article, next);
}

function tagDeterminer(token: Token, determiner: Nominal): Tag {
  const { word, next } = token;
  if (ARTICLES_OR_CLITICS.has(word)) return isObjectClitic(token, determiner) ? 'clitic' : 'determiner';
  if (word === 'un' && /^(poco|poquito|tanto)$/.test(next.word) && next.next.word !== 'de') return 'adverb';
  if (BOUND_DETERMINERS.has(word)) return 'determiner';
  if (word === 'cuanto' || (word === 'uno' && next.entry.adjective)) return 'pronoun';
  if (next.entry.adjective?.lemma === 'junto') return ADVERBIAL_QUANTIFIERS.has(word) ? 'adverb' : 'pronoun';
  const precedesModifiedNoun =
    /^(más|buen[oa]?s?|nuev[oa]s?|diferentes)$/.test(next.word) &&
    isLikelyNoun(next.next) &&
    !next.next.entry.adjective &&
    !ADVERB_HOMOGRAPHS.has(next.next.word);
  if (determiner.lemma === 'mucho' && precedesModifiedNoun && !followsCopula(token)) return 'determiner';
  if (ADVERBIAL_QUANTIFIERS.has(word)) {
    const modifiesAdjective =
      next.entry.adjective !== undefined &&
      !(word === 'mucho' && isLikelyNoun(next) && !/^(mayor|menor)/.test(next.word));
    if (token.previous.word === 'un') return token.previous.tag === 'adverb' ? 'adverb' : 'pronoun';
    if (!isLikelyNoun(next) || modifiesAdjective || ADVERB_HOMOGRAPHS.has(next.word)) return 'adverb';
  }
  if (next.entry.determiner || next.entry.wordClass === 'numeral' || next.tag === 'numeral') return 'determiner';
  if (next.tag === 'name' || (next.kind === 'word' && next.entry.frequency === 'unknown')) return 'determiner';
  if (!canBeNominal(next) || isOnlyFinite(next) || (next.entry.wordClass && !next.entry.adjective)) return 'pronoun';

  const mayBeVerb =
    next.entry.hasCoreVerb || ((!next.entry.isListed || word === 'todo' || word === 'uno') && canBeFinite(next));
  const isGoverned = token.previous.tag === 'preposition' || token.previous.tag === 'verb';
  return mayBeVerb && !(isGoverned && next.entry.isListed) && !agreesWithNominal(determiner, next)
    ? 'pronoun'
    : 'determiner';
}

function tagFunctionWord(token: Token, wordClass: Tag): Tag {
  const { word, entry, previous, next } = token;
  if (word === 'lo')
    return canBeFinite(next) && (!next.entry.adjective || previous.tag === 'clitic') ? 'clitic' : 'pronoun';
  if (previous.tag === 'clitic' && canBeFinite(token)) return 'verb';
  if (word === 'como' && (previous.word === 'yo' || PREVERBAL_ADVERBS.has(previous.word))) return 'verb';
  if (word === 'fuera') {
    const isAdverb = /^del?$/.test(next.word) || isDelimiter(next) || ['verb', 'preposition'].includes(previous.tag);
    return isAdverb ? 'adverb' : 'verb';
  }
  const modifiesParticiple = hasTense(next, 'pastParticiple') && (!isLikelyNoun(next) || next.word.endsWith('s'));
  if (modifiesParticiple) return wordClass;
  if (entry.adjective && isLikelyNoun(next) && !next.entry.adjective) return 'adjective';
  return entry.noun && previous.tag === 'determiner' ? 'noun' : wordClass;
}

/** Decides whether a word that is both a conjugated verb and a noun or adjective is the verb. */
function isVerbInContext(token: Token): boolean {
  const { entry, previous, next } = token;
  if (previous.tag === 'clitic') return true;
  if (previous.tag === 'determiner') return false;
  if (!entry.isListed && entry.hasCoreVerb) return previous.tag !== 'preposition';
  if (previous.tag === 'preposition' || previous.tag === 'numeral' || previous.word === 'lo') return false;
  if (DEGREE_ADVERBS.has(previous.word) || followsCopula(token) || previous.tag === 'verb') return false;
  if (previous.tag === 'adjective' && previous.previous.tag !== 'noun' && entry.noun) return false;
  if (followsSubjectPronoun(token)) {
    const person = SUBJECT_PRONOUNS.get(previous.word)?.person;
    return entry.hasCoreVerb || entry.verbs.some((reading) => reading.person === person);
  }
  if (previous.word === 'no') return entry.hasCoreVerb || !followsClauseVerb(token);

  const headNoun = previous.tag === 'noun' ? getNominal(previous) : undefined;
  if (headNoun && entry.adjective && agreesWith(entry.adjective, headNoun)) return false;
  if (isOnlyFinite(next) || followsClauseVerb(token)) return false;

  const opensComplement = (next.entry.determiner && next.word !== 'del') || hasTense(next, 'infinitive');
  if (opensComplement) return true;
  if (previous.word === 'que' && hasTense(token, 'presentSubjunctive')) return true;
  if (previous.tag === 'noun' || previous.tag === 'name')
    return entry.hasCoreVerb || !entry.isListed || !entry.adjective;
  if (!entry.hasCoreVerb) return !entry.isListed && entry.frequency !== 'rare';
  const isListItem =
    /^[,yo]$/.test(previous.word) &&
    ['noun', 'adjective'].includes(findBefore(previous, ({ word }) => word !== ',').tag);
  return previous.word !== 'qué' && !(isListItem && (isDelimiter(next) || /^(y|o|de)$/.test(next.word)));
}

/** Whether token continues a noun phrase whose head has not come yet. */
function awaitsHead(token: Token): boolean {
  const { previous } = token;
  if (previous.tag === 'adjective')
    return previous.previous.tag === 'determiner' || previous.previous.tag === 'numeral';
  return previous.tag === 'determiner' || previous.tag === 'numeral';
}

function tagNominal(token: Token): Tag {
  const { entry, previous, next } = token;
  if (!entry.adjective) return 'noun';
  const isQuantifiedNoun =
    /^(más|menos)$/.test(previous.word) && entry.noun?.isPerson && entry.noun.number === 'plural';
  if (isQuantifiedNoun && isDelimiter(previous.previous)) return 'noun';
  if (awaitsHead(token)) {
    const isNextVerb =
      next.entry.hasCoreVerb &&
      (isLikelyNoun(token) || !agreesWithNominal(entry.adjective, next) || next.next.entry.determiner !== undefined);
    const isNextHead = next.entry.adjective ? !isLikelyNoun(token) && isLikelyNoun(next) : isLikelyNoun(next);
    const precedesNumeral = !entry.noun && (next.entry.wordClass === 'numeral' || next.tag === 'numeral');
    const isKnownAdjective =
      entry.isListed ||
      hasTense(token, 'pastParticiple') ||
      agreesWithNominal(getNominal(previous) ?? entry.adjective, next);
    return (isNextHead && !isNextVerb && isKnownAdjective) || precedesNumeral ? 'adjective' : 'noun';
  }
  if (!entry.noun || DEGREE_ADVERBS.has(previous.word) || followsCopula(token)) return 'adjective';
  if (previous.tag === 'noun' || previous.word === 'lo') return 'adjective';
  if (previous.tag === 'adjective') return previous.previous.tag === 'noun' ? 'adjective' : 'noun';
  const isCoordinated =
    /^(,|y|e|o|ni|pero)$/.test(previous.word) &&
    (previous.previous.tag === 'adjective' || previous.previous.word === ',');
  return isCoordinated || (!entry.isListed && hasTense(token, 'pastParticiple')) ? 'adjective' : 'noun';
}

/** Chooses the part of speech of token from the tags on its left and the readings on its right. */
export function chooseTag(token: Token): Tag {
  const { word, entry, previous } = token;
  if (entry.determiner) return tagDeterminer(token, entry.determiner);
  if (entry.wordClass) return tagFunctionWord(token, entry.wordClass);
  if (isPerfectParticiple(token)) return 'verb';
  const isHalf = word === 'medio' && token.next.entry.adjective !== undefined && previous.tag !== 'determiner';
  if (isHalf || word === 'super' || (word === 'poquito' && previous.tag === 'adverb')) return 'adverb';
  if (
    (word === 'bajo' || word === 'salvo') &&
    (token.next.entry.determiner || token.next.entry.wordClass === 'pronoun') &&
    previous.tag !== 'clitic'
  )
    return 'preposition';
  if (ADVERB_HOMOGRAPHS.has(word) && !awaitsHead(token)) {
    const isPredicate = entry.adjective && followsCopula(token) && isDelimiter(token.next);
    return isPredicate ? 'adjective' : 'adverb';
  }
  if (!canBeNominal(token)) return entry.verbs.length > 0 || entry.isUnanalyzedVerb ? 'verb' : 'unknown';
  if (hasTense(token, 'infinitive') || hasTense(token, 'gerund')) {
    return awaitsHead(token) && previous.word !== 'al' ? 'noun' : 'verb';
  }
  return canBeFinite(token) && isVerbInContext(token) ? 'verb' : tagNominal(token);
}

/** Tags, from left to right, the words that are not yet known to be names or foreign. */
export function tagTokens(tokens: Token[]): void {
  for (const token of tokens) {
    if (token.tag === 'unknown') token.tag = chooseTag(token);
  }
}
