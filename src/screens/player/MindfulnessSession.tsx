import { useState } from 'react';

import { Button, Screen, SegmentedControl } from '../../components';
import { useIsOffline } from '../../stores/connectivity';
import { BreathPacer } from './BreathPacer';
import { ContentDetails, ContentVideo } from './ContentVideo';
import type { SessionProps } from './sessionProps';

const GUIDE_OPTIONS = [
  { value: 'video', label: 'Video' },
  { value: 'pacer', label: 'Pacer' },
] as const;

export function MindfulnessSession({
  item,
  draft,
  updateDraft,
  notices,
  isSaving,
  onComplete,
}: SessionProps) {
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
    </Screen>
  );
}
