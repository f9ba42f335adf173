import { plainToInstance, type ClassConstructor } from 'class-transformer';
import { getIn, useFormik, type FormikHelpers, type FormikProps } from 'formik';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { validateForm } from './validators';

interface FormOptions<Values> {
  /** A class whose decorators declare the rules. */
  formClass: ClassConstructor<Values>;
  /** Read once, when the form mounts. */
  initialValues: NoInfer<Values>;
  /** Receives valid values with the class's transforms applied. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => void | Promise<void>;
}

/** A property name, or a path below it such as `options.0.name`. */
type FieldPath<Values> = (keyof Values & string) | `${keyof Values & string}.${string}`;

interface TextBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

interface ValueBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

export interface Form<Values> extends FormikProps<Values> {
  /** Returns the props for a `TextField` or `MoneyField`. */
  bindText: (path: FieldPath<Values>) => TextBinding;
  /** Returns the props for a control that takes `value` and `onChange`. */
  bindValue: <Name extends keyof Values & string>(name: Name) => ValueBinding<Values[Name]>;
  /** Returns the message for a field once the user has left text in it or has tried to submit. */
  getError: (path: FieldPath<Values>) => string | undefined;
  /** A line for the footer after a rejected submit, because the invalid field may be out of view. */
  errorSummary: string | undefined;
}

export function useForm<Values extends object>({
  formClass,
  initialValues,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const { t } = useTranslation('fields');
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => validateForm(formClass, values),
    onSubmit: async (values, helpers) => onSubmit(plainToInstance(formClass, values), helpers),
  });

  // A second tap can arrive before the render that closes the form or shows it as submitting.
  const isSubmittingRef = useRef(false);
  useLayoutEffect(() => {
    isSubmittingRef.current = formik.isSubmitting;
  });

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await formik.submitForm();
  }

  function getError(path: string): string | undefined {
    const isShown =
      formik.submitCount > 0 || (getIn(formik.touched, path) && getIn(formik.values, path) !== '');
    return isShown ? getIn(formik.errors, path) : undefined;
  }

  return {
    ...formik,
    submitForm,
    getError,
    errorSummary: formik.submitCount > 0 && !formik.isValid ? t('errors.summary') : undefined,
    bindText: (path) => ({
      value: getIn(formik.values, path),
      error: getError(path),
      onChangeText: (text) => void formik.setFieldValue(path, text),
      onBlur: () => void formik.setFieldTouched(path, true, false),
    }),
    bindValue: (name) => ({
      value: formik.values[name],
      error: getError(name),
      onChange: (value) => {
        void formik.setFieldTouched(name, true, false);
        void formik.setFieldValue(name, value);
      },
    }),
  };
}
