import { describeConnectionError } from '../dev/databases';
import { dropTemplateAndClones } from './databasePool';
import { createMigratedDatabase } from './migratedDatabase';

export default async function createTemplateDatabase(project) {
  const { state, config } = project.vitest;
  // The tests of packages need no PostgreSQL.
  if (state.getPaths().every((path) => path.startsWith(`${config.root}/packages/`))) return;

  const templateName = await createMigratedDatabase().catch((cause) => {
    throw new Error(describeConnectionError(cause), { cause });
  });
  project.provide('templateName', templateName);
  return () => dropTemplateAndClones(templateName);
}
