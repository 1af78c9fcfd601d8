/** Returns a number from 0 up to but not including 1, as Math.random does. */
export type Random = () => number;

export function shuffleList<Element>(elements: readonly Element[], random: Random): Element[] {
  const shuffled: Element[] = [];
  // The inside-out Fisher–Yates shuffle.
  for (const element of elements) {
    const index = Math.floor(random() * (shuffled.length + 1));
    shuffled.push(shuffled[index] ?? element);
    shuffled[index] = element;
  }
  return shuffled;
}
