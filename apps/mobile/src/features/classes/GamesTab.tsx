import type { LearnerClass } from '@coach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { List } from '@/ui/Screen';
import { listWordLists } from './useWordList';
import { WordListGames } from './WordListGames';

export function GamesTab({ schoolClass }: { schoolClass: LearnerClass }): ReactElement {
  const { t } = useTranslation();
  const { id: classId, game } = schoolClass;
  return (
    <List
      ListHeaderComponent={
        <Row
          icon="presentation-play"
          iconColor={game ? 'accent' : 'muted'}
          title={game?.title ?? t('classes.liveGame')}
          subtitle={t(game ? 'classes.gameIsOpen' : 'classes.noGame')}
          onPress={game ? () => router.navigate(`/class/${classId}/game/${game.id}`) : undefined}
        />
      }
      data={listWordLists(schoolClass)}
      renderItem={({ item }) => (
        <>
          <SectionHeader title={item.title} />
          <WordListGames classId={classId} id={item.id} />
        </>
      )}
    />
  );
}
