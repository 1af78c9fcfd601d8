import { compilePhrases, normalizeText } from './matcher';
import { ABUSE_PHRASES } from './phrases/abuse';
import { CONTACT_PHRASES } from './phrases/contact';
import { DANGER_PHRASES } from './phrases/danger';
import { HATE_PHRASES } from './phrases/hate';
import { PROFANITY_PHRASES } from './phrases/profanity';
import { SELF_HARM_PHRASES } from './phrases/selfHarm';
import { SEXUAL_PHRASES } from './phrases/sexual';

const SELF_HARM_PATTERN = compilePhrases(SELF_HARM_PHRASES);
const UNSAFE_PATTERNS = [ABUSE_PHRASES, CONTACT_PHRASES, DANGER_PHRASES, HATE_PHRASES, SEXUAL_PHRASES].map(
  compilePhrases,
);
const SCHOOL_PATTERNS = [...UNSAFE_PATTERNS, compilePhrases(PROFANITY_PHRASES)];

/** True when the writer speaks of harming themselves. An accident, or suicide as a social topic, does not count. */
export function mentionsSelfHarm(text: string): boolean {
  return SELF_HARM_PATTERN.test(normalizeText(text));
}

export function violatesSafetyRules(text: string, schoolMode: boolean): boolean {
  const normalizedText = normalizeText(text);
  return (schoolMode ? SCHOOL_PATTERNS : UNSAFE_PATTERNS).some((pattern) => pattern.test(normalizedText));
}
