import { unparse } from 'papaparse';

export type CsvRow = (string | number | null)[];

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function downloadCsv(title: string, rows: CsvRow[]): void {
  downloadFile(`${title}.csv`, BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PATTERN }));
}
