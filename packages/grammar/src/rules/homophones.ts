import { isDelimiter, type Token, type TokenPredicate } from '../analysis/token';
import { removeDiacritics } from '../text/orthography';
import * as contexts from './homophoneContexts';
import type { Finding, Reason, Rule } from './rule';

function describeVerb(infinitive: string): Reason {
  return {
    en: `a form of the verb “${infinitive}”`,
    es: `una forma del verbo “${infinitive}”`,
    pt: `uma forma do verbo “${infinitive}”`,
  };
}

const PRONOUN: Reason = { en: 'a pronoun', es: 'un pronombre', pt: 'um pronome' };
const PREPOSITION: Reason = { en: 'a preposition', es: 'una preposición', pt: 'uma preposição' };
const NOUN: Reason = { en: 'a noun', es: 'un sustantivo', pt: 'um substantivo' };
const ADVERB: Reason = { en: 'an adverb', es: 'un adverbio', pt: 'um advérbio' };
const ORDINAL: Reason = { en: 'an ordinal number', es: 'un ordinal', pt: 'um ordinal' };
const DETERMINER: Reason = {
  en: 'a word that introduces a noun',
  es: 'una palabra que acompaña a un sustantivo',
  pt: 'uma palavra que acompanha um substantivo',
};
const FAMILY_MEMBER: Reason = {
  en: 'a member of the family',
  es: 'un miembro de la familia',
  pt: 'um membro da família',
};
const MORE: Reason = { en: 'the word for “more”', es: 'la palabra de cantidad', pt: 'a palavra para “mais”' };
const YES: Reason = {
  en: 'the word for “yes” or “oneself”',
  es: 'la afirmación o el pronombre',
  pt: 'a palavra para “sim” ou “si”',
};
const POSSESSIVE: Reason = { en: 'the word for “mine”', es: 'el posesivo', pt: 'a palavra para “meu”' };
const YEAR: Reason = { en: 'the word for “year”', es: 'el periodo de doce meses', pt: 'a palavra para “ano”' };
const COLD: Reason = {
  en: 'the word for “cold”',
  es: 'lo contrario de “calor” o “caliente”',
  pt: 'a palavra para “frio”',
};
const STILL: Reason = { en: 'the word for “still”', es: 'lo mismo que “todavía”', pt: 'a palavra para “ainda”' };
const ENGLISH: Reason = {
  en: 'the word for “English”',
  es: 'el idioma o la nacionalidad',
  pt: 'a palavra para “inglês”',
};

/** Real words that are one letter or diacritic away from another. isMeant says whether the context calls for replacement. */
const HOMOPHONES: [word: string, replacement: string, meaning: Reason, isMeant: TokenPredicate][] = [
  ['esta', 'está', describeVerb('estar'), contexts.isEstarIndicative],
  ['estas', 'estás', describeVerb('estar'), contexts.isEstarIndicative],
  ['este', 'esté', describeVerb('estar'), contexts.isEstarSubjunctive],
  ['está', 'esta', DETERMINER, contexts.isDemonstrative],
  ['esté', 'este', DETERMINER, contexts.isDemonstrative],
  ['el', 'él', PRONOUN, contexts.isElPronoun],
  ['él', 'el', DETERMINER, contexts.isElArticle],
  ['tu', 'tú', PRONOUN, contexts.isTuPronoun],
  ['tú', 'tu', DETERMINER, contexts.isTuPossessive],
  ['mi', 'mí', PRONOUN, contexts.isMiPronoun],
  ['mí', 'mi', DETERMINER, contexts.isMiPossessive],
  ['se', 'sé', describeVerb('saber'), contexts.isSaberPresent],
  ['sabia', 'sabía', describeVerb('saber'), contexts.isSaberImperfect],
  ['seria', 'sería', describeVerb('ser'), contexts.isSerConditional],
  ['hacia', 'hacía', describeVerb('hacer'), contexts.isHacerImperfect],
  ['mas', 'más', MORE, contexts.isMasComparative],
  ['si', 'sí', YES, contexts.isStressedSi],
  ['aun', 'aún', STILL, contexts.isStill],
  ['te', 'té', NOUN, contexts.isTea],
  ['mama', 'mamá', FAMILY_MEMBER, contexts.isParent],
  ['papa', 'papá', FAMILY_MEMBER, contexts.isParent],
  ['papas', 'papás', FAMILY_MEMBER, contexts.isParent],
  ['bebe', 'bebé', NOUN, contexts.isBaby],
  ['bebes', 'bebés', NOUN, contexts.isBaby],
  ['sueno', 'sueño', NOUN, contexts.isDream],
  ['frio', 'frío', COLD, contexts.isCold],
  [
    'cuidad',
    'ciudad',
    NOUN,
    ({ previous }) =>
      (previous.entry.determiner ?? previous.entry.adjective) !== undefined && !/^tod/.test(previous.word),
  ],
  ['mu', 'muy', ADVERB, ({ next }) => next.entry.adjective !== undefined || next.entry.wordClass === 'adverb'],
  ['so', 'soy', describeVerb('ser'), ({ previous, next }) => previous.word === 'yo' || /^(muy|una?)$/.test(next.word)],
  ['soló', 'solo', ADVERB, ({ next }) => !next.entry.determiner],
  ['secundo', 'segundo', ORDINAL, ({ previous }) => /^(el|al|del|un|mi|su)$/.test(previous.word)],
  ['tenia', 'tenía', describeVerb('tener'), ({ previous }) => previous.word !== 'la' && previous.word !== 'una'],
  ['ingles', 'inglés', ENGLISH, ({ previous }) => previous.word !== 'las'],
  ['ha', 'a', PREPOSITION, contexts.isPrepositionA],
  ['echo', 'hecho', describeVerb('hacer'), contexts.isHacerParticiple],
  ['mio', 'mío', POSSESSIVE, () => true],
  ['ano', 'año', YEAR, () => true],
  ['anos', 'años', YEAR, () => true],
];

const HOMOPHONES_BY_WORD = new Map(
  HOMOPHONES.map(([word, replacement, meaning, isMeant]) => [word, { replacement, meaning, isMeant }]),
);

function checkHomophone(token: Token): Finding | undefined {
  const homophone = HOMOPHONES_BY_WORD.get(token.word);
  const isMention = isDelimiter(token.previous) && isDelimiter(token.next) && token.word !== 'si';
  if (token.tag === 'name' || isMention || !homophone?.isMeant(token)) return undefined;
  const { replacement, meaning } = homophone;
  const changesLetter = replacement.includes('ñ') || removeDiacritics(replacement) !== removeDiacritics(token.word);
  return {
    pattern: changesLetter ? 'spelling' : 'accent',
    first: token,
    replacement,
    reason: { en: `here it is ${meaning.en}`, es: `aquí es ${meaning.es}`, pt: `aqui é ${meaning.pt}` },
  };
}

export const homophoneRules: Rule[] = [{ check: checkHomophone }];
