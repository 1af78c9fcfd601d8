import { findHeadNoun, findPhraseEndingAt } from '../analysis/nounPhrases';
import { findNextToken, hasNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findSubject, hasHumanSubject } from '../analysis/subjects';
import { getLemma, getNominal, isDelimiter, isPersonNoun, type Token } from '../analysis/token';
import {
  findBeforeVerbGroup,
  getFiniteReading,
  hasTense,
  isFiniteVerb,
  isUnambiguousSer,
  reconjugateVerb,
  substituteVerb,
} from '../analysis/verbs';
import { POSSESSIVES } from '../lexicon/functionWords';
import { ADVERBIAL_NOUNS, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule } from './rule';

const SENSATIONS = createWordSet('hambre sed miedo prisa');
/** Sensations only when a person is the subject. */
const PERSONAL_SENSATIONS = createWordSet('calor sueño razón suerte');
const PUBLIC_NOUNS = createWordSet(
  'parque playa museo iglesia plaza tráfico montaña río lago turista metro aeropuerto',
);
const WEATHER_NOUNS = createWordSet('calor sol viento');

function isSerOrEstar(token: Token): boolean {
  return isUnambiguousSer(token) || isFormOf(token, 'estar');
}

function skipQuantifier(verb: Token): Token {
  return findNextToken(verb, ({ word }) => !/^(muy|much[oa]|tant?[oa]?)$/.test(word));
}

/** soy veinte años */
function checkAge(token: Token): Finding | undefined {
  const unit =
    isSerOrEstar(token) && token.next.tag === 'numeral'
      ? findNextToken(token, (other) => other.tag !== 'numeral' && other.word !== 'y')
      : undefined;
  if (unit?.word !== 'años') return undefined;
  const endsAge =
    isDelimiter(unit.next) ||
    unit.next.next.word === 'edad' ||
    /^(y|viej[oa]s?|ahora|cuando|pero)$/.test(unit.next.word);
  const isDuration = /^(preterite|future|conditional)$/.test(getFiniteReading(token)?.tense ?? 'future');
  const isAboutPerson = hasHumanSubject(token) || (/^(es|era|está)$/.test(token.word) && !findSubject(token)?.number);
  if (
    !(endsAge || findBeforeVerbGroup(token).word === 'cuando') ||
    isDuration ||
    !isAboutPerson ||
    /^(mayor|menor|más)/.test(unit.next.word)
  ) {
    return undefined;
  }
  return {
    pattern: 'tener_hacer',
    first: token,
    replacement: substituteVerb(token, 'tener'),
    reason: {
      en: 'age in “años” is given with “tener”',
      es: 'la edad en “años” se dice con “tener”',
      pt: 'a idade em “años” se diz com “tener”',
    },
  };
}

/** estoy hambre */
function checkSensation(token: Token): Finding | undefined {
  if (!isSerOrEstar(token)) return undefined;
  const { word } = skipQuantifier(token);
  const isSensation =
    (SENSATIONS.has(word) && isFormOf(token, 'estar')) ||
    ((SENSATIONS.has(word) || PERSONAL_SENSATIONS.has(word)) && hasHumanSubject(token));
  if (!isSensation) return undefined;
  return {
    pattern: 'tener_hacer',
    first: token,
    replacement: substituteVerb(token, 'tener'),
    reason: {
      en: `“${word}” is a noun and goes with “tener”`,
      es: `“${word}” es un sustantivo y va con “tener”`,
      pt: `“${word}” é um substantivo e vai com “tener”`,
    },
  };
}

/** es calor, está mucho frío */
function checkWeather(token: Token): Finding | undefined {
  const reading = isSerOrEstar(token) ? getFiniteReading(token) : undefined;
  // After a verb, the subject is a clause: lo que necesito es sol.
  if (!reading || reading.person === '2s' || isFiniteVerb(token.previous)) return undefined;
  const noun = skipQuantifier(token);
  const isCold =
    noun.word === 'frío' &&
    (noun.previous.word === 'mucho' ||
      (isUnambiguousSer(token) && [token.previous, noun.next].some(({ word }) => /^(hoy|afuera)$/.test(word))));
  if (
    !(WEATHER_NOUNS.has(noun.word) || isCold) ||
    noun.tag === 'name' ||
    noun.next.tag === 'adjective' ||
    findSubject(token)
  ) {
    return undefined;
  }
  return {
    pattern: 'tener_hacer',
    first: token,
    replacement: reconjugateVerb(reading, { infinitive: 'hacer', person: '3s' }),
    reason: {
      en: `weather such as “${noun.word}” is described with “hacer”`,
      es: `el tiempo, como en “${noun.word}”, se describe con “hacer”`,
      pt: `o tempo, como em “${noun.word}”, se descreve com “hacer”`,
    },
  };
}

