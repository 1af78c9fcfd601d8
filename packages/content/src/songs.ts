// A separate entry point: the server decides who sees the songs, so they stay out of the phone's bundle.
import songs from '../data/songs.json';
import type { Song } from './songSchema';

export function listSongs(): Song[] {
  return songs as Song[];
}
