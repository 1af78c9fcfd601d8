import type { Tense } from '@coach/spanish';
import { findMainVerb, mayOpenQuestion } from '../analysis/clauses';
import { hasPreviousToken } from '../analysis/patterns';
import { findSubject } from '../analysis/subjects';
import type { Token } from '../analysis/token';
import {
  findClauseVerb,
  getFiniteReading,
  isFormOfAny,
  isPerfectParticiple,
  reconjugateVerb,
  type FiniteReading,
} from '../analysis/verbs';
import { createWordSet } from '../text/wordLists';
import type { Finding, Rule, RuleContext } from './rule';

const POLITE_VERBS = createWordSet('gustar encantar deber poder querer preferir tener ser decir agradecer');
/** With no subject of their own, these usually share that of the main verb. */
const PERSONAL_VERBS = createWordSet('tener poder querer necesitar ir aprobar ganar conseguir terminar');

function chooseConditionTense(conjunction: Token, verb: Token, { tense }: FiniteReading): Tense | undefined {
  if (conjunction.previous.word === 'como' && !hasPreviousToken(conjunction, ({ word }) => word === 'tanto')) {
    return tense === 'imperfectSubjunctive' ? undefined : 'imperfectSubjunctive';
  }
  const mainVerb = findMainVerb(conjunction, verb);
  const mainTense = getFiniteReading(mainVerb)?.tense;
  if (mayOpenQuestion(conjunction) || !mainTense) return undefined;
  // A conditional of advice or politeness may follow a real condition: si tienes tiempo, deberías ir.
  const isHypothesis =
    mainTense === 'conditional' &&
    !isFormOfAny(mainVerb, POLITE_VERBS) &&
    (verb.entry.verbs[0]?.person === '1s' || verb.previous.word === 'yo') &&
    conjunction.previous.tag === 'boundary';
  if ((tense === 'present' || tense === 'imperfect') && isHypothesis) return 'imperfectSubjunctive';
  if (tense === 'conditional') return mainTense === 'conditional' ? 'imperfectSubjunctive' : undefined;
  if (tense !== 'future' && tense !== 'presentSubjunctive') return undefined;
  return mainTense === 'conditional' ? 'imperfectSubjunctive' : 'present';
}

function conjugateCondition(conjunction: Token, verb: Token, reading: FiniteReading): string | undefined {
  // Tenga is both the first and the third person, so the subject or the main verb decides.
  const mainReading = isFormOfAny(verb, PERSONAL_VERBS) ? getFiniteReading(findMainVerb(conjunction, verb)) : undefined;
  const isFirstPerson =
    (findSubject(verb) ?? mainReading)?.person === '1s' && verb.entry.verbs.some(({ person }) => person === '1s');
  const form = reconjugateVerb(reading, isFirstPerson ? { person: '1s' } : {});
  return form === 'ha' && !isPerfectParticiple(verb.next) ? 'hay' : form;
}

/** si tendría dinero, si tendré tiempo, como si es */
function checkCondition(token: Token, { mode }: RuleContext): Finding | undefined {
  // A transcript lacks the comma of "si no,", which means "otherwise".
  if (mode === 'speech' && token.next.word === 'no') return undefined;
  const verb = token.word === 'si' && !/^(bien|nada)$/.test(token.next.word) ? findClauseVerb(token) : undefined;
  const reading = verb && getFiniteReading(verb);
  const tense = verb && reading && chooseConditionTense(token, verb, reading);
  if (!verb || !reading || !tense) return undefined;
  const reason =
    tense === 'present'
      ? {
          en: 'a real condition after “si” takes the present indicative',
          es: 'una condición real con “si” va en presente de indicativo',
          pt: 'uma condição real com “si” fica no presente do indicativo',
        }
      : {
          en: 'an unreal condition after “si” takes the imperfect subjunctive',
          es: 'una condición irreal con “si” va en imperfecto de subjuntivo',
          pt: 'uma condição irreal com “si” fica no imperfeito do subjuntivo',
        };
  return {
    pattern: 'si_clause',
    first: verb,
    replacement: conjugateCondition(token, verb, { ...reading, tense }),
    reason,
  };
}

export const conditionRules: Rule[] = [{ check: checkCondition, tags: ['conjunction'] }];
