import { adjectiveAgreementRules } from './agreement/adjectiveAgreement';
import { cliticAgreementRules } from './agreement/cliticAgreement';
import { clockTimeRules } from './agreement/clockTime';
import { gustarRules } from './agreement/gustar';
import { nounNumberRules } from './agreement/nounNumber';
import { nounPhraseAgreementRules } from './agreement/nounPhraseAgreement';
import { postposedSubjectRules } from './agreement/postposedSubjects';
import { predicateAdjectiveRules } from './agreement/predicateAgreement';
import { predicateNounRules } from './agreement/predicateNouns';
import { pronounAgreementRules } from './agreement/pronounAgreement';
import { quantifierRules, quantifierSpellingRules } from './agreement/quantifiers';
import { relativeVerbRules } from './agreement/relativeVerbs';
import { secondaryPredicateRules } from './agreement/secondaryPredicates';
import { subjectVerbRules } from './agreement/subjectVerb';
import { writerGenderRules } from './agreement/writerGender';
import { articleChoiceRules } from './articles/articleChoice';
import { complementArticleRules } from './articles/complementArticles';
import { definitePhraseRules } from './articles/definitePhrases';
import { predicateArticleRules } from './articles/predicateArticles';
import { subjectArticleRules } from './articles/subjectArticles';
import { apocopeRules } from './functionWords/apocope';
import { comparisonRules } from './functionWords/comparisons';
import { conjunctionRules } from './functionWords/conjunctions';
import { contractionRules } from './functionWords/contractions';
import { degreeRules } from './functionWords/degree';
import { extraPrepositionRules } from './functionWords/extraPrepositions';
import { missingPrepositionRules } from './functionWords/missingPrepositions';
import { negationRules } from './functionWords/negation';
import { objectPronounRules } from './functionWords/objectPronouns';
import { personalARules } from './functionWords/personalA';
import { porParaRules } from './functionWords/porPara';
import { prepositionRules } from './functionWords/prepositions';
import { pronounPositionRules } from './functionWords/pronounPosition';
import { pronounRules, pronounSpellingRules } from './functionWords/pronouns';
import { relativeRules } from './functionWords/relatives';
import { setPhraseRules } from './functionWords/setPhrases';
import { wordOrderRules } from './functionWords/wordOrder';
import { accentRules } from './orthography/accents';
import { capitalizationRules, sentenceCapitalRules } from './orthography/capitalization';
import { commaRules } from './orthography/commas';
import { homophoneRules } from './orthography/homophones';
import { interrogativeRules } from './orthography/interrogatives';
import { preteriteAccentRules } from './orthography/preteriteAccents';
import { punctuationRules } from './orthography/punctuation';
import { nounSpellingRules, spellingRules } from './orthography/spelling';
import type { Rule } from './rule';
import { adjacentVerbRules } from './verbs/adjacentVerbs';
import { conditionRules } from './verbs/conditions';
import { elapsedTimeRules } from './verbs/elapsedTime';
import { estarForSerRules } from './verbs/estarForSer';
import { existentialRules } from './verbs/existentials';
import { gerundRules } from './verbs/gerunds';
import { indicativeRules } from './verbs/indicative';
import { infinitiveRules } from './verbs/infinitives';
import { reflexiveRules } from './verbs/reflexives';
import { serForEstarRules } from './verbs/serForEstar';
import { subjunctiveRules } from './verbs/subjunctive';
import { tenerHacerRules } from './verbs/tenerHacer';
import { tenseRules } from './verbs/tenses';
import { unconjugatedVerbRules } from './verbs/unconjugatedVerbs';
import { compoundTenseRules, verbSpellingRules } from './verbs/verbForms';
import { bienBuenoRules } from './vocabulary/bienBueno';
import { calqueRules } from './vocabulary/calques';
import { foreignWordRules } from './vocabulary/foreignWords';

/** These run before tagging, and correct single words so that the tagger can read them. */
export const WORD_RULES: Rule[] = [
  ...foreignWordRules,
  ...capitalizationRules,
  ...verbSpellingRules,
  ...accentRules,
  ...spellingRules,
  ...interrogativeRules,
  ...homophoneRules,
  ...nounSpellingRules,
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
  ...tenerHacerRules,
  ...existentialRules,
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
  ...unconjugatedVerbRules,
  ...gustarRules,
  ...subjectVerbRules,
  ...relativeVerbRules,
  ...postposedSubjectRules,
  ...serForEstarRules,
  ...estarForSerRules,
  ...tenseRules,
  ...subjunctiveRules,
  ...indicativeRules,
  ...conditionRules,
  ...predicateAdjectiveRules,
  ...secondaryPredicateRules,
  ...writerGenderRules,
  ...comparisonRules,
  ...conjunctionRules,
  ...wordOrderRules,
  ...pronounRules,
  ...pronounPositionRules,
  ...objectPronounRules,
  ...relativeRules,
  ...reflexiveRules,
  ...extraPrepositionRules,
  ...prepositionRules,
  ...missingPrepositionRules,
  ...contractionRules,
  ...articleChoiceRules,
  ...subjectArticleRules,
  ...predicateArticleRules,
  ...complementArticleRules,
  ...definitePhraseRules,
  ...setPhraseRules,
  ...personalARules,
  ...negationRules,
  ...sentenceCapitalRules,
  ...punctuationRules,
  ...commaRules,
];
