import { endpoints, type RequestInput } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../ui/ConfirmButton';

type DeleteItemButtonProps = RequestInput<typeof endpoints.deleteClassItem> & { title: string };

export function DeleteItemButton({ title, ...item }: DeleteItemButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t('delete')}
      subject={title}
      consequence={t('deleteItemBody')}
      changedEndpoints={[endpoints.getClass]}
      sendRequest={(api) => api.call(endpoints.deleteClassItem, item)}
    />
  );
}
