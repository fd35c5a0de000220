import { useState } from 'react';

import type { MediaSubmission } from '../../api/generated';
import { Button, DateField, showToast } from '../../components';
import { useLocalToday } from '../../hooks/useLocalToday';
import { useSetPhotoSetDate } from '../../hooks/useSubmissions';
import { EARLIEST_PHOTO_DATE, findPhotoDateError } from './photoDates';

/** Corrects the date of a stored set. The picker reports every step, so the date is saved by a button. */
export function PhotoSetDateField({ photoSet }: { photoSet: MediaSubmission }) {
  const today = useLocalToday();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const { mutate, isPending } = useSetPhotoSetDate();
  const date = chosenDate ?? photoSet.date;
  const isChanged = date !== photoSet.date;
  const error = isChanged ? findPhotoDateError(date, today) : undefined;

  function saveDate(): void {
    const onSuccess = () => {
      setChosenDate(null);
      showToast('Date saved');
    };
    mutate({ path: { submissionId: photoSet.id }, body: { date } }, { onSuccess });
  }

  return (
    <>
      <DateField
        label="Taken on"
        value={date}
        minimumDate={EARLIEST_PHOTO_DATE}
        maximumDate={today}
        onChange={setChosenDate}
        error={error}
      />
      {isChanged && !error && (
        <Button variant="secondary" label="Save date" isLoading={isPending} onPress={saveDate} />
      )}
    </>
  );
}
