import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Chip,
  ChipGroup,
  EmptyState,
  IconButton,
  ListRow,
  ListScreen,
  Row,
  RowGroup,
  SearchField,
  Stack,
} from '../../../components';
import { useContentItems } from '../../../hooks/training/useContentItems';
import { getCoverType } from '../../media/shared/ContentCover';
import { CATEGORY_FILTER_OPTIONS } from '../library/libraryFilters';
import { useLibraryFilters } from '../library/useLibraryFilters';
import { ContentRow } from '../shared/ContentRow';
import { StarterLibraryCard } from './StarterLibraryCard';

const FILTER_OPTIONS = [...CATEGORY_FILTER_OPTIONS, { value: 'archived', label: 'Archived' } as const];

export function ContentItemsSegment() {
  const navigation = useNavigation();
  const [isArchive, setIsArchive] = useState(false);
  const { filters, isFiltered, contentQuery, updateFilters } = useLibraryFilters();
  const query = useContentItems({ ...contentQuery, status: isArchive ? 'archived' : undefined });
  const addItem = () => navigation.navigate('ContentEditor');

  function selectFilter(value: (typeof FILTER_OPTIONS)[number]['value']) {
    setIsArchive(value === 'archived');
    updateFilters({ category: value === 'archived' ? null : value });
  }

  return (
    <ListScreen
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      getItemType={getCoverType}
      header={
        <Stack gap="xs">
          <Row>
            <Stack flex>
              <SearchField
                label="Search the Library"
                value={filters.search}
                onChangeText={(search) => updateFilters({ search })}
              />
            </Stack>
            <IconButton icon="add" variant="filled" label="Add to the Library" onPress={addItem} />
          </Row>
          <ChipGroup
            isScrollable
            label="Type"
            options={FILTER_OPTIONS}
            value={isArchive ? 'archived' : filters.category}
            onChange={selectFilter}
          />
        </Stack>
      }
      listHeader={
        !isFiltered &&
        !isArchive && (
          <>
            <StarterLibraryCard />
            <RowGroup>
              <ListRow
                icon="body"
                title="Exercise catalog"
                subtitle="Cues, tags and your own clips"
                onPress={() => navigation.navigate('Exercises')}
              />
            </RowGroup>
          </>
        )
      }
      renderItem={(item) => (
        <ContentRow
          item={item}
          trailing={item.videoId ? undefined : <Chip label="Guided" />}
          onPress={() => navigation.navigate('ContentEditor', { contentId: item.id })}
        />
      )}
      emptyState={
        isFiltered ? (
          <EmptyState icon="search" title="Nothing matches" message="Try another word or type." />
        ) : isArchive ? (
          <EmptyState
            icon="archive"
            title="Nothing is archived"
            message="Archived sessions leave the Library and wait here."
          />
        ) : (
          <EmptyState
            icon="barbell"
            title="Start your Library"
            message="Upload a workout, breathwork or meditation for members to play."
            action={{ label: 'Add the first one', onPress: addItem }}
          />
        )
      }
    />
  );
}
