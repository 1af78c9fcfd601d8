import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { endpoints, type LearnerClass } from '@coach/contract';
import { useApiQuery } from '@/api/useApiQuery';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { LeaveClassSheet } from './LeaveClassSheet';

/** For a join link that is not this class's. After leaving, the join form opens with its code. */
export function OtherClassNotice({
  schoolClass,
  code,
}: {
  schoolClass: LearnerClass;
  code: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const query = useApiQuery(endpoints.checkClassCode, { classId: schoolClass.id, code });
  const [isLeaving, setIsLeaving] = useState(false);
  if (query.data?.isOwnClass !== false) return null;

  return (
    <Notice tone="accent" title={t('classes.otherClassTitle')}>
      <Text variant="caption">{t('classes.otherClassBody', { name: schoolClass.name })}</Text>
      <Inline gap="xl">
        <Button variant="link" label={t('classes.leave')} onPress={() => setIsLeaving(true)} />
        <Button variant="link" label={t('classes.stay')} onPress={() => router.setParams({ code: '' })} />
      </Inline>
      {isLeaving && <LeaveClassSheet schoolClass={schoolClass} onClose={() => setIsLeaving(false)} />}
    </Notice>
  );
}
