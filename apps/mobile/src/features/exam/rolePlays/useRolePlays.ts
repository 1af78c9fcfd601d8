import { useMemo } from 'react';
import { buildTypedRolePlay, listRolePlays, type RolePlay } from '@coach/content';
import { endpoints } from '@coach/contract';
import type { RolePlayCard } from '@coach/domain';
import { useApiQuery } from '@/api/useApiQuery';
import { useToday } from '@/device/useToday';
import { useProfile, useProgress } from '@/store/useProgress';

export interface ListedRolePlay extends RolePlay {
  source: 'class' | 'own' | 'course';
  /** As it was typed in. */
  card?: RolePlayCard;
}

interface RolePlays {
  /** The teacher's cards, then the learner's own, then the course's. */
  allRolePlays: ListedRolePlay[];
  /** Those of the plan and of mocks: the typed cards, and the course's while fewer than five are typed. */
  examRolePlays: ListedRolePlay[];
}

const EXAM_ROLE_PLAY_COUNT = 5;

export function useRolePlays(): RolePlays {
  const today = useToday();
  const examYear = Number((useProfile().examDate ?? today).slice(0, 4));
  const ownRolePlays = useProgress('ownRolePlays');
  const classRolePlays = useApiQuery(endpoints.getMyClass, {}).data?.schoolClass?.rolePlays;

  return useMemo(() => {
    const ownCards = Object.entries(ownRolePlays)
      .flatMap(([id, row]) => (row?.card ? { id, card: row.card, source: 'own' as const } : []))
      .sort((a, b) => a.card.title.localeCompare(b.card.title));
    const classCards = (classRolePlays ?? []).map((entry) => ({ ...entry, source: 'class' as const }));
    const typedRolePlays = [...classCards, ...ownCards].map((entry) => ({
      ...buildTypedRolePlay(entry.id, entry.card),
      ...entry,
    }));
    const courseRolePlays = listRolePlays(examYear).map((rolePlay) => ({ ...rolePlay, source: 'course' as const }));
    const allRolePlays = [...typedRolePlays, ...courseRolePlays];
    return {
      allRolePlays,
      examRolePlays: allRolePlays.slice(0, Math.max(EXAM_ROLE_PLAY_COUNT, typedRolePlays.length)),
    };
  }, [ownRolePlays, classRolePlays, examYear]);
}

export function useRolePlay(id: string | undefined): ListedRolePlay | undefined {
  return useRolePlays().allRolePlays.find((rolePlay) => rolePlay.id === id);
}
