import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { CallHelplineButton } from './CallHelplineButton';
import { useHelpline } from './useHelpline';

export function HelplineLink(): ReactElement {
  const { t } = useTranslation();
  const helpline = useHelpline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('support.link')} onPress={() => setIsOpen(true)}>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2} style={styles.link}>
          {t('support.link')}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={t('support.title')} onClose={() => setIsOpen(false)}>
          <Block>
            <Text>{t('support.body')}</Text>
            <Text variant="heading">{helpline}</Text>
            <CallHelplineButton />
            <Text color="muted">{t('support.emergency')}</Text>
          </Block>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { paddingRight: spacing.sm, textDecorationLine: 'underline' } });
