import { getContentKey, type CardSource } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '@/device/useDevice';
import { buildAdditionDrafts, findCardIds } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { useRecordEvents, useStoreQuery } from '@/store/useProgress';
import { Button, type ButtonProps } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE } from '@/ui/theme';

export function AddToReviewButton({
  sources,
  name,
  variant,
}: {
  sources: CardSource[];
  /** What the button saves, where the screen does not make that plain. */
  name?: string;
  variant?: ButtonProps['variant'];
}): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const recordEvents = useRecordEvents();
  const store = useLearnerStore();
  const contentKeys = [...new Set(sources.map(getContentKey))];
  const isAdded = useStoreQuery(
    'cards',
    () => findCardIds(store, contentKeys).size === contentKeys.length,
    contentKeys.join(),
  );

  function addCards(): void {
    if (recordEvents(buildAdditionDrafts(store, sources))) device.playHaptic('success');
  }

  if (!isAdded)
    return (
      <Button
        variant={variant}
        icon="plus"
        label={name ? t('chat.addNamed', { name }) : t('review.add')}
        onPress={addCards}
      />
    );
  return (
    <Inline gap="xs" style={styles.confirmation}>
      <Icon name="check" color="success" size={20} />
      <Text variant={variant === 'chip' ? 'caption' : 'label'} color="success" style={styles.label}>
        {name ? t('chat.addedNamed', { name }) : t('review.added')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  confirmation: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', flexWrap: 'nowrap' },
  label: { flexShrink: 1 },
});
