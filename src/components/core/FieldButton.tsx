import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputStyles } from './useInputStyles';

interface FieldButtonProps extends Pick<FieldProps, 'error' | 'hint' | 'style'> {
  label: string;
  value: string | null;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isDisabled?: boolean;
  isLabelHidden?: boolean;
}

/** A button in the shape of a text field, which opens a picker. */
export function FieldButton({
  label,
  value,
  onPress,
  placeholder,
  icon,
  trailing = <Icon name="chevron-down" color="textMuted" />,
  isDisabled = false,
  isLabelHidden = false,
  ...fieldProps
}: FieldButtonProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <Field label={isLabelHidden ? undefined : label} {...fieldProps}>
      <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        accessibilityHint={fieldProps.error}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[
          inputStyles.frame,
          !!fieldProps.error && inputStyles.invalid,
          isDisabled && inputStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <Text
          variant="input"
          color={value && !isDisabled ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.value}
        >
          {value || placeholder}
        </Text>
        {!isDisabled && trailing}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, marginVertical: 15, lineHeight: 20 } });
