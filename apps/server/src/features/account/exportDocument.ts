import type { Database } from '../../database/schema';
import { formatJpegDataUrl } from '../images/dataUrl';
import { findImage } from '../images/queries';
import { listExportPage, listUserTables, type ExportedRow, type UserTable } from './queries';

const PAGE_ROW_COUNT = 200;

async function* readRowPages(database: Database, table: UserTable, userId: string): AsyncGenerator<string[]> {
  let rows: ExportedRow[] = [];
  do {
    rows = await listExportPage(database, table, userId, { afterKey: rows.at(-1)?.key, rowCount: PAGE_ROW_COUNT });
    if (rows.length > 0) yield rows.map(({ json }) => json);
  } while (rows.length === PAGE_ROW_COUNT);
}

/** Each page is one image, with its bytes as dataUrl. */
async function* readImagePages(database: Database, table: UserTable, userId: string): AsyncGenerator<string[]> {
  for await (const page of readRowPages(database, table, userId)) {
    for (const row of page.map((json): { id: string } => JSON.parse(json))) {
      const jpeg = await findImage(database, userId, row.id);
      if (jpeg) yield [JSON.stringify({ ...row, dataUrl: formatJpegDataUrl(jpeg) })];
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
      yield separator + page.join(',');
      separator = ',';
    }
    yield ']';
  }
  yield '}';
}
