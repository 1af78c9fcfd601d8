import { createPhraseMatcher } from './phraseIndex';
import type { Token } from './token';

const matchConnector = createPhraseMatcher(`
  pero, porque, cuando, si, aunque, mientras, sino, también, tampoco, además, entonces, luego, después, antes de,
  después de, antes de que, después de que, primero, finalmente, incluso, asimismo, por eso, por lo tanto, por tanto,
  así que, ya que, puesto que, dado que, debido a, gracias a, a causa de, sin embargo, no obstante, en cambio, aun así,
  a pesar de, por el contrario, al contrario, mientras que, mientras tanto, por ejemplo, es decir, o sea, de hecho,
  sobre todo, en primer lugar, en segundo lugar, por último, por fin, al principio, al final, a continuación,
  por un lado, por otro lado, por una parte, por otra parte, en resumen, en conclusión, en definitiva, para terminar,
  para empezar, en mi opinión, desde mi punto de vista, en cuanto, en cuanto a, con respecto a, para que, de modo que,
  de manera que, en consecuencia, por consiguiente, como resultado, a menos que, siempre que, con tal de que,
  en caso de que, hasta que, desde que, tan pronto como, sin que, al mismo tiempo, en general, en realidad, más tarde`);

/** Returns the distinct connectors in tokens, in order of first use. The conjunctions y and o are too common to count. */
export function findConnectors(tokens: Token[]): string[] {
  const connectors = new Set<string>();
  let matchedEnd = 0;
  for (const token of tokens) {
    const mayStartConnector =
      token.start >= matchedEnd && token.tag !== 'foreign' && token.previous.tag !== 'determiner';
    const match = mayStartConnector ? matchConnector(token) : undefined;
    if (!match) continue;
    connectors.add(match.phrase);
    matchedEnd = match.last.end;
  }
  return [...connectors];
}
