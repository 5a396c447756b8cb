import { type FormikErrors, type FormikHelpers, type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useAdapters } from '../platform/adapters';
import { ApiError, type ApiErrorCode } from '../services/api/apiError';
import { getErrorMessage } from '../utils/errorMessages';
import { reportUnexpectedError } from '../utils/reportUnexpectedError';

interface SchemaFormOptions<Values, Output> {
  /** Validates the values. An issue's message is shown beside the field that its path names. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Receives the schema's output. A rejection becomes `submitError`, and the values are kept. */
  onSubmit: (output: Output, form: FormikHelpers<Values> & { values: Values }) => Promise<unknown>;
  /** Server errors that belong beside a field instead. */
  errorFields?: Partial<Record<ApiErrorCode, keyof NoInfer<Values> & string>>;
}

export type SchemaForm<Values extends FormikValues> = ReturnType<typeof useSchemaForm<Values, unknown>>;

/** Returns a formik form that is validated by the schema that the server also applies. */
export function useSchemaForm<Values extends FormikValues, Output>(options: SchemaFormOptions<Values, Output>) {
  const { schema, initialValues, onSubmit, errorFields } = options;
  const { crashReporter } = useAdapters();
  const [submitError, setSubmitError] = useState<unknown>(null);

  const formik = useFormik<Values>({
    initialValues,
    // Validation runs on each edit and each submit, and either outdates the last failure.
    validate(values) {
      setSubmitError(null);
      return getFieldErrors(schema, values);
    },
    async onSubmit(values, helpers) {
      try {
        await onSubmit(schema.parse(values), { ...helpers, values });
      } catch (error) {
        reportUnexpectedError(crashReporter, error);
        const fieldName = error instanceof ApiError ? errorFields?.[error.code] : undefined;
        if (fieldName) helpers.setFieldError(fieldName, getErrorMessage(error));
        else setSubmitError(error);
      }
    },
  });

  function submitForm(): void {
    // The keyboard's return key stays enabled during a request.
    if (formik.isSubmitting) return;
    // The keyboard can cover the field that shows an error.
    Keyboard.dismiss();
    void formik.submitForm();
  }

  /** Returns the props that bind a `TextField`. Errors show from the first submit onwards. */
  function getTextFieldProps(name: keyof Values & string) {
    const { value, error, touched } = formik.getFieldMeta(name);
    return {
      value: String(value),
      error: touched ? error : undefined,
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
    };
  }

  return { ...formik, submitForm, submitError, getTextFieldProps };
}

/** Returns the first issue of each field. */
function getFieldErrors<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  const errors: Record<string, string> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) errors[String(issue.path[0])] ??= issue.message;
  return errors as FormikErrors<Values>;
}
