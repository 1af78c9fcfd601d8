import { Portrait } from '@/ui/Portrait';
import { Picture } from '@/ui/Picture';
import { findPictureName } from '@/common/pictures/pictures';
import { getRegionalText, type Scene, type SceneState } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { CharacterLine } from '@/common/cast/CharacterLine';
import { useProfile } from '@/store/useProgress';
import { Icon } from '@/ui/Icon';
import { Block, Inline, Split } from '@/ui/Layout';
import { SelectionRow } from '@/ui/Row';
import { SpanishText, Text } from '@/ui/Text';

export function SceneTranscript({ scene, state: { messages } }: { scene: Scene; state: SceneState }): ReactElement {
  const { t } = useTranslation();
  const { uiLang, variety } = useProfile();
  const [showsTranslation, setShowsTranslation] = useState(false);
  const latestLines = messages
    .slice(messages.findLastIndex(({ role }) => role === 'learner') + 1)
    .flatMap((message) => (message.role === 'character' ? getRegionalText(message.line.es, variety) : []));
  return (
    <>
      <Block hasRule background="sandSurface">
        <Inline>
          <Portrait id={scene.character} size={88} />
          <Picture name={findPictureName('scenes', scene.id)} size={88} />
        </Inline>
        <Split trailing={<PlayButtons key={messages.length} source={latestLines.join('\n')} playsOnMount />}>
          <Text>{scene.setting[uiLang]}</Text>
        </Split>
      </Block>
      <SelectionRow
        role="checkbox"
        title={t('exercises.showTranslation')}
        isChecked={showsTranslation}
        onPress={() => setShowsTranslation(!showsTranslation)}
      />
      {messages.map((message, index) =>
        message.role === 'character' ? (
          <CharacterLine
            key={index}
            characterId={scene.character}
            line={message.line}
            showsTranslation={showsTranslation}
          />
        ) : (
          <Block key={index} hasRule background="surface" margin={<Icon name="account-outline" color="muted" />}>
            <SpanishText color="accent">{message.text}</SpanishText>
          </Block>
        ),
      )}
    </>
  );
}
