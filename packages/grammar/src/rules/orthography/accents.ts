import { getVerbForms } from '@coach/spanish';
import {
  anyOf,
  canBeAdjective,
  canBeClitic,
  canBeCoreVerb,
  canBeDeterminer,
  canBeFinite,
  canBeFormOf,
  canBeNoun,
  canBePreposition,
  canBeVerb,
  hasAttachedPronoun,
  hasPreviousToken,
  isAnyOf,
  isDelimiter,
  isDerivedAdverb,
  isIn,
  isListed,
  isName,
  isPrecededBy,
  isRare,
  isUnknown,
  type Token,
} from '../../analysis';
import { ADVERBS, DETERMINERS, MARKERS, NOUNS, PRONOUNS } from '../../data/wordClasses';
import type { LexiconEntry } from '../../lexicon/lexicon';
import { getContextPenalty, isMisspelled } from '../../spelling/context';
import { capitalize, hasDiacritics, indexByPlainForm, isCapitalized } from '../../text/orthography';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

const MAX_ALTERNATIVE_COST = 8;
const MIN_HOMOGRAPH_LENGTH = 4;
const DIMINUTIVE_SUFFIX = /it[oa]s?$/;
const PLACE_NAMES_BY_PLAIN_FORM = indexByPlainForm(NOUNS.placeName);

function createAccentFinding(token: Token, replacement = '', alternatives?: string[]): Finding | undefined {
  const letters = [...replacement.toLowerCase()].filter(hasDiacritics).join('”, “');
  const edit = replaceToken(token, replacement, alternatives);
  const finding = createFinding(letters ? 'missingDiacritic' : 'extraAccent', edit, { letters });
  const changesTilde = replacement.includes('ñ') !== token.word.includes('ñ');
  return finding && changesTilde ? { ...finding, pattern: 'spelling' } : finding;
}

function isOnlyVoseo(entry: LexiconEntry): boolean {
  return !entry.isListed && entry.verbs.length > 0 && entry.verbs.every((reading) => reading.person === 'vos');
}

/** An unknown word that differs from a known one only in diacritics is that word: cancion, tambíen. */
function checkUnknownWord(token: Token, { speller, lexicon }: RuleContext): Finding | undefined {
  if (!isMisspelled(token)) return undefined;
  const getPenalty = (word: string): number => getContextPenalty(token, lexicon.getEntry(word));
  const [replacement, ...alternatives] = speller
    .findAccentVariants(token.word)
    .filter((word) => !isOnlyVoseo(lexicon.getEntry(word)))
    .sort((left, right) => getPenalty(left) - getPenalty(right));
  if (!replacement) return undefined;

  // A rare word is less likely than a name, or than a near misspelling of a frequent word.
  if (lexicon.getEntry(replacement).frequency === 'rare') {
    const mayBeName = isCapitalized(token.text) && !isDerivedAdverb(token);
    if (mayBeName || DIMINUTIVE_SUFFIX.test(replacement)) return undefined;
    const suggestions = speller.findSuggestions(token.word);
    if (suggestions.some(({ word, cost }) => word !== replacement && cost <= MAX_ALTERNATIVE_COST)) return undefined;
  }
  const isAsLikely = (word: string): boolean =>
    getPenalty(word) === getPenalty(replacement) &&
    lexicon.getEntry(word).frequency === lexicon.getEntry(replacement).frequency;
  return createAccentFinding(token, replacement, alternatives.filter(isAsLikely));
}

function meansBreast(token: Token): boolean {
  return token.word === 'mama' && isPrecededBy(token, NOUNS.tumor, 'de');
}

/** Whether no conjugated verb can follow the word before token. */
function requiresNominal(token: Token): boolean {
  return isIn(token.previous, MARKERS.beforeNominal) || isPrecededBy(token, canBePreposition, PRONOUNS.accusative);
}

/** The more frequent the verb that token spells, the more evidence a nominal reading needs. */
function isInNominalPosition(token: Token): boolean {
  const { previous, next } = token;
  const followsModifier = isAnyOf(previous, canBeDeterminer, ADVERBS.degree);
  if (requiresNominal(token)) return true;
  if (!isRare(token)) return followsModifier && !canBeCoreVerb(token) && !isIn(previous, DETERMINERS.demonstrative);
  if (isAnyOf(previous, canBeClitic, 'yo') && previous.word !== 'lo') return false;
  const endsNounPhrase = canBeNoun(previous) && isDelimiter(next);
  return (
    followsModifier || endsNounPhrase || token.entry.isUnanalyzedVerb || isAnyOf(previous, canBeVerb, canBeAdjective)
  );
}

