import { DEGREE_ADVERBS } from '../lexicon/functionWords';
import { agreesWith, type Nominal } from '../lexicon/inflection';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { tagDeterminer } from './determinerTagging';
import { findPhraseStart, findPreposition, getPhraseFeatures } from './nounPhrases';
import { findPreviousToken, hasPreviousToken } from './patterns';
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
import { getLemma, getNominal, isDelimiter, type Tag, type Token } from './token';
import { canBeFinite, findClauseVerbBefore, hasTense, isFiniteVerb, isOnlyFinite, isPerfectParticiple } from './verbs';

/** Nouns that modify another noun and look like a verb: los puntos clave. */
const APPOSITIVE_NOUNS = createWordSet('clave estrella modelo piloto base sorpresa');

/** Whether the clause of token already has a conjugated verb. */
function followsClauseVerb(token: Token): boolean {
  return isFiniteVerb(findClauseVerbBefore(token));
}

function tagFunctionWord(token: Token, wordClass: Tag): Tag {
  const { word, entry, previous, next } = token;
  if (word === 'lo') {
    if (previous.tag === 'boundary' && isLikelyNoun(next) && precedesClauseVerb(next)) return 'pronoun';
    return canBeFinite(next) && (!next.entry.adjective || previous.tag === 'clitic') ? 'clitic' : 'pronoun';
  }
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

/** After a noun, a first or second person with no object is an adjective that fails to agree: los ríos largas. */
function isDisagreeingAdjective({ entry, previous, next }: Token): boolean {
  const hasThirdPerson = entry.verbs.some(({ person }) => person?.startsWith('3'));
  const lacksObject = isDelimiter(next) || /^(de|y|pero|porque)$/.test(next.word);
  const isPlainAdjective = entry.isListed && entry.adjective !== undefined && !hasThirdPerson;
  return (
    previous.tag === 'noun' &&
    !TIME_NOUNS.has(getLemma(previous)) &&
    isPlainAdjective &&
    lacksObject &&
    !findPreposition({ head: previous, first: findPhraseStart(previous) })
  );
}

/** Decides whether a word that is both a conjugated verb and a noun or adjective is the verb. */
function isVerbInContext(token: Token): boolean {
  const { entry, previous, next } = token;
  if (previous.tag === 'clitic') return true;
  if (previous.tag === 'determiner' || (previous.tag === 'noun' && APPOSITIVE_NOUNS.has(token.word))) return false;
  if (entry.verbs[0]?.infinitive === 'haber' && hasTense(next, 'pastParticiple') && next.word.endsWith('o'))
    return true;
  if (!entry.isListed && entry.hasCoreVerb) return previous.tag !== 'preposition';
  if (previous.tag === 'preposition' || previous.tag === 'numeral' || previous.word === 'lo') return false;
  if (DEGREE_ADVERBS.has(previous.word) || followsCopula(token) || previous.tag === 'verb') return false;
  if (previous.tag === 'adjective' && previous.previous.tag !== 'noun' && entry.noun) return false;
  if (followsSubjectPronoun(token)) {
    const person = SUBJECT_PRONOUNS.get(previous.word)?.person;
    return entry.hasCoreVerb || entry.verbs.some((reading) => reading.person === person);
  }
  if (previous.word === 'no') return entry.hasCoreVerb || !followsClauseVerb(token);

  if (previous.tag === 'noun' && entry.adjective && agreesWith(entry.adjective, getPhraseFeatures(previous))) {
    return false;
  }
  if (isOnlyFinite(next) || followsClauseVerb(token) || isDisagreeingAdjective(token)) return false;

  const opensComplement =
    (next.entry.determiner && next.word !== 'del') ||
    next.entry.wordClass === 'numeral' ||
    hasTense(next, 'infinitive');
  if (opensComplement) return true;
  if (previous.word === 'que' && hasTense(token, 'presentSubjunctive')) return true;
  if (previous.tag === 'noun' || previous.tag === 'name') {
    return entry.hasCoreVerb || !entry.isListed || !entry.adjective;
  }
  if (!entry.hasCoreVerb) return !entry.isListed && entry.frequency !== 'rare';
  const isListItem =
    /^([,yo]|ni)$/.test(previous.word) &&
    ['noun', 'adjective'].includes(findPreviousToken(previous, ({ word }) => word !== ',').tag);
  return previous.word !== 'qué' && !(isListItem && (isDelimiter(next) || /^(y|o|de)$/.test(next.word)));
}

/** Whether token continues a noun phrase whose head has not come yet. */
function isInsideOpenPhrase(token: Token): boolean {
  const { previous } = token;
  if (previous.tag === 'adjective') {
    return previous.previous.tag === 'determiner' || previous.previous.tag === 'numeral';
  }
  return previous.tag === 'determiner' || previous.tag === 'numeral';
}

/** Tells "la vieja casa" from "la vieja canta" and "el azul combina". */
function modifiesNextWord(token: Token, adjective: Nominal): boolean {
  const { entry, previous, next } = token;
  if (next.entry.wordClass === 'numeral' || next.tag === 'numeral') return !entry.noun;
  if (!isLikelyNoun(next) || (next.entry.adjective && isLikelyNoun(token))) return false;

  const agrees = agreesWithNominal(adjective, next);
  // le contó a la joven historias
  const isRecipient =
    entry.noun?.isPerson &&
    (previous.word === 'al' || previous.previous.word === 'a') &&
    agreesWith(adjective, getNominal(previous) ?? {}) &&
    hasPreviousToken(token, ({ word }) => /^les?$/.test(word), 5);
  const isDirection = /^(izquierda|derecha)$/.test(token.word);
  if (isDirection || (isRecipient && !agrees)) return false;

  const precedesObject = next.next.entry.determiner !== undefined;
  const isNextVerb = next.entry.hasCoreVerb
    ? isLikelyNoun(token) || !agrees || precedesObject
    : canBeFinite(next) && !agrees && precedesObject;
  if (isNextVerb || (ADVERB_HOMOGRAPHS.has(next.word) && !agrees && isLikelyNoun(token))) return false;
  return (
    entry.isListed || hasTense(token, 'pastParticiple') || agreesWithNominal(getNominal(previous) ?? adjective, next)
  );
}

function tagNominal(token: Token): Tag {
  const { entry, previous } = token;
  if (!entry.adjective) return 'noun';
  const isQuantifiedNoun =
    /^(más|menos)$/.test(previous.word) && entry.noun?.isPerson && entry.noun.number === 'plural';
  if (isQuantifiedNoun && isDelimiter(previous.previous)) return 'noun';
  if (isInsideOpenPhrase(token)) return modifiesNextWord(token, entry.adjective) ? 'adjective' : 'noun';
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
  const isQuantity = word === 'muchísimo' && !isLikelyNoun(token.next);
  if (isHalf || isQuantity || word === 'super' || (word === 'poquito' && previous.tag === 'adverb')) return 'adverb';
  if (
    (word === 'bajo' || word === 'salvo') &&
    (token.next.entry.determiner || token.next.entry.wordClass === 'pronoun') &&
    previous.tag !== 'clitic'
  ) {
    return 'preposition';
  }
  if (ADVERB_HOMOGRAPHS.has(word) && !isInsideOpenPhrase(token)) {
    // Before an ellipsis, a colon or a quotation, the word that the adverb modifies is still to come.
    const endsClause = /^[.,;!?)]?$/.test(token.next.word) && token.next.next.word !== '.';
    const isPredicate = entry.adjective && followsCopula(token) && endsClause;
    return isPredicate ? 'adjective' : 'adverb';
  }
  if (!canBeNominal(token)) return entry.verbs.length > 0 || entry.isUnanalyzedVerb ? 'verb' : 'unknown';
  if (hasTense(token, 'infinitive') || hasTense(token, 'gerund')) {
    return isInsideOpenPhrase(token) && previous.word !== 'al' ? 'noun' : 'verb';
  }
  return canBeFinite(token) && isVerbInContext(token) ? 'verb' : tagNominal(token);
}

/** Tags, from left to right, the words that are not yet known to be names or foreign. */
export function tagTokens(tokens: Token[]): void {
  for (const token of tokens) {
    if (token.tag === 'unknown') token.tag = chooseTag(token);
  }
}
