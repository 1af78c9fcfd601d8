import { attachPronouns } from '@coach/spanish';
import { isFormOf } from '../analysis/patterns';
import { isClauseBoundary, type Token } from '../analysis/token';
import {
  canBeFinite,
  getFiniteReading,
  hasAttachedPronoun,
  hasTense,
  isGerund,
  isInfinitive,
  isOnlyFinite,
  isPerfectParticiple,
} from '../analysis/verbs';
import { ACCUSATIVE_CLITICS } from '../lexicon/functionWords';
import { createWordMap, createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const PREPOSITIONAL_PRONOUNS = createWordMap('yo:mí me:mí mí:mí tú:ti te:ti ti:ti');
const COMITATIVE_PRONOUNS = createWordMap('mí:conmigo ti:contigo');
const PREPOSITIONS = createWordSet('a con de en para por sin sobre contra hacia');

/** quiero lo comprar, para me levantar */
function checkPronounBeforeInfinitive(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const isPronoun =
    token.tag === 'clitic' ||
    (ACCUSATIVE_CLITICS.has(word) && ['verb', 'preposition', 'clitic'].includes(previous.tag));
  if (!isPronoun || !(isInfinitive(next) || isGerund(next)) || hasAttachedPronoun(next)) return undefined;
  const first = previous.tag === 'clitic' ? previous : token;
  if (!['verb', 'preposition'].includes(first.previous.tag) && first.previous.word !== 'que') return undefined;
  return {
    pattern: 'pronoun.position',
    first,
    last: next,
    replacement: attachPronouns(next.word, first === token ? [word] : [previous.word, word]),
    reason: {
      en: `a pronoun is attached to the end of “${next.word}”, not placed before it`,
      es: `el pronombre se une al final de “${next.word}”, no va delante`,
      pt: `o pronome se junta ao final de “${next.word}”, não vem antes`,
    },
  };
}

function lacksVerbAfter({ tag, next }: Token): boolean {
  if (/^[.!?]$/.test(next.word)) return true;
  const mayLeadVerb =
    (canBeFinite(next) && next.tag !== 'name') ||
    ACCUSATIVE_CLITICS.has(next.word) ||
    ['clitic', 'unknown', 'verb', 'boundary', 'punctuation'].includes(next.tag);
  return tag === 'clitic' && !mayLeadVerb;
}

/** llamo me Ana, he lo visto */
function checkPronounAfterConjugatedVerb(token: Token): Finding | undefined {
  const { word, next } = token;
  const verb =
    token.previous.word === '-' && token.previous.end === token.start ? token.previous.previous : token.previous;
  const splitsPerfect = isFormOf(verb, 'haber') && verb.word !== 'hay' && hasTense(next, 'pastParticiple');
  const isPronoun = token.tag === 'clitic' || ACCUSATIVE_CLITICS.has(word);
  if (
    !isPronoun ||
    !(lacksVerbAfter(token) || splitsPerfect) ||
    !getFiniteReading(verb) ||
    isPerfectParticiple(verb) ||
    verb.previous.tag === 'clitic'
  ) {
    return undefined;
  }
  return {
    pattern: 'pronoun.position',
    first: verb,
    last: token,
    replacement: `${word} ${verb.word}`,
    reason: {
      en: `a pronoun goes before a conjugated verb such as “${verb.word}”`,
      es: `el pronombre va delante de un verbo conjugado como “${verb.word}”`,
      pt: `o pronome vem antes de um verbo conjugado como “${verb.word}”`,
    },
  };
}

/** le lo di, lo me dio, me se cayó */
function checkPronounPair(token: Token): Finding | undefined {
  const { word, next } = token;
  if (next.tag !== 'clitic') return undefined;
  if (/^les?$/.test(word) && ACCUSATIVE_CLITICS.has(next.word)) {
    const reason = {
      en: `“${word}” becomes “se” before “${next.word}”`,
      es: `“${word}” se convierte en “se” delante de “${next.word}”`,
      pt: `“${word}” vira “se” antes de “${next.word}”`,
    };
    return { pattern: 'pronoun.choice', first: token, replacement: 'se', reason };
  }
  const isReversed = ACCUSATIVE_CLITICS.has(word)
    ? /^(me|te|se|nos)$/.test(next.word)
    : /^(me|te|le)$/.test(word) && next.word === 'se';
  if (!isReversed || next.next.tag !== 'verb') return undefined;
  const reason = {
    en: `“${next.word}” goes before “${word}”`,
    es: `“${next.word}” va delante de “${word}”`,
    pt: `“${next.word}” vem antes de “${word}”`,
  };
  return { pattern: 'pronoun.position', first: token, last: next, replacement: `${next.word} ${word}`, reason };
}

/** para yo, con mí */
function checkPronounAfterPreposition(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const pronoun =
    PREPOSITIONS.has(previous.word) && token.tag !== 'name' ? PREPOSITIONAL_PRONOUNS.get(word) : undefined;
  const isFormOfAddress = word === 'tú' && /^(de|a)$/.test(previous.word);
  if (!pronoun || isFormOfAddress || (/^mism[oa]$/.test(next.word) && word === pronoun && previous.word !== 'con')) {
    return undefined;
  }
  if (
    word !== pronoun &&
    (isInfinitive(next) ||
      (next.word === 'y' && token.tag !== 'clitic') ||
      (token.tag === 'clitic' && !isClauseBoundary(next)))
  ) {
    return undefined;
  }

  const reason = {
    en: `the pronoun has a special form after “${previous.word}”`,
    es: `el pronombre tiene una forma especial después de “${previous.word}”`,
    pt: `o pronome tem uma forma especial depois de “${previous.word}”`,
  };
  if (previous.word === 'con') {
    return {
      pattern: 'pronoun.choice',
      first: previous,
      last: token,
      replacement: COMITATIVE_PRONOUNS.get(pronoun),
      reason,
    };
  }
  return word === pronoun ? undefined : { pattern: 'pronoun.choice', first: token, replacement: pronoun, reason };
}

/** mi gusta, me hermano. Runs before tagging, which either word would mislead. */
function checkMiAndMe(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (token.tag === 'name' || (word !== 'me' && word !== 'mi' && word !== 'mí')) return undefined;
  const precedesVerb =
    isOnlyFinite(next) &&
    next.entry.hasCoreVerb &&
    !/^(es|era|fue|está|son)$/.test(next.word) &&
    previous.entry.wordClass !== 'preposition';
  const precedesNoun =
    next.entry.isListed &&
    (next.entry.noun ?? (next.entry.adjective && next.next.entry.noun)) &&
    !next.entry.wordClass &&
    next.entry.verbs.length === 0 &&
    next.tag !== 'name';
  if (!(word === 'me' ? precedesNoun : precedesVerb)) return undefined;
  return {
    pattern: 'pronoun.choice',
    first: token,
    replacement: word === 'me' ? 'mi' : 'me',
    reason: {
      en: '“mi” goes before a noun and “me” before a verb',
      es: '“mi” va delante de un sustantivo y “me” delante de un verbo',
      pt: '“mi” vem antes de um substantivo e “me” antes de um verbo',
    },
  };
}

/** Nuestros fuimos al cine. Runs before tagging, like checkMiAndMe. */
function checkNuestrosForNosotros(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (
    !/^nuestr[oa]s$/.test(word) ||
    /^l[oa]s$/.test(previous.word) ||
    !isOnlyFinite(next) ||
    next.entry.verbs[0]?.person !== '1p'
  )
    return undefined;
  return {
    pattern: 'pronoun.choice',
    first: token,
    replacement: word.replace('nuestr', 'nosotr'),
    reason: {
      en: `“${word}” means “our”, and cannot be the subject of “${next.word}”`,
      es: `“${word}” es un posesivo y no puede ser el sujeto de “${next.word}”`,
      pt: `“${word}” é um possessivo e não pode ser o sujeito de “${next.word}”`,
    },
  };
}

/** más alto que mí, como ti */
function checkPronounAfterConjunction(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const isObjectForm = word === 'mí' || word === 'ti' || (word === 'mi' && /^[.,!?]$/.test(next.word));
  if (!isObjectForm || (previous.word !== 'que' && previous.word !== 'como')) return undefined;
  return {
    pattern: 'pronoun.choice',
    first: token,
    replacement: word === 'ti' ? 'tú' : 'yo',
    reason: {
      en: `“${previous.word}” is followed by the subject pronoun`,
      es: `después de “${previous.word}” va el pronombre de sujeto`,
      pt: `depois de “${previous.word}” vem o pronome de sujeito`,
    },
  };
}

export const pronounSpellingRules: Rule[] = [{ check: checkMiAndMe }, { check: checkNuestrosForNosotros }];

export const pronounRules: Rule[] = [
  { check: checkPronounPair, tags: ['clitic', 'determiner', 'pronoun'] },
  { check: checkPronounAfterPreposition, tags: ['clitic', 'determiner', 'pronoun'] },
  { check: checkPronounBeforeInfinitive, tags: ['clitic', 'determiner', 'pronoun'] },
  { check: checkPronounAfterConjugatedVerb, tags: ['clitic', 'determiner', 'pronoun'] },
  { check: checkPronounAfterConjunction, tags: ['pronoun', 'determiner'] },
];
