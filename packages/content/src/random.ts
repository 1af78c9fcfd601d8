/** Returns a number from 0 up to but not including 1, as Math.random does. */
export type Random = () => number;

export function shuffleList<Element>(elements: readonly Element[], random: Random): Element[] {
  const shuffled: Element[] = [];
  for (const element of elements) shuffled.splice(Math.floor(random() * (shuffled.length + 1)), 0, element);
  return shuffled;
}
