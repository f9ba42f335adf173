import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/useTheme';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { useImmediateText } from './useImmediateText';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style'>, Pick<FieldProps, 'error' | 'hint' | 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Marks the input as invalid without the message, which an enclosing `Field` shows. */
  isErrorHidden?: boolean;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  /** The height of an empty multiline input. */
  minInputHeight?: number;
  /** The height at which a multiline input stops growing and scrolls. */
  maxInputHeight?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isErrorHidden = false,
  error,
  hint,
  icon,
  prefix,
  trailing,
  minInputHeight,
  maxInputHeight = 220,
  style,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);
  const textBinding = useImmediateText(inputProps);

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      error={isErrorHidden ? undefined : error}
      hint={hint}
      style={style}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          !!error && inputStyles.invalid,
          inputProps.readOnly && inputStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        {!!prefix && (
          <Text variant="input" color="textMuted">
            {prefix}
          </Text>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            inputProps.multiline && [
              styles.multiline,
              { minHeight: minInputHeight, maxHeight: maxInputHeight },
            ],
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
          {...textBinding}
        />
        {trailing}
      </Pressable>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, typography }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Padding scrolls with the text, so a margin keeps scrolled text clear of the frame.
  multiline: {
    marginVertical: spacing.sm,
    paddingTop: 7,
    paddingBottom: 7,
    lineHeight: 20,
    textAlignVertical: 'top',
  },
}));
