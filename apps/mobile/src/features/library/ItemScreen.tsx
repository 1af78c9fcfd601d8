import { findItem, findTopic } from '@coach/content';
import { getVerb } from '@coach/spanish';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { ItemDetails } from '@/common/items/ItemDetails';

export function ItemScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const item = findItem(useLocalSearchParams<{ id: string }>().id);
  if (!item) return <NotFoundScreen />;

  const footer = (
    <>
      {item.kind === 'verb' && getVerb(item.es) && (
        <Button
          variant="secondary"
          label={t('library.conjugate')}
          onPress={() => router.navigate(`/verb/${item.es}`)}
        />
      )}
      <AddToReviewButton sources={[{ itemId: item.id }]} />
    </>
  );
  return (
    <Screen
      coachContext={{ itemIds: [item.id] }}
      title={findTopic(item.topic)?.title[uiLang] ?? t('navigation.library')}
      footer={footer}
    >
      <ItemDetails item={item} />
    </Screen>
  );
}
