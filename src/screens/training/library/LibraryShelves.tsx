import type { LibraryItem, LibraryShelf } from '../../../api/generated';
import { EmptyState, ListScreen, SkeletonCards } from '../../../components';
import { useLibraryShelves } from '../../../hooks/training/useContentItems';
import type { LibraryFilters } from './libraryFilters';
import { ProgramHero } from './ProgramHero';
import { Shelf } from './Shelf';

/** `filters` lists the whole of a shelf. */
const SHELVES: Record<LibraryShelf['key'], { title: string; filters: Partial<LibraryFilters> }> = {
  strength: { title: 'Strength', filters: { category: 'strength' } },
  pilates: { title: 'Pilates', filters: { category: 'pilates' } },
  breathwork: { title: 'Breathe', filters: { category: 'breathwork' } },
  short: { title: '15 minutes or less', filters: { duration: 'short' } },
  meditation: { title: 'Meditate', filters: { category: 'meditation' } },
};

interface LibraryShelvesProps {
  onOpenItem: (item: LibraryItem) => void;
  onFilter: (filters: Partial<LibraryFilters>) => void;
}

export function LibraryShelves({ onOpenItem, onFilter }: LibraryShelvesProps) {
  const query = useLibraryShelves();
  return (
    <ListScreen
      query={query}
      items={query.data}
      keyExtractor={({ key }) => key}
      // A recycled shelf would keep the scroll offset of another.
      getItemType={({ key }) => key}
      skeleton={<SkeletonCards heights={[190, 190]} />}
      listHeader={<ProgramHero />}
      renderItem={({ key, items }) => (
        <Shelf
          title={SHELVES[key].title}
          items={items}
          onOpenItem={onOpenItem}
          onSeeAll={() => onFilter(SHELVES[key].filters)}
        />
      )}
      emptyState={
        <EmptyState
          icon="barbell"
          title="Sessions are on their way"
          message="Workouts, breathwork and meditations will appear here as they're published."
        />
      }
    />
  );
}
