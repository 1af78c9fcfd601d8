import { hasNextToken, hasPreviousToken } from '../analysis/patterns';
import { findSubject } from '../analysis/subjects';
import { isDelimiter, type Token } from '../analysis/token';
import {
  findBeforeVerbGroup,
  getFiniteReading,
  isFormOfAny,
  isPastTense,
  reconjugateVerb,
  type FiniteReading,
} from '../analysis/verbs';
import { LIKING_VERBS, SUBJUNCTIVE_LICENSORS } from '../lexicon/wordClasses';
import { removeDiacritics } from '../text/orthography';
import type { Finding, Rule } from './rule';

function hasPastContext(token: Token): boolean {
  const isPast = (other: Token): boolean => isPastTense(other) || /^(ayer|anoche|pasad[oa])$/.test(other.word);
  return hasPreviousToken(token, isPast) || hasNextToken(token, isPast);
}

/** The first person of the present cannot follow se, or have a third-person subject: se enojo, el viaje duro. */
function isThirdPersonMeant(verb: Token): boolean {
  const { previous } = verb;
  if (
    previous.word === 'se' ||
    (previous.tag === 'clitic' && previous.previous.word === 'se' && !/^l[oa]/.test(previous.word))
  ) {
    return findBeforeVerbGroup(verb).word !== 'yo';
  }
  if (!hasPastContext(verb) && !(previous.word === 'me' || previous.word === 'nos')) return false;
  if (isFormOfAny(verb, LIKING_VERBS)) return previous.tag === 'clitic' && hasPastContext(verb);

  const subject = findSubject(verb);
  const isSubject =
    subject?.person === '3s' &&
    !subject.mayBeCoordinated &&
    (subject.isHuman || subject.head.tag !== 'noun' || subject.first.previous.tag === 'boundary');
  return (
    isSubject ||
    (verb.word === 'paso' &&
      /^qu[eé]$/.test(findBeforeVerbGroup(verb).word) &&
      hasPreviousToken(verb, ({ word }) => word === 'lo' || word === 'qué', 3))
  );
}

/** A present subjunctive with nothing to license it, and that cannot be a command: ayer me quede, yo llegue. */
function isFirstPersonMeant(verb: Token): boolean {
  const before = findBeforeVerbGroup(verb);
  const isNarrativeCuando =
    before.word === 'cuando' &&
    isDelimiter(before.previous) &&
    hasNextToken(verb, (other) => getFiniteReading(other)?.tense === 'preterite') &&
    !hasNextToken(verb, ({ word }) => word === 'que');
  if (isNarrativeCuando) return true;
  if (
    hasPreviousToken(verb, ({ word, previous }) => SUBJUNCTIVE_LICENSORS.has(word) && previous.word !== 'así', 8) ||
    /^(lo|o|quien|donde|como|usted)$/.test(verb.next.word)
  ) {
    return false;
  }
  if (before.word === 'yo' || hasPreviousToken(verb, ({ word }) => word === 'ayer' || word === 'anoche', 4))
    return true;
  const mayBeCoordinated = hasPreviousToken(verb, (other) => getFiniteReading(other)?.tense === 'presentSubjunctive');
  return (
    verb.previous.word === 'me' &&
    !/^(no|nunca|ni|jamás|tampoco)$/.test(verb.previous.previous.word) &&
    !mayBeCoordinated &&
    !findSubject(verb)
  );
}

function findPreterite(verb: Token, reading: FiniteReading): string | undefined {
  const isPresent = reading.tense === 'present' && reading.person === '1s';
  if (!isPresent && reading.tense !== 'presentSubjunctive') return undefined;
  if (!reading.infinitive.endsWith('ar') || !(isPresent ? isThirdPersonMeant(verb) : isFirstPersonMeant(verb))) {
    return undefined;
  }
  const preterite = reconjugateVerb(reading, { tense: 'preterite', person: isPresent ? '3s' : '1s' });
  return preterite && removeDiacritics(preterite) === removeDiacritics(verb.word) ? preterite : undefined;
}

function checkPreteriteAccent(token: Token): Finding | undefined {
  const reading = getFiniteReading(token);
  const replacement = reading && findPreterite(token, reading);
  if (!replacement) return undefined;
  return {
    pattern: 'accent',
    first: token,
    replacement,
    reason: {
      en: 'the accent is what makes this form a past tense',
      es: 'la tilde es lo que marca el pasado en esta forma',
      pt: 'é o acento que marca o passado nesta forma',
    },
  };
}

export const preteriteAccentRules: Rule[] = [{ check: checkPreteriteAccent, tags: ['verb'] }];
