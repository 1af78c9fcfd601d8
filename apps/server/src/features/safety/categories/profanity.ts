import { anyOf, type Rule } from '../matcher';

const SWEAR_WORD = anyOf(
  // English
  '(mother)?fu?c?k(s|ed|ers?|ing?)?|(bull|gob)?shi?t(s|e|ty|ting|head)?|bi?tch(es|y)?|cu?nts?|(ass|arse)holes?|arse',
  'dickheads?',
  'wank(ers?|ing)?|bastards?|sluts?|whores?|twats?|bollocks|piss(ed)? off|pussy|tits|(my|your|his|a) (dick|cock)|horny',
  'wtf|stfu',
  'screw you|(you|a|little) prick|(dumb|jack|smart)ass|(my|your|his|her) ass|douche(bag)?|tossers?|feck*|bellend|skank',
  // Spanish. The escape keeps the word apart from "cono", which a plain "ñ" would match too.
  'co\\u00f1(o|azo)|(menudo|eres un|pedazo de|so) capullo|(la|una|que|de) hostias?|mamon(es)?|culer[oa]s?|no mames',
  'malparid[oa]s?|acojon*|que te den(?=$|,)',
  'mierdas?|jod(er|ete|id[oa]s?|as|e)|put[oa]s?|putadas?|hijoputas?|hijueputas?|gilipoll*|cabron(es|a|as)?|cojones',
  'culos?',
  'pollas?|vergas?|follar|tetas|cachond[oa]s?|pendej[oa]s?|ching(ar|a|ad[oa]s?)|carajo|bolud[oa]s?|pelotud[oa]s?',
  'me cago en|concha de tu madre',
  // Portuguese
  'merdas?|bostas?|caralhos?|(?<!\\b(la|una) )porra|fod(er|a|e|eu|id[oa]s?)|fud(er|eu|id[oa]s?)|b[ou]cetas?',
  '(no|o|seu) cu|cuzao|arrombad[oa]s?|fdp|transar',
  'cacete|babacas?|putaria|piroca|vsf|pqp|vai se (ferrar|lascar|danar)',
);

/** Blocked in school mode only, so that other learners can ask what these words mean. */
export const PROFANITY_RULES: Rule[] = [{ name: 'profanity', all: [SWEAR_WORD] }];
