import { endpoints, type ResourceContent } from '@coach/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useApiMutation } from '../../api/requests';
import { getFormText } from '../../ui/Form';

export function useCreateResource(
  classId: string,
  readContent: (formData: FormData) => ResourceContent | Promise<ResourceContent>,
  onSaved?: () => void,
): UseMutationResult<unknown, Error, FormData> {
  return useApiMutation(async ({ api, newId }, formData: FormData) => {
    const content = await readContent(formData);
    await api.call(endpoints.createResource, { classId, id: newId, title: getFormText(formData, 'title'), content });
    onSaved?.();
  });
}
