import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Field } from '@/components/core/Field';
import { Text } from '@/components/core/Text';
import { useInputStyles } from '@/components/core/useInputStyles';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CODE_LENGTH, normalizeCode } from './authForms';

interface CodeInputProps {
  ref: Ref<TextInput>;
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible input lies over the boxes, so that paste and the keyboard's code suggestion work. */
export function CodeInput({ ref, value, error, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A wrong code is cleared, so an error beside a whole code concerns the request.
  const isInvalid = !!error && value.length < CODE_LENGTH;

  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.frame,
                styles.box,
                isFocused && index === value.length && inputStyles.focused,
                isInvalid && inputStyles.invalid,
              ]}
            >
              <Text variant="title" isTabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('code.label')}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          onChangeText={(text) => onChange(normalizeCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: 56, paddingHorizontal: 0 },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
