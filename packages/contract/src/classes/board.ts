import * as v from 'valibot';
import { LONG_TIMEOUT_MS, type Endpoints } from '../endpoint';
import { createTextSchema, emptySchema, uuidSchema } from '../fields';
import { MAX_IMAGE_BODY_BYTES } from '../images';
import type { SocketEndpoint } from '../sockets';
import { classItemKeySchema, classKeySchema } from './fields';

/** A post is sent in one NOTIFY payload of under 8,000 bytes, and JSON takes up to 6 bytes a character. */
export const MAX_POST_LENGTH = 1200;

export const boardPostSchema = v.object({
  id: uuidSchema,
  body: v.string(),
  hasImage: v.boolean(),
  createdAt: v.string(),
});

export type BoardPost = v.InferOutput<typeof boardPostSchema>;

export const boardEndpoints = {
  createPost: {
    method: 'POST',
    path: '/classes/posts',
    timeoutMs: LONG_TIMEOUT_MS,
    maxBodyBytes: MAX_IMAGE_BODY_BYTES,
    input: v.object({
      ...classItemKeySchema.entries,
      body: createTextSchema(MAX_POST_LENGTH),
      imageBase64: v.optional(v.string()),
    }),
    output: emptySchema,
  },
  getPostImage: {
    method: 'GET',
    path: '/classes/posts/image',
    // createdAt only versions the client's cache: a replaced post keeps its id.
    input: v.object({ ...classItemKeySchema.entries, createdAt: v.optional(v.string()) }),
    output: v.object({ dataUrl: v.string() }),
  },
} satisfies Endpoints;

/** "changed" asks the client to fetch the class again. It is also the first message, which recovers missed posts. */
export const classSocket = {
  path: '/classes/socket',
  input: classKeySchema,
  clientMessage: v.never(),
  serverMessage: v.variant('type', [
    v.object({ type: v.literal('changed'), isContentOnly: v.optional(v.boolean()) }),
    v.object({ type: v.literal('post'), post: boardPostSchema }),
  ]),
} satisfies SocketEndpoint;
