import { findPhraseEndingAt, getDefiniteArticle, mayQuantifySubject } from '../analysis/nounPhrases';
import { findNextToken, hasNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findSubject } from '../analysis/subjects';
import { getLemma, getNominal, isDelimiter, isSentenceInitial, type Token } from '../analysis/token';
import { findClauseVerb, getFiniteReading, isFiniteVerb, isFormOfAny } from '../analysis/verbs';
import { inflectNominal } from '../lexicon/inflection';
import { LANGUAGES, LIKING_VERBS, MONTHS, PLACE_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule, RuleContext } from './rule';

const GENERIC_VERBS = createWordSet('ser estar poder deber');
const MOTION_VERBS = createWordSet('ir llegar volver regresar asistir caminar viajar venir');
const CATEGORY_NOUNS = createWordSet(
  'comida plato postre bebida fruta verdura deporte animal estación flor instrumento',
);
const DAILY_EVENTS = createWordSet(
  'desayuno almuerzo comida cena trabajo colegio escuela universidad examen partido fiesta viaje concierto graduación',
);
const SCHOOL_SUBJECTS = createWordSet(
  'historia geografía biología química física matemáticas ciencias música arte dibujo economía religión informática',
);
const COURSE_WORDS = createWordSet('asignatura materia clase fácil difícil aburrido obligatorio optativo');
/** After en, these also name a field or a way of working: experto en cine, venta en tienda. */
const SECTOR_NOUNS = createWordSet('cine oficina tienda hospital');
const CONVERSION_VERBS = createWordSet('convertir transformar');
const TITLES = createWordSet('señor señora señorita doctor doctora profesor profesora');
const CALENDAR_UNITS = createWordSet('semana mes año verano invierno semestre trimestre');
const BARE_SUBJECT_NOUNS = createWordSet(
  'mamá papá mami papi abuela abuelo abuelita abuelito dios don tía tío gracias parte',
);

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

/** A school subject is used like a name: Historia es mi asignatura favorita. */
function namesCourse(token: Token): boolean {
  const isSubject = SCHOOL_SUBJECTS.has(token.word) || LANGUAGES.has(token.word);
  return isSubject && hasNextToken(token, (other) => COURSE_WORDS.has(getLemma(other)), 5);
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

  if (namesCourse(token)) return undefined;

  const verb = findNextToken(token, (other) => other.tag !== 'adjective' && other.word !== 'no');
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
    /^(verb|noun|name)$/.test(previous.tag) && isDelimiter(last.next) && hasPreviousToken(first, isFiniteVerb);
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
  if (!isStatement || hasNextToken(token, (other) => /^(usted|\?|placer|honor)$/.test(other.word))) return undefined;
  return {
    pattern: 'article',
    first: token,
    replacement: `${word.endsWith('a') ? 'la' : 'el'} ${word}`,
    reason: explainSubjectArticle(token, next.next),
  };
}

/** todos días */
function checkArticleAfterTodos(token: Token): Finding | undefined {
  const isFixedPhrase = /^(partes|lados|modos|formas|maneras|horas|luces|clases|direcciones)$/.test(token.word);
  const isFloating = isFormOf(token.previous.previous, 'ser') || mayQuantifySubject(token.previous);
  if (!/^tod[oa]s$/.test(token.previous.word) || token.previous.tag !== 'determiner' || isFixedPhrase || isFloating) {
    return undefined;
  }
  return getNominal(token)?.number === 'plural' && !token.entry.adjective
    ? insertArticle(token, explainRequiredArticle(token))
    : undefined;
}

/** Whether a bare noun after en may name a kind of place: estudió en colegio público, se convirtió en museo. */
function mayNameKind({ word, previous, next }: Token): boolean {
  const governor = previous.previous;
  if (
    word === 'ciudad' ||
    word === 'futuro' ||
    governor.entry.verbs.some(({ infinitive }) => CONVERSION_VERBS.has(infinitive))
  )
    return true;
  if (SECTOR_NOUNS.has(word)) return !isFormOf(governor, 'estar');
  return next.tag === 'adjective' && !/^(primari|secundari)/.test(next.word);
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
      : previous.word === 'en' && !mayNameKind(token);
  const finding = needsArticle && !isRepeated ? insertArticle(token, explainRequiredArticle(token)) : undefined;
  const contracts = previous.word === 'a' && getDefiniteArticle(token) === 'el';
  return finding && contracts ? { ...finding, first: previous, replacement: 'al' } : finding;
}

export const missingArticleRules: Rule[] = [
  { check: checkArticleAfterGustar, tags: ['noun'] },
  { check: checkBareSubject, tags: ['noun'] },
  { check: checkArticleAfterFavorito, tags: ['noun'] },
  { check: checkArticleBeforeEvent, tags: ['noun'] },
  { check: checkDefinitePhrase, tags: ['noun', 'adjective'] },
  { check: checkArticleBeforeTitle, tags: ['noun', 'name'] },
  { check: checkArticleAfterTodos, tags: ['noun'] },
  { check: checkArticleBeforePlace, tags: ['noun'] },
];
