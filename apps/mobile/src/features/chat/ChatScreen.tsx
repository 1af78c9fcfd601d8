import { Portrait } from '@/ui/Portrait';
import type { ChatExchange } from '@coach/contract';
import { HelplineLink } from '@/common/support/HelplineLink';
import { OfflineNotice, RequestStatus } from '@/api/RequestStatus';
import { useIsOnline } from '@/api/useApi';
import { EmptyState } from '@/ui/EmptyState';
import { List, Screen } from '@/ui/Screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatComposer } from './ChatComposer';
import { ChatStarters } from './ChatStarters';
import { ExchangeView } from './ExchangeView';
import { getExchangeCoachContext } from './ReplyActions';
import { UnsentMessageView } from './UnsentMessageView';
import { useChatHistory } from './useChatHistory';
import { useChatOutbox, type UnsentMessage } from './useChatOutbox';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const history = useChatHistory();
  const outbox = useChatOutbox(history);
  const { query, loadOlderExchanges } = history;
  const { exchanges, unsentMessages, partialExchange } = outbox;
  const entries: (ChatExchange | UnsentMessage)[] = [
    ...unsentMessages.map((message) => (message.id === partialExchange?.id ? partialExchange : message)),
    ...exchanges,
  ];
  const studyExchange = exchanges.find(({ isSupport }) => !isSupport);
  const composer = <ChatComposer canSend={isOnline && !partialExchange} onSend={outbox.sendMessage} />;

  if (entries.length === 0) {
    return (
      <Screen isTab title={t('navigation.coach')} headerAction={<HelplineLink />} footer={composer}>
        {isOnline && query.data ? (
          <>
            <EmptyState
              icon={<Portrait id="coach" size={96} />}
              title={t('chat.emptyTitle')}
              body={t('chat.emptyBody')}
            />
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
      headerAction={<HelplineLink />}
      footer={composer}
      coachContext={studyExchange && getExchangeCoachContext(studyExchange)}
      isScrollable={false}
    >
      <OfflineNotice />
      <List
        inverted
        data={entries}
        onEndReached={loadOlderExchanges}
        renderItem={({ item }) =>
          'reply' in item ? (
            <ExchangeView
              exchange={item}
              isStreaming={item === partialExchange}
              isQueued={item === partialExchange && outbox.isQueued}
            />
          ) : (
            <UnsentMessageView message={item} outbox={outbox} />
          )
        }
      />
    </Screen>
  );
}
