import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/ui/Layout';
import { SpanishText } from '@/ui/Text';
import { PlayButtons } from './PlayButtons';
import { SkillPauseButton } from './SkillPauseButton';
import { useSkillPause } from './useSkillPause';

/** Plays text without showing it. While listening is paused it shows text instead, unless isTextHidden. */
export function ListeningPrompt({ text, isTextHidden }: { text: string; isTextHidden?: boolean }): ReactElement {
  const { isPaused } = useSkillPause('listening');
  if (isPaused) {
    return (
      <>
        {!isTextHidden && <SpanishText variant="heading">{text}</SpanishText>}
        <SkillPauseButton skill="listening" />
      </>
    );
  }
  return (
    <Inline gap="md">
      <PlayButtons source={text} playsOnMount isProminent />
      <View style={styles.link}>
        <SkillPauseButton skill="listening" />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({ link: { maxWidth: '100%' } });
