import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { CheckMark } from '@/components/core/CheckMark';
import { playLightHaptic } from '@/components/core/haptics';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { TodoEntry } from '@/domain/collection/types';
import { UnsyncedMark } from '@/screens/sync/UnsyncedMark';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useIsRecordUnsynced } from '@/state/syncStatus';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { describeSource } from '../describeSource';
import { UnchosenBadge } from '../UnchosenBadge';
import { useOpenSource } from '../useOpenSource';

interface TodoRowProps {
  trip: Trip;
  entry: TodoEntry;
  onEdit: () => void;
}

export function TodoRow({ trip, entry: { todo, source }, onEdit }: TodoRowProps): ReactElement {
  const { t } = useTranslation('collection');
  const styles = useStyles();
  const applyEdit = useUndoableEdit(trip.id);
  const openSource = useOpenSource();
  const isUnsynced = useIsRecordUnsynced(trip.id, todo.id);

  function toggleDone(): void {
    const done = !todo.done;
    playLightHaptic();
    applyEdit(buildUpdateChanges('todos', todo, { done }), t(done ? 'todos.ticked' : 'todos.unticked'));
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={todo.text}
        aria-checked={todo.done}
        style={styles.checkbox}
        onPress={toggleDone}
      >
        <CheckMark isChecked={todo.done} color="success" />
      </Touchable>
      <Touchable style={styles.texts} onPress={() => (source ? openSource(source) : onEdit())}>
        <Text
          variant="subheading"
          weight="medium"
          color={todo.done ? 'textMuted' : 'text'}
          style={todo.done && styles.done}
        >
          {todo.text}
        </Text>
        {source && (
          <Text variant="footnote" color={todo.done ? 'textMuted' : 'primary'} numberOfLines={2}>
            {describeSource(source, trip)}
          </Text>
        )}
        {source && <UnchosenBadge source={source} />}
        {isUnsynced && <UnsyncedMark />}
      </Touchable>
      <IconButton
        icon="pencil-outline"
        label={t('todos.edit', { text: todo.text })}
        variant="plain"
        size="small"
        onPress={onEdit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  checkbox: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  texts: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    marginRight: spacing.xs,
    gap: spacing.xxs,
    paddingVertical: spacing.md,
  },
  done: { textDecorationLine: 'line-through' },
}));
