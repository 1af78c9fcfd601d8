import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LearnerClass } from '@coach/contract';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { LeaveClassSheet } from './LeaveClassSheet';
import { PrivacyNotes } from './PrivacyNotes';

interface MembershipSheetProps {
  schoolClass: LearnerClass;
  onClose: () => void;
}

export function MembershipSheet({ schoolClass, onClose }: MembershipSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Sheet title={t('classes.about')} onClose={onClose}>
      <Row icon="account-outline" title={t('classes.displayName')} subtitle={schoolClass.displayName} />
      <PrivacyNotes />
      <Block>
        <Button variant="secondary" label={t('classes.leave')} onPress={() => setIsLeaving(true)} />
      </Block>
      {isLeaving && <LeaveClassSheet schoolClass={schoolClass} onClose={() => setIsLeaving(false)} />}
    </Sheet>
  );
}
