import { MAX_TITLE_LENGTH } from '@coach/contract';
import { use, useId, type ChangeEvent, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftContext } from './draft';

/** The pattern attribute of a required field, which would otherwise accept only spaces. */
export const NOT_BLANK_PATTERN = '.*\\S.*';

type FieldProps<Tag extends 'input' | 'select' | 'textarea'> = ComponentProps<Tag> & { label: string };

type FieldElement = HTMLInputElement | HTMLSelectElement | HTMLTextAreaElement;

/** Binds a named field to the form's draft. A value prop overrides the draft's value. */
function useBoundProps<Props extends { name?: string; type?: string; value?: unknown; defaultValue?: unknown }>(
  props: Props,
): Props {
  const draft = use(DraftContext);
  const { name, type, value, defaultValue } = props;
  if (!draft || !name || type === 'file') return props;
  return {
    ...props,
    defaultValue: undefined,
    value: value ?? draft.values[name] ?? defaultValue ?? '',
    onChange: ({ target }: ChangeEvent<FieldElement>) => draft.updateValues({ [name]: target.value }),
  };
}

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
      <input id={id} autoComplete="off" {...useBoundProps(props)} />
    </Field>
  );
}

export function TextAreaField({ label, ...props }: FieldProps<'textarea'>): ReactElement {
  const id = useId();
  return (
    <Field id={id} label={label}>
      <textarea id={id} rows={5} {...useBoundProps(props)} />
    </Field>
  );
}

export function SelectField({ label, ...props }: FieldProps<'select'>): ReactElement {
  const id = useId();
  return (
    <Field id={id} label={label}>
      <select id={id} {...useBoundProps(props)} />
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
