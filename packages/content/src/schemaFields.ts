import { LEVELS } from '@coach/domain';
import * as v from 'valibot';

export const text = v.pipe(v.string(), v.nonEmpty());
export const id = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/), v.maxLength(80));
export const level = v.picklist(LEVELS);
export const localizedEntries = { es: text, en: text, pt: text };
export const localizedText = v.strictObject(localizedEntries);
