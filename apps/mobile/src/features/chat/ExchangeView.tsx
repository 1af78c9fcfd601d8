import { Portrait } from '@/ui/Portrait';
import type { ChatExchange } from '@coach/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WaitingNotice } from '@/api/WaitingNotice';
import { SupportReply } from '@/common/support/SupportReply';
import { CorrectionList } from '@/common/corrections/CorrectionList';
import { GlossedText } from '@/common/glosses/GlossedText';
import { StoredImage } from '@/common/images/StoredImage';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { ReplyActions } from './ReplyActions';

export const ExchangeView = memo(function ExchangeView({
  exchange,
  isStreaming,
  isQueued,
}: {
  exchange: ChatExchange;
  isStreaming?: boolean;
  isQueued?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { text, corrections, reply, photoId } = exchange;
  return (
    <View>
      <Block gap="xs" margin={<Icon name="account-outline" color="muted" />}>
        {photoId && <StoredImage id={photoId} label={t('images.yourPhoto')} />}
        <CorrectionList text={text} corrections={corrections} />
      </Block>
      {exchange.isSupport ? (
        <SupportReply text={reply} />
      ) : (
        <Block hasRule gap="xs" background="accentSurface" margin={<Portrait id="coach" size={36} />}>
          {reply ? <GlossedText text={reply} /> : <Text color="muted">{t('chat.writing')}</Text>}
          {!reply && <WaitingNotice isQueued={isQueued} />}
          {!isStreaming && <ReplyActions exchange={exchange} />}
        </Block>
      )}
    </View>
  );
});
