import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import {
  censorWord,
  findItems,
  findKeyItems,
  findNote,
  findWords,
  getHeadword,
  type CoachContext,
  type MeaningLang,
  type Word,
} from '@coach/content';
import type { ChatExchange } from '@coach/contract';
import type { CardSource } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { listCorrectionCardSources } from '@/common/corrections/correctionCards';
import { useStartQuiz } from '@/common/exercises/useStartQuiz';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { getWordCardSource } from '@/common/cards/wordCards';
import { useMeaningLang, useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { spacing } from '@/ui/theme';

const QUESTION_COUNT = 3;
const MAX_ITEM_CARD_COUNT = 2;

export function getExchangeCoachContext({ corrections, sources, reply }: ChatExchange): CoachContext {
  return {
    ...sources,
    patterns: [...new Set(corrections.map(({ pattern }) => pattern))].slice(0, QUESTION_COUNT),
    text: reply,
  };
}

/** The words that were asked about, or else the key words of the reply. */
function listCardWords({ sources: { headwords = [], itemIds }, reply }: ChatExchange): Word[] {
  if (headwords.length === 0) return findKeyItems(reply, MAX_ITEM_CARD_COUNT);
  return headwords.flatMap((headword) => {
    const word = findItems(itemIds).find(({ es }) => es === headword) ?? findWords(headword)[0];
    return (word && censorWord(word)) ?? [];
  });
}

/** The cards on offer, by the Spanish that each holds: the corrected sentences, or else words. */
function mapCardSources(exchange: ChatExchange, lang: MeaningLang): Map<string, CardSource> {
  const { text, corrections } = exchange;
  return corrections.length > 0
    ? new Map(listCorrectionCardSources(text, corrections).map((source) => [source.ownCard.es, source]))
    : new Map(listCardWords(exchange).map((word) => [getHeadword(word), getWordCardSource(word, lang)]));
}

export function ReplyActions({ exchange }: { exchange: ChatExchange }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const startQuiz = useStartQuiz();
  const cardSourcesByName = mapCardSources(exchange, useMeaningLang());
  const notes = exchange.sources.noteIds.flatMap((id) => findNote(id) ?? []);
  return (
    <View style={styles.actions}>
      <Inline>
        {[...cardSourcesByName].map(([name, source]) => (
          <AddToReviewButton key={name} variant="chip" name={name} sources={[source]} />
        ))}
        {notes.map(({ id, title }) => (
          <Button
            key={id}
            variant="chip"
            icon="book-open-outline"
            label={title[uiLang]}
            onPress={() => router.navigate(`/notes/${id}`)}
          />
        ))}
        {exchange.sources.infinitives.map((infinitive) => (
          <Button
            key={infinitive}
            variant="chip"
            icon="table"
            label={infinitive}
            onPress={() => router.navigate(`/verb/${infinitive}`)}
          />
        ))}
      </Inline>
      <Inline gap="lg">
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

const styles = StyleSheet.create({ actions: { gap: spacing.xs, paddingTop: spacing.xs } });
