import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { TextField, type TextFieldProps } from '@/components/core/TextField';
import { useToast } from '@/components/feedback/useToast';
import { useServices } from '@/services/ServicesContext';

export function ReservationCodeField(props: Omit<TextFieldProps, 'label'> & { value: string }): ReactElement {
  const { t } = useTranslation('items');
  const { clipboard } = useServices();
  const showToast = useToast();
  const code = props.value.trim();

  async function copyCode(): Promise<void> {
    await clipboard.copyText(code);
    showToast({ icon: 'content-copy', message: t('reservationCode.copied') });
  }

  return (
    <TextField
      label={t('reservationCode.label')}
      placeholder={t('reservationCode.placeholder')}
      autoCapitalize="characters"
      autoCorrect={false}
      trailing={
        code !== '' && (
          <IconButton
            icon="content-copy"
            label={t('reservationCode.copy')}
            variant="plain"
            size="small"
            onPress={copyCode}
            style={styles.copyButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ copyButton: { marginHorizontal: -8 } });
