import type { ChatExchange } from '@coach/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CorrectedText } from '@/features/corrections/CorrectedText';
import { getCorrectionCardSource } from '@/features/corrections/correctionCards';
import { AddToReviewButton } from '@/features/review/AddToReviewButton';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';

export const ExchangeView = memo(function ExchangeView({ exchange }: { exchange: ChatExchange }): ReactElement {
  const { t } = useTranslation();
  const { text, corrections, reply } = exchange;
  const cardSources = corrections.map((correction) => getCorrectionCardSource(text, corrections, correction));
  return (
    <View>
      <Block gap="xs" margin={<Icon name="account-outline" color="muted" />}>
        <CorrectedText text={text} fixes={corrections} />
        {corrections.map(({ start, message }) => (
          <Text key={start} variant="caption" color="muted">
            {message}
          </Text>
        ))}
      </Block>
      <Block hasRule gap="xs" background="accentSurface" margin={<Icon name="fountain-pen-tip" />}>
        {reply ? <SpanishText selectable>{reply}</SpanishText> : <Text color="muted">{t('chat.writing')}</Text>}
        {cardSources.length > 0 && <AddToReviewButton variant="link" sources={cardSources} />}
      </Block>
    </View>
  );
});
