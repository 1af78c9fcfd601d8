import { findHeadNoun } from '../analysis/nounPhrases';
import { findSubject, hasHumanSubject } from '../analysis/subjects';
import {
  existsAfter,
  existsBefore,
  findAfter,
  getLemma,
  isDelimiter,
  isPersonNoun,
  type Token,
} from '../analysis/token';
import {
  getFiniteReading,
  isFormOf,
  isGerund,
  isInfinitive,
  isUnambiguousSer,
  substituteVerb,
} from '../analysis/verbs';
import { DEGREE_ADVERBS } from '../lexicon/functionWords';
import { TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule } from './rule';

const STATE_ADJECTIVES = createWordSet(`
  contento enfermo enojado enfadado emocionado preocupado estresado embarazado enamorado harto sentado acostumbrado
  resfriado deprimido entusiasmado asustado ubicado situado lleno dispuesto satisfecho avergonzado`);
/** States when said of a person, but qualities or passives when said of a thing: el viaje es cansado. */
const PERSONAL_STATE_ADJECTIVES = createWordSet('cansado ocupado muerto agotado confundido dormido');
const QUALITY_ADJECTIVES = createWordSet(
  'inteligente importante necesario posible famoso popular talentoso responsable honesto',
);
const PLACE_ADVERBS = createWordSet('aquí allí ahí allá cerca lejos');
/** Things that have a location. An event takes ser: la fiesta es en mi casa. */
const LOCATED_NOUNS = createWordSet(`
  casa libro baño hotel restaurante escuela universidad ciudad pueblo parque museo banco tienda estación playa gato
  perro coche carro llave mesa apartamento biblioteca hospital oficina farmacia supermercado teléfono mochila`);

function replaceVerb(verb: Token, infinitive: string, reason: Reason): Finding {
  return { pattern: 'ser_estar', first: verb, replacement: substituteVerb(verb, infinitive), reason };
}

function findComplement(verb: Token): Token {
  return findAfter(
    verb,
    (token) =>
      !(token.tag === 'adverb' && (DEGREE_ADVERBS.has(token.word) || /^(siempre|un|también)$/.test(token.word))),
  );
}

/** Whether verb may only put focus on its complement: es aquí donde vivo, lo que quiero es en Madrid. */
function mayBeCleft(verb: Token): boolean {
  return existsAfter(verb, ({ word }) => /^(donde|cuando|como|que)$/.test(word), 8);
}

/** soy cansado, es contenta */
function checkSerWithState(token: Token): Finding | undefined {
  if (!isUnambiguousSer(token)) return undefined;
  const complement = findComplement(token);
  const lemma = complement.tag === 'adjective' ? getLemma(complement) : '';
  const isState =
    STATE_ADJECTIVES.has(lemma) ||
    (PERSONAL_STATE_ADJECTIVES.has(lemma) && hasHumanSubject(token)) ||
    (lemma === 'interesado' && complement.next.word === 'en') ||
    (/^(orgulloso|seguro)$/.test(lemma) &&
      complement.next.word === 'de' &&
      hasHumanSubject(token) &&
      !/^[smt][íi]$/.test(complement.next.next.word));
  const isCondition =
    /^(bien|mal)$/.test(complement.word) && (isDelimiter(complement.next) || complement.next.tag === 'conjunction');
  const isAgreement = complement.word === 'de' && complement.next.word === 'acuerdo' && hasHumanSubject(token);
  if (!(isState && complement.next.word !== 'por') && !isCondition && !isAgreement) return undefined;
  const state = isAgreement ? 'de acuerdo' : complement.word;
  return replaceVerb(token, 'estar', {
    en: `“${state}” describes a state, which takes “estar”`,
    es: `“${state}” describe un estado y va con “estar”`,
    pt: `“${state}” descreve um estado e pede “estar”`,
  });
}

