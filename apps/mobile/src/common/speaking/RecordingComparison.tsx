import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AudioSource } from '@/common/audio/audioService';
import { usePlayback } from '@/common/audio/usePlayback';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';

function SourceButton({ label, source }: { label: string; source: AudioSource }): ReactElement {
  const { activeSpeed, playSource, stopPlayback } = usePlayback();
  return (
    <View style={styles.button}>
      <Button
        variant="secondary"
        icon={activeSpeed ? 'stop' : 'play'}
        label={label}
        onPress={activeSpeed ? stopPlayback : () => playSource(source)}
      />
    </View>
  );
}

export function RecordingComparison({
  recording,
  modelText,
}: {
  recording: AudioSource;
  modelText: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline>
      <SourceButton label={t('speaking.yourVoice')} source={recording} />
      <SourceButton label={t('speaking.modelVoice')} source={modelText} />
    </Inline>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
