import { read, utils } from '@e965/xlsx';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export class ListFileError extends Error {
  readonly code: 'notUtf8' | 'notSpreadsheet';

  constructor(code: ListFileError['code'], cause: unknown) {
    super(`bytes must be UTF-8 text or an .xlsx workbook: ${code}`, { cause });
    this.code = code;
  }
}

function readWorkbook(bytes: Uint8Array): string {
  const sheets = Object.values(read(bytes, { type: 'array', dense: true, nodim: true }).Sheets);
  return sheets.map((sheet) => utils.sheet_to_csv(sheet, { FS: '\t', strip: true })).join('\n');
}

/** The text of a UTF-8 file, or every sheet of a workbook as tab-separated text. Throws ListFileError. */
export function readListFile(bytes: Uint8Array): string {
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  try {
    return isWorkbook ? readWorkbook(bytes) : new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ListFileError(isWorkbook ? 'notSpreadsheet' : 'notUtf8', error);
  }
}
