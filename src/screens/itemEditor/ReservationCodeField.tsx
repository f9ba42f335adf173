import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { TextField, type TextFieldProps } from '@/components/core/TextField';
import { useCopyReservationCode } from '@/screens/timeline/useCopyReservationCode';

export function ReservationCodeField(props: Omit<TextFieldProps, 'label'> & { value: string }): ReactElement {
  const { t } = useTranslation('items');
  const copyReservationCode = useCopyReservationCode();
  const code = props.value.trim();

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
            onPress={() => copyReservationCode(code)}
            style={styles.copyButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ copyButton: { marginHorizontal: -8 } });
