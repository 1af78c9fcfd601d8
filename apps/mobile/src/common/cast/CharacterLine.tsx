import { findCharacter, getRegionalText, type LocalizedText } from '@coach/content';
import type { ReactElement } from 'react';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProfile } from '@/store/useProgress';
import { Block, Split } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Portrait } from '@/ui/Portrait';

interface CharacterLineProps {
  characterId: string;
  line: LocalizedText;
  showsTranslation: boolean;
  speakerIndex?: number;
  /** The whole dialogue is playing, and has reached this line. */
  isPlaying?: boolean;
}

export function CharacterLine({
  characterId,
  line,
  showsTranslation,
  speakerIndex = 0,
  isPlaying,
}: CharacterLineProps): ReactElement {
  const lang = useMeaningLang();
  const { uiLang, variety } = useProfile();
  const text = getRegionalText(line.es, variety);
  return (
    <Block hasRule gap="xs" margin={<Portrait id={characterId} size={42} />}>
      <Split trailing={<PlayButtons source={text} speakerIndexes={[speakerIndex]} />}>
        <Text variant="caption" color="muted">
          {findCharacter(characterId)?.name[uiLang]}
        </Text>
        <GlossedText text={text} playingSpan={isPlaying ? { start: 0, end: text.length } : undefined} />
      </Split>
      {showsTranslation && <Text color="muted">{line[lang]}</Text>}
    </Block>
  );
}
