import type { Token } from '../analysis/token';
import { isFiniteReading } from '../analysis/verbs';
import { DEGREE_ADVERBS } from '../lexicon/functionWords';
import { agreesWith } from '../lexicon/inflection';
import type { LexiconEntry } from '../lexicon/lexicon';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';

const WRONG_CLASS_PENALTY = 6;
const DISAGREEMENT_PENALTY = 2;

/** Penalizes a candidate whose part of speech or agreement does not suit the word before it. */
export function getContextPenalty({ previous }: Token, candidate: LexiconEntry): number {
  const nominal = candidate.noun ?? candidate.adjective;
  const person = SUBJECT_PRONOUNS.get(previous.word)?.person;
  const finiteReadings = candidate.verbs.filter(isFiniteReading);
  if (previous.entry.wordClass === 'clitic') return finiteReadings.length > 0 ? 0 : WRONG_CLASS_PENALTY;
  if (candidate.wordClass || candidate.determiner) return 0;
  if (person) return finiteReadings.some((reading) => reading.person === person) ? 0 : WRONG_CLASS_PENALTY;
  if (DEGREE_ADVERBS.has(previous.word)) return candidate.adjective ? 0 : WRONG_CLASS_PENALTY;
  if (previous.entry.determiner) {
    if (!nominal) return WRONG_CLASS_PENALTY;
    if (!candidate.noun && !candidate.isListed) return WRONG_CLASS_PENALTY / 2;
    return agreesWith(previous.entry.determiner, nominal) ? 0 : DISAGREEMENT_PENALTY;
  }
  if (previous.entry.noun && candidate.adjective) {
    return agreesWith(previous.entry.noun, candidate.adjective) ? 0 : DISAGREEMENT_PENALTY;
  }
  const forbidsVerb =
    previous.entry.wordClass === 'preposition' || (previous.entry.hasCoreVerb && !previous.entry.isListed);
  return forbidsVerb && !nominal && finiteReadings.length > 0 ? WRONG_CLASS_PENALTY : 0;
}

export function isMisspelled({ kind, tag, entry, word, start, end, previous, next }: Token): boolean {
  const isWordPart =
    (previous.word === '-' && previous.end === start) || (next.word === '-' && next.next.start === end + 1);
  return (
    !isWordPart &&
    kind === 'word' &&
    tag === 'unknown' &&
    entry.frequency === 'unknown' &&
    /^\p{Script=Latin}{2,24}$/u.test(word)
  );
}
