import * as v from 'valibot';
import { LONG_TIMEOUT_MS, type Endpoints } from './endpoint';
import { contentIdSchema, emptySchema, uuidSchema } from './fields';

/** Holds an 8 MB image in base64. */
export const MAX_IMAGE_BODY_BYTES = 11_000_000;

/** A memory picture for an item. When it is ready, id is also the id of its image. */
const pictureSchema = v.object({
  id: uuidSchema,
  itemId: v.string(),
  status: v.picklist(['queued', 'drawing', 'ready', 'failed']),
});

export type Picture = v.InferOutput<typeof pictureSchema>;

export const imageEndpoints = {
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    timeoutMs: LONG_TIMEOUT_MS,
    maxBodyBytes: MAX_IMAGE_BODY_BYTES,
    input: v.object({ base64: v.string() }),
    output: v.object({ id: uuidSchema }),
  },
  getImage: {
    method: 'GET',
    path: '/image',
    input: v.object({ id: uuidSchema }),
    output: v.object({ dataUrl: v.string() }),
  },
  requestPicture: {
    method: 'POST',
    path: '/pictures',
    input: v.object({ itemId: contentIdSchema }),
    output: emptySchema,
  },
  listPictures: {
    method: 'GET',
    path: '/pictures',
    input: emptySchema,
    /** isEnabled is false when the operator has set no image generator. pictures holds the newest of each item. */
    output: v.object({ isEnabled: v.boolean(), pictures: v.array(pictureSchema) }),
  },
} satisfies Endpoints;
