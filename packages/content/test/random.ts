/** A linear congruential generator, so that tests are repeatable. */
export function createSeededRandom(seed = 1) {
  let state = seed >>> 0;
  return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

export const createContext = (lang = 'en', seed = 1) => ({ lang, random: createSeededRandom(seed) });
