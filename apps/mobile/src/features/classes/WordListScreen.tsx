import type { CardSource } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { useClassItemKey } from './useClassItemKey';
import { useWordList } from './useWordList';
import { WordListGames } from './WordListGames';

export function WordListScreen(): ReactElement {
  const { t } = useTranslation();
  const listKey = useClassItemKey();
  const { list, practiceWords } = useWordList(listKey);
  const cardSources = practiceWords.map(({ es, meaning }): CardSource => ({
    ownCard: { source: 'word', prompt: meaning, es },
  }));

  return (
    <Screen
      title={list?.title ?? t('classes.resources')}
      isScrollable={false}
      footer={cardSources.length > 0 && <AddToReviewButton sources={cardSources} />}
    >
      <List
        ListHeaderComponent={
          <>
            <WordListGames {...listKey} />
            {list && <SectionHeader title={t('classes.wordCount', { count: list.words.length })} />}
          </>
        }
        data={list?.words}
        renderItem={({ item }) => (
          <Row isSpanish title={item.es} subtitle={item.meaning} trailing={<PlayButtons source={item.es} />} />
        )}
      />
    </Screen>
  );
}
