import type { Tense } from '@coach/spanish';
import tenseNotes from '../data/tenses.json';
import type { LocalizedText } from './schemas';

export function getTenseNote(tense: Tense): { usage: LocalizedText; example: LocalizedText } {
  return tenseNotes[tense];
}
