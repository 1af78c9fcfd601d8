import { isDelimiter, isSentenceInitial, type Token } from '../analysis/token';
import { canBeFinite } from '../analysis/verbs';
import { agreesWith } from '../lexicon/inflection';
import { getContextPenalty, isMisspelled } from '../spelling/context';
import { capitalize, isCapitalized } from '../text/orthography';
import { createWordMap } from '../text/wordLists';
import type { Finding, Rule, RuleContext } from './rule';

const MAX_REPLACEMENT_COUNT = 3;
/** A word farther from every known one is more likely a regional word or a loanword than a misspelling. */
const MAX_COST = 17.5;
/** The limit for a word is this plus its length, up to MAX_COST. */
const BASE_COST = 9;
/** A word that may be a name or a deliberate English word is corrected only to a very close Spanish one. */
const MAX_NAME_COST = 10;
const MAX_ENGLISH_COST = 15;
const MIN_AMBIGUOUS_WORD_LENGTH = 5;

const FUSED_WORDS = createWordMap(`
  aveces:a_veces porfavor:por_favor derrepente:de_repente derepente:de_repente osea:o_sea enserio:en_serio
  sinembargo:sin_embargo apesar:a_pesar atraves:a_través atravez:a_través almenos:al_menos talves:tal_vez
  amenudo:a_menudo porsupuesto:por_supuesto deacuerdo:de_acuerdo porfin:por_fin poreso:por_eso dehecho:de_hecho
  denuevo:de_nuevo deverdad:de_verdad enfin:en_fin envez:en_vez apartir:a_partir alomejor:a_lo_mejor`);

/** The second half of a word that learners split, and its first half. */
const SPLIT_WORD_STARTS = createWordMap('rededor:al migo:con tigo:con');

function getMaxCost(token: Token, { lexicon }: RuleContext): number {
  const mayBeName = isCapitalized(token.text) && isSentenceInitial(token) && !token.word.endsWith('mente');
  if (!mayBeName && !lexicon.isEnglishWord(token.word)) return Math.min(MAX_COST, BASE_COST + token.word.length);
  if (token.word.length < MIN_AMBIGUOUS_WORD_LENGTH) return 0;
  // A name that opens a sentence is usually its subject or a vocative.
  const { next } = token;
  const isNamePosition =
    isDelimiter(next) ||
    /^(y|no|se|le|lo)$/.test(next.word) ||
    (next.entry.verbs.some(({ person }) => person === '3s') && !next.entry.isListed);
  if (!mayBeName) return MAX_ENGLISH_COST;
  return isNamePosition || token.word.length === MIN_AMBIGUOUS_WORD_LENGTH ? MAX_NAME_COST / 2 : MAX_NAME_COST;
}

function checkFusedWords(token: Token): Finding | undefined {
  if (!FUSED_WORDS.has(token.word) || token.tag === 'name') return undefined;
  return {
    pattern: 'spelling',
    first: token,
    replacement: FUSED_WORDS.get(token.word),
    reason: {
      en: 'it is written as separate words',
      es: 'se escribe en palabras separadas',
      pt: 'escreve-se em palavras separadas',
    },
  };
}

/** ex novio, al rededor */
function checkSplitWord(token: Token): Finding | undefined {
  const { word, next } = token;
  // Ex stays apart from a base of several words: ex primer ministro, ex jefe de Estado.
  const isPrefix = word === 'ex' && next.entry.noun?.isPerson && next.next.word !== 'de' && !next.next.entry.adjective;
  if (next.tag === 'name' || !(isPrefix || SPLIT_WORD_STARTS.get(next.word) === word)) return undefined;
  return {
    pattern: 'spelling',
    first: token,
    last: next,
    replacement: word + next.word,
    reason: {
      en: 'it is written as one word',
      es: 'se escribe en una sola palabra',
      pt: 'escreve-se em uma só palavra',
    },
  };
}

function checkSpelling(token: Token, context: RuleContext): Finding | undefined {
  if (context.mode === 'speech' || !isMisspelled(token)) return undefined;
  const isInclusiveSpelling = /[^aeiou]xs?$/.test(token.word);
  if (
    isInclusiveSpelling ||
    (context.lexicon.isProperName(capitalize(token.word)) && !context.lexicon.isEnglishWord(token.word))
  ) {
    return undefined;
  }

  const maxCost = getMaxCost(token, context);
  const suggestions = context.speller
    .findSuggestions(token.word)
    .filter(({ cost }) => cost <= maxCost)
    .map(({ word, cost }) => ({ word, cost: cost + getContextPenalty(token, context.lexicon.getEntry(word)) }))
    .sort((first, second) => first.cost - second.cost);
  const [replacement, ...alternatives] = [...new Set(suggestions.map(({ word }) => word))].slice(
    0,
    MAX_REPLACEMENT_COUNT,
  );
  return {
    pattern: 'spelling',
    first: token,
    replacement,
    alternatives,
    reason: {
      en: 'that spelling is not in the Spanish dictionary',
      es: 'esa grafía no está en el diccionario',
      pt: 'essa grafia não está no dicionário de espanhol',
    },
  };
}

/** Whether the word before token cannot be a pronoun, and so needs a noun after it. */
function followsNounMarker({ entry, previous, next }: Token): boolean {
  const { word } = previous;
  if (/^(un|del|al|mis|tus|sus?|gran|buen|primer|cualquier)$/.test(word)) return true;
  // Other determiners may be the subject or the object of the verb, unless that verb is a rare one.
  if (entry.frequency === 'rare' && /^(una|cada|mi|el)$/.test(word)) return true;
  if (!/^(el|la|los|las|mi)$/.test(word)) return false;

  const endsPhrase = word === 'el' && isDelimiter(next);
  return previous.previous.entry.wordClass === 'preposition' && (!entry.hasCoreVerb || endsPhrase);
}

/** A misspelled noun that happens to be a verb form: mi cuidad, un trabaje. */
function checkVerbAfterDeterminer(token: Token, { lexicon, speller, mode }: RuleContext): Finding | undefined {
  const { entry, previous } = token;
  if (mode === 'speech' || entry.isListed || entry.noun || entry.adjective || !canBeFinite(token)) return undefined;
  // The dictionary leaves out some nouns that are spelled like a verb form.
  const mayBeUnlistedNoun = token.word.endsWith('o') && !entry.hasCoreVerb;
  const modifier = previous.entry.determiner ?? previous.entry.adjective;
  if (!modifier || token.tag === 'name' || mayBeUnlistedNoun || !followsNounMarker(token)) return undefined;

  const suggestion = speller.findSuggestions(token.word).find(({ word, cost }) => {
    const { noun, isListed } = lexicon.getEntry(word);
    return cost <= MAX_COST && isListed && noun && agreesWith(modifier, noun);
  });
  return {
    pattern: 'spelling',
    first: token,
    replacement: suggestion?.word,
    reason: {
      en: `“${previous.word}” is followed by a noun, not a verb`,
      es: `después de “${previous.word}” va un sustantivo, no un verbo`,
      pt: `depois de “${previous.word}” vem um substantivo, não um verbo`,
    },
  };
}

export const spellingRules: Rule[] = [
  { check: checkFusedWords },
  { check: checkSplitWord },
  { check: checkSpelling },
  { check: checkVerbAfterDeterminer },
];
