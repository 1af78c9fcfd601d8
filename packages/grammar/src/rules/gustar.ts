import { findHeadNoun, findPhraseEndingAt, findPreposition, getDefiniteArticle } from '../analysis/nounPhrases';
import { findNextToken, hasPreviousToken } from '../analysis/patterns';
import { findPreverbalPhrase } from '../analysis/subjects';
import {
  getLemma,
  getNominal,
  isClauseBoundary,
  isPersonNoun,
  listTokens,
  skipAdverbsAfter,
  skipAdverbsBefore,
  type Token,
} from '../analysis/token';
import {
  findBeforeVerbGroup,
  getFiniteReading,
  isFormOfAny,
  isInfinitive,
  reconjugateVerb,
  type FiniteReading,
} from '../analysis/verbs';
import { DATIVE_CLITICS } from '../lexicon/functionWords';
import type { GrammaticalNumber } from '../lexicon/inflection';
import { DATIVE_PRONOUNS } from '../lexicon/pronouns';
import { GUSTAR_VERBS, LIKING_VERBS, SENTIENT_NOUNS, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordMap, createWordSet } from '../text/wordLists';
import { getInlineText, prependPreposition, type Finding, type Reason, type Rule } from './rule';

const COLLECTIVE_NOUNS = createWordSet('gente familia mundo');
const STRESSED_PRONOUNS = createWordMap('yo:mí tú:ti');
const CLITICS_BY_PRONOUN = createWordMap(
  'mí:me ti:te él:le ella:le usted:le nosotros:nos nosotras:nos ellos:les ellas:les ustedes:les',
);

interface Theme {
  head: Token;
  number: GrammaticalNumber;
}

function precedesBareInfinitive(head: Token): boolean {
  const verb = findNextToken(head, (token) => token.tag === 'verb' || isClauseBoundary(token));
  return isInfinitive(verb) && verb.previous.tag !== 'preposition';
}

/** me duele todos los días, me gusta un montón, me gusta los sábados salir */
function mayBeAdverbial(first: Token, head: Token): boolean {
  const isLikedPeriod =
    isFormOfAny(first.previous, LIKING_VERBS) && /^(los|las)$/.test(first.word) && !precedesBareInfinitive(head);
  return /^(montón|barbaridad|mayoría)$/.test(head.word) || (TIME_NOUNS.has(getLemma(head)) && !isLikedPeriod);
}

/** Returns the thing that is liked, when it begins at first. */
function findTheme(first: Token): Theme | undefined {
  if (isInfinitive(first)) return { head: first, number: 'singular' };
  // A loanword has no readings, so its article gives the number: el rugby.
  if (/^(el|la)$/.test(first.word) && first.next.tag === 'unknown' && !first.next.word.endsWith('s')) {
    return { head: first.next, number: 'singular' };
  }
  const head = /^(al|del)$/.test(first.word) ? undefined : findHeadNoun(first);
  const number = head && !mayBeAdverbial(first, head) ? getNominal(head)?.number : undefined;
  return head && number && { head, number };
}

function conjugateForTheme(reading: FiniteReading, theme: Theme | undefined): string | undefined {
  return reconjugateVerb(reading, { person: theme?.number === 'plural' ? '3p' : '3s' });
}

function explainConstruction({ infinitive }: FiniteReading): Reason {
  return {
    en: `with “${infinitive}” the thing is the subject and the person is an indirect object`,
    es: `con “${infinitive}” la cosa es el sujeto y la persona es el complemento indirecto`,
    pt: `com “${infinitive}” a coisa é o sujeito e a pessoa é o objeto indireto`,
  };
}

