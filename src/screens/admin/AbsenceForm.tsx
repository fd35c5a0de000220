import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Absence, AbsenceInput, Person } from '../../api/generated';
import {
  Button,
  ChipGroup,
  DateField,
  EmptyState,
  ErrorBanner,
  LabeledField,
  requestConfirmation,
  SheetFooter,
  showToast,
} from '../../components';
import { fetchAbsence, useDeleteAbsence, useSaveAbsence } from '../../hooks/admin/useAbsences';
import { useAccount } from '../../hooks/useAccount';
import { useLocalToday } from '../../hooks/useLocalToday';
import { useVersionedSave } from '../../hooks/useVersionedSave';
import { addDaysToDate, formatDateRange } from '../../utils/dates';
import { LIMITS } from '../../utils/limits';

interface AbsenceFormProps {
  /** Undefined to create one. */
  absence: Absence | undefined;
  staff: Person[];
  onDone: () => void;
}

const toOptions = (people: Person[]) =>
  people.map(({ id, displayName }) => ({ value: id, label: displayName }));

export function AbsenceForm({ absence, staff, onDone }: AbsenceFormProps) {
  const account = useAccount();
  const today = useLocalToday();
  const [absenceId] = useState(() => absence?.id ?? randomUUID());
  const [defaultFirstDate] = useState(() => addDaysToDate(today, 1));
  const [edits, setEdits] = useState<Partial<AbsenceInput>>({});
  const absenceMutation = useSaveAbsence();
  const deleteAbsence = useDeleteAbsence();
  const save = useVersionedSave({
    record: absence,
    sendSave: (input: AbsenceInput, stored) =>
      absenceMutation.mutateAsync({ path: { absenceId }, body: { ...input, version: stored?.version } }),
    fetchLatest: () => fetchAbsence(absenceId),
    describeFields: ({ firstDate, lastDate, coveringCoach }) => ({
      Dates: formatDateRange(firstDate, lastDate),
      Cover: coveringCoach.displayName,
    }),
  });

  const { base } = save;
  const coachId = edits.coachId ?? base?.coach.id ?? account.id;
  const firstDate = edits.firstDate ?? base?.firstDate ?? defaultFirstDate;
  const chosenLastDate = edits.lastDate ?? base?.lastDate ?? addDaysToDate(firstDate, 6);
  const lastDate = chosenLastDate < firstDate ? firstDate : chosenLastDate;
  const candidates = staff.filter(({ id }) => id !== coachId);
  const coveringCoach = candidates.find(({ id }) => id === (edits.coveringCoachId ?? base?.coveringCoach.id));
  const editFields = (fields: Partial<AbsenceInput>) => setEdits({ ...edits, ...fields });

  function submitAbsence({ id: coveringCoachId, displayName }: Person) {
    save.mutate(
      { coachId, coveringCoachId, firstDate, lastDate },
      {
        onSuccess() {
          showToast(`${displayName} covers ${formatDateRange(firstDate, lastDate)}`);
          onDone();
        },
      },
    );
  }

  async function confirmDeletion({ coach, isInProgress }: Absence) {
    const isConfirmed = await requestConfirmation({
      title: isInProgress ? 'End the cover now?' : 'Remove these dates?',
      message: `Members ${isInProgress ? 'go back to' : 'stay with'} ${coach.id === account.id ? 'you' : coach.displayName}.`,
      confirmLabel: isInProgress ? 'End cover' : 'Remove',
    });
    if (isConfirmed) deleteAbsence.mutate({ path: { absenceId } }, { onSuccess: onDone });
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon="person-add"
        title="No one else is on the team"
        message="An admin can invite a coach to cover."
      />
    );
  }
  return (
    <>
      {account.role !== 'coach' && !absence && (
        <LabeledField label="Who is away">
          <ChipGroup
            label="Who is away"
            options={toOptions(staff)}
            value={coachId}
            onChange={(id) => editFields({ coachId: id })}
          />
        </LabeledField>
      )}
      <DateField
        label="First day away"
        value={firstDate}
        onChange={(date) => editFields({ firstDate: date })}
        minimumDate={firstDate < today ? firstDate : today}
      />
      <DateField
        label="Last day away"
        value={lastDate}
        onChange={(date) => editFields({ lastDate: date })}
        minimumDate={firstDate < today ? today : firstDate}
        maximumDate={addDaysToDate(firstDate, LIMITS.MAX_ABSENCE_DAYS - 1)}
      />
      <LabeledField label="Who covers">
        <ChipGroup
          label="Who covers"
          options={toOptions(candidates)}
          value={coveringCoach?.id}
          onChange={(id) => editFields({ coveringCoachId: id })}
        />
      </LabeledField>
      {absence && (
        <Button
          label={absence.isInProgress ? 'End cover now' : 'Remove dates'}
          variant="secondary"
          isLoading={deleteAbsence.isPending}
          onPress={() => void confirmDeletion(absence)}
        />
      )}
      <SheetFooter>
        <ErrorBanner error={deleteAbsence.error ?? save.error} changes={save.changes} />
        <Button
          label="Save away dates"
          disabled={!coveringCoach}
          isLoading={save.isPending}
          onPress={() => coveringCoach && submitAbsence(coveringCoach)}
        />
      </SheetFooter>
    </>
  );
}
