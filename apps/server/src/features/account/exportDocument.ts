import type { Database } from '../../database/schema';
import { formatJpegDataUrl } from '../images/dataUrl';
import { findImage } from '../images/queries';
import { listExportPage, listUserTables, type ExportPage, type UserTable } from './queries';

const PAGE_ROW_COUNT = 200;

async function* readRowPages(database: Database, table: UserTable, userId: string): AsyncGenerator<string> {
  let page: ExportPage | undefined;
  do {
    page = await listExportPage(database, table, userId, { afterKey: page?.lastKey, rowCount: PAGE_ROW_COUNT });
    if (page) yield page.json;
  } while (page?.rowCount === PAGE_ROW_COUNT);
}

/** Each page is one image, with its bytes as dataUrl. */
async function* readImagePages(database: Database, table: UserTable, userId: string): AsyncGenerator<string> {
  for await (const page of readRowPages(database, table, userId)) {
    const rows: { id: string }[] = JSON.parse(`[${page}]`);
    for (const row of rows) {
      const jpeg = await findImage(database, userId, row.id);
      if (jpeg) yield JSON.stringify({ ...row, dataUrl: formatJpegDataUrl(jpeg) });
    }
  }
}

/** A JSON object of the user's rows by table name, in chunks. One page of rows is in memory at a time. */
export async function* writeExportDocument(database: Database, userId: string): AsyncGenerator<string> {
  for (const [index, table] of (await listUserTables(database)).entries()) {
    yield `${index === 0 ? '{' : ','}"${table.tableName}":[`;
    const readPages = table.tableName === 'images' ? readImagePages : readRowPages;
    let separator = '';
    for await (const page of readPages(database, table, userId)) {
      yield separator + page;
      separator = ',';
    }
    yield ']';
  }
  yield '}';
}
