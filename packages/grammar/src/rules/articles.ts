import { findHeadNoun } from '../analysis/nounPhrases';
import { isFormOf } from '../analysis/patterns';
import { getLemma, isSentenceInitial, type Token } from '../analysis/token';
import { isFormOfAny, isInfinitive } from '../analysis/verbs';
import { INDEFINITE_ARTICLES } from '../lexicon/functionWords';
import { MONTHS, WEEKDAYS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { deleteToken, type Finding, type Reason, type Rule } from './rule';

const VERBS_WITH_EN = createWordSet('pensar confiar caer convertir nacer estar');
const DATED_VERBS = createWordSet('ser nacer morir llegar empezar comenzar terminar casar ocurrir');
const NEUTER_ADJECTIVES = createWordSet('importante bueno malo mejor peor interesante difícil curioso raro esencial');

/** El importante es participar. With a clause as the subject, no masculine noun is left out. */
function checkNeuterArticle(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (word !== 'el' || !NEUTER_ADJECTIVES.has(next.word) || previous.tag === 'preposition') return undefined;
  const isOfAll = next.next.word === 'de' && next.next.next.word === 'todo';
  const verb = isOfAll ? next.next.next.next : next.next;
  const isSuperlative = /^(mejor|peor)$/.test(next.word);
  const hasClause = verb.next.word === 'que' || (isInfinitive(verb.next) && !isSuperlative);
  if (!isFormOf(verb, 'ser') || !(hasClause || isOfAll)) return undefined;
  return {
    pattern: 'article',
    first: token,
    replacement: 'lo',
    reason: {
      en: `“${next.word}” names an idea here, which takes the neuter article`,
      es: `aquí “${next.word}” nombra una idea y lleva el artículo neutro`,
      pt: `aqui “${next.word}” nomeia uma ideia e leva o artigo neutro`,
    },
  };
}

/** en lunes, en los sábados */
function checkWeekday(token: Token): Finding | undefined {
  const hasArticle = /^(el|los)$/.test(token.next.word);
  const weekday = hasArticle ? token.next.next : token.next;
  if (
    !(token.word === 'en' || (token.word === 'a' && !hasArticle && isSentenceInitial(token))) ||
    !WEEKDAYS.has(weekday.word)
  ) {
    return undefined;
  }
  if (isFormOfAny(token.previous, VERBS_WITH_EN) || weekday.next.word === 'de') return undefined;
  // A bare "en domingo" is correct in the generic sense of "on a Sunday", so only a sentence opener is flagged.
  if (!hasArticle && !isSentenceInitial(token) && !weekday.word.endsWith('os')) return undefined;
  return {
    pattern: 'article',
    first: token,
    last: hasArticle ? token.next : token,
    replacement: hasArticle ? token.next.word : weekday.word.endsWith('os') ? 'los' : 'el',
    reason: {
      en: `a day such as “${weekday.word}” takes an article and no preposition`,
      es: `un día como “${weekday.word}” lleva artículo y no lleva preposición`,
      pt: `um dia como “${weekday.word}” leva artigo e não leva preposição`,
    },
  };
}

/** nací en 5 de mayo, es en el diez de junio */
function checkDate(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const day = next.word === 'el' ? next.next : next;
  const isDate =
    day.tag === 'numeral' && day.next.word === 'de' && MONTHS.has(day.next.next.word) && day.next.next.tag !== 'name';
  if (word !== 'en' || !isDate || !(isFormOfAny(previous, DATED_VERBS) || previous.tag === 'boundary'))
    return undefined;
  return {
    pattern: 'article',
    first: token,
    last: day.previous,
    replacement: 'el',
    reason: {
      en: 'a date takes “el” and no preposition',
      es: 'una fecha lleva “el” y no lleva preposición',
      pt: 'uma data leva “el” e não leva preposição',
    },
  };
}

function excludesNextWord({ word, previous, next }: Token): boolean {
  if (INDEFINITE_ARTICLES.has(word) && getLemma(next) === 'otro') return previous.word !== 'cada';
  if (word === 'un') return next.word === 'cien' && next.next.word !== 'por';
  const isArticle = /^(el|la|los|las)$/.test(word);
  return (
    isArticle && (getLemma(next) === 'ambos' || (/^(mi|tu|su)s?$/.test(next.word) && findHeadNoun(next) !== undefined))
  );
}

function explainExclusion(first: Token): Reason {
  const words = `“${first.word}” + “${first.next.word}”`;
  return {
    en: `${words} is not a possible combination`,
    es: `${words} no es una combinación posible`,
    pt: `${words} não é uma combinação possível`,
  };
}

/** un otro libro, la mi casa, los ambos */
function checkRedundantArticle(token: Token): Finding | undefined {
  if (!excludesNextWord(token)) return undefined;
  return {
    pattern: 'article',
    first: token,
    last: token.next,
    replacement: token.next.word,
    reason: explainExclusion(token),
  };
}

/** mi el libro, del el parque */
function checkSecondArticle(token: Token): Finding | undefined {
  const { previous } = token;
  if (!/^(el|la|los|las)$/.test(token.word) || previous.tag !== 'determiner') return undefined;
  if (!/^(al|del|mis|tus|sus?)$/.test(previous.word) && previous.word !== token.word) return undefined;
  return { pattern: 'article', ...deleteToken(token), reason: explainExclusion(previous) };
}

export const articleRules: Rule[] = [
  { check: checkRedundantArticle, tags: ['determiner'] },
  { check: checkNeuterArticle, tags: ['determiner'] },
  { check: checkWeekday, tags: ['preposition'] },
  { check: checkDate, tags: ['preposition'] },
  { check: checkSecondArticle, tags: ['determiner'] },
];
