import { removeVulgarSenses } from '@coach/dictionary';
import { getVerb } from '@coach/spanish';
import { findGlosses, findWordSpans } from '../glosses';
import type { Word } from './words';

/** word as school mode shows it, without its vulgar senses. Undefined when it is hidden. */
export function censorWord(word: Word): Word | undefined {
  return word.partOfSpeech === 'verb' && getVerb(word.es)?.isVulgar ? undefined : removeVulgarSenses(word);
}

/** Whether text has a word whose likeliest reading is vulgar or sexual. */
export function hasVulgarWord(text: string): boolean {
  return findWordSpans(text).some(({ start, end }) => {
    const [gloss] = findGlosses(text.slice(start, end));
    return gloss && !censorWord(gloss.entry);
  });
}
