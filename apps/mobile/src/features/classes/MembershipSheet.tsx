import { endpoints, type LearnerClass } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { PrivacyNotes } from './PrivacyNotes';
import { useRefreshMembership } from './useRefreshMembership';

interface MembershipSheetProps {
  schoolClass: LearnerClass;
  onClose: () => void;
}

export function MembershipSheet({ schoolClass, onClose }: MembershipSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const request = useMutation({
    mutationFn: () => api.call(endpoints.leaveClass, { classId: schoolClass.id }),
    onSuccess: useRefreshMembership(),
  });

  return (
    <Sheet title={t('classes.about')} onClose={onClose}>
      <Row icon="account-outline" title={t('classes.displayName')} subtitle={schoolClass.displayName} />
      <PrivacyNotes />
      {request.error && <RequestError error={request.error} />}
      <Block>
        <Text variant="caption" color="muted">
          {t('classes.leaveBody')}
        </Text>
        <Button variant="secondary" label={t('classes.leave')} isBusy={request.isPending} onPress={request.mutate} />
      </Block>
    </Sheet>
  );
}
