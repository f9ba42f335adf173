import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { Illustration, type IllustrationName } from './Illustration';

/** Below this window height the illustration shrinks, so that the main button stays in view. */
const COMPACT_WINDOW_HEIGHT = 700;
const COMPACT_ILLUSTRATION_WIDTH = 130;

interface EmptyStateProps {
  illustration: IllustrationName | ReactElement;
  title: string;
  message?: string;
  /** Buttons, the main one first. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isCompact && styles.compact]}
    >
      {typeof illustration === 'string' ? (
        <Illustration name={illustration} width={isCompact ? COMPACT_ILLUSTRATION_WIDTH : undefined} />
      ) : (
        illustration
      )}
      <View style={styles.column}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {!!children && <View style={styles.column}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
    paddingBottom: 48,
  },
  compact: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  column: { width: '100%', maxWidth: 320, gap: spacing.sm },
}));
