import { isFormOf } from '../analysis/patterns';
import { getLemma, getNominal, isDelimiter, type Token } from '../analysis/token';
import { isFiniteVerb } from '../analysis/verbs';
import { POSSESSIVES } from '../lexicon/functionWords';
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
    (NATIONALITIES.has(lemma) || LANGUAGES.has(lemma)) &&
    previous.tag === 'determiner' &&
    !next.entry.noun?.isPerson &&
    next.entry.verbs.length === 0;
  const mustFollow = lemma === 'favorito' || isNationality || (COLORS.has(lemma) && EVERYDAY_NOUNS.has(getLemma(next)));
  if (!mustFollow || (previous.tag !== 'determiner' && previous.tag !== 'verb')) return undefined;
  const isSchoolSubject = LANGUAGES.has(lemma) && /^(clase|examen|tarea|curso)$/.test(getLemma(next));
  return {
    pattern: 'word_order',
    first: token,
    last: next,
    replacement: isSchoolSubject ? `${next.word} de ${lemma}` : `${next.word} ${inflectNominal(adjective, noun)}`,
    reason: {
      en: `an adjective such as “${token.word}” goes after its noun`,
      es: `un adjetivo como “${token.word}” va detrás del sustantivo`,
      pt: `um adjetivo como “${token.word}” vem depois do substantivo`,
    },
  };
}

/** mi amigo mejor */
function checkMejorPosition(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (!/^mejor(es)?$/.test(token.word) || getLemma(previous) !== 'amigo' || !POSSESSIVES.has(previous.previous.word)) {
    return undefined;
  }
  const opener = previous.previous.previous;
  const mayBeAdverb =
    next.word === 'que' ||
    next.tag === 'adjective' ||
    !(isDelimiter(opener) || isFormOf(opener, 'ser') || opener.word === 'de');
  if (mayBeAdverb) return undefined;
  return {
    pattern: 'word_order',
    first: previous,
    last: token,
    replacement: `${token.word} ${previous.word}`,
    reason: {
      en: `“${token.word}” goes before the noun when it means “best”`,
      es: `“${token.word}” va delante del sustantivo cuando es superlativo`,
      pt: `“${token.word}” vem antes do substantivo quando é superlativo`,
    },
  };
}

/** me mucho gusta, me siempre ayuda */
function checkAdverbAfterPronoun(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (
    previous.tag !== 'clitic' ||
    previous.word === 'se' ||
    previous.previous.tag === 'clitic' ||
    !isFiniteVerb(next)
  ) {
    return undefined;
  }
  return {
    pattern: word === 'no' ? 'negation' : 'word_order',
    first: previous,
    last: next,
    replacement: word === 'mucho' ? `${previous.word} ${next.word} ${word}` : `${word} ${previous.word} ${next.word}`,
    reason: {
      en: `nothing comes between “${previous.word}” and its verb`,
      es: `no se pone nada entre “${previous.word}” y su verbo`,
      pt: `nada fica entre “${previous.word}” e seu verbo`,
    },
  };
}

export const wordOrderRules: Rule[] = [
  { check: checkAdjectivePosition, tags: ['adjective', 'noun'] },
  { check: checkMejorPosition, tags: ['adjective'] },
  { check: checkAdverbAfterPronoun, tags: ['adverb'] },
];
