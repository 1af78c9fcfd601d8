export const MUSIC_GENRES = ['pop', 'rock', 'ballad', 'folk', 'tropical', 'urban', 'flamenco', 'tango'] as const;
