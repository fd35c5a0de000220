import { useState } from 'react';

import { useContentItems, type ContentQuery } from '../../../hooks/training/useContentItems';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { hasAnyFilter, NO_FILTERS, toContentQuery, type LibraryFilters } from './libraryFilters';

/** The state of the Library's filters, with the items that match them. */
export function useLibrarySearch(status?: ContentQuery['status']) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const appliedFilters = { ...filters, search: useDebouncedValue(filters.search) };
  return {
    filters,
    isFiltered: hasAnyFilter(appliedFilters),
    query: useContentItems({ ...toContentQuery(appliedFilters), status }),
    updateFilters: (changes: Partial<LibraryFilters>) => setFilters({ ...filters, ...changes }),
  };
}
