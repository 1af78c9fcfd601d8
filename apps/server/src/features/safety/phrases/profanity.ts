/** Blocked in school mode only, so that other learners can ask what these words mean. */
export const PROFANITY_PHRASES = [
  // English
  '(mother)?fu?c?k(s|ed|ers?|ing?)?|(bull|gob)?shi?t(s|e|ty|ting|head)?|bi?tch(es|y)?|cu?nts?|(ass|arse)holes?|arse|dickheads?',
  'wank(ers?|ing)?|bastards?|sluts?|whores?|twats?|bollocks|piss(ed)? off|pussy|tits|(my|your|his|a) (dick|cock)|horny|wtf|stfu',
  // Spanish
  'mierdas?|jod(er|ete|id[oa]s?|as|e)|put[oa]s?|putadas?|hijoputas?|hijueputas?|gilipoll\\w+|cabron(es|a|as)?|coño|cojones|culos?',
  'pollas?|vergas?|follar|tetas|cachond[oa]s?|pendej[oa]s?|ching(ar|a|ad[oa]s?)|carajo|bolud[oa]s?|pelotud[oa]s?|me cago en|concha de tu madre',
  // Portuguese
  'merdas?|bostas?|caralhos?|(?<!(la|una) )porra|fod(er|a|e|eu|id[oa]s?)|fud(er|eu|id[oa]s?)|b[ou]cetas?|(no|o|seu) cu|cuzao|arrombad[oa]s?|fdp|transar',
];
