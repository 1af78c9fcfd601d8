import type { MistakePattern } from '@coach/domain';
import { isHomophone } from '@coach/spanish';
import type { Token } from '../analysis';

const WRITING_ONLY_PATTERNS = new Set<MistakePattern>(['spelling', 'accent', 'capitalization', 'punctuation']);

/** Whether a listener could hear the error that replacement corrects. The recognizer chose everything else. */
export function isAudibleError(pattern: MistakePattern, tokens: Token[], replacement: string): boolean {
  const addContext = (text: string): string => `${tokens[0]?.previous.word} ${text} ${tokens.at(-1)?.next.word}`;
  const original = tokens.map(({ word }) => word).join(' ');
  return !WRITING_ONLY_PATTERNS.has(pattern) && !isHomophone(addContext(original), addContext(replacement));
}
