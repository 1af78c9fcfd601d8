import { listNextEntries, listPathUnits, type Unit } from '@coach/content';
import { LEVELS } from '@coach/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalCountdown } from '@/common/profile/GoalCountdown';
import { describePathEntry } from '@/features/lesson/describePathEntry';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProfile, useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Block, SectionHeader } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { FittingUnitOffer } from './FittingUnitOffer';
import { UnitSheet } from './UnitSheet';
import { UnitStop } from './UnitStop';

export function PathScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const completions = useProgress('completions');
  const [level, setLevel] = useState(profile.level);
  const [openSheet, setOpenSheet] = useState<{ unit?: Unit }>();
  const units = listPathUnits(level, profile.goal, useMeaningLang());
  const [nextEntry] = listNextEntries(profile, completions, 1);
  const nextStep = nextEntry && describePathEntry(nextEntry, profile);
  const closedCount = units.filter(({ id }) => completions[`lesson:${id}`]).length;
  const progressLabel = t('lesson.unitProgress', { done: closedCount, total: units.length });

  return (
    <Screen
      title={t('lesson.path')}
      footer={
        nextStep && (
          <Button
            label={t('lesson.openNext', { title: nextStep.title })}
            onPress={() => router.navigate(nextStep.href)}
          />
        )
      }
    >
      <SegmentedControl values={LEVELS} selectedValue={level} getLabel={String} onSelect={setLevel} />
      <GoalCountdown />
      <FittingUnitOffer />
      <Block gap="sm">
        <ProgressBar label={progressLabel} fraction={closedCount / units.length} />
        <Text variant="caption" color="muted">
          {progressLabel}
        </Text>
      </Block>
      {units.map((unit, index) => (
        <UnitStop
          key={unit.id}
          unit={unit}
          index={index}
          isNext={unit === nextEntry?.unit}
          completions={completions}
          onPress={() => setOpenSheet({ unit })}
        />
      ))}
      <SectionHeader title={t('lesson.wordPacks')} />
      <Row icon="cards-outline" title={t('lesson.moreWordPacks')} onPress={() => setOpenSheet({})} />
      {openSheet && <UnitSheet level={level} unit={openSheet.unit} onClose={() => setOpenSheet(undefined)} />}
    </Screen>
  );
}
