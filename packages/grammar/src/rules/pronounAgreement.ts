import {
  findHeadNoun,
  findPhraseEndingAt,
  getPhraseFeatures,
  listPhraseChain,
  type NounPhrase,
} from '../analysis/nounPhrases';
import { findNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findSubject } from '../analysis/subjects';
import { precedesClauseVerb } from '../analysis/taggingCues';
import { getLemma, getNominal, isClauseBoundary, isPersonNoun, skipAdverbsAfter, type Token } from '../analysis/token';
import {
  canBeFinite,
  getFiniteReading,
  hasAttachedPronoun,
  hasTense,
  isFiniteVerb,
  isFormOfAny,
} from '../analysis/verbs';
import { DEMONSTRATIVES } from '../lexicon/functionWords';
import { agreesWith, differsInGender, inflectNominal } from '../lexicon/inflection';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { createWordMap, createWordSet } from '../text/wordLists';
import { createAgreementFinding, inflectToAgree } from './agreement';
import type { Finding, Rule, RuleContext } from './rule';

const DETERMINERS_BY_PRONOUN = createWordMap('esto:este eso:ese aquello:aquel lo:el le:el les:el');
const PARTITIVE_PRONOUNS = createWordSet('uno alguno ninguno mucho varios otro');
const EVALUATIVE_NOUNS = createWordSet('desastre encanto maravilla genio rollo amor sol cielo joya ganga pasada');
const OBJECT_VERBS = createWordSet('querer hacer haber buscar comprar necesitar comer beber decir aprender');

/** esto libro, por eso razón, lo problemas */
function checkPronounBeforeNoun(token: Token, { lexicon, mode }: RuleContext): Finding | undefined {
  const { previous, next } = token;
  const masculine = DETERMINERS_BY_PRONOUN.get(token.word);
  // Lo goes with any adjective (lo buenas que son), and esto with a masculine singular one.
  const mayBeAdjective = next.entry.adjective && (token.word === 'lo' || !/(a|s)$/.test(next.word));
  const noun = masculine && next.tag === 'noun' && next.entry.isListed && !mayBeAdjective ? next.entry.noun : undefined;
  const determiner = masculine && lexicon.getEntry(masculine).determiner;
  if (mode === 'speech' || !noun?.gender || !determiner || next.entry.hasCoreVerb) return undefined;

  // The neuter may stand alone before a noun: ¿es eso verdad?, llaman a eso amor, lo hombre que es.
  const isPredicate =
    previous.word === 'a' || isFormOf(previous, 'ser') || hasPreviousToken(token, ({ word }) => word === '¿', 3);
  if (
    isPredicate ||
    (token.word.startsWith('l') &&
      ((canBeFinite(next) && !precedesClauseVerb(next)) || (noun.isPerson && next.next.word === 'que')))
  ) {
    return undefined;
  }
  return {
    pattern: 'agreement.gender',
    first: token,
    replacement: inflectNominal(determiner, noun),
    reason: {
      en: `that pronoun cannot go with a noun such as “${next.word}”`,
      es: `ese pronombre no acompaña a un sustantivo como “${next.word}”`,
      pt: `esse pronome não acompanha um substantivo como “${next.word}”`,
    },
  };
}

/** Returns the verb that shows unos or unas to mean one: es unos de ellos, unas de mis tías vive aquí. */
function findSingularVerb(pronoun: Token): Token | undefined {
  const { word, previous } = pronoun;
  if (!/^un[oa]s$/.test(word)) return undefined;
  if (/^(es|era|fue)$/.test(previous.word)) return previous;
  const verb = findNextToken(pronoun, (token) => isFiniteVerb(token) && findSubject(token)?.head === pronoun);
  return getFiniteReading(verb)?.person === '3s' ? verb : undefined;
}

