import type { Token } from '../analysis/token';
import { createWordMap } from '../text/wordLists';
import type { Finding, Rule, RuleContext } from './rule';

const OPENING_MARKS = createWordMap('?:¿ !:¡');
const QUESTION_WORD = /^(qué|cómo|cuándo|dónde|adónde|quién(es)?|cuál(es)?|cuánt[oa]s?)$/;

/** A question starts after a comma when it is a tag, or a question word follows: Hola, ¿cómo estás? */
function opensQuestion(token: Token): boolean {
  const isTag = /^(no|verdad|cierto|vale)$/.test(token.word) && token.next.word === '?';
  const isEcho = token.word === 'y' && token.next.next.word === '?';
  const { word } = token.tag === 'preposition' ? token.next : token;
  return token.previous.word === ',' && (isTag || isEcho || QUESTION_WORD.test(word));
}

function opensQuotation({ previous, start }: Token): boolean {
  return previous.word === ':' || (/^["“«]$/.test(previous.word) && previous.end === start);
}

/** Is called for the first token only, so that the passage is scanned once. */
function checkOpeningMark(token: Token, { passage }: RuleContext): Finding | undefined {
  if (token.previous.tag !== 'boundary' || passage.isQuotation) return undefined;
  const closingMark = passage.tokens.find(({ word }) => OPENING_MARKS.has(word));
  if (!closingMark || passage.tokens.some(({ word }) => word === '¿' || word === '¡')) return undefined;
  if (closingMark.previous.tag === 'foreign' || closingMark.previous.word === '(') return undefined;

  const words = passage.tokens.filter(({ kind, start }) => kind !== 'symbol' && start < closingMark.start);
  const isInsideQuotation = /^["”»]$/.test(closingMark.next.word);
  const first = (isInsideQuotation ? words.findLast(opensQuotation) : words.find(opensQuestion)) ?? words[0];
  const openingMark = OPENING_MARKS.get(closingMark.word);
  return (
    first && {
      pattern: 'punctuation',
      first,
      replacement: `${openingMark}${first.text}`,
      reason: {
        en: `what ends with “${closingMark.word}” opens with “${openingMark}” in Spanish`,
        es: `lo que se cierra con “${closingMark.word}” se abre con “${openingMark}”`,
        pt: `em espanhol, o que termina com “${closingMark.word}” começa com “${openingMark}”`,
      },
    }
  );
}

/** ¿Dónde vives. */
function checkClosingMark(token: Token, { passage }: RuleContext): Finding | undefined {
  if (
    token.word !== '.' ||
    token.next.tag !== 'boundary' ||
    token.previous.kind !== 'word' ||
    passage.tokens[0]?.word !== '¿'
  ) {
    return undefined;
  }
  if (passage.tokens.some(({ word }) => OPENING_MARKS.has(word))) return undefined;
  return {
    pattern: 'punctuation',
    first: token.previous,
    last: token,
    replacement: `${token.previous.text}?`,
    reason: {
      en: 'what opens with “¿” ends with “?”',
      es: 'lo que se abre con “¿” se cierra con “?”',
      pt: 'o que começa com “¿” termina com “?”',
    },
  };
}

export const punctuationRules: Rule[] = [
  { check: checkOpeningMark },
  { check: checkClosingMark, tags: ['punctuation'] },
];
