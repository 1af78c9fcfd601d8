import { accentRules } from './accents';
import { apocopeRules } from './apocope';
import { articleRules } from './articles';
import { calqueRules } from './calques';
import { capitalizationRules } from './capitalization';
import { comparisonRules } from './comparisons';
import { conjunctionRules } from './conjunctions';
import { contractionRules } from './contractions';
import { degreeRules } from './degree';
import { foreignWordRules } from './foreignWords';
import { gustarRules } from './gustar';
import { homophoneRules } from './homophones';
import { infinitiveRules } from './infinitives';
import { interrogativeRules } from './interrogatives';
import { negationRules } from './negation';
import { nounPhraseAgreementRules } from './nounPhraseAgreement';
import { personalARules } from './personalA';
import { porParaRules } from './porPara';
import { predicateAdjectiveRules, predicateNounRules } from './predicateAgreement';
import { prepositionRules } from './prepositions';
import { pronounRules, pronounSpellingRules } from './pronouns';
import { punctuationRules } from './punctuation';
import { serEstarRules } from './serEstar';
import { spellingRules } from './spelling';
import { subjectVerbRules } from './subjectVerb';
import { subjunctiveRules } from './subjunctive';
import { tenerHacerHayRules } from './tenerHacerHay';
import { tenseRules } from './tenses';
import { compoundTenseRules, verbSpellingRules } from './verbForms';
import type { Rule } from './rule';

/** These run before tagging, and correct single words so that the tagger can read them. */
export const WORD_RULES: Rule[] = [
  ...foreignWordRules,
  ...verbSpellingRules,
  ...accentRules,
  ...spellingRules,
  ...capitalizationRules,
  ...interrogativeRules,
  ...homophoneRules,
  ...pronounSpellingRules,
];

/**
 * The order matters, since a rule sees the one-word corrections of those before it: word choice comes first, then
 * inflection, and last the rules that add, move or delete words, whose spans no later rule may change.
 */
export const GRAMMAR_RULES: Rule[] = [
  ...calqueRules,
  ...tenerHacerHayRules,
  ...degreeRules,
  ...porParaRules,
  ...compoundTenseRules,
  ...infinitiveRules,
  ...predicateNounRules,
  ...nounPhraseAgreementRules,
  ...apocopeRules,
  ...gustarRules,
  ...subjectVerbRules,
  ...serEstarRules,
  ...tenseRules,
  ...subjunctiveRules,
  ...predicateAdjectiveRules,
  ...comparisonRules,
  ...conjunctionRules,
  ...pronounRules,
  ...prepositionRules,
  ...contractionRules,
  ...articleRules,
  ...personalARules,
  ...negationRules,
  ...punctuationRules,
];
