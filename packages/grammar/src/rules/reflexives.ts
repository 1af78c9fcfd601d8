import { attachPronouns, REFLEXIVE_PRONOUNS, type PersonOrVos } from '@coach/spanish';
import { findNextToken, findPreviousToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findSubject, hasHumanSubject } from '../analysis/subjects';
import { getNominal, isDelimiter, type Token } from '../analysis/token';
import { findConjugatedVerb, getFiniteReading, isFormOfAny, isInfinitive } from '../analysis/verbs';
import { DEGREE_ADVERBS } from '../lexicon/functionWords';
import { LIKING_VERBS } from '../lexicon/wordClasses';
import { createWordMap, createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule } from './rule';

/** Verbs that are always pronominal before this preposition. */
const PRONOMINAL_PREPOSITIONS = createWordMap(
  `enamorar:de quejar:de preocupar:por mudar:a graduar:de arrepentir:de enojar:con enfadar:con casar:con burlar:de
  convertir:en especializar:en concentrar:en enterar:de esforzar:por olvidar:de atrever:a`,
);
/** Those of them that also take a direct object. */
const TRANSITIVE_VERBS = createWordSet('convertir especializar concentrar olvidar burlar mudar');
/** Verbs that are pronominal when they have no object. */
const ROUTINE_VERBS = createWordSet('levantar acostar duchar divertir relajar');

const EXERCISE_VERBS = createWordSet(
  'hacer correr caminar nadar estudiar leer dormir descansar trabajar viajar practicar',
);
const PERSONS_BY_DATIVE = new Map<string, PersonOrVos>([
  ['me', '1s'],
  ['te', '2s'],
  ['le', '3s'],
  ['nos', '1p'],
  ['les', '3p'],
]);

const PERSON_REASON: Reason = {
  en: 'the reflexive pronoun matches the person who does the action',
  es: 'el pronombre reflexivo corresponde a la persona que hace la acción',
  pt: 'o pronome reflexivo corresponde à pessoa que faz a ação',
};

function explainPronominalVerb(infinitive: string): Reason {
  return {
    en: `in this sense the verb is “${infinitive}se” and needs its pronoun`,
    es: `con este sentido el verbo es “${infinitive}se” y necesita su pronombre`,
    pt: `neste sentido o verbo é “${infinitive}se” e precisa do pronome`,
  };
}

/** Returns the person who does the action of verb: salgo, quiero salir, me gusta salir. */
function findAgentPerson(verb: Token): PersonOrVos | undefined {
  const { previous } = verb;
  if (isInfinitive(verb) && isFormOfAny(previous, LIKING_VERBS)) return PERSONS_BY_DATIVE.get(previous.previous.word);
  const conjugatedVerb = findConjugatedVerb(verb);
  if (!conjugatedVerb || conjugatedVerb.previous.tag === 'clitic') return undefined;
  return findSubject(conjugatedVerb)?.person ?? getFiniteReading(conjugatedVerb)?.person;
}

/** el agua que convirtió en vino, convirtió en vino el agua, olvidé de nuevo las llaves */
function mayHaveDistantObject(verb: Token, preposition: Token): boolean {
  if (!isFormOfAny(verb, TRANSITIVE_VERBS)) return false;
  const afterComplement = findNextToken(
    preposition.next,
    (token) => token.tag === 'determiner' || token.word === 'que' || token.word === 'a' || isDelimiter(token),
  );
  const hasLaterObject = !isDelimiter(afterComplement) && afterComplement.previous.tag !== 'preposition';
  return (
    hasLaterObject ||
    /^(el|nuevo|repente|pronto|inmediato)$/.test(preposition.next.word) ||
    hasPreviousToken(verb, ({ word }) => /^qu[eé]$/.test(word), 5)
  );
}

