import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { BranchOption } from '@/domain/timeline/nodes';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { BranchProps } from '../BranchBoundary';
import { ChooseButton } from '../ChooseButton';
import { OptionCost } from '../OptionCost';
import { getOptionName } from '../optionNames';
import { OptionTagBadge } from '../OptionTagBadge';
import { EditOptionSheet } from './EditOptionSheet';
import { OptionItemList } from './OptionItemList';
import { OptionMenuSheet } from './OptionMenuSheet';

export function OptionEditorCard({ timeline, node, option }: BranchProps & BranchOption): ReactElement {
  const { t } = useTranslation(['branches', 'timeline']);
  const { trip } = timeline.snapshot;
  const navigation = useNavigation();
  const styles = useStyles();
  const [sheet, setSheet] = useState<'edit' | 'menu' | null>(null);
  const name = getOptionName(option);
  const isChosen = option === node.chosenOption;

  return (
    <Card role="group" aria-label={name} isSelected={isChosen} isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('editor.editOption', { name })}
          onPress={() => setSheet('edit')}
          style={[styles.header, styles.title]}
        >
          <View style={styles.letter}>
            <OptionLetter letter={option.letter} isChosen={isChosen} />
          </View>
          <Text variant="subheading" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <View style={styles.editIcon}>
            <Icon name="pencil-outline" size={16} color="textMuted" />
          </View>
        </Touchable>
        <IconButton
          icon="dots-horizontal"
          label={t('editor.optionActions', { name })}
          variant="plain"
          size="small"
          color="outline"
          onPress={() => setSheet('menu')}
          style={styles.menuButton}
        />
      </View>
      <View style={styles.badges}>
        {isChosen && <Badge tone="solid" icon="check" label={t('timeline:option.chosen')} />}
        <OptionTagBadge option={option} />
      </View>
      {option.option.notes !== '' && (
        <Text variant="footnote" color="textMuted" numberOfLines={4} style={styles.notes}>
          {option.option.notes}
        </Text>
      )}
      {option.items.length > 0 && <OptionItemList timeline={timeline} node={node} option={option} />}
      <Button
        variant="text"
        size="medium"
        icon="plus"
        label={t('timeline:option.addItem')}
        aria-label={t('editor.addItemTo', { name })}
        onPress={() =>
          navigation.navigate('ItemEditor', { tripId: trip.id, day: node.branch.day, optionId: option.id })
        }
        style={styles.addButton}
      />
      <Divider />
      <View style={styles.footer}>
        <OptionCost option={option} currency={trip.currency} align="left" />
        <ChooseButton node={node} option={option} size="small" />
      </View>
      {sheet === 'edit' && <EditOptionSheet trip={trip} option={option} onClose={() => setSheet(null)} />}
      {sheet === 'menu' && (
        <OptionMenuSheet
          timeline={timeline}
          node={node}
          option={option}
          onEdit={() => setSheet('edit')}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  card: { paddingHorizontal: 14, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: 10 },
  letter: { paddingLeft: spacing.xxs, paddingRight: spacing.xs },
  name: { flexShrink: 1, paddingTop: 1 },
  editIcon: { paddingTop: spacing.xs },
  menuButton: { marginTop: spacing.xs, marginRight: -10 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  notes: { marginTop: 6 },
  addButton: { alignSelf: 'flex-start', gap: 15, paddingLeft: 5 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: 10,
  },
}));
