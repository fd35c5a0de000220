import { useState, type ComponentProps, type ReactNode } from 'react';

import type { ContentItem, MemberCatalog, ScheduledItem } from '../../../api/generated';
import { Chip, ChipGroup, IconButton, ListRow, SearchField, Sheet } from '../../../components';
import { useContentItems } from '../../../hooks/training/useContentItems';
import { LIMITS } from '../../../utils/limits';
import { findCatalogExercise } from '../../../utils/memberExercises';
import { formatCount } from '../../../utils/numbers';
import { CATEGORY_FILTER_OPTIONS } from '../library/libraryFilters';
import { useLibraryFilters } from '../library/useLibraryFilters';
import { ContentCover } from '../../media/shared/ContentCover';
import { describeContent } from '../shared/contentLabels';
import { DayCard } from '../shared/DayCard';
import { describeScheduledItem } from '../shared/scheduleLabels';
import { PagedRows } from './PagedRows';

export type DayItem = ContentItem & Partial<ScheduledItem>;

interface EditableDayProps extends Pick<ComponentProps<typeof DayCard>, 'title' | 'isToday' | 'pauseLabel'> {
  /** Null for a day that is not planned, and empty for a rest day. */
  items: DayItem[] | null;
  onChange: (items: DayItem[]) => void;
  /** Hides the controls. */
  isReadOnly?: boolean;
  /** Shown above the choices, such as the member's injuries. */
  pickerNotice?: ReactNode;
  /** The member's catalog, to mark the items whose exercises conflict. */
  catalog?: MemberCatalog;
}

/** `2 exercises worth a look`, or an empty string. */
function describeOpenConflicts({ exercises }: ContentItem, catalog: MemberCatalog | undefined): string {
  const conflictCount = exercises.filter(
    ({ exerciseId }) => findCatalogExercise(catalog, exerciseId)?.performed.openConflicts.length,
  ).length;
  return conflictCount > 0 ? `${formatCount(conflictCount, 'exercise')} worth a look` : '';
}

/** A day of a template or of a member's program, with controls to add and remove items. */
export function EditableDay({
  items,
  onChange,
  isReadOnly,
  pickerNotice,
  catalog,
  ...cardProps
}: EditableDayProps) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const dayItems = items ?? [];
  const addAction = { label: 'Add', icon: 'add', onPress: () => setIsPickerVisible(true) } as const;

  function pickItems(newItems: DayItem[]) {
    setIsPickerVisible(false);
    onChange(newItems);
  }

  return (
    <>
      <DayCard
        {...cardProps}
        emptyLabel={dayItems.length > 0 ? undefined : items ? 'Rest day' : 'Not planned'}
        action={!isReadOnly && dayItems.length < LIMITS.MAX_ITEMS_PER_DAY ? addAction : undefined}
      >
        {dayItems.map((item) => (
          <ListRow
            key={item.id}
            title={item.title}
            subtitle={[describeScheduledItem(item), !item.isCompleted && describeOpenConflicts(item, catalog)]
              .filter(Boolean)
              .join('\n')}
            subtitleTone={!item.isCompleted && describeOpenConflicts(item, catalog) ? 'amber' : 'muted'}
            leading={<ContentCover item={item} height={44} />}
            trailing={
              item.isCompleted ? (
                <Chip label="Done" tone="primary" />
              ) : (
                item.isArchived && <Chip label="Archived" tone="amber" />
              )
            }
            control={
              !isReadOnly &&
              !item.isCompleted && (
                <IconButton
                  icon="close"
                  label={`Remove ${item.title}, ${cardProps.title}`}
                  variant="tinted"
                  tone="muted"
                  size={30}
                  onPress={() => onChange(dayItems.filter((other) => other !== item))}
                />
              )
            }
          />
        ))}
      </DayCard>
      <Sheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title="Add a session"
        subtitle={cardProps.title}
      >
        {pickerNotice}
        <ContentChoices
          catalog={catalog}
          excludedItems={dayItems}
          onPick={(item) => pickItems([...dayItems, item])}
          onPickRest={items ? undefined : () => pickItems([])}
        />
      </Sheet>
    </>
  );
}

interface ContentChoicesProps extends Pick<EditableDayProps, 'catalog'> {
  excludedItems: DayItem[];
  onPick: (item: ContentItem) => void;
  onPickRest?: () => void;
}

function ContentChoices({ catalog, excludedItems, onPick, onPickRest }: ContentChoicesProps) {
  const { filters, isFiltered, contentQuery, updateFilters } = useLibraryFilters();
  const query = useContentItems(contentQuery);
  return (
    <>
      <SearchField
        label="Search sessions or moves"
        value={filters.search}
        onChangeText={(search) => updateFilters({ search })}
      />
      <ChipGroup
        label="Type"
        options={CATEGORY_FILTER_OPTIONS}
        value={filters.category}
        onChange={(category) => updateFilters({ category })}
      />
      {onPickRest && !isFiltered && (
        <ListRow
          title="Rest day"
          subtitle="Nothing scheduled, on purpose"
          icon="cafe"
          iconTone="muted"
          trailing={null}
          onPress={onPickRest}
        />
      )}
      <PagedRows
        query={query}
        emptyText={
          isFiltered
            ? 'Nothing matches. Try another word or type.'
            : 'The Library is empty. A program lead can add sessions under Content.'
        }
        renderItem={(item) =>
          !excludedItems.some(({ id }) => id === item.id) && (
            <ListRow
              key={item.id}
              title={item.title}
              subtitle={[
                describeContent(item),
                item.exercises.map(({ name }) => name).join(', '),
                describeOpenConflicts(item, catalog),
              ]
                .filter(Boolean)
                .join('\n')}
              subtitleTone={describeOpenConflicts(item, catalog) ? 'amber' : 'muted'}
              leading={<ContentCover item={item} height={48} />}
              trailing={null}
              onPress={() => onPick(item)}
            />
          )
        }
      />
    </>
  );
}
