import { loadSearchIndex } from '@coach/content';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AREA_PICTURES } from '@/common/pictures/pictures';
import { Touchable } from '@/ui/Button';
import { Block, Inline } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Text } from '@/ui/Text';
import { CORNER_RADIUS, spacing, useColors } from '@/ui/theme';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/TextField';
import { SearchResults } from './SearchResults';
import { TopicList } from './TopicList';

const REFERENCE_AREAS = [
  { area: 'reader', href: '/texts' },
  { area: 'cards', href: '/cards' },
  { area: 'conjugator', href: '/conjugator' },
  { area: 'notes', href: '/notes' },
  { area: 'dialogues', href: '/on-the-go' },
] as const;

function ReferenceLinks(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Block>
      <Inline>
        {REFERENCE_AREAS.map(({ area, href }) => (
          <Touchable
            key={area}
            onPress={() => router.navigate(href)}
            style={[styles.link, { backgroundColor: colors.surface }]}
          >
            <Picture name={AREA_PICTURES[area]} size={28} />
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {t(`${area}.title`)}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </Block>
  );
}

function LibrarySearch(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  return (
    <>
      <SearchField label={t('library.search')} value={query} onChangeText={setQuery} onFocus={loadSearchIndex} />
      {deferredQuery ? (
        <SearchResults query={deferredQuery} onSearch={setQuery} />
      ) : (
        <TopicList header={<ReferenceLinks />} />
      )}
    </>
  );
}

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab isFullWidth title={t('navigation.library')} isScrollable={false}>
      <LibrarySearch />
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
});
