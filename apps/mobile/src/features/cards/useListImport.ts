import { findWords } from '@coach/content';
import { ApiError, MAX_UPLOAD_BYTES, type ListWord } from '@coach/contract';
import type { CardSource } from '@coach/domain';
import { parseWordList, readListFile, type ColumnChoice, type ParsedWordList } from '@coach/lists';
import { normalizeWords } from '@coach/spanish';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { removeArticle } from '@/common/cards/removeArticle';
import { useDevice } from '@/device/useDevice';
import { buildAdditionDrafts } from '@/store/cards';
import type { StoredDocument } from '@/store/documents';
import { useLearnerStore } from '@/store/useDocument';
import { useDraft } from '@/store/useDraft';
import { useRecordEvents } from '@/store/useProgress';

const listDraftDocument: StoredDocument<{ text: string; choice?: ColumnChoice }> = {
  key: 'listDraft',
  defaultValue: { text: '' },
};

export interface ListImport {
  text: string;
  list: ParsedWordList;
  fileReading: UseMutationResult<void, Error, void>;
  setText: (text: string) => void;
  setChoice: (choice: ColumnChoice) => void;
  /** Returns the number of new cards, or undefined when the save failed. */
  addCards: () => number | undefined;
}

/** A line that is a library item with its meaning, as in the app's own export, is that item's card. */
function toCardSource({ es, meaning }: ListWord): CardSource {
  const item = [removeArticle(es), normalizeWords(es)]
    .flatMap(findWords)
    .filter((word) => 'id' in word)
    .find(({ en, pt }) => meaning === en || meaning === pt);
  return item ? { itemId: item.id } : { ownCard: { source: 'word', es, prompt: meaning } };
}

export function useListImport(): ListImport {
  const device = useDevice();
  const store = useLearnerStore();
  const recordEvents = useRecordEvents();
  const [draft, setDraft] = useDraft(listDraftDocument);
  const deferredDraft = useDeferredValue(draft);
  const list = useMemo(() => parseWordList(deferredDraft.text, deferredDraft.choice), [deferredDraft]);

  const fileReading = useMutation({
    async mutationFn() {
      const file = await device.pickFile();
      if (!file) return;
      if (file.size > MAX_UPLOAD_BYTES) throw new ApiError('payload_too_large');
      setDraft({ text: readListFile(await file.bytes()) });
    },
  });

  function addCards(): number | undefined {
    const events = recordEvents(buildAdditionDrafts(store, list.words.map(toCardSource)));
    if (events) setDraft(listDraftDocument.defaultValue);
    return events?.length;
  }

  return {
    text: draft.text,
    list,
    fileReading,
    setText(text) {
      fileReading.reset();
      setDraft({ ...draft, text });
    },
    setChoice: (choice) => setDraft({ ...draft, choice }),
    addCards,
  };
}
