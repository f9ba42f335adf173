import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { ChangeDescription, FieldDescription } from './describeChanges';

interface ChangeDetailsProps {
  change: ChangeDescription;
  /** If set, the change holds this person's replaced values, which are shown below the user's own. */
  otherAuthor?: string;
}

export function ChangeDetails({ change, otherAuthor }: ChangeDetailsProps): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const ownFields = change.fields.map((field) => ({ ...field, value: field.previousValue ?? '' }));

  return (
    <View style={styles.details}>
      <View style={styles.header}>
        <IconTile {...change.iconStyle} size={40} />
        <View style={styles.fill}>
          <Text variant="subheading" selectable>
            {change.title}
          </Text>
          <Text variant="footnote" color="textMuted">
            {change.action}
          </Text>
        </View>
      </View>
      {change.fields.length > 0 && (
        <View style={styles.versions}>
          {otherAuthor !== undefined && <Version author={t('review.yours')} fields={ownFields} isCurrent />}
          <Version author={otherAuthor} fields={change.fields} />
        </View>
      )}
    </View>
  );
}

interface VersionProps {
  author: string | undefined;
  fields: FieldDescription[];
  isCurrent?: boolean;
}

function Version({ author, fields, isCurrent = false }: VersionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.version, isCurrent && styles.currentVersion]}>
      {author !== undefined && (
        <View style={styles.author}>
          {isCurrent && <Icon name="check-circle" size={16} color="primary" />}
          <Text variant="label" color={isCurrent ? 'primary' : 'text'} numberOfLines={1} style={styles.fill}>
            {author}
          </Text>
        </View>
      )}
      {fields.map(({ label, value, isTabular }) => (
        <View key={label}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text selectable isTabular={isTabular}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  details: { gap: spacing.md },
  header: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  versions: { gap: spacing.sm },
  version: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSunken,
  },
  currentVersion: { backgroundColor: colors.primaryTint },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
