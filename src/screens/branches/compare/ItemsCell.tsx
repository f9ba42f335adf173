import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { ItemIcon } from '@/components/core/ItemIcon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { BranchOption } from '@/domain/timeline/nodes';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getOptionName } from '../optionNames';

export function ItemsCell({ node, option }: BranchOption): ReactElement {
  const { t } = useTranslation(['branches', 'timeline']);
  const { tripId, day } = node.branch;
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatZonedTime } = useTimeFormatter();

  if (option.items.length === 0) {
    return (
      <Button
        variant="tinted"
        size="medium"
        icon="plus"
        label={t('timeline:option.addItem')}
        aria-label={t('editor.addItemTo', { name: getOptionName(option) })}
        onPress={() => navigation.navigate('ItemEditor', { tripId, day, optionId: option.id })}
        style={styles.addButton}
      />
    );
  }
  return (
    <View style={styles.list}>
      {option.items.map((item) => (
        <Touchable
          key={item.id}
          onPress={() => navigation.navigate('ItemEditor', { tripId, itemId: item.id })}
          style={[styles.item, item.startAt !== null && styles.timedItem]}
        >
          <View style={item.startAt !== null && styles.timedIcon}>
            <ItemIcon item={item} size={24} />
          </View>
          <View style={styles.texts}>
            {item.startAt !== null && (
              <Text variant="caption" color="textMuted" isTabular>
                {formatZonedTime(item.startAt, item.timeZone)}
              </Text>
            )}
            <Text variant="label" numberOfLines={3}>
              {item.title}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  list: { marginVertical: -spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  timedItem: { alignItems: 'flex-start' },
  timedIcon: { marginTop: spacing.xs },
  texts: { flex: 1 },
  addButton: { paddingHorizontal: spacing.xs },
}));
