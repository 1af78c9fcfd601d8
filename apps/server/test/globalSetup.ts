import { dropTemplateAndClones } from './databasePool';
import { createMigratedDatabase } from './migratedDatabase';

export default async function createTemplateDatabase(project) {
  const { state, config } = project.vitest;
  // The tests of packages need no PostgreSQL.
  if (state.getPaths().every((path) => path.startsWith(`${config.root}/packages/`))) return;

  const templateName = await createMigratedDatabase();
  project.provide('templateName', templateName);
  return () => dropTemplateAndClones(templateName);
}
