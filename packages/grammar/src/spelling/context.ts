import {
  canBeClitic,
  canBeCoreVerb,
  canBePreposition,
  isFiniteReading,
  isFollowedBy,
  isIn,
  isListed,
  isUnknown,
  isUnrecognized,
  type Token,
} from '../analysis';
import { ADVERBS } from '../data/wordClasses';
import { agreesWith } from '../lexicon/inflection';
import type { LexiconEntry } from '../lexicon/lexicon';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';

const WRONG_CLASS_PENALTY = 6;
const DISAGREEMENT_PENALTY = 3;
const CHECKABLE_WORD = /^\p{Script=Latin}{2,24}$/u;

/** Penalizes a candidate whose part of speech or agreement does not suit the word before it. */
export function getContextPenalty({ previous }: Token, candidate: LexiconEntry): number {
  const nominal = candidate.noun ?? candidate.adjective;
  const person = SUBJECT_PRONOUNS.get(previous.word)?.person;
  const finiteReadings = candidate.verbs.filter(isFiniteReading);
  if (canBeClitic(previous)) return finiteReadings.length > 0 ? 0 : WRONG_CLASS_PENALTY;
  if (candidate.partOfSpeech || candidate.determiner) return 0;
  if (person) return finiteReadings.some((reading) => reading.person === person) ? 0 : WRONG_CLASS_PENALTY;
  if (isIn(previous, ADVERBS.degree)) return candidate.adjective ? 0 : WRONG_CLASS_PENALTY;
  if (previous.entry.determiner) {
    if (!nominal) return WRONG_CLASS_PENALTY;
    if (!candidate.noun && !candidate.isListed) return WRONG_CLASS_PENALTY / 2;
    return agreesWith(previous.entry.determiner, nominal) ? 0 : DISAGREEMENT_PENALTY;
  }
  if (previous.entry.noun && candidate.adjective) {
    return agreesWith(previous.entry.noun, candidate.adjective) ? 0 : DISAGREEMENT_PENALTY;
  }
  const forbidsVerb = canBePreposition(previous) || (canBeCoreVerb(previous) && !isListed(previous));
  return forbidsVerb && !nominal && finiteReadings.length > 0 ? WRONG_CLASS_PENALTY : 0;
}

function isHyphenated(token: Token): boolean {
  const { start, end, previous } = token;
  return (
    (previous.word === '-' && previous.end === start) || isFollowedBy(token, '-', (part) => part.start === end + 1)
  );
}

export function isMisspelled(token: Token): boolean {
  return isUnrecognized(token) && isUnknown(token) && CHECKABLE_WORD.test(token.word) && !isHyphenated(token);
}