/** A verb form in a nominal position is the noun or adjective that lacks its accent: mi musica, el ultimo día. */
function checkVerbHomograph(token: Token, { speller, lexicon }: RuleContext): Finding | undefined {
  const { word } = token;
  if (!isUnknown(token) || isListed(token) || !canBeFinite(token)) return undefined;
  if (word.length < MIN_HOMOGRAPH_LENGTH || !isInNominalPosition(token) || hasDiacritics(word)) return undefined;
  const replacement = speller.findAccentVariants(word).find((variant) => lexicon.getEntry(variant).isListed);
  if (!replacement || meansBreast(token)) return undefined;

  // The article may be an object pronoun, when a subject precedes it or no noun follows: el diario la publica hoy.
  const mayFollowClitic = isIn(token.previous, PRONOUNS.accusative) && !isRare(token) && !requiresNominal(token);
  const hasNoun = lexicon.getEntry(replacement).noun !== undefined || canBeNoun(token.next);
  if (mayFollowClitic && (!hasNoun || isPrecededBy(token, MARKERS.beforeClitic, PRONOUNS.accusative))) return undefined;
  return createAccentFinding(token, replacement);
}

function isInsideStatement(verb: Token): boolean {
  const followsSubject =
    hasPreviousToken(verb, anyOf('yo', PRONOUNS.thirdSingularSubject), 2) && !isDelimiter(verb.previous);
  return followsSubject || isAnyOf(verb.previous, canBeClitic, MARKERS.beforeStatement);
}

/** A vos command inside a statement has a misplaced accent or ending: yo comé, ella hablá. */
function checkFalseVoseo(token: Token): Finding | undefined {
  const [reading] = token.entry.verbs;
  if (reading?.tense !== 'imperativeAffirmative' || !isUnknown(token) || !isOnlyVoseo(token.entry)) return undefined;
  if (hasAttachedPronoun(token) || !isInsideStatement(token)) return undefined;

  const verb = reading.infinitive;
  const hasThirdPersonSubject = hasPreviousToken(token, anyOf(PRONOUNS.thirdSingularSubject, 'se'), 2);
  if (hasThirdPersonSubject || token.word.endsWith('á'))
    return createAccentFinding(token, getVerbForms(verb, 'present', '3s')[0]);
  const reasonId = token.word.endsWith('é') ? 'preteriteEnding' : 'irregularForm';
  return createFinding(reasonId, replaceToken(token, getVerbForms(verb, 'preterite', '1s')[0]), { verb });
}

/** A frequent place name keeps its diacritics: en Mexico. Other names are not checked. */
function checkPlaceName(token: Token): Finding | undefined {
  const name = PLACE_NAMES_BY_PLAIN_FORM.get(token.word);
  if (!name || name === token.word || !canBePreposition(token.previous) || isName(token.next)) return undefined;
  return createAccentFinding(token, capitalize(name));
}

/** A rare word that spells a frequent one without its diacritics is the frequent one: sera, ensenar. */
function checkRareHomograph(token: Token, { speller, lexicon }: RuleContext): Finding | undefined {
  const { word, previous } = token;
  if (!isRare(token) || !isUnknown(token) || hasDiacritics(word) || meansBreast(token)) return undefined;
  const isLikelyAdjective = canBeAdjective(token) && !canBeFormOf(previous, 'haber');
  const replacement = speller.findAccentVariants(word).find((variant) => {
    const entry = lexicon.getEntry(variant);
    return entry.frequency === 'core' || (isLikelyAdjective && entry.isListed && entry.adjective !== undefined);
  });
  if (!replacement) return undefined;
  const isRareNoun = canBeDeterminer(previous) && canBeNoun(token) && !lexicon.getEntry(replacement).noun;
  return isRareNoun ? undefined : createAccentFinding(token, replacement);
}

export const accentRules: Rule[] = [
  { check: checkUnknownWord },
  { check: checkVerbHomograph },
  { check: checkFalseVoseo },
  { check: checkPlaceName, tags: ['name'] },
  { check: checkRareHomograph },
];
