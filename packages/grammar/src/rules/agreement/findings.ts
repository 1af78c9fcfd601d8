import { getPhraseFeatures, type Controller, type Subject, type Token } from '../../analysis';
import type { ReasonId } from '../../data/reasons';
import {
  agreesWith,
  differsInGender,
  differsInNumber,
  inflectNominal,
  type Features,
  type Nominal,
} from '../../lexicon/inflection';
import { getPhraseText, replaceToken, type Edit } from '../edits';
import { createFinding, type Finding } from '../rule';

/** The reason names the features of expected that actual lacks. */
function chooseReason(actual: Features, expected: Features): ReasonId {
  const { gender, number = 'singular' } = expected;
  if (!gender || !differsInGender(actual, expected)) return `agreement.${number}`;
  return differsInNumber(actual, expected) ? `agreement.${gender}.${number}` : `agreement.${gender}`;
}

/** Reports that a word whose features are actual must take those of controller. */
export function createAgreementFinding(edit: Edit, actual: Features, controller: Controller): Finding | undefined {
  const { head, coordinationStart = head } = controller;
  return createFinding(chooseReason(actual, controller), edit, { controller: getPhraseText(coordinationStart, head) });
}

/** Reports token, whose reading is nominal, when it disagrees with controller. */
export function requireAgreement(
  token: Token,
  nominal: Nominal | undefined,
  controller: Controller | undefined,
): Finding | undefined {
  if (!nominal || !controller || agreesWith(nominal, controller)) return undefined;
  return createAgreementFinding(replaceToken(token, inflectNominal(nominal, controller)), nominal, controller);
}

/** Reports a masculine token that has no paradigm to inflect. */
export function requireFeminine(token: Token, feminineForm: string, head: Token): Finding | undefined {
  return createFinding('agreement.feminine', replaceToken(token, feminineForm), { controller: head });
}

export function createNounController(head: Token): Controller {
  return { head, ...getPhraseFeatures(head) };
}

export function createVerbAgreementFinding(edit: Edit, { firstToken, head }: Subject): Finding | undefined {
  return createFinding('subjectVerb', edit, { subject: getPhraseText(firstToken, head) });
}
