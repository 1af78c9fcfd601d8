import { UI_LANGS } from '@coach/domain';
import * as v from 'valibot';

/** A request that would wait longer for the model is refused with coach_busy, and is not charged. */
export const MAX_MODEL_WAIT_MS = 120_000;
/** The longest wait, then a reply and its safety verdict with one retry each, and the model's corrections. */
export const MODEL_TIMEOUT_MS = MAX_MODEL_WAIT_MS + 110_000;

/** For a request with the learner's own words. They decide the language and the helpline of a support reply. */
export const localeEntries = {
  uiLang: v.picklist(UI_LANGS),
  /** The phone's ISO 3166-1 alpha-2 region. An unknown value gets the default helpline. */
  region: v.optional(v.pipe(v.string(), v.maxLength(20))),
};
