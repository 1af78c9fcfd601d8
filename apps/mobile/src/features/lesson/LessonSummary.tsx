import { findItems, findLessonScript, getRegionalText, type Lesson } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { ItemRow } from '@/common/items/ItemRow';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProfile } from '@/store/useProgress';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';

const SENTENCE_COUNT = 4;

export function LessonSummary({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const { variety } = useProfile();
  const sentences = findLessonScript(lesson.id)?.sentences.slice(0, SENTENCE_COUNT) ?? [];
  return (
    <>
      {sentences.length > 0 && <SectionHeader title={t('lesson.canSay')} />}
      {sentences.map((sentence) => {
        const text = getRegionalText(sentence.es, variety);
        return (
          <Row
            key={text}
            isSpanish
            icon="check-bold"
            iconColor="success"
            title={text}
            subtitle={sentence[lang]}
            trailing={<PlayButtons source={text} />}
          />
        );
      })}
      <SectionHeader title={t('lesson.addedToReview')} />
      {findItems(lesson.itemIds).map((item) => (
        <ItemRow key={item.id} item={item} hasPicture />
      ))}
    </>
  );
}
