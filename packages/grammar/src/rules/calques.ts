import { isFormOf } from '../analysis/patterns';
import { getLemma, isDelimiter, type Token } from '../analysis/token';
import { isInfinitive, substituteVerb } from '../analysis/verbs';
import { splitWords } from '../text/wordLists';
import { CALQUES, type Calque } from './calqueTable';
import type { Finding, Rule } from './rule';

type TokenMatcher = (token: Token) => boolean;

interface CompiledCalque extends Calque {
  before: TokenMatcher[];
  span: TokenMatcher[];
  after: TokenMatcher[];
}

function matchesAlternative(token: Token, alternative: string): boolean {
  if (alternative === '$') return isDelimiter(token);
  if (alternative === 'INFINITIVE') return isInfinitive(token);
  if (alternative === 'DETERMINER') return token.entry.determiner !== undefined;
  return alternative.startsWith('*')
    ? isFormOf(token, alternative.slice(1))
    : token.word === alternative && token.tag !== 'name';
}

function compileElement(element: string): TokenMatcher {
  const isNegated = element.startsWith('!');
  const alternatives = element.replace('!', '').split('|');
  return (token) => alternatives.some((alternative) => matchesAlternative(token, alternative)) !== isNegated;
}

/** Indexes each calque under every word or verb that may open its span. */
function indexCalques(): Map<string, CompiledCalque[]> {
  const calquesByKey = new Map<string, CompiledCalque[]>();
  for (const calque of CALQUES) {
    const [before = [], span = [], after = []] = calque.phrase.split(/[[\]]/).map(splitWords);
    const compiled = {
      ...calque,
      before: before.map(compileElement).reverse(),
      span: span.map(compileElement),
      after: after.map(compileElement),
    };
    for (const key of span[0]?.split('|') ?? []) calquesByKey.set(key, [...(calquesByKey.get(key) ?? []), compiled]);
  }
  return calquesByKey;
}

const CALQUES_BY_KEY = indexCalques();

/** Returns the tokens from start, in direction, when each satisfies its matcher. */
function matchSequence(start: Token, matchers: TokenMatcher[], direction: 'previous' | 'next'): Token[] | undefined {
  const tokens: Token[] = [];
  let token = start;
  for (const matches of matchers) {
    if (!matches(token)) return undefined;
    tokens.push(token);
    token = token[direction];
  }
  return tokens;
}

function matchCalque(first: Token, calque: CompiledCalque): Finding | undefined {
  const last = matchSequence(first, calque.span, 'next')?.at(-1);
  if (
    !last ||
    !matchSequence(first.previous, calque.before, 'previous') ||
    !matchSequence(last.next, calque.after, 'next')
  ) {
    return undefined;
  }

  const words = splitWords(calque.replacement).map((word) =>
    word.startsWith('*') ? substituteVerb(first, word.slice(1)) : word,
  );
  if (words.includes(undefined)) return undefined;
  return { pattern: calque.pattern, first, last, replacement: words.join(' '), reason: calque.reason };
}

function checkCalque(token: Token): Finding | undefined {
  const verbCalques = token.tag === 'verb' ? CALQUES_BY_KEY.get(`*${getLemma(token)}`) : undefined;
  const calques = CALQUES_BY_KEY.get(token.word) ?? verbCalques;
  return calques?.map((calque) => matchCalque(token, calque)).find((finding) => finding !== undefined);
}

export const calqueRules: Rule[] = [{ check: checkCalque }];
