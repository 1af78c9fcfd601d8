import { normalizeWords, removeAccents } from './normalize';

/** Applied in order to each word. Sounds that most speakers merge (s and z, y and ll) share a symbol. */
const SOUND_REWRITES = [
  { spelling: /ch/g, sound: 'C' },
  { spelling: /^r|rr/g, sound: 'R' },
  { spelling: /z|c(?=[eiéí])/g, sound: 's' },
  { spelling: /qu|c/g, sound: 'k' },
  { spelling: /g(?=[eiéí])/g, sound: 'j' },
  { spelling: /gu(?=[eiéí])/g, sound: 'g' },
  { spelling: /ll|y/g, sound: 'i' },
  { spelling: /x/g, sound: 'ks' },
  { spelling: /v/g, sound: 'b' },
  { spelling: /h/g, sound: '' },
];
const REPEATED_SOUND = /(.)\1+/g;

function transcribeWord(word: string): string {
  const sounds = SOUND_REWRITES.reduce((result, { spelling, sound }) => result.replace(spelling, sound), word);
  return removeAccents(sounds);
}

/** One symbol a sound, without stress or word boundaries. Equal sounds merge, so "va a hacer" equals "va hacer". */
export function transcribeSounds(text: string): string {
  return normalizeWords(text).split(' ').map(transcribeWord).join('').replace(REPEATED_SOUND, '$1');
}

export function isHomophone(leftText: string, rightText: string): boolean {
  return transcribeSounds(leftText) === transcribeSounds(rightText);
}