/** me gusta los perros, me gustan bailar, me gusto el café */
function checkThemeAgreement(token: Token): Finding | undefined {
  const reading =
    isFormOfAny(token, GUSTAR_VERBS) && DATIVE_CLITICS.has(token.previous.word) ? getFiniteReading(token) : undefined;
  const theme = reading && findTheme(skipAdverbsAfter(token));
  const replacement = reading && conjugateForTheme(reading, theme);
  if (!reading || !theme || replacement === token.word) return undefined;

  const mayBeCoordinated =
    !isInfinitive(theme.head) && /^[y,e]$/.test(findNextToken(theme.head, isClauseBoundary).word);
  const before = findBeforeVerbGroup(token);
  const preverbal = findPreverbalPhrase(token);
  const mayHaveEarlierSubject =
    before.word === 'qué' ||
    (before.word === 'que' && before.previous.tag !== 'verb') ||
    (preverbal && !preverbal.isHuman && preverbal.person === reading.person);
  const isMeasure = /^un$/.test(token.next.word) && reading.infinitive === 'importar';
  const isTransitiveUse = !reading.person.startsWith('3') && !LIKING_VERBS.has(reading.infinitive);
  if ((reading.person === '3p' && mayBeCoordinated) || mayHaveEarlierSubject || isMeasure || isTransitiveUse) {
    return undefined;
  }
  return {
    pattern: 'gustar',
    first: token,
    replacement,
    reason: {
      en: `“${reading.infinitive}” agrees with “${theme.head.word}”, not with the person`,
      es: `“${reading.infinitive}” concuerda con “${theme.head.word}”, no con la persona`,
      pt: `“${reading.infinitive}” concorda com “${theme.head.word}”, não com a pessoa`,
    },
  };
}

/** yo gusto el café, gusto de bailar, ella gusta leer */
function checkPersonalConstruction(token: Token): Finding | undefined {
  const reading =
    isFormOfAny(token, LIKING_VERBS) && token.previous.tag !== 'clitic' ? getFiniteReading(token) : undefined;
  if (!reading) return undefined;

  const afterVerb = skipAdverbsAfter(token);
  const subject = findPreverbalPhrase(token);
  const person = subject?.isHuman ? subject.person : reading.person;
  // "Gustar de" is correct but literary; in the first person it is a transfer from Portuguese.
  const hasDe = afterVerb.word === 'de' && person.startsWith('1');
  const theme = findTheme(hasDe ? afterVerb.next : afterVerb);
  if (!theme || (person.startsWith('3') && !subject?.isHuman)) return undefined;

  const first = subject?.isHuman && subject.first === subject.head ? subject.head : token;
  const last = hasDe ? afterVerb : token;
  const words = listTokens(first, last).map((word) => {
    if (word === token) return `${DATIVE_PRONOUNS[person]} ${conjugateForTheme(reading, theme)}`;
    if (word === first) return `a ${STRESSED_PRONOUNS.get(word.word) ?? getInlineText(word)}`;
    return word === afterVerb ? (afterVerb.next === theme.head ? getDefiniteArticle(theme.head) : '') : word.word;
  });
  return { pattern: 'gustar', first, last, replacement: words.join(' ').trim(), reason: explainConstruction(reading) };
}

/** yo me gusta, mi hermano le gusta */
function checkExperiencerPreposition(token: Token): Finding | undefined {
  const reading = isFormOfAny(token, GUSTAR_VERBS) ? getFiniteReading(token) : undefined;
  const phrase = reading && findPreverbalPhrase(token);
  if (
    !reading ||
    !phrase ||
    (phrase.isCoordinated && phrase.head.tag === 'pronoun') ||
    !(phrase.isHuman || phrase.head.tag === 'name' || SENTIENT_NOUNS.has(getLemma(phrase.head)))
  ) {
    return undefined;
  }

  const hasTheme = findTheme(skipAdverbsAfter(token)) !== undefined;
  const matchesClitic = token.previous.word === DATIVE_PRONOUNS[phrase.person] && reading.person.startsWith('3');
  const lacksClitic = token.previous.tag !== 'clitic' && LIKING_VERBS.has(reading.infinitive) && phrase.isHuman;
  const isWrong = matchesClitic ? hasTheme || !phrase.person.startsWith('3') : lacksClitic && hasTheme;
  const maySharePreposition =
    phrase.mayBeCoordinated &&
    phrase.head.tag !== 'pronoun' &&
    hasPreviousToken(phrase.first, ({ word }) => word === 'a' || word === 'al', 6);
  if (!isWrong || maySharePreposition) return undefined;

  const stressedPronoun = STRESSED_PRONOUNS.get(phrase.first.word);
  const replacement = stressedPronoun ? `a ${stressedPronoun}` : prependPreposition('a', phrase.first);
  return { pattern: 'gustar', first: phrase.first, replacement, reason: explainConstruction(reading) };
}

