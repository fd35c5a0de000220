import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OwnFood } from '../../../api/generated';
import {
  AppText,
  ChipGroup,
  ListScreen,
  RowGroupItem,
  SearchField,
  SectionHeader,
  Stack,
} from '../../../components';
import { spacing } from '../../../theme';
import { ChoiceSheet } from './ChoiceSheet';
import { FoodChoiceRow } from './FoodChoiceRow';
import { isWithinLimits, type FoodChoice } from './foodChoices';
import { PICKER_FILTERS, type PickerFilter } from './pickerSections';
import { PickerStatus } from './PickerStatus';
import { useManualEntry } from './useManualEntry';
import { usePickerSections } from './usePickerSections';

type PickerRow =
  | { type: 'title'; key: string }
  | { type: 'choice'; key: string; choice: FoodChoice; isFirst: boolean; isLast: boolean }
  | { type: 'end'; key: string };

interface FoodPickerProps {
  selectedChoices: FoodChoice[];
  onSelect: (choice: FoodChoice) => void;
  onDeselect: (key: string) => void;
  onEditOwnFood?: (food: OwnFood) => void;
  /** Controls above the list, shown while nothing is typed. */
  renderControls?: (filter: PickerFilter) => ReactNode;
  footer: ReactNode;
}

/** A full screen that searches every source of foods and selects several of them. */
export function FoodPicker({
  selectedChoices,
  onSelect,
  onDeselect,
  onEditOwnFood,
  renderControls,
  footer,
}: FoodPickerProps) {
  const [typedText, setTypedText] = useState('');
  const [filter, setFilter] = useState<PickerFilter>('all');
  const [openChoice, setOpenChoice] = useState<FoodChoice | null>(null);
  const searchText = typedText.trim();
  const isSearching = searchText !== '';
  const { sections, search, query } = usePickerSections(filter, searchText);
  const manualEntry = useManualEntry(searchText, onSelect);
  const findSelected = (key?: string) => selectedChoices.find((choice) => choice.key === key);

  const rows = sections.flatMap(({ title, choices }): PickerRow[] => [
    { type: 'title', key: title },
    ...choices.map((choice, index) => ({
      type: 'choice' as const,
      key: choice.key,
      choice,
      isFirst: index === 0,
      isLast: index === choices.length - 1,
    })),
  ]);

  function toggleChoice(choice: FoodChoice) {
    if (findSelected(choice.key)) onDeselect(choice.key);
    else if (isWithinLimits(choice)) onSelect(choice);
    else setOpenChoice(choice);
  }

  function renderRow(row: PickerRow) {
    if (row.type === 'title') {
      return (
        <View style={styles.title}>
          <SectionHeader title={row.key} />
        </View>
      );
    }
    if (row.type === 'end') {
      return (
        <Stack style={styles.end}>
          <PickerStatus
            filter={filter}
            isSearching={isSearching}
            isLoading={query.fetchStatus === 'fetching'}
            isEmpty={rows.length === 0}
            error={query.error}
            onRetry={query.refetch}
          />
          {isSearching && manualEntry.buttons}
          {search && search.results.length > 0 && (
            <AppText variant="small" tone="muted" align="center">
              Nutrition data from the U.S. Department of Agriculture.
              {search.results.some(({ source }) => source === 'product') &&
                ' Products from Open Food Facts, under the Open Database License.'}
            </AppText>
          )}
        </Stack>
      );
    }
    const selectedChoice = findSelected(row.key);
    const choice = selectedChoice ?? row.choice;
    return (
      <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
        <FoodChoiceRow
          choice={choice}
          isSelected={selectedChoice !== undefined}
          onOpen={() => setOpenChoice(choice)}
          onToggle={() => toggleChoice(choice)}
        />
      </RowGroupItem>
    );
  }

  const correctionNote = search?.correctedQuery && (
    <AppText variant="caption" tone="muted" aria-live="polite">
      Showing results for “{search.correctedQuery}”
    </AppText>
  );
  const controls = (
    <>
      {renderControls?.(filter)}
      {filter === 'all' && manualEntry.buttons}
    </>
  );

  return (
    <>
      <ListScreen<PickerRow>
        variant="plain"
        query={query}
        scrollKey={`${filter}:${searchText}`}
        items={[...rows, { type: 'end', key: 'end' }]}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        emptyState={null}
        header={
          <Stack gap={4}>
            <SearchField
              label="Search foods"
              selectTextOnFocus
              value={typedText}
              onChangeText={setTypedText}
            />
            <ChipGroup
              label="Show"
              isScrollable
              options={PICKER_FILTERS}
              value={filter}
              onChange={setFilter}
            />
          </Stack>
        }
        listHeader={isSearching ? correctionNote : controls}
        footer={footer}
      />
      {manualEntry.sheet}
      <ChoiceSheet
        choice={openChoice}
        submitLabel={findSelected(openChoice?.key) ? 'Update' : 'Add'}
        onSubmit={onSelect}
        onEditOwnFood={onEditOwnFood}
        onClose={() => setOpenChoice(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  end: { paddingTop: spacing.md },
});
