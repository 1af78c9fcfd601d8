import type { ReactElement } from 'react';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { CallHelplineButton } from './CallHelplineButton';

/** The reply to a disclosure of self-harm. It is in the interface language, and has no study action. */
export function SupportReply({ text }: { text: string }): ReactElement {
  return (
    <Block hasRule background="accentSurface" margin={<Icon name="heart-outline" />}>
      <Text>{text}</Text>
      <CallHelplineButton />
    </Block>
  );
}
