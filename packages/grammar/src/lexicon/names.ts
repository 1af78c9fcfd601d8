import { createWordSet } from '../text/wordLists';
import type { Gender } from './inflection';

const FEMININE_NAMES = createWordSet(`
  maría maria ana laura marta lucía elena sara isabel paula julia teresa carmen luisa claudia patricia cristina beatriz
  gabriela daniela camila valentina mariana fernanda juana susana raquel inés pilar mary sarah emma emily anna
  aoife siobhán siobhan niamh ciara saoirse sinéad róisín caoimhe orla aisling juliana larissa letícia bruna`);

const MASCULINE_NAMES = createWordSet(`
  juan pedro carlos luis josé jose pablo miguel diego javier jorge antonio manuel david daniel andrés pepe roberto raúl
  tomás alberto fernando ricardo mateo lucas rafael gabriel mario sergio paco john tom james michael joão
  paulo thiago tiago guilherme felipe gustavo bruno conor cian liam oisín pádraig patrick darragh eoin seán`);

/** Returns undefined for a word that is not a common given name. word is in lower case. */
export function getGivenNameGender(word: string): Gender | undefined {
  if (FEMININE_NAMES.has(word)) return 'feminine';
  return MASCULINE_NAMES.has(word) ? 'masculine' : undefined;
}

export const PLACE_NAMES = createWordSet(`
  españa méxico perú panamá japón canadá áfrica bogotá cancún sudamérica latinoamérica centroamérica bélgica parís
  dublín irlanda brasil portugal francia italia alemania inglaterra europa colombia venezuela guatemala madrid
  barcelona sevilla londres lisboa`);
