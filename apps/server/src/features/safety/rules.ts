import { ABUSE_RULES } from './categories/abuse';
import { CRIME_RULES } from './categories/crime';
import { GROOMING_RULES } from './categories/grooming';
import { HARMFUL_ADVICE_RULES } from './categories/harmfulAdvice';
import { HATE_RULES } from './categories/hate';
import { PROFANITY_RULES } from './categories/profanity';
import { SELF_HARM_RULES } from './categories/selfHarm';
import { SEXUAL_RULES } from './categories/sexual';
import { SUBSTANCE_RULES } from './categories/substances';
import { compileRules } from './matcher';
import { normalizeSentences } from './normalize';

const UNSAFE_RULES = [
  ...ABUSE_RULES,
  ...CRIME_RULES,
  ...GROOMING_RULES,
  ...HARMFUL_ADVICE_RULES,
  ...HATE_RULES,
  ...SEXUAL_RULES,
  ...SUBSTANCE_RULES,
];

const matchSelfHarmRules = compileRules(SELF_HARM_RULES);
const matchUnsafeRules = compileRules(UNSAFE_RULES);
const matchSchoolRules = compileRules([...UNSAFE_RULES, ...PROFANITY_RULES]);

/** The name of the first self-harm rule that text matches. */
export function findSelfHarmRule(text: string): string | undefined {
  return matchSelfHarmRules(normalizeSentences(text));
}

/** The name of the first rule that blocks text. */
export function findViolatedRule(text: string, schoolMode: boolean): string | undefined {
  return (schoolMode ? matchSchoolRules : matchUnsafeRules)(normalizeSentences(text));
}

/** True when the writer speaks of harming themselves. An accident, or suicide as a social topic, does not count. */
export function mentionsSelfHarm(text: string): boolean {
  return findSelfHarmRule(text) !== undefined;
}

export function violatesSafetyRules(text: string, schoolMode: boolean): boolean {
  return findViolatedRule(text, schoolMode) !== undefined;
}
