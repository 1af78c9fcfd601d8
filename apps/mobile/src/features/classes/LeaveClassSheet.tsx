import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { endpoints, type LearnerClass } from '@coach/contract';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useRefreshMembership } from './useRefreshMembership';

export function LeaveClassSheet({
  schoolClass,
  onClose,
}: {
  schoolClass: LearnerClass;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const request = useMutation({
    mutationFn: () => api.call(endpoints.leaveClass, { classId: schoolClass.id }),
    onSuccess: useRefreshMembership(),
  });

  return (
    <Sheet
      title={t('classes.leaveTitle', { name: schoolClass.name })}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('classes.confirmLeave')}
            isBusy={request.isPending}
            onPress={request.mutate}
          />
          <Button label={t('classes.stay')} onPress={onClose} />
        </>
      }
    >
      <Block>
        <Text>{t('classes.leaveBody')}</Text>
      </Block>
      {request.error && <RequestError error={request.error} />}
    </Sheet>
  );
}
