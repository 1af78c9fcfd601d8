import { MISTAKE_PATTERNS, type UiLang } from '@coach/domain';
import reasonEntries from '../../data/reasons.json';
import { mapValues } from '../collections';
import { parseField } from './tables';

export type ReasonId = keyof typeof reasonEntries;
export type Translations = Record<UiLang, string>;

/** Completes "Use X instead of Y: …". values fill the {placeholders} of the text in data/reasons.json. */
export interface Reason {
  id: ReasonId;
  values: Record<string, string | Translations>;
}

const PLACEHOLDER = /\{(\w+)\}/g;

const MESSAGE_FORMATS: Record<UiLang, (original: string, replacement: string, reason: string) => string> = {
  en: (original, replacement, reason) => `Use “${replacement}” instead of “${original}”: ${reason}.`,
  es: (original, replacement, reason) => `Usa “${replacement}” en lugar de “${original}”: ${reason}.`,
  pt: (original, replacement, reason) => `Use “${replacement}” em vez de “${original}”: ${reason}.`,
};

const ALTERNATIVE_FORMATS: Record<UiLang, (alternative: string) => string> = {
  en: (alternative) => `Or did you mean “${alternative}”?`,
  es: (alternative) => `¿O querías decir “${alternative}”?`,
  pt: (alternative) => `Ou você quis dizer “${alternative}”?`,
};

export const REASON_IDS = Object.keys(reasonEntries) as ReasonId[];
export const PATTERNS_BY_REASON = mapValues(reasonEntries, ({ pattern }) => parseField(pattern, MISTAKE_PATTERNS));

export function formatMessage(
  original: string,
  replacements: string[],
  { id, values }: Reason,
  uiLang: UiLang,
): string {
  const reason = reasonEntries[id][uiLang].replace(PLACEHOLDER, (_, name: string) => {
    const value = values[name];
    if (value === undefined) throw new Error(`values of reason "${id}" must include "${name}"`);
    return typeof value === 'string' ? value : value[uiLang];
  });
  const [replacement = '', ...alternatives] = replacements.map((text) => text.trim());
  return [
    MESSAGE_FORMATS[uiLang](original, replacement, reason),
    ...alternatives.map(ALTERNATIVE_FORMATS[uiLang]),
  ].join(' ');
}
