import type { UseMutationResult } from '@tanstack/react-query';
import { Fragment, useState } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode, SubmitEvent } from 'react';
import { RequestError } from './RequestStatus';

interface FormProps extends PropsWithChildren {
  title?: string;
  submitLabel: string;
  request: UseMutationResult<unknown, Error, FormData>;
  isSubmitDisabled?: boolean;
  otherActions?: ReactNode;
}

/** Keeps what was typed until the request has succeeded, and then mounts its fields afresh. */
export function Form({
  title,
  submitLabel,
  request,
  isSubmitDisabled,
  otherActions,
  children,
}: FormProps): ReactElement {
  const [successCount, setSuccessCount] = useState(0);

  function submitForm(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    if (request.isPending) return;
    request.mutate(new FormData(event.currentTarget), { onSuccess: () => setSuccessCount(successCount + 1) });
  }

  return (
    <form className="stack" onSubmit={submitForm}>
      {title && <h2>{title}</h2>}
      <Fragment key={successCount}>{children}</Fragment>
      <RequestError error={request.error} />
      <div className="inline">
        <button className="primary" aria-busy={request.isPending} disabled={isSubmitDisabled}>
          {submitLabel}
        </button>
        {otherActions}
      </div>
    </form>
  );
}

export function getFormText(formData: FormData, name: string): string {
  return String(formData.get(name) ?? '');
}

export function getDueDate(formData: FormData): string | null {
  return getFormText(formData, 'dueDate') || null;
}

export function findFormFile(formData: FormData, name: string): File | undefined {
  const value = formData.get(name);
  return value instanceof File && value.name ? value : undefined;
}
