import { useFormContext } from 'react-hook-form';

import { FormDateField, FormNumberField, FormTextField, FormTimeField } from '../../components';
import { useLocalToday } from '../../hooks/useLocalToday';
import type { MeetingValues } from './meetingForm';

/** Needs a `FormProvider` whose schema includes `meetingFields`. */
export function MeetingFields() {
  const { control } = useFormContext<MeetingValues>();
  const today = useLocalToday();
  return (
    <>
      <FormDateField control={control} name="date" label="Date" minimumDate={today} />
      <FormTimeField control={control} name="time" label="Start time" />
      <FormNumberField control={control} name="durationMin" label="Length" suffix="min" isInteger />
      <FormTextField
        control={control}
        name="joinUrl"
        label="Meeting link"
        placeholder="https://"
        hint="Only members who can attend will see it."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
