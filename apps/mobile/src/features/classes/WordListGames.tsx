import { GAMES, selectGameItems } from '@coach/content';
import type { ClassItemKey } from '@coach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useWordList } from './useWordList';

/** A row for each arcade game that the list has enough words for. */
export function WordListGames({ classId, id }: ClassItemKey): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const { query, list, practiceWords } = useWordList({ classId, id });
  const games = GAMES.filter((game) => selectGameItems(game, practiceWords).length > 0);

  if (!list) return <RequestStatus query={query} />;
  if (games.length === 0) {
    return (
      <Block hasRule>
        <Text color="muted">{t('classes.listTooShort')}</Text>
      </Block>
    );
  }
  return games.map((game) => (
    <Row
      key={game}
      icon="gamepad-variant-outline"
      title={t(`arcade.${game}`)}
      onPress={() => router.navigate(`/class/${classId}/list/${id}/${game}`)}
    />
  ));
}
