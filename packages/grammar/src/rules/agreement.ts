import type { Controller } from '../analysis/predicates';
import { type Subject } from '../analysis/subjects';
import type { Token } from '../analysis/token';
import { listTokens } from '../analysis/token';
import {
  agreesWith,
  differsInGender,
  inflectNominal,
  type Features,
  type Gender,
  type GrammaticalNumber,
  type Nominal,
} from '../lexicon/inflection';
import { getInlineText, type Finding, type Reason } from './rule';

const FEATURE_NAMES: Record<Gender | GrammaticalNumber, Reason> = {
  masculine: { en: 'masculine', es: 'masculino', pt: 'masculino' },
  feminine: { en: 'feminine', es: 'femenino', pt: 'feminino' },
  singular: { en: 'singular', es: 'singular', pt: 'singular' },
  plural: { en: 'plural', es: 'plural', pt: 'plural' },
};

/** Reports that token, whose features are actual, must take those of controller. */
export function createAgreementFinding(
  token: Token,
  actual: Features,
  controller: Controller,
  replacement: string,
): Finding {
  const isGenderError = differsInGender(actual, controller);
  const feature = FEATURE_NAMES[(isGenderError ? controller.gender : controller.number) ?? 'singular'];
  const word = getInlineText(controller.head);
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
  const words = listTokens(subject.first, subject.head).map(getInlineText).join(' ');
  return {
    en: `the verb must agree with its subject, “${words}”`,
    es: `el verbo debe concordar con su sujeto, “${words}”`,
    pt: `o verbo deve concordar com o sujeito, “${words}”`,
  };
}
