import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeAnnouncement } from '@/hooks/useScreenReader';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useInputStyles } from './useInputStyles';

interface StepperProps extends Pick<FieldProps, 'error' | 'hint' | 'style'> {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange, ...fieldProps }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  useChangeAnnouncement(String(value));
  return (
    <Field label={label} {...fieldProps}>
      <View style={[inputStyles.frame, styles.frame]}>
        <IconButton
          icon="minus-circle-outline"
          label={t('decrease', { label })}
          variant="plain"
          color="primary"
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="subheading" isTabular>
          {value}
        </Text>
        <IconButton
          icon="plus-circle-outline"
          label={t('increase', { label })}
          variant="plain"
          color="primary"
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'space-between', gap: 0, paddingHorizontal: 4 },
});
