import { getVerbForms, type VerbReading } from '@coach/spanish';
import grammarWords from '../../data/language/grammarWords.json';
import { getBareForm } from './inflection';
import {
  findCliticStart,
  findInfinitiveOrGerund,
  findInPrompt,
  isFormOfClass,
  isInClass,
  listFiniteReadings,
  listGlosses,
  listVerbIndexes,
  listVerbReadings,
  spliceWords,
  splitWords,
  type SentenceKey,
} from './words';

/** The stem of the verb in an English meaning such as "to make". */
const ENGLISH_VERB_STEM_PATTERN = /(?<=\bto )\w{2,}?(?=e?\b)/g;

/** The verb of a condition is never in the future, unlike that of an indirect question: "no sé si irá". */
function isInCondition(words: string[], index: number): boolean {
  const conjunctionIndex = words.slice(0, index).findLastIndex((word) => isInClass(word, 'conjunctions'));
  return (
    words[conjunctionIndex] === grammarWords.if &&
    !isFormOfClass(words[conjunctionIndex - 1], 'indirectQuestionVerbs') &&
    listVerbIndexes(words).find((verbIndex) => verbIndex > conjunctionIndex) === index
  );
}

/** The simple form that can replace the periphrasis at index: ir a or acabar de + infinitive, estar + gerund, or haber + participle. */
function rewritePeriphrasis(
  words: string[],
  key: SentenceKey,
  index: number,
  { infinitive, tense: auxiliaryTense, person }: VerbReading,
): string[][] {
  function replaceWith(length: number, mainTense: VerbReading['tense'], tense: VerbReading['tense']): string[][] {
    const mainVerb = listVerbReadings(words[index + length - 1]).find((reading) => reading.tense === mainTense);
    return mainVerb
      ? [spliceWords(words, index, length, ...mainVerb.pronouns, getBareForm({ ...mainVerb, tense, person }))]
      : [];
  }

  if (infinitive === grammarWords.progressiveAuxiliary) return replaceWith(2, 'gerund', auxiliaryTense);
  if (auxiliaryTense !== 'present') return [];
  if (infinitive === grammarWords.go && words[index + 1] === grammarWords.to && !findInPrompt(key, 'suggestion'))
    return isInCondition(words, index) ? [] : replaceWith(3, 'infinitive', 'future');
  if (infinitive === grammarWords.recentPastAuxiliary && words[index + 1] === grammarWords.of)
    return replaceWith(3, 'infinitive', 'preterite').map((sentence) =>
      spliceWords(sentence, findCliticStart(words, index), 0, grammarWords.recently),
    );
  // Latin America uses the preterite for what has happened, but not for what still goes on.
  return infinitive === grammarWords.perfectAuxiliary && !words.some((word) => isInClass(word, 'continuationWords'))
    ? replaceWith(2, 'pastParticiple', 'preterite')
    : [];
}

/** Whether the verb at index translates englishPhrase. Among several verbs, its dictionary meaning must show that. */
function translatesPhrase(words: string[], index: number, englishPhrase: string | undefined): boolean {
  if (!englishPhrase) return false;
  if (listVerbIndexes(words).length === 1) return true;
  const stems = listGlosses(words[index] ?? '').flatMap(({ entry }) => entry.en.match(ENGLISH_VERB_STEM_PATTERN) ?? []);
  return splitWords(englishPhrase).some((word) => stems.some((stem) => word.startsWith(stem)));
}

