import type { PersonOrVos } from '@coach/spanish';
import type { Features } from './inflection';

interface SubjectPronoun extends Features {
  person: PersonOrVos;
}

export const SUBJECT_PRONOUNS: ReadonlyMap<string, SubjectPronoun> = new Map<string, SubjectPronoun>([
  ['yo', { person: '1s', number: 'singular' }],
  ['tú', { person: '2s', number: 'singular' }],
  ['vos', { person: 'vos', number: 'singular' }],
  ['usted', { person: '3s', number: 'singular' }],
  ['él', { person: '3s', number: 'singular', gender: 'masculine' }],
  ['ella', { person: '3s', number: 'singular', gender: 'feminine' }],
  // Women also say nosotros of themselves in many regions, so it has no gender here.
  ['nosotros', { person: '1p', number: 'plural' }],
  ['nosotras', { person: '1p', number: 'plural', gender: 'feminine' }],
  ['vosotros', { person: '2p', number: 'plural', gender: 'masculine' }],
  ['vosotras', { person: '2p', number: 'plural', gender: 'feminine' }],
  ['ustedes', { person: '3p', number: 'plural' }],
  ['ellos', { person: '3p', number: 'plural', gender: 'masculine' }],
  ['ellas', { person: '3p', number: 'plural', gender: 'feminine' }],
]);

export const DATIVE_PRONOUNS: Record<PersonOrVos, string> = {
  '1s': 'me',
  '2s': 'te',
  vos: 'te',
  '3s': 'le',
  '1p': 'nos',
  '2p': 'os',
  '3p': 'les',
};

export function isPluralPerson(person: PersonOrVos): boolean {
  return person.endsWith('p');
}
