import { findHeadNoun, isJoinedToSpeaker } from '../analysis/nounPhrases';
import { findNextToken, hasNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findSubject, hasHumanSubject } from '../analysis/subjects';
import { getLemma, isClauseBoundary, isPersonNoun, type Token } from '../analysis/token';
import { hasTense, isFormOfAny, isGerund, isUnambiguousSer, substituteVerb } from '../analysis/verbs';
import { DEGREE_ADVERBS } from '../lexicon/functionWords';
import { ADVERBIAL_NOUNS, LANGUAGES, LIKING_VERBS, NATIONALITIES, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordMap, createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule } from './rule';

const STATE_ADJECTIVES = createWordSet(`
  contento enfermo enojado enfadado emocionado preocupado estresado embarazado enamorado harto sentado acostumbrado
  resfriado deprimido entusiasmado asustado ubicado situado lleno dispuesto satisfecho avergonzado devastado decepcionado frustrado
  lesionado hinchado mareado obsesionado`);
/** States when said of a person, but qualities or passives when said of a thing: el viaje es cansado. */
const PERSONAL_STATE_ADJECTIVES = createWordSet('cansado ocupado muerto agotado confundido dormido equivocado perdido');
const QUALITY_ADJECTIVES = createWordSet(
  'inteligente importante necesario posible famoso popular talentoso responsable honesto',
);
/** Those that are also adjectives. */
const PROFESSIONS = createWordSet('médico mecánico científico informático veterinario');
const STATE_PREPOSITIONS = createWordMap('interesado:en orgulloso:de seguro:de listo:para agradecido:por');
const RESULT_ADJECTIVES = createWordSet('abierto cerrado roto vacío sucio');
const OBJECT_NOUNS = createWordSet(
  'puerta ventana tienda banco museo restaurante vaso botella teléfono coche ropa camisa plato casa cuarto habitación cocina baño',
);
const EVENT_NOUNS = createWordSet('fiesta concierto reunión boda conferencia ceremonia');
const SCHOOL_NOUNS = createWordSet('escuela colegio universidad instituto primaria secundaria');
const DISTANCE_NOUNS = createWordSet('paso piso metro tanto poquito montón nivel punto kilómetro cuadra manzana calle');
const PLACE_ADVERBS = createWordSet('aquí allí ahí allá acá cerca lejos afuera dentro debajo detrás delante enfrente');
/** Things that have a location. An event takes ser: la fiesta es en mi casa. */
const LOCATED_NOUNS = createWordSet(`
  casa libro baño hotel restaurante escuela universidad ciudad pueblo parque museo banco tienda estación playa gato
  perro coche carro llave mesa apartamento biblioteca hospital oficina farmacia supermercado teléfono mochila`);

function replaceVerb(verb: Token, infinitive: string, reason: Reason): Finding {
  return { pattern: 'ser_estar', first: verb, replacement: substituteVerb(verb, infinitive), reason };
}

function explainLocation(word: string): Reason {
  return {
    en: `“${word}” is about where someone or something is, which takes “estar”`,
    es: `“${word}” se refiere al lugar de alguien o algo, y eso va con “estar”`,
    pt: `“${word}” se refere a onde alguém ou algo fica, e isso pede “estar”`,
  };
}

function findComplement(verb: Token): Token {
  return findNextToken(
    verb,
    (token) =>
      !(token.tag === 'adverb' && (DEGREE_ADVERBS.has(token.word) || /^(siempre|un|también)$/.test(token.word))),
  );
}

/** Whether verb may only put focus on its complement: es aquí donde vivo, lo que quiero es en Madrid. */
function mayBeCleft(verb: Token): boolean {
  return hasNextToken(verb, ({ word }) => /^(donde|cuando|como|que)$/.test(word), 8);
}

function isStateAdjective(verb: Token, adjective: Token): boolean {
  const lemma = getLemma(adjective);
  const { next } = adjective;
  if (
    adjective.tag !== 'adjective' ||
    (next.word === 'por' && hasTense(adjective, 'pastParticiple') && !hasTense(verb, 'present'))
  ) {
    return false;
  }
  if (STATE_ADJECTIVES.has(lemma)) return true;
  if (lemma === 'junto') return hasHumanSubject(verb) && isClauseBoundary(next);
  if (RESULT_ADJECTIVES.has(lemma)) {
    return (
      hasTense(verb, 'present') && isClauseBoundary(next) && OBJECT_NOUNS.has(getLemma(findSubject(verb)?.head ?? verb))
    );
  }
  const hasStateComplement =
    STATE_PREPOSITIONS.get(lemma) === next.word && !(lemma === 'seguro' && /^[smt][íi]$/.test(next.next.word));
  return (
    (PERSONAL_STATE_ADJECTIVES.has(lemma) || hasStateComplement) &&
    (hasHumanSubject(verb) || (hasStateComplement && lemma !== 'seguro'))
  );
}

