import type { Token } from '../analysis/token';
import { createWordMap, readDataFile } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const ENGLISH_WORDS = createWordMap(readDataFile('words-english'));
const PORTUGUESE_WORDS = createWordMap(readDataFile('words-portuguese'));

/** An everyday English or Portuguese word in a Spanish sentence. */
function checkForeignWord(token: Token): Finding | undefined {
  const { word, tag, entry, previous, next } = token;
  const replacement = ENGLISH_WORDS.get(word) ?? PORTUGUESE_WORDS.get(word);
  if (!replacement || tag !== 'unknown' || (entry.frequency !== 'unknown' && previous.word !== 'yo')) return undefined;

  const isEnglish = ENGLISH_WORDS.has(word);
  const mayBePartOfTitle = isEnglish && (next.tag === 'name' || (previous.tag === 'name' && word !== 'is'));
  const reason = isEnglish
    ? { en: 'that word is English', es: 'esa palabra es inglesa', pt: 'essa palavra é do inglês' }
    : { en: 'that word is Portuguese', es: 'esa palabra es portuguesa', pt: 'essa palavra é do português' };
  return mayBePartOfTitle ? undefined : { pattern: 'word_choice', first: token, replacement, reason };
}

export const foreignWordRules: Rule[] = [{ check: checkForeignWord }];
