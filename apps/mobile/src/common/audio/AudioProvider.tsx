import { useQuery } from '@tanstack/react-query';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useApi } from '@/api/useApi';
import { createRequiredContext } from '@/createRequiredContext';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { useLearnerStore } from '@/store/useDocument';
import { useProfile, useProgress } from '@/store/useProgress';
import { createAudioService, type AudioService } from './audioService';
import { listUpcomingTexts } from './listUpcomingTexts';

const [AudioServiceContext, useAudioService] = createRequiredContext<AudioService>('AudioServiceContext');
export { useAudioService };

export function AudioProvider({ children }: PropsWithChildren): ReactElement {
  const { player } = useDevice();
  const store = useLearnerStore();
  const api = useApi();
  const today = useToday();
  const { level, goal, variety } = useProfile();
  const completionCount = Object.keys(useProgress('completions')).length;
  const service = useMemo(() => createAudioService(player, store, api, variety), [player, store, api, variety]);

  useQuery({
    queryKey: ['prefetchClips', today, level, goal, variety, completionCount],
    queryFn: async ({ signal }) => {
      await service.prefetchClips(() => listUpcomingTexts(store, today), signal);
      return null;
    },
  });

  return <AudioServiceContext value={service}>{children}</AudioServiceContext>;
}
