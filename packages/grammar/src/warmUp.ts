import type { GrammarChecker } from './types';

const SAMPLE_TEXT = `Mi hermana y yo vivimos en un casa muy bonito, pero a ella no le gusta los vecinos.
Ayer visité mi abuelo porque era enfermo y despues fuimos a el parque. Por que no quieres que vienen tus amigas?
Cuando tenia diez años, me levantaba temprano para estudiar y siempre he querido ser más alto que Juan.`;

const TYPO_LETTERS = 'abcdefghijlmnopqrstuvz';

/** Lets V8 compile the rules and the spelling search at startup. Otherwise the first texts take several times longer. */
export async function warmUpChecker(checker: GrammarChecker): Promise<void> {
  for (const letter of TYPO_LETTERS) {
    const textWithNewTypos = SAMPLE_TEXT.replace(/(?<= \p{L}{3})(?=\p{L}{4})/gu, letter);
    await checker.checkText(`${SAMPLE_TEXT}\n${textWithNewTypos}`, { uiLang: 'en', mode: 'writing' });
  }
}
