import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { SpanishText } from '@/ui/Text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlayButtons } from './PlayButtons';
import { useListeningPause } from './useListeningPause';

/** Plays text without showing it, unless the learner cannot listen now. */
export function ListeningPrompt({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { isListeningPaused, pauseListening } = useListeningPause();
  if (isListeningPaused) return <SpanishText variant="heading">{text}</SpanishText>;
  return (
    <Inline gap="md">
      <PlayButtons source={text} playsOnMount isProminent />
      <View style={styles.link}>
        <Button variant="link" label={t('audio.cannotListen')} onPress={pauseListening} />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({ link: { maxWidth: '100%' } });
