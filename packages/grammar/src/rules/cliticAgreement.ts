import {
  findHeadNoun,
  findPhraseEndingAt,
  findPreposition,
  getPhraseFeatures,
  type NounPhrase,
} from '../analysis/nounPhrases';
import { isFormOf } from '../analysis/patterns';
import { getLemma, getNominal, isPersonNoun, skipAdverbsBefore, skipCommaBefore, type Token } from '../analysis/token';
import { isFiniteVerb, isFormOfAny, isInfinitive } from '../analysis/verbs';
import { ACCUSATIVE_CLITICS } from '../lexicon/functionWords';
import { agreesWith, createNominal, type Paradigm } from '../lexicon/inflection';
import { EPICENE_NOUNS, PARTITIVE_NOUNS, PERSON_OBJECT_VERBS, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { createAgreementFinding, inflectToAgree } from './agreement';
import type { Finding, Rule, RuleContext } from './rule';

const CLITIC_PARADIGM: Paradigm = ['lo', 'la', 'los', 'las'];
const DATIVE_VERBS = createWordSet('dar decir preguntar contar pedir enseñar mostrar explicar regalar escribir enviar');
/** After any other noun, the pronoun may stand for something outside the text: tengo la llave y lo abro. */
const TYPICAL_OBJECTS = new Map([
  [
    'usar',
    createWordSet('bicicleta bici moto coche cámara computadora ordenador tableta móvil teléfono aplicación gafas'),
  ],
  ['llevar', createWordSet('camisa camiseta chaqueta falda gorra bufanda abrigo vestido zapato bota zapatilla gafas')],
  ['comer', createWordSet('manzana naranja fresa uva galleta verdura plátano huevo')],
  ['leer', createWordSet('libro novela revista carta')],
]);
/** With these, a clause introduces a thing that the next one may refer to. */
const INTRODUCING_VERBS = createWordSet('tener comprar recibir encontrar gustar encantar');
const EARLIER_PASSAGE_COUNT = 3;

/** Returns the object that opens the sentence and that clitic repeats: la cena la hago yo, a mi tía la veo poco. */
function findFrontedObject(clitic: Token): NounPhrase | undefined {
  const phrase = findPhraseEndingAt(skipAdverbsBefore(clitic));
  if (phrase?.head.tag !== 'noun' || phrase.first.tag !== 'determiner') return undefined;
  const preposition = findPreposition(phrase);
  if ((preposition ?? phrase.first).previous.tag !== 'boundary') return undefined;

  const { head } = phrase;
  const verb = clitic.next;
  if (preposition) {
    const isPersonObject =
      /^al?$/.test(preposition.word) && isPersonNoun(head) && isFormOfAny(verb, PERSON_OBJECT_VERBS);
    return isPersonObject && !EPICENE_NOUNS.has(getLemma(head)) && !isInfinitive(verb.next) ? phrase : undefined;
  }
  const mayBeSubject = isPersonNoun(head) || verb.entry.verbs.some(({ person }) => person !== '1s');
  // Lo is neuter in "lo pasé bien", and the phrase says when.
  const isAdverbial =
    /^(verdad|curso|vacaciones)$/.test(head.word) || TIME_NOUNS.has(getLemma(head)) || isFormOf(verb, 'pasar');
  return mayBeSubject || isAdverbial || PARTITIVE_NOUNS.has(head.word) ? undefined : phrase;
}

/** Returns the object of the clause before, when no other noun may be meant: tengo una bici y la uso. */
function findEarlierObject(clitic: Token, { passage, earlierPassages }: RuleContext): NounPhrase | undefined {
  const conjunction = skipAdverbsBefore(clitic);
  if (conjunction.word !== 'y' && conjunction.word !== 'pero') return undefined;
  const phrase = findPhraseEndingAt(skipCommaBefore(conjunction));
  if (phrase?.head.tag !== 'noun' || !isFormOfAny(skipAdverbsBefore(phrase.first), INTRODUCING_VERBS)) return undefined;
  const verb = clitic.next;
  // Lo is neuter in "lo llevo bien" and "lo leo todo".
  const mayBeNeuter = /^(todo|bien|mal|fatal)$/.test(verb.next.word);
  if (mayBeNeuter || !TYPICAL_OBJECTS.get(getLemma(verb))?.has(getLemma(phrase.head))) return undefined;

  const features = createNominal(clitic.word, CLITIC_PARADIGM);
  const mayBeReferent = (token: Token): boolean =>
    token.start < clitic.start &&
    (token.tag === 'name' || (token.tag === 'noun' && agreesWith(features, getNominal(token) ?? {})));
  const passages = [...earlierPassages.slice(-EARLIER_PASSAGE_COUNT), passage];
  return passages.some(({ tokens }) => tokens.some(mayBeReferent)) ? undefined : phrase;
}

/** la tarea lo hice ayer, tengo una bici y lo uso */
function checkDirectObjectClitic(token: Token, context: RuleContext): Finding | undefined {
  if (!ACCUSATIVE_CLITICS.has(token.word) || !isFiniteVerb(token.next)) return undefined;
  const object = findFrontedObject(token) ?? findEarlierObject(token, context);
  const clitic = createNominal(token.word, CLITIC_PARADIGM);
  return object && inflectToAgree(token, clitic, { head: object.head, ...getPhraseFeatures(object.head) });
}

/** le dije a mis padres, decirle a mis padres */
function checkDativeNumber(token: Token): Finding | undefined {
  if (!isFormOfAny(token, DATIVE_VERBS)) return undefined;
  const object = isFormOf(token, 'dar') || isFormOf(token, 'contar') ? findHeadNoun(token.next) : undefined;
  const preposition = (object ?? token).next;
  // The phrase may complement the object instead: le contó su visita a los abuelos.
  if (preposition.word !== 'a' || /^(al|del|[mts][iu]s?)$/.test(token.next.word)) return undefined;
  const holder = token.previous.word === 'le' && isFiniteVerb(token) ? token.previous : token;
  const head = preposition.next.tag === 'determiner' ? findHeadNoun(preposition.next) : undefined;
  const hasSingularDative = holder.word === 'le' || token.entry.verbs[0]?.pronouns.at(-1) === 'le';
  if (!hasSingularDative || !head || !isPersonNoun(head) || getNominal(head)?.number !== 'plural') return undefined;
  return createAgreementFinding(holder, {}, { head, number: 'plural' }, `${holder.word}s`);
}

export const cliticAgreementRules: Rule[] = [
  { check: checkDirectObjectClitic, tags: ['clitic'] },
  { check: checkDativeNumber, tags: ['verb'] },
];
