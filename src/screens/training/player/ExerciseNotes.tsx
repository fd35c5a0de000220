import { StyleSheet } from 'react-native';

import { AppText, Icon, Row, Stack, type IconName } from '../../../components';
import { useMemberCatalog } from '../../../hooks/training/useMemberExercises';
import { useAccount } from '../../../hooks/useAccount';
import type { Tone } from '../../../theme';
import type { Proposal } from '../../../utils/progression';
import { describeReplacement } from './playerLabels';
import type { ExerciseRows } from './setRows';

interface NoteStyle {
  icon: IconName;
  tone: Tone;
}

const PROPOSAL_STYLES: Record<Proposal['reason'], NoteStyle> = {
  first_time: { icon: 'sparkles-outline', tone: 'muted' },
  repeat: { icon: 'time-outline', tone: 'muted' },
  coach_load: { icon: 'person-outline', tone: 'blue' },
  pain: { icon: 'bandage-outline', tone: 'amber' },
  long_break: { icon: 'leaf-outline', tone: 'amber' },
  top_effort: { icon: 'leaf-outline', tone: 'amber' },
  more_reps: { icon: 'trending-up', tone: 'primary' },
  next_weight: { icon: 'trending-up', tone: 'primary' },
  top_of_range: { icon: 'trophy-outline', tone: 'primary' },
};

function Note({ icon, tone, text }: NoteStyle & { text: string }) {
  return (
    <Row gap={8} align="flex-start">
      <Icon name={icon} size={17} tone={tone} />
      <AppText variant="caption" tone="muted" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

interface ExerciseNotesProps {
  exercise: ExerciseRows['exercise'];
  /** The other exercises of its superset. */
  partners: ExerciseRows[];
  /** Shown when the proposal has no message. */
  fallbackMessage?: string;
}

/** The reason for the proposed sets, what `exercise` replaces, and its superset. */
export function ExerciseNotes({
  exercise: { proposal, replaces },
  partners,
  fallbackMessage,
}: ExerciseNotesProps) {
  const catalog = useMemberCatalog(useAccount().id).data;
  const message = proposal?.message ?? fallbackMessage;
  if (!message && !replaces && partners.length === 0) return null;
  const partnerNames = partners.map(({ exercise }) => exercise.name).join(' and ');
  return (
    <Stack gap={4}>
      {message ? <Note {...PROPOSAL_STYLES[proposal?.reason ?? 'repeat']} text={message} /> : null}
      {replaces && <Note icon="swap-horizontal" tone="blue" text={describeReplacement(replaces, catalog)} />}
      {partners.length > 0 && (
        <Note icon="repeat" tone="violet" text={`Superset: alternate with ${partnerNames}.`} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