/** hay mi libro en la mesa */
function checkHayWithDefinite(token: Token): Finding | undefined {
  const { next } = token;
  const head =
    token.word === 'hay' && (/^(el|la|los|las)$/.test(next.word) || POSSESSIVES.has(next.word))
      ? findHeadNoun(next)
      : undefined;
  if (!head || head.previous !== next || TIME_NOUNS.has(getLemma(head)) || /^qu[eé]$/.test(token.previous.word)) {
    return undefined;
  }
  if (token.previous.word !== 'dónde' && !/^(en|aquí|allí|cerca|sobre|[.?]?)$/.test(head.next.word)) return undefined;
  return {
    pattern: 'hay_estar',
    first: token,
    replacement: getNominal(next)?.number === 'plural' ? 'están' : 'está',
    reason: {
      en: `“${next.word} ${head.word}” is something specific, and “hay” only introduces something new`,
      es: `“${next.word} ${head.word}” es algo concreto, y “hay” solo presenta algo nuevo`,
      pt: `“${next.word} ${head.word}” é algo específico, e “hay” só apresenta algo novo`,
    },
  };
}

function explainExistence(words: string): Reason {
  return {
    en: `“hay” says that something such as “${words}” exists in a place`,
    es: `para decir que algo como “${words}” existe en un lugar se usa “hay”`,
    pt: `para dizer que algo como “${words}” existe em um lugar usa-se “hay”`,
  };
}

/** en mi ciudad están muchos parques */
function checkEstarWithIndefinite(token: Token): Finding | undefined {
  const reading =
    isSerOrEstar(token) && /^(much[oa]s?|una?)$/.test(token.next.word) ? getFiniteReading(token) : undefined;
  const head = reading && findHeadNoun(token.next);
  if (!reading || !head || reading.tense !== 'present' || hasHumanSubject(token) || TIME_NOUNS.has(getLemma(head))) {
    return undefined;
  }
  if (
    (isUnambiguousSer(token) && token.next.word.startsWith('un')) ||
    hasNextToken(head, ({ word }) => word === 'que' || word === 'más', 3)
  ) {
    return undefined;
  }

  const place = findPhraseEndingAt(findBeforeVerbGroup(token));
  if (
    place?.first.previous.word !== 'en' ||
    ADVERBIAL_NOUNS.has(place.head.word) ||
    !isDelimiter(place.first.previous.previous) ||
    isPersonNoun(head)
  ) {
    return undefined;
  }
  return {
    pattern: 'hay_estar',
    first: token,
    replacement: 'hay',
    reason: explainExistence(`${token.next.word} ${head.word}`),
  };
}

/** en mi ciudad tiene muchos parques, from the Portuguese "tem". Nobody owns these things. */
function checkExistentialTener(token: Token): Finding | undefined {
  const head = token.word === 'tiene' && token.previous.tag !== 'clitic' ? findHeadNoun(token.next) : undefined;
  const place = head && PUBLIC_NOUNS.has(getLemma(head)) ? findPhraseEndingAt(findBeforeVerbGroup(token)) : undefined;
  if (!head || place?.first.previous.word !== 'en' || place.first.previous.previous.tag !== 'boundary')
    return undefined;
  return { pattern: 'hay_estar', first: token, replacement: 'hay', reason: explainExistence(head.word) };
}

/** habían muchas personas */
function checkPluralHaber(token: Token): Finding | undefined {
  const reading = /^(habían|hubieron|habrán|hayan)$/.test(token.word) ? getFiniteReading(token) : undefined;
  const head = reading && findHeadNoun(token.next);
  if (
    !reading ||
    !head ||
    getNominal(head)?.number !== 'plural' ||
    (hasTense(head.next, 'pastParticiple') && head.next.word.endsWith('o'))
  ) {
    return undefined;
  }
  return {
    pattern: 'hay_estar',
    first: token,
    replacement:
      token.word === 'hayan' && !hasPreviousToken(token, ({ word }) => word === 'que')
        ? 'hay'
        : reconjugateVerb(reading, { person: '3s' }),
    reason: {
      en: `“haber” stays singular, even before a plural such as “${head.word}”`,
      es: `“haber” va en singular, incluso ante un plural como “${head.word}”`,
      pt: `“haber” fica no singular, mesmo antes de um plural como “${head.word}”`,
    },
  };
}

export const tenerHacerHayRules: Rule[] = [
  { check: checkAge, tags: ['verb'] },
  { check: checkSensation, tags: ['verb'] },
  { check: checkWeather, tags: ['verb'] },
  { check: checkHayWithDefinite, tags: ['verb'] },
  { check: checkEstarWithIndefinite, tags: ['verb'] },
  { check: checkExistentialTener, tags: ['verb'] },
  { check: checkPluralHaber, tags: ['verb'] },
];