/** soy en casa, el banco es cerca, ¿dónde es el baño? */
function checkSerWithLocation(token: Token): Finding | undefined {
  if (!isUnambiguousSer(token) || isInfinitive(token) || mayBeCleft(token)) return undefined;
  const complement = findComplement(token);
  const isFixedPhrase = /^(realidad|general|parte|verdad|efecto|serio|cambio|extremo|sí|cierto|gran)$/.test(
    complement.next.word,
  );
  if (!(complement.word === 'en' && !isFixedPhrase) && !PLACE_ADVERBS.has(complement.word)) return undefined;

  const place = complement.word === 'en' ? (findHeadNoun(complement.next) ?? complement.next) : complement;
  const hasLaterPredicate =
    (place.next.tag === 'determiner' && !/^(del|al|tod)/.test(place.next.word)) || DEGREE_ADVERBS.has(place.next.word);
  const subject = findSubject(token);
  const isPlaceInPlace = subject?.head.tag === 'name' && subject.first === subject.head && place.tag === 'name';
  const isLocated =
    hasHumanSubject(token) || isPlaceInPlace || (subject !== undefined && LOCATED_NOUNS.has(getLemma(subject.head)));
  if (!isLocated || hasLaterPredicate || complement.next.next.tag === 'numeral') return undefined;
  return replaceVerb(token, 'estar', {
    en: `“${complement.word}” says where someone or something is, which takes “estar”`,
    es: `“${complement.word}” indica dónde se encuentra alguien o algo, y eso va con “estar”`,
    pt: `“${complement.word}” indica onde alguém ou algo fica, e isso pede “estar”`,
  });
}

/** soy estudiando */
function checkSerWithGerund(token: Token): Finding | undefined {
  const { next } = token;
  if (!isUnambiguousSer(token) || !isGerund(next)) return undefined;
  const mayDescribeMeans = !hasHumanSubject(token) && (token.previous.tag !== 'boundary' || mayBeCleft(token));
  if (mayDescribeMeans) return undefined;
  return replaceVerb(token, 'estar', {
    en: `an action in progress such as “${next.word}” takes “estar”`,
    es: `una acción en curso como “${next.word}” va con “estar”`,
    pt: `uma ação em andamento como “${next.word}” pede “estar”`,
  });
}

/** estoy estudiante, ella está una buena amiga, está importante */
function checkEstarWithIdentity(token: Token): Finding | undefined {
  if (!isFormOf(token, 'estar') || !getFiniteReading(token)) return undefined;
  const complement = findComplement(token);
  const isProfession =
    isPersonNoun(complement) &&
    !complement.entry.adjective &&
    !/[ai]d[oa]s?$|^pres/.test(complement.word.replace(/^abogad.*/, ''));
  const isQuality = complement.tag === 'adjective' && QUALITY_ADJECTIVES.has(getLemma(complement));
  const category = /^una?$/.test(complement.word) ? findHeadNoun(complement) : undefined;
  const isCategory =
    category &&
    !TIME_NOUNS.has(getLemma(category)) &&
    !/^(paso|piso|metro|tanto|poquito|montón|nivel|punto|kilómetro)$/.test(category.word) &&
    (hasHumanSubject(token) || findSubject(token));
  const isOrigin =
    complement.word === 'de' &&
    complement.next.tag === 'name' &&
    !existsBefore(token, ({ word }) => /^(lejos|cerca|distancia|cuánto)$/.test(word));
  if (!isProfession && !isQuality && !isCategory && !isOrigin) return undefined;

  const identity = isOrigin ? `de ${complement.next.text}` : (category ?? complement).word;
  return replaceVerb(token, 'ser', {
    en: `“${identity}” says what someone or something is, which takes “ser”`,
    es: `“${identity}” define a alguien o algo, y eso va con “ser”`,
    pt: `“${identity}” define alguém ou algo, e isso pede “ser”`,
  });
}

export const serEstarRules: Rule[] = [
  checkSerWithState,
  checkSerWithLocation,
  checkSerWithGerund,
  checkEstarWithIdentity,
];
