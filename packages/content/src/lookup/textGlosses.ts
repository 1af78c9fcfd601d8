import type { TextSpan } from '@coach/domain';
import { analyzeVerbForm, findLemmaCandidates } from '@coach/spanish';
import wordClasses from '../../data/language/wordClasses.json';
import contexts from '../../data/lookup/contexts.json';
import { findGlosses, findWordSpans, type Gloss } from '../glosses';
import { findWords, getPhraseTails, type Word } from './words';

const MAX_PHRASE_WORD_COUNT = 7;
const CONTEXT_LENGTH = 80;
const ARTICLE_GENDERS = new Map(Object.entries(contexts.articleClitics));
const VERBS_BY_NEXT_WORD = new Map(Object.entries(contexts.verbsByNextWord));
const FINAL_CONTRACTION_PATTERN = / (a|de)l$/;

interface Token extends TextSpan {
  /** In lower case. */
  form: string;
}

export interface TextGlosses {
  /** The set phrase that holds the word, or else the word. */
  span: TextSpan;
  glosses: Gloss[];
}

/** The words around span that no punctuation separates from it. */
function listAdjacentTokens(text: string, span: TextSpan): Token[] {
  const offset = Math.max(span.start - CONTEXT_LENGTH, 0);
  let tokens: Token[] = [];
  for (const wordSpan of findWordSpans(text.slice(offset, span.end + CONTEXT_LENGTH))) {
    const [start, end] = [wordSpan.start + offset, wordSpan.end + offset];
    const followsPunctuation = text.slice(tokens.at(-1)?.end ?? start, start).trim() !== '';
    if (followsPunctuation && start > span.start) break;
    if (followsPunctuation) tokens = [];
    tokens.push({ start, end, form: text.slice(start, end).normalize().toLowerCase() });
  }
  return tokens;
}

/** Only the first word of a phrase inflects: "se dio cuenta" is darse cuenta, and "fines de semana" fin de semana. */
function listPhraseHeads(form: string): string[] {
  const infinitives = analyzeVerbForm(form).flatMap(({ infinitive, isExact }) =>
    isExact ? [infinitive, `${infinitive}se`] : [],
  );
  return [...new Set([...(form.length > 3 ? findLemmaCandidates(form) : [form]), ...infinitives])];
}

function findPhraseWords(firstToken: Token, tail: Token[]): Word[] {
  const forms = tail.map(({ form }) => form);
  // A word of degree can follow the verb: "te echo mucho de menos".
  const hasDegreeWord = forms.length > 1 && contexts.degreeWords.includes(forms[0] ?? '');
  const endings = (hasDegreeWord ? [forms, forms.slice(1)] : [forms]).map((words) => ` ${words.join(' ')}`);
  const spellings = new Set(endings.flatMap((ending) => [ending, ending.replace(FINAL_CONTRACTION_PATTERN, ' $1')]));
  return [...spellings]
    .filter((ending) => getPhraseTails().has(ending))
    .flatMap((ending) => listPhraseHeads(firstToken.form).flatMap((head) => findWords(head + ending)));
}

/** The longest phrase that holds the token at tokenIndex. */
function findPhrase(tokens: Token[], tokenIndex: number): TextGlosses | undefined {
  const phrases = tokens.flatMap((firstToken, startIndex) => {
    if (startIndex > tokenIndex || startIndex <= tokenIndex - MAX_PHRASE_WORD_COUNT) return [];
    const followers = tokens.slice(startIndex + 1, startIndex + MAX_PHRASE_WORD_COUNT);
    return followers.flatMap(({ end }, index) => {
      const words =
        startIndex + 1 + index < tokenIndex ? [] : findPhraseWords(firstToken, followers.slice(0, index + 1));
      const glosses = words.map((entry) => ({ entry, readings: [] }));
      return glosses.length > 0 ? { span: { start: firstToken.start, end }, glosses } : [];
    });
  });
  return phrases.sort((left, right) => right.span.end - right.span.start - (left.span.end - left.span.start))[0];
}

function isFiniteVerb({ readings }: Gloss): boolean {
  return readings.length > 0 && readings.every(({ person }) => person);
}

