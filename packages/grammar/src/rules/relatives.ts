import { findPhraseEndingAt } from '../analysis/nounPhrases';
import { findNextToken, hasNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { isPersonNoun, type Token } from '../analysis/token';
import { isFiniteVerb } from '../analysis/verbs';
import { INDEFINITE_ARTICLES } from '../lexicon/functionWords';
import type { Finding, Rule } from './rule';

/** una amiga quien vive en Lima */
function checkRestrictiveQuien(token: Token): Finding | undefined {
  const phrase = token.word === 'quien' || token.word === 'quienes' ? findPhraseEndingAt(token.previous) : undefined;
  if (!phrase || !(isPersonNoun(phrase.head) || phrase.head.word === 'alguien')) return undefined;

  // A cleft sentence keeps quien (fue mi madre quien llamó), and so does an indirect question that lacks its accent.
  const isIndefinite = phrase.first === phrase.head || INDEFINITE_ARTICLES.has(phrase.first.word);
  const mayBeCleft = hasPreviousToken(
    token,
    (other) => isFormOf(other, 'ser') && (!isIndefinite || /^(fue|ser)/.test(other.word)),
  );
  const mayBeQuestion = phrase.first.previous.word === 'a' || phrase.first.word === 'al';
  const verb = findNextToken(token, (other) => other.tag !== 'clitic' && other.tag !== 'adverb');
  if (mayBeCleft || mayBeQuestion || !isFiniteVerb(verb)) return undefined;
  return {
    pattern: 'pronoun.choice',
    first: token,
    replacement: 'que',
    reason: {
      en: `“${token.word}” cannot follow “${phrase.head.word}” without a comma or a preposition`,
      es: `“${token.word}” no puede seguir a “${phrase.head.word}” sin coma ni preposición`,
      pt: `“${token.word}” não pode seguir “${phrase.head.word}” sem vírgula nem preposição`,
    },
  };
}

/** llovió, cual fue una pena */
function checkBareCual(token: Token): Finding | undefined {
  if (token.word !== 'cual' || token.previous.word !== ',' || hasNextToken(token, ({ word }) => word === '?')) {
    return undefined;
  }
  if (
    !isFiniteVerb(findNextToken(token, (other) => other.tag !== 'clitic')) ||
    !hasPreviousToken(token, isFiniteVerb)
  ) {
    return undefined;
  }
  return {
    pattern: 'pronoun.choice',
    first: token,
    replacement: 'lo cual',
    reason: {
      en: 'it needs “lo” to refer to what was just said',
      es: 'necesita “lo” para referirse a lo que se acaba de decir',
      pt: 'precisa de “lo” para se referir ao que acabou de ser dito',
    },
  };
}

export const relativeRules: Rule[] = [
  { check: checkRestrictiveQuien, tags: ['pronoun'] },
  { check: checkBareCual, tags: ['pronoun'] },
];
