import { useState } from 'react';

import type { MediaSubmission } from '../../../api/generated';
import { Button, showToast, useDiscardGuard } from '../../../components';
import { useSetPhotoSetDate } from '../../../hooks/media/useSubmissions';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { findPhotoDateError } from '../photos/photoDates';
import { TakenDateField } from './TakenDateField';

/** Corrects the date of a stored set. The picker reports every step, so the date is saved by a button. */
export function PhotoSetDateField({ photoSet }: { photoSet: MediaSubmission }) {
  const today = useLocalToday();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const { mutate, isPending } = useSetPhotoSetDate();
  const date = chosenDate ?? photoSet.date;
  const isChanged = date !== photoSet.date;
  useDiscardGuard(isChanged);

  function saveDate(): void {
    const onSuccess = () => {
      setChosenDate(null);
      showToast('Date saved');
    };
    mutate({ path: { submissionId: photoSet.id }, body: { date } }, { onSuccess });
  }

  return (
    <>
      <TakenDateField value={date} onChange={setChosenDate} />
      {isChanged && !findPhotoDateError(date, today) && (
        <Button variant="secondary" label="Save date" isLoading={isPending} onPress={saveDate} />
      )}
    </>
  );
}
