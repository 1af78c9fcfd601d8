import { buildReadAloud, findSentences, type Chapter } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useStartSpeaking } from '@/common/exercises/useStartQuiz';
import { GlossedText } from '@/common/glosses/GlossedText';
import { ReportButton } from '@/common/reports/ReportButton';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Reader } from '@/common/glosses/Reader';
import { SelectionRow } from '@/ui/Row';
import { Text } from '@/ui/Text';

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
    <Reader
      title={chapter.title.es}
      paragraphs={chapter.paragraphs.map(({ es }) => es)}
      controls={<PlayButtons source={sentences.map(({ text }) => text).join('\n')} onLineChange={setPlayingIndex} />}
      header={
        <SelectionRow
          role="checkbox"
          title={t('common.showTranslation')}
          isChecked={isTranslated}
          onPress={() => setIsTranslated(!isTranslated)}
        />
      }
      renderParagraph={(text, index) => (
        <>
          <GlossedText
            text={text}
            playingSpan={playingSentence?.paragraphIndex === index ? playingSentence : undefined}
          />
          {isTranslated && <Text color="muted">{chapter.paragraphs[index]?.[lang]}</Text>}
          <Button
            variant="link"
            icon="microphone-outline"
            label={t('speaking.readParagraph')}
            onPress={() => startSpeaking(buildReadAloud(text))}
          />
        </>
      )}
      footer={<ReportButton contentId={chapter.id} />}
    />
  );
}
