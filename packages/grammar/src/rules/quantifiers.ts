import { findHeadNoun } from '../analysis/nounPhrases';
import { hasPreviousToken } from '../analysis/patterns';
import { getNominal, isDelimiter, type Token } from '../analysis/token';
import { findClauseVerb, getFiniteReading, isFormOfAny } from '../analysis/verbs';
import { STRESSED_A_NOUNS } from '../lexicon/functionWords';
import { inflectNominal } from '../lexicon/inflection';
import { createWordMap, createWordSet } from '../text/wordLists';
import { createAgreementFinding } from './agreement';
import type { Finding, Rule } from './rule';

const INVARIANT_FORMS = createWordMap('cadas:cada cuatros:cuatro cincos:cinco sietes:siete ochos:ocho nueves:nueve');
/** After other verbs, todos may be the subject and "de" the verb's own: salieron todos de sus casas. */
const OBJECT_VERBS = createWordSet(
  'tener ver leer visitar conocer hacer terminar llevar usar necesitar amar admirar invitar perder encantar gustar',
);
/** Nouns that do not name a kind or a material, as the one in "muchas de flores" does. */
const COUNTED_NOUNS = createWordSet('amigos amigas personas estudiantes cosas veces años libros lugares problemas');

/** cuatros clases, cadas días. Runs before tagging, since the dictionary has these plurals as nouns. */
function checkInvariantQuantifier(token: Token): Finding | undefined {
  const replacement = INVARIANT_FORMS.get(token.word);
  const { entry, word } = token.next;
  if (!replacement || entry.noun?.number !== 'plural' || entry.adjective) return undefined;
  return {
    pattern: 'agreement.number',
    first: token,
    replacement,
    reason: {
      en: `it never changes, even before a plural such as “${word}”`,
      es: `es invariable, incluso ante un plural como “${word}”`,
      pt: `é invariável, mesmo antes de um plural como “${word}”`,
    },
  };
}

/** veintiún primas, treinta y uno páginas */
function checkNumberEndingInUno(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const endsNumber =
    /^uno?$/.test(word) &&
    previous.word === 'y' &&
    /[ei]nta$/.test(previous.previous.word) &&
    previous.previous.tag === 'numeral';
  const noun = (endsNumber || /^veinti(ún|uno)$/.test(word)) && next.tag === 'noun' ? getNominal(next) : undefined;
  if (noun?.gender !== 'feminine' || noun.number !== 'plural' || STRESSED_A_NOUNS.has(noun.lemma)) return undefined;
  const controller = { head: next, gender: noun.gender };
  return createAgreementFinding(token, { gender: 'masculine' }, controller, endsNumber ? 'una' : 'veintiuna');
}

/** Whether todo, in any form, can only be the start of the phrase that head ends. */
function opensPhrase(todo: Token, head: Token): boolean {
  const { word, previous } = todo;
  const opensClause = previous.tag === 'boundary' || previous.tag === 'conjunction';
  // The singular may mean "everything": me gusta todo de las fiestas.
  if (!word.endsWith('s')) return opensClause && getFiniteReading(findClauseVerb(head) ?? head)?.person === '3p';
  if (previous.tag !== 'verb')
    return (
      /^(en|durante)$/.test(previous.word) ||
      ((opensClause || isDelimiter(previous)) && findClauseVerb(head) !== undefined)
    );
  const hasObject =
    /l[oa]s$/.test(previous.word) ||
    hasPreviousToken(previous, (other) => /^l[oa]s$/.test(other.word) && other.tag === 'clitic', 3);
  return !hasObject && isFormOfAny(previous, OBJECT_VERBS);
}

function findQuantifiedNoun(quantifier: Token): Token | undefined {
  const first = quantifier.next.next;
  if (/^much[oa]s$/.test(quantifier.word)) {
    // It may stand for an earlier noun: hay fotos de paisajes y muchas de personas.
    const hasAntecedent = hasPreviousToken(quantifier, (token) => token.tag === 'noun' && token.word.endsWith('s'));
    return COUNTED_NOUNS.has(first.word) && !hasAntecedent ? first : undefined;
  }
  const isDefinitePlural = /^(l[oa]s|[mts][iu]s|nuestr[oa]s|est?[oa]s)$/.test(first.word);
  const head = /^tod[oa]s?$/.test(quantifier.word) && isDefinitePlural ? findHeadNoun(first) : undefined;
  return head && opensPhrase(quantifier, head) ? head : undefined;
}

/** todos de mis amigos, muchas de personas */
function checkDeAfterQuantifier(token: Token): Finding | undefined {
  const { entry, next } = token;
  const head = next.word === 'de' ? findQuantifiedNoun(token) : undefined;
  if (!head || !entry.determiner) return undefined;
  return {
    pattern: 'calque',
    first: token,
    last: next,
    replacement: inflectNominal(entry.determiner, { gender: getNominal(head)?.gender, number: 'plural' }),
    reason: {
      en: `it agrees with “${head.word}” and takes no “de”`,
      es: `concuerda con “${head.word}” y no lleva “de”`,
      pt: `concorda com “${head.word}” e não leva “de”`,
    },
  };
}

/** Mucho de la gente lo sabe. */
function checkMuchoBeforeGente(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  const head = next.next.next;
  if (word !== 'mucho' || !isDelimiter(previous) || next.word !== 'de' || head.word !== 'gente') return undefined;
  return createAgreementFinding(token, { gender: 'masculine' }, { head, gender: 'feminine' }, 'mucha');
}

export const quantifierSpellingRules: Rule[] = [{ check: checkInvariantQuantifier }];

export const quantifierRules: Rule[] = [
  { check: checkNumberEndingInUno, tags: ['numeral', 'determiner'] },
  { check: checkDeAfterQuantifier, tags: ['pronoun'] },
  { check: checkMuchoBeforeGente, tags: ['adverb'] },
];
