import { isSentenceInitial, type Token } from '../analysis/token';
import { LANGUAGES, MONTHS, WEEKDAYS } from '../lexicon/wordClasses';
import { isCapitalized, isUpperCase } from '../text/orthography';
import { createWordMap, createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const NATIONALITIES = createWordSet(
  'mexicano americano latino hispano europeo brasileño colombiano argentino estadounidense asiático',
);
const UNACCENTED_LANGUAGES = createWordMap(
  'espanol:español ingles:inglés frances:francés portugues:portugués japones:japonés',
);

function isCommonWordInContext({ word, entry, previous }: Token): boolean {
  // Domingo, Julio and Abril are also given names, and a language that names a school subject keeps its capital.
  if (WEEKDAYS.has(word)) return /^(el|los|cada|este|próximo)$/.test(previous.word);
  if (MONTHS.has(word))
    return (
      previous.word === 'en' ||
      (previous.word === 'de' && previous.previous.kind === 'number' && word !== 'mayo' && word !== 'julio')
    );
  const lemma = UNACCENTED_LANGUAGES.get(word) ?? entry.adjective?.lemma ?? '';
  const followsTrigger =
    previous.word === 'en' ||
    previous.entry.noun !== undefined ||
    previous.entry.verbs.some(({ infinitive }) => /^(hablar|aprender|ser)$/.test(infinitive));
  return (LANGUAGES.has(lemma) || NATIONALITIES.has(lemma)) && followsTrigger;
}

/** hablo Español, el Lunes */
function checkCommonWordCapital(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (token.tag !== 'name' || isSentenceInitial(token) || isUpperCase(token.text)) return undefined;
  const isPartOfName =
    previous.tag === 'name' || isCapitalized(next.text) || (next.word === 'de' && isCapitalized(next.next.text));
  if (isPartOfName || !isCommonWordInContext(token)) return undefined;
  return {
    pattern: 'capitalization',
    first: token,
    replacement: UNACCENTED_LANGUAGES.get(token.word) ?? token.word,
    reason: {
      en: 'days, months, languages and nationalities have no capital letter in Spanish',
      es: 'los días, los meses, los idiomas y las nacionalidades van en minúscula',
      pt: 'dias, meses, idiomas e nacionalidades se escrevem com minúscula',
    },
  };
}

export const capitalizationRules: Rule[] = [checkCommonWordCapital];
