import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findTopAnswer, type ExamQuestion, type TopAnswer } from '@coach/content';
import type { AudioSource } from '@/common/audio/audioService';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { Block, Split } from '@/ui/Layout';
import { HighlightedText, SpanishText, Text } from '@/ui/Text';
import { HiddenText } from './HiddenText';

export function AudioHeading({ label, source }: { label: string; source: AudioSource }): ReactElement {
  return (
    <Split trailing={<PlayButtons source={source} />}>
      <Text variant="label">{label}</Text>
    </Split>
  );
}

/** Spanish under a label, to hear and to look words up in. */
export function AnswerText({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <>
      <AudioHeading label={label} source={text} />
      <GlossedText text={text} />
    </>
  );
}

export function TopAnswerText({ answer: { text, highlights } }: { answer: TopAnswer }): ReactElement {
  const { t } = useTranslation();
  const spans = highlights.map(({ phrase }) => {
    const start = text.indexOf(phrase);
    return { start, end: start + phrase.length };
  });

  return (
    <>
      <AudioHeading label={t('exam.topAnswer')} source={text} />
      <HighlightedText text={text} spans={spans} />
      <Text variant="label">{t('exam.earnsMarks')}</Text>
      {highlights.map(({ phrase, kind }) => (
        <Text key={phrase} variant="caption" color="muted">
          <SpanishText variant="caption">{phrase}</SpanishText> · {t(`exam.${kind}Highlight`)}
        </Text>
      ))}
    </>
  );
}

/** The question's short sample and, for a main question, its top answer. Each is hidden until asked for. */
export function SampleAnswers({ question }: { question: ExamQuestion }): ReactElement {
  const { t } = useTranslation();
  const topAnswer = findTopAnswer(question.id);
  return (
    <Block hasRule gap="xs">
      <HiddenText label={t('exam.showSample')}>
        <AnswerText label={t('exam.sampleAnswer')} text={question.sampleAnswer} />
      </HiddenText>
      {topAnswer && (
        <HiddenText label={t('exam.showTopAnswer')}>
          <TopAnswerText answer={topAnswer} />
        </HiddenText>
      )}
    </Block>
  );
}
