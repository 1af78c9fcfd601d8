import { findItems, findNote, getHeadword, getMeaningLang, getSubject } from '@coach/content';
import type { UiLang } from '@coach/domain';
import { getVerbMeaning, getVerbForms, PERSONS, type Tense } from '@coach/spanish';

export interface References {
  noteIds: string[];
  infinitives: string[];
  /** The tenses of each verb that the prompt gets. */
  tenses: Tense[];
  itemIds: string[];
}

/** What the course and the conjugator say about the subject of a request. */
export interface ReferenceFacts {
  notes: { title: string; text: string; example?: string }[];
  verbs: { infinitive: string; meaning: string; tenses: Partial<Record<Tense, string>> }[];
  words: { es: string; meaning: string; example: string; warning?: string }[];
}

function describeTense(infinitive: string, tense: Tense): string {
  return PERSONS.flatMap((person) => {
    const forms = getVerbForms(infinitive, tense, person);
    return forms.length > 0 ? `${getSubject(person, tense)} ${forms.join(' / ')}` : [];
  }).join(', ');
}

export function describeReferences(
  { noteIds, infinitives, tenses, itemIds }: References,
  uiLang: UiLang,
): ReferenceFacts {
  const lang = getMeaningLang(uiLang);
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
    words: findItems(itemIds).map((item) => ({
      es: getHeadword(item),
      meaning: item[lang],
      example: item.example.es,
      warning: item.falseFriend?.[lang],
    })),
  };
}
