import { endpoints, type ResourceContent } from '@coach/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import type { Draft } from '../../ui/draft';
import { useCreateRequest } from '../../ui/useCreateRequest';
import { getFormText } from '../../ui/Form';

export function useCreateResource(
  classId: string,
  draft: Draft<unknown>,
  readContent: (formData: FormData) => ResourceContent | Promise<ResourceContent>,
): UseMutationResult<unknown, Error, FormData> {
  return useCreateRequest(draft, async ({ api, id, formData }) => {
    const content = await readContent(formData);
    await api.call(endpoints.createResource, { classId, id, title: getFormText(formData, 'title'), content });
  });
}
