import type { StoredDocument } from '@/store/documents';

/** The address of the session that the server last refused, until the next sign-in. */
export const expiredEmailDocument: StoredDocument<string | null> = { key: 'expiredEmail', defaultValue: null };
