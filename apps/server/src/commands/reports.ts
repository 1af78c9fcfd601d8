import { writeFile } from 'node:fs/promises';
import { findImage } from '../features/images/queries';
import { listReports } from '../features/reports/queries';
import { runDatabaseCommand } from './runDatabaseCommand';

const USAGE = 'Usage: npm run reports -- list | image USER_ID IMAGE_ID FILE.jpg';

await runDatabaseCommand(async (database) => {
  const [action, userId, imageId, filePath] = process.argv.slice(2);
  if (action === 'list') {
    // JSON escapes the newlines and escape characters in a learner's text.
    for (const { userId, payload } of await listReports(database)) console.log(JSON.stringify({ ...payload, userId }));
  } else if (action === 'image' && userId && imageId && filePath) {
    const jpeg = await findImage(database, userId, imageId);
    if (!jpeg) throw new Error(`User ${userId} has no image with id ${imageId}`);
    await writeFile(filePath, jpeg, { flag: 'wx' });
  } else {
    throw new Error(USAGE);
  }
});
