export { createGrammarChecker } from './checker';
export { hasWords } from './speech/completeness';
export type * from './types';