/** mis padres le gusta viajar: with the thing after verb, the phrase before it is the person. */
function findCliticOfBarePhrase(verb: Token): string | undefined {
  const phrase =
    /^les?$/.test(verb.previous.word) && findTheme(skipAdverbsAfter(verb)) ? findPreverbalPhrase(verb) : undefined;
  const isExperiencer = phrase && (phrase.isHuman || COLLECTIVE_NOUNS.has(phrase.head.word));
  return phrase && isExperiencer && !phrase.mayBeCoordinated ? DATIVE_PRONOUNS[phrase.person] : undefined;
}

function findExpectedClitic(verb: Token): string | undefined {
  const phrase = findPhraseEndingAt(findBeforeVerbGroup(verb));
  const preposition = phrase && findPreposition(phrase);
  if (!phrase) return undefined;
  if (!preposition) return findCliticOfBarePhrase(verb);
  if (!/^al?$/.test(preposition.word) || !/^([^\p{L}]?|que|porque|pero)$/u.test(skipAdverbsBefore(preposition).word))
    return undefined;
  if (COLLECTIVE_NOUNS.has(phrase.head.word)) {
    const endsList = hasPreviousToken(preposition, ({ word }) => word === 'a', 5);
    return endsList ? undefined : 'le';
  }
  if (phrase.head.tag === 'pronoun') return CLITICS_BY_PRONOUN.get(phrase.head.word);
  return isPersonNoun(phrase.head) ? (getNominal(phrase.head)?.number === 'plural' ? 'les' : 'le') : undefined;
}

function explainClitic(experiencer: Token): Reason {
  const word = getInlineText(experiencer);
  return {
    en: `the pronoun stands for “${word}”, so it must match it`,
    es: `el pronombre se refiere a “${word}”, así que deben concordar`,
    pt: `o pronome se refere a “${word}”, então os dois devem concordar`,
  };
}

/** a mis padres le gusta, se gusta bailar */
function checkExperiencerClitic(token: Token): Finding | undefined {
  const reading =
    token.tag === 'clitic' && isFormOfAny(token.next, LIKING_VERBS) ? getFiniteReading(token.next) : undefined;
  if (!reading) return undefined;

  const isNeverDative =
    token.word === 'se' ? findTheme(skipAdverbsAfter(token.next)) !== undefined : !DATIVE_CLITICS.has(token.word);
  const defaultClitic =
    isNeverDative && token.previous.tag !== 'clitic' ? (token.word.endsWith('s') ? 'les' : 'le') : undefined;
  // The speaker or the listener may be one of the group: a los niños nos gusta.
  const expectedClitic = findExpectedClitic(token.next);
  const mayIncludeSpeaker = /^n?os$/.test(token.word) && findBeforeVerbGroup(token.next).tag !== 'pronoun';
  const replacement = mayIncludeSpeaker ? undefined : (expectedClitic ?? defaultClitic);
  if (replacement === token.word) return undefined;
  const experiencer = expectedClitic && findPhraseEndingAt(findBeforeVerbGroup(token.next));
  const reason =
    experiencer && findPreposition(experiencer)?.word.startsWith('a')
      ? explainClitic(experiencer.head)
      : explainConstruction(reading);
  return { pattern: 'gustar', first: token, replacement, reason };
}

export const gustarRules: Rule[] = [
  { check: checkExperiencerClitic, tags: ['clitic'] },
  { check: checkThemeAgreement, tags: ['verb'] },
  { check: checkPersonalConstruction, tags: ['verb'] },
  { check: checkExperiencerPreposition, tags: ['verb'] },
];
