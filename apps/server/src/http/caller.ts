export interface Caller {
  userId: string;
  tokenHash: string;
}

/** Rejects with an ApiError when token has no valid session. */
export type AuthenticateToken = (token: string) => Promise<Caller>;
