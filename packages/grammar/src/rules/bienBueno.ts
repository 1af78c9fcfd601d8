import { findPhraseEndingAt, getPhraseFeatures } from '../analysis/nounPhrases';
import { findController } from '../analysis/predicates';
import { hasHumanSubject } from '../analysis/subjects';
import { isClauseBoundary, skipAdverbsBefore, type Token } from '../analysis/token';
import { isUnambiguousSer } from '../analysis/verbs';
import { inflectNominal } from '../lexicon/inflection';
import { createWordMap } from '../text/wordLists';
import type { Finding, Rule, RuleContext } from './rule';

const ADJECTIVES_BY_ADVERB = createWordMap('bien:bueno mal:malo');

/** es muy bien, soy bien en química, es un libro muy mal */
function checkAdverbForAdjective(token: Token, { lexicon }: RuleContext): Finding | undefined {
  const { previous, next } = token;
  const lemma = ADJECTIVES_BY_ADVERB.get(token.word);
  const adjective = lemma && lexicon.getEntry(lemma).adjective;
  const endsClause = isClauseBoundary(next);
  if (!adjective || !(endsClause || next.word === 'en' || next.word === 'para')) return undefined;

  const phrase = findPhraseEndingAt(skipAdverbsBefore(token));
  const verb = skipAdverbsBefore(phrase?.first ?? token);
  // In "es bien" and "soy muy mal" the wrong word is more likely the verb.
  const mayBeState = !phrase && endsClause && (hasHumanSubject(verb) || (token.word === 'bien' && previous === verb));
  if (!isUnambiguousSer(verb) || mayBeState || (phrase && previous.word !== 'muy')) return undefined;
  return {
    pattern: 'word_choice',
    first: token,
    replacement: inflectNominal(adjective, (phrase ? getPhraseFeatures(phrase.head) : findController(verb)) ?? {}),
    reason: {
      en: `“${token.word}” says how something is done, and a quality after “${verb.word}” needs an adjective`,
      es: `“${token.word}” dice cómo se hace algo, y una cualidad con “${verb.word}” pide un adjetivo`,
      pt: `“${token.word}” diz como algo é feito, e uma qualidade com “${verb.word}” pede um adjetivo`,
    },
  };
}

export const bienBuenoRules: Rule[] = [{ check: checkAdverbForAdjective, tags: ['adverb'] }];
