import { findNextToken, findPreviousToken, hasNextToken, hasPreviousToken } from '../analysis/patterns';
import { createPhraseMatcher } from '../analysis/phraseIndex';
import { isDelimiter, isPersonNoun, skipAdverbsAfter, type Token } from '../analysis/token';
import { isFiniteVerb, isFormOfAny, isInfinitive } from '../analysis/verbs';
import { createWordSet } from '../text/wordLists';
import { deleteToken, getInlineText, type Finding, type Rule } from './rule';

/** Connectors that the standard orthography always sets off with a comma at the start of a sentence. */
const matchOpeningConnector = createPhraseMatcher(`
  sin embargo, no obstante, por ejemplo, además, por lo tanto, en conclusión, en resumen, por otro lado,
  por otra parte, en primer lugar, en segundo lugar, por último, es decir, en cambio, de hecho, en mi opinión,
  afortunadamente, desafortunadamente`);

/** Without a comma before these, two clauses run together. */
const matchClauseConnector = createPhraseMatcher(
  'por eso, por lo tanto, sin embargo, lo cual, por lo cual, así que, ya que, sino que',
);

const CLAUSE_VERBS = createWordSet(
  'saber decir demostrar mostrar probar confirmar explicar ver entender comprender descubrir evitar lograr conseguir',
);

/** Writers commonly omit the comma after a shorter clause. */
const MIN_CLAUSE_WORD_COUNT = 5;
const MAX_LIST_ITEM_WORD_COUNT = 4;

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

function insertCommaBefore({ previous }: Token, connector: string): Finding {
  return {
    pattern: 'punctuation',
    first: previous,
    replacement: `${getInlineText(previous)},`,
    reason: {
      en: `a comma goes before “${connector}” when it joins two clauses`,
      es: `se escribe coma delante de “${connector}” cuando une dos oraciones`,
      pt: `usa-se vírgula antes de “${connector}” quando ele liga duas orações`,
    },
  };
}

function checkCommaBeforePero(token: Token): Finding | undefined {
  if (token.word !== 'pero' || hasPreviousToken(token, isDelimiter, MIN_CLAUSE_WORD_COUNT)) return undefined;
  const isShortClause = hasPreviousToken(
    token,
    ({ previous }) => previous.tag === 'boundary',
    MIN_CLAUSE_WORD_COUNT - 1,
  );
  const joinsClauses =
    hasPreviousToken(token, isFiniteVerb) &&
    isFiniteVerb(findNextToken(token, (other) => isDelimiter(other) || isFiniteVerb(other)));
  if (isShortClause || !joinsClauses || skipAdverbsAfter(token).tag === 'adjective') return undefined;
  return insertCommaBefore(token, 'pero');
}

/** llovía por eso no salí */
function checkCommaBeforeConnector(token: Token): Finding | undefined {
  const { previous } = token;
  const match = ['noun', 'adjective', 'name', 'adverb'].includes(previous.tag)
    ? matchClauseConnector(token)
    : undefined;
  if (!match || (previous.tag === 'adverb' && !/^(mucho|bien|mal|tarde)$/.test(previous.word))) return undefined;

  // Each side needs its own verb, outside any subordinate clause: el que sufre por eso lo sabe.
  const firstVerb = findPreviousToken(token, endsListItem);
  // Que may belong to an earlier word: demostró el juez así que era inocente.
  const mayOwnQue =
    isFormOfAny(firstVerb, CLAUSE_VERBS) || hasPreviousToken(token, ({ word }) => /^tan(t[oa]s?)?$/.test(word), 6);
  if (mayOwnQue && match.last.word === 'que') return undefined;
  const isSubordinate = hasPreviousToken(
    firstVerb,
    ({ word }) => /^(que|quien|quienes|si|cuando|como|aunque)$/.test(word),
    5,
  );
  if (isSubordinate || !isFiniteVerb(firstVerb) || !isFiniteVerb(findNextToken(match.last, endsListItem)))
    return undefined;
  return insertCommaBefore(token, match.phrase);
}

function isNominalToken({ tag }: Token): boolean {
  return tag === 'noun' || tag === 'adjective' || tag === 'unknown';
}

/** pan, queso, y vino */
function checkSerialComma(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (token.word !== ',' || !/^[yeou]$/.test(next.word)) return undefined;
  const earlierComma = findPreviousToken(token, endsListItem, MAX_LIST_ITEM_WORD_COUNT + 1);
  const itemEnds = [earlierComma.previous, previous];
  const isList = earlierComma.word === ',' && (itemEnds.every(isNominalToken) || isInfinitive(earlierComma.next));
  const lastItemEnd = findNextToken(next, endsListItem);
  // es alto, rubio, y simpático, y vive aquí
  const endsListOfWords =
    [earlierComma.previous, previous].every(({ tag }) => tag === next.next.tag) &&
    earlierComma.next === previous &&
    /^(,|y|)$/.test(next.next.next.word);
  const endsList =
    /^[.!?]$/.test(lastItemEnd.word) ||
    endsListOfWords ||
    (/^(porque|pero|cuando|\))$/.test(lastItemEnd.word) && isNominalToken(lastItemEnd.previous));
  if (!isList || !endsList) return undefined;

  // The comma may close an apposition or an aside: mi amigo, el médico, y su mujer.
  const opensAside =
    earlierComma.next.tag === 'preposition' || (earlierComma.next.tag === 'adverb' && previous.tag !== 'adjective');
  const isDescription =
    earlierComma.previous.tag === 'noun' &&
    previous.tag === 'adjective' &&
    earlierComma.next.tag !== 'noun' &&
    earlierComma.next.tag !== 'determiner' &&
    !isInfinitive(earlierComma.next);
  if (isPersonNoun(previous) || opensAside || isDescription) return undefined;
  return {
    pattern: 'punctuation',
    first: token,
    last: next,
    replacement: ` ${next.word}`,
    reason: {
      en: `Spanish puts no comma before the “${next.word}” that ends a list`,
      es: `no se escribe coma delante de la “${next.word}” que cierra una enumeración`,
      pt: `não se usa vírgula antes do “${next.word}” que fecha uma enumeração`,
    },
  };
}

/** Pero, era tarde. A comma is right before an aside or a question. */
function checkCommaAfterPero(token: Token): Finding | undefined {
  if (token.word !== ',' || token.previous.word !== 'pero') return undefined;
  if (hasNextToken(token, (other) => isDelimiter(other) && other.word !== '.')) return undefined;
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
  { check: checkCommaBeforeConnector, tags: ['preposition', 'pronoun', 'adverb', 'conjunction'] },
  { check: checkSerialComma, tags: ['punctuation'] },
  { check: checkCommaAfterPero, tags: ['punctuation'] },
];
