import { useState } from 'react';

import { useTeam } from '../../hooks/admin/useTeam';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export type TeamSearch = ReturnType<typeof useTeamSearch>;

/** `isPartial` is true for a team of more than one page, which is listed by name with a search field. */
export function useTeamSearch() {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useTeam(search);
  const isPartial = searchText !== '' || search !== '' || query.data?.isPaged === true;
  return { query, searchText, setSearchText, isPartial };
}

export type StaffChoice = ReturnType<typeof useStaffChoice>;

/** `selected` is undefined while the chosen staff user is not among `candidates`. */
export function useStaffChoice(excludedId: string | undefined) {
  const teamSearch = useTeamSearch();
  const [selectedId, setSelectedId] = useState<string>();
  const { query, isPartial } = teamSearch;
  const candidates = query.data?.staff.filter(({ id }) => id !== excludedId) ?? [];
  return {
    teamSearch,
    candidates,
    selected: candidates.find(({ id }) => id === selectedId),
    setSelectedId,
    hasNoColleague: query.data !== undefined && !isPartial && candidates.length === 0,
  };
}
