import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type TextBinding = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Returns the typed text as `value` for the commit that follows a keystroke. An overlay delivers the owner's
 * `value` one commit later, and in between React Native would write the previous text back to the native
 * input, which moves the cursor and cancels composition.
 */
export function useImmediateText({ value, onChangeText }: TextBinding): TextBinding {
  const [typedText, setTypedText] = useState<string>();

  // eslint-disable-next-line react-hooks/set-state-in-effect -- The reset must share a commit with the overlay's update.
  useLayoutEffect(() => setTypedText(undefined), [typedText]);

  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text);
      onChangeText?.(text);
    },
  };
}
