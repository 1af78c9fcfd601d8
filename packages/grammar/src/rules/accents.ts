import { getVerbForms } from '@coach/spanish';
import { hasPreviousToken } from '../analysis/patterns';
import { isDelimiter, isSentenceInitial, type Token } from '../analysis/token';
import { isFiniteReading } from '../analysis/verbs';
import { ACCUSATIVE_CLITICS, DEGREE_ADVERBS, DEMONSTRATIVES } from '../lexicon/functionWords';
import type { LexiconEntry } from '../lexicon/lexicon';
import { PLACE_NAMES } from '../lexicon/names';
import { getContextPenalty, isMisspelled } from '../spelling/context';
import type { FuzzyMatch } from '../spelling/fuzzyIndex';
import { capitalize, isCapitalized, removeDiacritics } from '../text/orthography';
import { createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule, RuleContext } from './rule';

const MAX_ALTERNATIVE_COST = 8;

const NOMINAL_INTRODUCERS = createWordSet(
  'al del un mis tus su sus cada muy a de en con sin por para es soy son eres era',
);

const CLITIC_INTRODUCERS = createWordSet('yo tú él ella usted quién quien nadie alguien no nunca se me te nos');

const PLACE_NAMES_BY_PLAIN_FORM = new Map([...PLACE_NAMES].map((name) => [removeDiacritics(name), name]));

function explainDiacritics(replacement: string): Reason {
  const letters = [...replacement.toLowerCase()].filter((letter) => /[áéíóúüñ]/.test(letter)).join('”, “');
  if (letters === '') {
    return {
      en: 'this word has no accent mark',
      es: 'esta palabra no lleva tilde',
      pt: 'esta palavra não leva acento',
    };
  }
  return {
    en: `this word is written with “${letters}”`,
    es: `esta palabra se escribe con “${letters}”`,
    pt: `esta palavra se escreve com “${letters}”`,
  };
}

function createAccentFinding(token: Token, replacement: string, alternatives: string[] = []): Finding {
  const changesTilde = replacement.includes('ñ') !== token.word.includes('ñ');
  const pattern = changesTilde ? 'spelling' : 'accent';
  return { pattern, first: token, replacement, alternatives, reason: explainDiacritics(replacement) };
}

function isOnlyVoseo({ verbs, isListed }: LexiconEntry): boolean {
  return !isListed && verbs.length > 0 && verbs.every((reading) => reading.person === 'vos');
}

/** cancion, tambíen */
function checkUnknownWord(token: Token, { speller, lexicon }: RuleContext): Finding | undefined {
  if (!isMisspelled(token)) return undefined;

  const getPenalty = (word: string): number => getContextPenalty(token, lexicon.getEntry(word));
  const [replacement, ...alternatives] = speller
    .findAccentVariants(token.word)
    .filter((word) => !isOnlyVoseo(lexicon.getEntry(word)))
    .sort((first, second) => getPenalty(first) - getPenalty(second));
  if (!replacement) return undefined;

  // A rare word is less likely than a name, or than a near misspelling of a frequent word.
  const isLikelyAlternative = ({ word, cost }: FuzzyMatch): boolean =>
    word !== replacement && cost <= MAX_ALTERNATIVE_COST;
  const isRare = lexicon.getEntry(replacement).frequency === 'rare';
  const isDiminutive = /it[oa]s?$/.test(replacement);
  const mayBeName = isCapitalized(token.text) && !replacement.endsWith('mente');
  const isAmbiguous =
    isRare && (isDiminutive || mayBeName || speller.findSuggestions(token.word).some(isLikelyAlternative));
  return isAmbiguous ? undefined : createAccentFinding(token, replacement, alternatives);
}

function isBreast({ word, previous }: Token): boolean {
  return word === 'mama' && /^(cáncer|tumor)$/.test(previous.previous.word);
}

/** Whether no conjugated verb can follow the word before token. */
function requiresNominal({ previous }: Token): boolean {
  const { word } = previous;
  if (ACCUSATIVE_CLITICS.has(word)) return previous.previous.entry.wordClass === 'preposition';
  return NOMINAL_INTRODUCERS.has(word);
}

