import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/core/AvatarStack';
import type { BranchOption } from '@/domain/timeline/nodes';

import { VoteButton } from './VoteButton';

/** The option's voters beside its `VoteButton`. */
export function VoteControl({ node, option }: BranchOption): ReactElement {
  return (
    <View style={styles.row}>
      <AvatarStack members={option.voters} />
      <VoteButton node={node} option={option} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
