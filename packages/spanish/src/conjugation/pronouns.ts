import wordLists from '../../data/wordLists.json';
import { addSuffix } from '../text/stress';
import type { PersonOrVos } from '../types';

export const REFLEXIVE_PRONOUNS: Record<PersonOrVos, string> = {
  '1s': 'me',
  '2s': 'te',
  '3s': 'se',
  '1p': 'nos',
  '2p': 'os',
  '3p': 'se',
  vos: 'te',
};

export const OBJECT_PRONOUNS = wordLists.objectPronouns.words;

/** Whether pronoun may directly precede nextPronoun. Le and les become se before another third person. */
export function canPrecedePronoun(pronoun: string, nextPronoun: string | undefined): boolean {
  if (nextPronoun === undefined) return true;
  return !pronoun.startsWith('l') && OBJECT_PRONOUNS.indexOf(pronoun) < OBJECT_PRONOUNS.indexOf(nextPronoun);
}

/** Whether the imperative of person can take pronouns: dios is not di + os, nor hablase habla + se. */
export function canAttachPronouns(person: PersonOrVos, pronouns: string[]): boolean {
  const reflexivePronoun = REFLEXIVE_PRONOUNS[person];
  if (pronouns.length === 1 && pronouns[0] === 'se') return reflexivePronoun === 'se';
  return (
    person === '1p' ||
    pronouns.every((pronoun) => (pronoun !== 'te' && pronoun !== 'os') || pronoun === reflexivePronoun)
  );
}

/** Attaches pronouns to an infinitive, a gerund or the affirmative imperative of person. */
export function attachPronouns(form: string, pronouns: string[], person?: PersonOrVos): string {
  const [firstPronoun] = pronouns;
  if (firstPronoun === undefined) return form;

  // A plural imperative loses its last consonant before some pronouns: vámonos, démoselo, levantaos.
  const dropsFinalS = person === '1p' && (firstPronoun === 'nos' || firstPronoun === 'se');
  const dropsFinalD = person === '2p' && firstPronoun === 'os' && form !== 'id';
  return addSuffix(form, pronouns.join(''), dropsFinalS || dropsFinalD ? 1 : 0);
}
