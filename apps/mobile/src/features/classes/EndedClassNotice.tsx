import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { endpoints } from '@coach/contract';
import { useApiQuery } from '@/api/useApiQuery';
import { useLearnerDocument } from '@/store/useDocument';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

/** Says that the teacher removed the learner or closed the class, until the learner closes it. */
export function EndedClassNotice(): ReactElement | null {
  const { t } = useTranslation();
  const endedClass = useApiQuery(endpoints.getMyClass, {}).data?.endedClass;
  const [seenJoinTime, setSeenJoinTime] = useLearnerDocument({ key: 'seenEndedClassJoinTime', defaultValue: '' });
  if (!endedClass || endedClass.joinedAt === seenJoinTime) return null;

  const { name, reason, joinedAt } = endedClass;
  return (
    <Notice tone="accent" icon="school-outline" title={t(`classes.${reason}Title`, { name })}>
      <Text variant="caption">{t(`classes.${reason}Body`)}</Text>
      <Button variant="link" label={t('common.close')} onPress={() => setSeenJoinTime(joinedAt)} />
    </Notice>
  );
}
