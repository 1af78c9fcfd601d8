import { MISTAKE_PATTERNS } from '@coach/domain';
import * as v from 'valibot';
import { countSchema } from './fields';

export const correctionSchema = v.object({
  /** UTF-16 offsets into the corrected text; end is exclusive. */
  start: countSchema,
  end: countSchema,
  fix: v.string(),
  message: v.string(),
  pattern: v.picklist(MISTAKE_PATTERNS),
});

export type Correction = v.InferOutput<typeof correctionSchema>;
