import { useState } from 'react';

import type { Joint } from '../../../api/generated';
import { zPainReportInput } from '../../../api/generated/zod.gen';
import { Button, ChipGroup, SectionHeader, SegmentedControl, TextField } from '../../../components';
import { reportPain } from '../../../hooks/training/useMemberExercises';
import { JOINT_OPTIONS } from '../shared/exerciseLabels';

const FOLLOW_UP_OPTIONS = [
  { value: 'swap', label: 'Swap it' },
  { value: 'skip', label: 'Skip it' },
  { value: 'continue', label: 'Carry on' },
] as const;

export type PainFollowUp = (typeof FOLLOW_UP_OPTIONS)[number]['value'];

interface PainFormProps {
  exerciseId: string;
  /** An exercise without pending sets has no follow-up to choose. */
  isDone: boolean;
  /** Called after the report is queued. */
  onReport: (followUp: PainFollowUp, area: Joint | null) => void;
}

export function PainForm({ exerciseId, isDone, onReport }: PainFormProps) {
  const [area, setArea] = useState<Joint | null>(null);
  const [note, setNote] = useState('');
  const [followUp, setFollowUp] = useState<PainFollowUp>(isDone ? 'continue' : 'swap');
  const [isSaving, setIsSaving] = useState(false);

  async function submitReport() {
    setIsSaving(true);
    if (await reportPain({ exerciseId, area, note: note.trim() })) onReport(followUp, area);
    else setIsSaving(false);
  }

  return (
    <>
      <SectionHeader title="Where?" />
      <ChipGroup
        label="Where it hurts"
        options={JOINT_OPTIONS}
        value={area}
        onChange={(joint) => setArea(joint === area ? null : joint)}
      />
      <TextField
        label="What does it feel like? (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={zPainReportInput.shape.note.maxLength ?? undefined}
        returnKeyType="done"
      />
      {!isDone && (
        <>
          <SectionHeader title="For today" />
          <SegmentedControl options={FOLLOW_UP_OPTIONS} value={followUp} onChange={setFollowUp} />
        </>
      )}
      <Button label="Tell my coach" isLoading={isSaving} onPress={submitReport} />
    </>
  );
}
