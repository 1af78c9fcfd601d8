import type { Credentials } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import { deleteAccount } from '../account/service';
import { findUser } from '../session/queries';
import { consumeSignInCode } from '../session/service';

export async function deleteAccountWithCode(
  dependencies: Dependencies,
  credentials: Credentials,
): Promise<{ hadAccount: boolean }> {
  await consumeSignInCode(dependencies, credentials);
  const user = await findUser(dependencies.database, { email: credentials.email });
  if (user) await deleteAccount(dependencies, user.id);
  return { hadAccount: user !== undefined };
}
