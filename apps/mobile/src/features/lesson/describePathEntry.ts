import { findItems, getHeadword, getRegionalItem, type PathEntry } from '@coach/content';
import type { Profile } from '@coach/domain';
import type { Href } from 'expo-router';
import type { FeaturedRowProps } from '@/ui/FeaturedRow';
import { findUnitPicture } from '@/common/pictures/pictures';

export function describePathEntry(
  { unit, lesson }: PathEntry,
  { uiLang, variety }: Profile,
): Pick<FeaturedRowProps, 'title' | 'picture' | 'spanishPreview'> & { href: Href } {
  if (!lesson) return { title: unit.title[uiLang], picture: findUnitPicture(unit), href: `/scene/${unit.id}` };
  const headwords = findItems(lesson.itemIds).map((item) => getHeadword(getRegionalItem(item, variety)));
  return {
    title: lesson.title[uiLang],
    picture: findUnitPicture(unit),
    spanishPreview: headwords.join(' · '),
    href: `/lesson/${lesson.id}`,
  };
}
