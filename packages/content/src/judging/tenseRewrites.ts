import { getVerbForms, type VerbReading } from '@coach/spanish';
import { getBareForm } from './inflection';
import { isInClass, listFiniteReadings, listVerbReadings, spliceWords, type SentenceKey } from './words';

const ENGLISH_PRESENT_PROGRESSIVE =
  /(\b(am|is|are)|['’](m|s|re))(n['’]t)?( \w+){0,2} (?!going|coming|\w*thing|morning|evening|\w*(interest|bor|amaz)ing)\w+ing\b/i;

/** The simple form that can replace the periphrasis at index: ir a + infinitive, estar + gerund, or haber + participle. */
function rewritePeriphrasis(words: string[], index: number, { infinitive, person }: VerbReading): string[][] {
  function replaceWith(length: number, mainTense: VerbReading['tense'], tense: VerbReading['tense']): string[][] {
    const mainVerb = listVerbReadings(words[index + length - 1]).find((reading) => reading.tense === mainTense);
    return mainVerb
      ? [spliceWords(words, index, length, ...mainVerb.pronouns, getBareForm({ ...mainVerb, tense, person }))]
      : [];
  }

  if (infinitive === 'ir' && words[index + 1] === 'a') return replaceWith(3, 'infinitive', 'future');
  if (infinitive === 'estar') return replaceWith(2, 'gerund', 'present');
  // Latin America uses the preterite for what has happened, but not for what still goes on.
  return infinitive === 'haber' && !words.includes('desde') ? replaceWith(2, 'pastParticiple', 'preterite') : [];
}

function listEquivalentForms(
  words: string[],
  key: SentenceKey,
  { infinitive, tense, person = '3s' }: VerbReading,
): string[] {
  switch (tense) {
    case 'future':
      return [`${getBareForm({ infinitive: 'ir', tense: 'present', person })} a ${infinitive}`];
    case 'imperfectSubjunctive':
      return getVerbForms(infinitive, tense, person);
    case 'preterite':
      return words.some((word) => isInClass(word, 'pastTimeWords'))
        ? []
        : getVerbForms(infinitive, 'presentPerfect', person);
    case 'present':
      if (!ENGLISH_PRESENT_PROGRESSIVE.test(key.english) || words.includes('mañana')) return [];
      return [`${getBareForm({ infinitive: 'estar', tense, person })} ${getBareForm({ infinitive, tense: 'gerund' })}`];
    default:
      return [];
  }
}

/** Verb forms that translate the same prompt, such as "iré" and "voy a ir", or "fuera" and "fuese". */
export function rewriteTenses(words: string[], key: SentenceKey): string[][] {
  return words.flatMap((_, index) => {
    const [reading] = listFiniteReadings(words, index);
    if (!reading) return [];
    const sentences = listEquivalentForms(words, key, reading).map((form) => spliceWords(words, index, 1, form));
    return reading.tense === 'present' ? [...sentences, ...rewritePeriphrasis(words, index, reading)] : sentences;
  });
}
