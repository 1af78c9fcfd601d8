import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftContext, type Draft } from './draft';
import type { PropsWithChildren, ReactElement, ReactNode, SubmitEvent } from 'react';
import { RequestError } from './RequestStatus';

interface FormProps extends PropsWithChildren {
  title?: string;
  submitLabel: string;
  request: UseMutationResult<unknown, Error, FormData>;
  draft?: Draft<Record<string, unknown>>;
  isSubmitDisabled?: boolean;
  secondaryActions?: ReactNode;
  /** A question that the teacher must accept before the form is sent. */
  confirmation?: string;
}

/** Remounts its fields after a successful request, which clears file inputs. */
export function Form({
  title,
  submitLabel,
  request,
  draft,
  isSubmitDisabled,
  secondaryActions,
  confirmation,
  children,
}: FormProps): ReactElement {
  const { t } = useTranslation();
  const [successCount, setSuccessCount] = useState(0);

  function submitForm(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    if (request.isPending || (confirmation && !confirm(confirmation))) return;
    request.mutate(new FormData(event.currentTarget), { onSuccess: () => setSuccessCount(successCount + 1) });
  }

  return (
    <form className="stack" onSubmit={submitForm}>
      {title && <h2>{title}</h2>}
      <DraftContext key={successCount} value={draft}>
        {children}
      </DraftContext>
      <RequestError error={request.error} />
      {draft?.sentId && !request.isPending && (
        <p role="status" className="notice">
          {t('maybeSaved')}{' '}
          <button type="button" className="link" onClick={() => draft.setSentId(undefined)}>
            {t('sendAsNew')}
          </button>
        </p>
      )}
      <div className="inline">
        <button className="primary" aria-busy={request.isPending} disabled={isSubmitDisabled}>
          {submitLabel}
        </button>
        {secondaryActions}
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
