import {
  countRoundCards,
  createUndoDraft,
  listRoundSizeDrafts,
  type Card,
  type EventDraft,
  type EventOfType,
  type Grade,
  type OwnCard,
} from '@coach/domain';
import { useState } from 'react';
import { useDevice } from '@/device/useDevice';
import { getToday } from '@/device/useToday';
import { countDueCards, findCards, listDueCards } from '@/store/cards';
import { readActivityDay } from '@/store/progress';
import { useLearnerStore } from '@/store/useDocument';
import { useRecordEvents } from '@/store/useProgress';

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
  /** editCard and removeCard return false when the save failed. */
  editCard: (cardId: string, ownCard: OwnCard) => boolean;
  removeCard: (cardId: string) => boolean;
  startRound: () => void;
}

function countScheduledCards(entries: QueueEntry[]): number {
  return entries.filter(({ isPractice }) => !isPractice).length;
}

/** The day's grades and the size of its round are events, so a round continues after a restart or on another phone. */
export function useReviewQueue(): ReviewQueue {
  const store = useLearnerStore();
  const { clock, playHaptic } = useDevice();
  const recordEvents = useRecordEvents();
  const [{ entries, entryIndex, undo }, setRound] = useState(createRound);
  const currentEntry = entries[entryIndex];

  function createRound(): Round {
    const today = getToday(clock);
    const cardCount = countRoundCards(readActivityDay(store, today), countDueCards(store, today));
    return {
      entries: listDueCards(store, today, cardCount).map((card) => ({ card, isPractice: false })),
      entryIndex: 0,
    };
  }

  function buildSizeDrafts(remainingEntries: QueueEntry[]): EventDraft[] {
    return listRoundSizeDrafts(readActivityDay(store, getToday(clock)), countScheduledCards(remainingEntries));
  }

  function gradeCard(grade: Grade): void {
    if (!currentEntry) return;
    const { card, isPractice } = currentEntry;
    const events = isPractice
      ? []
      : recordEvents([...buildSizeDrafts(entries.slice(entryIndex)), { type: 'cardGraded', cardId: card.id, grade }]);
    if (!events) return;

    playHaptic('selection');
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

  function editCard(cardId: string, ownCard: OwnCard): boolean {
    const [card] = recordEvents([{ type: 'cardAdded', cardId, ownCard }]) ? findCards(store, [cardId]) : [];
    if (!card) return false;
    setRound({ entries: entries.map((entry) => (entry.card.id === cardId ? { ...entry, card } : entry)), entryIndex });
    return true;
  }

  function removeCard(cardId: string): boolean {
    const remainingEntries = entries.slice(entryIndex).filter(({ card }) => card.id !== cardId);
    if (!recordEvents([...buildSizeDrafts(remainingEntries), { type: 'cardRemoved', cardId }])) return false;
    setRound({ entries: [...entries.slice(0, entryIndex), ...remainingEntries], entryIndex });
    return true;
  }

  return {
    currentEntry,
    entryIndex,
    entryCount: entries.length,
    cardCount: countScheduledCards(entries),
    forgottenCards: [...new Set(entries.filter(({ isPractice }) => isPractice).map(({ card }) => card))],
    gradeCard,
    undoGrade: undo && undoGrade,
    editCard,
    removeCard,
    startRound: () => setRound(createRound()),
  };
}
