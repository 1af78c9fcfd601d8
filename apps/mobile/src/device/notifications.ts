export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's question. channelName is what Android's settings call these notifications. */
  requestPermission(channelName: string): Promise<void>;
  getPushToken(): Promise<string>;
  /** Reports the route of each tapped notification, also of the one that launched the app. */
  subscribeToTaps(listener: (href: string) => void): () => void;
}
