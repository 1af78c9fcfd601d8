import { getRegionalText, type LessonScript } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { CharacterLine } from '@/common/cast/CharacterLine';
import { useProfile } from '@/store/useProgress';
import { Block, Split } from '@/ui/Layout';
import { SelectionRow } from '@/ui/Row';
import { Text } from '@/ui/Text';

export function LessonDialogue({ script: { setting, dialogue } }: { script: LessonScript }): ReactElement {
  const { t } = useTranslation();
  const { uiLang, variety } = useProfile();
  const [showsTranslation, setShowsTranslation] = useState(false);
  const [playingIndex, setPlayingIndex] = useState<number>();
  const speakers = [...new Set(dialogue.map(({ speaker }) => speaker))];
  const speakerIndexes = dialogue.map(({ speaker }) => speakers.indexOf(speaker));
  const spokenText = dialogue.map(({ es }) => getRegionalText(es, variety)).join('\n');
  return (
    <>
      <Block hasRule gap="xs" background="accentSurface">
        <Split
          trailing={
            <PlayButtons
              source={spokenText}
              speakerIndexes={speakerIndexes}
              onLineChange={setPlayingIndex}
              playsOnMount
            />
          }
        >
          <Text role="heading" variant="label" color="accent">
            {t('exercises.listenToDialogue')}
          </Text>
        </Split>
        <Text>{setting[uiLang]}</Text>
      </Block>
      {dialogue.map((line, index) => (
        <CharacterLine
          key={index}
          characterId={line.speaker}
          line={line}
          showsTranslation={showsTranslation}
          speakerIndex={speakerIndexes[index]}
          isPlaying={index === playingIndex}
        />
      ))}
      <SelectionRow
        role="checkbox"
        title={t('exercises.showTranslation')}
        isChecked={showsTranslation}
        onPress={() => setShowsTranslation(!showsTranslation)}
      />
    </>
  );
}
