import type { Dialogue } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Button, IconButton } from '@/ui/Button';
import { Block, Split } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { FullScreenPhrase } from './FullScreenPhrase';

interface DialogueLineProps {
  line: Dialogue['lines'][number];
  speakerName: string;
  /** The Spanish stays covered until the learner asks for it. */
  isCovered: boolean;
  speakerIndex?: number;
  /** The whole dialogue is playing, and has reached this line. */
  isPlaying?: boolean;
}

export function DialogueLine({
  line,
  speakerName,
  isCovered,
  speakerIndex = 0,
  isPlaying,
}: DialogueLineProps): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const [isRevealed, setIsRevealed] = useState(!isCovered);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const controls = (
    <>
      {line.isKeyPhrase && (
        <IconButton icon="fullscreen" label={t('dialogues.showFullScreen')} onPress={() => setIsFullScreen(true)} />
      )}
      <PlayButtons source={line.es} speakerIndexes={[speakerIndex]} />
    </>
  );
  return (
    <Block hasRule gap="xs" background={line.speaker === 'learner' ? 'accentSurface' : undefined}>
      <Split trailing={controls}>
        <Text variant="caption" color="muted">
          {speakerName}
        </Text>
      </Split>
      {isRevealed ? (
        <GlossedText text={line.es} playingSpan={isPlaying ? { start: 0, end: line.es.length } : undefined} />
      ) : (
        <Button variant="secondary" label={t('dialogues.reveal')} onPress={() => setIsRevealed(true)} />
      )}
      <Text variant="caption" color="muted">
        {line[lang]}
      </Text>
      {isFullScreen && <FullScreenPhrase phrase={line} onClose={() => setIsFullScreen(false)} />}
    </Block>
  );
}
