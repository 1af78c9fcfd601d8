interface AffixRule {
  flag: string;
  /** Flags that the affixed word takes in turn, such as the plural of a derived noun. */
  continuationFlags: string;
  condition: RegExp;
}

/** Rules by the text that they add, then by the text that they strip from the stem. */
type AffixIndex = Map<string, Map<string, AffixRule[]>>;

export interface Derivation {
  /** The word without its last suffix. */
  stem: string;
  stemFlags: string;
  /** Empty when the word is the stem itself. */
  suffixFlag: string;
}

interface Dictionary {
  flagsByStem: ReadonlyMap<string, string>;
  /** Returns every way in which the dictionary builds word; none when it is misspelled. */
  findDerivations(word: string): Derivation[];
}

const WHITE_SPACE = /\s+/;
/** Every line but the first, which holds the count, is a stem with optional flags after a slash. */
const STEM_LINES = /\n([^/\r\n]+)\/?(\S*)/g;
const EMPTY_AFFIX = /^0/;

function parseAffixes(affixFile: string, type: 'PFX' | 'SFX'): AffixIndex {
  const index: AffixIndex = new Map();
  for (const line of affixFile.split('\n')) {
    if (!line.startsWith(type)) continue;
    const [, flag = '', stripField = '', addField = '', conditionField] = line.trim().split(WHITE_SPACE);
    if (conditionField === undefined) continue;

    const [added = '', continuationFlags = ''] = addField.replace(EMPTY_AFFIX, '').split('/');
    const stripped = stripField.replace(EMPTY_AFFIX, '');
    const condition = new RegExp(type === 'PFX' ? `^${conditionField}` : `${conditionField}$`);
    const rulesByStripped = index.get(added) ?? new Map<string, AffixRule[]>();
    rulesByStripped.set(stripped, [...(rulesByStripped.get(stripped) ?? []), { flag, continuationFlags, condition }]);
    index.set(added, rulesByStripped);
  }
  return index;
}

function parseStems(dictionaryFile: string): Map<string, string> {
  const flagsByStem = new Map<string, string>();
  for (const [, stem = '', flags = ''] of dictionaryFile.matchAll(STEM_LINES)) {
    flagsByStem.set(stem, (flagsByStem.get(stem) ?? '') + flags);
  }
  return flagsByStem;
}

/**
 * Reads a Hunspell dictionary with one-character flags and no compounding. Affixes are stripped at lookup,
 * because expanding every Spanish form in advance takes more time and memory than the checker may use.
 */
export function parseDictionary(files: { aff: Uint8Array; dic: Uint8Array }): Dictionary {
  const decoder = new TextDecoder();
  const affixFile = decoder.decode(files.aff);
  const prefixes = parseAffixes(affixFile, 'PFX');
  const suffixes = parseAffixes(affixFile, 'SFX');
  const flagsByStem = parseStems(decoder.decode(files.dic));
  const maxPrefixLength = Math.max(...[...prefixes.keys()].map((prefix) => prefix.length));
  const maxSuffixLength = Math.max(...[...suffixes.keys()].map((suffix) => suffix.length));

  function visitSuffixRules(word: string, visit: (stem: string, rules: AffixRule[]) => void): void {
    for (let index = Math.max(word.length - maxSuffixLength, 0); index <= word.length; index++) {
      const rulesByStripped = suffixes.get(word.slice(index));
      if (!rulesByStripped) continue;
      const base = word.slice(0, index);
      for (const [stripped, rules] of rulesByStripped) visit(base + stripped, rules);
    }
  }

  function findContinuationFlags(word: string): string {
    let continuationFlags = '';
    visitSuffixRules(word, (stem, rules) => {
      const stemFlags = flagsByStem.get(stem);
      if (!stemFlags) return;
      for (const rule of rules) {
        if (stemFlags.includes(rule.flag) && rule.condition.test(stem)) continuationFlags += rule.continuationFlags;
      }
    });
    return continuationFlags;
  }

  function stripSuffix(word: string, getFlags: (stem: string) => string | undefined): Derivation[] {
    const derivations: Derivation[] = [];
    visitSuffixRules(word, (stem, rules) => {
      const stemFlags = getFlags(stem);
      if (!stemFlags) return;
      for (const { flag, condition } of rules) {
        if (stemFlags.includes(flag) && condition.test(stem)) derivations.push({ stem, stemFlags, suffixFlag: flag });
      }
    });
    return derivations;
  }

  function findUnprefixed(word: string): Derivation[] {
    const stemFlags = flagsByStem.get(word);
    const derivations = stripSuffix(word, (stem) => flagsByStem.get(stem));
    return stemFlags === undefined ? derivations : [{ stem: word, stemFlags, suffixFlag: '' }, ...derivations];
  }

  function findPrefixed(word: string): Derivation[] {
    const derivations: Derivation[] = [];
    for (let length = 1; length <= Math.min(maxPrefixLength, word.length - 1); length++) {
      const prefix = word.slice(0, length);
      prefixes.get(prefix)?.forEach((rules, stripped) => {
        const base = stripped + word.slice(length);
        for (const derivation of findUnprefixed(base)) {
          if (!rules.some((rule) => derivation.stemFlags.includes(rule.flag) && rule.condition.test(base))) continue;
          derivations.push({ ...derivation, stem: prefix + derivation.stem.slice(stripped.length) });
        }
      });
    }
    return derivations;
  }

  function findDerivations(word: string): Derivation[] {
    const unprefixed = findUnprefixed(word);
    if (unprefixed.length > 0) return unprefixed;
    // The only second suffix in these dictionaries is the plural.
    const twiceSuffixed = word.endsWith('s') ? stripSuffix(word, findContinuationFlags) : [];
    return [...twiceSuffixed, ...findPrefixed(word)];
  }

  return { flagsByStem, findDerivations };
}
