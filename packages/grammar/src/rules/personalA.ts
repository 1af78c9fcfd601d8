import { findHeadNoun, isJoinedToSpeaker } from '../analysis/nounPhrases';
import { findNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findSubject } from '../analysis/subjects';
import { getLemma, getNominal, isPersonNoun, type Token } from '../analysis/token';
import {
  getFiniteReading,
  hasAttachedPronoun,
  isFiniteVerb,
  isFormOfAny,
  isPerfectParticiple,
} from '../analysis/verbs';
import { DEMONSTRATIVES, POSSESSIVES } from '../lexicon/functionWords';
import { getGivenNameGender } from '../lexicon/names';
import { createWordSet } from '../text/wordLists';
import { deleteToken, prependPreposition, type Finding, type Rule } from './rule';

const TRANSITIVE_VERBS = createWordSet(`
  ver visitar conocer amar ayudar llamar invitar extrañar admirar abrazar besar saludar escuchar mirar esperar buscar
  cuidar respetar apoyar querer odiar acompañar proteger matar salvar recoger encontrar llevar inspirar preguntar decir
  presentar calmar abandonar describir olvidar recordar convencer atacar rescatar
  entrevistar elogiar adorar felicitar criticar insultar perdonar defender animar`);
/** Verbs whose object, when it is a name, is a person and not a place or a title. */
const PERSON_ONLY_VERBS = createWordSet('ayudar invitar abrazar besar saludar acompañar');

/** The object of these may be someone unknown, who takes no a. */
const SEARCH_VERBS = createWordSet('buscar querer encontrar');
/** These also name things. */
const AMBIGUOUS_PERSON_NOUNS = createWordSet('personaje modelo guía policía miembro genio');

const THING_VERBS = createWordSet('escuchar oír buscar visitar conocer ver');
const THING_NOUNS = createWordSet(
  'música canción historia noticia conversación película programa deporte libro teléfono llave',
);
const DESTINATION_NOUNS = createWordSet('lugar museo monumento restaurante parque sitio playa');

/** al ver mi padre la carta, lo puede ayudar mi madre, ¿qué quiere ver tu hijo?, lo que quiere decir el autor */
function mayInvertInfinitive(verb: Token): boolean {
  const { previous } = verb;
  if (previous.word === 'al') return true;
  const hasObjectPronoun =
    !/^(gust|encant)/.test(previous.word) && hasPreviousToken(verb, ({ tag }) => tag === 'clitic', 4);
  const isQuestion = hasPreviousToken(verb, ({ word }) => /^(qué|cuándo|cómo|dónde|¿)$/.test(word), 4);
  const isRelative =
    previous.previous.word === 'que' && previous.entry.verbs.some(({ person }) => person?.startsWith('3'));
  return hasObjectPronoun || isQuestion || isRelative;
}

/** Whether the noun phrase after verb may be its subject: ayer llamó mi madre. */
function mayPrecedeSubject(verb: Token, head: Token): boolean {
  const conjugatedVerb = isPerfectParticiple(verb) ? verb.previous : verb;
  if (!getFiniteReading(conjugatedVerb)) return mayInvertInfinitive(verb);
  const headPerson = getNominal(head)?.number === 'plural' ? '3p' : '3s';
  return (
    conjugatedVerb.entry.verbs.some(({ person }) => person === headPerson) && !findSubject(conjugatedVerb)?.isHuman
  );
}

function isPersonPronoun(verb: Token, { word }: Token): boolean {
  if (word === 'alguien') return !isFormOfAny(verb, SEARCH_VERBS);
  if (word === 'otros') return verb.word === 'ayudar' && /^(para|quiero|gusta)$/.test(verb.previous.word);
  return word === 'nadie';
}

function findPersonObject(verb: Token, first: Token): Token | undefined {
  const takesOnlyPeople = isFormOfAny(verb, PERSON_ONLY_VERBS);
  if (first.tag === 'pronoun') return isPersonPronoun(verb, first) ? first : undefined;
  if (first.tag === 'name') return takesOnlyPeople || getGivenNameGender(first.word) ? first : undefined;

  const isSpecific =
    POSSESSIVES.has(first.word) ||
    DEMONSTRATIVES.has(first.word) ||
    /^(el|la|los|las)$/.test(first.word) ||
    (/^tod[oa]s$/.test(first.word) && first.next.tag === 'determiner');
  const head =
    (isSpecific || isFormOf(verb, 'ayudar')) && !/^(al|del)$/.test(first.word) ? findHeadNoun(first) : undefined;
  if (!head) return undefined;
  if (head.word === 'familia' || head.word === 'gente') {
    return POSSESSIVES.has(first.word) || takesOnlyPeople ? head : undefined;
  }
  return isPersonNoun(head) && !AMBIGUOUS_PERSON_NOUNS.has(getLemma(head)) && !head.entry.adjective ? head : undefined;
}

/** visito mi abuela */
function checkMissingA(token: Token): Finding | undefined {
  if (!isFormOfAny(token, TRANSITIVE_VERBS) || token.previous.tag === 'clitic' || hasAttachedPronoun(token)) {
    return undefined;
  }
  const first = token.next.word === 'mucho' ? token.next.next : token.next;
  const head = findPersonObject(token, first);
  if (!head || isJoinedToSpeaker(head) || mayPrecedeSubject(token, head)) return undefined;
  if (isFiniteVerb(findNextToken(head, (other) => other.tag !== 'clitic' && other.word !== 'no'))) return undefined;
  return {
    pattern: 'personal_a',
    first,
    replacement: prependPreposition('a', first),
    reason: {
      en: `the object of “${token.word}” is a specific person, so it takes “a”`,
      es: `el complemento de “${token.word}” es una persona concreta, así que lleva “a”`,
      pt: `o objeto de “${token.word}” é uma pessoa específica, então leva “a”`,
    },
  };
}

/** escucho a música, busco a mis llaves */
function checkABeforeThing(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const head = word === 'a' && isFormOfAny(previous, THING_VERBS) ? findHeadNoun(next) : undefined;
  if (!head || previous.previous.tag === 'clitic' || hasAttachedPronoun(previous)) return undefined;
  // With other verbs the phrase may say where someone goes: fui a ver a la playa el atardecer.
  const isVisitedPlace = isFormOf(previous, 'visitar') && DESTINATION_NOUNS.has(getLemma(head));
  if (!isVisitedPlace && !THING_NOUNS.has(getLemma(head))) return undefined;
  return {
    pattern: 'personal_a',
    ...deleteToken(token),
    reason: {
      en: `“${head.word}” is not a person, so it takes no “a”`,
      es: `“${head.word}” no es una persona, así que no lleva “a”`,
      pt: `“${head.word}” não é uma pessoa, então não leva “a”`,
    },
  };
}

export const personalARules: Rule[] = [
  { check: checkMissingA, tags: ['verb'] },
  { check: checkABeforeThing, tags: ['preposition'] },
];
