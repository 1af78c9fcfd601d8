import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HelplineLink } from '@/common/support/HelplineLink';
import { describeError } from '@/api/RequestStatus';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block, Inline } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';
import type { ChatOutbox, UnsentMessage } from './useChatOutbox';

export function UnsentMessageView({ message, outbox }: { message: UnsentMessage; outbox: ChatOutbox }): ReactElement {
  const { t } = useTranslation();
  const { partialExchange, failure, resendMessage, removeMessage } = outbox;

  return (
    <Block hasRule gap="xs" margin={<Icon name="alert-circle-outline" color="error" />}>
      <SpanishText>{message.text}</SpanishText>
      <Text role="alert" variant="caption" color="error">
        {failure?.messageId === message.id ? describeError(failure.error, t) : t('chat.notSent')}
      </Text>
      <Inline gap="xl">
        <Button
          variant="link"
          label={t('chat.sendAgain')}
          isDisabled={partialExchange !== undefined}
          onPress={() => resendMessage(message)}
        />
        <Button variant="link" label={t('common.delete')} onPress={() => removeMessage(message)} />
        <HelplineLink />
      </Inline>
    </Block>
  );
}
