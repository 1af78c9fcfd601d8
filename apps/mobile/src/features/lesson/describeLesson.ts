import { findItems, findTopic, getHeadword, type Lesson } from '@coach/content';
import type { UiLang } from '@coach/domain';
import type { FeaturedRowProps } from '@/ui/FeaturedRow';
import type { IconName } from '@/ui/Icon';

export function describeLesson(
  lesson: Lesson,
  uiLang: UiLang,
): Pick<FeaturedRowProps, 'title' | 'icon' | 'spanishPreview'> {
  return {
    title: lesson.title[uiLang],
    icon: (findTopic(lesson.topic)?.icon ?? 'notebook-outline') as IconName,
    spanishPreview: findItems(lesson.itemIds).map(getHeadword).join(' · '),
  };
}
