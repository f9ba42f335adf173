import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Button, type ButtonProps } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { Columns } from '@/components/layout/Columns';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/createThemedStyles';

type CardAction = Pick<ButtonProps, 'label' | 'variant' | 'onPress'>;

interface ReviewCardLayoutProps {
  tripTitle: string;
  badgeLabel: string;
  /** Whether the card holds work of the user's that the server does not have. */
  isUnsaved: boolean;
  message: string;
  secondaryAction: CardAction;
  primaryAction: CardAction | null;
  children: ReactNode;
}

export function ReviewCardLayout({
  tripTitle,
  badgeLabel,
  isUnsaved,
  message,
  secondaryAction,
  primaryAction,
  children,
}: ReviewCardLayoutProps): ReactElement {
  const styles = useStyles();
  const buttonSize = useIsNarrowScreen() ? 'small' : 'medium';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" color="textMuted" numberOfLines={2} style={styles.tripTitle}>
          {tripTitle}
        </Text>
        <Badge
          label={badgeLabel}
          tone={isUnsaved ? 'danger' : 'warning'}
          icon={isUnsaved ? 'cloud-alert' : 'account-sync-outline'}
        />
      </View>
      {children}
      <Text variant="footnote" color="textMuted">
        {message}
      </Text>
      <Columns>
        <Button {...secondaryAction} variant="outlined" size={buttonSize} style={styles.action} />
        {primaryAction && <Button {...primaryAction} size={buttonSize} style={styles.action} />}
      </Columns>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tripTitle: { flex: 1 },
  action: { paddingHorizontal: spacing.xs },
}));
