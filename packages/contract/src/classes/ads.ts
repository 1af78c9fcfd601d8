import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { emptySchema, localizedTextSchema } from '../fields';

/** An ad with a null url opens Plans. */
const adSchema = v.object({ title: localizedTextSchema, body: localizedTextSchema, url: v.nullable(v.string()) });

export type Ad = v.InferOutput<typeof adSchema>;

export const adEndpoints = {
  /** Empty on every plan but the free one. */
  listAds: { method: 'GET', path: '/ads', input: emptySchema, output: v.array(adSchema) },
} satisfies Endpoints;
