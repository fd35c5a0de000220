import { useLoggableFoodSearch, useRecentFoods } from '../../../hooks/nutrition/useFoodLogs';
import { useOwnFoods } from '../../../hooks/nutrition/useOwnFoods';
import { listPickerSections, type PickerFilter } from './pickerSections';

/** The picker's sections for `filter` and the trimmed `searchText`, and the state of the requests behind them. */
export function usePickerSections(filter: PickerFilter, searchText: string) {
  const { ownFoods, query: ownFoodsQuery } = useOwnFoods();
  const { recentFoods, query: recentFoodsQuery } = useRecentFoods();
  const isServerSearch = searchText !== '' && (filter === 'all' || filter === 'recipe');
  const searchQuery = useLoggableFoodSearch(isServerSearch ? searchText : '');
  const search = isServerSearch ? searchQuery.data : undefined;

  const queries = isServerSearch ? [searchQuery] : [ownFoodsQuery, recentFoodsQuery];
  const emptyQueries = queries.filter(({ data }) => data === undefined);
  return {
    sections: listPickerSections({ filter, searchText, ownFoods, recentFoods, search }),
    search,
    query: {
      error: emptyQueries.find(({ error }) => error)?.error ?? null,
      fetchStatus: emptyQueries.length > 0 ? ('fetching' as const) : ('idle' as const),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    },
  };
}
