import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { endpoints } from '@coach/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { useApiQuery } from '@/api/useApiQuery';
import { useChargedMutation } from '@/common/entitlements/useChargedMutation';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { StoredImage } from '@/common/images/StoredImage';

const POLL_INTERVAL_MS = 2000;
const STALE_TIME_MS = 10 * 60_000;
const STATUS_FRACTIONS = { queued: 0.15, drawing: 0.6 };

/** "Picture this": the item's memory picture, its progress, or the button that asks for one. */
export function ItemPicture({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const api = useApi();
  const { data, refetch } = useApiQuery(endpoints.listPictures, {}, { staleTime: STALE_TIME_MS });
  const request = useChargedMutation(() => api.call(endpoints.requestPicture, { itemId }).finally(refetch));
  const picture = data?.pictures.find((candidate) => candidate.itemId === itemId);
  const status = picture?.status;
  const isInProgress = status === 'queued' || status === 'drawing';

  useEffect(() => {
    if (!isInProgress) return undefined;
    const timer = setInterval(() => void refetch(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isInProgress, refetch]);

  if (picture?.status === 'ready') {
    return (
      <Block hasRule>
        <StoredImage id={picture.id} label={t('images.picture')} />
        <ReportOutputButton source="picture" text={itemId} imageId={picture.id} />
      </Block>
    );
  }
  if (isInProgress) {
    return (
      <Block hasRule gap="sm">
        <Text color="muted">{t(`images.${status}`)}</Text>
        <ProgressBar label={t('images.picture')} fraction={STATUS_FRACTIONS[status]} />
      </Block>
    );
  }
  if (!data?.isEnabled) return null;
  return (
    <>
      <Block hasRule gap="xs">
        {status === 'failed' && <Text color="error">{t('images.failed')}</Text>}
        <Button
          variant="link"
          icon="image-outline"
          label={t('images.pictureThis')}
          isBusy={request.isPending}
          onPress={request.mutate}
        />
      </Block>
      {request.error && <RequestError error={request.error} />}
    </>
  );
}
