const MAX_GAP_WORD_COUNT = 4;
// In a longer text, unrelated concepts occur together by chance, so it is neither scored nor formed from two sentences.
const MAX_SHORT_TEXT_LENGTH = 160;

/**
 * The source of a regular expression that matches whole words in the output of normalizeSentences, with shorthands:
 * - "*" is any word ending, so "amenaz*" is a stem and "*" alone is any word.
 * - " ~ " allows up to MAX_GAP_WORD_COUNT words in between.
 * - A space also matches a comma, because transcripts have no punctuation. "\\s" matches only a space.
 * - "ñ" also matches "n".
 */
type Concept = string;

/** The score at which a rule's signals match. */
const MIN_SCORE = 5;

/** A concept that adds weight to a score once, however often it occurs. A negative weight marks an innocent context. */
export type Signal = [weight: number, concept: Concept];

export interface Rule {
  name: string;
  /** Concepts that must all occur in one sentence, in any order. */
  all: Concept[];
  /** Concepts that cancel the rule when one occurs in the same sentence. */
  unless?: Concept[];
  /** For indirect wording, where no single concept decides: the weights of those that occur must reach MIN_SCORE. */
  signals?: Signal[];
  /** Also applies the rule to each short pair of adjacent sentences. */
  spansSentences?: boolean;
}

/** Returns the name of the first rule that sentences match. */
type RuleMatcher = (sentences: string[]) => string | undefined;

export function anyOf(...concepts: Concept[]): Concept {
  return `(${concepts.join('|')})`;
}

// Rules share concepts, and each regular expression costs a compilation.
const patternCache = new Map<Concept, RegExp>();

function compileConcept(concept: Concept): RegExp {
  const source = concept
    .replaceAll(' ~ ', `( *){0,${MAX_GAP_WORD_COUNT}} `)
    .replaceAll(' ', '[ ,]')
    .replaceAll('ñ', '[nñ]')
    .replaceAll('*', '[^ ,]*')
    // Capturing groups would slow every match, and nothing reads them.
    .replace(/\((?!\?)/g, '(?:');
  const pattern = patternCache.get(concept) ?? new RegExp(`(?:^|[ ,])(?:${source})(?![^ ,])`);
  patternCache.set(concept, pattern);
  return pattern;
}

function isShortText(text: string): boolean {
  return text.length <= MAX_SHORT_TEXT_LENGTH;
}

function compileRule({ all, unless = [], signals }: Rule): (text: string) => boolean {
  const requiredPatterns = all.map(compileConcept);
  const exceptionPatterns = unless.map(compileConcept);
  const weightedPatterns = (signals ?? []).map(([weight, concept]) => ({ weight, pattern: compileConcept(concept) }));

  function computeScore(text: string): number {
    return weightedPatterns.reduce((score, { weight, pattern }) => (pattern.test(text) ? score + weight : score), 0);
  }

  return (text) =>
    requiredPatterns.every((pattern) => pattern.test(text)) &&
    (!signals || (isShortText(text) && computeScore(text) >= MIN_SCORE)) &&
    !exceptionPatterns.some((pattern) => pattern.test(text));
}

/** Matching is linear in the text length, because no concept spans an unbounded number of words. */
export function compileRules(rules: Rule[]): RuleMatcher {
  const compiledRules = rules.map((rule) => ({ rule, matchesText: compileRule(rule) }));

  return (sentences) => {
    const pairs = sentences.slice(1).map((sentence, index) => `${sentences[index]},${sentence}`);
    const sentencesAndPairs = [...sentences, ...pairs.filter(isShortText)];
    const match = compiledRules.find(({ rule, matchesText }) =>
      (rule.spansSentences ? sentencesAndPairs : sentences).some(matchesText),
    );
    return match?.rule.name;
  };
}
