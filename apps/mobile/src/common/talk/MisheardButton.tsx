import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/RequestStatus';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

export function MisheardButton({ retractCorrection }: { retractCorrection: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  // Each response replaces the whole report, so the scope makes retractions run one at a time.
  const retraction = useMutation({ mutationFn: retractCorrection, scope: { id: 'retraction' } });
  return (
    <>
      <Button
        variant="chip"
        icon="ear-hearing-off"
        label={t('live.misheard')}
        isBusy={retraction.isPending}
        onPress={retraction.mutate}
      />
      {retraction.error && (
        <Text role="alert" variant="caption" color="error">
          {describeError(retraction.error, t)}
        </Text>
      )}
    </>
  );
}
