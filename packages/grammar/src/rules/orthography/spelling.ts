import {
  anyOf,
  canBeAdjective,
  canBeCoreVerb,
  canBeFinite,
  canBeNoun,
  canBePersonNoun,
  canBePreposition,
  hasPerson,
  isAnyOf,
  isDelimiter,
  isDerivedAdverb,
  isFollowedBy,
  isIn,
  isListed,
  isName,
  isPrecededBy,
  isRare,
  isSentenceInitial,
  matchPhrase,
  noneOf,
  type Token,
} from '../../analysis';
import { readMap } from '../../data/tables';
import { DETERMINERS, MARKERS, PHRASES } from '../../data/wordClasses';
import { agreesWith } from '../../lexicon/inflection';
import type { Lexicon, LexiconEntry } from '../../lexicon/lexicon';
import { getContextPenalty, isMisspelled } from '../../spelling/context';
import { capitalize, hasSameLetters, isCapitalized } from '../../text/orthography';
import { replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** A suggestion that leads the next one by less than this is wrong about half the time, and is not offered. */
const MIN_COST_LEAD = 3;
/** A word farther from every known one is more likely a regional word or a loanword than a misspelling. */
const MAX_COST = 17.5;
/** A distant word whose part of speech does not fit its context is no correction. */
const MAX_COST_IN_CONTEXT = 20;
/** A learner seldom aims at a rare word, so one is suggested only for a small slip. */
const MAX_RARE_WORD_COST = 13;
/** The limit for a word is this plus its length, up to MAX_COST. */
const BASE_COST = 9;
/** A word that may be a name or a deliberate English word is corrected only to a very close Spanish one. */
const MAX_NAME_COST = 10;
const MAX_ENGLISH_COST = 15;
/** A word this close to a Spanish one is a misspelling of it, even when it is also Portuguese. */
const MAX_SLIP_COST = 8;
const MIN_AMBIGUOUS_WORD_LENGTH = 5;
const GENDER_NEUTRAL_SUFFIX = /[^aeiou]xs?$/;
/** A stem that ends in "g" adds a "u" before the suffix. */
const DEMONYM_SUFFIX = /u?(?<!g)(és|esas?|eses|eñ[oa]s?|enses?)$/;
/** The endings that a place name drops before DEMONYM_SUFFIX. */
const PLACE_NAME_ENDINGS = ['', 'a', 'e', 'o'];

const PHRASES_BY_FUSED_WORD = readMap('tables/fused-words.tsv', 'misspelling', 'phrase');

/** A name that opens a sentence is usually its subject or a vocative. */
function isInNamePosition({ next }: Token): boolean {
  return isAnyOf(next, isDelimiter, MARKERS.afterSubject) || (hasPerson(next, '3s') && !isListed(next));
}

function getMaxCost(token: Token, lexicon: Lexicon): number {
  const { word } = token;
  const mayBeName = isCapitalized(token.text) && isSentenceInitial(token) && !isDerivedAdverb(token);
  if (!mayBeName && !lexicon.isEnglishWord(word)) return Math.min(MAX_COST, BASE_COST + word.length);
  if (word.length < MIN_AMBIGUOUS_WORD_LENGTH) return 0;
  if (!mayBeName) return MAX_ENGLISH_COST;
  return isInNamePosition(token) || word.length === MIN_AMBIGUOUS_WORD_LENGTH ? MAX_NAME_COST / 2 : MAX_NAME_COST;
}

/** A set phrase is written as separate words: porfavor. */
function checkFusedWords(token: Token): Finding | undefined {
  const phrase = PHRASES_BY_FUSED_WORD.get(token.word);
  return phrase && !isName(token) ? createFinding('fusedWords', replaceToken(token, phrase)) : undefined;
}

/** "Ex" stays apart only from a base of several words: ex primer ministro, ex jefe de Estado. */
function isDetachedPrefix(token: Token): boolean {
  return token.word === 'ex' && isFollowedBy(token, canBePersonNoun, noneOf('de', canBeAdjective));
}

/** A compound or a prefixed word is written as one word: al rededor, ex novio. */
function checkSplitWord(token: Token): Finding | undefined {
  const { word, next } = token;
  if (isName(next) || !(isDetachedPrefix(token) || matchPhrase(token, PHRASES.splitWord))) return undefined;
  return createFinding('splitWord', replaceTokens(token, next, word + next.word));
}

/** The dictionary lists many places without the word for their people: Vigo, vigués. */
function isDemonym({ word }: Token, lexicon: Lexicon): boolean {
  const stem = word.replace(DEMONYM_SUFFIX, '');
  return stem !== word && PLACE_NAME_ENDINGS.some((ending) => lexicon.isProperName(capitalize(stem + ending)));
}

/** Whether only the spelling dictionary knows the word. */
function isObscure(entry: LexiconEntry): boolean {
  return entry.frequency === 'rare' && !entry.hasKnownFeatures && entry.verbs.length === 0;
}

/** When words are forms of one noun or adjective, returns the masculine in the number of token. Agreement runs later. */
function chooseUnmarkedForm(token: Token, words: string[], lexicon: Lexicon): string | undefined {
  const { noun, adjective } = lexicon.getEntry(words[0] ?? '');
  const { paradigm } = noun ?? adjective ?? {};
  if (!paradigm || lexicon.isEnglishWord(token.word) || !words.every((word) => paradigm.includes(word)))
    return undefined;
  return paradigm.find((form) => words.includes(form) && form.endsWith('s') === token.word.endsWith('s'));
}

/** A Portuguese word is no slip for whichever Spanish word is nearest: banheiro is "baño", and not "bañero". */
function checkPortugueseNominal(token: Token, { lexicon, speller }: RuleContext): Finding | undefined {
  const translation =
    isMisspelled(token) && token.text === token.word ? lexicon.translatePortuguese(token.word) : undefined;
  if (!translation || lexicon.isEnglishWord(token.word)) return undefined;
  const [suggestion] = speller.findSuggestions(token.word);
  const isSlip = suggestion !== undefined && (suggestion.word === translation || suggestion.cost <= MAX_SLIP_COST);
  return isSlip ? undefined : createFinding('portugueseWord', replaceToken(token, translation));
}

/** An unknown word close to a known one is a misspelling of it: professor. */
function checkSpelling(token: Token, { lexicon, speller, mode }: RuleContext): Finding | undefined {
  if (mode === 'speech' || !isMisspelled(token) || GENDER_NEUTRAL_SUFFIX.test(token.word)) return undefined;
  if (lexicon.isProperName(capitalize(token.word)) && !lexicon.isEnglishWord(token.word)) return undefined;

  if (isDemonym(token, lexicon)) return undefined;
  const maxCost = getMaxCost(token, lexicon);
  const suggestions = speller
    .findSuggestions(token.word)
    .map(({ word, cost }) => ({
      word,
      isNear: cost <= maxCost && (cost <= MAX_RARE_WORD_COST || !isObscure(lexicon.getEntry(word))),
      cost: cost + getContextPenalty(token, lexicon.getEntry(word)),
    }))
    .sort((left, right) => left.cost - right.cost);
  const [bestSuggestion] = suggestions;
  if (!bestSuggestion?.isNear || bestSuggestion.cost > MAX_COST_IN_CONTEXT) return undefined;
  const closeWords = suggestions
    .filter(({ cost }) => cost - bestSuggestion.cost < MIN_COST_LEAD)
    .map(({ word }) => word);
  // An accent tells verb forms apart (jugo, jugó), but later rules choose that of any other word (cuando, cuándo).
  const isSameWord = (word: string): boolean =>
    word === bestSuggestion.word ||
    (hasSameLetters(word, bestSuggestion.word) && lexicon.getEntry(word).verbs.length === 0);
  const isUnrivaled = closeWords.every(isSameWord);
  return createFinding(
    'misspelling',
    replaceToken(token, isUnrivaled ? bestSuggestion.word : chooseUnmarkedForm(token, closeWords, lexicon)),
  );
}

/** A short function word typed with no space after it: queterminar. */
function checkMissingSpace(token: Token, { lexicon, mode }: RuleContext): Finding | undefined {
  const { word } = token;
  if (mode === 'speech' || !isMisspelled(token) || isCapitalized(token.text) || lexicon.isEnglishWord(word))
    return undefined;
  const splitIndex = [...word].findIndex(
    (_, index) =>
      MARKERS.fusedWithNextWord.has(word.slice(0, index)) &&
      word.length - index >= MIN_AMBIGUOUS_WORD_LENGTH &&
      lexicon.getEntry(word.slice(index)).frequency === 'core',
  );
  if (splitIndex < 0) return undefined;
  return createFinding('fusedWords', replaceToken(token, `${word.slice(0, splitIndex)} ${word.slice(splitIndex)}`));
}

/** Whether the word before token cannot be a pronoun, and so needs a noun after it. */
function requiresNoun(token: Token): boolean {
  const { previous, next } = token;
  if (isIn(previous, MARKERS.beforeNoun) || (isRare(token) && isIn(previous, DETERMINERS.pronounHomograph)))
    return true;
  const endsPhrase = previous.word === 'el' && isDelimiter(next);
  return (
    isPrecededBy(token, canBePreposition, anyOf(DETERMINERS.definite, 'mi')) && (!canBeCoreVerb(token) || endsPhrase)
  );
}

/** A conjugated verb where a noun must stand is a misspelling of that noun: un trabaje. */
function checkVerbAfterDeterminer(token: Token, { lexicon, speller, mode }: RuleContext): Finding | undefined {
  const { previous } = token;
  const modifier = previous.entry.determiner ?? previous.entry.adjective;
  if (mode === 'speech' || !modifier || isAnyOf(token, isListed, canBeNoun, canBeAdjective, isName)) return undefined;
  // The dictionary leaves out some nouns that are spelled like a verb form.
  const mayBeUnlistedNoun = token.word.endsWith('o') && !canBeCoreVerb(token);
  const mayBeInfinitive = previous.word === 'al' && canBeCoreVerb(token);
  if (!canBeFinite(token) || mayBeUnlistedNoun || mayBeInfinitive || !requiresNoun(token)) return undefined;

  const suggestion = speller.findSuggestions(token.word).find(({ word, cost }) => {
    const entry = lexicon.getEntry(word);
    return cost <= MAX_COST && entry.isListed && entry.noun && agreesWith(modifier, entry.noun);
  });
  return createFinding('verbAfterDeterminer', replaceToken(token, suggestion?.word), { determiner: previous });
}

export const spellingRules: Rule[] = [
  { check: checkFusedWords },
  { check: checkSplitWord },
  { check: checkPortugueseNominal },
  { check: checkSpelling },
  { check: checkMissingSpace },
];

/** Runs after the homophone rules, which know the intended word where this one can only guess it. */
export const nounSpellingRules: Rule[] = [{ check: checkVerbAfterDeterminer }];
