import { DateField } from '../../../components';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { EARLIEST_PHOTO_DATE, findPhotoDateError } from '../photos/photoDates';

export function TakenDateField({ value, onChange }: { value: string; onChange: (date: string) => void }) {
  const today = useLocalToday();
  return (
    <DateField
      label="Taken on"
      value={value}
      minimumDate={EARLIEST_PHOTO_DATE}
      maximumDate={today}
      onChange={onChange}
      error={findPhotoDateError(value, today)}
    />
  );
}
