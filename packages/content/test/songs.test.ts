import * as v from 'valibot';
import { expect, it } from 'vitest';
import { findItem } from '../src';
import { listSongs } from '../src/songs';
import { songSchema } from '../src/songSchema';

const songs = listSongs();

it('has at least 60 songs that match their schema', () => {
  expect(v.parse(v.array(songSchema), songs).length).toBeGreaterThanOrEqual(60);
});

it('has unique song ids', () => {
  expect(new Set(songs.map(({ id }) => id)).size).toBe(songs.length);
});

it('takes the vocabulary of songs from the library', () => {
  expect(songs.flatMap(({ itemIds }) => itemIds).filter((id) => !findItem(id))).toEqual([]);
});
