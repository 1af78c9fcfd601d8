import { REFLEXIVE_PRONOUNS, type PersonOrVos } from '@coach/spanish';
import { findHeadNoun } from '../analysis/nounPhrases';
import { hasNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { describePhrase, findAntecedent, findSubject, type Subject } from '../analysis/subjects';
import {
  getLemma,
  getNominal,
  isDelimiter,
  isPersonNoun,
  skipAdverbsAfter,
  skipAdverbsBefore,
  type Token,
} from '../analysis/token';
import {
  findBeforeVerbGroup,
  getFiniteReading,
  isFiniteVerb,
  isFormOfAny,
  isInfinitive,
  reconjugateVerb,
  type FiniteReading,
} from '../analysis/verbs';
import { isPluralPerson, SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { GUSTAR_VERBS, LIKING_VERBS, SENTIENT_NOUNS } from '../lexicon/wordClasses';
import { removeDiacritics } from '../text/orthography';
import { createWordSet } from '../text/wordLists';
import { explainVerbAgreement } from './agreement';
import type { Finding, Rule, RuleContext } from './rule';

const INTRANSITIVE_VERBS = createWordSet('ser estar venir llegar existir ocurrir vivir');

const EVERYDAY_TRANSITIVE_VERBS = createWordSet('tener hablar estudiar comer beber necesitar usar practicar escribir');

/** Ser may agree with the noun after it: el problema son los precios, el jefe soy yo. */
function mayAgreeWithPredicate(verb: Token, reading: FiniteReading, subject: Subject): boolean {
  const copula = isFormOf(verb.next, 'ser') ? verb.next : verb;
  if (!isFormOf(copula, 'ser') || SUBJECT_PRONOUNS.has(subject.head.word)) return false;
  const predicate = skipAdverbsAfter(copula);
  if (subject.number === 'plural') return !subject.isHuman && (subject.isCoordinated || predicate.word === 'lo');
  const isSingularPredicate =
    predicate.tag === 'determiner' &&
    getNominal(predicate)?.number === 'singular' &&
    !hasNextToken(predicate, ({ word }) => word === 'y');
  const isAdjective = predicate.tag === 'adjective' && predicate.next.tag !== 'noun';
  const isOrigin = predicate.word === 'de' && predicate.next.tag === 'name' && reading.person === '3p';
  return !(isAdjective || isOrigin || (isSingularPredicate && reading.person === '3p'));
}

/** la misma opinión tienen mis padres */
function precedesHumanSubject(verb: Token, person: PersonOrVos): boolean {
  const head = /^(el|l[ao]s?|[mts][iu]s?)$/.test(verb.next.word) ? findHeadNoun(verb.next) : undefined;
  const phrase = head && !isFormOf(verb, 'ser') ? describePhrase({ first: verb.next, head }) : undefined;
  return phrase?.isHuman === true && phrase.person === person;
}

/** Whether a phrase that is not a personal pronoun may be something other than the subject of verb. */
function mayHaveOtherSubject(verb: Token, { person, tense }: FiniteReading, subject: Subject): boolean {
  const { head, first, isHuman } = subject;
  if (subject.person === '1p' || SUBJECT_PRONOUNS.has(head.word)) return false;
  // A name before the first or second person may be a vocative with no comma: Ana tienes razón.
  if (head.tag === 'name' && !subject.isCoordinated) return !isHuman || person !== '3p';
  // An amount takes a singular verb: diez euros es mucho.
  if (first.tag === 'numeral' && !isHuman) return true;
  if (first.tag === 'noun' || first.tag === 'adjective') {
    return !(isHuman && subject.number === 'plural' && person === '3s');
  }
  // A plural noun may include the speaker or the listener: los estudiantes somos.
  if (person === '1p' || person === '2p' || tense === 'imperativeAffirmative') return true;

  if (!person.startsWith('3')) {
    // A topic may come before the speaker's own verb: la gente creo que exagera.
    if (/^(creo|supongo|sé|imagino|espero)$/.test(verb.word) && /^(que|si|dónde|qué|cómo)$/.test(verb.next.word))
      return true;
    const isAgent =
      isHuman || (SENTIENT_NOUNS.has(getLemma(head)) && verb.next.word !== 'que' && head.word !== 'gente');
    const mayBeObject = isAgent ? verb.previous.word.startsWith('l') : !isFormOfAny(verb, INTRANSITIVE_VERBS);
    return mayBeObject || (!isHuman && head.tag !== 'noun');
  }
  if (isHuman) return false;
  if (precedesHumanSubject(verb, person)) return true;
  return subject.isCoordinated ? head.tag !== 'name' : head.tag === 'pronoun' && subject.number === 'singular';
}

function agreesWithSubject(verb: Token, reading: FiniteReading, subject: Subject): boolean {
  const allowsCommand = verb.previous.tag === 'pronoun';
  const hasPerson = verb.entry.verbs.some(
    ({ person, tense }) => person === subject.person && (allowsCommand || tense !== 'imperativeAffirmative'),
  );
  const mixesTuAndVos = [subject.person, reading.person].every((person) => person === 'vos' || person === '2s');
  const includesListener = subject.isCoordinated && reading.person === '2p';
  const mayEndList =
    subject.mayBeCoordinated && (isPluralPerson(reading.person) || subject.first.previous.word === ',');
  return hasPerson || mixesTuAndVos || includesListener || mayEndList;
}

function conjugateForSubject(verb: Token, reading: FiniteReading, subject: Subject): Finding {
  const { person } = subject;
  const replacement = reconjugateVerb(reading, {
    person,
    tense: reading.tense === 'imperativeAffirmative' ? 'present' : reading.tense,
  });
  const finding: Finding = {
    pattern: 'agreement.subject_verb',
    first: verb,
    replacement,
    reason: explainVerbAgreement(subject),
  };
  if (replacement && verb.previous.word === 'se' && !person.startsWith('3')) {
    return {
      ...finding,
      first: verb.previous,
      last: verb,
      replacement: `${REFLEXIVE_PRONOUNS[person]} ${replacement}`,
    };
  }

  // The learner may instead have left out an accent: ella hablo, ella habló.
  const preterite = reconjugateVerb(reading, { tense: 'preterite', person });
  const isHomograph =
    preterite && preterite !== replacement && removeDiacritics(preterite) === removeDiacritics(verb.word);
  return isHomograph ? { ...finding, alternatives: [preterite] } : finding;
}

/** los niños come, tú tiene */
function checkSubjectVerb(token: Token, { mode }: RuleContext): Finding | undefined {
  const reading = getFiniteReading(token);
  if (!reading || token.word === 'hay' || reading.pronouns.length > 0) return undefined;
  const subject = findSubject(token);
  if (!subject || agreesWithSubject(token, reading, subject)) return undefined;

  const isPronoun = SUBJECT_PRONOUNS.has(subject.head.word);
  const mayEndEarlierSentence = mode === 'speech' && isPronoun && findBeforeVerbGroup(token) !== subject.head;
  const isExperiencer = isFormOfAny(token, GUSTAR_VERBS) && (subject.isHuman || subject.head.tag === 'name');
  if (mayEndEarlierSentence || isExperiencer) return undefined;
  if (mayHaveOtherSubject(token, reading, subject) || mayAgreeWithPredicate(token, reading, subject)) return undefined;
  return conjugateForSubject(token, reading, subject);
}

/** yo trabajar, mi madre cocinar */
function checkUnconjugatedVerb(token: Token): Finding | undefined {
  const [reading] = token.entry.verbs;
  const subject = isInfinitive(token) && reading?.pronouns.length === 0 ? findSubject(token) : undefined;
  if (!reading || !subject?.isHuman || subject.first.tag === 'noun' || /[¿¡]/.test(subject.first.previous.word)) {
    return undefined;
  }
  const isElliptical =
    subject.mayBeCoordinated || (/^(y|pero|,)$/.test(subject.first.previous.word) && !subject.isCoordinated);
  if ((isElliptical && hasPreviousToken(subject.first, isInfinitive)) || isFiniteVerb(token.next)) return undefined;
  // The future subjunctive of Portuguese looks like the infinitive: cuando yo llegar, voy a llamar.
  const isFutureClause =
    subject.first.previous.word === 'cuando' &&
    hasNextToken(
      token,
      (other) =>
        getFiniteReading(other)?.tense === 'future' || (isFormOf(other, 'ir') && isInfinitive(other.next.next)),
    );
  const tense = isFutureClause ? 'presentSubjunctive' : 'present';
  return {
    pattern: 'agreement.subject_verb',
    first: token,
    replacement: reconjugateVerb({ ...reading, tense, person: subject.person }, {}),
    reason: explainVerbAgreement(subject),
  };
}

/** las personas que vive aquí, los libros que me gusta. These verbs take no object, so the antecedent is their subject. */
function checkRelativeVerb(token: Token): Finding | undefined {
  const isLiking = isFormOfAny(token, LIKING_VERBS);
  const reading = isLiking || isFormOfAny(token, INTRANSITIVE_VERBS) ? getFiniteReading(token) : undefined;
  const antecedent = reading?.person.startsWith('3') ? findAntecedent(token) : undefined;
  if (!reading || !antecedent || antecedent.person === reading.person) return undefined;
  const isPeople = antecedent.head.word === 'gente';
  if (antecedent.number !== 'plural' && !isPeople) return undefined;

  const complement = skipAdverbsAfter(token);
  const lacksOwnSubject = isLiking
    ? isDelimiter(complement) || isFiniteVerb(complement)
    : ['preposition', 'adjective'].includes(complement.tag) &&
      !isInfinitive(skipAdverbsAfter(complement)) &&
      complement.next.word !== 'que';
  if (!lacksOwnSubject || (isFormOf(token, 'vivir') && !antecedent.isHuman && !isPeople)) return undefined;
  const replacement = reconjugateVerb(reading, { person: antecedent.person });
  return { pattern: 'agreement.subject_verb', first: token, replacement, reason: explainVerbAgreement(antecedent) };
}

/** las personas que habla inglés. A bare noun after the verb is its object, so the antecedent is its subject. */
function checkTransitiveRelativeVerb(token: Token): Finding | undefined {
  const object = /^much[oa]$/.test(token.next.word) ? token.next.next : token.next;
  const hasObject = object.tag === 'noun' && !isPersonNoun(object) && isFormOfAny(token, EVERYDAY_TRANSITIVE_VERBS);
  const reading = hasObject && token.previous.tag !== 'clitic' ? getFiniteReading(token) : undefined;
  const antecedent = reading?.person === '3s' ? findAntecedent(token) : undefined;
  if (!reading || !antecedent?.isHuman || antecedent.number !== 'plural') return undefined;
  // The noun may be the subject of a verb before it, and the clause its object: dicen los médicos que tiene fiebre.
  const governor = skipAdverbsBefore(antecedent.first);
  if (governor.tag === 'verb' && !['tener', 'haber', 'ser', 'gustar'].some((verb) => isFormOf(governor, verb)))
    return undefined;
  const replacement = reconjugateVerb(reading, { person: '3p' });
  return { pattern: 'agreement.subject_verb', first: token, replacement, reason: explainVerbAgreement(antecedent) };
}

export const subjectVerbRules: Rule[] = [
  { check: checkUnconjugatedVerb, tags: ['verb'] },
  { check: checkSubjectVerb, tags: ['verb'] },
  { check: checkRelativeVerb, tags: ['verb'] },
  { check: checkTransitiveRelativeVerb, tags: ['verb'] },
];
