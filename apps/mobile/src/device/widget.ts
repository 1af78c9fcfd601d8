import type { LocalDate } from '@coach/domain';

/** What the home-screen widget shows from the start of date. */
export interface WidgetEntry {
  date: LocalDate;
  title: string;
  word: string;
  meaning: string;
  example: string;
  /** The route that a tap opens. */
  href: string;
}
