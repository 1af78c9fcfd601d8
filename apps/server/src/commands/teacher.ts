import { parseArgs } from 'node:util';
import { emailSchema, queryCountSchema } from '@coach/contract';
import * as v from 'valibot';
import { systemClock } from '../adapters/clock';
import { DEFAULT_MEMBER_LIMIT, makeTeacher } from '../features/classes/teaching/service';
import { runDatabaseCommand } from './runDatabaseCommand';

const USAGE = 'Usage: npm run teacher -- EMAIL [--member-limit COUNT]';

const argumentsSchema = v.object({
  positionals: v.strictTuple([emailSchema]),
  values: v.object({ 'member-limit': v.optional(queryCountSchema, DEFAULT_MEMBER_LIMIT) }),
});

await runDatabaseCommand(async (database) => {
  const options = { 'member-limit': { type: 'string' } } as const;
  const result = v.safeParse(argumentsSchema, parseArgs({ options, allowPositionals: true }));
  if (!result.success) throw new Error(USAGE);

  const [email] = result.output.positionals;
  const memberLimit = result.output.values['member-limit'];
  await makeTeacher({ database, clock: systemClock }, email, memberLimit);
  console.log(`${email} is a teacher, with up to ${memberLimit} students in each class.`);
});
