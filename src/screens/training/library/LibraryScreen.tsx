import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { LibraryItem } from '../../../api/generated';
import {
  ChipGroup,
  EmptyState,
  IconButton,
  ListScreen,
  Row,
  ScreenFrame,
  SearchField,
  SectionHeader,
  Stack,
} from '../../../components';
import { useContentItems, type ContentQuery } from '../../../hooks/training/useContentItems';
import { getCoverType } from '../../media/shared/ContentCover';
import { ContentRow } from '../shared/ContentRow';
import { CATEGORY_FILTER_OPTIONS, NO_FILTERS, type LibraryFilters } from './libraryFilters';
import { LibraryFilterSheet } from './LibraryFilterSheet';
import { LibraryShelves } from './LibraryShelves';
import { useLibraryFilters } from './useLibraryFilters';

export function LibraryScreen() {
  const navigation = useNavigation();
  const { filters, isFiltered, contentQuery, updateFilters } = useLibraryFilters();
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const sheetFilterCount = Number(filters.duration !== null) + Number(filters.equipment.length > 0);
  const openItem = ({ id }: LibraryItem) => navigation.navigate('Player', { contentId: id });

  return (
    <ScreenFrame
      header={
        <Stack gap="xs">
          <Row gap="xs">
            <Stack flex>
              <SearchField
                label="Search the Library"
                value={filters.search}
                onChangeText={(search) => updateFilters({ search })}
              />
            </Stack>
            <IconButton
              icon="options"
              label={sheetFilterCount > 0 ? `Filters, ${sheetFilterCount} on` : 'Filters'}
              variant={sheetFilterCount > 0 ? 'filled' : 'outlined'}
              onPress={() => setIsFilterSheetVisible(true)}
            />
            <IconButton
              icon="download-outline"
              label="Downloads"
              onPress={() => navigation.navigate('Downloads')}
            />
          </Row>
          <ChipGroup
            isScrollable
            label="Type"
            options={CATEGORY_FILTER_OPTIONS}
            value={filters.category}
            onChange={(category) => updateFilters({ category })}
          />
        </Stack>
      }
    >
      {isFiltered ? (
        <SearchResults contentQuery={contentQuery} onOpenItem={openItem} onFilter={updateFilters} />
      ) : (
        <LibraryShelves onOpenItem={openItem} onFilter={updateFilters} />
      )}
      <LibraryFilterSheet
        isVisible={isFilterSheetVisible}
        onClose={() => setIsFilterSheetVisible(false)}
        filters={filters}
        onChange={updateFilters}
      />
    </ScreenFrame>
  );
}

interface SearchResultsProps {
  contentQuery: ContentQuery;
  onOpenItem: (item: LibraryItem) => void;
  onFilter: (filters: LibraryFilters) => void;
}

function SearchResults({ contentQuery, onOpenItem, onFilter }: SearchResultsProps) {
  const query = useContentItems(contentQuery);
  const clearAction = { label: 'Clear filters', onPress: () => onFilter(NO_FILTERS) };
  return (
    <ListScreen
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      getItemType={getCoverType}
      renderItem={(item) => <ContentRow item={item} onPress={() => onOpenItem(item)} />}
      listHeader={query.data?.length ? <SectionHeader title="Results" action={clearAction} /> : undefined}
      emptyState={
        <EmptyState
          icon="search"
          title="Nothing matches"
          message="Try another word, or fewer filters."
          action={clearAction}
        />
      }
    />
  );
}
