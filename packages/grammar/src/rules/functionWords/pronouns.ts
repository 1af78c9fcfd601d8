import {
  anyOf,
  canBeAdjective,
  canBeCoreVerb,
  canBeFormOf,
  canBeNoun,
  canBePreposition,
  canBeThirdPerson,
  canBeVerb,
  hasPerson,
  isAnyOf,
  isClauseBoundary,
  isClitic,
  isFollowedBy,
  isGerund,
  isIn,
  isInfinitive,
  isInvariable,
  isListed,
  isListedNoun,
  isName,
  isNoun,
  isOnlyFinite,
  isPlural,
  isPreposition,
  isSerOrEstar,
  matchAfter,
  noneOf,
  type Token,
} from '../../analysis';
import { ADJECTIVES, DETERMINERS, NOUNS, PREPOSITIONS, PRONOUNS, PUNCTUATION, VERBS } from '../../data/wordClasses';
import { findSpecialForms } from '../../lexicon/pronouns';
import { replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** "Le" and "les" become "se" before a direct object pronoun: le lo di. */
function checkDativeBeforeAccusative(dative: Token): Finding | undefined {
  const accusative = dative.next;
  const isPair =
    isIn(dative, PRONOUNS.thirdPersonDative) && isClitic(accusative) && isIn(accusative, PRONOUNS.accusative);
  return isPair ? createFinding('dativeBecomesSe', replaceToken(dative, 'se'), { dative, accusative }) : undefined;
}

/** A subject or a clitic after a preposition may belong to a later verb or a coordination: para yo salir. */
function mayOpenPhrase(pronoun: Token): boolean {
  if (isIn(pronoun, PRONOUNS.stressedOnly)) return false;
  return isClitic(pronoun)
    ? !isAnyOf(pronoun.next, isClauseBoundary, VERBS.serThirdSingular, isPreposition)
    : isAnyOf(pronoun.next, isInfinitive, 'y');
}

/** After a preposition, the first and second person singular have special forms: para yo, con mí. */
function checkPronounAfterPreposition(pronoun: Token): Finding | undefined {
  const { word, previous: preposition } = pronoun;
  const forms = isIn(preposition, PREPOSITIONS.takingStressedPronoun) ? findSpecialForms(word) : undefined;
  const isFormOfAddress = word === 'tú' && isAnyOf(preposition, 'de', 'a');
  if (!forms || isName(pronoun) || isFormOfAddress || mayOpenPhrase(pronoun)) return undefined;
  const edit =
    preposition.word === 'con'
      ? replaceTokens(preposition, pronoun, forms.comitative)
      : replaceToken(pronoun, forms.stressed);
  return edit.replacement === word ? undefined : createFinding('pronounAfterPreposition', edit, { preposition });
}

/** A term of comparison is a subject pronoun: más alto que mí, como ti. */
function checkPronounAfterConjunction(pronoun: Token): Finding | undefined {
  const { word, previous: conjunction, next } = pronoun;
  const isStressed =
    isIn(pronoun, PRONOUNS.stressedOnly) || (word === 'mi' && isAnyOf(next, PUNCTUATION.terminal, ','));
  if (!isStressed || !isAnyOf(conjunction, 'que', 'como')) return undefined;
  return createFinding('pronounAfterConjunction', replaceToken(pronoun, word === 'ti' ? 'tú' : 'yo'), { conjunction });
}

/** A noun takes the possessive "mi", and not the pronoun "me": me hermano. */
function checkMeBeforeNoun(token: Token): Finding | undefined {
  const { word, next } = token;
  if (word !== 'me' || !isListed(next) || isAnyOf(next, isInvariable, canBeVerb, isName)) return undefined;
  const precedesNoun = canBeNoun(next) || isFollowedBy(token, canBeAdjective, canBeNoun);
  return precedesNoun ? createFinding('miOrMe', replaceToken(token, 'mi')) : undefined;
}

/** A verb takes the pronoun "me", and not the possessive "mi": mi gusta. Before a copula, a noun is missing instead. */
function checkMiBeforeVerb(token: Token): Finding | undefined {
  const { previous, next: verb } = token;
  if (!isAnyOf(token, 'mi', 'mí') || !isOnlyFinite(verb) || !canBeCoreVerb(verb)) return undefined;
  const isCopula = canBeThirdPerson(verb) && (canBeFormOf(verb, 'ser') || canBeFormOf(verb, 'estar'));
  // With a verb on either side, the word is a noun that the lexicon lacks: es mi cumple.
  const isNounPosition = [previous, verb.next].some(isOnlyFinite);
  if (canBePreposition(previous) || isCopula || isNounPosition) return undefined;
  return createFinding('miOrMe', replaceToken(token, 'me'));
}

/** The subject of a verb in the first person plural is "nosotros": nuestros fuimos al cine. */
function checkNuestrosForNosotros(possessive: Token): Finding | undefined {
  const { word, previous, next: verb } = possessive;
  if (!isAnyOf(possessive, 'nuestros', 'nuestras') || isIn(previous, DETERMINERS.definitePlural)) return undefined;
  if (!isOnlyFinite(verb) || !hasPerson(verb, '1p')) return undefined;
  return createFinding('nosotros', replaceToken(possessive, word.replace('nuestr', 'nosotr')), { possessive, verb });
}

/** An owner is a possessive, and not the personal pronoun that English "her" suggests: ella madre es alta. */
function checkPronounForPossessive(pronoun: Token, { mode }: RuleContext): Finding | undefined {
  if (mode === 'speech' || !isAnyOf(pronoun, 'ella', 'ellos', 'ellas') || !isClauseBoundary(pronoun.previous))
    return undefined;
  const [noun] = matchAfter(
    pronoun,
    isListedNoun,
    anyOf(isSerOrEstar, ADJECTIVES.favorite),
    noneOf(isClauseBoundary, isGerund),
  );
  if (!noun || !isNoun(noun) || isAnyOf(noun, NOUNS.time, canBeAdjective)) return undefined;
  return createFinding('possessiveForOwner', replaceToken(pronoun, isPlural(noun) ? 'sus' : 'su'), { pronoun, noun });
}

/** These run before tagging, which the wrong word would mislead. */
export const pronounSpellingRules: Rule[] = [
  { check: checkMeBeforeNoun, tags: ['unknown'] },
  { check: checkMiBeforeVerb, tags: ['unknown'] },
  { check: checkNuestrosForNosotros },
];

export const pronounRules: Rule[] = [
  { check: checkDativeBeforeAccusative, tags: ['clitic'] },
  { check: checkPronounAfterPreposition, tags: ['clitic', 'determiner', 'pronoun'] },
  { check: checkPronounAfterConjunction, tags: ['pronoun', 'determiner'] },
  { check: checkPronounForPossessive, tags: ['pronoun'] },
];
