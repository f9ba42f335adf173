import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { Illustration } from '@/components/feedback/Illustration';
import { Sheet } from '@/components/feedback/Sheet';
import { useServices } from '@/services/ServicesContext';

import type { PhotoSource } from './usePhotoPicker';

interface PhotoPermissionSheetProps {
  source: PhotoSource;
  onClose: () => void;
}

export function PhotoPermissionSheet({ source, onClose }: PhotoPermissionSheetProps): ReactElement {
  const { t } = useTranslation('photos');
  const { links } = useServices();

  function openSettings(): void {
    onClose();
    void links.openSystemSettings();
  }

  return (
    <Sheet
      isVisible
      title={t(`permission.${source}.title`)}
      onClose={onClose}
      footer={
        <>
          <Button
            role="link"
            label={t('permission.openSettings')}
            icon="cog-outline"
            onPress={openSettings}
          />
          <Button label={t('permission.notNow')} variant="text" size="medium" onPress={onClose} />
        </>
      }
    >
      <View style={styles.illustration}>
        <Illustration name="album" />
      </View>
      <Text color="textMuted" align="center">
        {t(`permission.${source}.message`)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } });
