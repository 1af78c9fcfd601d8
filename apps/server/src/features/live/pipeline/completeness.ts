import { analyzeVerbForm } from '@coach/spanish';

const createWordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

const FILLERS = createWordSet('eh ehm em mm mmm ah um uh');

/** Words that need something after them. */
const CONTINUATION_WORDS = createWordSet(
  `a al ante con contra de del desde durante en entre hacia hasta para por según sin sobre tras
  el la los las lo un una unos unas mi mis tu tus su sus nuestro nuestra nuestros nuestras
  este esta estos estas ese esa esos esas aquel aquella cada otro otra otros otras algún algunos algunas ningún
  mucha muchos muchas varios varias cualquier buen gran primer tercer
  y e o u ni pero sino porque que si aunque como cuando donde mientras pues entonces además luego
  me te se nos os le les muy tan casi yo he has ha hemos habéis han hay`,
);

/** Verbs that need a complement, unless an object pronoun has supplied it. */
const CONTINUATION_VERBS = createWordSet(
  `ser estar haber tener ir querer poder deber soler necesitar preferir hacer gustar encantar interesar parecer
  creer pensar decir llamar vivir jugar ver comprar visitar llevar buscar tomar dar poner pedir empezar acabar
  intentar esperar decidir pasar usar tocar encontrar conocer traer`,
);

const CONTINUATION_PHRASE_PATTERN =
  /(^| )(por ejemplo|por eso|sin embargo|o sea|es decir|en mi opinión|a veces|un poco|sobre todo|la verdad)$|^(bueno|a ver|ayer|hoy|normalmente|después|primero)$/;
const OBJECT_PRONOUNS = createWordSet('lo la los las');

function listWords(transcript: string): string[] {
  return transcript.split(' ').filter(Boolean);
}

/** False for silence, and for hesitation sounds alone. */
export function hasWords(transcript: string): boolean {
  return listWords(transcript).some((word) => !FILLERS.has(word));
}

/** Whether a lower-case transcript stops where a sentence cannot, so that the learner is thinking and not finished. */
export function isUnfinished(transcript: string): boolean {
  const [lastWord = '', previousWord = ''] = listWords(transcript).reverse();
  if (FILLERS.has(lastWord) || CONTINUATION_WORDS.has(lastWord) || CONTINUATION_PHRASE_PATTERN.test(transcript))
    return true;
  if (
    lastWord === 'no' ||
    lastWord === 'más' ||
    lastWord === 'también' ||
    lastWord === 'bastante' ||
    lastWord === 'después'
  ) {
    return previousWord !== '' && isUnfinished(transcript.slice(0, -lastWord.length).trim());
  }
  const needsComplement = analyzeVerbForm(lastWord).some(
    ({ infinitive, isExact }) => isExact && CONTINUATION_VERBS.has(infinitive),
  );
  return needsComplement && !OBJECT_PRONOUNS.has(previousWord);
}
