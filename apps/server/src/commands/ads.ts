import { readFile } from 'node:fs/promises';
import { localizedTextSchema, webUrlSchema } from '@coach/contract';
import * as v from 'valibot';
import { deleteAd, insertAd, listStoredAds } from '../features/ads/queries';
import { runDatabaseCommand } from './runDatabaseCommand';

const USAGE = 'Usage: npm run ads -- list | add FILE.json | remove ID';

const adFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ title: localizedTextSchema, body: localizedTextSchema, url: v.nullish(webUrlSchema, null) }),
);

await runDatabaseCommand(async (database) => {
  const [action, argument = ''] = process.argv.slice(2);
  if (action === 'add' && argument) {
    const result = v.safeParse(adFileSchema, await readFile(argument, 'utf8'));
    if (!result.success) throw new Error(v.summarize(result.issues));
    await insertAd(database, result.output);
  } else if (action === 'remove' && /^\d+$/.test(argument)) {
    if (!(await deleteAd(database, Number(argument)))) throw new Error(`No ad has id ${argument}`);
  } else if (action !== 'list') {
    throw new Error(USAGE);
  }

  const ads = await listStoredAds(database);
  for (const { id, title, url } of ads) console.log(`${id}\t${title.en}\t${url ?? 'opens Plans'}`);
  if (ads.length === 0) console.log('No ads are listed, so the default ones promote Premium.');
});
