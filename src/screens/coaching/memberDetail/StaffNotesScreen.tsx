import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, EmptyState, ListScreen, SkeletonCards } from '../../../components';
import { useStaffNotes } from '../../../hooks/coaching/useStaffNotes';
import { AddNoteSheet } from './AddNoteSheet';
import { StaffNoteItem } from './StaffNoteItem';

export function StaffNotesScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { memberId } = route.params;
  const query = useStaffNotes(memberId);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListScreen
        query={query}
        items={query.data}
        keyExtractor={(note) => note.id}
        renderItem={(note) => (
          <Card>
            <StaffNoteItem memberId={memberId} note={note} />
          </Card>
        )}
        skeleton={<SkeletonCards heights={[84, 84, 84]} />}
        emptyState={
          <EmptyState
            icon="lock-closed"
            title="No notes yet"
            message="Keep what the team should know about her here."
          />
        }
        footer={<Button label="Add note" icon="add" onPress={() => setIsAdding(true)} />}
      />
      <AddNoteSheet memberId={memberId} isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}
