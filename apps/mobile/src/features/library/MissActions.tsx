import { isMeaningQuery } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewCardSheet } from '@/common/cards/NewCardForm';
import { useAskCoach } from '@/common/coach/useAskCoach';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';

/** What to do when no result is the one that the learner meant. */
export function MissActions({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const askCoach = useAskCoach();
  const [isAdding, setIsAdding] = useState(false);
  const isMeaning = isMeaningQuery(query);
  const question = t(isMeaning ? 'library.translationQuestion' : 'library.coachQuestion', { query });
  return (
    <>
      <SectionHeader title={t('library.notFound')} />
      <Row icon="plus" title={t('library.addOwnCard')} onPress={() => setIsAdding(true)} />
      <Row
        icon="chat-question-outline"
        title={t('library.askCoach')}
        subtitle={question}
        onPress={() => askCoach(question)}
      />
      {isAdding && (
        <NewCardSheet {...(isMeaning ? { prompt: query } : { es: query })} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
