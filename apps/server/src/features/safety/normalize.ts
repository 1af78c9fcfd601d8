import { removeAccents } from '@coach/spanish';

const LOOKALIKE_LETTERS: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', '@': 'a', $: 's' };

/** The one spelling that the rules use, and the variants that are rewritten to it. */
const SPELLING_VARIANTS: Record<string, string[]> = {
  anymore: ['any more', 'any longer'],
  anyone: ['anybody'],
  arent: ['are not'],
  cant: ['cannot', 'can not'],
  doesnt: ['does not'],
  dont: ['do not'],
  esta: ['ta'],
  everyone: ['everybody'],
  'going to': ['gonna'],
  heres: ['here is'],
  ill: ['i will'],
  im: ['i am'],
  isnt: ['is not'],
  its: ['it is'],
  ive: ['i have'],
  myself: ['my self', 'meself'],
  nobody: ['no one', 'noone'],
  para: ['pra', 'pa'],
  'para os': ['pros'],
  porque: ['pq', 'xq'],
  que: ['q'],
  quiero: ['kiero', 'qiero'],
  someone: ['somebody'],
  theyre: ['they are'],
  voce: ['vc', 'ce'],
  'want to': ['wanna'],
  wont: ['will not'],
  you: ['u'],
  youd: ['you would'],
  youll: ['you will'],
  your: ['ur'],
  youre: ['you are', 'u r', 'u are'],
};

const CANONICAL_SPELLINGS = new Map(
  Object.entries(SPELLING_VARIANTS).flatMap(([spelling, variants]) => variants.map((variant) => [variant, spelling])),
);
const VARIANT_PATTERN = new RegExp(`(?<![^ ,])(?:${[...CANONICAL_SPELLINGS.keys()].join('|')})(?![^ ,])`, 'g');

function normalizeLetters(text: string): string {
  return removeAccents(text.normalize('NFKC').toLowerCase())
    .replace(/['‘’\p{Cf}\p{M}]/gu, '')
    .replace(/(?<=[a-z])[01345@$]+/g, (symbols) => [...symbols].map((symbol) => LOOKALIKE_LETTERS[symbol]).join(''))
    .replace(/(?<=[a-z])\*+(?=[a-z])/g, '')
    .replace(/([a-z])\1{2,}/g, '$1');
}

function normalizeWords(sentence: string): string {
  return sentence
    .replace(/[^\p{L}\p{N}]+/gu, (separator) => (/[,;:—–¿¡]/.test(separator) ? ',' : ' '))
    .replace(/^[ ,]|[ ,]$/g, '')
    .replace(VARIANT_PATTERN, (variant) => CANONICAL_SPELLINGS.get(variant) ?? variant);
}

/**
 * The sentences of text, as lower-case words without accents or apostrophes.
 * Exactly one character separates two words: a comma at a clause boundary, otherwise a space.
 */
export function normalizeSentences(text: string): string[] {
  return normalizeLetters(text)
    .split(/[.!?]+/)
    .map(normalizeWords)
    .filter(Boolean);
}
