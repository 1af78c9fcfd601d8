import {
  anyOf,
  canBeAdjective,
  canBeCoreVerb,
  findHeadNoun,
  getFeatures,
  isAdjective,
  isAnyOf,
  isDelimiter,
  isDeterminer,
  isFeminine,
  isFollowedBy,
  isIn,
  isListed,
  isName,
  isNoun,
  isPreposition,
  isPronoun,
  isSingular,
  matchAfter,
  noneOf,
  type Token,
} from '../../analysis';
import { ADJECTIVES, CONJUNCTIONS, DETERMINERS, MARKERS, PUNCTUATION } from '../../data/wordClasses';
import { SHORT_FORMS } from '../../lexicon/functionWords';
import { inflectNominal } from '../../lexicon/inflection';
import { SUBJECT_PRONOUNS } from '../../lexicon/pronouns';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

function takesShortForm(token: Token): boolean {
  const { word, previous } = token;
  const head = findHeadNoun(token);
  if (!head || head === token || !isListed(head) || canBeAdjective(head) || !isSingular(head)) return false;
  const isInterjection = word === 'bueno' && isDelimiter(previous);
  return (word === 'grande' || !isFeminine(head)) && !isInterjection && !isIn(previous, MARKERS.beforeFullForm);
}

function findShortForm(token: Token): string | undefined {
  const { word, previous, next } = token;
  switch (word) {
    case 'tanto':
      return isFollowedBy(token, isAdjective, 'como', noneOf(isAdjective)) ? 'tan' : undefined;
    case 'veintiuno':
      return isNoun(next) && getFeatures(next).gender === 'masculine' ? 'veintiún' : undefined;
    case 'ciento':
      return isAnyOf(next, isNoun, 'mil') && previous.word !== 'por' ? 'cien' : undefined;
    case 'cualquiera':
      return isNoun(next) && !isNoun(previous) && !canBeCoreVerb(next) ? 'cualquier' : undefined;
    default:
      return SHORT_FORMS.has(word) && takesShortForm(token) ? SHORT_FORMS.get(word) : undefined;
  }
}

/** Some modifiers lose their ending before a noun: un bueno amigo, ciento personas. */
function checkFullFormBeforeNoun(token: Token): Finding | undefined {
  return createFinding('shortForm', replaceToken(token, findShortForm(token)), { nextWord: token.next });
}

/** An adjective keeps its full form when no noun follows: el libro es buen. */
function checkShortFormWithoutNoun(token: Token): Finding | undefined {
  const { word, entry, previous, next } = token;
  if (!isIn(token, ADJECTIVES.shortened) || isName(token) || isDelimiter(previous)) return undefined;
  // An ordinal before a comma may open a list: primer, segundo y tercer curso.
  const endsPhrase =
    next.word === ','
      ? !word.endsWith('er')
      : isAnyOf(next, PUNCTUATION.terminal, isPreposition, CONJUNCTIONS.contrastOrCause);
  return endsPhrase ? createFinding('fullForm', replaceToken(token, entry.adjective?.lemma)) : undefined;
}

/** A partitive pronoun has the full form: un de mis libros, ningún de ellos. */
function checkShortFormBeforeDe(token: Token): Finding | undefined {
  const { determiner } = token.entry;
  if (!determiner || !isIn(token, DETERMINERS.shortened)) return undefined;
  const [, group] = matchAfter(token, 'de', anyOf(isDeterminer, isPronoun));
  if (!group) return undefined;
  const features = SUBJECT_PRONOUNS.get(group.word) ?? getFeatures(findHeadNoun(group) ?? group);
  const gender = features.gender ?? getFeatures(group).gender;
  return createFinding('fullForm', replaceToken(token, inflectNominal(determiner, { gender })));
}

export const apocopeRules: Rule[] = [
  { check: checkFullFormBeforeNoun, tags: ['determiner', 'adjective', 'numeral', 'pronoun', 'adverb'] },
  { check: checkShortFormBeforeDe, tags: ['determiner'] },
  { check: checkShortFormWithoutNoun, tags: ['adjective', 'noun'] },
];
