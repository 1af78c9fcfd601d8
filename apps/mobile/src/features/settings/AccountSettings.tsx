import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionControl } from '@/common/session/SessionProvider';
import { useRowCount } from 'tinybase/ui-react';
import { useLearnerStore } from '@/store/useDocument';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { SchoolModeStatus } from './SchoolModeStatus';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { session, signOut } = useSessionControl();
  const { tables } = useLearnerStore();
  const unsyncedCount = useRowCount('outbox', tables) + useRowCount('rejectedEvents', tables);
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
