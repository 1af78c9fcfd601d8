import { endpoints, getRemainingQuota, SKILL_TYPES, type SkillType } from '@coach/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { useIsOnline } from '@/api/useApi';
import { useApiQuery } from '@/api/useApiQuery';
import { QuotaMeter } from '@/common/entitlements/QuotaMeter';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { useProfile, useProgress } from '@/store/useProgress';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';

export function SkillsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { level, uiLang } = useProfile();
  const completions = useProgress('completions');
  const quota = useEntitlements().data?.quotas.skillTasks;
  const query = useApiQuery(endpoints.listSkillTasks, { level });
  const [type, setType] = useState<SkillType>('writing');
  const tasks = isOnline ? query.data?.filter((task) => task.type === type) : undefined;
  const isQuotaUsedUp = quota !== undefined && getRemainingQuota(quota) === 0;

  return (
    <Screen
      title={t('skills.title')}
      headerAction={
        <IconButton icon="history" label={t('common.history')} onPress={() => router.navigate('/skills/history')} />
      }
    >
      {quota?.limit && <QuotaMeter kind="skillTasks" quota={quota} />}
      <SegmentedControl
        values={SKILL_TYPES}
        selectedValue={type}
        getLabel={(value) => t(`skills.${value}`)}
        onSelect={setType}
      />
      {!tasks && <RequestStatus query={query} />}
      {tasks?.map(({ id, title }) => {
        const completion = completions[`skill:${id}`];
        return (
          <Row
            key={id}
            marginText={level}
            icon={completion && 'check-bold'}
            iconColor="success"
            title={title[uiLang]}
            detail={completion && String(completion.bestScore)}
            onPress={() => router.navigate(isQuotaUsedUp ? '/plans' : `/skills/task/${id}`)}
          />
        );
      })}
    </Screen>
  );
}
