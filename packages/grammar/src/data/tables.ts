import { readFileSync } from 'node:fs';

/** Returns the lines of a file under data/, without comments and empty lines. */
export function readLines(path: string): string[] {
  const lines = readFileSync(new URL(`../../data/${path}`, import.meta.url), 'utf8').split('\n');
  return lines.map((line) => line.trimEnd()).filter((line) => line !== '' && !line.startsWith('#'));
}

/** Returns the given columns of a tab-separated file whose first line names them. A missing cell is empty. */
export function readTable<Column extends string>(path: string, columns: Column[]): Record<Column, string>[] {
  const [header = [], ...rows] = readLines(path).map((line) => line.split('\t'));
  const missingColumn = columns.find((column) => !header.includes(column));
  if (missingColumn) throw new Error(`${path} must have a column "${missingColumn}"`);
  return rows.map((cells) => {
    const fields = columns.map((column) => [column, cells[header.indexOf(column)] ?? '']);
    return Object.fromEntries(fields) as Record<Column, string>;
  });
}

/** Maps one column of a table to another, leaving out the rows whose value is empty. */
export function readMap(path: string, keyColumn: string, valueColumn: string): ReadonlyMap<string, string> {
  const pairs = readTable(path, [keyColumn, valueColumn]).map(
    (row) => [row[keyColumn] ?? '', row[valueColumn] ?? ''] as const,
  );
  return new Map(pairs.filter(([, value]) => value !== ''));
}

/** Narrows a field of a data file to one of allowedValues, so that a typo fails at load. */
export function parseField<Value extends string>(field: string, allowedValues: readonly Value[]): Value {
  const value = allowedValues.find((allowedValue) => allowedValue === field);
  if (value === undefined) throw new Error(`field must be one of ${allowedValues.join(', ')}, received "${field}"`);
  return value;
}

/** Returns the value that a field of a data file names. An unknown name fails at load. */
export function resolveField<Value>(field: string, valuesByName: Record<string, Value>): Value {
  return valuesByName[parseField(field, Object.keys(valuesByName))] as Value;
}
