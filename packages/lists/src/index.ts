export { ANKI_DECK_HEADER } from './anki';
export type { ColumnChoice } from './columns';
export * from './parseWordList';
export * from './readListFile';
