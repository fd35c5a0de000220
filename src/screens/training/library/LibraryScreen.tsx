import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { LibraryItem } from '../../../api/generated';
import {
  AppText,
  ChipGroup,
  EmptyState,
  IconButton,
  ListRow,
  ListScreen,
  Row,
  RowGroup,
  SearchField,
  SectionHeader,
  Stack,
  Touchable,
} from '../../../components';
import { ContentCover } from '../shared/ContentCover';
import { describeContent } from '../shared/contentLabels';
import { ContentRow } from '../shared/ContentRow';
import { CATEGORY_FILTER_OPTIONS, NO_FILTERS } from './libraryFilters';
import { LibraryFilterSheet } from './LibraryFilterSheet';
import { useLibrarySearch } from './useLibrarySearch';

export function LibraryScreen() {
  const navigation = useNavigation();
  const { filters, isFiltered, query, updateFilters } = useLibrarySearch();
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const sheetFilterCount = Number(filters.duration !== null) + Number(filters.equipment.length > 0);
  const items = query.data;
  const featuredItem = !isFiltered && items && items.length > 1 ? items[0] : undefined;
  const openItem = ({ id }: LibraryItem) => navigation.navigate('Player', { contentId: id });

  return (
    <>
      <ListScreen
        query={query}
        items={featuredItem ? items?.slice(1) : items}
        variant="rows"
        keyExtractor={({ id }) => id}
        renderItem={(item) => <ContentRow item={item} onPress={() => openItem(item)} />}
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
              <IconButton
                icon="options"
                label={sheetFilterCount > 0 ? `Filters, ${sheetFilterCount} on` : 'Filters'}
                variant={sheetFilterCount > 0 ? 'filled' : 'outlined'}
                onPress={() => setIsFilterSheetVisible(true)}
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
        listHeader={
          featuredItem && (
            <>
              <Touchable onPress={() => openItem(featuredItem)}>
                <ContentCover item={featuredItem} height={140}>
                  <AppText variant="overline">{`Latest · ${describeContent(featuredItem)}`}</AppText>
                  <AppText variant="title" numberOfLines={2}>
                    {featuredItem.title}
                  </AppText>
                </ContentCover>
              </Touchable>
              <RowGroup>
                <ListRow
                  icon="calendar"
                  iconTone="amber"
                  title="Your week"
                  subtitle="See what's ahead, move or pause"
                  onPress={() => navigation.navigate('Week')}
                />
              </RowGroup>
              <SectionHeader title="On demand" />
            </>
          )
        }
        emptyState={
          isFiltered ? (
            <EmptyState
              icon="search"
              title="Nothing matches"
              message="Try another word, or fewer filters."
              action={{ label: 'Clear filters', onPress: () => updateFilters(NO_FILTERS) }}
            />
          ) : (
            <EmptyState
              icon="barbell"
              title="Sessions are on their way"
              message="Workouts, breathwork and meditations will appear here as they're published."
            />
          )
        }
      />
      <LibraryFilterSheet
        isVisible={isFilterSheetVisible}
        onClose={() => setIsFilterSheetVisible(false)}
        filters={filters}
        onChange={updateFilters}
      />
    </>
  );
}
