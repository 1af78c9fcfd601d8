import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionControl } from '@/common/session/SessionProvider';
import { useStoreValue } from '@/store/useProgress';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { SchoolModeStatus } from './SchoolModeStatus';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { session, signOut } = useSessionControl();
  const unsyncedCount = useStoreValue(
    ({ tables }) => tables.getRowCount('outbox') + tables.getRowCount('rejectedEvents'),
  );
  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <Row
        icon={unsyncedCount === 0 ? 'cloud-check-outline' : 'cloud-upload-outline'}
        title={session?.email ?? ''}
        subtitle={t('settings.unsynced', { count: unsyncedCount })}
      />
      <SchoolModeStatus />
      <Row icon="logout" title={t('settings.signOut')} onPress={signOut} />
    </>
  );
}
