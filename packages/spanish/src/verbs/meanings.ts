import { findEntries, removeVulgarSenses, type DictionaryEntry } from '@coach/dictionary';
import { parseInfinitive } from './lexicon';

/**
 * The dictionary's entries for a verb and for its pronominal form. infinitive must not end in "se".
 * An everyday verb loses its vulgar senses, since drills show these meanings.
 */
export function listVerbEntries(infinitive: string): DictionaryEntry[] {
  return [infinitive, `${infinitive}se`]
    .flatMap(findEntries)
    .filter(({ partOfSpeech }) => partOfSpeech === 'verb')
    .map((entry) => removeVulgarSenses(entry) ?? entry);
}

/** Accepts what conjugateVerb accepts. A pronominal form with no entry of its own has the plain verb's meaning. */
export function getVerbMeaning(infinitive: string, lang: 'en' | 'pt'): string | undefined {
  const parsed = parseInfinitive(infinitive);
  if (!parsed) return undefined;
  const [idiom] = parsed.objectPronoun ? findEntries(infinitive) : [];
  return (idiom ?? listVerbEntries(parsed.entry.verb.infinitive).at(parsed.isReflexive ? -1 : 0))?.[lang];
}
