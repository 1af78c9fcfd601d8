import { localDateSchema } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { contentIdSchema, uuidSchema } from '../fields';

/** A null topicId is a full mock. */
export const homeworkSchema = v.object({
  id: uuidSchema,
  topicId: v.nullable(contentIdSchema),
  dueDate: v.nullable(localDateSchema),
});

export type Homework = v.InferOutput<typeof homeworkSchema>;

export const homeworkEndpoints = {} satisfies Endpoints;
