import { createLazyGetter } from '../collections';
import { removeAccents } from '../text/normalize';
import type { Verb } from '../types';
import { VERB_MODELS, type VerbModel } from './models';
import verbRows from './verbs.json';

export const USAGE_TAGS = ['vulgar', 'sensitive', 'pronominal', 'impersonal', 'rare'];

export interface VerbEntry {
  verb: Verb;
  /** The index in verbs.json, which is sorted by frequency. */
  rank: number;
  /** One model for each accepted way to conjugate the verb, the usual one first. */
  models: VerbModel[];
}

export interface ParsedInfinitive {
  entry: VerbEntry;
  isReflexive: boolean;
  /** The fixed pronoun of an idiom such as pasarlo or arreglárselas. */
  objectPronoun?: string;
}

const REGULAR_MODELS: VerbModel[] = [{}];
const INFINITIVE_PATTERN = /^(.*r)(se)?(l[aeo]s?)?$/;

function parseVerbRow(row: string[], rank: number): VerbEntry {
  const tags = row[1]?.split(' ') ?? [];
  const models = tags.flatMap((tag) => VERB_MODELS[tag] ?? []);
  const isDefective = models.some((model) => model.missingTenses);
  const verb: Verb = {
    infinitive: row[0] ?? '',
    isIrregular: models.length > 0 && tags[0] !== 'regular',
    isVulgar: tags.includes('vulgar'),
    isSensitive: tags.includes('sensitive'),
    isPronominal: tags.includes('pronominal'),
    isImpersonal: tags.includes('impersonal') || isDefective,
    isDefective,
    isRare: tags.includes('rare'),
  };
  return { verb, rank, models: models.length > 0 ? models : REGULAR_MODELS };
}

export const listEntries = createLazyGetter((): readonly VerbEntry[] => verbRows.map(parseVerbRow));

/** Lists every verb, the most frequent first. */
export const listVerbs = createLazyGetter((): readonly Verb[] => listEntries().map((entry) => entry.verb));

const getEntryIndex = createLazyGetter(
  () => new Map(listEntries().map((entry) => [removeAccents(entry.verb.infinitive), entry])),
);

export function getEntry(unaccentedInfinitive: string): VerbEntry | undefined {
  return getEntryIndex().get(unaccentedInfinitive);
}

export function hasModel(entry: VerbEntry): boolean {
  return entry.models !== REGULAR_MODELS;
}

/** Resolves an infinitive in any letter case, with or without accents and attached pronouns. */
export function parseInfinitive(infinitive: string): ParsedInfinitive | undefined {
  const match = INFINITIVE_PATTERN.exec(removeAccents(infinitive).trim().toLowerCase());
  const entry = getEntry(match?.[1] ?? '');
  return entry && { entry, isReflexive: match?.[2] !== undefined, objectPronoun: match?.[3] };
}

/** Accepts what conjugateVerb accepts: getVerb('quejarse') is the verb quejar. */
export function getVerb(infinitive: string): Verb | undefined {
  return parseInfinitive(infinitive)?.entry.verb;
}

/** Returns the infinitive to show and to conjugate: hablar, quejarse. */
export function getDictionaryForm(verb: Verb): string {
  return verb.isPronominal ? `${verb.infinitive}se` : verb.infinitive;
}

export function isDrillable(verb: Verb): boolean {
  return !verb.isVulgar && !verb.isSensitive && !verb.isImpersonal && !verb.isRare;
}
