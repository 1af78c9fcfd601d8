import { buildReadAloud } from '@coach/content';
import { useStartSpeaking } from '@/common/exercises/useStartQuiz';
import { Button } from '@/ui/Button';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { Block, SectionHeader } from '@/ui/Layout';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SpanishText } from '@/ui/Text';

/** A stage's index is the number of words that it hides in each group of three. */
const STAGES = ['100%', '66%', '33%', '0%'] as const;
const GROUP_SIZE = 3;

/** A hidden word keeps its first letter. */
function hideWords(text: string, hiddenCountPerGroup: number): string {
  let wordIndex = 0;
  return text.replace(/\p{L}+/gu, (word) => {
    const isShown = wordIndex % GROUP_SIZE < GROUP_SIZE - hiddenCountPerGroup;
    wordIndex += 1;
    return isShown ? word : word.charAt(0).padEnd(word.length, '_');
  });
}

export function Rehearsal({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [stage, setStage] = useState<(typeof STAGES)[number]>(STAGES[0]);
  const startSpeaking = useStartSpeaking();
  const getPrompt = (sentences: string): string => hideWords(sentences.normalize(), STAGES.indexOf(stage));
  return (
    <>
      <SectionHeader title={t('exam.rehearse')} />
      <SegmentedControl values={STAGES} selectedValue={stage} getLabel={String} onSelect={setStage} />
      <Block hasRule>
        <SpanishText>{getPrompt(text)}</SpanishText>
        <PlayButtons source={text} />
        <Button
          variant="secondary"
          icon="microphone"
          label={t('speaking.readAloud')}
          onPress={() => startSpeaking(buildReadAloud(text, getPrompt))}
        />
      </Block>
    </>
  );
}
