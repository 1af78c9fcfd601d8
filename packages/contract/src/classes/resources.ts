import * as v from 'valibot';
import { LONG_TIMEOUT_MS, type Endpoints } from '../endpoint';
import { countSchema, createTextSchema, emptySchema, uuidSchema } from '../fields';
import { MAX_IMAGE_BODY_BYTES } from '../images';
import { classItemKeySchema, titleSchema, webUrlSchema } from './fields';

export const MAX_UPLOAD_BYTES = 8_000_000;
export const MAX_LIST_WORD_COUNT = 5000;
export const MAX_LIST_CELL_LENGTH = 200;

const cellSchema = createTextSchema(MAX_LIST_CELL_LENGTH);
const listWordSchema = v.object({ es: cellSchema, meaning: cellSchema });
/** A vulgar word can be read in the list, and is left out of cards, quizzes and games. */
const storedWordSchema = v.object({ es: v.string(), meaning: v.string(), isVulgar: v.boolean() });

const resourceContentSchema = v.variant('kind', [
  v.object({ kind: v.literal('link'), url: webUrlSchema }),
  v.object({ kind: v.literal('file'), fileName: createTextSchema(255), base64: v.string() }),
  v.object({
    kind: v.literal('wordList'),
    words: v.pipe(v.array(listWordSchema), v.nonEmpty(), v.maxLength(MAX_LIST_WORD_COUNT)),
  }),
]);

export const classResourceSchema = v.object({
  id: uuidSchema,
  title: v.string(),
  summary: v.variant('kind', [
    v.object({ kind: v.literal('link'), url: v.string() }),
    v.object({ kind: v.literal('file'), fileName: v.string() }),
    v.object({ kind: v.literal('wordList'), wordCount: countSchema }),
  ]),
});

export type ListWord = v.InferOutput<typeof listWordSchema>;
export type StoredWord = v.InferOutput<typeof storedWordSchema>;
export type ResourceContent = v.InferOutput<typeof resourceContentSchema>;
export type ClassResource = v.InferOutput<typeof classResourceSchema>;

export const resourceEndpoints = {
  createResource: {
    method: 'POST',
    path: '/classes/resources',
    timeoutMs: LONG_TIMEOUT_MS,
    maxBodyBytes: MAX_IMAGE_BODY_BYTES,
    input: v.object({ ...classItemKeySchema.entries, title: titleSchema, content: resourceContentSchema }),
    output: emptySchema,
  },
  getWordList: {
    method: 'GET',
    path: '/classes/resources/words',
    input: classItemKeySchema,
    output: v.object({ title: v.string(), words: v.array(storedWordSchema) }),
  },
  getResourceFile: {
    method: 'GET',
    path: '/classes/resources/file',
    timeoutMs: LONG_TIMEOUT_MS,
    input: classItemKeySchema,
    contentType: 'application/octet-stream',
  },
} satisfies Endpoints;