function listEquivalentForms(
  words: string[],
  key: SentenceKey,
  index: number,
  { infinitive, tense, person = '3s' }: VerbReading,
): string[] {
  const conjugateAuxiliary = (auxiliary: string): string => getBareForm({ infinitive: auxiliary, tense, person });
  function listProgressiveForms(englishPhrase: string | undefined): string[] {
    if (isInClass(infinitive, 'stativeVerbs') || listVerbReadings(words[index + 1])[0]?.tense === 'gerund') return [];
    if (!translatesPhrase(words, index, englishPhrase)) return [];
    return [`${conjugateAuxiliary(grammarWords.progressiveAuxiliary)} ${getBareForm({ infinitive, tense: 'gerund' })}`];
  }

  switch (tense) {
    case 'future':
      // The future of conjecture, as in "serán las tres", has no form with ir.
      if (!findInPrompt(key, 'anyFuture')) return [];
      return [
        `${getBareForm({ infinitive: grammarWords.go, tense: 'present', person })} ${grammarWords.to} ${infinitive}`,
      ];
    case 'imperfect':
      if (
        infinitive !== grammarWords.habitualAuxiliary &&
        translatesPhrase(words, index, findInPrompt(key, 'pastHabit'))
      )
        return [`${conjugateAuxiliary(grammarWords.habitualAuxiliary)} ${infinitive}`];
      return listProgressiveForms(findInPrompt(key, 'pastProgressive'));
    case 'imperfectSubjunctive': {
      // The polite "quisiera" has no form in -se.
      const isSubordinate = words.slice(0, index).some((word) => isInClass(word, 'subjunctiveOpeners'));
      return isSubordinate || !isInClass(infinitive, 'politeRequestVerbs')
        ? getVerbForms(infinitive, tense, person)
        : [];
    }
    case 'preterite':
      return words.some((word) => isInClass(word, 'pastTimeWords'))
        ? []
        : getVerbForms(infinitive, 'presentPerfect', person);
    case 'present': {
      const hasFuture = words.some((word) => listVerbReadings(word)[0]?.tense === 'future');
      if (!hasFuture && translatesPhrase(words, index, findInPrompt(key, 'willFuture')) && !isInCondition(words, index))
        return getVerbForms(infinitive, 'future', person);
      return words.some((word) => isInClass(word, 'futureTimeWords'))
        ? []
        : listProgressiveForms(findInPrompt(key, 'presentProgressive'));
    }
    default:
      return [];
  }
}

/** The prompt and nextWord decide whether "fue" is of ir or ser, and whether "decidimos" is a present or a preterite. */
function selectReading(
  readings: VerbReading[],
  nextWord: string | undefined,
  key: SentenceKey,
): VerbReading | undefined {
  if (readings[0]?.tense === 'present' && !findInPrompt(key, 'firstPluralPast')) return readings[0];
  const preterites = readings.filter(({ tense }) => tense === 'preterite');
  const isMotion =
    findInPrompt(key, 'motion') ||
    isInClass(nextWord, 'objectMarkers') ||
    findInfinitiveOrGerund(nextWord)?.tense === 'gerund';
  const promptedVerb = isMotion ? grammarWords.go : grammarWords.be;
  return preterites.find(({ infinitive }) => infinitive === promptedVerb) ?? preterites[0] ?? readings[0];
}

/** Verb forms that translate the same prompt, such as "iré" and "voy a ir", or "fuera" and "fuese". */
export function rewriteTenses(words: string[], key: SentenceKey): string[][] {
  const sentences = listVerbIndexes(words).flatMap((index) => {
    const nextWord = words.slice(index + 1).find((word) => !isInClass(word, 'subjectPronouns'));
    const reading = selectReading(listFiniteReadings(words, index), nextWord, key);
    if (!reading) return [];
    const simpleSentences = rewritePeriphrasis(words, key, index, reading);
    if (simpleSentences.length > 0 && reading.tense === 'present') return simpleSentences;
    const forms = listEquivalentForms(words, key, index, reading);
    return [...forms.map((form) => spliceWords(words, index, 1, form)), ...simpleSentences];
  });
  const canAddFormerly = findInPrompt(key, 'pastHabit') && !words.includes(grammarWords.formerly);
  return canAddFormerly ? [...sentences, [grammarWords.formerly, ...words]] : sentences;
}
