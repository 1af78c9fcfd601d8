import { findHeadNoun } from '../analysis/nounPhrases';
import { getNominal, isDelimiter, type Token } from '../analysis/token';
import { SHORT_FORMS } from '../lexicon/functionWords';
import { inflectNominal } from '../lexicon/inflection';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { createWordMap } from '../text/wordLists';
import type { Finding, Reason, Rule } from './rule';

const FULL_FORMS = createWordMap('buen:bueno gran:grande primer:primero tercer:tercero');

const SHORT_FORM_REASON: Reason = {
  en: 'the short form is used only before a noun',
  es: 'la forma corta solo se usa delante de un sustantivo',
  pt: 'a forma curta só se usa antes de um substantivo',
};

function findShortForm(token: Token): string | undefined {
  const { word, previous, next } = token;
  if (word === 'tanto') {
    return next.tag === 'adjective' && next.next.word === 'como' && next.next.next.tag !== 'adjective'
      ? 'tan'
      : undefined;
  }
  if (word === 'veintiuno') {
    return next.tag === 'noun' && getNominal(next)?.gender === 'masculine' ? 'veintiún' : undefined;
  }
  if (word === 'ciento') {
    return (next.tag === 'noun' || next.word === 'mil') && previous.word !== 'por' ? 'cien' : undefined;
  }
  if (word === 'cualquiera') {
    return next.tag === 'noun' && previous.tag !== 'noun' && !next.entry.hasCoreVerb ? 'cualquier' : undefined;
  }

  const head = SHORT_FORMS.has(word) ? findHeadNoun(token) : undefined;
  const noun = head !== token && head?.entry.isListed && !head.entry.adjective ? getNominal(head) : undefined;
  if (noun?.number !== 'singular' || (word !== 'grande' && noun.gender === 'feminine')) return undefined;
  const isIndependent = /^(cada|más|número)$/.test(previous.word) || (word === 'bueno' && isDelimiter(previous));
  return isIndependent ? undefined : SHORT_FORMS.get(word);
}

/** un bueno amigo, el primero día, ciento personas */
function checkFullFormBeforeNoun(token: Token): Finding | undefined {
  const replacement = findShortForm(token);
  if (!replacement) return undefined;
  const { word } = token.next;
  return {
    pattern: 'apocope',
    first: token,
    replacement,
    reason: {
      en: `it is shortened before “${word}”`,
      es: `se acorta delante de “${word}”`,
      pt: `a forma é reduzida antes de “${word}”`,
    },
  };
}

/** el libro es buen */
function checkShortFormWithoutNoun(token: Token): Finding | undefined {
  const { next } = token;
  const endsPhrase = /^[.,!?]$/.test(next.word) || next.tag === 'preposition' || /^(porque|pero)$/.test(next.word);
  if (
    !FULL_FORMS.has(token.word) ||
    token.tag === 'name' ||
    !endsPhrase ||
    isDelimiter(token.previous) ||
    (next.word === ',' && token.word.endsWith('er'))
  ) {
    return undefined;
  }
  return {
    pattern: 'apocope',
    first: token,
    replacement: FULL_FORMS.get(token.word),
    reason: SHORT_FORM_REASON,
  };
}

/** un de mis libros, ningún de ellos */
function checkShortFormBeforeDe(token: Token): Finding | undefined {
  const { word, entry, next } = token;
  const group = next.next;
  if (
    !/^(un|algún|ningún)$/.test(word) ||
    next.word !== 'de' ||
    !entry.determiner ||
    !/^(determiner|pronoun)$/.test(group.tag)
  )
    return undefined;
  const gender = getNominal(findHeadNoun(group) ?? group)?.gender ?? SUBJECT_PRONOUNS.get(group.word)?.gender;
  return {
    pattern: 'apocope',
    first: token,
    replacement: inflectNominal(entry.determiner, { gender }),
    reason: SHORT_FORM_REASON,
  };
}

export const apocopeRules: Rule[] = [
  { check: checkFullFormBeforeNoun },
  { check: checkShortFormBeforeDe, tags: ['determiner'] },
  { check: checkShortFormWithoutNoun, tags: ['adjective', 'noun'] },
];
