import { rolePlayCardSchema } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { emptySchema, uuidSchema } from '../fields';
import { classItemKeySchema } from './fields';

export const classRolePlaySchema = v.object({ id: uuidSchema, card: rolePlayCardSchema });

export type ClassRolePlay = v.InferOutput<typeof classRolePlaySchema>;

export const rolePlayEndpoints = {
  saveClassRolePlay: {
    method: 'POST',
    path: '/classes/role-plays',
    input: v.object({ ...classItemKeySchema.entries, card: rolePlayCardSchema }),
    output: emptySchema,
  },
} satisfies Endpoints;
