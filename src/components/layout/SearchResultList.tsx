import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { spacing } from '@/theme/metrics';

import { useBottomInset } from './useBottomInset';

interface SearchResultListProps<Row> extends FlashListProps<Row> {
  query: string;
}

/** A virtualized list below a search field. It scrolls to the top when `query` changes. */
export function SearchResultList<Row>({ query, ...listProps }: SearchResultListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const paddingBottom = useBottomInset() + spacing.xl;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom }}
      {...listProps}
    />
  );
}
