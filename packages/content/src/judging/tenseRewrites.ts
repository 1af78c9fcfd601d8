import { getVerbForms, type VerbReading } from '@coach/spanish';
import { getBareForm } from './inflection';
import {
  findCliticStart,
  hasEnglishWord,
  isInClass,
  listFiniteReadings,
  listVerbReadings,
  spliceWords,
  type SentenceKey,
} from './words';

const ENGLISH_PRESENT_PROGRESSIVE =
  /(\b(am|is|are)|['’](m|s|re))(n['’]t)?( \w+){0,2} (?!going|coming|\w*thing|morning|evening|\w*(interest|bor|amaz)ing)\w+ing\b/i;

const ENGLISH_PAST_PROGRESSIVE = /\b(was|were)(n['’]t)?( \w+)? (?!going|\w*thing|\w*(interest|bor|amaz)ing)\w+ing\b/i;

const ENGLISH_PAST = /ed\b|\bwe (had|spent|met|took|got|sat|slept|went|left|found|bought)\b/i;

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

  if (infinitive === 'estar') return replaceWith(2, 'gerund', auxiliaryTense);
  if (auxiliaryTense !== 'present') return [];
  if (infinitive === 'ir' && words[index + 1] === 'a' && !hasEnglishWord(key, 'let s'))
    return replaceWith(3, 'infinitive', 'future');
  if (infinitive === 'acabar' && words[index + 1] === 'de')
    return replaceWith(3, 'infinitive', 'preterite').map((sentence) =>
      spliceWords(sentence, findCliticStart(words, index), 0, 'recién'),
    );
  // Latin America uses the preterite for what has happened, but not for what still goes on.
  return infinitive === 'haber' && !words.includes('desde') ? replaceWith(2, 'pastParticiple', 'preterite') : [];
}

function listEquivalentForms(
  words: string[],
  key: SentenceKey,
  { infinitive, tense, person = '3s' }: VerbReading,
): string[] {
  const getProgressiveForm = (): string =>
    `${getBareForm({ infinitive: 'estar', tense, person })} ${getBareForm({ infinitive, tense: 'gerund' })}`;
  switch (tense) {
    case 'future':
      return [`${getBareForm({ infinitive: 'ir', tense: 'present', person })} a ${infinitive}`];
    case 'imperfect':
      if (hasEnglishWord(key, 'used to'))
        return [`${getBareForm({ infinitive: 'soler', tense, person })} ${infinitive}`];
      return ENGLISH_PAST_PROGRESSIVE.test(key.english) ? [getProgressiveForm()] : [];
    case 'imperfectSubjunctive':
      return getVerbForms(infinitive, tense, person);
    case 'preterite':
      return words.some((word) => isInClass(word, 'pastTimeWords'))
        ? []
        : getVerbForms(infinitive, 'presentPerfect', person);
    case 'present':
      if (hasEnglishWord(key, 'll|will') && !words.includes('si')) return getVerbForms(infinitive, 'future', person);
      if (!ENGLISH_PRESENT_PROGRESSIVE.test(key.english) || words.includes('mañana')) return [];
      return [getProgressiveForm()];
    default:
      return [];
  }
}

/** Verb forms that translate the same prompt, such as "iré" and "voy a ir", or "fuera" and "fuese". */
export function rewriteTenses(words: string[], key: SentenceKey): string[][] {
  const sentences = words.flatMap((_, index) =>
    // A preterite can be the form of two verbs (fue), or also a present (decidimos).
    listFiniteReadings(words, index)
      .filter(
        ({ tense }, readingIndex, [firstReading]) =>
          readingIndex === 0 ||
          (tense === 'preterite' && (firstReading?.tense !== 'present' || ENGLISH_PAST.test(key.english))),
      )
      .flatMap((reading) => [
        ...listEquivalentForms(words, key, reading).map((form) => spliceWords(words, index, 1, form)),
        ...rewritePeriphrasis(words, key, index, reading),
      ]),
  );
  return hasEnglishWord(key, 'used to') && !words.includes('antes') ? [...sentences, ['antes', ...words]] : sentences;
}
