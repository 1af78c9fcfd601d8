import { REFLEXIVE_PRONOUNS } from '@coach/spanish';
import { findHeadNoun, findPhraseEndingAt, findPreposition } from '../analysis/nounPhrases';
import { hasPreviousToken, isFormOf } from '../analysis/patterns';
import { getLemma, isClauseBoundary, isPersonNoun, skipAdverbsBefore, type Token } from '../analysis/token';
import { getFiniteReading, hasAttachedPronoun, isFormOfAny, isInfinitive } from '../analysis/verbs';
import { POSSESSIVES } from '../lexicon/functionWords';
import { PLACE_NAMES } from '../lexicon/names';
import { LIKING_VERBS, PLACE_NOUNS } from '../lexicon/wordClasses';
import { createWordMap, createWordSet } from '../text/wordLists';
import { deleteToken, replacePreposition, type Finding, type Reason, type Rule } from './rule';

const BARE_INFINITIVE_VERBS = createWordSet(
  'querer poder necesitar preferir decidir intentar desear soler gustar encantar deber planear lograr',
);
/** Keys are a verb and the preposition that learners put after it. */
const WRONG_PREPOSITIONS = createWordMap(`
  depender+en:de depender+sobre:de soñar+de:con soñar+sobre:con enamorar+con:de consistir+de:en
  confiar+de:en insistir+de:en preocupar+sobre:por quejar+sobre:de  pensar+de:en`);
/** After a preposition these open an adverbial, and not the complement of the verb: depende en gran medida. */
const ADVERBIAL_OPENERS = createWordSet(`
  gran buena parte última nuevo verdad repente pronto niño niña pequeño pequeña joven noche día madrugada todo cierta cada
  realidad vez`);
/** Verbs that take their preposition only in the pronominal form. */
const PRONOMINAL_VERBS = createWordSet('enamorar preocupar quejar casar');
const TRANSPORT_NOUNS = createWordSet('avión tren autobús coche carro bicicleta barco taxi metro bus');
const IMPERSONAL_ADJECTIVES = createWordSet(
  'importante necesario difícil fácil posible imposible divertido bueno mejor',
);

export function explainGovernment(word: string, preposition: string): Reason {
  return {
    en: `here “${word}” is followed by “${preposition}”`,
    es: `aquí “${word}” va seguido de “${preposition}”`,
    pt: `aqui “${word}” é seguido de “${preposition}”`,
  };
}

/** quiero a comer, es importante a estudiar */
function checkExtraPreposition(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (
    (word !== 'a' && word !== 'de') ||
    !isInfinitive(next) ||
    (/^(partir|pesar|ver|decir)$/.test(next.word) && /^(de|si|verdad)/.test(next.next.word))
  ) {
    return undefined;
  }
  // ¿Qué te gusta de bailar?
  const asksForAspect =
    isFormOfAny(previous, LIKING_VERBS) &&
    (previous.previous.tag !== 'clitic' ||
      hasPreviousToken(previous, (other) => /^(qu[eé]|es[ot]o?|algo|nada|todo)$/.test(other.word), 6));
  const takesDe = isFormOf(previous, 'deber') || asksForAspect;
  const isPronominal =
    (isFormOf(previous, 'decidir') || isFormOf(previous, 'deber')) &&
    (hasPreviousToken(previous, ({ tag }) => tag === 'clitic', 2) || hasAttachedPronoun(previous));
  const followsVerb = isFormOfAny(previous, BARE_INFINITIVE_VERBS) && !isPronominal && !(word === 'de' && takesDe);
  const followsAdjective =
    word === 'a' &&
    IMPERSONAL_ADJECTIVES.has(previous.word) &&
    hasPreviousToken(previous, (other) => isFormOf(other, 'ser'), 2) &&
    previous.previous.tag !== 'pronoun';
  if (!followsVerb && !followsAdjective) return undefined;
  return {
    pattern: 'preposition',
    ...deleteToken(token),
    reason: {
      en: `“${next.word}” follows “${previous.word}” with no preposition`,
      es: `“${next.word}” sigue a “${previous.word}” sin preposición`,
      pt: `“${next.word}” vem depois de “${previous.word}” sem preposição`,
    },
  };
}

function findPlacePreposition(infinitive: string, verb: Token, { word, next }: Token): string | undefined {
  if (word === 'de') {
    const isTransport = TRANSPORT_NOUNS.has(next.word) && next.next.next.word !== next.word;
    return isTransport && /^(ir|viajar|venir)$/.test(infinitive) ? 'en' : undefined;
  }
  const noun = findHeadNoun(next)?.word ?? '';
  if (next.word !== 'casa' && !PLACE_NAMES.has(next.word) && (!PLACE_NOUNS.has(noun) || noun === 'futuro'))
    return undefined;
  if (word === 'a') return infinitive === 'estar' ? 'en' : undefined;

  // Ir also says how things go (¿qué tal va en la escuela?), and shares its preterite with ser.
  const mayLackMotion =
    verb.word.startsWith('fu') || verb.previous.tag === 'clitic' || /^(cómo|tal)$/.test(verb.previous.word);
  return word === 'en' && (infinitive === 'llegar' || (infinitive === 'ir' && !mayLackMotion)) ? 'a' : undefined;
}

