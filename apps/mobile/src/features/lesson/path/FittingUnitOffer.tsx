import { findFittingUnit } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findCardIds } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { useProfile, useProgress, useRecordEvents } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Offers a learner whose cards cover the first units to start after them. */
export function FittingUnitOffer(): ReactElement | null {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const profile = useProfile();
  const recordEvents = useRecordEvents();
  const offer = findFittingUnit(profile, useProgress('completions'), (itemIds) => findCardIds(store, itemIds).size);
  if (!offer) return null;

  const skippedEntries = offer.earlierUnits.flatMap((unit) => [unit, ...unit.lessons]);
  return (
    <Notice tone="accent" icon="debug-step-over" title={t('lesson.fittingUnit')}>
      <Button
        variant="link"
        label={t('lesson.startAtUnit', { title: offer.unit.title[profile.uiLang] })}
        onPress={() => recordEvents(skippedEntries.map(({ id }) => ({ type: 'lessonSkipped', contentId: id })))}
      />
    </Notice>
  );
}
