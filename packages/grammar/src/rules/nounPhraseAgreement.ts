import {
  findHeadNoun,
  findPhraseEndingAt,
  findPhraseStart,
  findPreposition,
  isCoordinator,
  listPhraseChain,
  type NounPhrase,
} from '../analysis/nounPhrases';
import {
  existsAfter,
  existsBefore,
  findBefore,
  getLemma,
  getNominal,
  isDelimiter,
  listTokens,
  skipAdverbsBefore,
  type Token,
} from '../analysis/token';
import { getFiniteReading, hasTense, isFormOf, isFormOfAny } from '../analysis/verbs';
import { SHORT_FORMS, STRESSED_A_NOUNS } from '../lexicon/functionWords';
import { agreesWith, differsInGender, inflectNominal, type Features, type Nominal } from '../lexicon/inflection';
import { isPluralPerson } from '../lexicon/pronouns';
import { COLORS, GUSTAR_VERBS, MONTHS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { createAgreementFinding } from './agreement';
import type { Finding, Rule } from './rule';

const SHORT_BEFORE_STRESSED_A = createWordSet('el al del uno alguno ninguno');
const PLURAL_QUANTIFIERS = createWordSet('mucho varios ambos poco tanto cuánto alguno todo');
const MASS_NOUNS = createWordSet('gente ropa comida dinero tiempo agua música tarea información amor energía familia');
/** Masculine singular adjectives that also serve as adverbs or open a fixed phrase. */
const ADVERBIAL_ADJECTIVES = createWordSet(`
  rápido lento primero claro duro alto bajo fuerte junto debido mismo medio seguido derecho directo igual mejor peor
  seguro incluido dado puesto visto relativo respecto acorde previo contrario fácil barato caro regular diferente suficiente posible`);
/** Adjectives that may describe the subject from after the object: llegó a casa contento. */
const STATE_ADJECTIVES = createWordSet(`
  solo junto contento feliz triste tranquilo nervioso borracho enfermo desnudo descalzo vivo sano listo lleno furioso
  orgulloso ansioso alegre sonriente libre quieto joven inconsciente ileso atento`);

/** Returns the form that a modifier takes before head, where some are shortened: un buen día, el agua. */
export function inflectBeforeNoun(modifier: Nominal, features: Features, next: Token): string {
  const takesMasculineForm =
    SHORT_BEFORE_STRESSED_A.has(modifier.lemma) && STRESSED_A_NOUNS.has(next.word) && next.tag === 'noun';
  const form = inflectNominal(modifier, takesMasculineForm ? { ...features, gender: 'masculine' } : features);
  return SHORT_FORMS.get(form) ?? form;
}

function isPluralNumeral(token: Token): boolean {
  const isLabel =
    ['noun', 'name', 'numeral'].includes(token.previous.tag) || /^(las?|el|del|al|y)$/.test(token.previous.word);
  const isCount =
    token.kind === 'number' ? /^([2-9]|\d[02-9])$/.test(token.word) : !/^(cero|ciento)$|[uú]n/.test(token.word);
  return token.tag === 'numeral' && isCount && !isLabel;
}

/** Whether the modifiers show that the learner means more than one: dos gato, todos los día, mis amigo son. */
function findPluralEvidence(head: Token): Token | undefined {
  const modifiers = listTokens(findPhraseStart(head), head).slice(0, -1);
  const pluralModifiers = modifiers.filter((token) => isPluralNumeral(token) || getNominal(token)?.number === 'plural');
  const [first] = pluralModifiers;
  if (!first || pluralModifiers.length < modifiers.length || (MASS_NOUNS.has(head.word) && first.tag !== 'numeral'))
    return undefined;

  const person = getFiniteReading(head.next)?.person;
  const isConfirmedAfter =
    (person && isPluralPerson(person)) || (head.next.tag === 'adjective' && getNominal(head.next)?.number === 'plural');
  const isQuantified = first.tag === 'numeral' || PLURAL_QUANTIFIERS.has(getLemma(first));
  return isQuantified || isConfirmedAfter || pluralModifiers.length > 1 ? first : undefined;
}

function checkNounNumber(token: Token): Finding | undefined {
  const noun = token.tag === 'noun' ? token.entry.noun : undefined;
  if (!noun || !token.entry.isListed) return undefined;
  if (noun.number === 'plural' && /^(cada|cualquier)$/.test(token.previous.word)) {
    return createAgreementFinding(
      token,
      noun,
      { head: token.previous, number: 'singular' },
      inflectNominal(noun, { number: 'singular' }),
    );
  }

  const evidence = noun.number === 'singular' && !MONTHS.has(token.word) ? findPluralEvidence(token) : undefined;
  return (
    evidence &&
    createAgreementFinding(
      token,
      noun,
      { head: evidence, number: 'plural' },
      inflectNominal(noun, { number: 'plural' }),
    )
  );
}

/** Whether token only seems to modify head: me gusta mucho gente así, tanto hombres como mujeres, es todo mentira. */
function isIndependentQuantifier(token: Token, head: Token): boolean {
  const { word, previous, next } = token;
  if (word === 'tanto')
    return existsAfter(head, (other) => other.word === 'como') || /^(lo|por|mientras)$/.test(previous.word);
  if (word === 'mucho') return isFormOfAny(previous, GUSTAR_VERBS);
  if (word === 'cuanto' || word === 'uno') return word === 'cuanto' || previous.word === 'cada';
  if (getLemma(token) !== 'todo') return false;
  if (word === 'todo')
    return (
      /^(sobre|ante|del)$/.test(previous.word) ||
      isFormOf(previous, 'ser') ||
      /^(pesar|después)$/.test(previous.previous.word)
    );
  return (
    /^una?$/.test(next.word) ||
    (getNominal(head)?.number === 'singular' &&
      (previous.word === 'a' || isPluralPerson(getFiniteReading(previous)?.person ?? '1s')))
  );
}

/** The features of a noun phrase. Where the noun has either gender or number, the modifier next to it decides. */
function getPhraseFeatures(head: Token): Features {
  const noun = getNominal(head);
  const modifier =
    findPhraseStart(head) === head || head.word === 'arte' || head.word === 'azúcar'
      ? undefined
      : getNominal(head.previous);
  return { gender: noun?.gender ?? modifier?.gender, number: noun?.number ?? modifier?.number };
}

function checkModifierBeforeNoun(token: Token): Finding | undefined {
  const modifier = token.tag === 'determiner' || token.tag === 'adjective' ? getNominal(token) : undefined;
  const head = modifier && findHeadNoun(token);
  if (!modifier || !head) return undefined;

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

  const finding = createAgreementFinding(token, modifier, { ...features, head }, replacement);
  if (!isArticleBeforeStressedA || features.gender === 'masculine') return finding;
  const reason = {
    en: `“${head.word}” is feminine, but takes “el” because it begins with a stressed “a”`,
    es: `“${head.word}” es femenino, pero lleva “el” porque empieza por “a” tónica`,
    pt: `“${head.word}” é feminino, mas leva “el” porque começa com “a” tônico`,
  };
  return { ...finding, pattern: 'agreement.gender', reason };
}

/** Whether adjective may belong to the verb or its subject, and not to the noun before it. */
function mayModifyClause(adjective: Token, chain: NounPhrase[]): boolean {
  const top = chain.at(-1);
  if (!top) return false;
  const lemma = getLemma(adjective);
  const verb = findBefore(top.first, (token) => token.tag === 'verb' || isDelimiter(token));
  const isCopulaComplement = !findPreposition(top) && isFormOf(skipAdverbsBefore(top.first), 'ser');
  if (ADVERBIAL_ADJECTIVES.has(adjective.word)) {
    const isPlainObject = chain.length === 1 && (isCopulaComplement || isFormOf(top.first.previous, 'tener'));
    return (
      !isPlainObject || /^(a|al|que|de)$/.test(adjective.next.word) || /^(primero|mismo|medio|posible)$/.test(lemma)
    );
  }
  if (lemma === 'junto' || lemma === 'solo') return true;
  const isState =
    STATE_ADJECTIVES.has(lemma) ||
    (hasTense(adjective, 'pastParticiple') && lemma !== 'divertido' && lemma !== 'pasado');
  return isState && !isCopulaComplement && (verb.tag === 'verb' || findPreposition(top) !== undefined);
}

function isCoordinatedPhrase({ first }: NounPhrase): boolean {
  const before = first.previous.tag === 'preposition' ? first.previous.previous : first.previous;
  return isCoordinator(before) && findPhraseEndingAt(before.previous) !== undefined;
}

/** Whether adjective is invariable where it stands: ojos azul claro, las lenguas inglesa y francesa. */
function isInvariableUse(adjective: Token, features: Features): boolean {
  const { previous, next } = adjective;
  const isCompoundColor =
    COLORS.has(previous.word) || (COLORS.has(adjective.word) && ['adjective', 'noun'].includes(next.tag));
  const nominal: Features = getNominal(adjective) ?? {};
  const isDistributive =
    nominal.number === 'singular' &&
    !differsInGender(nominal, features) &&
    (isCoordinator(previous)
      ? getNominal(previous.previous)?.number === 'singular'
      : next.word === 'y' && next.next.tag === 'adjective' && getNominal(next.next)?.number === 'singular');
  return isCompoundColor || (isDistributive && previous.tag !== 'adverb');
}

function checkAdjectiveAfterNoun(token: Token): Finding | undefined {
  const adjective = token.tag === 'adjective' ? token.entry.adjective : undefined;
  const phrase = adjective && !findHeadNoun(token) ? findPhraseEndingAt(token) : undefined;
  if (!adjective || phrase?.head.tag !== 'noun') return undefined;

  const features = getPhraseFeatures(phrase.head);
  if (agreesWith(adjective, features) || isInvariableUse(token, features)) return undefined;

  const chain = listPhraseChain(phrase);
  const agreesWithOuterNoun = chain.slice(1).some(({ head }) => agreesWith(adjective, getNominal(head) ?? {}));
  const coversCoordination = adjective.number === 'plural' && chain.some(isCoordinatedPhrase);
  const mayContinuePredicate = existsBefore(token, isCoordinator, 2) && findPreposition(phrase) !== undefined;
  if (agreesWithOuterNoun || coversCoordination || mayContinuePredicate || mayModifyClause(token, chain))
    return undefined;
  return createAgreementFinding(
    token,
    adjective,
    { ...features, head: phrase.head },
    inflectNominal(adjective, features),
  );
}

export const nounPhraseAgreementRules: Rule[] = [checkNounNumber, checkModifierBeforeNoun, checkAdjectiveAfterNoun];
