import { useState } from 'react';

import type { ScheduleDay } from '../../../api/generated';
import { fetchScheduleDays, useSaveProgramDays } from '../../../hooks/training/useSchedule';
import { useEditConflict } from '../../../hooks/useEditConflict';
import type { DayItem } from './EditableDay';
import { describeScheduleDays, rebaseDayEdit, type DayEdit } from './programEdits';

/** The unsaved edits to a member's days. An edit is dropped once its date is before `today`. */
export function useProgramEdits(memberId: string, today: string) {
  const [allEdits, setAllEdits] = useState<DayEdit[]>([]);
  const edits = allEdits.filter(({ base }) => base.date >= today);
  const save = useSaveProgramDays();
  const conflict = useEditConflict<ScheduleDay[]>({
    record: [],
    fetchLatest: (): Promise<ScheduleDay[]> =>
      fetchScheduleDays(
        memberId,
        baseDays.map(({ date }) => date),
      ),
    describeFields: describeScheduleDays,
    onRebase: (latestDays) =>
      setAllEdits((current) =>
        current.map((edit) => rebaseDayEdit(edit, findDay(latestDays, edit.base.date) ?? edit.base)),
      ),
  });
  const baseDays = conflict.base ?? [];

  const findEdit = (date: string) => edits.find(({ base }) => base.date === date);

  /** `weekDays` joins the base record, so that a conflict also names the day that an item moved to. */
  function editDay(day: ScheduleDay, items: DayItem[], weekDays: ScheduleDay[]) {
    const edit = findEdit(day.date);
    setAllEdits([...edits.filter((other) => other !== edit), { base: edit?.base ?? day, items }]);
    conflict.setBase([...baseDays, ...weekDays.filter(({ date }) => !findDay(baseDays, date))]);
  }

  function clearEdits() {
    setAllEdits([]);
    conflict.setBase([]);
    save.reset();
  }

  function saveEdits(onSaved: () => void) {
    const days = edits.map(({ base: { date, version }, items }) => ({
      date,
      version,
      contentIds: items.map(({ id }) => id),
    }));
    save.mutate(
      { path: { memberId }, body: { days } },
      {
        onSuccess: () => {
          clearEdits();
          onSaved();
        },
        onError: conflict.handleSaveError,
      },
    );
  }

  return {
    hasEdits: edits.length > 0,
    findEdit,
    editDay,
    clearEdits,
    saveEdits,
    save,
    changes: conflict.changes,
  };
}

function findDay(days: ScheduleDay[], date: string): ScheduleDay | undefined {
  return days.find((day) => day.date === date);
}
