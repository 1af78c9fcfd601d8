import {
  ANY_TOKEN,
  anyOf,
  BOUNDARY,
  canBeAdjectiveOf,
  findHeadNoun,
  findNextClauseVerb,
  findPhraseEndingAt,
  findPreposition,
  getLemma,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isClauseBoundary,
  isClitic,
  isDeterminer,
  isFiniteVerb,
  isFirstToken,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isInflectionOf,
  isName,
  isNumeral,
  isPersonNoun,
  isPrecededBy,
  isPreposition,
  isPronoun,
  isReflexive,
  isVerb,
  matchPhrase,
  skipBackward,
  type Token,
} from '../../analysis';
import { readTable } from '../../data/tables';
import {
  ADJECTIVES,
  DETERMINERS,
  MARKERS,
  NOUNS,
  PHRASES,
  PREPOSITIONS,
  PRONOUNS,
  VERBS,
} from '../../data/wordClasses';
import { PRONOMINAL_PREPOSITIONS, removeContractedArticle } from '../../lexicon/functionWords';
import { replacePreposition, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

const WRONG_PREPOSITIONS = readTable('tables/wrong-prepositions.tsv', ['verb', 'wrong', 'correct']);

function opensTransport(preposition: Token): boolean {
  const noun = preposition.next;
  const isReduplicated = isFollowedBy(noun, ANY_TOKEN, noun.word);
  return preposition.word === 'de' && isIn(noun, NOUNS.transport) && !isReduplicated;
}

function opensPlace({ next }: Token): boolean {
  const noun = findHeadNoun(next) ?? BOUNDARY;
  return isAnyOf(next, 'casa', NOUNS.placeName) || (isIn(noun, NOUNS.place) && !isAnyOf(noun, NOUNS.route, 'futuro'));
}

/** Ir also means "to fare" (¿qué tal va en la escuela?), and shares its preterite with ser. */
function meansMotion(verb: Token): boolean {
  if (!isFormOf(verb, 'ir')) return isFormOf(verb, 'llegar');
  return !isFormOf(verb, 'ser') && !isAnyOf(verb.previous, isClitic, 'cómo', 'tal');
}

/** A means of transport and a location take "en", and a destination takes "a". */
function findPlacePreposition(verb: Token, preposition: Token): string | undefined {
  if (isIn(verb, VERBS.travel) && opensTransport(preposition)) return 'en';
  const isStationary = isFormOf(verb, 'estar') || (isFormOf(verb, 'vivir') && isFiniteVerb(verb));
  if (preposition.word === 'a' && isStationary && opensPlace(preposition)) return 'en';
  return preposition.word === 'en' && meansMotion(verb) && opensPlace(preposition) ? 'a' : undefined;
}

function precedesPersonNoun({ next }: Token): boolean {
  return isPersonNoun(findHeadNoun(next) ?? BOUNDARY);
}

function findObjectPreposition(verb: Token, preposition: Token): string | undefined {
  const infinitive = getLemma(verb);
  const word = removeContractedArticle(preposition.word);
  const row = WRONG_PREPOSITIONS.find((candidate) => candidate.verb === infinitive && candidate.wrong === word);
  // The complement may follow an adverbial: depende en exceso del coche.
  if (!row || isFollowedBy(preposition, ANY_TOKEN, (token) => removeContractedArticle(token.word) === row.correct))
    return undefined;

  const precedesIndividual = isAnyOf(preposition.next, isName, isPronoun);
  // Without its pronoun, "casar a" means to perform the marriage.
  if (infinitive === 'casar' && !(isReflexive(verb) && (precedesIndividual || precedesPersonNoun(preposition))))
    return undefined;
  // "Pensar de" asks for an opinion.
  const mayAskOpinion =
    hasPreviousToken(verb, MARKERS.opinionObject) ||
    !(precedesIndividual || isIn(preposition.next, DETERMINERS.possessive));
  return infinitive === 'pensar' && mayAskOpinion ? undefined : row.correct;
}

/** A verb selects the preposition of its complement: depende en, soñé de, voy de tren, llegué en casa. */
function checkVerbPreposition(token: Token, { mode }: RuleContext): Finding | undefined {
  if (!isAnyOf(token, isPreposition, DETERMINERS.contracted)) return undefined;
  const verb = skipBackward(token, 'mucho');
  if (!isVerb(verb) || isIn(token.next, MARKERS.adverbialAfterPreposition)) return undefined;
  const preposition = findPlacePreposition(verb, token) ?? findObjectPreposition(verb, token);
  // In a transcript, the phrase may open the next sentence: depende, en verano salgo más.
  if (!preposition || (mode === 'speech' && isFirstToken(verb) && findNextClauseVerb(token))) return undefined;
  const infinitive = isFormOf(verb, 'ir') ? 'ir' : getLemma(verb);
  const governor = PRONOMINAL_PREPOSITIONS.has(infinitive) ? `${infinitive}se` : infinitive;
  return createFinding('government', replacePreposition(token, preposition), { governor, preposition });
}

/** A means of transport takes "en" after a destination too: voy al trabajo de bicicleta. */
function checkTransportAfterDestination(token: Token): Finding | undefined {
  if (!opensTransport(token) || isFollowedBy(token, NOUNS.transport, isAdjective)) return undefined;
  const destination = isAnyOf(token.previous, isName, NOUNS.commuteDestination) && findPhraseEndingAt(token.previous);
  const preposition = destination && findPreposition(destination);
  if (!preposition || !isIn(preposition, PREPOSITIONS.formsOfA) || !isPrecededBy(preposition, 'ir')) return undefined;
  return createFinding('government', replaceToken(token, 'en'), { governor: 'ir', preposition: 'en' });
}

function findReplacementForA(preposition: Token): string | undefined {
  const { previous: governor, next } = preposition;
  const verb = skipBackward(governor, isAdverb);
  if (isAdjective(governor) && getLemma(governor) === 'casado')
    return precedesPersonNoun(preposition) ? 'con' : undefined;
  if (isInfinitive(next) && !matchPhrase(next, PHRASES.setInfinitive)) {
    const isWeariness = isIn(governor, ADJECTIVES.weary) && isFormOf(verb, 'estar');
    return isWeariness || isIn(governor, MARKERS.takingDeInfinitive) ? 'de' : undefined;
  }
  const isEvaluation =
    isFormOf(verb, 'ser') &&
    (canBeAdjectiveOf(governor, ADJECTIVES.evaluative) || isInflectionOf(governor, 'especial'));
  return isEvaluation && isFollowedBy(preposition, anyOf(PRONOUNS.stressedOnly, 'nosotros'), isClauseBoundary)
    ? 'para'
    : undefined;
}

function findNominalPreposition(preposition: Token): string | undefined {
  const { word, previous: governor, next } = preposition;
  if (word === 'a') return findReplacementForA(preposition);
  if (word === 'con' && isAdjective(governor) && isIn(governor, ADJECTIVES.takingDe))
    return isNumeral(next) ? undefined : 'de';
  if (!isDeterminer(next)) return undefined;
  if (word === 'de' && getLemma(governor) === 'interesado' && isFormOf(skipBackward(governor, isAdverb), 'estar'))
    return 'en';
  return word === 'para' && isIn(governor, NOUNS.takingPor) && hasPreviousToken(governor, 'tener', 3)
    ? 'por'
    : undefined;
}

/** An adjective or a noun selects the preposition of its complement: enamorado con ella, la oportunidad a viajar. */
function checkNominalPreposition(token: Token): Finding | undefined {
  const preposition = findNominalPreposition(token);
  if (!preposition) return undefined;
  return createFinding('government', replacePreposition(token, preposition), { governor: token.previous, preposition });
}

export const prepositionRules: Rule[] = [
  { check: checkVerbPreposition, tags: ['preposition', 'determiner'] },
  { check: checkTransportAfterDestination, tags: ['preposition'] },
  { check: checkNominalPreposition, tags: ['preposition'] },
];
