import { Touchable } from '@/ui/Button';
import { Portrait } from '@/ui/Portrait';
import { Text } from '@/ui/Text';
import { CORNER_RADIUS, spacing, useColors } from '@/ui/theme';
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
      <Touchable aria-label={t('coach.title')} onPress={() => setIsOpen(true)} style={styles.button}>
        <Portrait id="coach" size={40} />
        <Text
          variant="label"
          color="page"
          maxFontSizeMultiplier={1}
          style={[styles.label, { backgroundColor: colors.accent }]}
        >
          {t('navigation.coach')}
        </Text>
      </Touchable>
      {isOpen && <CoachSheet coachContext={coachContext} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  label: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xs,
    fontSize: 11,
    lineHeight: 15,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
