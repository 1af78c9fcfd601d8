import { endpoints } from '@coach/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/api/useApi';
import { useUiLang } from '@/i18n/LanguageProvider';

export function useRequestCode(): UseMutationResult<{ codeLength: number }, Error, string> {
  const api = useApi();
  const uiLang = useUiLang();
  return useMutation({ mutationFn: (email: string) => api.call(endpoints.requestSignInCode, { email, uiLang }) });
}
