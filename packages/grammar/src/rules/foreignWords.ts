import type { Token } from '../analysis/token';
import { getGivenNameGender } from '../lexicon/names';
import { createWordMap, readDataFile } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const ENGLISH_WORDS = createWordMap(readDataFile('words-english'));
const PORTUGUESE_WORDS = createWordMap(readDataFile('words-portuguese'));

/** Some of the words are also in the Spanish dictionary: una boa, in situ. */
function mayBeSpanish({ word, entry, previous, next }: Token): boolean {
  if (entry.frequency === 'unknown' || previous.word === 'yo') return false;
  const isMention =
    previous.entry.determiner !== undefined ||
    previous.word === '-' ||
    (previous.kind === 'word' && previous.tag !== 'name' && previous.entry.frequency === 'unknown');
  return (
    isMention ||
    !/^(in|is|onde|nao|eles?)$/.test(word) ||
    !/^(core|common)$/.test(next.entry.frequency) ||
    (word.startsWith('ele') && !next.entry.hasCoreVerb)
  );
}

/** An everyday English or Portuguese word in a Spanish sentence. */
function checkForeignWord(token: Token): Finding | undefined {
  const { word, tag, previous, next } = token;
  const replacement = ENGLISH_WORDS.get(word) ?? PORTUGUESE_WORDS.get(word);
  if (!replacement || tag !== 'unknown' || mayBeSpanish(token)) return undefined;

  const isEnglish = ENGLISH_WORDS.has(word);
  const mayBePartOfTitle = isEnglish && (next.tag === 'name' || (previous.tag === 'name' && word !== 'is'));
  const isSaintName = word === 'são' && getGivenNameGender(next.word) !== undefined;
  const reason = isEnglish
    ? { en: 'that word is English', es: 'esa palabra es inglesa', pt: 'essa palavra é do inglês' }
    : { en: 'that word is Portuguese', es: 'esa palabra es portuguesa', pt: 'essa palavra é do português' };
  return mayBePartOfTitle || isSaintName ? undefined : { pattern: 'word_choice', first: token, replacement, reason };
}

export const foreignWordRules: Rule[] = [{ check: checkForeignWord }];
