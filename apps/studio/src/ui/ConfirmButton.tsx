import type { ApiClient, JsonEndpoint } from '@coach/contract';
import { useId, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../api/requests';
import { Form } from './Form';

interface ConfirmButtonProps extends PropsWithChildren {
  label: string;
  /** The name of what the action applies to. */
  subject: string;
  consequence: string;
  sendRequest: (api: ApiClient, formData: FormData) => Promise<unknown>;
  changedEndpoints: JsonEndpoint[];
}

/** For an action that cannot be undone, or that needs the fields in children. */
export function ConfirmButton({
  label,
  subject,
  consequence,
  sendRequest,
  changedEndpoints,
  children,
}: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation();
  const headingId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const closeDialog = (): void => dialogRef.current?.close();
  const request = useApiMutation<FormData>(
    (api, formData) => sendRequest(api, formData).then(closeDialog),
    changedEndpoints,
  );

  return (
    <>
      <button className="link" aria-label={`${label}: ${subject}`} onClick={() => dialogRef.current?.showModal()}>
        {label}
      </button>
      <dialog ref={dialogRef} aria-labelledby={headingId}>
        <Form
          submitLabel={label}
          request={request}
          secondaryActions={
            <button type="button" onClick={closeDialog}>
              {t('cancel')}
            </button>
          }
        >
          {/* The heading takes the first focus, so a second press of Enter confirms nothing. */}
          <h2 id={headingId} tabIndex={-1}>
            {subject}
          </h2>
          <p>{consequence}</p>
          {children}
        </Form>
      </dialog>
    </>
  );
}
