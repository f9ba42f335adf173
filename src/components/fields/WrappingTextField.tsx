import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/core/TextField';

/** A field for one line of text, which wraps to stay in view. Pasted line breaks become spaces. */
export function WrappingTextField({ onChangeText, ...textFieldProps }: TextFieldProps): ReactElement {
  return (
    <TextField
      multiline
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      onChangeText={(text) => onChangeText?.(text.replace(/[\r\n]+/g, ' '))}
      {...textFieldProps}
    />
  );
}
