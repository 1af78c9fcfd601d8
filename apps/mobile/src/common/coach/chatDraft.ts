import type { ChatExchange } from '@coach/contract';
import type { StoredDocument } from '@/store/documents';

export const chatDraftDocument: StoredDocument<Pick<ChatExchange, 'text' | 'photoId'>> = {
  key: 'chatDraft',
  defaultValue: { text: '', photoId: null },
};
