import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import type { NewsFeed } from '../../adapters/newsFeed/newsFeed';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { claimRetellingTask, deleteStoriesBefore, insertStory, saveRetelling } from './queries';
import { retellStory } from './retellStory';

const MAX_STORY_AGE_DAYS = 14;
/** For each feed and run. Each story costs a retelling and a verdict for each level, from the model that serves learners. */
const MAX_STORY_COUNT = 3;
const RETRY_DELAY_MINUTES = 30;
/** A run ends before the next one starts. */
const MAX_RUN_MINUTES = 50;

async function importFeed({ database, clock, logger }: Dependencies, feed: NewsFeed, oldestTime: Date): Promise<void> {
  try {
    const stories = (await feed.fetchStories())
      .filter(({ publishedAt }) => oldestTime <= publishedAt && publishedAt <= addDays(clock.now(), 1))
      .sort((a, b) => b.publishedAt.getTime() - a.publishedAt.getTime());
    for (const story of stories.slice(0, MAX_STORY_COUNT)) await insertStory(database, story, clock.now());
  } catch (err) {
    logger.warn({ err, feed: feed.name }, 'news feed skipped');
  }
}

async function retellQueuedStories(dependencies: Dependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const deadline = addMinutes(clock.now(), MAX_RUN_MINUTES);
  while (clock.now() < deadline) {
    const task = await claimRetellingTask(database, clock.now(), addMinutes(clock.now(), RETRY_DELAY_MINUTES));
    if (!task) return;
    try {
      await saveRetelling(database, task, await retellStory(dependencies, task));
    } catch (err) {
      logger.warn({ err }, 'news retelling failed');
    }
  }
}

export const refreshNewsJob: Job = {
  name: 'refreshNews',
  schedule: '7 * * * *',
  async run(dependencies) {
    const oldestTime = addDays(dependencies.clock.now(), -MAX_STORY_AGE_DAYS);
    await deleteStoriesBefore(dependencies.database, oldestTime);
    await Promise.all(dependencies.newsFeeds.map((feed) => importFeed(dependencies, feed, oldestTime)));
    await retellQueuedStories(dependencies);
  },
};
