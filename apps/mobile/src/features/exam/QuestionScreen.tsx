import { findExamQuestion, findExamTopic } from '@coach/content';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { useDevice } from '@/device/useDevice';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { PhraseBlock } from '@/common/cards/PhraseBlock';
import { useMeaningLang, useUiLang } from '@/i18n/LanguageProvider';
import { Icon } from '@/ui/Icon';
import { Block, SectionHeader, Split } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SampleAnswers } from './AnswerTexts';
import { useSavedAnswer } from './answers/savedAnswers';
import { ExamSession } from './ExamSession';
import { HomeworkNotice } from './HomeworkNotice';
import { AnswerDetails } from './report/AnswerDetails';
import { useExamReport } from './report/useExamReport';
import { StartButtons } from './StartButtons';
import { useExamAttempts } from './useExamAttempts';

function AttemptResult({ id, title }: { id: string; title: string }): ReactElement | null {
  const { t } = useTranslation();
  const query = useExamReport(id);
  if (!query.data) return <RequestStatus query={query} />;

  const [answer] = query.data.answers;
  if (!answer) return null;
  return (
    <>
      <Row
        title={title}
        detail={t('exam.markOutOf100', { mark: query.data.estimatedMark })}
        onPress={() => router.navigate(`/exam/report/${id}`)}
      />
      <Block hasRule gap="xs">
        <AnswerDetails attemptId={id} answer={answer} />
      </Block>
    </>
  );
}

export function QuestionScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const uiLang = useUiLang();
  const lang = useMeaningLang();
  const question = findExamQuestion(useLocalSearchParams<{ id: string }>().id);
  const savedText = useSavedAnswer(question);
  const savedAttempts = useExamAttempts().data ?? [];
  const [activeId, setActiveId] = useState<string>();
  const [newIds, setNewIds] = useState<string[]>([]);
  if (!question) return <NotFoundScreen />;

  const title = findExamTopic(question.topic)?.title[uiLang] ?? '';
  if (activeId) {
    const endAttempt = (reason: string | undefined): void => {
      if (reason) setNewIds([activeId, ...newIds]);
      setActiveId(undefined);
    };
    return (
      <ExamSession
        title={title}
        attempt={{ id: activeId, mode: 'single', contentId: question.id }}
        onEnd={endAttempt}
      />
    );
  }

  const savedIds = savedAttempts
    .filter(({ contentId, result }) => contentId === question.id && result)
    .map(({ id }) => id);
  const [latestId, previousId] = new Set([...newIds, ...savedIds]);
  return (
    <Screen
      title={title}
      coachContext={{ text: question.sampleAnswer }}
      footer={
        <StartButtons
          label={t(latestId ? 'exam.answerAgain' : 'exam.answerAloud')}
          onStart={() => setActiveId(device.createId())}
          selfMarkedHref={`/exam/practice?kind=question&id=${question.id}`}
        />
      }
    >
      <HomeworkNotice topicId={question.topic} />
      <Block hasRule gap="xs" background="accentSurface" margin={<Icon name="account-voice" />}>
        <GlossedText text={question.es} />
        <Split trailing={<PlayButtons source={question.es} />}>
          <Text variant="caption" color="muted">
            {question[lang]}
          </Text>
        </Split>
      </Block>
      {latestId && <AttemptResult id={latestId} title={t('exam.latestAttempt')} />}
      {previousId && <AttemptResult id={previousId} title={t('exam.previousAttempt')} />}
      <Row
        icon="text-box-edit-outline"
        title={t(savedText ? 'exam.myAnswer' : 'exam.writeMyAnswer')}
        subtitle={savedText}
        onPress={() => router.navigate(`/exam/answers/${question.id}?from=question`)}
      />
      <SampleAnswers question={question} />
      <SectionHeader title={t('skills.usefulPhrases')} />
      {question.usefulPhrases.map((phrase) => (
        <PhraseBlock key={phrase.es} phrase={phrase} />
      ))}
    </Screen>
  );
}
