import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Block } from './Layout';
import { Text } from './Text';
import { spacing, useColors, type ColorName } from './theme';

interface EmptyStateProps {
  icon: IconName | ReactElement;
  iconColor?: ColorName;
  title: string;
  /** What to do next. */
  body: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, iconColor, title, body, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Block gap="sm">
        {typeof icon === 'string' ? <Icon name={icon} color={iconColor} size={44} /> : icon}
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="muted">{body}</Text>
      </Block>
      {action && (
        <Block>
          <Button variant="secondary" {...action} />
        </Block>
      )}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Block margin={<ActivityIndicator aria-hidden color={colors.accent} />}>
      <Text color="muted">{t('common.loading')}</Text>
    </Block>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.xl } });
