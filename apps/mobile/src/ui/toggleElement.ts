/** Removes element from elements when it is there, and otherwise appends it. */
export function toggleElement<Element>(elements: Element[], element: Element): Element[] {
  return elements.includes(element) ? elements.filter((candidate) => candidate !== element) : [...elements, element];
}
