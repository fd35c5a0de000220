import { useState } from 'react';

import { AppText, Button, ListRow, RowGroup, SearchField } from '../../../components';
import type { CatalogExercise } from '../../../utils/memberExercises';
import { describeCatalogExercise } from './exerciseLabels';
import { searchExercises } from './exerciseSearch';
import { ExerciseThumbnail } from './ExerciseThumbnail';

/** A sheet cannot virtualize its rows, and each row draws a figure. */
const PAGE_SIZE = 12;

interface ExercisePickerProps<Item> {
  exercises: Item[];
  /** Returns a warning to show in place of the exercise's tags, or an empty string. */
  describeWarning?: (exercise: Item) => string;
  onSelect: (exercise: Item) => void;
}

/** A searchable list of the unarchived `exercises`, for a sheet. */
export function ExercisePicker<Item extends CatalogExercise>({
  exercises,
  describeWarning,
  onSelect,
}: ExercisePickerProps<Item>) {
  const [search, setSearch] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const matches = searchExercises(
    exercises.filter(({ isArchived }) => !isArchived),
    search,
  );
  return (
    <>
      <SearchField label="Search by name or equipment" value={search} onChangeText={setSearch} />
      <RowGroup variant="plain">
        {matches.slice(0, rowCount).map((exercise) => {
          const warning = describeWarning?.(exercise);
          return (
            <ListRow
              key={exercise.id}
              title={exercise.name}
              subtitle={warning || describeCatalogExercise(exercise)}
              subtitleTone={warning ? 'amber' : 'muted'}
              leading={<ExerciseThumbnail demonstration={exercise.demonstration} />}
              onPress={() => onSelect(exercise)}
            />
          );
        })}
      </RowGroup>
      {matches.length === 0 && (
        <AppText tone="muted" align="center">
          Nothing matches. Try another word.
        </AppText>
      )}
      {matches.length > rowCount && (
        <Button label="Show more" variant="text" onPress={() => setRowCount(rowCount + 2 * PAGE_SIZE)} />
      )}
    </>
  );
}