function requiresPronoun(verb: Token, infinitive: string): boolean {
  const complement = findNextToken(verb, ({ word }) => !DEGREE_ADVERBS.has(word) && word !== 'mucho');
  if (infinitive === 'sentir') {
    const isState =
      (complement.tag === 'adjective' && !/^(frío|orgullo|vacío)$/.test(complement.word)) ||
      /^(bien|mal)$/.test(complement.word);
    return isState && !['noun', 'determiner', 'verb'].includes(complement.next.tag) && !/^sienta/.test(verb.word);
  }
  if (infinitive === 'llamar') {
    return verb.word === 'llamo' && complement.tag === 'name' && isDelimiter(complement.next);
  }
  if (infinitive === 'graduar' && complement.word === 'en') return true;
  if (!ROUTINE_VERBS.has(infinitive)) {
    const mayHaveObject = infinitive === 'casar' || infinitive === 'preocupar';
    const preposition = complement.word.replace(/^(a|de)l$/, '$1');
    if (PRONOMINAL_PREPOSITIONS.get(infinitive) !== preposition || mayHaveDistantObject(verb, complement)) return false;
    return !mayHaveObject || hasHumanSubject(verb);
  }
  const isClockTime =
    complement.word === 'a' && complement.next.next.tag === 'numeral' && complement.next.next.next.tag !== 'noun';
  return (
    findAgentPerson(verb)?.startsWith('1') === true &&
    (isClockTime ||
      (complement.word === 'en' && /^(relajar|divertir)$/.test(infinitive)) ||
      isDelimiter(complement) ||
      (complement.word === 'y' && infinitive !== 'levantar') ||
      (complement.word === 'temprano' && isDelimiter(complement.next)))
  );
}

/** siento triste, levanto a las siete */
function checkMissingPronoun(token: Token): Finding | undefined {
  const reading = token.previous.tag === 'clitic' ? undefined : getFiniteReading(token);
  if (!reading || reading.pronouns.length > 0) return undefined;
  const infinitive = isFormOf(token, 'sentir') ? 'sentir' : reading.infinitive;
  if (!requiresPronoun(token, infinitive) || hasPreviousToken(token, ({ word }) => word === 'lo', 3)) return undefined;
  return {
    pattern: 'verb.reflexive',
    first: token,
    replacement: `${REFLEXIVE_PRONOUNS[findAgentPerson(token) ?? reading.person]} ${token.word}`,
    reason: explainPronominalVerb(infinitive),
  };
}

/** quiero sentir mejor, voy a mudar a Lima */
function checkBareInfinitive(token: Token): Finding | undefined {
  const person = isInfinitive(token) && requiresPronoun(token, token.word) ? findAgentPerson(token) : undefined;
  if (!person || findConjugatedVerb(token)?.previous.word === 'que') return undefined;
  return {
    pattern: 'verb.reflexive',
    first: token,
    replacement: attachPronouns(token.word, [REFLEXIVE_PRONOUNS[person]]),
    reason: explainPronominalVerb(token.word),
  };
}

/** Returns the verb in "corro para relajarse". With an object, the purpose may be anyone's: busco un lugar para relajarse. */
function findVerbBeforePurpose({ previous }: Token): Token | undefined {
  const verb = findPreviousToken(previous, (token) => token.tag === 'verb' || isDelimiter(token), 3);
  const hasIndefiniteObject =
    verb.next.tag === 'determiner' || verb.next.tag === 'pronoun' || getNominal(verb.next)?.number === 'plural';
  return previous.word === 'para' && isFormOfAny(verb, EXERCISE_VERBS) && !hasIndefiniteObject
    ? findConjugatedVerb(verb)
    : undefined;
}

/** quiero relajarse, me gusta levantarse */
function checkAttachedPronoun(token: Token): Finding | undefined {
  const [reading] = token.entry.verbs;
  if (!isInfinitive(token) || reading?.pronouns.join() !== 'se') return undefined;
  const { previous } = token;
  const verb = findConjugatedVerb(token) ?? findVerbBeforePurpose(token);
  const person = verb?.entry.verbs.some((other) => other.person?.startsWith('3'))
    ? undefined
    : verb && getFiniteReading(verb)?.person;
  const pronoun = isFormOfAny(previous, LIKING_VERBS) ? previous.previous.word : person && REFLEXIVE_PRONOUNS[person];
  if (!pronoun || !/^(me|te|nos|os)$/.test(pronoun)) return undefined;
  return {
    pattern: 'verb.reflexive',
    first: token,
    replacement: attachPronouns(reading.infinitive, [pronoun]),
    reason: PERSON_REASON,
  };
}

/** yo se levanto, se divertimos */
function checkLeadingPronoun(token: Token): Finding | undefined {
  const { next } = token;
  const reading = token.word === 'se' ? getFiniteReading(next) : undefined;
  if (!reading || next.entry.verbs.some(({ person }) => person?.startsWith('3'))) return undefined;
  return {
    pattern: 'verb.reflexive',
    first: token,
    replacement: REFLEXIVE_PRONOUNS[reading.person],
    reason: PERSON_REASON,
  };
}

export const reflexiveRules: Rule[] = [
  { check: checkMissingPronoun, tags: ['verb'] },
  { check: checkBareInfinitive, tags: ['verb'] },
  { check: checkAttachedPronoun, tags: ['verb'] },
  { check: checkLeadingPronoun, tags: ['clitic'] },
];
