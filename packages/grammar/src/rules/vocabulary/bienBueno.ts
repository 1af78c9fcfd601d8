import {
  canBeAdjective,
  findController,
  findPhraseEndingAt,
  getPhraseFeatures,
  hasHumanSubject,
  isAdverb,
  isAnyOf,
  isClauseBoundary,
  isFormOf,
  isIn,
  isListed,
  isUnambiguousSer,
  listTokens,
  skipBackward,
  substituteVerb,
  type Token,
} from '../../analysis';
import { ADVERBS, DETERMINERS, VERBS } from '../../data/wordClasses';
import { SHORT_FORMS } from '../../lexicon/functionWords';
import { inflectNominal } from '../../lexicon/inflection';
import { getInlineText, replaceToken, replaceTokens, type Edit } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** With no noun to describe, the wrong word may be either the verb or the adverb: es muy bien. */
function offerEitherCopula(verb: Token, adverb: Token, adjectiveForm: string): Edit {
  const modifiers = listTokens(verb, adverb).slice(1, -1).map(getInlineText);
  const quality = [verb.word, ...modifiers, adjectiveForm].join(' ');
  const state = [substituteVerb(verb, 'estar'), ...modifiers, adverb.word].join(' ');
  return replaceTokens(verb, adverb, quality, [state]);
}

/** Ser takes the adjectives "bueno" and "malo", and not their adverbs: soy bien en química, es un libro muy mal. */
function checkAdverbForAdjective(adverb: Token, { lexicon }: RuleContext): Finding | undefined {
  const { word, previous, next } = adverb;
  if (!isIn(adverb, ADVERBS.evaluative) || !isAnyOf(next, isClauseBoundary, 'en', 'para', 'por')) return undefined;
  const phrase = findPhraseEndingAt(skipBackward(adverb, isAdverb));
  const verb = skipBackward(phrase?.firstToken ?? adverb, isAdverb);
  if (!isUnambiguousSer(verb) || previous.word === 'más') return undefined;

  // In "es bien" and "soy muy mal" the wrong word is more likely the verb.
  const mayBeState = isClauseBoundary(next) && (hasHumanSubject(verb) || (word === 'bien' && previous === verb));
  const { adjective } = lexicon.getEntry(word === 'bien' ? 'bueno' : 'malo');
  if (!adjective || (phrase ? previous.word !== 'muy' : mayBeState)) return undefined;
  const form = inflectNominal(adjective, phrase ? getPhraseFeatures(phrase.head) : (findController(verb) ?? {}));
  const edit = phrase || next.word === 'en' ? replaceToken(adverb, form) : offerEitherCopula(verb, adverb, form);
  return createFinding('adverbForAdjective', edit, { adverb, verb });
}

/** A verb takes the adverb "bien", and not its adjective: canta muy bueno. */
function checkAdjectiveForAdverb(adjective: Token): Finding | undefined {
  if (adjective.word !== 'bueno' || !isClauseBoundary(adjective.next) || adjective.next.word === ',') return undefined;
  const verb = skipBackward(adjective, ADVERBS.degree);
  return isIn(verb, VERBS.withManner)
    ? createFinding('adjectiveForAdverb', replaceToken(adjective, 'bien'), { verb })
    : undefined;
}

/** A noun takes the adjective "bueno", and not its adverb: un bien amigo, hace bien tiempo. */
function checkAdverbBeforeNoun(token: Token, { lexicon }: RuleContext): Finding | undefined {
  const { noun } = token.next.entry;
  if (token.word !== 'bien' || !noun || !isListed(token.next) || (canBeAdjective(token.next) && !noun.isPerson))
    return undefined;
  const opener = skipBackward(token, 'muy');
  if (!isIn(opener, DETERMINERS.indefinite) && !(isFormOf(opener, 'hacer') && noun.lemma === 'tiempo'))
    return undefined;
  const { adjective } = lexicon.getEntry('bueno');
  const form = adjective && inflectNominal(adjective, noun);
  return createFinding('adverbBeforeNoun', replaceToken(token, form && (SHORT_FORMS.get(form) ?? form)), {
    noun: token.next,
  });
}

export const bienBuenoRules: Rule[] = [
  { check: checkAdverbForAdjective, tags: ['adverb'] },
  { check: checkAdjectiveForAdverb, tags: ['adjective'] },
  { check: checkAdverbBeforeNoun, tags: ['adverb', 'noun'] },
];
