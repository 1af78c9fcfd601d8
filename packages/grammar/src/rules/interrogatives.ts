import { findNextToken, hasNextToken, hasPreviousToken } from '../analysis/patterns';
import { mayOpenClause } from '../analysis/taggingCues';
import { isDelimiter, type Token } from '../analysis/token';
import { canBeFinite, hasTense, isOnlyFinite } from '../analysis/verbs';
import { removeDiacritics } from '../text/orthography';
import { createWordMap, createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const INTERROGATIVES = createWordMap(`
  que:qué como:cómo cuando:cuándo donde:dónde adonde:adónde quien:quién quienes:quiénes cual:cuál cuales:cuáles
  cuanto:cuánto cuanta:cuánta cuantos:cuántos cuantas:cuántas porque:por_qué`);
const KNOWLEDGE_VERBS = createWordSet('saber preguntar entender aprender explicar decidir enseñar descubrir averiguar');

function isKnowledgeVerb({ entry }: Token): boolean {
  return entry.verbs.some((reading) => KNOWLEDGE_VERBS.has(reading.infinitive));
}

/** An echo question or a comparison keeps the plain word: ¿Que no vienes?, ¿Como este? */
function isFollowedAsInterrogative({ word, next }: Token): boolean {
  const precedesVerb = (canBeFinite(next) && !next.entry.determiner) || next.entry.wordClass === 'clitic';
  if (word === 'que') {
    return (
      (precedesVerb ||
        /^(tal|estas?|más)$/.test(next.word) ||
        (next.entry.noun !== undefined && next.word !== 'mañana')) &&
      next.tag !== 'name'
    );
  }
  return word === 'como' || word === 'cuando' ? precedesVerb || (/^estas?$/.test(next.word) && word === 'como') : true;
}

/** A second conjugated verb is that of the question itself: ¿Cuando llegues me llamas? */
function opensSubordinateClause(token: Token): boolean {
  if (!/^(cuando|como|porque|quien)$/.test(token.word)) return false;
  const isVerb = (other: Token): boolean =>
    isOnlyFinite(other) || (canBeFinite(other) && other.previous.entry.wordClass === 'clitic');
  const secondVerb = findNextToken(findNextToken(token, isVerb), (other) => isVerb(other) || mayOpenClause(other));
  return isVerb(secondVerb) && !mayOpenClause(secondVerb);
}

/** ¡Qué bonito! and ¡Qué suerte!, unlike the wish in ¡Que vivan los novios! */
function canFollowExclamative(token: Token): boolean {
  const { word, entry, tag } = token;
  if (!entry.isListed || entry.hasCoreVerb || tag === 'name' || word.startsWith('viva')) return false;
  return word === 'bien' || entry.adjective !== undefined || (entry.noun !== undefined && !canBeFinite(token));
}

function opensDirectQuestion(token: Token): boolean {
  const { word, previous, next } = token;
  const followsPreposition = previous.entry.wordClass === 'preposition';
  const opener = followsPreposition || previous.word === 'y' ? previous.previous : previous;
  const isGreeting =
    word === 'como' &&
    (previous.word === 'hola' || previous.previous.word === 'hola') &&
    /^est[aá]s$/.test(next.word) &&
    isDelimiter(next.next);
  if (isGreeting) return true;

  const end = findNextToken(token, isDelimiter);
  if (word === 'que' && /^[¡,]?$/.test(opener.word) && end.word === '!' && (opener.word !== ',' || end === next.next)) {
    return canFollowExclamative(next);
  }
  const isQuestion =
    end.word === '?' && (/^¿?$/.test(opener.word) || (opener.word === ',' && opener.previous.word === 'hola'));
  return isQuestion && (followsPreposition || (isFollowedAsInterrogative(token) && !opensSubordinateClause(token)));
}

function opensIndirectQuestion(token: Token): boolean {
  const { word, previous, next } = token;
  const verb =
    previous.entry.wordClass === 'preposition' || previous.word === 'exactamente' ? previous.previous : previous;
  if (word === 'como' && previous.word === 'y' && hasTense(next, 'infinitive')) {
    return hasPreviousToken(token, isKnowledgeVerb);
  }
  const infinitive =
    verb.word === 'se'
      ? 'saber'
      : verb.entry.verbs.find((reading) => KNOWLEDGE_VERBS.has(reading.infinitive))?.infinitive;
  if (previous.word === 'sobre' && /^(como|donde)$/.test(word)) return previous.previous.entry.determiner === undefined;
  if (!infinitive || verb.previous.entry.determiner) return false;
  if (hasTense(next, 'infinitive')) return word !== 'porque' && (word !== 'que' || !hasNextToken(next, isOnlyFinite));

  const asksQuestion = infinitive === 'saber' || infinitive === 'preguntar';
  // "No sé que" cannot introduce a statement, since the speaker would know it.
  if (word === 'que') {
    return (
      previous.word === 'por' ||
      (/^s[eé]$/.test(verb.word) && verb.previous.word === 'no' && verb.previous.previous.word !== 'que')
    );
  }
  const hasObject = verb.previous.word === 'lo' || verb.entry.verbs[0]?.pronouns.includes('lo');
  if (word === 'porque' || word === 'cuando') return /^s[eé]$/.test(verb.word) && verb.previous.word === 'no';
  return (
    asksQuestion &&
    !hasObject &&
    (word !== 'como' || isDelimiter(next) || isOnlyFinite(next) || next.entry.wordClass === 'clitic')
  );
}

/** ¿Donde vives?, no sé que hacer */
function checkInterrogativeAccent(token: Token): Finding | undefined {
  const replacement = token.tag === 'name' ? undefined : INTERROGATIVES.get(token.word);
  if (!replacement || !(opensDirectQuestion(token) || opensIndirectQuestion(token))) return undefined;
  return {
    pattern: 'accent',
    first: token,
    replacement,
    reason: {
      en: 'it has an accent in questions and exclamations, indirect ones included',
      es: 'lleva tilde en preguntas y exclamaciones, también en las indirectas',
      pt: 'leva acento em perguntas e exclamações, inclusive nas indiretas',
    },
  };
}

/** No fui por que llovía. */
function checkSplitPorque(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (token.word !== 'por' || next.word !== 'que' || previous.tag === 'boundary') return undefined;
  const mayBeQuestion =
    hasPreviousToken(token, ({ word }) => /^(¿|razón|razones|motivo|el|hay|eso)$/.test(word), 2) ||
    hasNextToken(token, ({ word }) => word === '?');
  const mayBeOtherUse =
    hasTense(next.next, 'infinitive') ||
    next.next.entry.verbs[0]?.tense.endsWith('Subjunctive') ||
    isDelimiter(next.next);
  if (mayBeQuestion || mayBeOtherUse) return undefined;
  return {
    pattern: 'spelling',
    first: token,
    last: next,
    replacement: 'porque',
    reason: {
      en: 'it is one word when it gives a reason',
      es: 'se escribe junto cuando introduce una causa',
      pt: 'escreve-se junto quando indica uma causa',
    },
  };
}

/** Es alto cómo su padre. No fui porqué llovía. */
function checkNeedlessAccent(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (word !== 'cómo' && word !== 'porqué') return undefined;
  const isComparison =
    word === 'cómo' &&
    /^(el|un|una|mis?|sus?|tus?|yo|tú|él|ella|nosotros|ellos)$/.test(next.word) &&
    (previous.entry.adjective ?? previous.entry.noun) !== undefined &&
    !hasNextToken(token, isOnlyFinite, 4);
  const isCause = word === 'porqué' && !previous.entry.determiner && !previous.entry.adjective && !isDelimiter(next);
  if (!isComparison && !isCause) return undefined;
  if (
    hasNextToken(token, (other) => other.word === '?') ||
    hasPreviousToken(token, isKnowledgeVerb) ||
    (previous.entry.hasCoreVerb && word === 'cómo')
  ) {
    return undefined;
  }
  return {
    pattern: 'accent',
    first: token,
    replacement: removeDiacritics(word),
    reason: {
      en: 'it asks nothing here, so it has no accent',
      es: 'aquí no pregunta nada, así que no lleva tilde',
      pt: 'aqui não é pergunta, então não leva acento',
    },
  };
}

export const interrogativeRules: Rule[] = [
  { check: checkInterrogativeAccent },
  { check: checkSplitPorque },
  { check: checkNeedlessAccent },
];
