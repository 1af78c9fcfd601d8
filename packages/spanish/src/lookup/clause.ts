import wordLists from '../../data/wordLists.json';
import { normalizeWords, removeAccents } from '../text/normalize';
import type { VerbReading } from '../types';
import { analyzeSearchQuery, analyzeVerbForm } from './analyze';
import { parseVerbPhrase } from './phrase';

/** Reads "me estoy duchando" and "voy a hablar" as the gerund or infinitive that they end in. */
function analyzePeriphrasis(text: string): VerbReading[] {
  const { leadingPronouns, auxiliary, mainWord } = parseVerbPhrase(text);
  const [auxiliaryVerb = ''] = auxiliary.split(' ');
  if (analyzeVerbForm(auxiliaryVerb).length === 0) return [];
  return analyzeSearchQuery(mainWord)
    .filter(({ tense }) => tense === 'gerund' || tense === 'infinitive')
    .map((reading) => ({ ...reading, pronouns: [...leadingPronouns, ...reading.pronouns] }));
}

/** Like analyzeSearchQuery, for a verb as people type it: after its subject pronoun, or after another verb. */
export function analyzeClause(clause: string): VerbReading[] {
  const [firstWord = '', ...otherWords] = normalizeWords(clause).split(' ');
  const hasSubject = otherWords.length > 0 && wordLists.subjectPronouns.words.includes(removeAccents(firstWord));
  const predicate = hasSubject ? otherWords.join(' ') : clause;
  const readings = analyzeSearchQuery(predicate);
  return readings.length > 0 ? readings : analyzePeriphrasis(predicate);
}
