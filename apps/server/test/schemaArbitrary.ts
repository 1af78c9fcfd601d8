import fc from 'fast-check';
import * as v from 'valibot';

const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '😀',
  "'; select 1; --",
  '%_\\',
  '__proto__',
  'constructor',
  '=1+1',
  'x'.repeat(5000),
];
const EDGE_CASE_NUMBERS = [0, 1, 2, 3, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER];
const FORMATTED_STRINGS = [
  '0',
  '9007199254740991',
  '2027-03-01',
  '1970-01-01',
  '2999-12-31',
  '2027-02-30',
  '2027-03-01T10:00:00.000Z',
  '2027-02-31T10:00:00.000Z',
  '0000-01-01T00:00:00.000Z',
  '18:30',
  '123456',
  'ABCDEF',
  'Europe/Dublin',
  'fuzz@example.com',
  'https://example.com',
  'ExponentPushToken[abc]',
  'Hola, ¿qué tal?',
];

function pickAccepted(schema, candidates) {
  const accepted = candidates.filter((candidate) => v.safeParse(schema, candidate).success);
  return fc.constantFrom(...(accepted.length > 0 ? accepted : candidates));
}

/** Generates values that mostly pass schema, so that they reach the handler. knownStrings adds real ids. */
export function createSchemaArbitrary(schema, knownStrings: string[]): fc.Arbitrary<unknown> {
  const createChild = (child) => createSchemaArbitrary(child, knownStrings);
  if (schema.wrapped)
    return fc.option(createChild(schema.wrapped), { nil: schema.type === 'nullable' ? null : undefined });
  if (schema.entries)
    return fc.record(
      Object.fromEntries(Object.entries(schema.entries).map(([key, entry]) => [key, createChild(entry)])),
    );
  switch (schema.type) {
    case 'string':
      return pickAccepted(schema, [...EDGE_CASE_STRINGS, ...FORMATTED_STRINGS, ...knownStrings]);
    case 'number':
      return pickAccepted(schema, EDGE_CASE_NUMBERS);
    case 'boolean':
      return fc.boolean();
    case 'literal':
      return fc.constant(schema.literal);
    case 'picklist':
      return fc.constantFrom(...schema.options);
    case 'union':
    case 'variant':
      return fc.oneof(...schema.options.map(createChild));
    case 'array':
      return fc.array(createChild(schema.item), { maxLength: 4 });
    default:
      return fc.jsonValue();
  }
}
