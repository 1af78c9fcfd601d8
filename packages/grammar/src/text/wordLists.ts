import { readFileSync } from 'node:fs';

export function splitWords(words: string): string[] {
  return words.split(/\s+/).filter(Boolean);
}

/** Builds a set from words separated by white space. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(splitWords(words));
}

/** Builds a map from `key:value` pairs separated by white space. An underscore in a value stands for a space. */
export function createWordMap(pairs: string): ReadonlyMap<string, string> {
  return new Map(
    splitWords(pairs).map((pair) => {
      const [key = '', value = ''] = pair.split(':');
      return [key, value.replaceAll('_', ' ')];
    }),
  );
}

/** Reads data/<name>.txt without its comment lines. */
export function readDataFile(name: string): string {
  return readFileSync(new URL(`../../data/${name}.txt`, import.meta.url), 'utf8').replace(/^#.*$/gm, '');
}
