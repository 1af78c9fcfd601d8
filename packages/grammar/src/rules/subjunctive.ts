import type { Tense } from '@coach/spanish';
import { findMainVerb, mayOpenQuestion } from '../analysis/clauses';
import { findPreviousToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { createPhraseMatcher } from '../analysis/phraseIndex';
import { findSubject } from '../analysis/subjects';
import { isDelimiter, listTokens, skipAdverbsBefore, type Token } from '../analysis/token';
import {
  findClauseVerb,
  getFiniteReading,
  hasTense,
  isFiniteVerb,
  isFormOfAny,
  reconjugateVerb,
  type FiniteReading,
} from '../analysis/verbs';
import { SUBJUNCTIVE_LICENSORS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const TRIGGER_VERBS = createWordSet(`
  querer esperar desear preferir necesitar recomendar pedir aconsejar exigir permitir prohibir dudar gustar encantar alegrar`);
const BELIEF_VERBS = createWordSet('creo pienso creemos pensamos');
const TRIGGER_ADJECTIVES = createWordSet('importante necesario posible imposible probable mejor esencial raro urgente');
const matchTriggerConjunction = createPhraseMatcher(
  'para que, antes de que, sin que, a menos que, con tal de que, en caso de que, a fin de que, ojalá, ojalá que',
);

interface Trigger {
  first: Token;
  last: Token;
  /** The verb whose tense decides that of the subjunctive. */
  mainVerb: Token;
}

function findTrigger(token: Token): Trigger | undefined {
  const conjunction = matchTriggerConjunction(token);
  // "Para que" may be the question "para qué" without its accent.
  const mayBeQuestion = token.word === 'para' && (isDelimiter(token.previous) || isFormOf(token.previous, 'saber'));
  if (conjunction && !mayBeQuestion) {
    return { first: token, last: conjunction.last, mainVerb: findPreviousToken(token, isFiniteVerb) };
  }
  if (isFormOf(token, 'alegrar') && token.next.word === 'de' && token.next.next.word === 'que') {
    return { first: token, last: token.next.next, mainVerb: token };
  }
  if (token.next.word !== 'que') return undefined;

  const isTriggerVerb =
    isFormOfAny(token, TRIGGER_VERBS) &&
    !(
      isFormOf(token, 'dudar') &&
      hasPreviousToken(token, ({ word }) => /^(no|nunca|nadie|ningún|jamás|quién)$/.test(word), 5)
    ) &&
    !/^esper[ae]$/.test(token.word);
  if (isTriggerVerb) return { first: token, last: token.next, mainVerb: token };
  if (BELIEF_VERBS.has(token.word) && token.previous.word === 'no' && token.previous.previous.word !== '¿') {
    return { first: token.previous, last: token.next, mainVerb: token };
  }
  const copula = TRIGGER_ADJECTIVES.has(token.word) ? skipAdverbsBefore(token) : undefined;
  const isComparison =
    /^(más|menos|tan)$/.test(token.previous.word) ||
    (token.word === 'mejor' && (token.next.next.tag === 'determiner' || findSubject(token.previous) !== undefined));
  return copula && isFormOf(copula, 'ser') && !isComparison
    ? { first: copula, last: token.next, mainVerb: copula }
    : undefined;
}

function getIndicativeReading(verb: Token | undefined): FiniteReading | undefined {
  const isSubjunctive = verb?.entry.verbs.some(({ tense }) => tense.endsWith('Subjunctive'));
  return verb && !isSubjunctive ? getFiniteReading(verb) : undefined;
}

const PAST_TENSES: (Tense | undefined)[] = ['preterite', 'imperfect', 'conditional', 'imperfectSubjunctive'];

/** quiero que vienes, para que puedo */
function checkTrigger(token: Token): Finding | undefined {
  const trigger = findTrigger(token);
  const verb = trigger && findClauseVerb(trigger.last);
  const reading = getIndicativeReading(verb);
  if (!trigger || !verb || !reading) return undefined;
  // Esperar in the sense of "expect" takes the conditional: esperaba que vendría.
  if (isFormOf(token, 'esperar') && reading.tense === 'conditional') return undefined;

  const isPast = [reading.tense, getFiniteReading(trigger.mainVerb)?.tense].some((tense) =>
    PAST_TENSES.includes(tense),
  );
  const words = listTokens(trigger.first, trigger.last)
    .map(({ word }) => word)
    .join(' ');
  return {
    pattern: 'subjunctive',
    first: verb,
    replacement: reconjugateVerb(reading, { tense: isPast ? 'imperfectSubjunctive' : 'presentSubjunctive' }),
    reason: {
      en: `“${words}” is followed by the subjunctive`,
      es: `después de “${words}” va el subjuntivo`,
      pt: `depois de “${words}” vem o subjuntivo`,
    },
  };
}

/** cuando llegaré, cuando tengo tiempo viajaré */
function checkFutureTimeClause(token: Token): Finding | undefined {
  const verb =
    token.word === 'cuando' && !mayOpenQuestion(token) && !isFormOf(token.previous, 'ser')
      ? findClauseVerb(token)
      : undefined;
  const reading = getIndicativeReading(verb);
  if (!verb || !reading || (reading.tense !== 'future' && reading.tense !== 'present')) return undefined;
  if (getFiniteReading(findMainVerb(token, verb))?.tense !== 'future') return undefined;
  return {
    pattern: 'subjunctive',
    first: verb,
    replacement: reconjugateVerb(reading, { tense: 'presentSubjunctive' }),
    reason: {
      en: '“cuando” takes the present subjunctive when it refers to the future',
      es: '“cuando” lleva presente de subjuntivo si se refiere al futuro',
      pt: '“cuando” pede o presente do subjuntivo ao se referir ao futuro',
    },
  };
}

/** Mi madre trabaje mucho: a statement with a subject, and nothing that calls for the subjunctive. */
function checkMainClauseSubjunctive(token: Token): Finding | undefined {
  const reading = getFiniteReading(token);
  if (reading?.tense !== 'presentSubjunctive' || hasTense(token, 'present')) return undefined;
  const subject = findSubject(token);
  if (
    !subject?.isHuman ||
    subject.first.tag === 'noun' ||
    subject.head.tag === 'name' ||
    /^(usted|ustedes|nadie|alguien|tú|vos|nosotr.s|vosotr.s)$/.test(subject.head.word)
  ) {
    return undefined;
  }
  const opener = findPreviousToken(subject.first, (other) => other.tag !== 'adverb' && other.word !== ',');
  if (opener.tag !== 'boundary' || hasPreviousToken(token, ({ word }) => SUBJUNCTIVE_LICENSORS.has(word)))
    return undefined;
  return {
    pattern: 'verb.ending',
    first: token,
    replacement: reconjugateVerb(reading, { tense: 'present', person: subject.person }),
    reason: {
      en: 'a plain statement takes the indicative, not the subjunctive',
      es: 'una afirmación simple va en indicativo, no en subjuntivo',
      pt: 'uma afirmação simples fica no indicativo, não no subjuntivo',
    },
  };
}

export const subjunctiveRules: Rule[] = [
  { check: checkTrigger },
  { check: checkFutureTimeClause, tags: ['conjunction'] },
  { check: checkMainClauseSubjunctive, tags: ['verb'] },
];
