const PLAIN_VOWELS = 'aeiou';
const ACCENTED_VOWELS = 'áéíóú';
const STRONG_VOWELS = `aeo${ACCENTED_VOWELS}`;
const WEAK_VOWELS = 'iuü';
const WRITTEN_ACCENT_PATTERN = /[áéíóú]/;
const PENULTIMATE_STRESS_PATTERN = /[aeiou][ns]?$/;

/** Returns the index of the main vowel of each syllable. An h does not break a diphthong. */
export function findSyllableNuclei(word: string): number[] {
  const nucleusIndexes: number[] = [];
  let previousSound: 'consonant' | 'weakNucleus' | 'strongNucleus' = 'consonant';
  for (let index = 0; index < word.length; index++) {
    const letter = word.charAt(index);
    const isStrong = STRONG_VOWELS.includes(letter);
    if (!isStrong && !WEAK_VOWELS.includes(letter)) {
      if (letter !== 'h') previousSound = 'consonant';
    } else if (isStrong || previousSound !== 'strongNucleus') {
      if (previousSound === 'weakNucleus') nucleusIndexes.pop();
      nucleusIndexes.push(index);
      previousSound = isStrong ? 'strongNucleus' : 'weakNucleus';
    }
  }
  return nucleusIndexes;
}

/** Returns the index of the stressed vowel of a lower-case word, or -1 when it has no vowel. */
export function findStressIndex(word: string): number {
  const accentIndex = word.search(WRITTEN_ACCENT_PATTERN);
  if (accentIndex >= 0) return accentIndex;

  const nucleusIndexes = findSyllableNuclei(word);
  const offsetFromEnd = PENULTIMATE_STRESS_PATTERN.test(word) ? 2 : 1;
  return nucleusIndexes[Math.max(nucleusIndexes.length - offsetFromEnd, 0)] ?? -1;
}

export function hasFinalStress(word: string): boolean {
  return findStressIndex(word) === findSyllableNuclei(word).pop();
}

/** Spells word so that the vowel at stressIndex is stressed, with a written accent only where one is needed. */
function applyStress(word: string, stressIndex: number): string {
  const plainWord = word.replace(WRITTEN_ACCENT_PATTERN, (vowel) =>
    PLAIN_VOWELS.charAt(ACCENTED_VOWELS.indexOf(vowel)),
  );
  if (stressIndex < 0 || stressIndex >= word.length || findStressIndex(plainWord) === stressIndex) return plainWord;

  const vowel = plainWord.charAt(stressIndex);
  const accentedVowel = ACCENTED_VOWELS[PLAIN_VOWELS.indexOf(vowel)] ?? vowel;
  return plainWord.slice(0, stressIndex) + accentedVowel + plainWord.slice(stressIndex + 1);
}

/** Replaces the last removedLength letters of word with suffix, keeping the stress on the same vowel. */
export function addSuffix(word: string, suffix: string, removedLength = 0): string {
  return applyStress(word.slice(0, word.length - removedLength) + suffix, findStressIndex(word));
}

/** Keeps the stress on the same vowel: man + ten = mantén, re + hice = rehíce. */
export function addPrefix(prefix: string, word: string): string {
  return prefix === '' ? word : applyStress(prefix + word, prefix.length + findStressIndex(word));
}
