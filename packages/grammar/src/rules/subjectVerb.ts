import { REFLEXIVE_PRONOUNS } from '@coach/spanish';
import { findAntecedent, findSubject, type Subject } from '../analysis/subjects';
import {
  existsAfter,
  existsBefore,
  getLemma,
  getNominal,
  isDelimiter,
  listTokens,
  skipAdverbsAfter,
  type Token,
} from '../analysis/token';
import {
  getFiniteReading,
  isFiniteVerb,
  isFormOf,
  isFormOfAny,
  isInfinitive,
  reconjugateVerb,
  type FiniteReading,
} from '../analysis/verbs';
import { isPluralPerson, SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { GUSTAR_VERBS, LIKING_VERBS, TIME_NOUNS } from '../lexicon/wordClasses';
import { removeDiacritics } from '../text/orthography';
import { createWordSet } from '../text/wordLists';
import { getInlineText, type Finding, type Reason, type Rule } from './rule';

const INTRANSITIVE_VERBS = createWordSet('ser estar venir llegar existir ocurrir vivir');

function explainAgreement(subject: Subject): Reason {
  const words = listTokens(subject.first, subject.head).map(getInlineText).join(' ');
  return {
    en: `the verb must agree with its subject, “${words}”`,
    es: `el verbo debe concordar con su sujeto, “${words}”`,
    pt: `o verbo deve concordar com o sujeito, “${words}”`,
  };
}

/** Ser may agree with the noun after it: el problema son los precios, el jefe soy yo. */
function mayAgreeWithPredicate(verb: Token, reading: FiniteReading, subject: Subject): boolean {
  const copula = isFormOf(verb.next, 'ser') ? verb.next : verb;
  if (!isFormOf(copula, 'ser') || SUBJECT_PRONOUNS.has(subject.head.word)) return false;
  const predicate = skipAdverbsAfter(copula);
  if (subject.number === 'plural') return !subject.isHuman && (subject.isCoordinated || predicate.word === 'lo');
  const isSingularPredicate =
    predicate.tag === 'determiner' &&
    getNominal(predicate)?.number === 'singular' &&
    !existsAfter(predicate, ({ word }) => word === 'y');
  const isAdjective = predicate.tag === 'adjective' && predicate.next.tag !== 'noun';
  return !(isAdjective || (isSingularPredicate && reading.person === '3p'));
}

/** Whether a phrase that is not a personal pronoun may be something other than the subject of verb. */
function mayHaveOtherSubject(verb: Token, { person, tense }: FiniteReading, subject: Subject): boolean {
  if (subject.person === '1p') return false;
  // A name before the first or second person may be a vocative with no comma: Ana tienes razón.
  if (subject.head.tag === 'name' && !subject.isCoordinated) return !subject.isHuman || person !== '3p';
  const isAmount = subject.first.tag === 'numeral' && !subject.isHuman;
  if (isAmount) return true;
  const isBareNoun = subject.first.tag === 'noun' || subject.first.tag === 'adjective';
  if (isBareNoun && !(subject.isHuman && subject.number === 'plural' && person === '3s')) return true;
  // A plural noun may include the speaker or the listener: los estudiantes somos.
  if (person === '1p' || person === '2p' || tense === 'imperativeAffirmative') return true;
  if (!person.startsWith('3'))
    return subject.isHuman
      ? verb.previous.word.startsWith('l')
      : !isFormOfAny(verb, INTRANSITIVE_VERBS) || subject.head.tag !== 'noun' || TIME_NOUNS.has(getLemma(subject.head));
  return subject.isCoordinated
    ? !subject.isHuman && subject.head.tag !== 'name'
    : subject.head.tag === 'pronoun' && !subject.isHuman && subject.number === 'singular';
}

function checkSubjectVerb(token: Token): Finding | undefined {
  const reading = getFiniteReading(token);
  if (!reading || token.word === 'hay' || reading.pronouns.length > 0) return undefined;
  const subject = findSubject(token);
  if (
    !subject ||
    token.entry.verbs.some(
      ({ person, tense }) =>
        person === subject.person && (tense !== 'imperativeAffirmative' || token.previous.tag === 'pronoun'),
    )
  )
    return undefined;

  const isPronoun = SUBJECT_PRONOUNS.has(subject.head.word);
  const isVoseo = [subject.person, reading.person].every((person) => person === 'vos' || person === '2s');
  const isExperiencer = isFormOfAny(token, GUSTAR_VERBS) && (subject.isHuman || subject.head.tag === 'name');
  const includesListener = subject.isCoordinated && reading.person === '2p';
  if (
    isVoseo ||
    isExperiencer ||
    includesListener ||
    (subject.mayBeCoordinated && (isPluralPerson(reading.person) || subject.first.previous.word === ','))
  )
    return undefined;
  if ((!isPronoun && mayHaveOtherSubject(token, reading, subject)) || mayAgreeWithPredicate(token, reading, subject))
    return undefined;

  // The learner may also have left out an accent: ella hablo, ella habló.
  const preterite = reconjugateVerb(reading, { tense: 'preterite', person: subject.person });
  const agreeingForm = reconjugateVerb(reading, {
    person: subject.person,
    tense: reading.tense === 'imperativeAffirmative' ? 'present' : reading.tense,
  });
  const reason = explainAgreement(subject);
  if (preterite && agreeingForm && removeDiacritics(preterite) === removeDiacritics(token.word)) {
    return {
      pattern: 'agreement.subject_verb',
      first: token,
      replacement: agreeingForm,
      alternatives: [preterite],
      reason,
    };
  }
  const hasReflexive = agreeingForm && token.previous.word === 'se' && !subject.person.startsWith('3');
  if (!hasReflexive) return { pattern: 'agreement.subject_verb', first: token, replacement: agreeingForm, reason };
  const replacement = `${REFLEXIVE_PRONOUNS[subject.person]} ${agreeingForm}`;
  return { pattern: 'agreement.subject_verb', first: token.previous, last: token, replacement, reason };
}

/** yo trabajar, mi madre cocinar */
function checkUnconjugatedVerb(token: Token): Finding | undefined {
  const [reading] = token.entry.verbs;
  const subject = isInfinitive(token) && reading?.pronouns.length === 0 ? findSubject(token) : undefined;
  if (!reading || !subject?.isHuman || subject.first.tag === 'noun' || /[¿¡]/.test(subject.first.previous.word))
    return undefined;
  const isElliptical =
    subject.mayBeCoordinated || (/^(y|pero|,)$/.test(subject.first.previous.word) && !subject.isCoordinated);
  if ((isElliptical && existsBefore(subject.first, isInfinitive)) || isFiniteVerb(token.next)) return undefined;
  return {
    pattern: 'agreement.subject_verb',
    first: token,
    replacement: reconjugateVerb({ ...reading, tense: 'present', person: subject.person }, {}),
    reason: explainAgreement(subject),
  };
}

/** las personas que vive aquí, los libros que me gusta. These verbs take no object, so the antecedent is their subject. */
function checkRelativeVerb(token: Token): Finding | undefined {
  const isLiking = isFormOfAny(token, LIKING_VERBS);
  const reading = isLiking || isFormOfAny(token, INTRANSITIVE_VERBS) ? getFiniteReading(token) : undefined;
  const antecedent = reading?.person === '3s' ? findAntecedent(token) : undefined;
  if (!reading || antecedent?.number !== 'plural') return undefined;

  const complement = skipAdverbsAfter(token);
  const lacksOwnSubject = isLiking
    ? isDelimiter(complement) || isFiniteVerb(complement)
    : ['preposition', 'adjective'].includes(complement.tag) &&
      !isInfinitive(skipAdverbsAfter(complement)) &&
      complement.next.word !== 'que';
  if (!lacksOwnSubject || (isFormOf(token, 'vivir') && !antecedent.isHuman)) return undefined;
  const replacement = reconjugateVerb(reading, { person: '3p' });
  return { pattern: 'agreement.subject_verb', first: token, replacement, reason: explainAgreement(antecedent) };
}

export const subjectVerbRules: Rule[] = [
  { check: checkUnconjugatedVerb, tags: ['verb'] },
  { check: checkSubjectVerb, tags: ['verb'] },
  { check: checkRelativeVerb, tags: ['verb'] },
];
