import { useStoreQuery } from '@/store/useProgress';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SharePdfButton, type DocumentBlock } from '@/features/exam/SharePdfButton';
import { listSavedAnswers } from './savedAnswers';

export function MyAnswersScreen(): ReactElement {
  const { t } = useTranslation();
  const answers = useStoreQuery('cards', listSavedAnswers);
  const listBlocks = (): DocumentBlock[] => [
    ['h1', t('exam.myAnswers')],
    ...answers.flatMap(({ question, text }): DocumentBlock[] => [
      ['h2', question.es],
      ['p', text],
    ]),
  ];
  return (
    <Screen
      title={t('exam.myAnswers')}
      isScrollable={false}
      headerAction={answers.length > 0 && <SharePdfButton listBlocks={listBlocks} />}
    >
      <List
        data={answers}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item: { question, text } }) => (
          <Row
            isSpanish
            title={question.es}
            subtitle={text}
            onPress={() => router.navigate(`/exam/answers/${question.id}`)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="text-box-edit-outline"
            title={t('common.nothingYet')}
            body={t('exam.emptyAnswers')}
            action={{ label: t('exam.pickTopic'), onPress: () => router.dismissTo('/exam') }}
          />
        }
      />
    </Screen>
  );
}
