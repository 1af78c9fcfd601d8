import { findWordOfTheDay, getHeadword } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useToday } from '@/device/useToday';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProfile } from '@/store/useProgress';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { SpanishText, Text } from '@/ui/Text';

export function WidgetHelp(): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const item = findWordOfTheDay(useProfile().level, useToday());
  return (
    <>
      {item && (
        <Block hasRule gap="xs" background="surface">
          <Text variant="caption" color="accent">
            {t('settings.wordOfTheDay')}
          </Text>
          <SpanishText variant="title">{getHeadword(item)}</SpanishText>
          <Text color="muted">{item[lang]}</Text>
        </Block>
      )}
      <Row marginText="1" title={t('settings.widgetHold')} />
      <Row marginText="2" title={t(Platform.OS === 'ios' ? 'settings.widgetMenuIos' : 'settings.widgetMenuAndroid')} />
      <Row marginText="3" title={t('settings.widgetChoose')} subtitle={t('settings.widgetDetail')} />
    </>
  );
}
