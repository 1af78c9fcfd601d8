import { conjugateCell } from '../conjugation/conjugate';
import { attachPronouns, canAttachPronouns } from '../conjugation/pronouns';
import { removeAccents } from '../text/normalize';
import type { VerbReading } from '../types';
import type { VerbEntry } from '../verbs/lexicon';
import { findCandidates, type Candidate } from './candidates';
import { listPronounSplits } from './phrase';

export interface VerbMatch extends Pick<VerbReading, 'form' | 'tense' | 'person' | 'pronouns'> {
  entry: VerbEntry;
}

const INFLECTED_PARTICIPLE_PATTERN = /^(.+(?:d|t|s|ch))(a|as|os)$/;

export function takesAttachedPronouns(tense: VerbReading['tense']): boolean {
  return tense === 'infinitive' || tense === 'gerund' || tense === 'imperativeAffirmative';
}

export function conjugateCandidate({ entry, tense, person }: Candidate): string[] {
  return tense === 'infinitive' ? [entry.verb.infinitive] : conjugateCell({ entry, isReflexive: false }, tense, person);
}

/** Conjugates each candidate for verbWord and keeps those that spell word once pronouns are attached. */
function matchCandidates(word: string, verbWord: string, pronouns: string[]): VerbMatch[] {
  const matches: VerbMatch[] = [];
  for (const candidate of findCandidates(verbWord)) {
    const { entry, tense, person } = candidate;
    if (pronouns.length > 0 && !takesAttachedPronouns(tense)) continue;
    if (person && !canAttachPronouns(person, pronouns)) continue;
    if (matches.some((match) => match.entry === entry && match.tense === tense && match.person === person)) continue;

    for (const bareForm of conjugateCandidate(candidate)) {
      const form = attachPronouns(bareForm, pronouns, person);
      if (removeAccents(form) === word) matches.push({ entry, form, tense, person, pronouns });
    }
  }
  return matches;
}

function matchInflectedParticiple(word: string): VerbMatch[] {
  const [, stem, inflection] = INFLECTED_PARTICIPLE_PATTERN.exec(word) ?? [];
  if (stem === undefined) return [];

  return matchCandidates(`${stem}o`, `${stem}o`, [])
    .filter((match) => match.tense === 'pastParticiple')
    .map((match) => ({ ...match, form: match.form.slice(0, -1) + inflection }));
}

function isSameAsTuForm({ entry, form, tense, person }: VerbMatch, matches: VerbMatch[]): boolean {
  if (person !== 'vos') return false;
  return matches.some(
    (match) => match.person === '2s' && match.entry === entry && match.tense === tense && match.form === form,
  );
}

/** Finds every cell that spells one lower-case word, ignoring its accents. */
export function analyzeWord(typedWord: string): VerbMatch[] {
  const word = removeAccents(typedWord);
  const matches = matchInflectedParticiple(word);
  for (const { verbWord, pronouns } of listPronounSplits(word)) {
    matches.push(...matchCandidates(word, verbWord, pronouns));
  }
  return matches.filter((match) => !isSameAsTuForm(match, matches));
}
