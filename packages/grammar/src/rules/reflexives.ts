import { attachPronouns, REFLEXIVE_PRONOUNS } from '@coach/spanish';
import { findSubject, hasHumanSubject } from '../analysis/subjects';
import { existsBefore, findAfter, isDelimiter, type Token } from '../analysis/token';
import { findConjugatedVerb, getFiniteReading, isFormOf, isFormOfAny, isInfinitive } from '../analysis/verbs';
import { DEGREE_ADVERBS } from '../lexicon/functionWords';
import { LIKING_VERBS } from '../lexicon/wordClasses';
import { createWordMap, createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule } from './rule';

/** Verbs that are always pronominal before this preposition. */
const PRONOMINAL_PREPOSITIONS = createWordMap(
  'enamorar:de quejar:de preocupar:por mudar:a graduar:de arrepentir:de enojar:con  casar:con',
);
/** Verbs that are pronominal when they have no object. */
const ROUTINE_VERBS = createWordSet('levantar acostar duchar divertir');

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

function requiresPronoun(verb: Token, infinitive: string): boolean {
  const complement = findAfter(verb, ({ word }) => !DEGREE_ADVERBS.has(word) && word !== 'mucho');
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
    return PRONOMINAL_PREPOSITIONS.get(infinitive) === complement.word && (!mayHaveObject || hasHumanSubject(verb));
  }
  const isClockTime =
    complement.word === 'a' && complement.next.next.tag === 'numeral' && complement.next.next.next.tag !== 'noun';
  return (
    verb.entry.verbs[0]?.person?.startsWith('1') === true &&
    (isClockTime ||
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
  if (!requiresPronoun(token, infinitive) || existsBefore(token, ({ word }) => word === 'lo', 3)) return undefined;
  return {
    pattern: 'verb.reflexive',
    first: token,
    replacement: `${REFLEXIVE_PRONOUNS[reading.person]} ${token.word}`,
    reason: explainPronominalVerb(infinitive),
  };
}

/** quiero sentir mejor, voy a mudar a Lima */
function checkBareInfinitive(token: Token): Finding | undefined {
  const verb = isInfinitive(token) && requiresPronoun(token, token.word) ? findConjugatedVerb(token) : undefined;
  const person = verb && verb.previous.tag !== 'clitic' ? getFiniteReading(verb)?.person : undefined;
  if (!verb || !person || verb.previous.word === 'que') return undefined;
  return {
    pattern: 'verb.reflexive',
    first: token,
    replacement: attachPronouns(token.word, [REFLEXIVE_PRONOUNS[findSubject(verb)?.person ?? person]]),
    reason: explainPronominalVerb(token.word),
  };
}

/** quiero relajarse, me gusta levantarse */
function checkAttachedPronoun(token: Token): Finding | undefined {
  const [reading] = token.entry.verbs;
  if (!isInfinitive(token) || reading?.pronouns.join() !== 'se') return undefined;
  const { previous } = token;
  const verb = findConjugatedVerb(token);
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
