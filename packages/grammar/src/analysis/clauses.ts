import { createWordSet } from '../text/wordLists';
import { findNextToken, findPreviousToken, hasNextToken, hasPreviousToken } from './patterns';
import { isClauseBoundary, type Token } from './token';
import { isFiniteVerb, isFormOfAny } from './verbs';

const QUESTION_VERBS = createWordSet(
  'saber debatir discutir entender contar explicar confirmar mirar consultar importar ignorar preguntar decir ver decidir dudar averiguar comprobar recordar pensar imaginar',
);

/** Returns the verb of the clause that the one from conjunction to verb depends on. */
export function findMainVerb(conjunction: Token, verb: Token): Token {
  const opensSentence = isClauseBoundary(conjunction.previous);
  const isVerbOrLink = (token: Token): boolean => isFiniteVerb(token) || /^(que|porque|pero|y)$/.test(token.word);
  return opensSentence ? findNextToken(verb, isVerbOrLink) : findPreviousToken(conjunction, isVerbOrLink);
}

/** Whether conjunction may open an indirect question, which takes any tense: no sé si vendrá. */
export function mayOpenQuestion(conjunction: Token): boolean {
  return (
    hasPreviousToken(
      conjunction,
      (token) =>
        isFormOfAny(token, QUESTION_VERBS) || /^(segur[oa]s?|claro|duda|idea|pregunta|cuestión|¿|de)$/.test(token.word),
      4,
    ) || hasNextToken(conjunction, ({ word }) => word === '?')
  );
}
