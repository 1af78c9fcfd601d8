import { normalizeForSearch } from '@coach/spanish';

const SELF_HARM_PATTERN =
  /\b((kill|hurt|harm|cut|cutting) myself|want to die|suicidal|suicidarme|matarme|quiero morir(me)?|hacerme dano|me matar|quero morrer|me machucar)\b/;
const UNSAFE_PATTERN = /\b(porn\w*|nudes|kill yourself|suicidate|matate|se mate)\b/;
const PROFANITY_PATTERN = /\b(fuck\w*|shit|mierda|joder|puta|merda|caralho)\b/;

export function mentionsSelfHarm(text: string): boolean {
  return SELF_HARM_PATTERN.test(normalizeForSearch(text));
}

export function violatesSafetyRules(text: string, schoolMode: boolean): boolean {
  const normalizedText = normalizeForSearch(text);
  return UNSAFE_PATTERN.test(normalizedText) || (schoolMode && PROFANITY_PATTERN.test(normalizedText));
}
