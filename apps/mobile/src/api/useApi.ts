import type { ApiClient } from '@coach/contract';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '@/createRequiredContext';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
