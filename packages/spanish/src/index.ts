export { conjugateVerb, getVerbForms } from './conjugation/conjugate';
export { attachPronouns, REFLEXIVE_PRONOUNS } from './conjugation/pronouns';
export { checkAnswer, explainAnswer, type AnswerExplanation, type AnswerResult } from './feedback/checkAnswer';
export { analyzeVerbForm, findInfinitives, type AnalyzeOptions } from './lookup/analyze';
export { getFeminine, getPlural, listInflections } from './nouns/inflect';
export { findLemmaCandidates } from './nouns/lemmas';
export { normalizeForSearch, removeAccents } from './text/normalize';
export * from './types';
export { getDictionaryForm, getVerb, isDrillable, listVerbs } from './verbs/lexicon';
