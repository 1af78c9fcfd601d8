import { isDeterminer, isIn, isVerb, matchAfter, noneOf, type Token } from '../../analysis';
import { NOUNS } from '../../data/wordClasses';
import { CONTRACTIONS } from '../../lexicon/functionWords';
import { replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** "A" and "de" contract with the article "el", unless it is part of a name: a el parque, but de El Salvador. */
function checkContraction(preposition: Token, { mode }: RuleContext): Finding | undefined {
  const [article] = matchAfter(preposition, 'el', noneOf(isVerb));
  if (!article || !isDeterminer(article) || (mode === 'speech' && isIn(article.next, NOUNS.placeWithArticle)))
    return undefined;
  const edit = replaceTokens(preposition, article, CONTRACTIONS.get(preposition.word));
  return createFinding('contraction', edit, { preposition });
}

export const contractionRules: Rule[] = [{ check: checkContraction, tags: ['preposition'] }];
