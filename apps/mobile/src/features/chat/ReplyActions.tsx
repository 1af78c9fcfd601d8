import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { findKeyItems, findNote, type CoachContext } from '@coach/content';
import type { ChatExchange } from '@coach/contract';
import type { CardSource } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { listCorrectionCardSources } from '@/common/corrections/correctionCards';
import { useStartQuiz } from '@/common/exercises/useStartQuiz';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';

const QUESTION_COUNT = 3;
const MAX_ITEM_CARD_COUNT = 2;

export function getExchangeCoachContext({ corrections, sources, reply }: ChatExchange): CoachContext {
  return {
    ...sources,
    patterns: [...new Set(corrections.map(({ pattern }) => pattern))].slice(0, QUESTION_COUNT),
    text: reply,
  };
}

/** The corrected sentences, else the words that were asked about, else the key words of the reply. */
function listCardSources({ text, corrections, sources, reply }: ChatExchange): CardSource[] {
  if (corrections.length > 0) return listCorrectionCardSources(text, corrections);
  const itemIds =
    sources.itemIds.length > 0 ? sources.itemIds : findKeyItems(reply, MAX_ITEM_CARD_COUNT).map(({ id }) => id);
  return itemIds.slice(0, MAX_ITEM_CARD_COUNT).map((itemId) => ({ itemId }));
}

export function ReplyActions({ exchange }: { exchange: ChatExchange }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const startQuiz = useStartQuiz();
  const cardSources = listCardSources(exchange);
  const notes = exchange.sources.noteIds.flatMap((id) => findNote(id) ?? []);
  return (
    <View>
      <Inline gap="lg">
        {notes.map(({ id, title }) => (
          <Button
            key={id}
            variant="link"
            icon="book-open-outline"
            label={title[uiLang]}
            onPress={() => router.navigate(`/notes/${id}`)}
          />
        ))}
        {exchange.sources.infinitives.map((infinitive) => (
          <Button
            key={infinitive}
            variant="link"
            icon="table"
            label={infinitive}
            onPress={() => router.navigate(`/verb/${infinitive}`)}
          />
        ))}
      </Inline>
      <Inline gap="lg">
        {cardSources.length > 0 && <AddToReviewButton variant="link" sources={cardSources} />}
        <Button
          variant="link"
          icon="pencil-outline"
          label={t('notes.practise')}
          onPress={() => startQuiz(getExchangeCoachContext(exchange), QUESTION_COUNT)}
        />
        <PlayButtons source={exchange.reply} />
        <ReportOutputButton isIconOnly source="chat" text={exchange.reply} corrections={exchange.corrections} />
      </Inline>
    </View>
  );
}
