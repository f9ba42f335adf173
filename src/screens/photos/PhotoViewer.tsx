import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/core/Badge';
import { IconButton } from '@/components/core/IconButton';
import { Overlay } from '@/components/feedback/Overlay';
import { useOverlayTransition } from '@/components/feedback/useOverlayTransition';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  tripId: string;
  photoIds: string[];
  initialIndex: number;
  /** Renders the toolbar's icon button for the visible photo. */
  renderAction: (index: number) => ReactNode;
  renderFooter?: (index: number) => ReactNode;
  onClose: () => void;
}

export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  return (
    <Overlay onBack={props.onClose}>
      <PhotoViewerContent {...props} />
    </Overlay>
  );
}

function PhotoViewerContent({
  tripId,
  photoIds,
  initialIndex,
  renderAction,
  renderFooter,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const opacity = useOverlayTransition();
  const [index, setIndex] = useState(initialIndex);

  return (
    <Animated.View
      role="dialog"
      aria-label={t('viewer')}
      onAccessibilityEscape={onClose}
      style={[styles.viewer, { opacity }]}
    >
      <StatusBar style="light" />
      <PhotoPager
        key={width}
        tripId={tripId}
        photoIds={photoIds}
        index={index}
        width={width}
        height={height}
        onIndexChange={setIndex}
      />
      <View style={[styles.toolbar, { top: insets.top }]}>
        <IconButton icon="close" label={t('common:close')} variant="onPhoto" onPress={onClose} />
        <Badge label={t('position', { number: index + 1, total: photoIds.length })} tone="onPhoto" />
        {renderAction(index)}
      </View>
      <View style={styles.footer}>{renderFooter?.(index)}</View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackground },
  toolbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
