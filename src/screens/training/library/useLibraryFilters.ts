import { useState } from 'react';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { hasAnyFilter, NO_FILTERS, toContentQuery, type LibraryFilters } from './libraryFilters';

/** The state of the Library's filters. `contentQuery` follows the search text after a debounce. */
export function useLibraryFilters() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const appliedFilters = { ...filters, search: useDebouncedValue(filters.search) };
  return {
    filters,
    isFiltered: hasAnyFilter(appliedFilters),
    contentQuery: toContentQuery(appliedFilters),
    updateFilters: (changes: Partial<LibraryFilters>) => setFilters({ ...filters, ...changes }),
  };
}
