import { removeDuplicates } from '../collections';
import { composeAccents, removeAccents } from '../text/normalize';
import { addSuffix } from '../text/stress';
import { IRREGULAR_FEMININES, IRREGULAR_PLURALS } from './exceptions';
import { listInflections } from './inflect';

function includesIgnoringAccents(words: string[], word: string): boolean {
  return words.map(removeAccents).includes(removeAccents(word));
}

function listPossibleSingulars(form: string): string[] {
  const singulars = [form];
  if (!form.endsWith('s')) return singulars;

  IRREGULAR_PLURALS.forEach((plurals, singular) => {
    if (includesIgnoringAccents(plurals, form)) singulars.push(singular);
  });
  singulars.push(form.slice(0, -1));
  if (form.endsWith('es')) singulars.push(addSuffix(form, '', 2));
  if (form.endsWith('ces')) singulars.push(addSuffix(form, 'z', 3));
  return singulars;
}

function listPossibleMasculines(singular: string): string[] {
  const masculines: string[] = [];
  IRREGULAR_FEMININES.forEach((feminine, masculine) => {
    if (feminine === singular) masculines.push(masculine);
  });
  if (singular.endsWith('a')) masculines.push(`${singular.slice(0, -1)}o`, addSuffix(singular, '', 1));
  return masculines;
}

/**
 * Lists the dictionary forms that would inflect to one word, the word itself first.
 * Some are not Spanish words (luces gives luce and luz), so the caller checks them against a word list.
 */
export function findLemmaCandidates(form: string): string[] {
  const word = composeAccents(form).trim().toLowerCase();
  const singulars = listPossibleSingulars(word);
  return removeDuplicates([...singulars, ...singulars.flatMap(listPossibleMasculines)]).filter(
    (lemma) => lemma === word || includesIgnoringAccents(listInflections(lemma), word),
  );
}
