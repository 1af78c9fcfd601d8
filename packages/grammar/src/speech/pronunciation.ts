import { removeAccents } from '@coach/spanish';

/** Applied in order to each word. Sounds that most speakers merge (s and z, y and ll) share a symbol. */
const SOUND_REWRITES = [
  { spelling: /ch/g, sound: 'C' },
  { spelling: /^r|rr/g, sound: 'R' },
  { spelling: /z|c(?=[ei])/g, sound: 's' },
  { spelling: /qu|c/g, sound: 'k' },
  { spelling: /g(?=[ei])/g, sound: 'j' },
  { spelling: /ll|y/g, sound: 'i' },
  { spelling: 'v', sound: 'b' },
  { spelling: 'h', sound: '' },
];
const REPEATED_SOUND = /(.)\1+/g;

function transcribeWord(word: string): string {
  return SOUND_REWRITES.reduce((result, { spelling, sound }) => result.replaceAll(spelling, sound), word);
}

/** Equal sounds merge across a word boundary, so "va a hacer" and "va hacer" have one transcription. */
function transcribeText(text: string): string {
  return removeAccents(text.toLowerCase()).split(' ').map(transcribeWord).join('').replace(REPEATED_SOUND, '$1');
}

/** Whether two texts have the same sounds in connected speech, stress aside. */
export function isHomophone(leftText: string, rightText: string): boolean {
  return transcribeText(leftText) === transcribeText(rightText);
}