/** uno de las casas, mucho de mis amigos */
function checkPartitive(token: Token): Finding | undefined {
  const { previous, next } = token;
  const pronoun = next.word === 'de' && next.next.tag === 'determiner' ? token.entry.determiner : undefined;
  const head = pronoun && PARTITIVE_PRONOUNS.has(pronoun.lemma) ? findHeadNoun(next.next) : undefined;
  const noun = head && getNominal(head);
  if (!pronoun || !head || noun?.number !== 'plural' || previous.tag === 'noun') return undefined;

  // The phrase may give an origin, and not a group: uno de las afueras, una de los años ochenta.
  if (head.word === 'afueras' || (head.word === 'años' && head.next.tag === 'numeral')) return undefined;
  // After an earlier noun, "de" may name an owner: un regalo de Ana y otro de mis primas.
  if (pronoun.lemma === 'otro' && hasPreviousToken(token, ({ tag }) => tag === 'noun' || tag === 'verb'))
    return undefined;
  // Mucho may be an adverb or a neuter: hablo mucho de mis clases.
  const mayBeAdverb = token.word === 'mucho' && !isClauseBoundary(previous);
  // A woman may be one of a mixed group: una de mis hijos.
  const gender =
    pronoun.gender === 'feminine' && pronoun.number === 'singular' && isPersonNoun(head) ? undefined : noun.gender;
  const singularVerb = findSingularVerb(token);
  const number = pronoun.lemma === 'mucho' ? 'plural' : singularVerb && 'singular';
  return mayBeAdverb
    ? undefined
    : inflectToAgree(token, pronoun, {
        head: singularVerb && !differsInGender(pronoun, noun) ? singularVerb : head,
        gender,
        number,
      });
}

/** este es mi casa */
function checkDemonstrativeSubject(token: Token): Finding | undefined {
  const pronoun = DEMONSTRATIVES.has(token.word) && token.tag === 'pronoun' ? token.entry.determiner : undefined;
  if (!pronoun || !isClauseBoundary(token.previous)) return undefined;

  const verb = skipAdverbsAfter(token);
  const predicate = skipAdverbsAfter(verb);
  const isNounPhrase =
    predicate.tag === 'determiner'
      ? !/^(al|del)$/.test(predicate.word)
      : getNominal(predicate)?.number === 'plural' && !isPersonNoun(predicate);
  const head = isFormOf(verb, 'ser') && isNounPhrase ? findHeadNoun(predicate) : undefined;
  const hasAntecedent = hasPreviousToken(
    token,
    (other) => other.tag === 'name' || (other.tag === 'noun' && agreesWith(pronoun, getNominal(other) ?? {})),
  );
  if (!head || hasAntecedent) return undefined;

  // The pronoun may point at people whom the noun only describes: esta es un encanto, estos son mi familia.
  const isGroup =
    pronoun.number === 'plural' && getFiniteReading(verb)?.person === '3p' && getNominal(head)?.number === 'singular';
  if (isGroup || EVALUATIVE_NOUNS.has(head.word) || head.word === 'pareja') return undefined;
  return inflectToAgree(token, pronoun, { head, ...getPhraseFeatures(head) });
}

/** Whether article and its relative can only refer to antecedent. After a verb, "con la que" may mean "with the one that". */
function refersToAntecedent({ previous, next }: Token, antecedent: NounPhrase): boolean {
  if (previous.word === 'en' || next.word !== 'que') return true;
  if (previous.word === 'por') return /^(razón|motivo)$/.test(getLemma(antecedent.head));
  return previous.word === 'con' && antecedent.first.previous.tag === 'boundary' && isPersonNoun(antecedent.head);
}

