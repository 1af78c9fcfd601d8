import { listDialogues } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { CATEGORIES, CATEGORY_ICONS } from './categories';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('dialogues.title')}>
      {CATEGORIES.map((category) => (
        <Row
          key={category}
          icon={CATEGORY_ICONS[category]}
          iconColor={category === 'emergencies' ? 'error' : 'accent'}
          title={t(`dialogues.${category}`)}
          detail={String(listDialogues(category).length)}
          onPress={() => router.navigate(`/on-the-go/${category}`)}
        />
      ))}
    </Screen>
  );
}
