import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import type { Form } from '@/components/fields/useForm';
import { useAnnouncement } from '@/hooks/useScreenReader';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'icon'> {
  form: Pick<Form<object>, 'submitForm' | 'errorSummary'>;
}

/** The footer of a form in a sheet. It reports a rejected submit, because the keyboard can hide the field. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactElement {
  useAnnouncement(form.errorSummary);
  return (
    <>
      {!!form.errorSummary && (
        <Text variant="footnote" color="textMuted" align="center">
          {form.errorSummary}
        </Text>
      )}
      <Button onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
