import { describe, expect, it } from 'vitest';
import { NOUNS, PHRASES, VERBS } from '../data/wordClasses';
import { createLexicon } from '../lexicon/lexicon';
import { findNextToken, isFollowedBy, isIn, isPrecededBy, matchBefore, matchPhrase, noneOf } from './patterns';
import { parseSentences } from './sentences';
import { tagTokens } from './tagger';
import { isBoundary, isDeterminer, isNoun } from './tags';
import { BOUNDARY } from './token';

const lexicon = createLexicon();

function findTaggedToken(text, word) {
  const [{ tokens }] = parseSentences(text, lexicon);
  tagTokens(tokens);
  return tokens.find((token) => token.word === word);
}

describe('a sequence of patterns', () => {
  it('mixes words, predicates and word classes', () => {
    const token = findTaggedToken('salgo por la noche', 'salgo');

    expect(isFollowedBy(token, 'por', isDeterminer, NOUNS.time)).toBe(true);
  });

  it('matches any form of a verb by its infinitive', () => {
    expect(isPrecededBy(findTaggedToken('tuvimos que salir', 'salir'), 'tener', 'que')).toBe(true);
  });

  it('returns the preceding tokens in text order', () => {
    const tokens = matchBefore(findTaggedToken('voy a salir', 'salir'), 'ir', 'a');

    expect(tokens.map((token) => token.word)).toEqual(['voy', 'a']);
  });

  it('returns no token when one pattern fails', () => {
    expect(matchBefore(findTaggedToken('voy a salir', 'salir'), noneOf('ir'), 'a')).toEqual([]);
  });

  it('matches the boundary beyond the sentence', () => {
    expect(isPrecededBy(findTaggedToken('yo salgo', 'salgo'), isBoundary, 'yo')).toBe(true);
  });
});

describe('isIn', () => {
  it('matches an inflected noun by its lemma', () => {
    expect(isIn(findTaggedToken('dos semanas', 'semanas'), NOUNS.time)).toBe(true);
  });

  it('excludes a noun that is spelled like a verb of the class', () => {
    expect(isIn(findTaggedToken('un deseo', 'deseo'), VERBS.modal)).toBe(false);
  });
});

describe('matchPhrase', () => {
  it('returns the longest phrase of the class', () => {
    const token = findTaggedToken('antes de que llueva', 'antes');

    expect(matchPhrase(token, PHRASES.connector).text).toBe('antes de que');
  });
});

describe('findNextToken', () => {
  it('returns the boundary when the match lies beyond maxDistance', () => {
    expect(findNextToken(findTaggedToken('salgo por la noche', 'salgo'), isNoun, 2)).toBe(BOUNDARY);
  });
});
