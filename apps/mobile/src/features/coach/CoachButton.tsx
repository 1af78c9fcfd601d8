import type { Focus } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { MARGIN_WIDTH, MIN_TARGET_SIZE, spacing, useColors } from '@/ui/theme';
import { CoachSheet } from './CoachSheet';

/** Floats in the margin, where no screen has a control. */
export function CoachButton({ focus = {} }: { focus?: Focus }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('coach.title')}
        onPress={() => setIsOpen(true)}
        style={[
          styles.button,
          { bottom: insets.bottom + spacing.lg, backgroundColor: colors.accentSurface, borderColor: colors.accent },
        ]}
      >
        <Icon name="fountain-pen-tip" />
      </Touchable>
      {isOpen && <CoachSheet focus={focus} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    left: (MARGIN_WIDTH - MIN_TARGET_SIZE) / 2,
    alignItems: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1.5,
  },
});
