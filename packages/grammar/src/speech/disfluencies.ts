import type { MistakePattern } from '@coach/domain';
import {
  anyOf,
  endsPhraseOf,
  hasPreviousToken,
  isAdjective,
  isAnyOf,
  isClitic,
  isFiniteVerb,
  isIn,
  isNoun,
  skipBackward,
  type Token,
} from '../analysis';
import { ADJECTIVES, DETERMINERS, PHRASES } from '../data/wordClasses';
import { isMisreadList } from './lists';

/** A speaker who starts again repeats at most this many words. */
const MAX_RESTART_WORD_COUNT = 2;

/** Whether the speaker has just said token: la la casa, voy a voy a salir. */
function repeatsEarlierWord(token: Token): boolean {
  return (
    token.previous.word === token.word ||
    (isFiniteVerb(token) && hasPreviousToken(token, token.word, MAX_RESTART_WORD_COUNT))
  );
}

/** Whether token is an interjection in the middle of a clause: mi madre bueno es profesora. */
function isFiller(token: Token): boolean {
  const followsPhrase = isAnyOf(token.previous, isNoun, isFiniteVerb);
  return (
    isIn(token, ADJECTIVES.interjection) &&
    followsPhrase &&
    isAnyOf(token.next, isFiniteVerb, isAdjective, DETERMINERS.indefinite)
  );
}

/** A connector before verb may open a sentence, so the phrase before it is no subject: …los mensajes por otro lado dormiría. */
function followsOpeningConnector(verb: Token): boolean {
  return endsPhraseOf(skipBackward(verb, isClitic, 'no'), PHRASES.openingConnector);
}

/** Whether a finding on tokens comes only from a pause that the transcript does not show. */
export function isMisreadPause(pattern: MistakePattern, tokens: Token[]): boolean {
  if (pattern === 'agreement.subject_verb' && tokens.some(followsOpeningConnector)) return true;
  return isMisreadList(pattern, tokens) || tokens.some(anyOf(repeatsEarlierWord, isFiller));
}
