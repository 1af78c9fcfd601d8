import { endpoints } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import type { PhotoSource } from '@/device/photos';
import { useDevice } from '@/device/useDevice';
import { Button } from '@/ui/Button';
import { LoadingState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

export function PhotoPicker({
  onUploaded,
  onClose,
}: {
  onUploaded: (photoId: string) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const device = useDevice();
  const upload = useMutation({
    async mutationFn(source: PhotoSource) {
      const photo = await device.pickPhoto(source);
      if (photo.status === 'picked') onUploaded((await api.call(endpoints.uploadPhoto, { base64: photo.base64 })).id);
      return photo.status;
    },
  });

  return (
    <Sheet title={t('images.addPhoto')} onClose={onClose}>
      <Row icon="camera-outline" title={t('images.camera')} onPress={() => upload.mutate('camera')} />
      <Row icon="image-multiple-outline" title={t('images.library')} onPress={() => upload.mutate('library')} />
      {upload.isPending && <LoadingState />}
      {upload.error && <RequestError error={upload.error} />}
      {upload.data === 'denied' && (
        <Notice tone="error" title={t('images.cameraDenied')}>
          <Button variant="link" label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
        </Notice>
      )}
    </Sheet>
  );
}
