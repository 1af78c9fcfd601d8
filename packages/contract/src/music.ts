import { LEVELS, MUSIC_GENRES } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from './endpoint';
import { emptySchema, localizedTextSchema } from './fields';

export const musicEndpoints = {
  listSongs: {
    method: 'GET',
    path: '/music',
    input: emptySchema,
    output: v.array(
      v.object({
        id: v.string(),
        title: v.string(),
        artist: v.string(),
        level: v.picklist(LEVELS),
        genre: v.picklist(MUSIC_GENRES),
        isSchoolSuitable: v.boolean(),
        listenFor: localizedTextSchema,
        itemIds: v.array(v.string()),
      }),
    ),
  },
} satisfies Endpoints;
