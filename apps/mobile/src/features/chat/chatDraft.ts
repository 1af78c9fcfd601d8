import type { StoredDocument } from '@/store/documents';
import type { MessageContent } from './useChatOutbox';

export const chatDraftDocument: StoredDocument<MessageContent> = {
  key: 'chatDraft',
  defaultValue: { text: '', photoId: null },
};
