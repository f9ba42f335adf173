import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemKind } from '@/api/types';
import { Button, type ButtonProps } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { KindIcon } from '@/components/core/KindIcon';
import { Text } from '@/components/core/Text';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { useChangeAnnouncement } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';

type CardAction = Pick<ButtonProps, 'label' | 'icon' | 'isDisabled' | 'onPress'>;

interface MapCardProps {
  kind: ItemKind;
  title: string;
  details: string[];
  badge?: ReactNode;
  /** Icon buttons beside the title. */
  controls: ReactNode;
  secondaryAction: CardAction;
  primaryAction: CardAction;
}

export function MapCard({
  kind,
  title,
  details,
  badge,
  controls,
  secondaryAction,
  primaryAction,
}: MapCardProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  useChangeAnnouncement([title, ...details].join(', '));

  function renderAction({ icon, ...action }: CardAction, variant: ButtonProps['variant']): ReactElement {
    return (
      <Button
        {...action}
        icon={isNarrowScreen ? undefined : icon}
        variant={variant}
        size={isNarrowScreen ? 'small' : 'medium'}
        style={styles.action}
      />
    );
  }

  return (
    <Card role="group" aria-label={t('card')} style={styles.card}>
      {!!badge && <View style={styles.badge}>{badge}</View>}
      <View style={styles.summary}>
        {!isNarrowScreen && <KindIcon kind={kind} size={40} />}
        <View style={styles.texts}>
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="footnote" color="textMuted">
              {detail}
            </Text>
          ))}
        </View>
        <View style={styles.controls}>{controls}</View>
      </View>
      <View style={styles.actions}>
        {renderAction(secondaryAction, 'outlined')}
        {renderAction(primaryAction, 'primary')}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.md, borderWidth: 1, borderColor: colors.border },
  badge: { alignItems: 'flex-start' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  controls: { flexDirection: 'row', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
