import { hasClass, isContentWord, type Question, type Span, type Token } from './question';
import { SPANISH_CUE_CLASSES, type CueClass, type TokenRange } from './wordClasses';

/** What a cue adds to the span right after it, and to the span right before it. */
const CUE_WEIGHTS: Record<CueClass, { forward: number; backward: number }> = {
  namingCues: { forward: 5, backward: 1 },
  spanishCues: { forward: 4, backward: 4 },
  meaningCues: { forward: 2, backward: 4.5 },
  grammarCues: { forward: 4, backward: 3 },
  translationCues: { forward: 4, backward: 2 },
  languageCues: { forward: 2, backward: 3 },
  doubtCues: { forward: 3, backward: 2 },
  usageCues: { forward: 3.5, backward: 2 },
  copulaCues: { forward: 1.5, backward: 3 },
  reportCues: { forward: 2.5, backward: 0 },
};
export const CUE_CLASSES = Object.keys(CUE_WEIGHTS) as CueClass[];

/** The share of a cue's weight that passes each thing between the cue and a span. */
const CUE_DECAY = { article: 1, framingWord: 0.85, contentWord: 0.5, clauseBreak: 0.6 };

function getWordDecay(token: Token): number {
  if (hasClass(token, 'articles')) return CUE_DECAY.article;
  return isContentWord(token) ? CUE_DECAY.contentWord : CUE_DECAY.framingWord;
}

/** From 1 when right follows left directly in one clause, toward 0. It is 0 unless left ends before right starts. */
function computeProximity(left: TokenRange, right: TokenRange, { tokens }: Question): number {
  if (left.endIndex > right.startIndex) return 0;
  const breakCount = tokens.slice(left.endIndex, right.startIndex + 1).filter((token) => token.startsClause).length;
  return tokens
    .slice(left.endIndex, right.startIndex)
    .reduce((proximity, token) => proximity * getWordDecay(token), CUE_DECAY.clauseBreak ** breakCount);
}

function hasObject(cue: TokenRange, { tokens }: Question): boolean {
  return tokens.slice(cue.endIndex).find((token) => token.startsClause || isContentWord(token))?.startsClause === false;
}

/** The sum of the strongest of cueClasses on each side of span. */
export function scoreCues(span: Span, question: Question, cueClasses: CueClass[] = CUE_CLASSES): number {
  const cues = cueClasses.flatMap((cueClass) =>
    question.matches
      .filter(({ wordClass }) => wordClass === cueClass)
      .map((cue) => ({ cue, ...CUE_WEIGHTS[cueClass] })),
  );
  // A cue that points forward and finds a word there says nothing of the words before it.
  const backwardCues = cues.filter(({ cue, forward, backward }) => backward > forward || !hasObject(cue, question));
  return (
    Math.max(0, ...cues.map(({ cue, forward }) => forward * computeProximity(cue, span, question))) +
    Math.max(0, ...backwardCues.map(({ cue, backward }) => backward * computeProximity(span, cue, question)))
  );
}

/**
 * From 0 to 1, how clearly the message requests the Spanish for span. "In Spanish" counts half, because of
 * "what does red mean in Spanish".
 */
export function rateTranslationRequest(span: Span, question: Question): number {
  const score = scoreCues(span, question, ['translationCues']) + scoreCues(span, question, ['languageCues']) / 2;
  if (score <= scoreCues(span, question, SPANISH_CUE_CLASSES)) return 0;
  return Math.min(1, score / CUE_WEIGHTS.translationCues.forward);
}
