import {
  analyzeSubject,
  canBeCoreVerb,
  canBeNoun,
  endsPhraseOf,
  findOutermostPhrase,
  findPhraseEndingAt,
  findPreverbalToken,
  findPreviousClauseVerb,
  findSubordinator,
  getLemma,
  getPerson,
  hasPreviousToken,
  isAnyOf,
  isClitic,
  isFiniteVerb,
  isFormOf,
  isIn,
  isMentionedForm,
  isName,
  isUnambiguousFiniteVerb,
  isUnambiguousSer,
  substituteVerb,
  type Token,
} from '../../analysis';
import { DETERMINERS, PHRASES, PRONOUNS, VERBS } from '../../data/wordClasses';
import { DATIVES_BY_PERSON } from '../../lexicon/pronouns';
import { appendWord, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

function isMainVerb(token: Token): boolean {
  return isFiniteVerb(token) && !isIn(token, VERBS.elapsedTime) && !findSubordinator(token);
}

function hasOwnObject(verb: Token): boolean {
  return (
    isClitic(verb.previous) ||
    isAnyOf(verb.next, PRONOUNS.interrogative, PRONOUNS.unaccentedInterrogative, DETERMINERS.contracted)
  );
}

/** A verb of belief needs "que" before its clause: pensé ella era mayor. A transcript hides where a sentence ends. */
function checkMissingQue(secondVerb: Token, { mode }: RuleContext): Finding | undefined {
  if (mode === 'speech' || !isUnambiguousFiniteVerb(secondVerb) || !hasPreviousToken(secondVerb, VERBS.belief, 6))
    return undefined;
  const preverbalToken = findPreverbalToken(secondVerb);
  const verb = findOutermostPhrase(preverbalToken)?.firstToken.previous ?? preverbalToken;
  if (!isIn(verb, VERBS.belief) || hasOwnObject(verb) || !isMainVerb(verb) || !isMainVerb(secondVerb)) return undefined;
  return createFinding('missingQue', appendWord(verb, 'que'), { verb });
}

/** Returns verb in the person of the copula before it. */
function mergeVerbs(copula: Token, verb: Token): string | undefined {
  if (isFormOf(verb, 'ser')) return copula.word;
  if (verb.word === 'llamo' && isName(verb.next)) return 'me llamo';
  if (isIn(verb, VERBS.liking)) return `${DATIVES_BY_PERSON.get(getPerson(copula) ?? '3s')} ${verb.word}`;
  return substituteVerb(copula, getLemma(verb));
}

/** Ser is no auxiliary of a conjugated verb: soy tengo doce años. */
function checkRedundantSer(copula: Token, { mode }: RuleContext): Finding | undefined {
  const verb = copula.next;
  if (mode === 'speech' || !isUnambiguousFiniteVerb(verb) || !canBeCoreVerb(verb) || !isMainVerb(verb))
    return undefined;
  const mayBePredicate = isMentionedForm(verb) || (canBeNoun(verb) && !isFormOf(verb, 'ser'));
  if (mayBePredicate || !isUnambiguousSer(copula) || !isMainVerb(copula) || copula.word === 'sea') return undefined;
  return createFinding('redundantSer', replaceTokens(copula, verb, mergeVerbs(copula, verb)), { copula, verb });
}

/** A clause after a preposition opens with "que": me di cuenta de mi madre lloraba. */
function checkClauseAfterPreposition(verb: Token, { mode }: RuleContext): Finding | undefined {
  const phrase =
    mode === 'writing' && isUnambiguousFiniteVerb(verb) ? findPhraseEndingAt(findPreverbalToken(verb)) : undefined;
  const preposition = phrase?.firstToken.previous;
  if (!phrase || !preposition || !endsPhraseOf(preposition, PHRASES.clausePreposition)) return undefined;
  if (analyzeSubject(phrase)?.person !== getPerson(verb) || !isMainVerb(verb)) return undefined;
  const mainVerb = findPreviousClauseVerb(preposition);
  return isMainVerb(mainVerb) ? createFinding('queBeforeVerb', appendWord(preposition, 'que'), { verb }) : undefined;
}

export const adjacentVerbRules: Rule[] = [
  { check: checkMissingQue, tags: ['verb'] },
  { check: checkRedundantSer, tags: ['verb'] },
  { check: checkClauseAfterPreposition, tags: ['verb'] },
];
