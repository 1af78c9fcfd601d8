import {
  ANY_TOKEN,
  anyOf,
  canBeAdjective,
  canBeAdverb,
  canBeClitic,
  canBeCoreVerb,
  canBeDeterminer,
  canBeFinite,
  canBeFormOf,
  canBeInfinitive,
  canBeNoun,
  canBePreposition,
  canBeSubjunctive,
  findNextToken,
  hasNextToken,
  hasPreviousToken,
  isAnyOf,
  isBoundary,
  isDelimiter,
  isFirstToken,
  isFollowedBy,
  isIn,
  isLikelyNoun,
  isLikelySubjunctive,
  isListed,
  isName,
  isOnlyFinite,
  isPrecededBy,
  isSubjectPronoun,
  listAttachedPronouns,
  mayOpenClause,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { DETERMINERS, MARKERS, NOUNS, PREPOSITIONS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { indexByPlainForm, removeDiacritics } from '../../text/orthography';
import { replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { opensVerbGroup } from './homophoneCues';

const ACCENTED_FORMS = indexByPlainForm(PRONOUNS.interrogative).set('porque', 'por qué');

function canBeKnowledgeVerb(token: Token): boolean {
  return canBeFormOf(token, VERBS.knowledge);
}

/** An echo question or a comparison keeps the unaccented word: ¿Que no vienes?, ¿Como este? */
function precedesQuestionBody({ word, next }: Token): boolean {
  const precedesVerb = (canBeFinite(next) && !canBeDeterminer(next)) || canBeClitic(next);
  if (word === 'cuando') return precedesVerb;
  if (word === 'como') return precedesVerb || isIn(next, VERBS.unaccentedEstar);
  if (word !== 'que') return true;
  return (
    !isAnyOf(next, isName, 'mañana') && (precedesVerb || isAnyOf(next, canBeNoun, VERBS.unaccentedEstar, 'tal', 'más'))
  );
}

function isCertainVerb(token: Token): boolean {
  return isOnlyFinite(token) || (canBeFinite(token) && canBeClitic(token.previous));
}

/** A second conjugated verb is that of the question itself: ¿Cuando llegues me llamas? */
function opensSubordinateClause(token: Token): boolean {
  if (!isIn(token, PRONOUNS.questionOrConjunction)) return false;
  const secondVerb = findNextToken(findNextToken(token, isCertainVerb), anyOf(isCertainVerb, mayOpenClause));
  return isCertainVerb(secondVerb) && !mayOpenClause(secondVerb);
}

/** "Cómo estás" after a greeting is a question even with no question mark. */
function opensGreetingQuestion(token: Token): boolean {
  return (
    token.word === 'como' &&
    hasPreviousToken(token, 'hola', 2) &&
    isFollowedBy(token, anyOf('estás', 'estas'), isDelimiter)
  );
}

/** "Qué" grades a nominal (¡Qué bonito!), while "que" before a verb opens a wish (¡Que vivan los novios!). */
function opensExclamation(token: Token): boolean {
  const { word, next } = token;
  if (word !== 'que' || findNextToken(token, isDelimiter).word !== '!') return false;
  const opener = skipBackward(token, canBePreposition, 'y');
  const opensSentence =
    isAnyOf(opener, isBoundary, '¡') || (opener.word === ',' && isFollowedBy(token, ANY_TOKEN, '!'));
  if (!opensSentence || !isListed(next) || isAnyOf(next, canBeCoreVerb, isName, VERBS.cheer)) return false;
  // A subjunctive that is also an adjective grades nothing unless its noun follows: ¡Que mejores pronto!
  if (canBeSubjunctive(next) && isFollowedBy(next, canBeAdverb)) return false;
  return isAnyOf(next, 'bien', canBeAdjective) || (canBeNoun(next) && !canBeFinite(next));
}

/** Whether "que" forms a conjunction with the preposition before it: ¿Sin que lo sepa?, ¿Desde que llegaste? */
function endsCompoundConjunction(token: Token): boolean {
  if (token.word !== 'que' || isLikelyNoun(token.next)) return false;
  return isIn(token.previous, PREPOSITIONS.beforeClause) || isLikelySubjunctive(findNextToken(token, isCertainVerb));
}

function opensDirectQuestion(token: Token): boolean {
  const opener = skipBackward(token, canBePreposition, 'y');
  const opensSentence = isAnyOf(opener, isBoundary, '¿') || (opener.word === ',' && opener.previous.word === 'hola');
  if (!opensSentence || findNextToken(token, isDelimiter).word !== '?') return false;
  if (canBePreposition(token.previous)) return !endsCompoundConjunction(token);
  return precedesQuestionBody(token) && !opensSubordinateClause(token);
}

/** Whether token opens a question with a conjugated verb, as the object of mainVerb. */
function opensQuestionClause({ word, previous, next }: Token, mainVerb: Token): boolean {
  // "No sé" cannot introduce a statement, since the speaker would know it.
  const deniesKnowledge = isIn(mainVerb, VERBS.saberFirstPerson) && mainVerb.previous.word === 'no';
  if (word === 'que') return previous.word === 'por' || (deniesKnowledge && !isPrecededBy(mainVerb, 'que', 'no'));
  if (word === 'porque' || word === 'cuando') return deniesKnowledge;

  const hasObject = mainVerb.previous.word === 'lo' || listAttachedPronouns(mainVerb).includes('lo');
  if (hasObject || !(isIn(mainVerb, VERBS.saberFirstPerson) || canBeFormOf(mainVerb, VERBS.inquiry))) return false;
  return word !== 'como' || isAnyOf(next, isDelimiter, opensVerbGroup);
}

function opensIndirectQuestion(token: Token): boolean {
  const { word, previous, next } = token;
  if (word === 'como' && previous.word === 'y' && canBeInfinitive(next))
    return hasPreviousToken(token, canBeKnowledgeVerb);
  if (previous.word === 'sobre' && isAnyOf(token, 'como', 'donde'))
    return !isPrecededBy(token, canBeDeterminer, 'sobre');

  const mainVerb = skipBackward(token, canBePreposition, 'exactamente');
  if (!isAnyOf(mainVerb, canBeKnowledgeVerb, VERBS.saberFirstPerson) || canBeDeterminer(mainVerb.previous))
    return false;
  if (!canBeInfinitive(next)) return opensQuestionClause(token, mainVerb);
  // The infinitive may be the subject of a statement: sé que fumar es malo.
  return word === 'que' ? !hasNextToken(next, isOnlyFinite) : word !== 'porque';
}

/** A word that opens a question or an exclamation has an accent: ¿Donde vives?, no sé que hacer. */
function checkInterrogativeAccent(token: Token): Finding | undefined {
  const accentedForm = ACCENTED_FORMS.get(token.word);
  if (!accentedForm || isName(token)) return undefined;
  const isStressed = isAnyOf(
    token,
    opensGreetingQuestion,
    opensExclamation,
    opensDirectQuestion,
    opensIndirectQuestion,
  );
  return isStressed ? createFinding('interrogativeAccent', replaceToken(token, accentedForm)) : undefined;
}

/** The conjunction of cause is one word: no fui por que llovía. */
function checkSplitPorque(token: Token): Finding | undefined {
  if (token.word !== 'por' || isFirstToken(token)) return undefined;
  const opensStatement =
    token.next.word === 'que' &&
    !isAnyOf(skipForward(token.next, canBeClitic, 'no'), canBeInfinitive, isLikelySubjunctive, isDelimiter);
  const mayBeRelative = hasPreviousToken(token, anyOf(NOUNS.cause, MARKERS.beforeSplitPorQue), 2);
  if (!opensStatement || mayBeRelative || hasNextToken(token, '?')) return undefined;
  return createFinding('splitPorque', replaceTokens(token, token.next, 'porque'));
}

function opensComparison(token: Token): boolean {
  const { word, previous, next } = token;
  if (word !== 'cómo' || !isAnyOf(previous, canBeAdjective, canBeNoun) || canBeCoreVerb(previous)) return false;
  const opensNounPhrase = anyOf('el', DETERMINERS.indefiniteSingular, DETERMINERS.shortPossessive, isSubjectPronoun);
  return opensNounPhrase(next) && !hasNextToken(token, isOnlyFinite, 4);
}

function opensCause({ word, previous, next }: Token): boolean {
  return word === 'porqué' && !isAnyOf(previous, canBeDeterminer, canBeAdjective) && !isDelimiter(next);
}

/** A conjunction has no accent: es alto cómo su padre, no fui porqué llovía. */
function checkConjunctionAccent(token: Token): Finding | undefined {
  if (!opensComparison(token) && !opensCause(token)) return undefined;
  if (hasNextToken(token, '?') || hasPreviousToken(token, canBeKnowledgeVerb)) return undefined;
  return createFinding('conjunctionAccent', replaceToken(token, removeDiacritics(token.word)));
}

export const interrogativeRules: Rule[] = [
  { check: checkInterrogativeAccent },
  { check: checkSplitPorque },
  { check: checkConjunctionAccent },
];
