import type { StoredDocument } from '@/store/documents';

const MAX_RECENT_VERB_COUNT = 10;

/** Infinitives, the most recent first. */
export const recentVerbsDocument: StoredDocument<string[]> = { key: 'recentVerbs', defaultValue: [] };

export function addRecentVerb(infinitives: string[], infinitive: string): string[] {
  return [...new Set([infinitive, ...infinitives])].slice(0, MAX_RECENT_VERB_COUNT);
}
