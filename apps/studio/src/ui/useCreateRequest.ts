import { endpoints, hasErrorCode, isTemporaryError, type ApiClient, type JsonEndpoint } from '@coach/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useApiMutation } from '../api/requests';
import type { Draft } from './draft';

/** Sends draft as a new item. After a lost response the id is reused, so the retry replaces what was stored. */
export function useCreateRequest(
  draft: Draft<unknown>,
  sendRequest: (context: { api: ApiClient; id: string; formData: FormData }) => Promise<unknown>,
  changedEndpoint: JsonEndpoint = endpoints.getClass,
): UseMutationResult<unknown, Error, FormData> {
  async function createItem(api: ApiClient, formData: FormData): Promise<void> {
    const previousId = draft.sentId;
    const id = previousId ?? crypto.randomUUID();
    draft.setSentId(id);
    try {
      await sendRequest({ api, id, formData });
    } catch (error) {
      if (!isTemporaryError(error)) draft.setSentId(hasErrorCode(error, 'item_in_use') ? undefined : previousId);
      throw error;
    }
    draft.resetDraft();
  }

  return useApiMutation(createItem, [changedEndpoint]);
}
