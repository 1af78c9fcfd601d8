import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Icon, type IconName } from './Icon';
import { Block } from './Layout';
import { Text } from './Text';

const TONE_ICONS = { accent: 'information-outline', success: 'check-bold', error: 'alert-circle-outline' } as const;

interface NoticeProps extends PropsWithChildren {
  tone: keyof typeof TONE_ICONS;
  title: string;
  icon?: IconName;
}

/** A result or a problem. It slides in, and a screen reader announces its title. */
export function Notice({ tone, title, icon = TONE_ICONS[tone], children }: NoticeProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Animated.View entering={FadeInDown.duration(160)}>
      <Block margin={<Icon name={icon} color={tone} />} background={`${tone}Surface`} gap="xs">
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {children}
      </Block>
    </Animated.View>
  );
}
