import type { UiLang } from '@coach/domain';
import { readLines } from '../../readLines';

export function readDataLines(language: UiLang, fileName: string): string[] {
  return readLines(new URL(`data/${language}/${fileName}.txt`, import.meta.url));
}

/** The lines under each "[name]" heading, by name. */
export function readDataSections(language: UiLang, fileName: string): Record<string, string[]> {
  const sections: Record<string, string[]> = {};
  let sectionLines: string[] = [];
  for (const line of readDataLines(language, fileName)) {
    if (line.startsWith('[')) sections[line.slice(1, -1)] = sectionLines = [];
    else sectionLines.push(line);
  }
  return sections;
}
