import { useMemo, type ReactElement } from 'react';

import { CardSegment, getSegmentPosition, type SegmentPosition } from '@/components/core/CardSegment';
import { Text } from '@/components/core/Text';
import { SearchResultList } from '@/components/layout/SearchResultList';
import { createThemedStyles } from '@/theme/createThemedStyles';

export interface Group<Entry> {
  /** Unique within the list. Null shows no heading. */
  title: string | null;
  entries: Entry[];
}

type Row<Entry> =
  { type: 'heading'; title: string } | { type: 'entry'; entry: Entry; position: SegmentPosition };

interface GroupedListProps<Entry> {
  groups: Group<Entry>[];
  query: string;
  header?: ReactElement | null;
  getKey: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactElement;
}

function listRows<Entry>({ title, entries }: Group<Entry>): Row<Entry>[] {
  const rows = entries.map((entry, index): Row<Entry> => ({
    type: 'entry',
    entry,
    position: getSegmentPosition(index, entries.length),
  }));
  return title === null || rows.length === 0 ? rows : [{ type: 'heading', title }, ...rows];
}

/** A virtualized list that draws each non-empty group as a card below its heading. */
export function GroupedList<Entry>({
  groups,
  query,
  header,
  getKey,
  renderEntry,
}: GroupedListProps<Entry>): ReactElement {
  const styles = useStyles();
  const rows = useMemo(() => groups.flatMap(listRows), [groups]);

  function renderRow({ item: row, index }: { item: Row<Entry>; index: number }): ReactElement {
    if (row.type === 'entry') return <CardSegment {...row.position}>{renderEntry(row.entry)}</CardSegment>;
    return (
      <Text
        role="heading"
        variant="label"
        color="textMuted"
        style={[styles.heading, index === 0 && styles.firstHeading]}
      >
        {row.title}
      </Text>
    );
  }

  return (
    <SearchResultList
      query={query}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'heading' ? row.title : getKey(row.entry))}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  firstHeading: { paddingTop: spacing.xs },
}));
