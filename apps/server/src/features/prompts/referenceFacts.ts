import { censorWord, findItems, findNote, findWords, getHeadword, getMeaningLang, getSubject } from '@coach/content';
import type { UiLang } from '@coach/domain';
import { getVerbMeaning, getVerbForms, PERSONS, type Tense } from '@coach/spanish';

export interface References {
  noteIds: string[];
  infinitives: string[];
  /** The tenses of each verb that the prompt gets. */
  tenses: Tense[];
  itemIds: string[];
  /** The words that a question is about, whether the course or only the dictionary has them. */
  headwords?: string[];
}

/** What the course and the conjugator say about the subject of a request. */
export interface ReferenceFacts {
  notes: { title: string; text: string; example?: string }[];
  verbs: { infinitive: string; meaning: string; tenses: Partial<Record<Tense, string>> }[];
  words: { es: string; meaning: string; example?: string; warning?: string }[];
}

function describeTense(infinitive: string, tense: Tense): string {
  return PERSONS.flatMap((person) => {
    const forms = getVerbForms(infinitive, tense, person);
    return forms.length > 0 ? `${getSubject(person, tense)} ${forms.join(' / ')}` : [];
  }).join(', ');
}

export function describeReferences(
  { noteIds, infinitives, tenses, itemIds, headwords = [] }: References,
  uiLang: UiLang,
): ReferenceFacts {
  const lang = getMeaningLang(uiLang);
  const entries = headwords.flatMap(findWords).flatMap((word) => ('id' in word ? [] : (censorWord(word) ?? [])));
  return {
    notes: noteIds
      .flatMap((id) => findNote(id) ?? [])
      .map(({ title, body, examples }) => ({
        title: title[uiLang],
        text: body.map((paragraph) => paragraph[uiLang].replaceAll('*', '')).join(' '),
        example: examples[0]?.es,
      })),
    verbs: infinitives.flatMap((infinitive) => {
      const meaning = getVerbMeaning(infinitive, lang);
      if (!meaning) return [];
      return {
        infinitive,
        meaning,
        tenses: Object.fromEntries(tenses.map((tense) => [tense, describeTense(infinitive, tense)])),
      };
    }),
    words: [...findItems(itemIds), ...entries].map((word) => ({
      es: getHeadword(word),
      meaning: word[lang],
      ...('id' in word && { example: word.example.es, warning: word.falseFriend?.[lang] }),
    })),
  };
}
