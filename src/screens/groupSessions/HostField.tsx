import { useFormContext } from 'react-hook-form';

import { Banner, FormChipsField, LabeledField, SkeletonCards } from '../../components';
import { useCohortOptions } from '../../hooks/groupSessions/useCohorts';
import type { GroupSessionFormValues } from './groupSessionForm';

export function HostField() {
  const { control } = useFormContext<GroupSessionFormValues>();
  const { data, error, refetch } = useCohortOptions();
  if (!data) {
    return (
      <LabeledField label="Host">
        {error ? (
          <Banner
            tone="error"
            message="The team didn't load."
            action={{ label: 'Retry', onPress: () => void refetch() }}
          />
        ) : (
          <SkeletonCards heights={[44]} />
        )}
      </LabeledField>
    );
  }
  const options = data.coaches.map(({ id, displayName }) => ({ value: id, label: displayName }));
  return <FormChipsField control={control} name="hostId" label="Host" options={options} />;
}
