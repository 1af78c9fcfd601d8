/** A history list returns this many of the newest entries. Older ones stay stored, and are exported. */
export const MAX_HISTORY_ENTRY_COUNT = 500;