/** soy cansado, es contenta, somos bien */
function checkSerWithState(token: Token): Finding | undefined {
  if (!isFormOf(token, 'ser') || token.word === 'sé') return undefined;
  const complement = findComplement(token);
  const endsClause = isClauseBoundary(complement.next);
  // Fue may be ir (todo fue bien, fue contento a casa) or open a passive (fue situado).
  const isGraded =
    complement.previous.word === 'muy' &&
    complement.tag === 'adjective' &&
    !/^(a|al|hacia|hasta)$/.test(complement.next.word);
  if (!isUnambiguousSer(token) && !isGraded) return undefined;

  const isCondition = /^(bien|mal)$/.test(complement.word) && endsClause && hasHumanSubject(token);
  const isAgreement = complement.word === 'de' && complement.next.word === 'acuerdo' && hasHumanSubject(token);
  const isWell = complement.word === 'bien' && endsClause;
  if (!isStateAdjective(token, complement) && !isCondition && !isAgreement && !isWell) return undefined;
  const state = isAgreement ? 'de acuerdo' : complement.word;
  return replaceVerb(token, 'estar', {
    en: `“${state}” describes a state, which takes “estar”`,
    es: `“${state}” describe un estado y va con “estar”`,
    pt: `“${state}” descreve um estado e pede “estar”`,
  });
}

/** ¿cuántos sois en casa?, ¿cómo eres en clase? */
function hasFrontedPredicate(verb: Token): boolean {
  return hasPreviousToken(
    verb,
    ({ word, previous }) => /^(cuánt[oa]s|cómo|qué|quién(es)?)$/.test(word) && previous.tag !== 'preposition',
    3,
  );
}

/** soy en casa, el banco es cerca */
function checkSerWithLocation(token: Token): Finding | undefined {
  if (!isUnambiguousSer(token) || mayBeCleft(token) || hasFrontedPredicate(token)) return undefined;
  const complement = findComplement(token);
  const noun =
    /^(el|la)$/.test(complement.next.word) && complement.next.next.word !== 'parte'
      ? complement.next.next
      : complement.next;
  const isFixedPhrase = ADVERBIAL_NOUNS.has(noun.word) || /^(sí|cierto|gran)$/.test(complement.next.word);
  if (!(complement.word === 'en' && !isFixedPhrase) && !PLACE_ADVERBS.has(complement.word)) return undefined;

  const place = complement.word === 'en' ? (findHeadNoun(complement.next) ?? complement.next) : complement;
  const hasLaterPredicate =
    (place.next.tag === 'determiner' && !/^(del|al|tod)/.test(place.next.word)) || DEGREE_ADVERBS.has(place.next.word);
  const subject = findSubject(token);
  const isPlaceInPlace = subject?.head.tag === 'name' && subject.first === subject.head && place.tag === 'name';
  const isTimeAtSchool =
    token.previous.word === 'cuando' &&
    token.previous.previous.tag === 'boundary' &&
    SCHOOL_NOUNS.has(place.word) &&
    token.word === 'era';
  const isLocated =
    hasHumanSubject(token) ||
    isPlaceInPlace ||
    isTimeAtSchool ||
    (subject !== undefined && LOCATED_NOUNS.has(getLemma(subject.head)));
  if (!isLocated || hasLaterPredicate || complement.next.next.tag === 'numeral') return undefined;
  return replaceVerb(token, 'estar', explainLocation(complement.word));
}

/** soy estudiando */
function checkSerWithGerund(token: Token): Finding | undefined {
  const { next } = token;
  if (!isUnambiguousSer(token) || !isGerund(next)) return undefined;
  const mayDescribeMeans =
    !hasHumanSubject(token) &&
    ((token.previous.tag !== 'boundary' && token.previous.word !== 'y') || mayBeCleft(token));
  if (mayDescribeMeans) return undefined;
  return replaceVerb(token, 'estar', {
    en: `an action in progress such as “${next.word}” takes “estar”`,
    es: `una acción en curso como “${next.word}” va con “estar”`,
    pt: `uma ação em andamento como “${next.word}” pede “estar”`,
  });
}

