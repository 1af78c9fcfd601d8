import { endpoints, type ClassResource, type LearnerClass } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import { useDevice } from '@/device/useDevice';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { List } from '@/ui/Screen';

const KIND_ICONS = { link: 'link-variant', file: 'file-outline', wordList: 'format-list-bulleted' } as const;

function ResourceRow({ classId, resource }: { classId: string; resource: ClassResource }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { sharing } = useDevice();
  const { id, title, summary } = resource;
  const downloadBytes = (): Promise<Uint8Array> => api.download(endpoints.getResourceFile, { classId, id });
  const request = useMutation({
    async mutationFn() {
      if (summary.kind === 'wordList') router.navigate(`/class/${classId}/list/${id}`);
      if (summary.kind === 'link') await Linking.openURL(summary.url);
      if (summary.kind === 'file') await sharing.shareRemoteFile({ id, name: summary.fileName, downloadBytes });
    },
  });

  function getSubtitle(): string {
    if (summary.kind === 'wordList') return t('classes.wordCount', { count: summary.wordCount });
    if (summary.kind === 'link') return new URL(summary.url).hostname;
    return request.isPending ? t('common.loading') : summary.fileName;
  }

  return (
    <>
      <Row
        icon={KIND_ICONS[summary.kind]}
        title={title}
        subtitle={getSubtitle()}
        onPress={() => !request.isPending && request.mutate()}
      />
      {request.error && <RequestError error={request.error} />}
    </>
  );
}

export function ResourcesTab({ schoolClass }: { schoolClass: LearnerClass }): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      data={schoolClass.resources}
      renderItem={({ item }) => <ResourceRow classId={schoolClass.id} resource={item} />}
      ListEmptyComponent={
        <EmptyState icon="file-outline" title={t('common.nothingYet')} body={t('classes.emptyResources')} />
      }
    />
  );
}
