import { conjugateVerb, findRegularizedForms, getVerbForms, type RegularizedForm } from '@coach/spanish';
import { hasNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findSubject } from '../analysis/subjects';
import { isSentenceInitial, type Token } from '../analysis/token';
import { getFiniteReading, hasTense, isFiniteVerb, isInfinitive, isOnlyFinite } from '../analysis/verbs';
import { getContextPenalty, isMisspelled } from '../spelling/context';
import { isCapitalized, removeDiacritics } from '../text/orthography';
import type { Finding, Reason, Rule, RuleContext } from './rule';

function explainIrregularity(form: RegularizedForm): Reason {
  const verb = `“${form.infinitive}”`;
  switch (form.kind) {
    case 'irregularForm':
      return {
        en: `${verb} is irregular in this form`,
        es: `${verb} es irregular en esta forma`,
        pt: `${verb} é irregular nesta forma`,
      };
    case 'misappliedStemChange':
      return {
        en: `the stem of ${verb} does not change that way in this form`,
        es: `la raíz de ${verb} no cambia así en esta forma`,
        pt: `o radical de ${verb} não muda assim nesta forma`,
      };
    default:
      return {
        en: `${verb} changes “${form.from}” to “${form.to}” in this form`,
        es: `${verb} cambia “${form.from}” por “${form.to}” en esta forma`,
        pt: `${verb} troca “${form.from}” por “${form.to}” nesta forma`,
      };
  }
}

/** sabo, tení, buscé */
function checkRegularizedForm(token: Token, { lexicon, speller, mode }: RuleContext): Finding | undefined {
  const { word, entry, previous } = token;
  const isNounAfterYo =
    previous.word === 'yo' && isSentenceInitial(previous) && entry.verbs.length === 0 && entry.noun !== undefined;
  // With no participle, habemos is a regional "there are … of us", which hemos cannot replace.
  const isAuxiliary = word === 'habemos' && hasTense(token.next, 'pastParticiple');
  if (token.tag === 'name' || !(isMisspelled(token) || isNounAfterYo || isAuxiliary)) return undefined;

  const fitsContext = (candidate: string): boolean => getContextPenalty(token, lexicon.getEntry(candidate)) === 0;
  const isCore = (candidate: string): boolean => lexicon.getEntry(candidate).frequency === 'core';
  const mayBeName = isCapitalized(token.text) || mode === 'speech' || lexicon.isEnglishWord(word);
  const form = findRegularizedForms(word).find(({ correctForm, tense }) => {
    const isLikely = mayBeName
      ? isCore(correctForm) && !/^(imperative|presentS)/.test(tense)
      : lexicon.getEntry(correctForm).frequency !== 'rare';
    return isLikely && (fitsContext(correctForm) || previous.previous.word === 'no');
  });
  if (!form) return undefined;

  // A missing accent is the simpler explanation: encontro for encontró, not for encuentro.
  const isLikelyAlternative = (variant: string): boolean =>
    variant !== removeDiacritics(word) && fitsContext(variant) && (isCore(variant) || !isCore(form.correctForm));
  if (speller.findAccentVariants(word).some(isLikelyAlternative)) return undefined;
  return { pattern: form.pattern, first: token, replacement: form.correctForm, reason: explainIrregularity(form) };
}

/** he comer, han llegados */
function checkPerfectParticiple(token: Token): Finding | undefined {
  const { previous, entry } = token;
  const [reading] = entry.verbs;
  if (
    !reading ||
    reading.pronouns.length > 0 ||
    !isFormOf(previous, 'haber') ||
    previous.word === 'hay' ||
    token.tag === 'name'
  ) {
    return undefined;
  }

  const isOnlyAuxiliary = /^(he|has|ha|hemos|habéis|han|habíamos|habías)$/.test(previous.word);
  const isInflectedParticiple = hasTense(token, 'pastParticiple') && !token.word.endsWith('o') && isOnlyAuxiliary;
  const isOtherForm =
    isInfinitive(token) ||
    hasTense(token, 'gerund') ||
    (isOnlyAuxiliary && isOnlyFinite(token) && getFiniteReading(token));
  if (!isInflectedParticiple && (!isOtherForm || entry.isListed)) return undefined;
  return {
    pattern: 'tense.compound',
    first: token,
    replacement: conjugateVerb(reading.infinitive)?.pastParticiple[0],
    reason: {
      en: `“${previous.word}” is followed by the past participle, which ends in -o`,
      es: `después de “${previous.word}” va el participio, que termina en -o`,
      pt: `depois de “${previous.word}” vem o particípio, que termina em -o`,
    },
  };
}

