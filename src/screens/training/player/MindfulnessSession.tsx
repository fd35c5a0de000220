import { useState } from 'react';

import { Button, ListRow, RowGroup, Screen, SectionHeader, SegmentedControl } from '../../../components';
import { useIsOffline } from '../../../stores/connectivity';
import { BreathPacer } from './BreathPacer';
import { ContentDetails, ContentVideo } from './ContentVideo';
import type { WorkoutSessionProps } from './workoutSessionProps';

const GUIDE_OPTIONS = [
  { value: 'video', label: 'Video' },
  { value: 'pacer', label: 'Pacer' },
] as const;

const POSTURE_TIP = {
  icon: 'body',
  title: 'Get comfortable',
  subtitle: 'Sit tall or lie down, somewhere you can be still.',
} as const;
const BREATHWORK_TIP = {
  icon: 'heart',
  title: 'Never strain',
  subtitle: "Breathe normally if you feel dizzy, and skip the holds if you're pregnant.",
} as const;
const MEDITATION_TIP = {
  icon: 'cloud',
  title: 'Your mind will wander',
  subtitle: 'Noticing, and coming back, is the whole practice.',
} as const;

export function MindfulnessSession({
  item,
  draft,
  updateDraft,
  notices,
  isSaving,
  onComplete,
}: WorkoutSessionProps) {
  const isOffline = useIsOffline();
  const [guide, setGuide] = useState<'video' | 'pacer'>(isOffline || !item.videoId ? 'pacer' : 'video');
  const { breathPattern } = item;

  return (
    <Screen
      header={
        breathPattern &&
        item.videoId && <SegmentedControl options={GUIDE_OPTIONS} value={guide} onChange={setGuide} />
      }
      footer={
        <Button
          label="Complete"
          isLoading={isSaving}
          onPress={() => onComplete({ rpe: null, exercises: [], records: [] })}
        />
      }
    >
      {breathPattern && guide === 'pacer' ? (
        <BreathPacer
          pattern={breathPattern}
          durationMin={item.durationMin}
          onPhaseStart={() => updateDraft()}
        />
      ) : (
        <ContentVideo item={item} startSeconds={draft.positionSeconds} updateDraft={updateDraft} />
      )}
      {notices}
      <ContentDetails item={item} />
      <SectionHeader title="Before you begin" />
      <RowGroup>
        {[POSTURE_TIP, item.type === 'breathwork' ? BREATHWORK_TIP : MEDITATION_TIP].map((tip) => (
          <ListRow key={tip.title} iconTone="violet" {...tip} />
        ))}
      </RowGroup>
    </Screen>
  );
}
