import { isSentenceInitial, type Token } from '../analysis/token';
import { isFiniteVerb } from '../analysis/verbs';
import { LANGUAGES, MONTHS, NATIONALITIES, WEEKDAYS } from '../lexicon/wordClasses';
import { isMisspelled } from '../spelling/context';
import { capitalize, isCapitalized, isUpperCase } from '../text/orthography';
import { createWordMap } from '../text/wordLists';
import type { Finding, Rule, RuleContext } from './rule';

const UNACCENTED_LANGUAGES = createWordMap(
  'espanol:español ingles:inglés frances:francés portugues:portugués japones:japonés',
);

function isCommonWordInContext({ word, entry, previous }: Token): boolean {
  // Domingo, Julio and Abril are also given names, and a language that names a school subject keeps its capital.
  if (WEEKDAYS.has(word)) return /^(el|los|cada|este|próximo)$/.test(previous.word);
  if (MONTHS.has(word)) {
    return (
      (previous.word === 'en' && !/^(pens|piens|conf)/.test(previous.previous.word)) ||
      (previous.word === 'de' && previous.previous.kind === 'number' && word !== 'mayo' && word !== 'julio')
    );
  }
  const lemma = UNACCENTED_LANGUAGES.get(word) ?? entry.adjective?.lemma ?? '';
  const followsTrigger =
    (previous.word === 'en' && entry.adjective?.gender !== 'feminine') ||
    (previous.entry.noun !== undefined && previous.text === previous.word && !/^(china|argentina)$/.test(word)) ||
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

/** A message with no full stop is informal, and its lower-case start is left alone. */
function checkSentenceCapital(token: Token, { passage }: RuleContext): Finding | undefined {
  if (token.previous.tag !== 'boundary' || token.kind !== 'word' || token.text !== token.word) return undefined;
  const last = passage.tokens.at(-1);
  const isFullSentence = last?.word === '.' && last.previous.word !== '.' && passage.tokens.some(isFiniteVerb);
  if (!passage.followsFullStop || !isFullSentence) return undefined;
  return {
    pattern: 'capitalization',
    first: token,
    replacement: capitalize(token.word),
    reason: {
      en: 'a sentence starts with a capital letter',
      es: 'la oración empieza con mayúscula',
      pt: 'a frase começa com letra maiúscula',
    },
  };
}

/** vivo en españa */
function checkLowerCaseName(token: Token, { lexicon, speller }: RuleContext): Finding | undefined {
  if (!isMisspelled(token) || token.text !== token.word || speller.findAccentVariants(token.word).length > 0) {
    return undefined;
  }
  return {
    pattern: 'capitalization',
    first: token,
    replacement: lexicon.findSpanishName(token.word),
    reason: {
      en: 'a name starts with a capital letter',
      es: 'los nombres propios empiezan con mayúscula',
      pt: 'nomes próprios começam com letra maiúscula',
    },
  };
}

export const capitalizationRules: Rule[] = [
  { check: checkCommonWordCapital, tags: ['name'] },
  { check: checkLowerCaseName },
];

export const sentenceCapitalRules: Rule[] = [{ check: checkSentenceCapital }];
