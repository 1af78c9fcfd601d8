import { buildDialoguePart, findDialogue } from '@coach/content';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { useStartSpeaking } from '@/common/exercises/useStartQuiz';
import { ReportButton } from '@/common/reports/ReportButton';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block, Split } from '@/ui/Layout';
import { SelectionRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { CATEGORY_ICONS } from './categories';
import { DialogueLine } from './DialogueLine';

export function DialogueScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const dialogue = findDialogue(useLocalSearchParams<{ id: string }>().id);
  const [isPartHidden, setIsPartHidden] = useState(false);
  const [playingIndex, setPlayingIndex] = useState<number>();
  const context = useExerciseContext();
  const startSpeaking = useStartSpeaking();
  if (!dialogue) return <NotFoundScreen />;

  const text = dialogue.lines.map(({ es }) => es).join('\n');
  const speakerIndexes = dialogue.lines.map(({ speaker }) => Number(speaker === 'partner'));
  return (
    <Screen
      footer={
        <>
          <Button
            icon="microphone"
            label={t('speaking.sayMyPart')}
            onPress={() => startSpeaking(buildDialoguePart(dialogue, context))}
          />
          <Button
            variant="link"
            label={t('live.practiseDialogue')}
            onPress={() => router.navigate(`/live/scenario/${dialogue.id}`)}
          />
        </>
      }
      coachContext={{ text }}
      title={dialogue.title[uiLang]}
    >
      <Block hasRule margin={<Icon name={CATEGORY_ICONS[dialogue.category]} />}>
        <Split trailing={<PlayButtons source={text} speakerIndexes={speakerIndexes} onLineChange={setPlayingIndex} />}>
          <Text color="muted">{dialogue.setting[uiLang]}</Text>
        </Split>
      </Block>
      <SelectionRow
        role="checkbox"
        title={t('dialogues.hideMyPart')}
        isChecked={isPartHidden}
        onPress={() => setIsPartHidden(!isPartHidden)}
      />
      {dialogue.lines.map((line, index) => (
        <DialogueLine
          key={`${index}-${isPartHidden}`}
          line={line}
          speakerIndex={speakerIndexes[index]}
          isPlaying={index === playingIndex}
          speakerName={line.speaker === 'learner' ? t('navigation.profile') : dialogue.partnerRole[uiLang]}
          isCovered={isPartHidden && line.speaker === 'learner'}
        />
      ))}
      <ReportButton contentId={dialogue.id} />
    </Screen>
  );
}
