import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { listDueCards } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { useRecordEvents } from '@/store/useProgress';
import {
  computeRoundSize,
  createUndoDraft,
  type Card,
  type EventDraft,
  type EventOfType,
  type Grade,
} from '@coach/domain';
import { useState } from 'react';
import { countDueCards } from '@/store/cards';

interface QueueEntry {
  card: Card;
  /** The card was graded Again in this round. Its next grade changes no schedule. */
  isPractice: boolean;
}

interface Round {
  entries: QueueEntry[];
  entryIndex: number;
  undo?: { entries: QueueEntry[]; gradeEvent: EventOfType<'cardGraded'> | undefined };
}

export interface ReviewQueue {
  currentEntry: QueueEntry | undefined;
  entryIndex: number;
  entryCount: number;
  /** The round's cards, without their repeats. */
  cardCount: number;
  /** The cards whose first grade was Again. */
  forgottenCards: Card[];
  gradeCard: (grade: Grade) => void;
  /** Undefined when there is no grade to undo. */
  undoGrade: (() => void) | undefined;
  startRound: () => void;
}

export function useReviewQueue(): ReviewQueue {
  const store = useLearnerStore();
  const device = useDevice();
  const today = useToday();
  const recordEvents = useRecordEvents();
  const createRound = (): Round => ({
    entries: listDueCards(store, today, computeRoundSize(countDueCards(store, today))).map((card) => ({
      card,
      isPractice: false,
    })),
    entryIndex: 0,
  });
  const [{ entries, entryIndex, undo }, setRound] = useState(createRound);
  const currentEntry = entries[entryIndex];

  function gradeCard(grade: Grade): void {
    if (!currentEntry) return;
    const { card, isPractice } = currentEntry;
    const isLastScheduledCard = !isPractice && entries[entryIndex + 1]?.isPractice !== false;
    const drafts: EventDraft[] = isPractice ? [] : [{ type: 'cardGraded', cardId: card.id, grade }];
    if (isLastScheduledCard) drafts.push({ type: 'activityFinished', kind: 'review' });
    const events = recordEvents(drafts);
    if (!events) return;

    device.playHaptic('selection');
    setRound({
      entries: grade === 'again' ? [...entries, { card, isPractice: true }] : entries,
      entryIndex: entryIndex + 1,
      undo: { entries, gradeEvent: events.find((event) => event.type === 'cardGraded') },
    });
  }

  function undoGrade(): void {
    if (undo && recordEvents(undo.gradeEvent ? [createUndoDraft(undo.gradeEvent)] : [])) {
      setRound({ entries: undo.entries, entryIndex: entryIndex - 1 });
    }
  }

  return {
    currentEntry,
    entryIndex,
    entryCount: entries.length,
    cardCount: entries.filter(({ isPractice }) => !isPractice).length,
    forgottenCards: [...new Set(entries.filter(({ isPractice }) => isPractice).map(({ card }) => card))],
    gradeCard,
    undoGrade: undo && undoGrade,
    startRound: () => setRound(createRound()),
  };
}
