import { conjugateVerb, findRegularizedForms, getVerbForms, isHomophone, type RegularizedForm } from '@coach/spanish';
import {
  ANY_TOKEN,
  anyOf,
  canBeGerund,
  canBeNoun,
  canBeParticiple,
  canBePerfectParticiple,
  canBePreposition,
  canBeVerb,
  findSubject,
  getFiniteReading,
  hasAttachedPronoun,
  hasNextToken,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isBoundary,
  isClitic,
  isCommandReading,
  isFiniteVerb,
  isIn,
  isInfinitive,
  isListed,
  isName,
  isOnlyFinite,
  isPerfectAuxiliary,
  isPrecededBy,
  isSentenceInitial,
  isVerb,
  skipBackward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, CONJUNCTIONS, DETERMINERS, VERBS } from '../../data/wordClasses';
import { getContextPenalty, isMisspelled } from '../../spelling/context';
import { hasDiacritics, isCapitalized } from '../../text/orthography';
import { prependWord, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

const PORTUGUESE_PERSONAL_INFINITIVE = /^(.+r)(?:mos|em)$/;

function createIrregularityFinding(token: Token, form: RegularizedForm): Finding | undefined {
  const edit = replaceToken(token, form.correctForm);
  const verb = form.infinitive;
  const finding =
    form.kind === 'irregularForm' || form.kind === 'regularForm' || form.kind === 'misappliedStemChange'
      ? createFinding(form.kind, edit, { verb })
      : createFinding('letterChange', edit, { verb, from: form.from, to: form.to });
  return finding && { ...finding, pattern: form.pattern };
}

function mayBeMisconjugated(token: Token): boolean {
  const { word, previous, next } = token;
  // With no participle, "habemos" is a regional "there are … of us", which "hemos" cannot replace.
  if (word === 'habemos' && canBeParticiple(next)) return true;
  const isNounAfterYo = previous.word === 'yo' && isSentenceInitial(previous) && canBeNoun(token) && !canBeVerb(token);
  return isNounAfterYo || isMisspelled(token);
}

/** An irregular verb does not follow the regular paradigm: sabo, tení, buscé. */
function checkRegularizedForm(token: Token, { lexicon, speller, mode }: RuleContext): Finding | undefined {
  if (isName(token) || !mayBeMisconjugated(token)) return undefined;
  const { word } = token;
  const fitsContext = (candidate: string): boolean => getContextPenalty(token, lexicon.getEntry(candidate)) === 0;
  const isCore = (candidate: string): boolean => lexicon.getEntry(candidate).frequency === 'core';
  const mayBeName = isCapitalized(token.text) || mode === 'speech' || lexicon.isEnglishWord(word);
  const form = findRegularizedForms(word).find(({ correctForm, tense }) => {
    const isLikely = mayBeName
      ? isCore(correctForm) && !isCommandReading({ tense })
      : lexicon.getEntry(correctForm).frequency !== 'rare';
    // No noun or infinitive resembles a regularized future, so it needs no context.
    const hasFutureStem = tense === 'future' || tense === 'conditional';
    return isLikely && (hasFutureStem || fitsContext(correctForm) || isPrecededBy(token, 'no', ANY_TOKEN));
  });
  if (!form) return undefined;

  // A missing accent is the simpler explanation: encontro for encontró, not for encuentro.
  const isLikelyAlternative = (variant: string): boolean =>
    hasDiacritics(variant) && fitsContext(variant) && (isCore(variant) || !isCore(form.correctForm));
  const accentedForm = speller.findAccentVariants(word).find(isLikelyAlternative);
  if (accentedForm) {
    const lacksSubject = isBoundary(skipBackward(token, 'no')) && lexicon.getEntry(accentedForm).hasCoreVerb;
    return lacksSubject
      ? createFinding('misspelling', replaceToken(token, accentedForm, [form.correctForm]))
      : undefined;
  }
  // A frequent word that sounds the same is likelier than an infrequent verb: hera for era, not for hiere.
  const isLikelierHomophone =
    !isCore(form.correctForm) &&
    speller.findSuggestions(word).some((match) => isCore(match.word) && isHomophone(match.word, word));
  return isLikelierHomophone ? undefined : createIrregularityFinding(token, form);
}

/** An infinitive takes no person ending, as it does in Portuguese: para aprendermos. */
function checkPersonalInfinitive(token: Token, { lexicon }: RuleContext): Finding | undefined {
  if (!isMisspelled(token) || !hasPreviousToken(token, anyOf(canBePreposition, ADJECTIVES.evaluative), 2))
    return undefined;
  const [, infinitive] = PORTUGUESE_PERSONAL_INFINITIVE.exec(token.word) ?? [];
  if (!infinitive || lexicon.getEntry(infinitive).verbs[0]?.tense !== 'infinitive') return undefined;
  return createFinding('personalInfinitive', replaceToken(token, infinitive));
}

/** After an existential form of haber, a listed word or an inflected participle may be a noun: había comida. */
function isWrongAfterAuxiliary(token: Token): boolean {
  const isCompoundTense = isIn(token.previous, VERBS.auxiliaryOnly);
  if (isCompoundTense && canBeParticiple(token) && !canBePerfectParticiple(token)) return true;
  const isConjugated = isCompoundTense && isOnlyFinite(token) && isFiniteVerb(token);
  return !isListed(token) && (isConjugated || isInfinitive(token) || canBeGerund(token));
}

/** The auxiliary haber takes the invariable past participle: he comer, han llegados. */
function checkPerfectParticiple(token: Token): Finding | undefined {
  const auxiliary = token.previous;
  const reading = isPerfectAuxiliary(auxiliary) ? (getFiniteReading(token) ?? token.entry.verbs[0]) : undefined;
  if (!reading || !isWrongAfterAuxiliary(token)) return undefined;
  if (hasAttachedPronoun(token) || isName(token)) return undefined;
  const participle = conjugateVerb(reading.infinitive)?.pastParticiple[0];
  return createFinding('perfectParticiple', replaceToken(token, participle), { auxiliary });
}

/** An adjective may stand with no verb (yo encantado), but takes no object. */
function isVerbalParticiple(participle: Token): boolean {
  const opensObject = anyOf('que', DETERMINERS.definite, DETERMINERS.indefiniteSingular, DETERMINERS.vagueAmount);
  const canTakeObject = !isListed(participle) || isIn(participle, VERBS.transitiveParticiple);
  return (canTakeObject && opensObject(participle.next)) || isIn(participle, VERBS.verbalParticiple);
}

/** A participle needs haber to be the main verb: ella dicho que no, yo nunca estado allí. */
function checkBareParticiple(participle: Token): Finding | undefined {
  if (!canBePerfectParticiple(participle) || isVerb(participle.previous) || isFiniteVerb(participle)) return undefined;
  const subject = isVerbalParticiple(participle) || isClitic(participle.previous) ? findSubject(participle) : undefined;
  if (!subject?.isHuman || isName(subject.head)) return undefined;
  const opensClause = isAnyOf(skipBackward(subject.firstToken, isAdverb), isBoundary, CONJUNCTIONS.contrastOrCause);
  if (!opensClause || (participle.next.word !== 'que' && hasNextToken(participle, isFiniteVerb, 5))) return undefined;
  return createFinding('missingHaber', prependWord(getVerbForms('haber', 'present', subject.person)[0], participle));
}

export const verbSpellingRules: Rule[] = [{ check: checkPersonalInfinitive }, { check: checkRegularizedForm }];

export const compoundTenseRules: Rule[] = [
  { check: checkPerfectParticiple },
  { check: checkBareParticiple, tags: ['adjective', 'noun'] },
];
