import { getHeadword, isVulgarInLatinAmerica, type Item } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Row } from '@/ui/Row';
import { useRegionalItem } from './useRegionalItem';

/** The item's word in the other region, and the ways in which it can mislead. */
export function ItemUsageRows({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const falseFriendNote = item.falseFriend?.[lang];
  const regionalItem = useRegionalItem(item);
  const variants = regionalItem.variants ?? [];
  return (
    <>
      {regionalItem !== item && (
        <Row isSpanish icon="earth" title={getHeadword(item)} subtitle={t('learner.inSpain')} />
      )}
      {variants.length > 0 && (
        <Row isSpanish icon="earth" title={variants.join(', ')} subtitle={t('library.latinAmerica')} />
      )}
      {isVulgarInLatinAmerica(item) && (
        <Row icon="alert-outline" iconColor="error" title={t('learner.vulgarInLatinAmerica', { word: item.es })} />
      )}
      {falseFriendNote && (
        <Row icon="alert-outline" iconColor="error" title={t('library.falseFriend')} subtitle={falseFriendNote} />
      )}
    </>
  );
}
