import { without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { DerivedEntry } from '@/domain/collection/types';
import { formatLink } from '@/domain/links/links';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getSourceStyle, getSourceTitle, joinLabels, listSourceLabels } from './describeSource';
import { OpenInMapsButton, OpenLinkButton } from './EntryButtons';
import { UnchosenBadge } from './UnchosenBadge';
import { useOpenSource } from './useOpenSource';

/** A link is easier to recognise by its source than by its address, so there the source is the title. */
function describeEntry({ tab, value, source }: DerivedEntry): { title: string; subtitle: string } {
  if (tab === 'links') return { title: getSourceTitle(source), subtitle: formatLink(value) };
  return { title: value, subtitle: joinLabels(without(listSourceLabels(source), value)) };
}

/** A link, place or note. */
export function EntryRow({ entry }: { entry: DerivedEntry }): ReactElement {
  const styles = useStyles();
  const openSource = useOpenSource();
  const { tab, value, source } = entry;
  const isNote = tab === 'notes';
  const { title, subtitle } = describeEntry(entry);

  return (
    <View style={styles.row}>
      <Touchable style={styles.content} onPress={() => openSource(source)}>
        <IconTile size={32} {...getSourceStyle(source)} />
        <View style={styles.texts}>
          {isNote ? (
            <Text numberOfLines={6}>{title}</Text>
          ) : (
            <Text variant="subheading" weight="medium" numberOfLines={2}>
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text variant="footnote" color="textMuted" numberOfLines={tab === 'links' ? 1 : 2}>
              {subtitle}
            </Text>
          )}
          <UnchosenBadge source={source} />
        </View>
        {isNote && <Icon name="chevron-right" color="textMuted" />}
      </Touchable>
      {tab === 'links' && <OpenLinkButton url={value} />}
      {tab === 'places' && <OpenInMapsButton name={value} source={source} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
