import { readFileSync } from 'node:fs';

/** The entries of a data file with one entry a line. Empty lines and lines that start with "#" are skipped. */
export function readLines(fileUrl: URL): string[] {
  return readFileSync(fileUrl, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'));
}
