import { MAX_TITLE_LENGTH } from '@coach/contract';
import { useId, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** The pattern attribute of a required field, which would otherwise accept only spaces. */
export const NOT_BLANK_PATTERN = '.*\\S.*';

type FieldProps<Tag extends 'input' | 'select' | 'textarea'> = ComponentProps<Tag> & { label: string };

function Field({ id, label, children }: PropsWithChildren<{ id: string; label: string }>): ReactElement {
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children}
    </div>
  );
}

export function InputField({ label, ...props }: FieldProps<'input'>): ReactElement {
  const id = useId();
  return (
    <Field id={id} label={label}>
      <input id={id} autoComplete="off" {...props} />
    </Field>
  );
}

export function TextAreaField({ label, ...props }: FieldProps<'textarea'>): ReactElement {
  const id = useId();
  return (
    <Field id={id} label={label}>
      <textarea id={id} rows={5} {...props} />
    </Field>
  );
}

export function SelectField({ label, ...props }: FieldProps<'select'>): ReactElement {
  const id = useId();
  return (
    <Field id={id} label={label}>
      <select id={id} {...props} />
    </Field>
  );
}

export function TitleField(props: Partial<FieldProps<'input'>>): ReactElement {
  const { t } = useTranslation();
  return (
    <InputField
      label={t('title')}
      name="title"
      required
      pattern={NOT_BLANK_PATTERN}
      maxLength={MAX_TITLE_LENGTH}
      {...props}
    />
  );
}

export function DueDateField(props: Partial<FieldProps<'input'>>): ReactElement {
  const { t } = useTranslation();
  return <InputField label={t('dueDate')} name="dueDate" type="date" min="2000-01-01" max="2999-12-31" {...props} />;
}
