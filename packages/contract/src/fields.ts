import * as v from 'valibot';

export const uuidSchema = v.pipe(v.string(), v.uuid());
export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const queryCountSchema = v.pipe(v.union([v.string(), v.number()]), v.transform(Number), countSchema);
export const contentIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,80}$/));
export const localizedTextSchema = v.object({ en: v.string(), es: v.string(), pt: v.string() });
export const emptySchema = v.object({});

/** Text that a person typed. U+0000 is removed because PostgreSQL cannot store it. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(maxLength),
    v.transform((text) => text.replaceAll('\0', '')),
    v.trim(),
    v.nonEmpty(),
  );
}
