import { readFileSync } from 'node:fs';

/** The entries of a data file with one entry a line. Empty lines and lines that start with "#" are skipped. */
export function readLines(fileUrl: URL): string[] {
  return readFileSync(fileUrl, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'));
}

/** The entries under each "[name]" heading of a data file, by name. */
export function readSections(fileUrl: URL): Record<string, string[]> {
  const sections: Record<string, string[]> = {};
  let sectionLines: string[] = [];
  for (const line of readLines(fileUrl)) {
    if (line.startsWith('[')) sections[line.slice(1, -1)] = sectionLines = [];
    else sectionLines.push(line);
  }
  return sections;
}
