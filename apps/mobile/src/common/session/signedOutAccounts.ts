import { createApiClient, endpoints, hasErrorCode, type Session } from '@coach/contract';
import type { Device } from '@/device/device';
import { readDocument, writeDocument, type StoredDocument } from '@/store/documents';
import type { LocalStore } from '@/store/localStore';
import { deleteLearnerStore, mergeLearnerStore } from '@/store/openStores';

/** An account whose data is on this phone and whose session has ended. Its last token is in the keychain. */
interface SignedOutAccount {
  userId: string;
  email: string;
}

export interface Phone {
  device: Pick<Device, 'apiUrl' | 'fetch' | 'WebSocket' | 'keychain' | 'openDatabase' | 'deleteDatabase'>;
  deviceStore: LocalStore;
}

const accountsDocument: StoredDocument<SignedOutAccount[]> = { key: 'signedOutAccounts', defaultValue: [] };

/** An account that the server has deleted and whose files are still on this phone. */
export const deletedUserIdDocument: StoredDocument<string | null> = { key: 'deletedUserId', defaultValue: null };

/** The address of the session that the server last refused, until the next sign-in. */
export const expiredEmailDocument: StoredDocument<string | null> = { key: 'expiredEmail', defaultValue: null };

/** Format 1 kept one unrevoked token, without its account. */
const FORMAT_1_TOKEN_KEY = 'signedOutToken';

function getTokenKey(userId: string): string {
  return `signedOutToken.${userId}`;
}

function listOtherAccounts(deviceStore: LocalStore, userId: string): SignedOutAccount[] {
  return readDocument(deviceStore, accountsDocument).filter((account) => account.userId !== userId);
}

export async function addSignedOutAccount(
  { device, deviceStore }: Phone,
  { token, userId, email }: Session,
): Promise<void> {
  await device.keychain.setItem(getTokenKey(userId), token);
  writeDocument(deviceStore, accountsDocument, [...listOtherAccounts(deviceStore, userId), { userId, email }]);
}

/** Removes the account's store and token from this phone. */
export async function eraseAccount({ device, deviceStore }: Phone, userId: string): Promise<void> {
  deleteLearnerStore(device, userId);
  writeDocument(deviceStore, expiredEmailDocument, null);
  writeDocument(deviceStore, accountsDocument, listOtherAccounts(deviceStore, userId));
  await device.keychain.deleteItem(getTokenKey(userId));
}

/** Safe to repeat. The server also answers for a revoked or expired token whether its account was deleted. */
async function revokeToken({ device }: Phone, tokenKey: string): Promise<{ isAccountDeleted: boolean }> {
  const token = device.keychain.getItem(tokenKey);
  try {
    if (token) await createApiClient({ ...device, token }).call(endpoints.revokeSession, {});
  } catch (error) {
    if (hasErrorCode(error, 'account_deleted')) return { isAccountDeleted: true };
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
  return { isAccountDeleted: false };
}

/** Revokes the tokens of ended sessions. It stops at the first account that the server has deleted, and returns its id. */
export async function revokeSignedOutTokens(phone: Phone): Promise<{ deletedUserId?: string }> {
  await revokeToken(phone, FORMAT_1_TOKEN_KEY);
  await phone.device.keychain.deleteItem(FORMAT_1_TOKEN_KEY);
  for (const { userId } of readDocument(phone.deviceStore, accountsDocument)) {
    if ((await revokeToken(phone, getTokenKey(userId))).isAccountDeleted) return { deletedUserId: userId };
  }
  return {};
}

/**
 * A server that was restored from a backup older than an account gives its address a new user id.
 * This moves the data of the earlier id into store, unless that account was deleted.
 */
export async function adoptEarlierAccounts(phone: Phone, session: Session, store: LocalStore): Promise<void> {
  for (const { userId, email } of listOtherAccounts(phone.deviceStore, session.userId)) {
    if (email !== session.email || (await revokeToken(phone, getTokenKey(userId))).isAccountDeleted) continue;
    mergeLearnerStore(phone.device, userId, store);
    await eraseAccount(phone, userId);
  }
}
