import type { Token } from '../analysis/token';
import { CONTRACTIONS } from '../lexicon/functionWords';
import type { Finding, Rule, RuleContext } from './rule';

/** a el, de el. The article of a name stays apart: de El Salvador. */
function checkContraction(token: Token, { mode }: RuleContext): Finding | undefined {
  const { word, next } = token;
  if (!CONTRACTIONS.has(word) || next.word !== 'el' || next.tag !== 'determiner') return undefined;
  const mayBeName = mode === 'speech' && /^(salvador|cairo|paso)$/.test(next.next.word);
  if (mayBeName || next.next.tag === 'verb') return undefined;
  return {
    pattern: 'contraction',
    first: token,
    last: next,
    replacement: CONTRACTIONS.get(word),
    reason: {
      en: `“${word}” and the article “el” join into one word`,
      es: `“${word}” y el artículo “el” se unen en una palabra`,
      pt: `“${word}” e o artigo “el” se juntam em uma palavra`,
    },
  };
}

export const contractionRules: Rule[] = [{ check: checkContraction, tags: ['preposition'] }];
