import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessage';
import { Button } from '@/components/core/Button';
import { Banner } from '@/components/feedback/Banner';
import { useIsOnline } from '@/state/connectivity';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface AcceptButtonsProps {
  isAccepting: boolean;
  /** The error of the last attempt to accept. */
  error: Error | null;
  onAccept: () => void;
  onDiscard: () => void;
}

export function AcceptButtons({ isAccepting, error, onAccept, onDiscard }: AcceptButtonsProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <View style={styles.row}>
        <Button
          label={t('discard')}
          variant="outlined"
          isDisabled={isAccepting || !isOnline}
          onPress={onDiscard}
          style={styles.discard}
        />
        <Button
          icon={isOnline ? undefined : 'creation'}
          label={t(isOnline ? 'accept' : 'common:offline')}
          isLoading={isAccepting}
          isDisabled={!isOnline}
          onPress={onAccept}
          style={styles.accept}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  discard: { minWidth: '36%' },
  accept: { flex: 1 },
}));
