import type { PassageResult } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { Icon } from '@/ui/Icon';
import { Block, Inline, SectionHeader } from '@/ui/Layout';
import { HighlightedText, SpanishText, Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

function QuestionFeedback({
  prompt,
  answer,
  correctAnswer,
  evidence,
}: PassageResult['questions'][number]): ReactElement {
  const { t } = useTranslation();
  const isCorrect = answer === correctAnswer;
  return (
    <Block
      hasRule
      gap="xs"
      margin={<Icon name={isCorrect ? 'check-bold' : 'close-thick'} color={isCorrect ? 'success' : 'error'} />}
    >
      <SpanishText>{prompt}</SpanishText>
      {!isCorrect && (
        <Text variant="caption" color="error">
          {t('skills.youChose', { answer })}
        </Text>
      )}
      <SpanishText color="success">{correctAnswer}</SpanishText>
      <HighlightedText text={evidence} spans={[{ start: 0, end: evidence.length }]} />
    </Block>
  );
}

function DictationFeedback({ words }: { words: PassageResult['dictation'] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const wordStyles = {
    correct: { color: colors.success },
    accentError: { backgroundColor: colors.highlight },
    missing: { color: colors.error, textDecorationLine: 'underline' },
    extra: { color: colors.error, textDecorationLine: 'line-through' },
  } as const;
  return (
    <>
      <SectionHeader title={t('skills.dictation')} />
      <Block hasRule>
        <Inline>
          {words.map(({ word, status }, index) => (
            <SpanishText key={index} accessibilityHint={t(`skills.${status}`)} style={wordStyles[status]}>
              {word}
            </SpanishText>
          ))}
        </Inline>
        <Inline gap="lg">
          {[...new Set(words.map(({ status }) => status))].map((status) => (
            <Text key={status} variant="caption" style={wordStyles[status]}>
              {t(`skills.${status}`)}
            </Text>
          ))}
        </Inline>
      </Block>
    </>
  );
}

export function PassageFeedback({
  result: { passage, questions, dictation },
}: {
  result: PassageResult;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {questions.map((question) => (
        <QuestionFeedback key={question.prompt} {...question} />
      ))}
      {dictation.length > 0 && <DictationFeedback words={dictation} />}
      <SectionHeader title={t('skills.passage')} />
      <Block>
        <GlossedText text={passage} />
        <PlayButtons source={passage} />
      </Block>
    </>
  );
}
