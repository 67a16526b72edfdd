import { useForm, useStore, type AnyFieldApi, type DeepKeys, type ReactFormExtendedApi } from '@tanstack/react-form';
import { collectFieldErrors, type FieldErrors } from '@tiebeam/contracts';
import { useState } from 'react';
import { ZodError } from 'zod';
import { getErrorMessage, RequestError } from '../lib/errors';

// The type parameters after `Values` describe validators; `onSubmit` validates instead.
type FormApi<Values> = ReactFormExtendedApi<
  Values,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  unknown
>;

export type SubmitForm<Values> = {
  form: FormApi<Values>;
  values: Values;
  submit(): void;
  isSubmitting: boolean;
  hasFieldErrors: boolean;
  /** The failure of the last submission, unless it is shown beside a field. */
  errorMessage: string | null;
  clearErrorMessage(): void;
};

type Options<Values> = {
  defaultValues: Values;
  /** Parses the values with the contract's schema and saves them. Whatever it throws is shown in the form. */
  onSubmit(values: Values): Promise<void>;
};

function getFieldErrors(error: unknown): FieldErrors {
  if (error instanceof ZodError) return collectFieldErrors(error);
  return error instanceof RequestError ? error.fields : {};
}

export function useSubmitForm<Values>({ defaultValues, onSubmit }: Options<Values>): SubmitForm<Values> {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const form: FormApi<Values> = useForm({ defaultValues, onSubmit: ({ value }) => onSubmit(value) });

  function setFieldErrors(fields: FieldErrors): void {
    form.setErrorMap({ onSubmit: { fields: fields as Partial<Record<DeepKeys<Values>, string>> } });
  }

  function showFailure(error: unknown): void {
    const fieldErrors = getFieldErrors(error);
    setFieldErrors(fieldErrors);
    if (form.state.isFieldsValid) setErrorMessage(Object.values(fieldErrors)[0] ?? getErrorMessage(error));
  }

  function submitForm(): void {
    if (form.state.isSubmitting) return;
    setErrorMessage(null);
    setFieldErrors({});
    form.handleSubmit().catch(showFailure);
  }

  return {
    form,
    values: useStore(form.store, (state) => state.values),
    submit: submitForm,
    isSubmitting: useStore(form.store, (state) => state.isSubmitting),
    hasFieldErrors: useStore(form.store, (state) => !state.isFieldsValid),
    errorMessage,
    clearErrorMessage: () => setErrorMessage(null),
  };
}

export function getFieldError(field: AnyFieldApi): string | undefined {
  return field.state.meta.errors[0] as string | undefined;
}

/** Returns the props that connect a FormInput to a text field. */
export function bindInput(field: AnyFieldApi): { value: string; onChangeText(text: string): void; error?: string } {
  return { value: field.state.value as string, onChangeText: field.handleChange, error: getFieldError(field) };
}
