import type { SocketEndpoint } from '@coach/contract';
import type * as v from 'valibot';
import { expect, vi } from 'vitest';
import { openSocket } from './client';

export function waitUntil(assertion: () => unknown) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 5 });
}

/** Resolves once the server has sent its first message. */
export async function openReadySocket<E extends SocketEndpoint>(
  server: { url: string },
  { token }: { token: string },
  endpoint: E,
  input: v.InferInput<E['input']>,
) {
  const socket = openSocket(server, token, endpoint, input);
  await waitUntil(() => expect(socket.messages).not.toEqual([]));
  return socket;
}
