import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { MovementPattern } from '../../../api/generated';
import {
  Chip,
  ChipGroup,
  EmptyState,
  IconButton,
  ListRow,
  ListScreen,
  Row,
  SearchField,
  Stack,
} from '../../../components';
import { useExerciseCatalog } from '../../../hooks/training/useExerciseCatalog';
import type { CatalogExercise } from '../../../utils/memberExercises';
import { describeCatalogExercise, PATTERN_LABELS, toOptions } from '../shared/exerciseLabels';
import { searchExercises } from '../shared/exerciseSearch';
import { ExerciseThumbnail } from '../shared/ExerciseThumbnail';

type CatalogFilter = MovementPattern | 'all' | 'untagged' | 'archived';

const FILTER_OPTIONS = toOptions<CatalogFilter>({
  all: 'All',
  untagged: 'Needs tags',
  ...PATTERN_LABELS,
  archived: 'Archived',
});

function matchesFilter({ pattern, isArchived }: CatalogExercise, filter: CatalogFilter): boolean {
  if (isArchived) return filter === 'archived';
  return filter === 'all' || filter === (pattern ?? 'untagged');
}

export function ExercisesScreen() {
  const navigation = useNavigation();
  const query = useExerciseCatalog();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<CatalogFilter>('all');
  const listMatches = (value: CatalogFilter) =>
    (query.data ?? []).filter((exercise) => matchesFilter(exercise, value));
  const addExercise = () => navigation.navigate('ExerciseEditor');

  return (
    <ListScreen
      query={query}
      items={query.data && searchExercises(listMatches(filter), search)}
      variant="rows"
      keyExtractor={({ id }) => id}
      header={
        <Stack gap="xs">
          <Row>
            <Stack flex>
              <SearchField label="Search exercises" value={search} onChangeText={setSearch} />
            </Stack>
            <IconButton icon="add" variant="filled" label="Add an exercise" onPress={addExercise} />
          </Row>
          <ChipGroup
            isScrollable
            label="Movement"
            options={FILTER_OPTIONS.filter(({ value }) => value === filter || listMatches(value).length > 0)}
            value={filter}
            onChange={setFilter}
          />
        </Stack>
      }
      renderItem={(exercise) => (
        <ListRow
          title={exercise.name}
          subtitle={describeCatalogExercise(exercise)}
          subtitleTone={exercise.pattern ? 'muted' : 'amber'}
          leading={<ExerciseThumbnail demonstration={exercise.demonstration} />}
          trailing={exercise.clipId ? <Chip label="Clip" icon="videocam" tone="blue" /> : undefined}
          onPress={() => navigation.navigate('ExerciseEditor', { exerciseId: exercise.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="search"
          title="Nothing matches"
          message="Try another word, or add it to the catalog."
          action={{ label: 'Add it', onPress: addExercise }}
        />
      }
    />
  );
}
