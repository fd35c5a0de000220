import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AppText, Button, QueryView, RowGroup } from '../../../components';

interface PagedRowsProps<Item> {
  query: UseInfiniteQueryResult<Item[], unknown>;
  emptyText: string;
  renderItem: (item: Item) => ReactNode;
}

/** A paginated list inside a sheet, which scrolls as a whole and so cannot hold a virtualized list. */
export function PagedRows<Item>({ query, emptyText, renderItem }: PagedRowsProps<Item>) {
  return (
    <QueryView query={query}>
      {(items) => (
        <>
          {items.length === 0 && (
            <AppText variant="caption" tone="muted">
              {emptyText}
            </AppText>
          )}
          <RowGroup variant="plain">{items.map(renderItem)}</RowGroup>
          {query.hasNextPage && (
            <Button
              label="Show more"
              variant="text"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