/** Returns the noun of a phrase that classifies the subject of verb: ella está una amiga, Ana está mi jefa. */
function findCategoryNoun(verb: Token, first: Token): Token | undefined {
  const head = /^(una?|mis?|sus?|tus?)$/.test(first.word) ? findHeadNoun(first) : undefined;
  if (!head || TIME_NOUNS.has(getLemma(head)) || DISTANCE_NOUNS.has(head.word) || isJoinedToSpeaker(head))
    return undefined;
  // With no subject of its own, the infinitive cannot say where someone is: estar una persona famosa es duro.
  const isRole =
    isPersonNoun(head) &&
    verb.word === 'estar' &&
    (verb.previous.tag === 'boundary' || isFormOfAny(verb.previous, LIKING_VERBS));
  return isRole || hasHumanSubject(verb) || findSubject(verb) ? head : undefined;
}

/** Returns the words from complement on that say what the subject of verb is. */
function findIdentity(verb: Token, complement: Token): string | undefined {
  if (complement.tag === 'adjective') {
    const lemma = getLemma(complement);
    // With an adverb of degree, a nationality describes behaviour: estás muy español.
    const isCategory =
      complement.previous === verb &&
      (LANGUAGES.has(lemma) || NATIONALITIES.has(lemma) || PROFESSIONS.has(lemma)) &&
      hasHumanSubject(verb);
    return isCategory || QUALITY_ADJECTIVES.has(lemma) ? complement.word : undefined;
  }
  if (isPersonNoun(complement)) {
    const mayBeState =
      complement.entry.adjective ||
      (hasTense(complement, 'pastParticiple') && getLemma(complement) !== 'abogado') ||
      /^(preso|prisionero|dios|mamá|papá)$/.test(getLemma(complement));
    return mayBeState ? undefined : complement.word;
  }
  if (/^un[oa]$/.test(complement.word) && complement.next.word === 'de')
    return findSubject(verb)?.isHuman && !/^(es[oa]s|est[oa]s)$/.test(complement.next.next.word)
      ? `${complement.word} de`
      : undefined;
  if (complement.word === 'de' && complement.next.tag === 'name') {
    const isDistance = hasPreviousToken(verb, ({ word }) => /^(lejos|cerca|distancia|cuánto|kilómetros)$/.test(word));
    return isDistance || /^(erasmus|rodríguez|dios)$/.test(complement.next.word)
      ? undefined
      : `de ${complement.next.text}`;
  }
  return findCategoryNoun(verb, complement)?.word;
}

/** estoy estudiante, está importante, estoy de Irlanda */
function checkEstarWithIdentity(token: Token): Finding | undefined {
  const identity = isFormOf(token, 'estar') ? findIdentity(token, findComplement(token)) : undefined;
  if (!identity) return undefined;
  return replaceVerb(token, 'ser', {
    en: `“${identity}” says what someone or something is, which takes “ser”`,
    es: `“${identity}” define a alguien o algo, y eso va con “ser”`,
    pt: `“${identity}” define alguém ou algo, e isso pede “ser”`,
  });
}

/** ¿dónde es mi libro? */
function checkSerInWhereQuestion(token: Token): Finding | undefined {
  if (token.previous.word !== 'dónde' || token.previous.previous.tag === 'preposition' || !isUnambiguousSer(token)) {
    return undefined;
  }
  const head = findHeadNoun(token.next);
  if (!hasHumanSubject(token) && !(head && (isPersonNoun(head) || LOCATED_NOUNS.has(getLemma(head))))) return undefined;
  return replaceVerb(token, 'estar', explainLocation('dónde'));
}

/** la fiesta está en mi casa */
function checkEstarWithEvent(token: Token): Finding | undefined {
  const { next } = token;
  if (!isFormOf(token, 'estar')) return undefined;
  const isPlace =
    next.word === 'en' && (next.next.tag === 'name' || LOCATED_NOUNS.has(findHeadNoun(next.next)?.word ?? ''));
  const isTime = next.word === 'a' && next.next.word === 'las' && next.next.next.tag === 'numeral';
  const event = isPlace || isTime ? findSubject(token)?.head : undefined;
  if (!event || !EVENT_NOUNS.has(getLemma(event))) return undefined;
  return replaceVerb(token, 'ser', {
    en: `an event such as “${event.word}” takes place with “ser”`,
    es: `el lugar y la hora de un evento como “${event.word}” van con “ser”`,
    pt: `o lugar e a hora de um evento como “${event.word}” pedem “ser”`,
  });
}

export const serEstarRules: Rule[] = [
  { check: checkSerWithState, tags: ['verb'] },
  { check: checkSerWithLocation, tags: ['verb'] },
  { check: checkSerWithGerund, tags: ['verb'] },
  { check: checkEstarWithIdentity, tags: ['verb'] },
  { check: checkSerInWhereQuestion, tags: ['verb'] },
  { check: checkEstarWithEvent, tags: ['verb'] },
];
