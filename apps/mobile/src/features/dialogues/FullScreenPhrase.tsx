import type { LocalizedText } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { SpanishText, Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';

/** One phrase in large type, to show to a stranger. */
export function FullScreenPhrase({ phrase, onClose }: { phrase: LocalizedText; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View
        style={[
          styles.page,
          { backgroundColor: colors.page, paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <SpanishText variant="display">{phrase.es}</SpanishText>
          <Text color="muted">{phrase[lang]}</Text>
          <PlayButtons source={phrase.es} />
        </ScrollView>
        <Button label={t('common.close')} onPress={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: spacing.xl },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
});
