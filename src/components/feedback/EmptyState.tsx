import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName | ReactElement;
  title: string;
  message?: string;
  /** Buttons, the main one first. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {typeof illustration === 'string' ? <Illustration name={illustration} /> : illustration}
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
  column: { width: '100%', maxWidth: 320, gap: spacing.sm },
}));
