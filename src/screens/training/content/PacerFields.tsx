import { useController, useWatch, type Control } from 'react-hook-form';

import type { ContentItemInput } from '../../../api/generated';
import { zBreathPatternInput } from '../../../api/generated/zod.gen';
import { FormSwitchRow, ListRow, RowGroup, Stepper } from '../../../components';
import { getNumberRange } from '../../../utils/numbers';
import type { ContentFormValues } from './contentForm';

const PHASE_FIELDS = [
  { name: 'inhaleSeconds', label: 'Breathe in' },
  { name: 'holdInSeconds', label: 'Hold full' },
  { name: 'exhaleSeconds', label: 'Breathe out' },
  { name: 'holdOutSeconds', label: 'Hold empty' },
] as const;

export function PacerFields({ control }: { control: Control<ContentFormValues, unknown, ContentItemInput> }) {
  const hasPacer = useWatch({ control, name: 'hasPacer' });
  const { value: pattern, onChange } = useController({ control, name: 'breathPattern' }).field;
  return (
    <RowGroup>
      <FormSwitchRow
        control={control}
        name="hasPacer"
        title="Breathing pacer"
        subtitle="An animated guide with haptics that works offline"
      />
      {hasPacer &&
        PHASE_FIELDS.map(({ name, label }) => (
          <ListRow
            key={name}
            title={label}
            control={
              <Stepper
                label={label.toLowerCase()}
                value={pattern[name]}
                {...getNumberRange(zBreathPatternInput.shape[name])}
                formatValue={(seconds) => `${seconds} s`}
                onChange={(seconds) => onChange({ ...pattern, [name]: seconds })}
              />
            }
          />
        ))}
    </RowGroup>
  );
}
