import { memoize } from '@coach/domain';
import { findInfinitives, removeAccents } from '@coach/spanish';
import { distance } from 'fastest-levenshtein';
import wordClasses from '../../data/language/wordClasses.json';
import { rewriteAddress } from './addressRewrites';
import { rewriteEquivalents, rewriteSuperlatives } from './equivalents';
import { rewriteGender } from './genderRewrites';
import { rewriteAdverbialOrder, rewriteClauseOrder, rewriteNegationOrder } from './orderRewrites';
import { rewriteParaphrases } from './paraphrases';
import { reorderPhrases } from './phraseOrder';
import { rewriteCliticPosition, rewriteOptionalPronouns } from './pronounRewrites';
import { rewriteTenses } from './tenseRewrites';
import { expandWording } from './wordings';
import { isInClass, listLemmas, splitWords, type Rewrite, type SentenceKey } from './words';

interface Candidate {
  sentence: string;
  /** The author's wording from which it derives. */
  origin: string;
  distance: number;
  isExpanded: boolean;
}

const REWRITES: Rewrite[] = [
  rewriteOptionalPronouns,
  rewriteCliticPosition,
  rewriteAddress,
  rewriteGender,
  rewriteEquivalents,
  rewriteParaphrases,
  rewriteSuperlatives,
  rewriteTenses,
  rewriteAdverbialOrder,
  rewriteClauseOrder,
  rewriteNegationOrder,
];

/** The search ends when this many of the nearest candidates have all been expanded. */
const BEAM_WIDTH = 6;
const MAX_STEP_COUNT = 30;

/** The two parts of a sentence with one comma can change places: a name, a condition, "por favor". */
function listCommaOrders(wording: string): string[] {
  const [firstPart, secondPart, thirdPart] = wording.split(',');
  const isReversible =
    secondPart &&
    !thirdPart &&
    !/[.;:?!] /.test(wording) &&
    !wordClasses.clauseContinuations.some((phrase) => secondPart.startsWith(` ${phrase} `)) &&
    !isInClass(firstPart?.toLowerCase(), 'shortAnswers');
  return isReversible ? [wording, `${secondPart} ${firstPart}`] : [wording];
}

/** Applies the contractions that a rewrite can make necessary: al, del, and se for le before lo. */
function joinWords(words: string[]): string {
  return words
    .filter(Boolean)
    .join(' ')
    .replace(/(?<=^| )(a|de) el /g, '$1l ')
    .replace(/(?<=^| )les? (?=l[oa]s? )/g, 'se ');
}

/** The edit distance from answer in words, plus the words that only one of the two has. The distance in letters breaks ties. */
function createDistanceFunction(answer: string): (sentence: string) => number {
  const symbols = new Map<string, string>();
  const getSymbol = memoize((word: string): string => {
    const plainWord = removeAccents(word);
    if (!symbols.has(plainWord)) symbols.set(plainWord, String.fromCharCode(symbols.size + 1));
    return symbols.get(plainWord) ?? '';
  });
  const encodeWords = (text: string): string => text.split(' ').map(getSymbol).join('');
  const encodedAnswer = encodeWords(answer);
  return (sentence) => {
    const encodedSentence = encodeWords(sentence);
    const absentWordCount = [...(encodedSentence + encodedAnswer)].filter(
      (symbol) => !encodedAnswer.includes(symbol) || !encodedSentence.includes(symbol),
    ).length;
    const letterFraction = distance(sentence, answer) / (sentence.length + answer.length + 1);
    return distance(encodedSentence, encodedAnswer) + absentWordCount + letterFraction;
  };
}

const listContentLemmas = memoize((word: string) =>
  isInClass(word, 'subjectPronouns', 'nominalHeads', 'prepositions', 'articles', 'clitics')
    ? []
    : listLemmas(word).map(removeAccents),
);

/** A replaced word cannot return, since a round trip through an ambiguous form can change its inflection. */
function listTargetLemmas({ sentence, origin }: Candidate, answerLemmas: Set<string>): Set<string> {
  const words = sentence.split(' ');
  const replacedLemmas = origin
    .split(' ')
    .filter((word) => !words.includes(word))
    .flatMap(listContentLemmas)
    .filter((lemma) => !words.some((word) => listContentLemmas(word).includes(lemma)));
  return replacedLemmas.length > 0
    ? new Set([...answerLemmas].filter((lemma) => !replacedLemmas.includes(lemma)))
    : answerLemmas;
}

/**
 * The wordings that are expanded even after the descendants of a nearer one have displaced them from the beam.
 * Those whose content words are all in the answer come first, since they can differ from it in inflection alone.
 */
function selectInitialCandidates(rankedCandidates: Candidate[], answerLemmas: Set<string>): Candidate[] {
  const isInAnswer = (lemmas: string[]): boolean =>
    lemmas.length === 0 || lemmas.some((lemma) => answerLemmas.has(lemma));
  const inflectedCandidates = rankedCandidates.filter(({ sentence }) =>
    sentence.split(' ').map(listContentLemmas).every(isInAnswer),
  );
  return [...new Set([...inflectedCandidates, ...rankedCandidates])].slice(0, BEAM_WIDTH);
}

/** Adding a subject pronoun does not change the source. */
function isUnchangedSource(sentence: string, { source }: SentenceKey): boolean {
  if (!source) return false;
  const sourceWords = splitWords(source);
  const words = sentence.split(' ').filter((word) => sourceWords.includes(word) || !isInClass(word, 'subjectPronouns'));
  return words.join(' ') === sourceWords.join(' ');
}

/**
 * The accepted sentence nearest to answer, in lower case and without punctuation. Rewrites combine into too many
 * sentences to list, so this is a best-first search from the author's wordings toward answer.
 */
export function findNearestAnswer(key: SentenceKey, answer: string): string {
  const answerWords = splitWords(answer);
  const answerLemmas = new Set(
    answerWords.flatMap((word) => [...listLemmas(word), ...findInfinitives(word)]).map(removeAccents),
  );
  const measureDistance = createDistanceFunction(answerWords.join(' '));
  const candidates = new Map<string, Candidate>();
  function addCandidates(sentences: string[][], origin?: string): void {
    for (const sentence of sentences.map(joinWords)) {
      if (!candidates.has(sentence) && !isUnchangedSource(sentence, key))
        candidates.set(sentence, {
          sentence,
          origin: origin ?? sentence,
          distance: measureDistance(sentence),
          isExpanded: false,
        });
    }
  }
  const rankCandidates = (): Candidate[] => [...candidates.values()].sort((a, b) => a.distance - b.distance);

  addCandidates(key.wordings.flatMap(expandWording).flatMap(listCommaOrders).map(splitWords));
  const initialCandidates = selectInitialCandidates(rankCandidates(), answerLemmas);
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    const nearestCandidates = rankCandidates().slice(0, BEAM_WIDTH);
    const candidate = [...nearestCandidates, ...initialCandidates].find(({ isExpanded }) => !isExpanded);
    if (!candidate || (nearestCandidates[0]?.distance ?? 0) === 0) break;
    candidate.isExpanded = true;
    const words = candidate.sentence.split(' ');
    addCandidates(reorderPhrases(words, answerWords, key), candidate.origin);
    const targetLemmas = listTargetLemmas(candidate, answerLemmas);
    addCandidates(
      REWRITES.flatMap((rewrite) => rewrite(words, key, targetLemmas)),
      candidate.origin,
    );
  }
  return rankCandidates()[0]?.sentence ?? '';
}
