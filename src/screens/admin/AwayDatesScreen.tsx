import { useState } from 'react';

import type { Absence, Person } from '../../api/generated';
import {
  AppText,
  Avatar,
  Button,
  Chip,
  EmptyState,
  ListRow,
  ListScreen,
  Sheet,
  SkeletonRows,
} from '../../components';
import { useAbsences } from '../../hooks/admin/useAbsences';
import { useAccount } from '../../hooks/useAccount';
import { formatDateRange } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { AbsenceForm } from './AbsenceForm';

function AbsenceRow({ absence, onEdit }: { absence: Absence; onEdit: () => void }) {
  const { id: accountId, role } = useAccount();
  const { coach, coveringCoach, firstDate, lastDate, isInProgress } = absence;
  const isOwn = ({ id }: Person) => id === accountId;
  const cover = isOwn(coveringCoach) ? 'You cover' : `${getFirstName(coveringCoach.displayName)} covers`;
  return (
    <ListRow
      leading={<Avatar name={coach.displayName} />}
      title={isOwn(coach) ? 'You' : coach.displayName}
      subtitle={`${formatDateRange(firstDate, lastDate)} · ${cover}`}
      trailing={isInProgress ? <Chip label="Away now" tone="amber" /> : undefined}
      onPress={isOwn(coach) || role !== 'coach' ? onEdit : undefined}
    />
  );
}

export function AwayDatesScreen() {
  const query = useAbsences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [editedId, setEditedId] = useState<string>();
  const editedAbsence = query.data?.absences.find(({ id }) => id === editedId);
  const closeSheet = () => setIsSheetVisible(false);

  function openSheet(absenceId?: string) {
    setEditedId(absenceId);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListScreen
        query={query}
        items={query.data?.absences}
        variant="rows"
        keyExtractor={({ id }) => id}
        renderItem={(absence) => <AbsenceRow absence={absence} onEdit={() => openSheet(absence.id)} />}
        skeleton={<SkeletonRows rowCount={2} />}
        listHeader={
          Boolean(query.data?.absences.length) && (
            <AppText tone="muted">
              Members and their messages go back by themselves after the last day.
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon="airplane"
            title="Nobody is away"
            message="Pick your dates and a colleague. She looks after your members for those days only."
          />
        }
        footer={query.data && <Button label="Add away dates" icon="add" onPress={() => openSheet()} />}
      />
      <Sheet
        isVisible={isSheetVisible && (!editedId || editedAbsence !== undefined)}
        onClose={closeSheet}
        title="Away dates"
        subtitle="The cover gets the members, messages and reviews. Live sessions keep their host."
      >
        <AbsenceForm absence={editedAbsence} staff={query.data?.staff ?? []} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
