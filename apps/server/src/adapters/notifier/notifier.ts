export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface PushTicket {
  token: string;
  /** Present when the service accepted the message. The receipt later gives the answer of APNs or FCM. */
  receiptId?: string;
  isUnregistered: boolean;
}

export interface Notifier {
  /** Never rejects: a message that fails is dropped, and may have no ticket. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Those of receiptIds whose device is no longer registered. Takes at most MAX_RECEIPT_COUNT. */
  listUnregisteredReceiptIds(receiptIds: string[]): Promise<string[]>;
}

export const MAX_RECEIPT_COUNT = 1000;
