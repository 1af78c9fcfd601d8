import { findHeadNoun } from '../analysis/nounPhrases';
import { findAfter, getLemma, getNominal, isSentenceInitial, type Token } from '../analysis/token';
import { getFiniteReading, isFormOf, isFormOfAny } from '../analysis/verbs';
import { STRESSED_A_NOUNS } from '../lexicon/functionWords';
import { LANGUAGES, LIKING_VERBS, MONTHS, PLACE_NOUNS, WEEKDAYS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule, RuleContext } from './rule';

const MOTION_VERBS = createWordSet('ir llegar volver regresar asistir caminar viajar venir');
const BARE_SUBJECT_NOUNS = createWordSet(
  'mamá papá mami papi abuela abuelo abuelita abuelito dios don tía tío gracias parte',
);

/** Returns the definite article of a noun, or an empty string when its gender is not known. */
export function getDefiniteArticle(noun: Token): string {
  const { gender, number } = (noun.tag === 'noun' && getNominal(noun)) || {};
  if (!gender) return '';
  if (number === 'plural') return gender === 'feminine' ? 'las' : 'los';
  return gender === 'feminine' && !STRESSED_A_NOUNS.has(noun.word) ? 'la' : 'el';
}

function insertArticle(noun: Token, reason: Reason): Finding | undefined {
  const article = getDefiniteArticle(noun);
  return article && noun.entry.isListed
    ? { pattern: 'article', first: noun, replacement: `${article} ${noun.word}`, reason }
    : undefined;
}

function explainSubjectArticle(noun: Token, verb: Token): Reason {
  return {
    en: `“${noun.word}” is the subject of “${verb.word}” and needs an article`,
    es: `“${noun.word}” es el sujeto de “${verb.word}” y necesita artículo`,
    pt: `“${noun.word}” é o sujeito de “${verb.word}” e precisa de artigo`,
  };
}

function explainRequiredArticle(noun: Token): Reason {
  const { word } = noun.previous;
  return {
    en: `“${noun.word}” needs an article after “${word}”`,
    es: `“${noun.word}” necesita artículo después de “${word}”`,
    pt: `“${noun.word}” precisa de artigo depois de “${word}”`,
  };
}

/** me gusta música */
function checkArticleAfterGustar(token: Token): Finding | undefined {
  const verb = token.previous.word === 'mucho' ? token.previous.previous : token.previous;
  if (token.tag !== 'noun' || !isFormOfAny(verb, LIKING_VERBS) || token.entry.hasCoreVerb) return undefined;
  return insertArticle(token, explainSubjectArticle(token, verb));
}

/** Escuela es importante. */
function checkBareSubject(token: Token, { mode }: RuleContext): Finding | undefined {
  const { previous } = token;
  const opensClause =
    (isSentenceInitial(token) && mode === 'writing') ||
    previous.word === 'porque' ||
    (previous.word === 'que' && previous.previous.tag === 'verb');
  if (token.tag !== 'noun' || !opensClause || (token.entry.adjective && !LANGUAGES.has(token.word))) return undefined;
  if (BARE_SUBJECT_NOUNS.has(token.word) || MONTHS.has(token.word) || token.entry.hasCoreVerb) return undefined;

  const verb = findAfter(token, (other) => other.tag !== 'adjective' && other.word !== 'no');
  const expectedPerson = getNominal(token)?.number === 'plural' ? '3p' : '3s';
  const isSubject =
    (isFormOf(verb, 'ser') || isFormOf(verb, 'poder')) && getFiniteReading(verb)?.person === expectedPerson;
  return isSubject && !/^(lo|una?|el|la)$/.test(verb.next.word)
    ? insertArticle(token, explainSubjectArticle(token, verb))
    : undefined;
}

/** todos días */
function checkArticleAfterTodos(token: Token): Finding | undefined {
  const isFixedPhrase = /^(partes|lados|modos|formas|maneras|horas|luces|direcciones)$/.test(token.word);
  const isFloating = isFormOf(token.previous.previous, 'ser');
  if (!/^tod[oa]s$/.test(token.previous.word) || token.previous.tag !== 'determiner' || isFixedPhrase || isFloating)
    return undefined;
  return getNominal(token)?.number === 'plural' && !token.entry.adjective
    ? insertArticle(token, explainRequiredArticle(token))
    : undefined;
}

/** voy a playa, estudio en biblioteca */
function checkArticleBeforePlace(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (
    token.tag !== 'noun' ||
    !PLACE_NOUNS.has(token.word) ||
    next.tag === 'name' ||
    (next.next.tag === 'name' && next.word.startsWith('de'))
  )
    return undefined;
  const isRepeated = previous.previous.word === token.word;
  const needsArticle =
    previous.word === 'a'
      ? isFormOfAny(previous.previous, MOTION_VERBS)
      : previous.word === 'en' && !/^(ciudad|futuro)$/.test(token.word);
  const finding = needsArticle && !isRepeated ? insertArticle(token, explainRequiredArticle(token)) : undefined;
  const contracts = previous.word === 'a' && getDefiniteArticle(token) === 'el';
  return finding && contracts ? { ...finding, first: previous, replacement: 'al' } : finding;
}

/** en lunes, en los sábados */
function checkWeekday(token: Token): Finding | undefined {
  const hasArticle = /^(el|los)$/.test(token.next.word);
  const weekday = hasArticle ? token.next.next : token.next;
  if (token.word !== 'en' || !WEEKDAYS.has(weekday.word)) return undefined;
  if (['pensar', 'caer', 'convertir', 'nacer', 'estar'].some((verb) => isFormOf(token.previous, verb)))
    return undefined;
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

/** un otro libro, la mi casa, un mil euros */
function checkRedundantArticle(token: Token): Finding | undefined {
  const { word, next } = token;
  const precedesOtro = /^(un|una|unos|unas)$/.test(word) && getLemma(next) === 'otro' && token.previous.word !== 'cada';
  const precedesNumber = word === 'un' && next.word === 'cien' && next.next.word !== 'por';
  const precedesPossessive =
    /^(el|la|los|las)$/.test(word) && /^(mis?|tus?|sus?)$/.test(next.word) && findHeadNoun(next) !== undefined;
  if (!precedesOtro && !precedesNumber && !precedesPossessive) return undefined;
  return {
    pattern: 'article',
    first: token,
    last: next,
    replacement: next.word,
    reason: {
      en: `“${word}” is not used before “${next.word}”`,
      es: `no se pone “${word}” delante de “${next.word}”`,
      pt: `não se usa “${word}” antes de “${next.word}”`,
    },
  };
}

export const articleRules: Rule[] = [
  { check: checkRedundantArticle, tags: ['determiner'] },
  { check: checkArticleAfterGustar, tags: ['noun'] },
  { check: checkBareSubject, tags: ['noun'] },
  { check: checkArticleAfterTodos, tags: ['noun'] },
  { check: checkArticleBeforePlace, tags: ['noun'] },
  { check: checkWeekday, tags: ['preposition'] },
];
