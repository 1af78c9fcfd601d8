import type { WritingTask } from '@coach/content';
import type { Correction, WritingResult } from '@coach/contract';
import { computeWritingParts, computeWritingScore } from '@coach/domain';
import type { TextAnalysis } from '@coach/grammar';
import { normalizeForSearch, type Tense } from '@coach/spanish';
import { measureText } from '../corrections/textFeatures';

const TENSES_BY_CUE: Partial<Record<string, Tense[]>> = {
  '<past>': ['preterite', 'imperfect', 'presentPerfect'],
  '<future>': ['future', 'futurePerfect'],
  '<conditional>': ['conditional'],
};

function hasCue({ sentences, words, tenseCounts }: TextAnalysis, cue: string): boolean {
  const tenses = TENSES_BY_CUE[cue];
  if (tenses) return tenses.some((tense) => tenseCounts[tense]);

  const spanishText = sentences.flatMap(({ text, isSpanish }) => (isSpanish ? text : [])).join(' ');
  const lemmaText = words.flatMap(({ lemma, isSpanish }) => (isSpanish ? lemma : [])).join(' ');
  const cueWords = normalizeForSearch(cue);
  if (cueWords === '') return spanishText.includes(cue);
  return [spanishText, lemmaText].some((text) => ` ${normalizeForSearch(text)} `.includes(` ${cueWords} `));
}

export function markWriting(
  task: WritingTask,
  textAnalysis: TextAnalysis,
  corrections: Correction[],
): { score: number } & Pick<WritingResult, 'analysis'> {
  const features = measureText(textAnalysis);
  const points = task.points.map(({ label, cues }) => ({
    label,
    isCovered: cues.some((cue) => hasCue(textAnalysis, cue)),
  }));
  const coveredShare = points.filter(({ isCovered }) => isCovered).length / points.length;
  const parts = computeWritingParts(features, { errorCount: corrections.length, coveredShare }, task);
  const { tenses, connectors, lemmaCountsByLevel } = features;
  const mark = { parts, points, targetWordCount: task.targetWordCount };
  return { score: computeWritingScore(parts), analysis: { corrections, tenses, connectors, lemmaCountsByLevel, mark } };
}
