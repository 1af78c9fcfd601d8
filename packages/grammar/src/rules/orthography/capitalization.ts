import {
  canBeFormOf,
  canBeNationality,
  canBeNoun,
  isAnyOf,
  isDigits,
  isFiniteVerb,
  isFirstToken,
  isIn,
  isName,
  isPrecededBy,
  isSentenceInitial,
  isWord,
  noneOf,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, MARKERS, NOUNS, VERBS } from '../../data/wordClasses';
import { isMisspelled } from '../../spelling/context';
import { capitalize, indexByPlainForm, isCapitalized, isUpperCase } from '../../text/orthography';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

const LANGUAGES_BY_PLAIN_FORM = indexByPlainForm(ADJECTIVES.language);

/** Abril and Julio are also given names, and holidays such as "5 de Mayo" keep their capital. */
function isMonthInDate(month: Token): boolean {
  const takesPerson = (verb: Token): boolean => canBeFormOf(verb, VERBS.personAfterEn);
  return (
    isPrecededBy(month, noneOf(takesPerson), 'en') ||
    (isPrecededBy(month, isDigits, 'de') && !isAnyOf(month, 'mayo', 'julio'))
  );
}

/** The name of a country or of a school subject keeps its capital. */
function isLanguageOrNationality(token: Token): boolean {
  const { word, entry, previous } = token;
  if (!LANGUAGES_BY_PLAIN_FORM.has(word) && !canBeNationality(token)) return false;
  if (previous.word === 'en') return entry.adjective?.gender !== 'feminine';
  const modifiesNoun =
    canBeNoun(previous) && !isCapitalized(previous.text) && !isIn(token, ADJECTIVES.countryHomograph);
  return modifiesNoun || canBeFormOf(previous, VERBS.beforeLowerCaseLanguage);
}

function isCommonWord(token: Token): boolean {
  if (isIn(token, NOUNS.weekday)) return isIn(token.previous, MARKERS.beforeWeekday);
  return isIn(token, NOUNS.month) ? isMonthInDate(token) : isLanguageOrNationality(token);
}

function isPartOfName(token: Token): boolean {
  return isName(token.previous) || isCapitalized(skipForward(token, 'de').text);
}

/** Days, months, languages and nationalities are in lower case: hablo Español, el Lunes. */
function checkCommonWordCapital(token: Token): Finding | undefined {
  if (!isCommonWord(token) || isUpperCase(token.text) || isAnyOf(token, isSentenceInitial, isPartOfName))
    return undefined;
  return createFinding('commonWordCapital', replaceToken(token, LANGUAGES_BY_PLAIN_FORM.get(token.word) ?? token.word));
}

/** A full sentence starts with a capital letter. A message with no full stop is informal, and is not checked. */
function checkSentenceCapital(token: Token, { passage }: RuleContext): Finding | undefined {
  if (!isFirstToken(token) || !isWord(token) || token.text !== token.word || !passage.followsFullStop) return undefined;
  const lastToken = passage.tokens.at(-1);
  const isFullSentence =
    lastToken?.word === '.' && lastToken.previous.word !== '.' && passage.tokens.some(isFiniteVerb);
  return isFullSentence ? createFinding('sentenceCapital', replaceToken(token, capitalize(token.word))) : undefined;
}

/** A name starts with a capital letter: vivo en españa. */
function checkLowerCaseName(token: Token, { lexicon, speller }: RuleContext): Finding | undefined {
  const { text, word } = token;
  if (!isMisspelled(token) || text !== word || speller.findAccentVariants(word).length > 0) return undefined;
  return createFinding('nameCapital', replaceToken(token, lexicon.findSpanishName(word)));
}

export const capitalizationRules: Rule[] = [
  { check: checkCommonWordCapital, tags: ['name'] },
  { check: checkLowerCaseName },
];

export const sentenceCapitalRules: Rule[] = [{ check: checkSentenceCapital }];
