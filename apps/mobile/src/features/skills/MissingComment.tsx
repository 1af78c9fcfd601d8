import { endpoints, type SkillAttempt } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { WaitingNotice } from '@/api/WaitingNotice';
import { useLocale } from '@/common/support/useLocale';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';

interface MissingCommentProps {
  attemptId: string;
  /** True while the request that sent the text is still waiting for the comment. */
  isPending?: boolean;
  onReceived: (attempt: SkillAttempt) => void;
}

export function MissingComment({ attemptId, isPending, onReceived }: MissingCommentProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const locale = useLocale();
  const request = useMutation({
    mutationFn: () => api.call(endpoints.requestWritingComment, { id: attemptId, ...locale }),
    onSuccess: (attempt) => onReceived(attempt),
  });
  const isWaiting = isPending || request.isPending;
  return (
    <>
      <Block hasRule background="accentSurface" margin={<Icon name="fountain-pen-tip" />}>
        <Text color="muted">{t(isWaiting ? 'chat.writing' : 'skills.commentFailed')}</Text>
        {isWaiting ? (
          <WaitingNotice />
        ) : (
          <Button variant="link" icon="refresh" label={t('skills.requestComment')} onPress={request.mutate} />
        )}
      </Block>
      {request.error && <RequestError error={request.error} />}
    </>
  );
}