/** la casa en el que vivo, la razón por el cual llamo */
function checkRelativeArticle(token: Token): Finding | undefined {
  const { previous, next } = token;
  const article =
    /^(que|cual|cuales)$/.test(next.word) && previous.tag === 'preposition' ? token.entry.determiner : undefined;
  const phrase = article?.lemma === 'el' ? findPhraseEndingAt(previous.previous) : undefined;
  if (!article || phrase?.head.tag !== 'noun' || listPhraseChain(phrase).length > 1) return undefined;
  const hasOtherAntecedent = hasPreviousToken(
    phrase.head,
    (other) => other.tag === 'noun' && agreesWith(article, getNominal(other) ?? {}),
  );
  if (hasOtherAntecedent || !refersToAntecedent(token, phrase)) return undefined;
  const { gender, number } = getPhraseFeatures(phrase.head);
  return differsInGender(article, { gender })
    ? inflectToAgree(token, article, { head: phrase.head, gender, number })
    : undefined;
}

/** los cual, la cuales */
function checkCual(token: Token): Finding | undefined {
  const { word, previous } = token;
  const article = /^cual(es)?$/.test(word) ? previous.entry.determiner : undefined;
  const replacement = article?.number === 'plural' ? 'cuales' : 'cual';
  if (article?.lemma !== 'el' || replacement === word) return undefined;
  return createAgreementFinding(token, {}, { head: previous, number: article.number }, replacement);
}

/** los otras, la otras */
function checkArticleBeforeOtro(token: Token): Finding | undefined {
  const { entry, next } = token;
  const pronoun = next.tag === 'pronoun' ? getNominal(next) : undefined;
  if (entry.determiner?.lemma !== 'el' || pronoun?.lemma !== 'otro') return undefined;
  return inflectToAgree(token, entry.determiner, { ...pronoun, head: next });
}

/** uno o dos semanas */
function checkUnoInRange(token: Token): Finding | undefined {
  const { word, next } = token;
  const head =
    /^uno?$/.test(word) && next.word === 'o' && next.next.word === 'dos' ? findHeadNoun(next.next) : undefined;
  if (!head || getNominal(head)?.gender !== 'feminine') return undefined;
  return createAgreementFinding(token, { gender: 'masculine' }, { head, gender: 'feminine' }, 'una');
}

/** quiero algo bonita. After other verbs algo may mean "somewhat": llegó algo cansada. */
function checkAdjectiveAfterAlgo(token: Token): Finding | undefined {
  const { entry, previous, next } = token;
  const verb = previous.previous;
  if (previous.word !== 'algo' || !entry.adjective || !isFormOfAny(verb, OBJECT_VERBS)) return undefined;
  if (
    verb.previous.tag === 'clitic' ||
    hasAttachedPronoun(verb) ||
    next.tag === 'determiner' ||
    next.tag === 'noun' ||
    hasTense(token, 'pastParticiple') ||
    /^(solo|junto|mismo)$/.test(entry.adjective.lemma)
  )
    return undefined;
  return inflectToAgree(token, entry.adjective, { head: previous, gender: 'masculine', number: 'singular' });
}

/** ella mismo, nosotros mismo */
function checkMismo(token: Token): Finding | undefined {
  const { entry, previous } = token;
  const pronoun = entry.adjective?.lemma === 'mismo' ? SUBJECT_PRONOUNS.get(previous.word) : undefined;
  return pronoun && entry.adjective && inflectToAgree(token, entry.adjective, { ...pronoun, head: previous });
}

export const pronounAgreementRules: Rule[] = [
  { check: checkPronounBeforeNoun, tags: ['pronoun', 'clitic'] },
  { check: checkPartitive, tags: ['pronoun', 'adverb'] },
  { check: checkDemonstrativeSubject, tags: ['pronoun'] },
  { check: checkRelativeArticle, tags: ['determiner'] },
  { check: checkCual, tags: ['pronoun'] },
  { check: checkArticleBeforeOtro, tags: ['determiner'] },
  { check: checkUnoInRange, tags: ['determiner', 'pronoun'] },
  { check: checkAdjectiveAfterAlgo, tags: ['adjective', 'noun'] },
  { check: checkMismo, tags: ['adjective', 'noun'] },
];
