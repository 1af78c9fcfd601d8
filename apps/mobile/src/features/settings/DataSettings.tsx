import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/api/RequestStatus';
import { useApi } from '@/api/useApi';
import type { SharedFile } from '@/device/sharing';
import { useDevice } from '@/device/useDevice';
import { useLearnerStore } from '@/store/useDocument';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { listCards } from '@/store/cards';
import { buildAnkiText } from './anki';
import type { IconName } from '@/ui/Icon';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { buildExportChunks } from './buildExportChunks';

interface ExportRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  buildFile: () => SharedFile;
}

function ExportRow({ buildFile, ...props }: ExportRowProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const {
    mutate: exportFile,
    isPending,
    error,
  } = useMutation({ mutationFn: async () => sharing.shareFile(buildFile()) });
  return (
    <>
      {isPending ? <Row {...props} detail={t('common.loading')} /> : <Row {...props} onPress={exportFile} />}
      {error && <RequestError error={error} />}
    </>
  );
}

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const store = useLearnerStore();
  const lang = useMeaningLang();

  function buildAccountFile(): SharedFile {
    return { name: 'spanish-coach.json', mimeType: 'application/json', chunks: buildExportChunks(store, api) };
  }

  function buildCardsFile(): SharedFile {
    const ankiText = buildAnkiText(listCards(store), lang);
    return { name: 'spanish-coach-cards.txt', mimeType: 'text/plain', chunks: [ankiText] };
  }

  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <ExportRow
        icon="tray-arrow-up"
        title={t('settings.exportAll')}
        subtitle={t('settings.exportAllDetail')}
        buildFile={buildAccountFile}
      />
      <ExportRow
        icon="cards-outline"
        title={t('settings.exportCards')}
        subtitle={t('settings.exportCardsDetail')}
        buildFile={buildCardsFile}
      />
      <Row
        icon="delete-outline"
        title={t('settings.deleteAccount')}
        onPress={() => router.navigate('/delete-account')}
      />
    </>
  );
}
