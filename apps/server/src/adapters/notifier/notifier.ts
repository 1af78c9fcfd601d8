export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface Notifier {
  /** Never rejects: a message that fails is dropped. Resolves to the tokens that are no longer registered. */
  sendMessages(messages: PushMessage[]): Promise<string[]>;
}
