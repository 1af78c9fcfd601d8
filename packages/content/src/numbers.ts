import numbers from '../data/language/numbers.json';

const MAX_NUMBER = 999_999;
const NUMBER_PATTERN = /\d+(?:[.,]\d{3})?(?!\d)/g;

function listNumberWords(value: number): (string | undefined)[] {
  const listRemainder = (divisor: number): (string | undefined)[] =>
    value % divisor === 0 ? [] : listNumberWords(value % divisor);
  if (value < 30) return [numbers.units[value]];
  if (value < 100)
    return [numbers.tens[Math.floor(value / 10) - 3], ...(value % 10 === 0 ? [] : ['y']), ...listRemainder(10)];
  if (value === 100) return ['cien'];
  if (value < 1000) return [numbers.hundreds[Math.floor(value / 100) - 1], ...listRemainder(100)];
  return [...(value < 2000 ? [] : listNumberWords(Math.floor(value / 1000))), 'mil', ...listRemainder(1000)];
}

/** Writes each whole number of text in words, in the masculine: "21" becomes "veintiuno". */
export function spellNumbers(text: string): string {
  return text.replace(NUMBER_PATTERN, (digits) => {
    const value = Number(digits.replace(/\D/, ''));
    return value <= MAX_NUMBER ? listNumberWords(value).join(' ') : digits;
  });
}

/** The form that spellNumbers gives for a number word that agrees with its noun: "doscientas", "un", "veintiún". */
function getCountingForm(word: string): string {
  return word.replace(/ientas$/, 'ientos').replace(/^(veinti)?[uú]na?$/, '$1uno');
}

/** Like spellNumbers, but a number takes the form that it has in model: "1" is "una" when model has "una". */
export function spellNumbersAs(text: string, model: string): string {
  const modelWords = model.toLowerCase().match(/\p{L}+/gu) ?? [];
  const matchModel = (word: string): string =>
    modelWords.find((modelWord) => getCountingForm(modelWord) === word) ?? word;
  const symbolFreeText = Object.entries(numbers.symbols).reduce(
    (result, [symbol, words]) => result.replaceAll(symbol, words),
    text,
  );
  return symbolFreeText.replace(NUMBER_PATTERN, (digits) => spellNumbers(digits).split(' ').map(matchModel).join(' '));
}
