import { getLemma, getNominal, type Token } from '../analysis/token';
import { inflectNominal } from '../lexicon/inflection';
import { COLORS, LANGUAGES, NATIONALITIES } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

/** A colour before other nouns may be a literary epithet: la blanca nieve. */
const EVERYDAY_NOUNS = createWordSet(
  'pelo coche carro camisa camiseta pantalón zapato libro perro gato mochila bicicleta',
);

/** mi favorito libro, un rojo coche */
function checkAdjectivePosition(token: Token): Finding | undefined {
  const {
    entry: { adjective },
    previous,
    next,
  } = token;
  const noun =
    adjective && next.tag === 'noun' && next.entry.isListed && !next.entry.adjective ? getNominal(next) : undefined;
  if (!adjective || !noun || token.tag === 'name' || next.entry.hasCoreVerb) return undefined;

  const { lemma } = adjective;
  const isNationality =
    (NATIONALITIES.has(lemma) || LANGUAGES.has(lemma)) && previous.tag === 'determiner' && !next.entry.noun?.isPerson;
  const mustFollow = lemma === 'favorito' || isNationality || (COLORS.has(lemma) && EVERYDAY_NOUNS.has(getLemma(next)));
  if (!mustFollow || (previous.tag !== 'determiner' && previous.tag !== 'verb')) return undefined;
  return {
    pattern: 'word_order',
    first: token,
    last: next,
    replacement: `${next.word} ${inflectNominal(adjective, noun)}`,
    reason: {
      en: `an adjective such as “${token.word}” goes after its noun`,
      es: `un adjetivo como “${token.word}” va detrás del sustantivo`,
      pt: `um adjetivo como “${token.word}” vem depois do substantivo`,
    },
  };
}

export const wordOrderRules: Rule[] = [{ check: checkAdjectivePosition, tags: ['adjective', 'noun'] }];