/** Whether a word can be gloss when it follows previousForm, whose likeliest reading is previousWord. */
function canFollow(gloss: Gloss, previousForm: string, previousWord: Word | undefined): boolean {
  const { partOfSpeech, gender } = gloss.entry;
  if (partOfSpeech === 'number') return true;
  const articleGender = ARTICLE_GENDERS.get(previousForm);
  if (articleGender) return partOfSpeech === 'adjective' || gender?.includes(articleGender) === true;
  if (contexts.degreeWords.includes(previousForm)) return !isFiniteVerb(gloss);
  if (contexts.subjectOnlyPronouns.includes(previousForm)) return isFiniteVerb(gloss);

  switch (contexts.articleContractions.includes(previousForm) ? 'determiner' : previousWord?.partOfSpeech) {
    case 'determiner':
    case 'number':
      return partOfSpeech === 'noun' || partOfSpeech === 'adjective';
    case 'preposition':
    case 'verb':
      return !isFiniteVerb(gloss);
    case 'adverb':
    case 'pronoun':
    case 'noun':
    case 'name':
    case undefined:
      return partOfSpeech !== 'noun';
    default:
      return true;
  }
}

/** The word as the verb of the pronouns and auxiliary before it: "me llamo" is llamarse, and "ha hecho" hacer. */
function findVerbPhraseGlosses(previousForms: string[], word: string): Gloss[] {
  const startIndex = previousForms.slice(0, -1).findLastIndex((form) => !wordClasses.clitics.includes(form)) + 1;
  const leadingForms = previousForms.slice(startIndex);
  const mayBeArticle = leadingForms.length === 1 && ARTICLE_GENDERS.has(leadingForms[0] ?? '');
  return mayBeArticle ? [] : findGlosses([...leadingForms, word].join(' ')).filter(isFiniteVerb);
}

/** The last word, unless it is an adjective after a determiner, which still awaits its noun: "un cordial saludo". */
function findGoverningWord(previousForms: string[]): Word | undefined {
  const [earlierWord, lastWord] = [-2, -1].map((index) => findGlosses(previousForms.at(index) ?? '')[0]?.entry);
  return earlierWord?.partOfSpeech === 'determiner' && lastWord?.partOfSpeech === 'adjective' ? earlierWord : lastWord;
}

function findGlossesAfter(previousForms: string[], word: string): Gloss[] {
  const glosses = findGlosses(word);
  const previousForm = previousForms.at(-1);
  if (previousForm === undefined || glosses[0]?.entry.partOfSpeech === 'name') return glosses;

  const verbGlosses = findVerbPhraseGlosses(previousForms, word);
  if (verbGlosses.length > 0) return [...verbGlosses, ...glosses.filter(({ readings }) => readings.length === 0)];

  const previousWord = findGoverningWord(previousForms);
  const fittingGlosses = glosses.filter((gloss) => canFollow(gloss, previousForm, previousWord));
  return [...new Set([...fittingGlosses, ...glosses])];
}

/** The next word tells two verbs with one form apart: "fue al cine" is ir, and not ser. */
function sortByNextWord(glosses: Gloss[], nextForm: string): Gloss[] {
  const infinitive = VERBS_BY_NEXT_WORD.get(nextForm);
  const verbGlosses = glosses.filter(({ readings }) => readings.some((reading) => reading.infinitive === infinitive));
  return [...new Set([...verbGlosses, ...glosses])];
}

/** The glosses of the word at span: its set phrase, then its own readings, the likeliest in this sentence first. */
export function findTextGlosses(text: string, span: TextSpan): TextGlosses {
  const tokens = listAdjacentTokens(text, span);
  const previousForms = tokens.filter(({ start }) => start < span.start).map(({ form }) => form);
  const nextForm = tokens[previousForms.length + 1]?.form ?? '';
  const glosses = sortByNextWord(findGlossesAfter(previousForms, text.slice(span.start, span.end)), nextForm);
  const phrase = findPhrase(tokens, previousForms.length);
  return phrase ? { span: phrase.span, glosses: [...phrase.glosses, ...glosses] } : { span, glosses };
}
