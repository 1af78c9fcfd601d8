import { findHeadNoun, getPhraseFeatures, mayQuantifySubject } from '../analysis/nounPhrases';
import { hasNextToken, isFormOf } from '../analysis/patterns';
import { getLemma, getNominal, listTokens, type Token } from '../analysis/token';
import {
  findClauseVerb,
  findClauseVerbBefore,
  getFiniteReading,
  hasTense,
  isFiniteVerb,
  isFormOfAny,
} from '../analysis/verbs';
import { SHORT_FORMS, STRESSED_A_NOUNS } from '../lexicon/functionWords';
import { agreesWith, differsInGender, inflectNominal, type Features, type Nominal } from '../lexicon/inflection';
import { isPluralPerson } from '../lexicon/pronouns';
import { GUSTAR_VERBS, MASS_NOUNS, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { createAgreementFinding } from './agreement';
import type { Finding, Rule, RuleContext } from './rule';

const SHORT_BEFORE_STRESSED_A = createWordSet('el al del uno alguno ninguno');
const DATE_MODIFIERS = createWordSet('esta esa aquella última primera próxima misma pasada anterior siguiente antes');

/** Returns the form that a modifier takes before head, where some are shortened: un buen día, el agua. */
function inflectBeforeNoun(modifier: Nominal, features: Features, next: Token): string {
  const takesMasculineForm =
    SHORT_BEFORE_STRESSED_A.has(modifier.lemma) && STRESSED_A_NOUNS.has(next.word) && next.tag === 'noun';
  const form = inflectNominal(modifier, takesMasculineForm ? { ...features, gender: 'masculine' } : features);
  return SHORT_FORMS.get(form) ?? form;
}

/** Whether todo may be the object of a verb, before a phrase that dates it: terminé todo la semana pasada. */
function precedesDate(todo: Token, head: Token): boolean {
  const isDate = listTokens(todo, head.next).some(({ word }) => DATE_MODIFIERS.has(word));
  return (
    todo.previous.tag === 'verb' && TIME_NOUNS.has(getLemma(head)) && (isDate || todo.previous.previous.word === 'lo')
  );
}

/** Whether token only seems to modify head: me gusta mucho gente así, tanto hombres como mujeres, es todo mentira. */
function isIndependentQuantifier(token: Token, head: Token): boolean {
  const { word, previous, next } = token;
  if (head.word === 'gracias' && getLemma(token) !== 'mucho') return true;
  if (word === 'tanto') {
    return hasNextToken(head, (other) => other.word === 'como') || /^(lo|por|mientras)$/.test(previous.word);
  }
  if (word === 'medio') return getLemma(head) === 'hermano';
  if (word === 'mucho') return isFormOfAny(previous, GUSTAR_VERBS);
  const endsNumber = previous.word === 'y' && previous.previous.tag === 'numeral';
  if (getLemma(token) === 'uno') return endsNumber || previous.word === 'cada';
  if (getLemma(token) !== 'todo') return false;
  // Soy toda oídos.
  if (word === 'toda' && next === head && (previous.word === ',' || isFormOf(previous, 'ser'))) return true;
  if (word === 'todo') {
    return (
      /^(sobre|ante|del)$/.test(previous.word) ||
      isFormOf(previous, 'ser') ||
      precedesDate(token, head) ||
      /^(pesar|después)$/.test(previous.previous.word)
    );
  }
  return (
    /^una?$/.test(next.word) ||
    mayQuantifySubject(token) ||
    (getNominal(head)?.number === 'singular' &&
      (previous.word === 'a' || isPluralPerson(getFiniteReading(previous)?.person ?? '1s')))
  );
}

/** In a transcript, todo may end one sentence and head be the subject of the next: lo entendí todo la clase fue fácil. */
function mayEndSentence(token: Token, head: Token): boolean {
  const earlierVerb = findClauseVerbBefore(token);
  return getLemma(token) === 'todo' && isFiniteVerb(earlierVerb) && findClauseVerb(head) !== undefined;
}

/** Widens finding to the noun when that may be the wrong word of the two: los libro, una hermano. */
function offerNounChange(finding: Finding, modifier: Nominal, head: Token): Finding {
  const { first, replacement } = finding;
  const noun = head.entry.noun && { ...head.entry.noun, ...getPhraseFeatures(head) };
  if (!noun || first.next !== head || !head.entry.isListed) return finding;
  const canChange = differsInGender(modifier, noun)
    ? noun.isPerson && noun.paradigm[0] !== noun.paradigm[1]
    : modifier.number === 'plural' && !MASS_NOUNS.has(head.word);
  if (!canChange) return finding;

  const modifierChange = `${replacement} ${head.word}`;
  const nounChange = `${first.word} ${inflectNominal(noun, modifier)}`;
  const isSingularConfirmed =
    head.next.tag === 'adjective'
      ? getNominal(head.next)?.number === 'singular'
      : getFiniteReading(head.next)?.person === '3s';
  // Learners use the masculine singular by default, so after these modifiers the noun is usually the wrong word.
  const isNounWrong = differsInGender(modifier, noun)
    ? modifier.gender === 'feminine' && modifier.number === 'singular'
    : /^(los|mis|est[oa]s|es[oa]s|aquellos|otros|unos|diferentes)$/.test(first.word) && !isSingularConfirmed;
  if (!isNounWrong) {
    return { ...finding, last: head, replacement: modifierChange, alternatives: [nounChange] };
  }
  const nounFinding = createAgreementFinding(first, noun, { ...modifier, head: first }, nounChange);
  return { ...nounFinding, last: head, alternatives: [modifierChange] };
}

function checkModifierBeforeNoun(token: Token, { mode }: RuleContext): Finding | undefined {
  const modifier = token.tag === 'determiner' || token.tag === 'adjective' ? getNominal(token) : undefined;
  const head = modifier && findHeadNoun(token);
  // A noun that is only guessed from a participle is more likely a wrong word than the head: la comido.
  if (!modifier || !head || (!head.entry.isListed && hasTense(head, 'pastParticiple'))) return undefined;

  const features = getPhraseFeatures(head);
  const replacement = inflectBeforeNoun(modifier, features, token.next);
  const isArticleBeforeStressedA = token.word === 'la' && replacement === 'el';
  if (replacement === token.word || (agreesWith(modifier, features) && !isArticleBeforeStressedA)) return undefined;

  const isBeforeNumber =
    token.next.tag === 'numeral' &&
    (features.number === 'singular' || (token.next.kind === 'number' && modifier.number === 'singular'));
  const coversCoordination =
    modifier.number === 'plural' &&
    !differsInGender(modifier, features) &&
    head.next.word === 'y' &&
    head.next.next.tag === 'noun';
  if (isBeforeNumber || coversCoordination || isIndependentQuantifier(token, head)) return undefined;
  if (mode === 'speech' && mayEndSentence(token, head)) return undefined;

  const finding = createAgreementFinding(token, modifier, { ...features, head }, replacement);
  if (!isArticleBeforeStressedA || features.gender === 'masculine') {
    return replacement ? offerNounChange(finding, modifier, head) : undefined;
  }
  const reason = {
    en: `“${head.word}” is feminine, but takes “el” because it begins with a stressed “a”`,
    es: `“${head.word}” es femenino, pero lleva “el” porque empieza por “a” tónica`,
    pt: `“${head.word}” é feminino, mas leva “el” porque começa com “a” tônico`,
  };
  return { ...finding, pattern: 'agreement.gender', reason };
}

export const nounPhraseAgreementRules: Rule[] = [{ check: checkModifierBeforeNoun, tags: ['determiner', 'adjective'] }];
