import {
  BOUNDARY,
  findController,
  findCopula,
  findHeadNoun,
  findPhraseStart,
  getFeatures,
  getLemma,
  hasPreviousToken,
  isAdjective,
  isAnyOf,
  isFeminine,
  isFormOf,
  isIn,
  isName,
  isPersonNoun,
  isVerb,
  type Passage,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, NOUNS, PUNCTUATION, VERBS } from '../../data/wordClasses';
import { inflectNominal } from '../../lexicon/inflection';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

const MAX_EVIDENCE_TOKEN_COUNT = 150;

function refersToWriter(token: Token): boolean {
  return token.word === 'yo' || (isVerb(token) && token.entry.verbs.every(({ person }) => person === '1s'));
}

/** Whether token describes the writer and shows a gender: estoy cansada, soy enfermera. */
function isSelfDescription(token: Token): boolean {
  if (!getFeatures(token).gender || isAnyOf(token, NOUNS.epicene, ADJECTIVES.genderlessAfterCopula)) return false;
  if (getLemma(token) === 'mismo') return isAnyOf(token.previous, 'mí', 'yo');
  if (isPersonNoun(token)) {
    const verb = findPhraseStart(token).previous;
    return isFormOf(verb, 'ser') && refersToWriter(findController(verb)?.head ?? verb);
  }

  const copula = isAdjective(token) && !findHeadNoun(token) ? findCopula(token) : undefined;
  const subject = copula && findController(copula);
  return subject !== undefined && refersToWriter(subject.head);
}

function mayChangeSpeaker(token: Token): boolean {
  const isReply = token.previous.word === 'yo' && isIn(token, ADVERBS.additive);
  const isIntroduction = isName(token) && isIn(token.previous, VERBS.selfIntroduction);
  return isReply || isIntroduction || isAnyOf(token, PUNCTUATION.dialogue, VERBS.reporting);
}

/** Returns up to MAX_EVIDENCE_TOKEN_COUNT tokens before origin, in text order. */
function listEarlierTokens(origin: Token, earlierPassages: Passage[]): Token[] {
  const lastTokens = [origin.previous, ...earlierPassages.map(({ tokens }) => tokens.at(-1) ?? BOUNDARY).reverse()];
  const tokens: Token[] = [];
  for (const lastToken of lastTokens) {
    for (
      let token = lastToken;
      token !== BOUNDARY && tokens.length < MAX_EVIDENCE_TOKEN_COUNT;
      token = token.previous
    ) {
      tokens.push(token);
    }
  }
  return tokens.reverse();
}

/**
 * The writer keeps one gender: soy alta y estoy cansado. Only a feminine form is evidence, because learners use the
 * masculine by default.
 */
function checkWriterGender(token: Token, { passage, earlierPassages }: RuleContext): Finding | undefined {
  const { adjective } = token.entry;
  if (adjective?.gender !== 'masculine' || passage.isQuotation || !isSelfDescription(token)) return undefined;

  const earlierTokens = listEarlierTokens(token, earlierPassages);
  const evidence = earlierTokens.find(isSelfDescription);
  if (!evidence || !isFeminine(evidence) || hasPreviousToken(evidence, mayChangeSpeaker)) return undefined;
  if (earlierTokens.slice(earlierTokens.indexOf(evidence)).some(mayChangeSpeaker)) return undefined;
  const feminineForm = inflectNominal(adjective, { gender: 'feminine' });
  return createFinding('writerGender', replaceToken(token, feminineForm), { evidence });
}

export const writerGenderRules: Rule[] = [{ check: checkWriterGender, tags: ['adjective'] }];
