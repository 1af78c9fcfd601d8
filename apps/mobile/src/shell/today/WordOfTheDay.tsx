import { findWordOfTheDay, getHeadword } from '@coach/content';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProfile } from '@/store/useProgress';
import { Touchable } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block, SectionHeader } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { ItemExample } from '@/common/items/ItemExample';

export function WordOfTheDay(): ReactElement | null {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const today = useToday();
  const { level } = useProfile();
  const item = useMemo(() => findWordOfTheDay(level, today), [level, today]);
  if (!item) return null;

  return (
    <>
      <SectionHeader title={t('settings.wordOfTheDay')} />
      <Touchable onPress={() => router.navigate(`/item/${item.id}`)}>
        <Block hasRule gap="xs" margin={<Icon name="format-quote-open" />}>
          <ItemExample item={item} />
          <Text variant="caption" color="muted">{`${getHeadword(item)}: ${item[lang]}`}</Text>
        </Block>
      </Touchable>
    </>
  );
}
