import { findGlosses } from '@coach/content';
import { analyzeVerbForm } from '@coach/spanish';

const createWordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

const FILLERS = createWordSet('eh ehm em mm mmm ah um uh');

/** Words that need something after them. */
const CONTINUATION_WORDS = createWordSet(
  `a al ante con contra de del desde durante en entre hacia hasta para por según sin sobre tras
  el la los las lo un una unos unas mi mis tu tus su sus nuestro nuestra nuestros nuestras
  este esta estos estas ese esa esos esas aquel aquella cada otro otra otros otras algún algunos algunas ningún
  mucha muchos muchas varios varias cualquier buen gran primer tercer
  y e o u ni pero sino porque que si aunque como cuando donde mientras pues entonces además luego
  me te se nos os le les muy tan casi yo he has ha hemos habéis han hay`,
);

/** Verbs that need a complement, unless an object pronoun has supplied it. */
const CONTINUATION_VERBS = createWordSet(
  `ser estar haber tener ir querer poder deber soler necesitar preferir hacer gustar encantar interesar parecer
  creer pensar decir llamar vivir jugar ver comprar visitar llevar buscar tomar dar poner pedir empezar acabar
  intentar esperar decidir pasar usar tocar encontrar conocer traer`,
);

const CONTINUATION_PHRASE_PATTERN =
  /(^| )(por ejemplo|por eso|sin embargo|o sea|es decir|en mi opinión|a veces|un poco|sobre todo|la verdad)$|^(bueno|a ver|ayer|hoy|normalmente|después|primero)$/;
const OBJECT_PRONOUNS = createWordSet('lo la los las');
/** These end a sentence only when what precedes them could. */
const MODIFIERS = createWordSet('no más menos también bastante demasiado después siempre ya todavía');
const SUBORDINATORS = createWordSet('cuando si aunque mientras');
const SENTENCE_OPENERS = createWordSet(
  'mi mis el la los las este esta ayer anoche hoy mañana todos cada después antes por durante',
);

function listWords(transcript: string): string[] {
  return transcript.split(' ').filter(Boolean);
}

/** False for silence, and for hesitation sounds alone. */
export function hasWords(transcript: string): boolean {
  return listWords(transcript).some((word) => !FILLERS.has(word));
}

function isVerb(word: string): boolean {
  return findGlosses(word)[0]?.entry.partOfSpeech === 'verb';
}

/** A verb still needs its object or complement, unless a pronoun or a negation before it makes it a whole answer. */
function endsInOpenVerb(lastWord: string, previousWord: string): boolean {
  if (OBJECT_PRONOUNS.has(previousWord)) return false;
  const readings = analyzeVerbForm(lastWord).filter(({ isExact }) => isExact);
  if (readings.some(({ infinitive }) => CONTINUATION_VERBS.has(infinitive))) return true;
  return previousWord !== 'no' && isVerb(lastWord) && readings.some(({ tense }) => tense !== 'infinitive');
}

/** A subject or time phrase with no verb yet, or a subordinate clause with no main clause. */
function lacksMainClause(words: string[]): boolean {
  const [firstWord = ''] = words;
  const countVerbs = (): number =>
    words.filter(
      (word) => !CONTINUATION_WORDS.has(word) && analyzeVerbForm(word).some(({ isExact, person }) => isExact && person),
    ).length;
  if (SUBORDINATORS.has(firstWord)) return countVerbs() < 2;
  return SENTENCE_OPENERS.has(firstWord) && words.at(-1) !== 'favor' && countVerbs() === 0;
}

/** Whether a lower-case transcript stops where a sentence cannot, so that the learner is thinking and not finished. */
export function isUnfinished(transcript: string): boolean {
  const words = listWords(transcript);
  const [lastWord = '', previousWord = ''] = words.toReversed();
  if (FILLERS.has(lastWord) || CONTINUATION_WORDS.has(lastWord) || CONTINUATION_PHRASE_PATTERN.test(transcript))
    return true;
  if (MODIFIERS.has(lastWord)) return previousWord !== '' && isUnfinished(words.slice(0, -1).join(' '));
  if (findGlosses(lastWord)[0]?.entry.partOfSpeech === 'number') return previousWord !== '' && previousWord !== 'las';
  return endsInOpenVerb(lastWord, previousWord) || lacksMainClause(words);
}
