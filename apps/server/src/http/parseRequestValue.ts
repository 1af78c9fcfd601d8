import { ApiError } from '@coach/contract';
import * as v from 'valibot';

/** The error names the field and the check, and never repeats the value. */
export function parseRequestValue<Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ApiError('invalid_request', `${v.getDotPath(issue) ?? 'input'} failed the ${issue.type} check`);
}