function findObjectPreposition(infinitive: string, verb: Token, { word, next }: Token): string | undefined {
  const preposition = word.replace(/l$/, '');
  const isNameOrPronoun = next.tag === 'name' || next.tag === 'pronoun';
  if (infinitive === 'casar') {
    const isPronominal = verb.previous.word === REFLEXIVE_PRONOUNS[getFiniteReading(verb)?.person ?? '3s'];
    const isSpouse = isNameOrPronoun || isPersonNoun(findHeadNoun(next) ?? next);
    return preposition === 'a' && isPronominal && isSpouse ? 'con' : undefined;
  }
  if (infinitive === 'pensar') {
    const asksOpinion = hasPreviousToken(verb, (other) => /^(qu[eé]|cuanto|eso|esto|lo|c[oó]mo|así)$/.test(other.word));
    if (asksOpinion || !(isNameOrPronoun || POSSESSIVES.has(next.word))) return undefined;
  }
  return WRONG_PREPOSITIONS.get(`${infinitive}+${preposition}`);
}

/** depende en, soñé de, voy de tren, llegué en casa */
function checkWrongPreposition(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const verb = previous.word === 'mucho' ? previous.previous : previous;
  const isPreposition = token.tag === 'preposition' || word === 'al' || word === 'del';
  if (verb.tag !== 'verb' || !isPreposition || ADVERBIAL_OPENERS.has(next.word)) return undefined;

  const infinitive = isFormOf(verb, 'ir') ? 'ir' : getLemma(verb);
  const preposition = findPlacePreposition(infinitive, verb, token) ?? findObjectPreposition(infinitive, verb, token);
  if (!preposition) return undefined;
  return {
    pattern: 'preposition',
    ...replacePreposition(token, preposition),
    reason: explainGovernment(PRONOMINAL_VERBS.has(infinitive) ? `${infinitive}se` : infinitive, preposition),
  };
}

/** voy al trabajo de bicicleta */
function checkTransportAfterDestination(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const destination =
    word === 'de' && TRANSPORT_NOUNS.has(next.word) && next.next.tag !== 'adjective'
      ? findPhraseEndingAt(previous)
      : undefined;
  const preposition = destination && findPreposition(destination);
  const isPlace =
    previous.tag === 'name' || /^(trabajo|casa|clase|centro|playa|escuela|universidad|colegio)$/.test(previous.word);
  if (!preposition || !isPlace || !/^al?$/.test(preposition.word) || !isFormOf(preposition.previous, 'ir'))
    return undefined;
  return { pattern: 'preposition', first: token, replacement: 'en', reason: explainGovernment('ir', 'en') };
}

/** busco por mis llaves */
function checkPrepositionBeforeObject(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const isSought =
    (word === 'para' || word === 'por') && isFormOf(previous, 'buscar') && previous.previous.tag !== 'clitic';
  const head = isSought && /^(una?|mis?|sus?)$/.test(next.word) ? findHeadNoun(next) : undefined;
  if (
    !head ||
    !/^(trabajo|llave|libro|apartamento|regalo|lugar|teléfono|perro|hotel|restaurante)$/.test(getLemma(head)) ||
    hasPreviousToken(previous, (other) => /^qu[eé]$/.test(other.word), 3)
  ) {
    return undefined;
  }
  return {
    pattern: 'preposition',
    ...deleteToken(token),
    reason: {
      en: `“buscar” takes “${head.word}” with no preposition`,
      es: `“buscar” lleva “${head.word}” sin preposición`,
      pt: `“buscar” leva “${head.word}” sem preposição`,
    },
  };
}

function findReplacementForA({ previous, next }: Token): string | undefined {
  const lemma = getLemma(previous);
  const verb = skipAdverbsBefore(previous);
  if (lemma === 'casado') {
    return previous.tag === 'adjective' && isPersonNoun(findHeadNoun(next) ?? next) ? 'con' : undefined;
  }
  if (isInfinitive(next)) {
    const isStateWithDe =
      /^(cansado|harto)$/.test(lemma) && isFormOf(verb, 'estar') && !/^(pesar|partir)$/.test(next.word);
    return isStateWithDe || /^(oportunidad|capaz|ganas|posibilidad)$/.test(previous.word) ? 'de' : undefined;
  }
  const isViewpoint = /^(mí|ti|nosotros)$/.test(next.word) && isClauseBoundary(next.next);
  const isEvaluation = (IMPERSONAL_ADJECTIVES.has(lemma) || lemma === 'especial') && isFormOf(verb, 'ser');
  return isViewpoint && isEvaluation ? 'para' : undefined;
}

function findComplementPreposition(token: Token): string | undefined {
  const { word, previous, next } = token;
  const adjective = previous.tag === 'adjective' ? getLemma(previous) : '';
  if (word === 'a') return findReplacementForA(token);
  if (word === 'con' && /^(enamorado|lleno)$/.test(adjective)) return 'de';
  if (next.tag !== 'determiner') return undefined;
  if (word === 'de' && adjective === 'interesado' && isFormOf(skipAdverbsBefore(previous), 'estar')) return 'en';

  const followsFeeling = word === 'para' && /^(pasión|admiración)$/.test(previous.word);
  return followsFeeling && hasPreviousToken(previous, (other) => isFormOf(other, 'tener'), 3) ? 'por' : undefined;
}

/** enamorado con ella, la oportunidad a viajar, es importante a mí */
function checkComplementPreposition(token: Token): Finding | undefined {
  const preposition = findComplementPreposition(token);
  if (!preposition) return undefined;
  return {
    pattern: 'preposition',
    ...replacePreposition(token, preposition),
    reason: explainGovernment(token.previous.word, preposition),
  };
}

export const prepositionRules: Rule[] = [
  { check: checkExtraPreposition, tags: ['preposition'] },
  { check: checkWrongPreposition, tags: ['preposition', 'determiner'] },
  { check: checkTransportAfterDestination, tags: ['preposition'] },
  { check: checkPrepositionBeforeObject, tags: ['preposition'] },
  { check: checkComplementPreposition, tags: ['preposition'] },
];
