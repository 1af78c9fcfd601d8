import { accentRules } from './accents';
import { adjacentVerbRules } from './adjacentVerbs';
import { adjectiveAgreementRules } from './adjectiveAgreement';
import { apocopeRules } from './apocope';
import { articleRules } from './articles';
import { bienBuenoRules } from './bienBueno';
import { calqueRules } from './calques';
import { capitalizationRules, sentenceCapitalRules } from './capitalization';
import { cliticAgreementRules } from './cliticAgreement';
import { clockTimeRules } from './clockTime';
import { commaRules } from './commas';
import { comparisonRules } from './comparisons';
import { conditionRules } from './conditions';
import { conjunctionRules } from './conjunctions';
import { contractionRules } from './contractions';
import { degreeRules } from './degree';
import { elapsedTimeRules } from './elapsedTime';
import { foreignWordRules } from './foreignWords';
import { gerundRules } from './gerunds';
import { gustarRules } from './gustar';
import { homophoneRules } from './homophones';
import { infinitiveRules } from './infinitives';
import { interrogativeRules } from './interrogatives';
import { missingArticleRules } from './missingArticles';
import { missingPrepositionRules } from './missingPrepositions';
import { negationRules } from './negation';
import { nounNumberRules } from './nounNumber';
import { nounPhraseAgreementRules } from './nounPhraseAgreement';
import { objectPronounRules } from './objectPronouns';
import { personalARules } from './personalA';
import { porParaRules } from './porPara';
import { postposedSubjectRules } from './postposedSubjects';
import { predicateAdjectiveRules } from './predicateAgreement';
import { predicateNounRules } from './predicateNouns';
import { prepositionRules } from './prepositions';
import { preteriteAccentRules } from './preteriteAccents';
import { pronounAgreementRules } from './pronounAgreement';
import { pronounRules, pronounSpellingRules } from './pronouns';
import { punctuationRules } from './punctuation';
import { quantifierRules, quantifierSpellingRules } from './quantifiers';
import { reflexiveRules } from './reflexives';
import { relativeRules } from './relatives';
import type { Rule } from './rule';
import { serEstarRules } from './serEstar';
import { spellingRules } from './spelling';
import { subjectVerbRules } from './subjectVerb';
import { subjunctiveRules } from './subjunctive';
import { tenerHacerHayRules } from './tenerHacerHay';
import { tenseRules } from './tenses';
import { compoundTenseRules, verbSpellingRules } from './verbForms';
import { wordOrderRules } from './wordOrder';
import { writerGenderRules } from './writerGender';

/** These run before tagging, and correct single words so that the tagger can read them. */
export const WORD_RULES: Rule[] = [
  ...foreignWordRules,
  ...capitalizationRules,
  ...verbSpellingRules,
  ...accentRules,
  ...spellingRules,
  ...interrogativeRules,
  ...homophoneRules,
  ...pronounSpellingRules,
  ...quantifierSpellingRules,
];

/**
 * The order matters, since a rule sees the one-word corrections of those before it: word choice comes first, then
 * inflection, and last the rules that add, move or delete words, whose spans no later rule may change.
 */
export const GRAMMAR_RULES: Rule[] = [
  ...preteriteAccentRules,
  ...calqueRules,
  ...tenerHacerHayRules,
  ...elapsedTimeRules,
  ...clockTimeRules,
  ...degreeRules,
  ...porParaRules,
  ...compoundTenseRules,
  ...infinitiveRules,
  ...gerundRules,
  ...adjacentVerbRules,
  ...predicateNounRules,
  ...nounNumberRules,
  ...nounPhraseAgreementRules,
  ...adjectiveAgreementRules,
  ...pronounAgreementRules,
  ...cliticAgreementRules,
  ...quantifierRules,
  ...apocopeRules,
  ...bienBuenoRules,
  ...gustarRules,
  ...subjectVerbRules,
  ...postposedSubjectRules,
  ...serEstarRules,
  ...tenseRules,
  ...subjunctiveRules,
  ...conditionRules,
  ...predicateAdjectiveRules,
  ...writerGenderRules,
  ...comparisonRules,
  ...conjunctionRules,
  ...wordOrderRules,
  ...pronounRules,
  ...objectPronounRules,
  ...relativeRules,
  ...reflexiveRules,
  ...prepositionRules,
  ...missingPrepositionRules,
  ...contractionRules,
  ...articleRules,
  ...missingArticleRules,
  ...personalARules,
  ...negationRules,
  ...sentenceCapitalRules,
  ...punctuationRules,
  ...commaRules,
];
