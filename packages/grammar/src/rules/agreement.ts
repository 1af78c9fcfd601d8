import type { Controller } from '../analysis/predicates';
import type { Subject } from '../analysis/subjects';
import type { Token } from '../analysis/token';
import {
  agreesWith,
  differsInGender,
  differsInNumber,
  inflectNominal,
  type Features,
  type Gender,
  type GrammaticalNumber,
  type Nominal,
} from '../lexicon/inflection';
import { getPhraseText, type Finding, type Reason } from './rule';

const FEATURE_NAMES: Record<Gender | GrammaticalNumber, Reason> = {
  masculine: { en: 'masculine', es: 'masculino', pt: 'masculino' },
  feminine: { en: 'feminine', es: 'femenino', pt: 'feminino' },
  singular: { en: 'singular', es: 'singular', pt: 'singular' },
  plural: { en: 'plural', es: 'plural', pt: 'plural' },
};

/** Names the features of expected that actual lacks. */
function describeChange(actual: Features, expected: Features): Reason {
  const number = FEATURE_NAMES[expected.number ?? 'singular'];
  if (!expected.gender || !differsInGender(actual, expected)) return number;
  const gender = FEATURE_NAMES[expected.gender];
  if (!differsInNumber(actual, expected)) return gender;
  return { en: `${gender.en} ${number.en}`, es: `${gender.es} ${number.es}`, pt: `${gender.pt} ${number.pt}` };
}

/** Reports that token, whose features are actual, must take those of controller. */
export function createAgreementFinding(
  token: Token,
  actual: Features,
  controller: Controller,
  replacement: string,
): Finding {
  const isGenderError = differsInGender(actual, controller);
  const feature = describeChange(actual, controller);
  const word = getPhraseText(controller.coordinationStart ?? controller.head, controller.head);
  return {
    pattern: isGenderError ? 'agreement.gender' : 'agreement.number',
    first: token,
    replacement,
    reason: {
      en: `it goes with “${word}”, so it must be ${feature.en}`,
      es: `va con “${word}”, así que debe ir en ${feature.es}`,
      pt: `acompanha “${word}”, então deve ficar no ${feature.pt}`,
    },
  };
}

/** Reports token, whose reading is nominal, unless it agrees with controller. */
export function inflectToAgree(token: Token, nominal: Nominal, controller: Controller): Finding | undefined {
  if (agreesWith(nominal, controller)) return undefined;
  return createAgreementFinding(token, nominal, controller, inflectNominal(nominal, controller));
}

export function explainVerbAgreement(subject: Subject): Reason {
  const words = getPhraseText(subject.first, subject.head);
  return {
    en: `the verb must agree with its subject, “${words}”`,
    es: `el verbo debe concordar con su sujeto, “${words}”`,
    pt: `o verbo deve concordar com o sujeito, “${words}”`,
  };
}
