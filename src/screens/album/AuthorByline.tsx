import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/core/Avatar';
import { Text } from '@/components/core/Text';
import { spacing } from '@/theme/metrics';

import type { Author } from './albumLabels';

interface AuthorBylineProps {
  author: Author;
  detail: string;
  isOnImage?: boolean;
  trailing: ReactNode;
}

export function AuthorByline({
  author,
  detail,
  isOnImage = false,
  trailing,
}: AuthorBylineProps): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar {...author} size={32} />
      <View style={styles.texts}>
        <Text variant="callout" color={isOnImage ? 'onImage' : 'text'} numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption" color={isOnImage ? 'onImage' : 'textMuted'}>
          {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
