/** Every text is plain, with no markup. */
export interface FeedStory {
  url: string;
  source: string;
  title: string;
  summary: string;
  publishedAt: Date;
}

export interface NewsFeed {
  /** Identifies the feed in logs. */
  name: string;
  fetchStories(): Promise<FeedStory[]>;
}
