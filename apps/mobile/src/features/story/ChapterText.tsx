import { buildReadAloud, findSentences, type Chapter } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useStartSpeaking } from '@/common/exercises/useStartQuiz';
import { GlossedText } from '@/common/glosses/GlossedText';
import { ReportButton } from '@/common/reports/ReportButton';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Block, Split } from '@/ui/Layout';
import { SelectionRow } from '@/ui/Row';
import { SpanishText, Text } from '@/ui/Text';

export function ChapterText({ chapter }: { chapter: Chapter }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const startSpeaking = useStartSpeaking();
  const [isTranslated, setIsTranslated] = useState(false);
  const [playingIndex, setPlayingIndex] = useState<number>();
  const sentences = chapter.paragraphs.flatMap(({ es }, paragraphIndex) =>
    findSentences(es).map((sentence) => ({ ...sentence, paragraphIndex })),
  );
  const playingSentence = sentences[playingIndex ?? -1];
  return (
    <>
      <Block hasRule gap="xs">
        <SpanishText role="heading" variant="title">
          {chapter.title.es}
        </SpanishText>
        <Split
          trailing={
            <PlayButtons source={sentences.map(({ text }) => text).join('\n')} onLineChange={setPlayingIndex} />
          }
        >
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
          <GlossedText
            text={paragraph.es}
            playingSpan={playingSentence?.paragraphIndex === index ? playingSentence : undefined}
          />
          {isTranslated && <Text color="muted">{paragraph[lang]}</Text>}
          <Button
            variant="link"
            icon="microphone-outline"
            label={t('speaking.readParagraph')}
            onPress={() => startSpeaking(buildReadAloud(paragraph.es))}
          />
        </Block>
      ))}
      <ReportButton contentId={chapter.id} />
    </>
  );
}
