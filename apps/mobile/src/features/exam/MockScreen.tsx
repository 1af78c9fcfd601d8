import { listRolePlays, shuffleList } from '@coach/content';
import { endpoints } from '@coach/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/useApiQuery';
import { useDevice } from '@/device/useDevice';
import { StartSessionButton } from '@/common/talk/StartSessionButton';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Block } from '@/ui/Layout';
import { Row, SelectionRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ExamSession, type AttemptRequest } from './ExamSession';
import { showReport } from './report/showReport';
import { useExamYear } from './useExamYear';

export function MockScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const uiLang = useUiLang();
  const rolePlays = listRolePlays(useExamYear());
  const lastMock = useApiQuery(endpoints.listExamAttempts, {}).data?.find(({ mode }) => mode === 'mock');
  const [hasRolePlay, setHasRolePlay] = useState(false);
  const [attempt, setAttempt] = useState<AttemptRequest>();
  if (attempt)
    return <ExamSession title={t('exam.mock')} attempt={attempt} onEnd={(reason) => showReport(attempt.id, reason)} />;

  const startMock = (): void =>
    setAttempt({
      id: device.createId(),
      mode: 'mock',
      contentId: hasRolePlay ? shuffleList(rolePlays, Math.random)[0]?.id : undefined,
    });
  return (
    <Screen title={t('exam.mock')} footer={<StartSessionButton label={t('exam.startMock')} onPress={startMock} />}>
      <Block hasRule>
        <Text variant="heading">{t('exam.mockIntro')}</Text>
        <Text color="muted">{t('exam.mockAdvice')}</Text>
      </Block>
      <Row icon="timer-outline" title={t('exam.mockDuration')} />
      <SelectionRow
        role="checkbox"
        title={t('exam.addRolePlay')}
        isChecked={hasRolePlay}
        onPress={() => setHasRolePlay(!hasRolePlay)}
      />
      {lastMock && !lastMock.result?.isComplete && (
        <Row
          icon="play"
          title={t('exam.resumeMock')}
          subtitle={formatDate(lastMock.localDate, uiLang)}
          onPress={() => setAttempt({ id: lastMock.id, mode: 'mock' })}
        />
      )}
    </Screen>
  );
}
