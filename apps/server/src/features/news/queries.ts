import type { NewsStory } from '@coach/contract';
import { LEVELS, type Level } from '@coach/domain';
import { sql } from 'kysely';
import type { FeedStory } from '../../adapters/newsFeed/newsFeed';
import type { Database, Retelling } from '../../database/schema';

const MAX_ATTEMPT_COUNT = 3;
const MAX_LISTED_STORY_COUNT = 40;

export interface RetellingTask extends Pick<FeedStory, 'title' | 'summary'> {
  storyId: string;
  level: Level;
}

/** Stores a story whose url is new, and queues one retelling for each level. */
export async function insertStory(database: Database, story: FeedStory, now: Date): Promise<void> {
  await sql`
    with story as (
      insert into news_stories (url, source, title, summary, published_at)
      values (${story.url}, ${story.source}, ${story.title}, ${story.summary}, ${story.publishedAt})
      on conflict (url) do nothing returning id
    )
    insert into news_retellings (story_id, level, next_attempt_at)
    select id, unnest(${LEVELS}::text[]), ${now} from story`.execute(database);
}

/** Takes one queued retelling, newest story first. No process takes it again before retryAt. */
export async function claimRetellingTask(
  database: Database,
  now: Date,
  retryAt: Date,
): Promise<RetellingTask | undefined> {
  const { rows } = await sql<RetellingTask>`
    with task as (
      select story_id, level, title, summary from news_retellings join news_stories on id = story_id
      where retelling is null and attempt_count < ${MAX_ATTEMPT_COUNT} and next_attempt_at <= ${now}
      order by published_at desc limit 1 for update of news_retellings skip locked
    )
    update news_retellings set attempt_count = attempt_count + 1, next_attempt_at = ${retryAt}
    from task where (news_retellings.story_id, news_retellings.level) = (task.story_id, task.level)
    returning task.*`.execute(database);
  return rows[0];
}

export async function saveRetelling(database: Database, task: RetellingTask, retelling: Retelling): Promise<void> {
  await database
    .updateTable('newsRetellings')
    .set({ retelling: JSON.stringify(retelling) })
    .where('storyId', '=', task.storyId)
    .where('level', '=', task.level)
    .execute();
}

export async function deleteStoriesBefore(database: Database, time: Date): Promise<void> {
  await database.deleteFrom('newsStories').where('publishedAt', '<', time).execute();
}

export async function listRetoldStories(database: Database, level: Level): Promise<NewsStory[]> {
  const rows = await database
    .selectFrom('newsStories')
    .innerJoin('newsRetellings', 'storyId', 'id')
    .select(['id', 'source', 'url', 'publishedAt', 'retelling'])
    .where('level', '=', level)
    .where('retelling', 'is not', null)
    .$narrowType<{ retelling: Retelling }>()
    .orderBy('publishedAt', 'desc')
    .limit(MAX_LISTED_STORY_COUNT)
    .execute();
  return rows.map(({ retelling, publishedAt, ...story }) => ({
    ...story,
    ...retelling,
    publishedAt: publishedAt.toISOString(),
  }));
}
