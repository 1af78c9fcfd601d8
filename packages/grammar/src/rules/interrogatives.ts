import { existsAfter, existsBefore, findAfter, isDelimiter, type Token } from '../analysis/token';
import { canBeFinite, hasTense, isOnlyFinite } from '../analysis/verbs';
import { createWordMap, createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const INTERROGATIVES = createWordMap(`
  que:qué como:cómo cuando:cuándo donde:dónde adonde:adónde quien:quién quienes:quiénes cual:cuál cuales:cuáles
  cuanto:cuánto cuanta:cuánta cuantos:cuántos cuantas:cuántas porque:por_qué`);
const KNOWLEDGE_VERBS = createWordSet('saber preguntar entender aprender explicar decidir enseñar descubrir averiguar');

function opensDirectQuestion(token: Token): boolean {
  const { word, previous, next } = token;
  const opener = previous.entry.wordClass === 'preposition' || previous.word === 'y' ? previous.previous : previous;
  const end = findAfter(token, isDelimiter);
  if (word === 'que' && /^¡?$/.test(opener.word) && end.word === '!')
    return !canBeFinite(next)
      ? (next.entry.adjective ?? next.entry.noun) !== undefined && next.tag !== 'name' && !next.entry.determiner
      : false;
  const isQuestion =
    end.word === '?' && (/^¿?$/.test(opener.word) || (opener.word === ',' && opener.previous.word === 'hola'));
  // An echo question or a wish keeps the plain word: ¿Que no vienes?, ¿Como este?, ¿Porque es caro?
  if (word === 'que' && opener === previous)
    return (
      isQuestion &&
      !/^(no|si|yo|qué|cómo|por|dónde)$/.test(next.word) &&
      next.tag !== 'name' &&
      !next.entry.determiner?.lemma.match(/^(el|mi|tu)$/)
    );
  if (word === 'como' || word === 'cuando')
    return (
      isQuestion &&
      ((canBeFinite(next) && !/^un/.test(next.word)) ||
        next.entry.wordClass === 'clitic' ||
        (/^estas?$/.test(next.word) && word === 'como'))
    );
  return isQuestion;
}

function opensIndirectQuestion(token: Token): boolean {
  const { word, previous, next } = token;
  const verb =
    previous.entry.wordClass === 'preposition' || previous.word === 'exactamente' ? previous.previous : previous;
  const infinitive = verb.entry.verbs.find((reading) => KNOWLEDGE_VERBS.has(reading.infinitive))?.infinitive;
  if (!infinitive || verb.previous.entry.determiner) return false;
  if (hasTense(next, 'infinitive')) return word !== 'porque' && (word !== 'que' || !existsAfter(next, isOnlyFinite));

  const asksQuestion = infinitive === 'saber' || infinitive === 'preguntar';
  if (word === 'que') return previous.word === 'por';
  const hasObject = verb.previous.word === 'lo' || verb.entry.verbs[0]?.pronouns.includes('lo');
  if (word === 'porque' || word === 'cuando') return verb.word === 'sé' && verb.previous.word === 'no';
  return asksQuestion && !hasObject && (word !== 'como' || isOnlyFinite(next) || next.entry.wordClass === 'clitic');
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
    existsBefore(token, ({ word }) => /^(¿|razón|razones|motivo|el|hay|eso)$/.test(word), 2) ||
    existsAfter(token, ({ word }) => word === '?');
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

export const interrogativeRules: Rule[] = [checkInterrogativeAccent, checkSplitPorque];
