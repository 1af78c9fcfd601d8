import type { UiLang } from '@coach/domain';

/** The texts of one feature. The three languages stand side by side, so a missing one is a type error. */
export type MessageGroup = Record<string, Record<UiLang, string>>;
