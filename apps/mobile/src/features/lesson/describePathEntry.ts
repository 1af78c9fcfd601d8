import { findItems, findTopic, getHeadword, getRegionalItem, type PathEntry } from '@coach/content';
import type { Profile } from '@coach/domain';
import type { Href } from 'expo-router';
import type { FeaturedRowProps } from '@/ui/FeaturedRow';
import type { IconName } from '@/ui/Icon';

export function getTopicIcon(topicId: string): IconName {
  return (findTopic(topicId)?.icon ?? 'notebook-outline') as IconName;
}

export function describePathEntry(
  { unit, lesson }: PathEntry,
  { uiLang, variety }: Profile,
): Pick<FeaturedRowProps, 'title' | 'icon' | 'spanishPreview'> & { href: Href } {
  if (!lesson) return { title: unit.title[uiLang], icon: 'forum-outline', href: `/scene/${unit.id}` };
  const headwords = findItems(lesson.itemIds).map((item) => getHeadword(getRegionalItem(item, variety)));
  return {
    title: lesson.title[uiLang],
    icon: getTopicIcon(unit.topic),
    spanishPreview: headwords.join(' · '),
    href: `/lesson/${lesson.id}`,
  };
}
