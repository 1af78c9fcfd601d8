import { attachPronouns } from '@coach/spanish';
import { findNextToken, findPreviousToken, hasNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { isDelimiter, isSentenceInitial, skipAdverbsAfter, type Token } from '../analysis/token';
import {
  getFiniteReading,
  getInfinitiveForm,
  isFiniteVerb,
  isFormOfAny,
  isGerund,
  isInfinitive,
  isOnlyFinite,
  substituteVerb,
} from '../analysis/verbs';
import { ACCUSATIVE_CLITICS } from '../lexicon/functionWords';
import { LIKING_VERBS, MODAL_VERBS, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { deleteToken, type Finding, type Rule, type RuleContext } from './rule';

const SUBORDINATORS = createWordSet('que si cuando como donde quien cuanto mientras apenas');
/** Según and hasta are absent because they are also adverbs: según dice, hasta lloró. */
const PREPOSITIONS = createWordSet('a de en para por sin con sobre');

/** Verbs that never take an infinitive as their object. */
const ACTIVITY_VERBS = createWordSet(
  `comer cenar desayunar almorzar hablar jugar trabajar estudiar visitar llamar levantar caminar cocinar leer bailar
  cantar nadar correr viajar dormir comprar beber llegar salir limpiar lavar escribir pasear descansar regresar`,
);

function createInfinitiveFinding(verb: Token, trigger: string): Finding {
  return {
    pattern: 'infinitive',
    first: verb,
    replacement: getInfinitiveForm(verb),
    reason: {
      en: `a verb after “${trigger}” stays in the infinitive`,
      es: `después de “${trigger}” el verbo va en infinitivo`,
      pt: `depois de “${trigger}” o verbo fica no infinitivo`,
    },
  };
}

function isPlainConjugatedVerb(token: Token): boolean {
  return isFiniteVerb(token) && isOnlyFinite(token) && token.entry.frequency !== 'rare';
}

/** para comiendo, voy a duermo */
function checkVerbAfterPreposition(token: Token): Finding | undefined {
  const { previous } = token;
  if (previous.tag !== 'preposition' || !PREPOSITIONS.has(previous.word) || /^hac(e|ía)$/.test(token.word)) {
    return undefined;
  }
  return isGerund(token) || isPlainConjugatedVerb(token) ? createInfinitiveFinding(token, previous.word) : undefined;
}

/** Whether verb may end a subordinate clause, so that the main verb follows it: lo que a mí más me gusta es leer. */
function mayEndClause(verb: Token): boolean {
  const opener = findPreviousToken(verb, (token) => isDelimiter(token) || SUBORDINATORS.has(token.word));
  return SUBORDINATORS.has(opener.word);
}

/** Whether que opens a relative clause, and not an obligation: el amigo que tengo que vive allí, los hay que cantan. */
function opensRelativeClause({ previous: verb }: Token): boolean {
  const { word, previous } = verb.previous;
  return verb.word === 'hay' ? ACCUSATIVE_CLITICS.has(word) : word === 'que' && previous.tag === 'noun';
}

/** In a transcript, only a verb that copies the form of the modal is surely in its sentence: quiero voy. */
function mayOpenSentence(verb: Token): boolean {
  const modal = getFiniteReading(verb.previous);
  const copiesModal = verb.entry.verbs.some(({ person, tense }) => person === modal?.person && tense === 'present');
  return !copiesModal || /^(no|sí)$/.test(verb.previous.previous.word);
}

/** puedo hablo, me gusta leyendo, tengo que estudio */
function checkVerbAfterModal(token: Token, { mode }: RuleContext): Finding | undefined {
  const { previous } = token;
  const isObligation =
    previous.word === 'que' && (isFormOf(previous.previous, 'tener') || previous.previous.word === 'hay');
  if (isObligation && isPlainConjugatedVerb(token) && !opensRelativeClause(previous)) {
    return createInfinitiveFinding(token, `${previous.previous.word} que`);
  }

  const isModal = isFiniteVerb(previous) && (isFormOfAny(previous, MODAL_VERBS) || isFormOfAny(previous, LIKING_VERBS));
  if (!isModal) return undefined;

  // When the modal has an object, the gerund says how: lo logré estudiando, aprendo lo que puedo leyendo.
  const hasObject =
    isFormOfAny(previous, MODAL_VERBS) &&
    (previous.previous.tag === 'clitic' || previous.previous.previous.word === 'lo');
  const mayBeMainVerb = mayEndClause(previous) || (mode === 'speech' && mayOpenSentence(token));
  const isWrongForm = isGerund(token) ? !hasObject : isPlainConjugatedVerb(token) && !mayBeMainVerb;
  return isWrongForm ? createInfinitiveFinding(token, previous.word) : undefined;
}

/** voy a compra pan, tengo que estudio la lección. The word is also a noun, but here it has an object. */
function checkHomographAfterAuxiliary(token: Token): Finding | undefined {
  const { entry, previous, next } = token;
  const auxiliary = previous.previous;
  const isObligation =
    previous.word === 'que' &&
    isFormOf(auxiliary, 'tener') &&
    !hasPreviousToken(auxiliary, ({ word }) => /^(más|menos|que)$/.test(word), 4);
  const isFuture =
    previous.word === 'a' &&
    isFormOf(auxiliary, 'ir') &&
    next.tag === 'noun' &&
    !TIME_NOUNS.has(next.word) &&
    token.word !== 'casa';
  const isLiked =
    isFormOfAny(previous, LIKING_VERBS) &&
    auxiliary.tag === 'clitic' &&
    !mayEndClause(previous) &&
    (next.tag === 'noun' || (next.tag === 'determiner' && !/^(al|del)$/.test(next.word)));
  if (!entry.hasCoreVerb || !(isObligation || isFuture || isLiked)) return undefined;
  return createInfinitiveFinding(token, `${auxiliary.word} ${previous.word}`);
}

/** me gusta leer y escribiendo */
function checkCoordinatedGerund(token: Token): Finding | undefined {
  if (!isGerund(token) || !/^[yo]$/.test(token.previous.word) || hasNextToken(token, isFiniteVerb)) return undefined;
  const governor = findPreviousToken(token, (other) => other.tag === 'verb' && !isInfinitive(other));
  const opensList = isFormOfAny(governor, LIKING_VERBS) && isInfinitive(skipAdverbsAfter(governor));
  // A gerund of manner may be joined to another adverbial: me gusta viajar despacio y mirando el paisaje.
  const followsItem =
    ['verb', 'noun', 'punctuation'].includes(token.previous.previous.tag) &&
    !hasPreviousToken(token, ({ word }) => /^(a|en|con|sin)$/.test(word), 4);
  return opensList && followsItem ? createInfinitiveFinding(token, governor.word) : undefined;
}

/** Después comiendo, salgo. A gerund of manner would follow a comma. */
function checkGerundAfterTimeAdverb(token: Token, { mode }: RuleContext): Finding | undefined {
  const { previous } = token;
  if (mode === 'speech' || !/^(antes|después)$/.test(previous.word) || !isGerund(token) || !isSentenceInitial(previous))
    return undefined;
  const finding = createInfinitiveFinding(token, `${previous.word} de`);
  return { ...finding, replacement: `de ${finding.replacement}` };
}

/** quiero que aprender, es necesario que trabajar */
function checkQueBeforeInfinitive(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (
    token.word !== 'que' ||
    !isInfinitive(next) ||
    hasPreviousToken(token, ({ word }) => /^(más|menos|antes)$/.test(word))
  ) {
    return undefined;
  }
  const isImpersonal =
    /^(necesario|importante|difícil|fácil)$/.test(previous.word) && isFormOf(previous.previous, 'ser');
  const hasOwnVerb = findNextToken(next, isFiniteVerb).entry.verbs.some(({ tense }) => tense.endsWith('Subjunctive'));
  if (!(isImpersonal || (isFormOfAny(previous, MODAL_VERBS) && !isFormOf(previous, 'decidir'))) || hasOwnVerb) {
    return undefined;
  }
  return { ...createInfinitiveFinding(next, previous.word), ...deleteToken(token) };
}

/** cenamos juntos y hablar mucho */
function checkCoordinatedInfinitive(token: Token): Finding | undefined {
  const [reading] = token.entry.verbs;
  if (token.previous.word !== 'y' || !isInfinitive(token) || reading?.pronouns.length !== 0) return undefined;
  const verb = findPreviousToken(token, (other) => other.tag === 'verb');
  const isOnlyVerb = !hasPreviousToken(verb, (other) => other.tag === 'verb') && !hasNextToken(token, isFiniteVerb);
  if (!isFiniteVerb(verb) || !isFormOfAny(verb, ACTIVITY_VERBS) || !isOnlyVerb) return undefined;
  if (hasPreviousToken(token, (other) => /^(para|sin|por|de|entre|:)$/.test(other.word) || other.tag === 'unknown')) {
    return undefined;
  }
  return {
    pattern: 'verb.ending',
    first: token,
    replacement: substituteVerb(verb, reading.infinitive),
    reason: {
      en: `it is joined to “${verb.word}”, so it is conjugated in the same way`,
      es: `va unido a “${verb.word}”, así que se conjuga igual`,
      pt: `está ligado a “${verb.word}”, então se conjuga da mesma forma`,
    },
  };
}

/** voy a me ducho, después de se levantó */
function checkPronounAndVerbAfterPreposition(token: Token): Finding | undefined {
  const pronoun = token.previous;
  const { previous } = pronoun;
  const reading = pronoun.tag === 'clitic' && isPlainConjugatedVerb(token) ? getFiniteReading(token) : undefined;
  const isGoverned =
    previous.word === 'sin' ||
    (previous.word === 'de' && /^(antes|después)$/.test(previous.previous.word)) ||
    (previous.word === 'a' && isFormOf(previous.previous, 'ir'));
  if (!reading || !isGoverned) return undefined;
  const replacement = attachPronouns(reading.infinitive, [pronoun.word]);
  return { ...createInfinitiveFinding(token, previous.word), first: pronoun, last: token, replacement };
}

export const infinitiveRules: Rule[] = [
  { check: checkVerbAfterPreposition, tags: ['verb'] },
  { check: checkVerbAfterModal, tags: ['verb'] },
  { check: checkHomographAfterAuxiliary, tags: ['verb', 'noun'] },
  { check: checkCoordinatedGerund, tags: ['verb'] },
  { check: checkGerundAfterTimeAdverb, tags: ['verb'] },
  { check: checkQueBeforeInfinitive, tags: ['conjunction'] },
  { check: checkCoordinatedInfinitive, tags: ['verb'] },
  { check: checkPronounAndVerbAfterPreposition, tags: ['verb'] },
];
