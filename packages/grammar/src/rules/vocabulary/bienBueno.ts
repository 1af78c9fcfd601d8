import {
  findController,
  findPhraseEndingAt,
  getPhraseFeatures,
  hasHumanSubject,
  isAdverb,
  isAnyOf,
  isClauseBoundary,
  isIn,
  isUnambiguousSer,
  skipBackward,
  type Token,
} from '../../analysis';
import { ADVERBS } from '../../data/wordClasses';
import { inflectNominal } from '../../lexicon/inflection';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** Ser takes the adjectives "bueno" and "malo", and not their adverbs: soy bien en química, es un libro muy mal. */
function checkAdverbForAdjective(adverb: Token, { lexicon }: RuleContext): Finding | undefined {
  const { word, previous, next } = adverb;
  if (!isIn(adverb, ADVERBS.evaluative) || !isAnyOf(next, isClauseBoundary, 'en', 'para')) return undefined;
  const phrase = findPhraseEndingAt(skipBackward(adverb, isAdverb));
  const verb = skipBackward(phrase?.firstToken ?? adverb, isAdverb);
  if (!isUnambiguousSer(verb)) return undefined;

  // In "es bien" and "soy muy mal" the wrong word is more likely the verb.
  const mayBeState = isClauseBoundary(next) && (hasHumanSubject(verb) || (word === 'bien' && previous === verb));
  if (phrase ? previous.word !== 'muy' : mayBeState) return undefined;
  const { adjective } = lexicon.getEntry(word === 'bien' ? 'bueno' : 'malo');
  const features = phrase ? getPhraseFeatures(phrase.head) : (findController(verb) ?? {});
  const edit = replaceToken(adverb, adjective && inflectNominal(adjective, features));
  return createFinding('adverbForAdjective', edit, { adverb, verb });
}

export const bienBuenoRules: Rule[] = [{ check: checkAdverbForAdjective, tags: ['adverb'] }];
