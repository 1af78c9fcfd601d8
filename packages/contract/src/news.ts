import { LEVELS } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from './endpoint';
import { uuidSchema } from './fields';

const newsStorySchema = v.object({
  id: uuidSchema,
  source: v.string(),
  url: v.string(),
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
  title: v.string(),
  paragraphs: v.array(v.string()),
});

export type NewsStory = v.InferOutput<typeof newsStorySchema>;

export const newsEndpoints = {
  listNews: {
    method: 'GET',
    path: '/news',
    input: v.object({ level: v.picklist(LEVELS) }),
    /** hasFeeds is false when the operator has listed no feed. The newest story is first. */
    output: v.object({ hasFeeds: v.boolean(), stories: v.array(newsStorySchema) }),
  },
} satisfies Endpoints;
