import { findRolePlay } from '@coach/content';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { StartSessionButton } from '@/common/talk/StartSessionButton';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ExamSession } from './ExamSession';
import { HiddenText } from './HiddenText';
import { showReport } from './report/showReport';

export function RolePlayScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const uiLang = useUiLang();
  const rolePlay = findRolePlay(useLocalSearchParams<{ id: string }>().id);
  const [id, setId] = useState<string>();
  if (!rolePlay) return <NotFoundScreen />;

  const title = rolePlay.title[uiLang];
  if (id)
    return (
      <ExamSession
        title={title}
        attempt={{ id, mode: 'rolePlay', contentId: rolePlay.id }}
        onEnd={(reason) => showReport(id, reason)}
      />
    );
  return (
    <Screen
      title={title}
      coachContext={{ text: rolePlay.turns.map(({ sampleAnswer }) => sampleAnswer).join(' ') }}
      footer={<StartSessionButton label={t('live.start')} onPress={() => setId(device.createId())} />}
    >
      <Block hasRule>
        <Text>{rolePlay.setting[uiLang]}</Text>
        <Text variant="caption" color="muted">
          {t('exam.notOfficial')}
        </Text>
      </Block>
      {rolePlay.turns.map(({ points, sampleAnswer }, index) => (
        <Block key={index} hasRule gap="xs" margin={<Text color="muted">{index + 1}</Text>}>
          {points.map(({ instruction }) => (
            <Text key={instruction.en} variant="label">
              {instruction[uiLang]}
            </Text>
          ))}
          <HiddenText label={t('exam.showSample')}>
            <GlossedText text={sampleAnswer} />
            <PlayButtons source={sampleAnswer} />
          </HiddenText>
        </Block>
      ))}
      <Row icon="help" title={t('exam.unseenQuestion')} />
    </Screen>
  );
}
