import { findCopula } from '../analysis/copulas';
import { findHeadNoun, findPhraseStart } from '../analysis/nounPhrases';
import { hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findController } from '../analysis/predicates';
import type { Passage } from '../analysis/sentences';
import { BOUNDARY, getNominal, isPersonNoun, type Token } from '../analysis/token';
import { isFormOfAny } from '../analysis/verbs';
import { EPICENE_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { inflectToAgree } from './agreement';
import type { Finding, Rule, RuleContext } from './rule';

/** In tokens. */
const MAX_EVIDENCE_DISTANCE = 150;
const DIALOGUE_MARKS = createWordSet(`" “ « ' ‘ - – — : ? /`);
const REPORTING_VERBS = createWordSet('decir responder contestar preguntar gritar');
/** Masculine forms that a woman also uses after a copula, as an adverb or an interjection. */
const INVARIANT_FORMS = createWordSet('claro cierto medio primero junto debido rápido directo derecho justo');

function isWriter(token: Token): boolean {
  return token.word === 'yo' || (token.tag === 'verb' && token.entry.verbs.every(({ person }) => person === '1s'));
}

/** Whether token is said of the writer and shows a gender: estoy cansada, soy enfermera. */
function isSelfDescription(token: Token): boolean {
  const nominal = getNominal(token);
  if (!nominal?.gender || EPICENE_NOUNS.has(nominal.lemma) || INVARIANT_FORMS.has(token.word)) return false;
  if (nominal.lemma === 'mismo') return token.previous.word === 'mí' || token.previous.word === 'yo';
  if (isPersonNoun(token)) {
    const verb = findPhraseStart(token).previous;
    return isFormOf(verb, 'ser') && isWriter(findController(verb)?.head ?? verb);
  }

  const copula = token.tag === 'adjective' && !findHeadNoun(token) ? findCopula(token) : undefined;
  const controller = copula && findController(copula);
  return controller !== undefined && isWriter(controller.head);
}

function mayChangeSpeaker(token: Token): boolean {
  const { word, previous } = token;
  const isReply = previous.word === 'yo' && /^(también|tampoco)$/.test(word);
  const isIntroduction = token.tag === 'name' && /^(soy|llamo)$/.test(previous.word);
  return isReply || isIntroduction || DIALOGUE_MARKS.has(word) || isFormOfAny(token, REPORTING_VERBS);
}

/** Returns up to MAX_EVIDENCE_DISTANCE tokens before origin, in text order. */
function listEarlierTokens(origin: Token, earlierPassages: Passage[]): Token[] {
  const lastTokens = [origin.previous, ...earlierPassages.map(({ tokens }) => tokens.at(-1) ?? BOUNDARY).reverse()];
  const tokens: Token[] = [];
  for (const last of lastTokens) {
    for (let token = last; token !== BOUNDARY && tokens.length < MAX_EVIDENCE_DISTANCE; token = token.previous)
      tokens.push(token);
  }
  return tokens.reverse();
}

/** soy alta y estoy cansado. Only a feminine form is evidence, because learners use the masculine by default. */
function checkWriterGender(token: Token, { passage, earlierPassages }: RuleContext): Finding | undefined {
  const { adjective } = token.entry;
  if (adjective?.gender !== 'masculine' || !isSelfDescription(token)) return undefined;

  const earlierTokens = listEarlierTokens(token, earlierPassages);
  const evidence = earlierTokens.find(isSelfDescription);
  if (!evidence || getNominal(evidence)?.gender !== 'feminine') return undefined;
  const isSameSpeaker =
    !passage.isQuotation &&
    !hasPreviousToken(evidence, mayChangeSpeaker) &&
    !earlierTokens.slice(earlierTokens.indexOf(evidence)).some(mayChangeSpeaker);
  const finding = isSameSpeaker ? inflectToAgree(token, adjective, { head: evidence, gender: 'feminine' }) : undefined;
  const reason = {
    en: `you described yourself as “${evidence.word}”, so this must be feminine too`,
    es: `te has descrito como “${evidence.word}”, así que también va en femenino`,
    pt: `você se descreveu como “${evidence.word}”, então também fica no feminino`,
  };
  return finding && { ...finding, reason };
}

export const writerGenderRules: Rule[] = [{ check: checkWriterGender, tags: ['adjective'] }];
