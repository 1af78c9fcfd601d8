import { listSavedTexts } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';

export function TextsScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const savedTexts = listSavedTexts(useProgress('savedTexts'));
  return (
    <Screen
      title={t('reader.title')}
      isScrollable={false}
      footer={<Button icon="plus" label={t('reader.newText')} onPress={() => router.navigate('/texts/new')} />}
    >
      <List
        data={savedTexts}
        ListEmptyComponent={
          <EmptyState icon="text-box-outline" title={t('reader.emptyTitle')} body={t('reader.emptyBody')} />
        }
        renderItem={({ item: { id, title, localDate } }) => (
          <Row
            isSpanish
            title={title}
            subtitle={formatDate(localDate, uiLang)}
            onPress={() => router.navigate(`/texts/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
