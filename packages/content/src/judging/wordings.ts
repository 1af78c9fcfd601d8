/** Consumes tokens up to the parenthesis that closes the current choice, and returns every text that they can spell. */
function expandChoice(tokens: string[]): string[] {
  let texts = [''];
  for (let token = tokens.shift(); token !== undefined && token !== ')'; token = tokens.shift()) {
    if (token === '|') return [...texts, ...expandChoice(tokens)];
    const suffixes = token === '(' ? expandChoice(tokens) : [token];
    texts = texts.flatMap((text) => suffixes.map((suffix) => text + suffix));
  }
  return texts;
}

/** Expands each "(a|b)" of wording. Choices can be nested. */
export function expandWording(wording: string): string[] {
  const texts = expandChoice(wording.split(/([(|)])/)).map((text) => text.replace(/ +(?=[ ,.?!])/g, '').trim());
  return [...new Set(texts)];
}

export function listWordings({ es, alternatives = [] }: { es: string; alternatives?: string[] }): string[] {
  return [...new Set([es, ...alternatives].flatMap(expandWording))];
}
