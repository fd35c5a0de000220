import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, CardFallback, CardHeader } from '../../../components';
import { useStaffNotes } from '../../../hooks/coaching/useStaffNotes';
import { AddNoteSheet } from './AddNoteSheet';
import { StaffNoteItem } from './StaffNoteItem';

const PREVIEW_NOTE_COUNT = 2;

export function StaffNotesCard({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const query = useStaffNotes(memberId);
  const notes = query.data ?? [];
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Card>
      <CardHeader
        title="Staff notes"
        subtitle="Private. She never sees these."
        action={{ label: 'Add note', icon: 'add', onPress: () => setIsAdding(true) }}
      />
      {!query.data && <CardFallback query={query} skeletonHeight={44} />}
      {notes.slice(0, PREVIEW_NOTE_COUNT).map((note) => (
        <StaffNoteItem key={note.id} memberId={memberId} note={note} />
      ))}
      {notes.length > PREVIEW_NOTE_COUNT && (
        <Button
          variant="text"
          label="All notes"
          onPress={() => navigation.navigate('StaffNotes', { memberId })}
        />
      )}

      <AddNoteSheet memberId={memberId} isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Card>
  );
}
