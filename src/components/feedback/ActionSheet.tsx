import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { ListRow } from '@/components/core/ListRow';
import { toneColors, type Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/useTheme';

import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** A solid fill for the icon, for an action that stands for a record. */
  color?: string;
  onPress: () => void;
  /** What the action does, or why it is disabled. */
  description?: string;
  badge?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isHidden?: boolean;
  /** Skips `onClose`, because `onPress` replaces the menu with another sheet. */
  isSubmenu?: boolean;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'subtitle' | 'headerAccessory'
> {
  actions: SheetAction[];
}

/** A menu that closes before it runs the pressed action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(
          (action, index) =>
            !action.isHidden && (
              <ActionRow
                key={index}
                action={action}
                onPress={() => {
                  if (!action.isSubmenu) sheetProps.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

function getActionTone({ isDisabled, isDestructive }: SheetAction): Tone {
  if (isDisabled) return 'neutral';
  return isDestructive ? 'danger' : 'primary';
}

function ActionRow({ action, onPress }: { action: SheetAction; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = toneColors[getActionTone(action)];
  return (
    <ListRow
      aria-label={action.label}
      accessibilityHint={action.description ?? action.badge}
      title={action.label}
      subtitle={action.description}
      color={action.isDestructive ? 'danger' : 'text'}
      leading={
        <View style={[styles.iconTile, { backgroundColor: action.color ?? colors[background] }]}>
          <Icon name={action.icon} color={action.color ? 'onImage' : foreground} />
        </View>
      }
      trailing={
        !!action.badge && <Badge label={action.badge} tone={action.isDisabled ? 'neutral' : 'warning'} />
      }
      hasChevron={action.isSubmenu}
      isPadded={false}
      isDisabled={action.isDisabled}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  row: { paddingVertical: 7 },
  iconTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
}));
