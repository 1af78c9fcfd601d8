import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router, useLocalSearchParams } from 'expo-router';
import { useDevice } from '@/device/useDevice';
import { useUiLang } from '@/i18n/LanguageProvider';
import { IconButton } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { AnswerText } from '@/features/exam/AnswerTexts';
import { ExamSession } from '@/features/exam/ExamSession';
import { HiddenText } from '@/features/exam/HiddenText';
import { showReport } from '@/features/exam/report/showReport';
import { StartButtons } from '@/features/exam/StartButtons';
import { useRolePlay } from './useRolePlays';

export function RolePlayScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const uiLang = useUiLang();
  const rolePlay = useRolePlay(useLocalSearchParams<{ id: string }>().id);
  const [attemptId, setAttemptId] = useState<string>();
  if (!rolePlay) return <NotFoundScreen />;

  const { id, card, source, turns } = rolePlay;
  const title = rolePlay.title[uiLang];
  const setting = rolePlay.setting[uiLang];
  if (attemptId)
    return (
      <ExamSession
        title={title}
        attempt={{ id: attemptId, mode: 'rolePlay', contentId: id, card }}
        onEnd={(reason) => showReport(attemptId, reason)}
      />
    );

  return (
    <Screen
      title={title}
      coachContext={{ text: turns.map(({ sampleAnswer }) => sampleAnswer).join(' ') }}
      headerAction={
        source === 'own' && (
          <IconButton
            icon="pencil-outline"
            label={t('exam.editCard')}
            onPress={() => router.navigate(`/exam/card?id=${id}`)}
          />
        )
      }
      footer={
        <StartButtons
          label={t('live.start')}
          onStart={() => setAttemptId(device.createId())}
          selfMarkedHref={`/exam/practice?kind=rolePlay&id=${id}`}
        />
      }
    >
      <Block hasRule>
        {setting ? <Text>{setting}</Text> : null}
        <Text variant="caption" color="muted">
          {t(`exam.${source}CardNote`)}
        </Text>
      </Block>
      <Row
        icon="head-lightbulb-outline"
        title={t('exam.learnLines')}
        onPress={() => router.navigate(`/exam/learn/${id}`)}
      />
      {turns.map(({ points, sampleAnswer }, turnIndex) => (
        <Block key={turnIndex} hasRule gap="xs" margin={<Text color="muted">{turnIndex + 1}</Text>}>
          {points.map(({ instruction }, index) => (
            <Text key={index}>{instruction[uiLang]}</Text>
          ))}
          <HiddenText label={t('exam.showSample')}>
            <AnswerText label={t('exam.sampleAnswer')} text={sampleAnswer} />
          </HiddenText>
        </Block>
      ))}
      {rolePlay.unseenQuestions.length > 0 && <Row icon="help" title={t('exam.unseenQuestion')} />}
    </Screen>
  );
}
