import { useState } from 'react';

import type { PersonalRecord } from '../../../api/generated';
import { Banner, Button, RowGroup, Sheet, SwitchRow, type SheetProps } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { formatSet } from '../../../utils/exerciseSets';
import { formatCount } from '../../../utils/numbers';
import { EffortPicker } from './EffortPicker';
import type { SetStatus } from './setRows';

export interface EffortAnswers {
  rpe: number | null;
  loggedStatuses: Record<SetStatus, boolean>;
}

interface EffortFormProps {
  typedSetCount: number;
  openSetCount: number;
  isSaving: boolean;
  onSave: (answers: EffortAnswers) => void;
}

interface EffortSheetProps extends EffortFormProps, Pick<SheetProps, 'isVisible' | 'onClose'> {
  unusualRecord: PersonalRecord | undefined;
  onCheckRecord: (record: PersonalRecord) => void;
}

export function EffortSheet({
  isVisible,
  onClose,
  unusualRecord,
  onCheckRecord,
  ...formProps
}: EffortSheetProps) {
  const { units } = useAccount();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="How hard was it?"
      subtitle="Optional. It helps your coach adjust your plan."
    >
      {unusualRecord && (
        <Banner
          title={`${unusualRecord.name}, ${formatSet(unusualRecord.set, unusualRecord.measure, units)}?`}
          message="That's over twice your best."
          action={{ label: 'Check', onPress: () => onCheckRecord(unusualRecord) }}
        />
      )}
      <EffortForm {...formProps} />
    </Sheet>
  );
}

function EffortForm({ typedSetCount, openSetCount, isSaving, onSave }: EffortFormProps) {
  const [rpe, setRpe] = useState<number | null>(null);
  const [loggedStatuses, setLoggedStatuses] = useState({ ticked: true, typed: true, open: false });
  return (
    <>
      <EffortPicker rpe={rpe} onChange={setRpe} />
      {typedSetCount + openSetCount > 0 && (
        <RowGroup variant="plain">
          {typedSetCount > 0 && (
            <SwitchRow
              title={`Log ${formatCount(typedSetCount, 'set')} you filled in`}
              subtitle="Typed, but not ticked"
              value={loggedStatuses.typed}
              onChange={(typed) => setLoggedStatuses({ ...loggedStatuses, typed })}
            />
          )}
          {openSetCount > 0 && (
            <SwitchRow
              title={`Log ${formatCount(openSetCount, typedSetCount > 0 ? 'other set' : 'unticked set')}`}
              subtitle="With the numbers shown in the list"
              value={loggedStatuses.open}
              onChange={(open) => setLoggedStatuses({ ...loggedStatuses, open })}
            />
          )}
        </RowGroup>
      )}
      <Button label="Save workout" isLoading={isSaving} onPress={() => onSave({ rpe, loggedStatuses })} />
    </>
  );
}
