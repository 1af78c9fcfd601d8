import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { ReportSheet } from './ReportSheet';

/** Reports a mistake in the course. */
export function ReportButton({ contentId }: { contentId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [comment, setComment] = useState('');
  return (
    <Block>
      <Touchable onPress={() => setIsOpen(true)}>
        <Text variant="caption" color="muted">
          {t('reports.contentReported')}
        </Text>
      </Touchable>
      {isOpen && (
        <ReportSheet
          report={{ type: 'contentReported', contentId, comment }}
          onChangeComment={setComment}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Block>
  );
}