/** A noun or adjective that becomes a verb form without its accent: mi musica, el ultimo día. */
function checkVerbHomograph(token: Token, { speller, lexicon }: RuleContext): Finding | undefined {
  const { entry, word, previous } = token;
  const isPlainWord = token.tag === 'unknown' && !entry.isListed && word.length > 3 && word === removeDiacritics(word);
  if (!isPlainWord || !(entry.isUnanalyzedVerb || entry.verbs.some(isFiniteReading))) return undefined;

  const followsModifier = previous.entry.determiner !== undefined || DEGREE_ADVERBS.has(previous.word);
  const isLikelyVerb = previous.entry.wordClass === 'clitic' || previous.word === 'yo';
  const mayFollowClitic =
    ACCUSATIVE_CLITICS.has(previous.word) && entry.frequency !== 'rare' && !requiresNominal(token);
  if (mayFollowClitic && CLITIC_INTRODUCERS.has(previous.previous.word)) return undefined;
  const isNominalPosition =
    entry.frequency === 'rare'
      ? !isLikelyVerb || previous.word === 'lo'
      : requiresNominal(token) || (followsModifier && !entry.hasCoreVerb && !DEMONSTRATIVES.has(previous.word));
  if (!isNominalPosition || isBreast(token)) return undefined;

  const replacement = speller.findAccentVariants(word).find((variant) => lexicon.getEntry(variant).isListed);
  // An adjective would need a noun after it: el diario la publica hoy.
  if (mayFollowClitic && !lexicon.getEntry(replacement ?? '').noun && !token.next.entry.noun) return undefined;

  const isSafe =
    (entry.frequency === 'rare' && (previous.entry.verbs.length > 0 || previous.entry.adjective)) ||
    entry.isUnanalyzedVerb ||
    followsModifier ||
    requiresNominal(token) ||
    (previous.entry.noun && isDelimiter(token.next));
  return replacement && isSafe ? createAccentFinding(token, replacement) : undefined;
}

/** A vos command in the middle of a statement is a misplaced accent or ending: yo comé, ella hablá. */
function checkFalseVoseo(token: Token): Finding | undefined {
  const [reading] = token.entry.verbs;
  if (token.tag !== 'unknown' || !isOnlyVoseo(token.entry) || reading?.tense !== 'imperativeAffirmative') {
    return undefined;
  }
  const followsSubject =
    hasPreviousToken(token, ({ word }) => /^(yo|él|ella)$/.test(word), 2) &&
    !isSentenceInitial(token) &&
    token.previous.word !== ',';
  const followsVerbMarker =
    token.previous.entry.wordClass === 'clitic' || /^(no|que|cuando|porque)$/.test(token.previous.word);
  if (reading.pronouns.length > 0 || !(followsSubject || followsVerbMarker)) return undefined;

  const isThirdPerson = hasPreviousToken(token, ({ word }) => /^(él|ella|se)$/.test(word), 2);
  if (isThirdPerson || !token.word.endsWith('é')) {
    return createAccentFinding(token, getVerbForms(reading.infinitive, 'present', '3s')[0] ?? '');
  }
  return {
    pattern: 'verb.ending',
    first: token,
    replacement: getVerbForms(reading.infinitive, 'preterite', '1s')[0],
    reason: {
      en: `the past ending -é belongs to -ar verbs, not to “${reading.infinitive}”`,
      es: `la terminación de pasado -é es de los verbos en -ar, no de “${reading.infinitive}”`,
      pt: `a terminação de passado -é é dos verbos em -ar, não de “${reading.infinitive}”`,
    },
  };
}

/** Mexico, Espana. Other names are left as the learner wrote them. */
function checkPlaceName(token: Token): Finding | undefined {
  const name =
    token.tag === 'name' && token.previous.entry.wordClass === 'preposition'
      ? PLACE_NAMES_BY_PLAIN_FORM.get(token.word)
      : undefined;
  return name && name !== token.word && token.next.tag !== 'name'
    ? createAccentFinding(token, capitalize(name))
    : undefined;
}

/** A rare word that is an everyday one without its diacritics: sera, ensenar, pagare. */
function checkRareHomograph(token: Token, { speller, lexicon }: RuleContext): Finding | undefined {
  const { word, entry, previous } = token;
  if (token.tag !== 'unknown' || entry.frequency !== 'rare' || word !== removeDiacritics(word)) return undefined;
  const replacement = speller.findAccentVariants(word).find((variant) => {
    const { frequency, isListed, adjective } = lexicon.getEntry(variant);
    return (
      frequency === 'core' ||
      (isListed && adjective !== undefined && entry.adjective !== undefined && !/^(h[ae]|hab|hub)/.test(previous.word))
    );
  });
  const isRareNoun =
    (previous.entry.determiner && entry.noun && !lexicon.getEntry(replacement ?? '').noun) || isBreast(token);
  return replacement && !isRareNoun ? createAccentFinding(token, replacement) : undefined;
}

export const accentRules: Rule[] = [
  { check: checkUnknownWord },
  { check: checkVerbHomograph },
  { check: checkFalseVoseo },
  { check: checkPlaceName, tags: ['name'] },
  { check: checkRareHomograph },
];
