import { describeConnectionError } from '../dev/databases';
import { dropTemplateAndClones } from './databasePool';
import { createMigratedDatabase } from './migratedDatabase';

export default async function createTemplateDatabase(project) {
  const templateName = await createMigratedDatabase().catch((cause) => {
    throw new Error(describeConnectionError(cause), { cause });
  });
  project.provide('templateName', templateName);
  return () => dropTemplateAndClones(templateName);
}
