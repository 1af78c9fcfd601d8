import { PHRASES } from '../data/wordClasses';
import { matchPhrase } from './patterns';
import { isDeterminer, isForeign } from './tags';
import type { Token } from './token';

/** Returns the distinct connectors in tokens, in order of first use. */
export function findConnectors(tokens: Token[]): string[] {
  const connectors = new Set<string>();
  let matchedEnd = 0;
  for (const token of tokens) {
    if (token.start < matchedEnd || isForeign(token) || isDeterminer(token.previous)) continue;
    const connector = matchPhrase(token, PHRASES.connector);
    if (!connector) continue;
    connectors.add(connector.text);
    matchedEnd = connector.lastToken.end;
  }
  return [...connectors];
}
