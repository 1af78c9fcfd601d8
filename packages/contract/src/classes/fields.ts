import * as v from 'valibot';
import { createTextSchema, uuidSchema } from '../fields';

export const CLASS_CODE_LENGTH = 6;
export const MAX_TITLE_LENGTH = 100;

export const classCodeSchema = v.pipe(
  v.string(),
  v.transform((code) => code.replace(/[\s-]/g, '').toUpperCase()),
  v.regex(/^[A-Z0-9]+$/),
  v.length(CLASS_CODE_LENGTH),
);

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH);

export const webUrlSchema = v.pipe(v.string(), v.trim(), v.maxLength(2000), v.regex(/^https?:\/\/\P{Cc}+$/iu), v.url());

/** Class events are routed by comparing ids as strings, and PostgreSQL writes them in lower case. */
const idSchema = v.pipe(uuidSchema, v.toLowerCase());

export const classKeySchema = v.object({ classId: idSchema });

/**
 * Identifies a post, resource, quiz, homework, role-play or game.
 * A create request with a stored id replaces that item.
 */
export const classItemKeySchema = v.object({ classId: idSchema, id: idSchema });

export const studentSchema = v.object({ userId: uuidSchema, displayName: v.string() });

export type ClassKey = v.InferOutput<typeof classKeySchema>;
export type ClassItemKey = v.InferOutput<typeof classItemKeySchema>;
