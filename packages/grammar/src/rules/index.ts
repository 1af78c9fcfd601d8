import { accentRules } from './accents';
import { homophoneRules } from './homophones';
import { nounPhraseAgreementRules } from './nounPhraseAgreement';
import { predicateAdjectiveRules, predicateNounRules } from './predicateAgreement';
import type { Rule } from './rule';
import { spellingRules } from './spelling';
import { subjectVerbRules } from './subjectVerb';

export const WORD_RULES: Rule[] = [...accentRules, ...spellingRules, ...homophoneRules];

export const GRAMMAR_RULES: Rule[] = [
  ...predicateNounRules,
  ...nounPhraseAgreementRules,
  ...subjectVerbRules,
  ...predicateAdjectiveRules,
];
