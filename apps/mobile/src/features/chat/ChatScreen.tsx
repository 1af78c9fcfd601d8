import { RequestStatus } from '@/api/RequestStatus';
import { useIsOnline } from '@/api/useApi';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { List, Screen } from '@/ui/Screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatComposer } from './ChatComposer';
import { ChatStarters } from './ChatStarters';
import { ExchangeView } from './ExchangeView';
import { getExchangeFocus } from './ReplyActions';
import { UnsentMessageView } from './UnsentMessageView';
import { useChatHistory } from './useChatHistory';
import { useChatOutbox } from './useChatOutbox';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, exchanges, loadOlderExchanges } = useChatHistory();
  const outbox = useChatOutbox();
  const unansweredMessages = outbox.unsentMessages.filter((message) => !exchanges.some(({ id }) => id === message.id));
  const entries = [
    ...unansweredMessages.map((message) => ({ id: message.id, message })),
    ...exchanges.map((exchange) => ({ id: exchange.id, exchange })),
  ];
  const composer = <ChatComposer canSend={isOnline && !outbox.partialExchange} onSend={outbox.sendMessage} />;

  if (entries.length === 0) {
    return (
      <Screen isTab title={t('navigation.coach')} footer={composer}>
        {isOnline && query.data ? (
          <>
            <EmptyState icon="fountain-pen-tip" title={t('chat.emptyTitle')} body={t('chat.emptyBody')} />
            <ChatStarters />
          </>
        ) : (
          <RequestStatus query={query} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      title={t('navigation.coach')}
      footer={composer}
      focus={exchanges[0] && getExchangeFocus(exchanges[0])}
      isScrollable={false}
    >
      {!isOnline && <Notice tone="accent" icon="wifi-off" title={t('common.needsConnection')} />}
      <List
        inverted
        data={entries}
        onEndReached={loadOlderExchanges}
        renderItem={({ item }) =>
          'exchange' in item ? (
            <ExchangeView exchange={item.exchange} />
          ) : (
            <UnsentMessageView message={item.message} outbox={outbox} />
          )
        }
      />
    </Screen>
  );
}
