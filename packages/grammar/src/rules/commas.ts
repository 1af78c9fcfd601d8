import { createPhraseList } from '../analysis/phraseIndex';
import {
  existsAfter,
  existsBefore,
  findAfter,
  findBefore,
  isDelimiter,
  isPersonNoun,
  skipAdverbsAfter,
  type Token,
} from '../analysis/token';
import { isFiniteVerb } from '../analysis/verbs';
import { deleteToken, getInlineText, type Finding, type Rule } from './rule';

/** Connectors that the standard orthography always sets off with a comma at the start of a sentence. */
const matchOpeningConnector = createPhraseList(`
  sin embargo, no obstante, por ejemplo, además, por lo tanto, en conclusión, en resumen, por otro lado,
  por otra parte, en primer lugar, en segundo lugar, por último, es decir, en cambio`);

/** Writers commonly omit the comma after a shorter clause. */
const MIN_CLAUSE_WORD_COUNT = 5;
const MAX_LIST_ITEM_WORD_COUNT = 3;

function checkCommaAfterConnector(token: Token): Finding | undefined {
  const match = token.previous.tag === 'boundary' ? matchOpeningConnector(token) : undefined;
  if (!match || isDelimiter(match.last.next) || /^(de|del|que)$/.test(match.last.next.word)) return undefined;
  return {
    pattern: 'punctuation',
    first: match.last,
    replacement: `${match.last.word},`,
    reason: {
      en: `“${match.phrase}” is followed by a comma when it opens a sentence`,
      es: `“${match.phrase}” lleva coma detrás cuando abre la oración`,
      pt: `“${match.phrase}” é seguido de vírgula quando abre a frase`,
    },
  };
}

function endsListItem(token: Token): boolean {
  return isDelimiter(token) || isFiniteVerb(token) || token.tag === 'conjunction';
}

function checkCommaBeforePero(token: Token): Finding | undefined {
  if (token.word !== 'pero' || existsBefore(token, isDelimiter, MIN_CLAUSE_WORD_COUNT)) return undefined;
  const isShortClause = existsBefore(token, ({ previous }) => previous.tag === 'boundary', MIN_CLAUSE_WORD_COUNT - 1);
  const joinsClauses =
    existsBefore(token, isFiniteVerb) &&
    isFiniteVerb(findAfter(token, (other) => isDelimiter(other) || isFiniteVerb(other)));
  if (isShortClause || !joinsClauses || skipAdverbsAfter(token).tag === 'adjective') return undefined;
  return {
    pattern: 'punctuation',
    first: token.previous,
    replacement: `${getInlineText(token.previous)},`,
    reason: {
      en: 'a comma goes before “pero” when it joins two clauses',
      es: 'se escribe coma delante de “pero” cuando une dos oraciones',
      pt: 'usa-se vírgula antes de “pero” quando ele liga duas orações',
    },
  };
}

/** pan, queso, y vino */
function checkSerialComma(token: Token): Finding | undefined {
  if (token.word !== ',' || !/^[yeou]$/.test(token.next.word) || isDelimiter(token.previous)) return undefined;
  const earlierComma = findBefore(token, endsListItem, MAX_LIST_ITEM_WORD_COUNT + 1);
  const listEnd = findAfter(token.next, endsListItem);
  const { tag } = token.previous;
  const isList = earlierComma.word === ',' && earlierComma.previous.tag === tag && /^[.!?]$/.test(listEnd.word);
  // The comma may close an apposition or an aside: mi amigo, el médico, y su mujer.
  const mayCloseAside =
    isPersonNoun(token.previous) || (['preposition', 'adverb'].includes(earlierComma.next.tag) && tag !== 'adjective');
  if (!isList || mayCloseAside || tag === 'name') return undefined;
  return {
    pattern: 'punctuation',
    ...deleteToken(token),
    reason: {
      en: `Spanish puts no comma before the “${token.next.word}” that ends a list`,
      es: `no se escribe coma delante de la “${token.next.word}” que cierra una enumeración`,
      pt: `não se usa vírgula antes do “${token.next.word}” que fecha uma enumeração`,
    },
  };
}

/** Pero, era tarde. A comma is right before an aside or a question. */
function checkCommaAfterPero(token: Token): Finding | undefined {
  if (token.word !== ',' || token.previous.word !== 'pero') return undefined;
  if (existsAfter(token, (other) => isDelimiter(other) && other.word !== '.')) return undefined;
  return {
    pattern: 'punctuation',
    ...deleteToken(token),
    reason: {
      en: 'no comma separates “pero” from its clause',
      es: 'no se escribe coma entre “pero” y su oración',
      pt: 'não se usa vírgula entre “pero” e sua oração',
    },
  };
}

export const commaRules: Rule[] = [
  { check: checkCommaAfterConnector },
  { check: checkCommaBeforePero, tags: ['conjunction'] },
  { check: checkSerialComma, tags: ['punctuation'] },
  { check: checkCommaAfterPero, tags: ['punctuation'] },
];
