import { findHeadNoun, findPhraseEndingAt } from '../analysis/nounPhrases';
import { findSubject } from '../analysis/subjects';
import {
  existsAfter,
  existsBefore,
  findAfter,
  getLemma,
  getNominal,
  isDelimiter,
  isSentenceInitial,
  type Token,
} from '../analysis/token';
import { findClauseVerb, getFiniteReading, isFiniteVerb, isFormOf, isFormOfAny, isInfinitive } from '../analysis/verbs';
import { INDEFINITE_ARTICLES, STRESSED_A_NOUNS } from '../lexicon/functionWords';
import { inflectNominal } from '../lexicon/inflection';
import { LANGUAGES, LIKING_VERBS, MONTHS, PLACE_NOUNS, WEEKDAYS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { deleteToken, type Finding, type Reason, type Rule, type RuleContext } from './rule';

const GENERIC_VERBS = createWordSet('ser estar poder deber');
const MOTION_VERBS = createWordSet('ir llegar volver regresar asistir caminar viajar venir');
const CATEGORY_NOUNS = createWordSet(
  'comida plato postre bebida fruta verdura deporte animal estación flor instrumento',
);
const DAILY_EVENTS = createWordSet(
  'desayuno almuerzo comida cena trabajo colegio escuela universidad examen partido fiesta viaje concierto graduación',
);
const TITLES = createWordSet('señor señora señorita doctor doctora profesor profesora');
const DATED_VERBS = createWordSet('ser nacer morir llegar empezar comenzar terminar casar ocurrir');
const CALENDAR_UNITS = createWordSet('semana mes año verano invierno semestre trimestre');
const NEUTER_ADJECTIVES = createWordSet('importante bueno malo mejor peor interesante difícil curioso raro esencial');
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

/** me gusta música, me gustan el cine y música */
function checkArticleAfterGustar(token: Token): Finding | undefined {
  const { previous, next } = token;
  const firstItem = previous.word === 'y' && isDelimiter(next) ? findPhraseEndingAt(previous.previous) : undefined;
  // Two nouns of the same gender and number may share an article.
  if (firstItem && getDefiniteArticle(token) === firstItem.first.word) return undefined;

  const before = (firstItem?.first ?? token).previous;
  const verb = /^(mucho|muchísimo|bastante)$/.test(before.word) ? before.previous : before;
  if (!isFormOfAny(verb, LIKING_VERBS) || token.entry.hasCoreVerb) return undefined;
  return insertArticle(token, explainSubjectArticle(token, verb));
}

/** Escuela es importante. Headlines and literature allow a bare subject before most other verbs. */
function checkBareSubject(token: Token, { mode }: RuleContext): Finding | undefined {
  const { word, entry, previous } = token;
  const followsConjunction =
    /^(porque|aunque|cuando)$/.test(previous.word) || (previous.word === 'que' && previous.previous.tag === 'verb');
  if (!followsConjunction && !(isSentenceInitial(token) && mode === 'writing')) return undefined;
  if (
    BARE_SUBJECT_NOUNS.has(word) ||
    MONTHS.has(word) ||
    entry.hasCoreVerb ||
    (entry.adjective && !LANGUAGES.has(word))
  ) {
    return undefined;
  }

  const verb = findAfter(token, (other) => other.tag !== 'adjective' && other.word !== 'no');
  if (getFiniteReading(verb)?.person !== (getNominal(token)?.number === 'plural' ? '3p' : '3s')) return undefined;
  const isGenericPeople =
    (word === 'gente' || word === 'personas') && token.next.tag !== 'adjective' && verb.word !== 'hay';
  // A definition takes no article: felicidad es tener amigos.
  const isDefinition =
    isFormOf(verb, 'ser') &&
    !['adjective', 'adverb'].includes(verb.next.tag) &&
    !/^(una?|mis?|sus?)$/.test(verb.next.word) &&
    !/^(mejor|peor|más)$/.test(verb.next.next.word);
  return isGenericPeople || (isFormOfAny(verb, GENERIC_VERBS) && !isDefinition)
    ? insertArticle(token, explainSubjectArticle(token, verb))
    : undefined;
}

/** mi deporte favorito es tenis */
function checkArticleAfterFavorito(token: Token): Finding | undefined {
  const { previous, entry } = token;
  const namesFavorite = isFormOf(previous, 'ser') && /^(favorit|preferid)[oa]s?$/.test(previous.previous.word);
  // A dish with a longer name often goes without the article: es arroz con pollo.
  const subject = namesFavorite && isDelimiter(token.next) ? findSubject(previous) : undefined;
  if (!subject || !CATEGORY_NOUNS.has(getLemma(subject.head)) || entry.adjective) return undefined;
  return insertArticle(token, explainRequiredArticle(token));
}

/** después de desayuno */
function checkArticleBeforeEvent(token: Token): Finding | undefined {
  const { previous } = token;
  if (previous.word !== 'de' || !/^(antes|después)$/.test(previous.previous.word) || !DAILY_EVENTS.has(token.word)) {
    return undefined;
  }
  const finding = insertArticle(token, explainRequiredArticle(token));
  return finding && getDefiniteArticle(token) === 'el' ? { ...finding, first: previous, replacement: 'del' } : finding;
}

/** Returns the noun of a phrase that is always definite, when it begins at first: semana pasada, misma edad. */
function findDefiniteNoun(first: Token): Token | undefined {
  const { word, previous, next } = first;
  const opensClause = previous.tag === 'boundary' || /^(pero|porque)$/.test(previous.word);
  if (word === 'mayoría')
    return opensClause && next.word === 'de' && next.next.tag === 'determiner' ? first : undefined;
  if (/^mism[oa]s?$/.test(word))
    return previous.tag === 'verb' && !isFormOf(previous, 'ser') && next.tag === 'noun' ? next : undefined;

  const isNext = /^próxim[oa]$/.test(word);
  const [noun, last] = isNext ? [next, next] : [first, next];
  if (!CALENDAR_UNITS.has(noun.word) || !(isNext || /^pasad[oa]$/.test(next.word))) return undefined;
  // A heading needs no article: Próxima semana: examen.
  if (opensClause) return findClauseVerb(last.next.word === ',' ? last.next : last) && noun;
  const followsClause =
    /^(verb|noun|name)$/.test(previous.tag) && isDelimiter(last.next) && existsBefore(first, isFiniteVerb);
  return followsClause ? noun : undefined;
}

function checkDefinitePhrase(token: Token): Finding | undefined {
  const noun = findDefiniteNoun(token);
  const article = noun && getDefiniteArticle(noun);
  if (!article) return undefined;
  const { adjective } = token.entry;
  const words = `${token.word} ${token.next.word}`;
  return {
    pattern: 'article',
    first: token,
    replacement: `${article} ${adjective && token !== noun ? inflectNominal(adjective, getNominal(noun) ?? {}) : token.word}`,
    reason: {
      en: `“${words}” always has an article`,
      es: `“${words}” lleva siempre artículo`,
      pt: `“${words}” sempre leva artigo`,
    },
  };
}

/** Señor García es mi jefe. A title has no article only when it addresses the person. */
function checkArticleBeforeTitle(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (!TITLES.has(word) || previous.tag !== 'boundary' || next.tag !== 'name') return undefined;
  const isStatement = /^(es|era)$/.test(next.next.word) && /^(mi|una?|nuestr[oa])$/.test(next.next.next.word);
  if (!isStatement || existsAfter(token, (other) => /^(usted|\?|placer|honor)$/.test(other.word))) return undefined;
  return {
    pattern: 'article',
    first: token,
    replacement: `${word.endsWith('a') ? 'la' : 'el'} ${word}`,
    reason: explainSubjectArticle(token, next.next),
  };
}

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

/** todos días */
function checkArticleAfterTodos(token: Token): Finding | undefined {
  const isFixedPhrase = /^(partes|lados|modos|formas|maneras|horas|luces|clases|direcciones)$/.test(token.word);
  const isFloating = isFormOf(token.previous.previous, 'ser');
  if (!/^tod[oa]s$/.test(token.previous.word) || token.previous.tag !== 'determiner' || isFixedPhrase || isFloating) {
    return undefined;
  }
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
  ) {
    return undefined;
  }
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
  if (
    !(token.word === 'en' || (token.word === 'a' && !hasArticle && isSentenceInitial(token))) ||
    !WEEKDAYS.has(weekday.word)
  ) {
    return undefined;
  }
  if (['pensar', 'caer', 'convertir', 'nacer', 'estar'].some((verb) => isFormOf(token.previous, verb))) {
    return undefined;
  }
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
  { check: checkArticleAfterGustar, tags: ['noun'] },
  { check: checkBareSubject, tags: ['noun'] },
  { check: checkArticleAfterFavorito, tags: ['noun'] },
  { check: checkArticleBeforeEvent, tags: ['noun'] },
  { check: checkDefinitePhrase, tags: ['noun', 'adjective'] },
  { check: checkArticleBeforeTitle, tags: ['noun', 'name'] },
  { check: checkNeuterArticle, tags: ['determiner'] },
  { check: checkArticleAfterTodos, tags: ['noun'] },
  { check: checkArticleBeforePlace, tags: ['noun'] },
  { check: checkWeekday, tags: ['preposition'] },
  { check: checkDate, tags: ['preposition'] },
  { check: checkSecondArticle, tags: ['determiner'] },
];
