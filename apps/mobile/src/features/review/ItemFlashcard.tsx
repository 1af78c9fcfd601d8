import { Picture } from '@/ui/Picture';
import { AREA_PICTURES, findPictureName } from '@/common/pictures/pictures';
import {
  createTypedGap,
  findTopic,
  getHeadword,
  getSpokenHeadword,
  isSpelledAsMeaning,
  judgeAnswer,
  type Item,
} from '@coach/content';
import { KNOWN_INTERVAL_DAYS } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListeningPrompt } from '@/common/audio/ListeningPrompt';
import { AnswerFeedback } from '@/common/exercises/AnswerFeedback';
import { IllustratedPrompt } from '@/common/exercises/IllustratedPrompt';
import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { ItemDetails } from '@/common/items/ItemDetails';
import { useRegionalItem } from '@/common/items/useRegionalItem';
import { useMeaningLang, useUiLang } from '@/i18n/LanguageProvider';
import { Block } from '@/ui/Layout';
import { ILLUSTRATION_SIZE, PromptArea } from '@/ui/PromptArea';
import { TypedAnswerField } from '@/common/exercises/AnswerInputs';
import { SpanishText, Text } from '@/ui/Text';

/** The interval after a first grade of Good. */
const SPANISH_RECALL_INTERVAL_DAYS = 3;

export interface AnswerProps {
  /** What was typed into the gap. */
  answer: string;
  onChangeAnswer: (answer: string) => void;
  onSubmit: () => void;
}

interface ItemFlashcardProps extends AnswerProps {
  item: Item;
  intervalDays: number;
  isRevealed: boolean;
}

/** A word that is spelled as its meaning is tested by ear. */
function RecallPrompt({ item, intervalDays }: Pick<ItemFlashcardProps, 'item' | 'intervalDays'>): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const regionalItem = useRegionalItem(item);
  const writtenDirection = intervalDays < SPANISH_RECALL_INTERVAL_DAYS ? 'recallMeaning' : 'recallSpanish';
  const direction = isSpelledAsMeaning(item, lang) ? 'recallHeard' : writtenDirection;
  // The item's own picture would reveal its meaning.
  const pictureName = (direction === 'recallSpanish' && findPictureName('items', item.id)) || AREA_PICTURES.review;
  return (
    <PromptArea illustration={<Picture name={pictureName} size={ILLUSTRATION_SIZE} />}>
      <Block gap="sm">
        <Text variant="label" color="accent">
          {t(`review.${direction}`)}
        </Text>
        {direction === 'recallMeaning' && <SpanishText variant="display">{getHeadword(regionalItem)}</SpanishText>}
        {direction === 'recallSpanish' && <Text variant="heading">{item[lang]}</Text>}
        {direction === 'recallHeard' && <ListeningPrompt text={getSpokenHeadword(regionalItem)} />}
      </Block>
    </PromptArea>
  );
}

/** A new card asks for the meaning. As it matures it asks for the Spanish, and then for a typed gap in a sentence. */
export function ItemFlashcard({
  item,
  intervalDays,
  isRevealed,
  answer,
  onChangeAnswer,
  onSubmit,
}: ItemFlashcardProps): ReactElement {
  const uiLang = useUiLang();
  const context = useExerciseContext();
  const exercise = createTypedGap(item.example, item.exampleForm, context);
  const hasAnswer = answer !== '';

  if (isRevealed) {
    return (
      <>
        {hasAnswer && <AnswerFeedback exercise={exercise} judgement={judgeAnswer(exercise, answer)} />}
        <ItemDetails item={item} label={findTopic(item.topic)?.title[uiLang]} playsOnMount={!hasAnswer} />
      </>
    );
  }
  if (intervalDays < KNOWN_INTERVAL_DAYS) return <RecallPrompt item={item} intervalDays={intervalDays} />;
  return (
    <>
      <IllustratedPrompt exercise={exercise} />
      <Block>
        <TypedAnswerField onChange={onChangeAnswer} onSubmit={onSubmit} />
      </Block>
    </>
  );
}
