const INNERMOST_CHOICE = /\(([^()]*)\)/;

/** Expands each "(a|b)" of wording. Choices can be nested. */
export function expandWording(wording: string): string[] {
  const choice = INNERMOST_CHOICE.exec(wording);
  if (!choice)
    return [
      wording
        .replace(/ +/g, ' ')
        .replace(/ ([,.?!])/g, '$1')
        .trim(),
    ];
  const options = (choice[1] ?? '').split('|');
  return [...new Set(options.flatMap((option) => expandWording(wording.replace(INNERMOST_CHOICE, () => option))))];
}

export function listWordings({ es, alternatives = [] }: { es: string; alternatives?: string[] }): string[] {
  return [...new Set([es, ...alternatives].flatMap(expandWording))];
}
