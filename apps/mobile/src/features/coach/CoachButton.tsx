import { Touchable } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { MIN_TARGET_SIZE, useColors } from '@/ui/theme';
import type { CoachContext } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoachSheet } from './CoachSheet';

export function CoachButton({ coachContext = {} }: { coachContext?: CoachContext }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('coach.title')}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: colors.accentSurface, borderColor: colors.accent }]}
      >
        <Icon name="fountain-pen-tip" />
      </Touchable>
      {isOpen && <CoachSheet coachContext={coachContext} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1.5,
  },
});
