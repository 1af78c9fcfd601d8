import { describeConnectionError, dropDatabase } from '../dev/databases';
import { createMigratedDatabase } from './startTestServer';

export default async function createTemplateDatabase(project) {
  const templateName = await createMigratedDatabase().catch((cause) => {
    throw new Error(describeConnectionError(cause), { cause });
  });
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
