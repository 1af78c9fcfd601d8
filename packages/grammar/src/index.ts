export { createGrammarChecker } from './checker';
export type * from './types';
