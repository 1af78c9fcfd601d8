import { findLessonUnit, listNextEntries } from '@coach/content';
import { listCompletions } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useProgress } from '@/store/useProgress';
import { FeaturedRow } from '@/ui/FeaturedRow';
import { Block, Split } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { describePathEntry } from './describePathEntry';
import { SidePicture } from '@/ui/Picture';
import { findUnitPicture } from '@/common/pictures/pictures';

const MAX_SKILL_COUNT = 4;

/** The goals of the latest finished lessons or, before the first, that of the next one. */
export function CanDoList(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile();
  const completions = useProgress('completions');
  const skills = listCompletions(completions, 'lesson')
    .sort((a, b) => b.firstDate.localeCompare(a.firstDate) || b.contentId.localeCompare(a.contentId))
    .flatMap(({ contentId }) => {
      const unit = findLessonUnit(contentId);
      const lesson = unit?.lessons.find(({ id }) => id === contentId);
      return unit && lesson ? { unit, title: lesson.title[profile.uiLang] } : [];
    });
  const [latestSkill] = skills;

  if (!latestSkill) {
    const [nextEntry] = listNextEntries(profile, completions, 1);
    if (!nextEntry) return null;
    const { href, title, picture } = describePathEntry(nextEntry, profile);
    return (
      <FeaturedRow
        label={t('lesson.soonCanDo')}
        title={title}
        picture={picture}
        onPress={() => router.navigate(href)}
      />
    );
  }
  return (
    <>
      <Block background="sageSurface">
        <Split trailing={<SidePicture name={findUnitPicture(latestSkill.unit)} size={80} />}>
          <Text role="heading" variant="label" color="success">
            {t('scene.stamped')}
          </Text>
          <Text variant="title">{latestSkill.title}</Text>
        </Split>
      </Block>
      {skills.slice(1, MAX_SKILL_COUNT).map(({ title }) => (
        <Row key={title} icon="check-bold" iconColor="success" title={title} />
      ))}
      <Row icon="map-marker-path" title={t('lesson.path')} onPress={() => router.navigate('/path')} />
    </>
  );
}
