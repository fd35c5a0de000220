/** A camera whose clock was never set writes 1970, 1980 or January 1, 2000. */
export const EARLIEST_PHOTO_DATE = '2000-01-02';

export function findPhotoDateError(date: string, today: string): string | undefined {
  if (date > today) return 'Pick today or an earlier day.';
  return date < EARLIEST_PHOTO_DATE ? 'That looks too long ago. Check the year.' : undefined;
}

/** The first plausible date in the photos' own metadata. */
export function findTakenDate(photos: { takenDate: string | null }[], today: string): string | undefined {
  return photos.flatMap(({ takenDate }) => takenDate ?? []).find((date) => !findPhotoDateError(date, today));
}
