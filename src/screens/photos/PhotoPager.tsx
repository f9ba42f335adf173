import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { useChangeAnnouncement } from '@/hooks/useScreenReader';
import { spacing } from '@/theme/metrics';

import { TripPhoto } from './TripPhoto';
import { ZoomableView } from './ZoomableView';

const PAGING_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PhotoPagerProps {
  tripId: string;
  photoIds: string[];
  /** The visible photo. The pager scrolls to it only when it mounts. */
  index: number;
  width: number;
  height: number;
  onIndexChange: (index: number) => void;
}

/** Shows one photo at a time, with swipe to change it and pinch to zoom. */
export function PhotoPager({
  tripId,
  photoIds,
  index,
  width,
  height,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const listRef = useRef<FlatList<string>>(null);
  const [initialIndex] = useState(index);
  const [isZoomed, setIsZoomed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const reloadPhotos = (): void => setAttemptCount(attemptCount + 1);
  const clampIndex = (value: number): number => clamp(value, 0, photoIds.length - 1);
  const positionLabel = t('position', { number: index + 1, total: photoIds.length });
  useChangeAnnouncement(positionLabel);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') return reloadPhotos();
    listRef.current?.scrollToIndex({
      index: clampIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1)),
    });
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={positionLabel}
      accessibilityActions={[...PAGING_ACTIONS, { name: 'activate', label: t('common:retry') }]}
      onAccessibilityTap={reloadPhotos}
      onAccessibilityAction={handleAccessibilityAction}
      style={{ width, height }}
    >
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={photoIds}
        keyExtractor={(photoId) => photoId}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_data, itemIndex) => ({ index: itemIndex, length: width, offset: itemIndex * width })}
        onScroll={({ nativeEvent }) =>
          onIndexChange(clampIndex(Math.round(nativeEvent.contentOffset.x / width)))
        }
        renderItem={({ item: photoId }) => (
          <ZoomableView width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
            <TripPhoto
              key={attemptCount}
              tripId={tripId}
              photoId={photoId}
              size="full"
              contentFit="contain"
              errorCaption={
                <>
                  <Text weight="semibold" color="onImage" align="center">
                    {t('unavailable')}
                  </Text>
                  <Text variant="footnote" color="onImage" align="center">
                    {t('unavailableHint')}
                  </Text>
                  <Button
                    label={t('common:retry')}
                    icon="refresh"
                    size="medium"
                    onPress={reloadPhotos}
                    style={styles.retryButton}
                  />
                </>
              }
            />
          </ZoomableView>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ retryButton: { marginTop: spacing.sm } });
