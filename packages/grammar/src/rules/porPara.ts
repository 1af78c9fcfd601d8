import { findNextToken, findPreviousToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { createPhraseMatcher } from '../analysis/phraseIndex';
import { getLemma, isDelimiter, type Token } from '../analysis/token';
import { isFiniteVerb, isFormOfAny, isInfinitive } from '../analysis/verbs';
import { createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule } from './rule';

const matchFixedPhrase = createPhraseMatcher(
  'ejemplo, favor, supuesto, lo tanto, lo menos, primera vez, casualidad, desgracia',
);
const DURATION_UNITS = createWordSet('minuto hora día semana mes año tiempo');
/** Verbs whose time complement is a duration. Others may take a planned span: reservar para dos noches. */
const DURATIVE_VERBS = createWordSet(
  'vivir estudiar trabajar dormir esperar hablar caminar correr jugar estar nadar bailar viajar llorar manejar',
);
const EMOTIONS = createWordSet('feliz contento emocionado agradecido orgulloso');
const COMMUNICATION_VERBS = createWordSet('hablar llamar');

function explainUse(preposition: string, use: Reason): Reason {
  return {
    en: `“${preposition}” introduces ${use.en}`,
    es: `“${preposition}” introduce ${use.es}`,
    pt: `“${preposition}” introduz ${use.pt}`,
  };
}

function isDuration(token: Token): boolean {
  const unit = findNextToken(
    token,
    (other) => other.tag !== 'numeral' && !/^(much[oa]s?|un[oa]?s?|vari[oa]s|casi|aproximadamente)$/.test(other.word),
  );
  const verb = findPreviousToken(
    token,
    (other) => other.tag === 'verb' || other.tag === 'determiner' || other.tag === 'adjective',
    4,
  );
  return (
    (unit !== token.next || /^(horas|días|semanas|meses|años)$/.test(unit.word)) &&
    DURATION_UNITS.has(getLemma(unit)) &&
    isFormOfAny(verb, DURATIVE_VERBS) &&
    !['verb', 'adjective'].includes(unit.next.tag)
  );
}

function findPorUse(token: Token): Reason | undefined {
  const { previous, next } = token;
  const fixedPhrase = isFormOf(previous, 'servir') ? undefined : matchFixedPhrase(next);
  if (fixedPhrase && (isDelimiter(fixedPhrase.last.next) || !/^(de|del|que)$/.test(fixedPhrase.last.next.word))) {
    const phrase = `“por ${fixedPhrase.phrase}”`;
    return { en: `the set phrase ${phrase}`, es: `la expresión fija ${phrase}`, pt: `a expressão fixa ${phrase}` };
  }
  if (
    previous.word === 'gracias' &&
    previous.previous.word !== 'las' &&
    !(/^tod[oa]s$/.test(next.word) && isDelimiter(next.next))
  ) {
    return { en: 'what you say “gracias” for', es: 'el motivo de las “gracias”', pt: 'o motivo de dizer “gracias”' };
  }
  if (
    EMOTIONS.has(getLemma(previous)) &&
    hasPreviousToken(token, (other) => isFormOf(other, 'estar') && isFiniteVerb(other), 3) &&
    previous.previous.word !== 'demasiado' &&
    next.word !== 'siempre'
  ) {
    return {
      en: `the cause of a feeling such as “${previous.word}”`,
      es: `la causa de un sentimiento como “${previous.word}”`,
      pt: `a causa de um sentimento como “${previous.word}”`,
    };
  }
  if (next.word === 'teléfono' && isFormOfAny(previous, COMMUNICATION_VERBS)) {
    return { en: 'a means such as “teléfono”', es: 'un medio como “teléfono”', pt: 'um meio como “teléfono”' };
  }
  return isDuration(token)
    ? { en: 'how long something lasts', es: 'cuánto dura algo', pt: 'quanto tempo algo dura' }
    : undefined;
}

/** gracias para, para ejemplo, viví allí para dos años */
function checkPara(token: Token): Finding | undefined {
  const use = token.word === 'para' ? findPorUse(token) : undefined;
  return use && { pattern: 'por_para', first: token, replacement: 'por', reason: explainUse('por', use) };
}

const PURPOSE_WORDS = createWordSet(
  'servir usar necesitar ahorrar estudiar listo suficiente necesario perfecto ideal útil',
);

/** estudio por ser médico, sirve por cortar */
function checkPor(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (token.word !== 'por' || !isInfinitive(next) || /^(haber|tener|estar)$/.test(next.word)) return undefined;
  if (!PURPOSE_WORDS.has(getLemma(previous)) || getLemma(previous) === next.word || previous.previous.word === 'se') {
    return undefined;
  }
  // Por ser gives a cause (lo uso por ser gratis), unless the verb names an effort.
  if (next.word === 'ser' && !/^(estudiar|ahorrar|necesitar|necesario)$/.test(getLemma(previous))) return undefined;
  const use = {
    en: `a purpose such as “${next.word}”`,
    es: `una finalidad como “${next.word}”`,
    pt: `uma finalidade como “${next.word}”`,
  };
  return { pattern: 'por_para', first: token, replacement: 'para', reason: explainUse('para', use) };
}

export const porParaRules: Rule[] = [
  { check: checkPara, tags: ['preposition'] },
  { check: checkPor, tags: ['preposition'] },
];
