import { listUnitWordPacks, type Lesson, type Unit } from '@coach/content';
import type { Level } from '@coach/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useProgress } from '@/store/useProgress';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

const STATUS_MARKS = {
  open: { icon: 'checkbox-blank-outline', iconColor: 'border' },
  finished: { icon: 'check-bold', iconColor: 'success' },
  skipped: { icon: 'debug-step-over', iconColor: 'muted' },
} as const;

interface UnitSheetProps {
  level: Level;
  /** Without a unit, the sheet lists the level's word packs that belong to none. */
  unit?: Unit;
  onClose: () => void;
}

export function UnitSheet({ level, unit, onClose }: UnitSheetProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const completions = useProgress('completions');
  const wordPacks = listUnitWordPacks(level, unit);
  const hasOpenLesson = unit?.lessons.some(({ id }) => !completions[`lesson:${id}`]);

  function renderEntry(id: string, href: Href, title: string, subtitle?: string): ReactElement {
    const completion = completions[`lesson:${id}`];
    const status = completion && (completion.isSkipped ? 'skipped' : 'finished');
    const openEntry = (): void => {
      onClose();
      router.navigate(href);
    };
    return (
      <Row
        key={id}
        {...STATUS_MARKS[status ?? 'open']}
        title={title}
        subtitle={subtitle}
        detail={status && t(`lesson.${status}`)}
        onPress={openEntry}
      />
    );
  }

  const renderLesson = ({ id, title }: Lesson): ReactElement => renderEntry(id, `/lesson/${id}`, title[uiLang]);

  return (
    <Sheet title={unit?.title[uiLang] ?? t('lesson.moreWordPacks')} onClose={onClose}>
      {unit?.lessons.map(renderLesson)}
      {unit &&
        renderEntry(
          unit.id,
          `/scene/${unit.id}`,
          t('scene.title'),
          t(hasOpenLesson ? 'scene.testOutHint' : 'scene.stampHint'),
        )}
      {unit && wordPacks.length > 0 && <SectionHeader title={t('lesson.wordPacks')} />}
      {wordPacks.map(renderLesson)}
    </Sheet>
  );
}
