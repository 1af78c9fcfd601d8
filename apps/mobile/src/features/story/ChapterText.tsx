import type { Chapter } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { ReportButton } from '@/common/reports/ReportButton';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Block, Split } from '@/ui/Layout';
import { SelectionRow } from '@/ui/Row';
import { SpanishText, Text } from '@/ui/Text';

export function ChapterText({ chapter }: { chapter: Chapter }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const [isTranslated, setIsTranslated] = useState(false);
  return (
    <>
      <Block hasRule gap="xs">
        <SpanishText role="heading" variant="title">
          {chapter.title.es}
        </SpanishText>
        <Split trailing={<PlayButtons source={chapter.paragraphs.map(({ es }) => es).join('\n')} />}>
          <Text variant="caption" color="muted">
            {t('story.tapHint')}
          </Text>
        </Split>
      </Block>
      <SelectionRow
        role="checkbox"
        title={t('common.showTranslation')}
        isChecked={isTranslated}
        onPress={() => setIsTranslated(!isTranslated)}
      />
      {chapter.paragraphs.map((paragraph, index) => (
        <Block key={index} gap="xs">
          <GlossedText text={paragraph.es} />
          {isTranslated && <Text color="muted">{paragraph[lang]}</Text>}
        </Block>
      ))}
      <ReportButton contentId={chapter.id} />
    </>
  );
}
