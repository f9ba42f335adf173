import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { Button, type ButtonProps } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { ItemIcon } from '@/components/core/ItemIcon';
import { Text } from '@/components/core/Text';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { useChangeAnnouncement } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';

type CardAction = Pick<ButtonProps, 'label' | 'icon' | 'isDisabled' | 'onPress'>;

interface MapCardProps {
  item: Item;
  title: string;
  details: { text: string; isWarning?: boolean; isTabular?: boolean }[];
  /** Icon buttons beside the details. */
  controls: ReactNode;
  secondaryAction: CardAction;
  primaryAction: CardAction;
}

export function MapCard({
  item,
  title,
  details,
  controls,
  secondaryAction,
  primaryAction,
}: MapCardProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  useChangeAnnouncement([title, ...details.map(({ text }) => text)].join(', '));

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
      <View style={styles.summary}>
        {!isNarrowScreen && <ItemIcon item={item} size={40} />}
        <View style={styles.texts}>
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          {details.map(({ text, isWarning, isTabular }) => (
            <Text
              key={text}
              isTabular={isTabular}
              variant={isWarning ? 'label' : 'footnote'}
              color={isWarning ? 'warning' : 'textMuted'}
              numberOfLines={2}
            >
              {text}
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
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  controls: { flexDirection: 'row', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
