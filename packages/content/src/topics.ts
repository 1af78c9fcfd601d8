import topics from '../data/topics.json';
import type { Topic } from './schemas';

export function listTopics(): Topic[] {
  return topics as Topic[];
}

export function findTopic(id: string): Topic | undefined {
  return listTopics().find((topic) => topic.id === id);
}
