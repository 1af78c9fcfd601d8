import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '../createRequiredContext';
import type { ApiClient } from './client';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
