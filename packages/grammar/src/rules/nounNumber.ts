import { findPhraseStart } from '../analysis/nounPhrases';
import { getLemma, getNominal, isPersonNoun, listTokens, type Token } from '../analysis/token';
import { getFiniteReading } from '../analysis/verbs';
import { differsInGender } from '../lexicon/inflection';
import { isPluralPerson } from '../lexicon/pronouns';
import { MASS_NOUNS, MONTHS } from '../lexicon/wordClasses';
import { createWordMap, createWordSet } from '../text/wordLists';
import { inflectToAgree } from './agreement';
import type { Finding, Rule } from './rule';

const PLURAL_QUANTIFIERS = createWordSet('mucho varios ambos poco tanto cuánto alguno todo');
const QUANTITY_NOUNS = createWordSet('montón par docena cientos miles millones mayoría multitud');
/** The head of a compound and its complement, which stays in the singular. */
const COMPOUND_COMPLEMENTS = createWordMap(`
  fin:semana traje:baño cuarto:baño tienda:campaña mensaje:texto compañero:cuarto tarjeta:crédito puesta:sol
  juego:mesa punto:vista estilo:vida medio:comunicación obra:arte`);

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
  if (
    !first ||
    pluralModifiers.length < modifiers.length ||
    (MASS_NOUNS.has(head.word) && first.tag !== 'numeral' && !/^(ambos|varios)$/.test(getLemma(first)))
  ) {
    return undefined;
  }

  const person = getFiniteReading(head.next)?.person;
  const isConfirmedAfter =
    (person && isPluralPerson(person)) || (head.next.tag === 'adjective' && getNominal(head.next)?.number === 'plural');
  const isQuantified = first.tag === 'numeral' || PLURAL_QUANTIFIERS.has(getLemma(first));
  return isQuantified || isConfirmedAfter || pluralModifiers.length > 1 ? first : undefined;
}

/** un montón de turista */
function findQuantityNoun(head: Token): Token | undefined {
  const quantity = head.previous.previous;
  const isCountable = isPersonNoun(head) && !head.entry.adjective && head.next.tag !== 'name';
  return head.previous.word === 'de' && isCountable && QUANTITY_NOUNS.has(quantity.word) ? quantity : undefined;
}

/** Returns the determiner before head when a second word confirms its singular: cada días, una casas bonita, es un gatos. */
function findSingularEvidence({ previous, next, entry }: Token): Token | undefined {
  if (/^(cada|cualquier)$/.test(previous.word)) return previous;
  if (previous.tag !== 'determiner' || getNominal(previous)?.number !== 'singular' || entry.noun?.lemma === 'vacación')
    return undefined;
  // A masculine singular before a feminine noun is the learner's default form, and shows no number.
  if (differsInGender(getNominal(previous) ?? {}, entry.noun ?? {})) return undefined;
  const hasSingularAdjective = next.tag === 'adjective' && getNominal(next)?.number === 'singular';
  const isSingularPredicate = /^una?$/.test(previous.word) && /^(soy|eres|es|era|fue)$/.test(previous.previous.word);
  return hasSingularAdjective || isSingularPredicate ? previous : undefined;
}

function checkNounNumber(token: Token): Finding | undefined {
  const isCertainNoun = token.entry.isListed || /(ción|dad|miento)$/.test(token.word);
  const noun = token.tag === 'noun' && isCertainNoun ? token.entry.noun : undefined;
  if (!noun?.number || MONTHS.has(token.word)) return undefined;
  const isPlural = noun.number === 'plural';
  const evidence = isPlural ? findSingularEvidence(token) : (findPluralEvidence(token) ?? findQuantityNoun(token));
  return evidence && inflectToAgree(token, noun, { head: evidence, number: isPlural ? 'singular' : 'plural' });
}

/** los fines de semanas */
function checkCompoundComplement(token: Token): Finding | undefined {
  const { previous, next } = token;
  const complement = previous.word === 'de' ? COMPOUND_COMPLEMENTS.get(getLemma(previous.previous)) : undefined;
  if (complement !== getLemma(token) || complement === token.word || next.tag === 'adjective') return undefined;
  const head = previous.previous.word;
  return {
    pattern: 'agreement.number',
    first: token,
    replacement: complement,
    reason: {
      en: `it stays singular after “${head} de”`,
      es: `va siempre en singular después de “${head} de”`,
      pt: `fica sempre no singular depois de “${head} de”`,
    },
  };
}

/** Runs before noun phrase agreement, so that the modifiers of a corrected noun follow it. */
export const nounNumberRules: Rule[] = [
  { check: checkNounNumber, tags: ['noun'] },
  { check: checkCompoundComplement, tags: ['noun'] },
];
