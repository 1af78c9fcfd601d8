import {
  findHeadNoun,
  findPhraseEndingAt,
  findPreposition,
  getPhraseFeatures,
  isCoordinator,
  listPhraseChain,
  type NounPhrase,
} from '../analysis/nounPhrases';
import { findPreviousToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { findController } from '../analysis/predicates';
import {
  getLemma,
  getNominal,
  isClauseBoundary,
  isDelimiter,
  isPersonNoun,
  skipAdverbsBefore,
  type Token,
} from '../analysis/token';
import { canBeFinite, hasAttachedPronoun, hasTense, isFormOfAny } from '../analysis/verbs';
import { agreesWith, differsInGender, type Features, type Nominal } from '../lexicon/inflection';
import { COLORS, LANGUAGES, NATIONALITIES, QUALITY_PARTICIPLES, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { inflectToAgree } from './agreement';
import type { Finding, Rule, RuleContext } from './rule';

/** Forms that also serve as adverbs: habla español rápido. */
const ADVERBIAL_FORMS = createWordSet(`
  rápido lento claro duro alto bajo fuerte debido seguido derecho directo igual mejor peor seguro incluido dado puesto
  visto relativo acorde previo contrario fácil barato caro regular diferente suficiente rapidísimo`);
/** Adjectives that often belong to something other than the noun before them. */
const FLOATING_ADJECTIVES = createWordSet('junto solo primero mismo medio posible mínimo máximo');
/** These, like most participles, may describe the subject from after the object: llegó a casa contento. */
const STATE_ADJECTIVES = createWordSet(`
  contento feliz triste tranquilo nervioso borracho enfermo desnudo descalzo vivo sano listo lleno furioso orgulloso
  ansioso alegre sonriente libre quieto joven inconsciente ileso atento despierto`);
const RESULT_PARTICIPLES = createWordSet('abierto cerrado encendido apagado');
const PRODUCT_PARTICIPLES = createWordSet(
  'escrito construido fabricado diseñado publicado traducido decorado horneado',
);
/** Adjectives that name a kind, and so stay next to their noun. */
const CLASSIFYING_ADJECTIVES = createWordSet(`
  favorito primario secundario universitario escolar académico científico artístico político social cultural musical
  deportivo turístico público nacional internacional tropical eléctrico digital hispanohablante`);
/** Verbs whose subject takes no secondary predicate. */
const STATIVE_VERBS = createWordSet('ser tener haber gustar encantar mantener');
const DURATION_VERBS = createWordSet('llevar estar pasar quedar seguir permanecer vivir tener');
const LANGUAGE_VERBS = createWordSet('hablar aprender estudiar saber entender enseñar practicar');
const MEASURE_NOUNS = createWordSet(
  'año mes semana día hora minuto segundo vez metro centímetro kilo talla grado euro dólar',
);

/** Whether adjective cannot describe the subject of verb, because the two disagree: compré una mesa rotas. */
function excludesSubject(adjective: Token, verb: Token): boolean {
  const hasPronoun = hasPreviousToken(verb, ({ tag }) => tag === 'clitic', 3) || hasAttachedPronoun(verb);
  const subject = verb.tag === 'verb' && !hasPronoun ? findController(verb) : undefined;
  // A singular noun may stand for a group: la familia volvió del viaje cansados.
  const mayBeCollective = subject?.head.tag === 'noun' && !isPersonNoun(subject.head);
  return subject !== undefined && !mayBeCollective && !agreesWith(getNominal(adjective) ?? {}, subject);
}

/** hecho a mano and llamado Roma, unlike hecho polvo and llamado por el jefe */
function describesThing(participle: Token): boolean {
  const lemma = getLemma(participle);
  const { next } = participle;
  if (lemma === 'hecho') return /^(a|de|en|con|por)$/.test(next.word);
  return lemma === 'llamado' ? next.tag !== 'preposition' : PRODUCT_PARTICIPLES.has(lemma) && next.tag !== 'determiner';
}

/** Whether adjective may belong to the verb or its subject, and not to the noun phrase that starts with top. */
function mayModifyClause(adjective: Token, top: NounPhrase, isNested: boolean): boolean {
  const lemma = getLemma(adjective);
  if (CLASSIFYING_ADJECTIVES.has(lemma) || NATIONALITIES.has(lemma)) return false;
  const verb = findPreviousToken(top.first, (token) => token.tag === 'verb' || isDelimiter(token));
  if (
    FLOATING_ADJECTIVES.has(lemma) ||
    (TIME_NOUNS.has(getLemma(top.head)) && (isFormOfAny(verb, DURATION_VERBS) || top.first.tag === 'numeral'))
  ) {
    return true;
  }

  const hasPreposition = findPreposition(top) !== undefined;
  // The language is the object, after the subject or an adverbial: ¿habla tu madre inglés?
  const isLanguageObject = LANGUAGES.has(adjective.word) && isFormOfAny(verb, LANGUAGE_VERBS);
  if (isLanguageObject && (hasPreposition || isPersonNoun(top.head) || /^(gente|familia)$/.test(top.head.word)))
    return true;

  const isStativeComplement = !hasPreposition && isFormOfAny(skipAdverbsBefore(top.first), STATIVE_VERBS);
  const isPreverbal =
    top.first.previous.tag === 'boundary' &&
    !hasPreposition &&
    /^(derecho|alto|bajo|caro|barato|duro|lento)$/.test(adjective.word);
  const describesBarePlural =
    adjective.word === 'diferente' && adjective.previous === top.first && getNominal(top.head)?.number === 'plural';
  if (ADVERBIAL_FORMS.has(adjective.word) && !isPreverbal && !describesBarePlural) {
    return isNested || !isStativeComplement || /^(a|al|que|de)$/.test(adjective.next.word);
  }

  // After an adverbial, the participle may describe an earlier noun: un parque cerca de mi casa llamado El Retiro.
  const describesHead =
    QUALITY_PARTICIPLES.has(lemma) ||
    (RESULT_PARTICIPLES.has(lemma) &&
      isFormOf(top.first.previous, 'dejar') &&
      !hasPreposition &&
      adjective.next.tag !== 'determiner') ||
    (describesThing(adjective) && !hasPreposition && !TIME_NOUNS.has(getLemma(top.head)));
  const isState = STATE_ADJECTIVES.has(lemma) || (hasTense(adjective, 'pastParticiple') && !describesHead);
  return (
    isState &&
    !isStativeComplement &&
    (verb.tag === 'verb' || hasPreposition) &&
    (describesThing(adjective) || !excludesSubject(adjective, verb))
  );
}

/** una casa de madera bonita, un café con leche frío */
function mayModifyOuterNoun(token: Token, adjective: Nominal, [phrase, ...outerPhrases]: NounPhrase[]): boolean {
  if (!phrase) return false;
  // A noun in apposition (el archivo raíz vacío) or a loanword (un set de vasos nuevo) may hide the real head.
  const { previous } = phrase.head;
  const followsNoun = previous.tag === 'noun' && agreesWith(adjective, getNominal(previous) ?? {});
  if (followsNoun || (previous.word === 'de' && previous.previous.tag === 'unknown')) return true;

  // A superlative describes the group: una de las playas más famosas.
  const isGroup = /^l[oa]s$|^[mts][iu]s$/.test(phrase.first.word) && /^un[oa]$/.test(outerPhrases[0]?.head.word ?? '');
  if (isGroup && token.previous.word === 'más' && token.previous.previous === phrase.head) return false;

  const isClassifying = CLASSIFYING_ADJECTIVES.has(adjective.lemma);
  const isCompound =
    findPreposition(phrase)?.word.startsWith('de') && !/^([mts][iu]s?|un[oa]?s?)$/.test(phrase.first.word);
  if (isClassifying && token.previous === phrase.head && !isCompound) return false;

  const isTightComplement =
    findPreposition(phrase)?.word.startsWith('de') ||
    (phrase.first === phrase.head && getNominal(phrase.head)?.number === 'singular');
  const isHeavyAdjective =
    token.previous !== phrase.head || hasTense(token, 'pastParticiple') || token.next.tag === 'preposition';
  const isLooseComplement =
    /^(en|sobre)$/.test(findPreposition(phrase)?.word ?? '') && !isTightComplement && !isHeavyAdjective;
  return !isLooseComplement && outerPhrases.some(({ head }) => agreesWith(adjective, getNominal(head) ?? {}));
}

function isCoordinatedPhrase({ first }: NounPhrase): boolean {
  const before = first.previous.tag === 'preposition' ? first.previous.previous : first.previous;
  return isCoordinator(before) && findPhraseEndingAt(before.previous) !== undefined;
}

/** las lenguas inglesa y francesa */
function isDistributive(token: Token, adjective: Nominal, features: Features): boolean {
  const { previous, next } = token;
  const partner = isCoordinator(previous) ? previous.previous : next.word === 'y' ? next.next : undefined;
  const areBothSingular =
    adjective.number === 'singular' && partner?.tag === 'adjective' && getNominal(partner)?.number === 'singular';
  return areBothSingular && !differsInGender(adjective, features) && previous.tag !== 'adverb';
}

/** ojos azul claro, dos años mayor, cada vez más caro, cara a cara */
function isIndependentOfNoun({ word, previous, next }: Token, { head }: NounPhrase): boolean {
  const isCompoundColor = COLORS.has(previous.word) || (COLORS.has(word) && ['adjective', 'noun'].includes(next.tag));
  const isComparative = /^(mayor|menor)/.test(word) || previous.word === 'más' || previous.word === 'menos';
  const isMeasured = (isComparative || head.previous.previous.word === 'y') && MEASURE_NOUNS.has(getLemma(head));
  const opensAbsoluteClause = getLemma(head) === 'vez' && head.previous.word !== 'la';
  return isCompoundColor || isMeasured || opensAbsoluteClause || (next.word === 'a' && next.next.word === word);
}

/** una casa bonito, los ojos verde */
function checkAdjectiveAfterNoun(token: Token, { mode }: RuleContext): Finding | undefined {
  const adjective = token.tag === 'adjective' ? token.entry.adjective : undefined;
  const phrase = adjective && !findHeadNoun(token) ? findPhraseEndingAt(token) : undefined;
  if (!adjective || phrase?.head.tag !== 'noun') return undefined;

  // With no capitals or punctuation, the word may be a name or the verb of another sentence.
  const isPlainAdjective =
    token.entry.isListed && (token.entry.frequency === 'core' || !canBeFinite(token)) && !token.entry.hasCoreVerb;
  if (mode === 'speech' && !isPlainAdjective) return undefined;

  const features = getPhraseFeatures(phrase.head);
  if (
    agreesWith(adjective, features) ||
    isIndependentOfNoun(token, phrase) ||
    isDistributive(token, adjective, features)
  ) {
    return undefined;
  }

  const chain = listPhraseChain(phrase);
  const mayModifyNextNoun = token.next.tag === 'noun' && agreesWith(adjective, getNominal(token.next) ?? {});
  const isFeminineAfterMasculine = adjective.gender === 'feminine' && features.gender === 'masculine';
  const mayCoverCoordination =
    adjective.number === 'plural' && !isFeminineAfterMasculine && chain.some(isCoordinatedPhrase);
  // es alto, de ojos verdes y delgado
  const mayContinuePredicate =
    hasPreviousToken(token, (other) => isCoordinator(other) || other.word === ',', 2) &&
    findPreposition(phrase) !== undefined &&
    hasPreviousToken(
      phrase.first,
      (other) => other.tag === 'adjective' || isFormOf(other, 'ser') || isFormOf(other, 'estar'),
    );
  if (mayModifyNextNoun || mayCoverCoordination || mayContinuePredicate) return undefined;
  if (mayModifyOuterNoun(token, adjective, chain) || mayModifyClause(token, chain.at(-1) ?? phrase, chain.length > 1)) {
    return undefined;
  }
  return inflectToAgree(token, adjective, { ...features, head: phrase.head });
}

/** la más alto, los más caro */
function checkSuperlativeWithoutNoun(token: Token): Finding | undefined {
  const { entry, previous, next } = token;
  const article = previous.previous;
  if ((previous.word !== 'más' && previous.word !== 'menos') || !/^(el|l[ao]s|la)$/.test(article.word))
    return undefined;
  if (
    !entry.adjective ||
    !(isClauseBoundary(next) || next.tag === 'preposition' || next.word === 'del') ||
    isCoordinator(next)
  )
    return undefined;
  const features = article.entry.determiner;
  const copula = skipAdverbsBefore(article);
  const subject = isFormOf(copula, 'ser') ? findController(copula) : undefined;
  // Where the subject agrees with the adjective, the article is the wrong word: esta playa es el más bonita.
  if (features && subject?.gender && agreesWith(entry.adjective, subject) && !agreesWith(entry.adjective, features)) {
    return inflectToAgree(article, features, subject);
  }
  return inflectToAgree(token, entry.adjective, { ...features, head: article });
}

export const adjectiveAgreementRules: Rule[] = [
  { check: checkAdjectiveAfterNoun, tags: ['adjective'] },
  { check: checkSuperlativeWithoutNoun, tags: ['adjective'] },
];
