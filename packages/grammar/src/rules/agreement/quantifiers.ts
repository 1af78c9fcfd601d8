import {
  ANY_TOKEN,
  BOUNDARY,
  canBeAdjective,
  findHeadNoun,
  findNextClauseVerb,
  getFeatures,
  getLemma,
  getPerson,
  hasPreviousToken,
  isAnyOf,
  isBoundary,
  isClauseBoundary,
  isClitic,
  isConjunction,
  isDelimiter,
  isFeminine,
  isIn,
  isInflectionOf,
  isNoun,
  isNumeral,
  isPlural,
  isPrecededBy,
  isSingular,
  isVerb,
  listAttachedPronouns,
  matchAfter,
  type Token,
} from '../../analysis';
import { readMap } from '../../data/tables';
import { DETERMINERS, NOUNS, VERBS } from '../../data/wordClasses';
import { inflectNominal } from '../../lexicon/inflection';
import { replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { requireFeminine } from './findings';

const INVARIABLE_FORMS = readMap('tables/invariable-quantifiers.tsv', 'falsePlural', 'word');
const TENS_SUFFIX = /[ei]nta$/;

/** Numerals and "cada" have no plural: cuatros clases. Runs before tagging, since these plurals are also nouns. */
function checkInvariableQuantifier(token: Token): Finding | undefined {
  const noun = token.next;
  if (noun.entry.noun?.number !== 'plural' || canBeAdjective(noun)) return undefined;
  return createFinding('invariableQuantifier', replaceToken(token, INVARIABLE_FORMS.get(token.word)), { noun });
}

/** A numeral that ends in "uno" agrees in gender: veintiún primas, treinta y uno páginas. */
function checkNumberEndingInUno(numeral: Token): Finding | undefined {
  const noun = numeral.next;
  if (!isNoun(noun) || !isFeminine(noun) || !isPlural(noun) || NOUNS.stressedA.has(getLemma(noun))) return undefined;
  if (isIn(numeral, DETERMINERS.masculineTwentyOne)) return requireFeminine(numeral, 'veintiuna', noun);
  const followsTens = isPrecededBy(numeral, (tens) => isNumeral(tens) && TENS_SUFFIX.test(tens.word), 'y');
  return followsTens && isIn(numeral, DETERMINERS.masculineOne) ? requireFeminine(numeral, 'una', noun) : undefined;
}

function hasPluralObjectPronoun(verb: Token): boolean {
  const hasAttachedPlural = listAttachedPronouns(verb).some((pronoun) => DETERMINERS.definitePlural.has(pronoun));
  return (
    hasAttachedPlural ||
    hasPreviousToken(verb, (token) => isClitic(token) && isIn(token, DETERMINERS.definitePlural), 3)
  );
}

/** Whether a form of "todo" can only be the start of the phrase that head ends. */
function opensPhrase(quantifier: Token, head: Token): boolean {
  const { previous } = quantifier;
  const laterVerb = findNextClauseVerb(head);
  // The singular may mean "everything": me gusta todo de las fiestas.
  if (!isIn(quantifier, DETERMINERS.allPlural))
    return isAnyOf(previous, isBoundary, isConjunction) && getPerson(laterVerb ?? BOUNDARY) === '3p';
  if (isVerb(previous)) return isIn(previous, VERBS.transitiveWithoutDe) && !hasPluralObjectPronoun(previous);
  return isAnyOf(previous, 'en', 'durante') || (isClauseBoundary(previous) && laterVerb !== undefined);
}

function findQuantifiedNoun(quantifier: Token, firstToken: Token): Token | undefined {
  if (isInflectionOf(quantifier, 'mucho')) {
    // It may stand for an earlier noun: hay fotos de paisajes y muchas de personas.
    const hasAntecedent = hasPreviousToken(quantifier, (token) => isNoun(token) && !isSingular(token));
    return isPlural(quantifier) && isIn(firstToken, NOUNS.countedPlural) && !hasAntecedent ? firstToken : undefined;
  }
  const isDefinitePlural = isIn(firstToken, DETERMINERS.specific) && isPlural(firstToken);
  const head = isInflectionOf(quantifier, 'todo') && isDefinitePlural ? findHeadNoun(firstToken) : undefined;
  return head && opensPhrase(quantifier, head) ? head : undefined;
}

/** "Todos" and "muchos" join their noun with no "de": todos de mis amigos, muchas de personas. */
function checkDeAfterQuantifier(quantifier: Token): Finding | undefined {
  const { determiner } = quantifier.entry;
  const [preposition, firstToken] = matchAfter(quantifier, 'de', ANY_TOKEN);
  const noun = firstToken && findQuantifiedNoun(quantifier, firstToken);
  if (!preposition || !noun || !determiner) return undefined;
  const form = inflectNominal(determiner, { gender: getFeatures(noun).gender, number: 'plural' });
  return createFinding('deAfterQuantifier', replaceTokens(quantifier, preposition, form), { noun });
}

/** A partitive "mucho" agrees with "gente": mucho de la gente lo sabe. */
function checkMuchoBeforeGente(token: Token): Finding | undefined {
  if (token.word !== 'mucho' || !isDelimiter(token.previous)) return undefined;
  const [, , noun] = matchAfter(token, 'de', ANY_TOKEN, 'gente');
  return noun && requireFeminine(token, 'mucha', noun);
}

export const quantifierSpellingRules: Rule[] = [{ check: checkInvariableQuantifier }];

export const quantifierRules: Rule[] = [
  { check: checkNumberEndingInUno, tags: ['numeral', 'determiner'] },
  { check: checkDeAfterQuantifier, tags: ['pronoun'] },
  { check: checkMuchoBeforeGente, tags: ['adverb'] },
];
