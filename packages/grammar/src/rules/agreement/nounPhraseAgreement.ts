import {
  anyOf,
  canBeParticiple,
  endsPhraseOf,
  findConjugatedVerb,
  findHeadNoun,
  findNextClauseVerb,
  followsClauseVerb,
  getFeatures,
  getLemma,
  getNominal,
  getPerson,
  getPhraseFeatures,
  hasNextToken,
  isAdjective,
  isAnyOf,
  isDeterminer,
  isDigits,
  isFeminine,
  isFollowedBy,
  isFormOf,
  isIn,
  isListed,
  isListedNoun,
  isNoun,
  isNumeral,
  isPersonNoun,
  isPlural,
  isPrecededBy,
  isSingular,
  isVerb,
  listTokens,
  mayQuantifySubject,
  skipBackward,
  type Controller,
  type Token,
} from '../../analysis';
import { DETERMINERS, MARKERS, NOUNS, PHRASES, VERBS } from '../../data/wordClasses';
import { SHORT_FORMS } from '../../lexicon/functionWords';
import {
  agreesWith,
  differsInGender,
  inflectNominal,
  inflectsForGender,
  type Features,
  type Nominal,
} from '../../lexicon/inflection';
import { isPluralPerson } from '../../lexicon/pronouns';
import { replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';
import { createAgreementFinding, createNounController } from './findings';

const GENDER_SUFFIX = /[oa](s?)$/;

/** Returns the form that modifier takes before nextToken, where some are shortened: un buen día, el agua. */
function inflectBeforeNoun(modifier: Nominal, features: Features, nextToken: Token): string {
  const takesMasculineForm =
    DETERMINERS.masculineBeforeStressedA.has(modifier.lemma) && isNoun(nextToken) && isIn(nextToken, NOUNS.stressedA);
  const form = inflectNominal(modifier, takesMasculineForm ? { ...features, gender: 'masculine' } : features);
  return SHORT_FORMS.get(form) ?? form;
}

/** Whether "todo" may be the object of a verb, before a phrase that dates it: terminé todo la semana pasada. */
function precedesDate(quantifier: Token, head: Token): boolean {
  const isDate = listTokens(quantifier, head.next).some(anyOf(MARKERS.date));
  return isIn(head, NOUNS.time) && isVerb(quantifier.previous) && isDate;
}

/** Whether a form of "todo" may be a pronoun or part of an adverbial: es todo mentira, sobre todo fruta. */
function isIndependentTodo(quantifier: Token, head: Token): boolean {
  const { word, previous, next } = quantifier;
  if (word === 'todo') {
    // "Lo" shows it to be the object: lo paga todo la empresa.
    const isObject =
      (isVerb(previous) && skipBackward(quantifier, isVerb).word === 'lo') || precedesDate(quantifier, head);
    return isObject || endsPhraseOf(quantifier, PHRASES.adverbialWithTodo) || isFormOf(previous, 'ser');
  }
  // It may agree with the subject instead: soy toda oídos.
  if (word === 'toda' && next === head && isAnyOf(previous, ',', 'ser')) return true;
  const mayReferToPeople =
    isSingular(head) && (previous.word === 'a' || isPluralPerson(getPerson(findConjugatedVerb(previous) ?? previous)));
  return mayReferToPeople || isIn(next, DETERMINERS.indefinite) || mayQuantifySubject(quantifier);
}

/** Whether token only seems to modify head: te quiero mucho abuela, tanto hombres como mujeres. */
function isIndependentQuantifier(token: Token, head: Token): boolean {
  const { word, previous } = token;
  if (head.word === 'gracias' && getLemma(token) !== 'mucho') return true;
  if (isIn(token, DETERMINERS.adverbial) && isPrecededBy(token, 'te', isVerb) && isPersonNoun(head)) return true;
  if (word === 'tanto') return hasNextToken(head, 'como') || endsPhraseOf(token, PHRASES.connector);
  if (word === 'medio') return getLemma(head) === 'hermano';
  if (word === 'mucho') return isIn(previous, VERBS.experiencer);
  if (getLemma(token) === 'uno') return isPrecededBy(token, isNumeral, 'y') || previous.word === 'cada';
  return getLemma(token) === 'todo' && isIndependentTodo(token, head);
}

/** In a transcript, "todo" may end one sentence and head open the next: lo entendí todo la clase fue fácil. */
function mayEndSentence(token: Token, head: Token): boolean {
  return getLemma(token) === 'todo' && followsClauseVerb(token) && findNextClauseVerb(head) !== undefined;
}

/** The modifier may belong to a date or a label, and not to the noun after it. */
function mayModifyNumeral(token: Token, noun: Features): boolean {
  return isNumeral(token.next) && (noun.number === 'singular' || (isDigits(token.next) && isSingular(token)));
}

/** A plural modifier may cover coordinated nouns: los mismos padre y madre, queridos mamá y papá. */
function mayModifyCoordination(token: Token, noun: Controller): boolean {
  const coversBothSexes = !isFeminine(token) && isPersonNoun(noun.head) && noun.number === 'singular';
  const fitsGender = coversBothSexes || !differsInGender(getFeatures(token), noun);
  return isPlural(token) && fitsGender && isFollowedBy(noun.head, 'y', isNoun);
}

/** Learners use the masculine singular by default, so after a marked modifier the noun is usually the wrong word. */
function isNounLikelyWrong(modifier: Token, head: Token): boolean {
  if (differsInGender(getFeatures(modifier), getPhraseFeatures(head)))
    return isFeminine(modifier) && isSingular(modifier);
  const precedesSingular = isAdjective(head.next) ? isSingular(head.next) : getPerson(head.next) === '3s';
  return isIn(modifier, DETERMINERS.deliberatePlural) && !precedesSingular;
}

/** Offers to change either word when the noun can also inflect, the likelier change first: los libro, una hermano. */
function createTwoWayFinding(token: Token, agreeingForm: string, controller: Controller): Finding | undefined {
  const { head } = controller;
  if (!head.entry.noun || !isListed(head) || token.next !== head) return undefined;
  const modifier = getFeatures(token);
  const noun = { ...head.entry.noun, ...getPhraseFeatures(head) };
  const canInflect = differsInGender(modifier, noun)
    ? noun.isPerson && inflectsForGender(noun)
    : isPlural(token) && !isIn(head, NOUNS.mass);
  if (!canInflect) return undefined;

  const modifierChange = `${agreeingForm} ${head.word}`;
  const nounChange = `${token.word} ${inflectNominal(noun, modifier)}`;
  // A feminine noun is chosen on purpose, so "un hermana" has one fix.
  const nounChanges = differsInGender(modifier, noun) && !isFeminine(token) ? [] : [nounChange];
  return isNounLikelyWrong(token, head)
    ? createAgreementFinding(replaceTokens(token, head, nounChange, [modifierChange]), noun, {
        ...modifier,
        head: token,
      })
    : createAgreementFinding(replaceTokens(token, head, modifierChange, nounChanges), modifier, controller);
}

/** A rare word that disagrees with its determiner is a frequent noun with the wrong ending: el periódica. */
function checkNounEnding(token: Token, { lexicon }: RuleContext): Finding | undefined {
  const { word, previous: determiner } = token;
  const { gender } = isDeterminer(determiner) ? getFeatures(determiner) : {};
  if (!gender || isAnyOf(token, isListedNoun, NOUNS.stressedA) || !differsInGender({ gender }, getFeatures(token)))
    return undefined;
  const form = word.replace(GENDER_SUFFIX, gender === 'feminine' ? 'a$1' : 'o$1');
  const entry = lexicon.getEntry(form);
  if (!entry.isListed || entry.noun?.gender !== gender || entry.noun.isPerson) return undefined;
  return createFinding(`agreement.${gender}`, replaceToken(token, form), { controller: determiner });
}

/** A determiner or an adjective agrees with the noun after it: la problema, la agua. */
function checkModifierBeforeNoun(token: Token, { mode }: RuleContext): Finding | undefined {
  const modifier = isDeterminer(token) || isAdjective(token) ? getNominal(token) : undefined;
  const head = modifier && findHeadNoun(token);
  // A noun that is only guessed from a participle is more likely a wrong word than the head: la comido.
  if (!modifier || !head || (!isListed(head) && canBeParticiple(head))) return undefined;

  const noun = createNounController(head);
  const agreeingForm = inflectBeforeNoun(modifier, noun, token.next);
  const precedesStressedA = token.word === 'la' && agreeingForm === 'el' && noun.gender !== 'masculine';
  if (!agreeingForm || agreeingForm === token.word || (agreesWith(modifier, noun) && !precedesStressedA))
    return undefined;
  if (mayModifyNumeral(token, noun) || mayModifyCoordination(token, noun) || isIndependentQuantifier(token, head))
    return undefined;
  if (mode === 'speech' && mayEndSentence(token, head)) return undefined;

  const edit = replaceToken(token, agreeingForm);
  if (precedesStressedA) return createFinding('stressedA', edit, { noun: head });
  return createTwoWayFinding(token, agreeingForm, noun) ?? createAgreementFinding(edit, modifier, noun);
}

export const nounPhraseAgreementRules: Rule[] = [
  { check: checkNounEnding, tags: ['noun'] },
  { check: checkModifierBeforeNoun, tags: ['determiner', 'adjective'] },
];
