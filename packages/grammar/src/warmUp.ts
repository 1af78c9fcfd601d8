import { readLines } from './data/tables';
import type { GrammarChecker } from './types';

const SAMPLE_TEXT = readLines('warm-up.txt').join('\n');

const INSIDE_LONG_WORDS = /(?<= \p{L}{3})(?=\p{L}{4})/gu;
const TYPO_LETTERS = 'acdeilmnorst';

/** Makes V8 compile the rules and the spelling search, which otherwise slows the first texts severalfold. */
export async function warmUpChecker(checker: GrammarChecker): Promise<void> {
  for (const letter of TYPO_LETTERS) {
    const textWithNewTypos = SAMPLE_TEXT.replace(INSIDE_LONG_WORDS, letter);
    await checker.checkText(`${SAMPLE_TEXT}\n${textWithNewTypos}`, { uiLang: 'en', mode: 'writing' });
  }
}
