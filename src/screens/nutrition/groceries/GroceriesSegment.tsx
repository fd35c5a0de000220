import { StyleSheet, View } from 'react-native';

import type { GroceryList } from '../../../api/generated';
import {
  Banner,
  Card,
  CardHeader,
  ListScreen,
  QueryView,
  RowGroupItem,
  SectionHeader,
  SkeletonCards,
} from '../../../components';
import { isManualItem, useGroceryList, type GroceryItem } from '../../../hooks/nutrition/useGroceryList';
import { useUpcomingRecipes } from '../../../hooks/nutrition/useMeals';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { PlanPendingState } from '../shared/PlanPendingState';
import { AddItemField } from './AddItemField';
import { GroceryRangeForm } from './GroceryRangeForm';
import { GroceryRow } from './GroceryRow';
import { groupGroceries } from './grocerySections';
import { GrocerySummary } from './GrocerySummary';

type ListEntry =
  | { type: 'heading'; key: string; title: string }
  | {
      type: 'item';
      key: string;
      item: GroceryItem;
      range: GroceryList['range'];
      isFirst: boolean;
      isLast: boolean;
    };

function listEntries(list: GroceryList): ListEntry[] {
  return groupGroceries(list).flatMap(({ title, items }): ListEntry[] => [
    { type: 'heading', key: title, title },
    ...items.map((item, index) => ({
      type: 'item' as const,
      key: isManualItem(item) ? item.id : `${item.name}|${item.unit}`,
      item,
      range: list.range,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

function renderEntry(entry: ListEntry, index: number) {
  return entry.type === 'heading' ? (
    <View style={[styles.heading, index > 0 && styles.laterHeading]}>
      <SectionHeader title={entry.title} />
    </View>
  ) : (
    <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
      <GroceryRow item={entry.item} range={entry.range} />
    </RowGroupItem>
  );
}

export function GroceriesSegment() {
  const query = useGroceryList();
  const list = query.data;
  return (
    <ListScreen
      query={query}
      items={list && listEntries(list)}
      variant="plain"
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderEntry}
      emptyState={null}
      listHeader={
        list && (
          <>
            {list.range && list.generatedItems.length > 0 ? (
              <GrocerySummary list={list} range={list.range} />
            ) : (
              <NewListCard
                hasEmptyRange={list.range !== null && !list.isOutdated && list.flaggedMealCount === 0}
              />
            )}
            {list.flaggedMealCount > 0 && (
              <Banner
                icon="shield-checkmark"
                message={`We left off ${formatCount(list.flaggedMealCount, 'meal')} with something you avoid.`}
              />
            )}
            <AddItemField listedItems={list.manualItems} />
          </>
        )
      }
    />
  );
}

function NewListCard({ hasEmptyRange }: { hasEmptyRange: boolean }) {
  return (
    <QueryView query={useUpcomingRecipes()} skeleton={<SkeletonCards heights={[300]} />}>
      {(recipes) => (
        <Card>
          {recipes.length === 0 ? (
            <PlanPendingState message="Your grocery list writes itself once your meals are ready." />
          ) : (
            <>
              <CardHeader title="Make your grocery list" />
              {hasEmptyRange && (
                <Banner message="Nothing needs cooking on the days you chose. Try more days." />
              )}
              <GroceryRangeForm submitLabel="Generate list" />
            </>
          )}
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.md },
});
