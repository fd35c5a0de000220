import { useState } from 'react';

import { Button, RowGroup, Sheet, SwitchRow, type SheetProps } from '../../../components';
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

export function EffortSheet({
  isVisible,
  onClose,
  ...formProps
}: Pick<SheetProps, 'isVisible' | 'onClose'> & EffortFormProps) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="How hard was it?"
      subtitle="Optional. It helps your coach adjust your plan."
    >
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