/** ella dicho que no, yo nunca estado allí */
function checkBareParticiple(token: Token): Finding | undefined {
  const { word, entry, previous, next } = token;
  if (!word.endsWith('o') || !hasTense(token, 'pastParticiple') || previous.tag === 'verb' || isFiniteVerb(token))
    return undefined;
  // An adjective may stand with no verb (yo encantado), but takes no object.
  const hasObject =
    /^(que|una?|el|l[ao]s?|much[oa]s)$/.test(next.word) &&
    (!entry.isListed || /^(dicho|hecho|escrito|perdido)$/.test(word));
  const subject = hasObject || /^(sido|estado|tenido|podido|ido)$/.test(word) ? findSubject(token) : undefined;
  if (!subject?.isHuman || subject.first.previous.tag !== 'boundary' || subject.head.tag === 'name') return undefined;
  if (next.word !== 'que' && hasNextToken(token, isFiniteVerb, 5)) return undefined;
  return {
    pattern: 'tense.compound',
    first: token,
    replacement: `${getVerbForms('haber', 'present', subject.person)[0]} ${word}`,
    reason: {
      en: 'a participle needs “haber” to be the main verb',
      es: 'el participio necesita “haber” para ser el verbo principal',
      pt: 'o particípio precisa de “haber” para ser o verbo principal',
    },
  };
}

/** para aprendermos: Portuguese adds a person ending to the infinitive. */
function checkPersonalInfinitive(token: Token, { lexicon }: RuleContext): Finding | undefined {
  const [, infinitive] = /^(.+r)(?:mos|em)$/.exec(token.word) ?? [];
  if (!infinitive || !isMisspelled(token)) return undefined;
  const followsPreposition = hasPreviousToken(token, ({ entry }) => entry.wordClass === 'preposition', 2);
  if (!followsPreposition || lexicon.getEntry(infinitive).verbs[0]?.tense !== 'infinitive') return undefined;
  return {
    pattern: 'infinitive',
    first: token,
    replacement: infinitive,
    reason: {
      en: 'a Spanish infinitive takes no person ending',
      es: 'el infinitivo no lleva terminación de persona',
      pt: 'o espanhol não tem infinitivo pessoal',
    },
  };
}

/** me a dicho, e comido */
function checkAuxiliarySpelling(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (word !== 'a' && word !== 'e') return undefined;
  if (!hasTense(next, 'pastParticiple') || !next.word.endsWith('o') || next.tag === 'name') return undefined;
  const followsVerbMarker =
    previous.entry.wordClass === 'clitic' || /^(no|nunca|siempre|ya|yo|él|ella|que)$/.test(previous.word);
  const continuesPerfect = previous.word === 'y' && hasPreviousToken(token, (other) => other.word === `h${word}`);
  if (!followsVerbMarker && !continuesPerfect && !/^(sido|tenido|podido|habido)$/.test(next.word)) return undefined;
  return {
    pattern: 'spelling',
    first: token,
    replacement: `h${word}`,
    reason: {
      en: `before “${next.word}” it is a form of “haber”`,
      es: `delante de “${next.word}” es una forma de “haber”`,
      pt: `antes de “${next.word}” é uma forma de “haber”`,
    },
  };
}

export const verbSpellingRules: Rule[] = [
  { check: checkPersonalInfinitive },
  { check: checkRegularizedForm },
  { check: checkAuxiliarySpelling },
];

export const compoundTenseRules: Rule[] = [
  { check: checkPerfectParticiple },
  { check: checkBareParticiple, tags: ['adjective', 'noun'] },
];
