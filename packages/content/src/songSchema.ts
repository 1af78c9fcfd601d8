import { MUSIC_GENRES } from '@coach/domain';
import * as v from 'valibot';
import { id, level, localizedText, text } from './schemaFields';

export const songSchema = v.strictObject({
  id,
  title: text,
  /** A well-known performer, who is not always the writer. */
  artist: text,
  level,
  genre: v.picklist(MUSIC_GENRES),
  isSchoolSuitable: v.boolean(),
  listenFor: localizedText,
  /** Library items that help with the song. */
  itemIds: v.pipe(v.array(id), v.minLength(3)),
});

export type Song = v.InferOutput<typeof songSchema>;
