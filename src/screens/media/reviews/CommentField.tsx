import { StyleSheet, View } from 'react-native';

import { zReviewInput } from '../../../api/generated/zod.gen';
import { BareInput, Button, fieldStyles, IconButton, Row } from '../../../components';
import { spacing } from '../../../theme';
import { formatTimer } from '../../../utils/units';
import { MomentChip } from '../submissions/MomentChip';
import type { CommentDraft } from './useCommentDrafts';

const MAX_COMMENT_LENGTH = zReviewInput.shape.comments.element.shape.text.maxLength ?? undefined;

interface CommentFieldProps {
  draft: CommentDraft;
  label: string;
  isInvalid: boolean;
  onChange: (draft: CommentDraft) => void;
  /** Present for a video, where a comment can refer to a position. */
  video?: { positionSeconds: number; pauseAndGetPosition: () => number; seekTo: (seconds: number) => void };
}

export function CommentField({ draft, label, isInvalid, onChange, video }: CommentFieldProps) {
  return (
    <View style={[fieldStyles.frame, styles.frame, isInvalid && fieldStyles.invalid]}>
      {video && (
        <Row gap="lg" style={styles.moment}>
          {draft.atSeconds === null ? (
            <Button
              variant="text"
              icon="pin"
              label={`Point to ${formatTimer(video.positionSeconds)}`}
              onPress={() => onChange({ ...draft, atSeconds: video.pauseAndGetPosition() })}
            />
          ) : (
            <>
              <MomentChip atSeconds={draft.atSeconds} onSeek={video.seekTo} />
              <IconButton
                icon="close"
                label="Remove the time"
                variant="plain"
                tone="muted"
                size={20}
                onPress={() => onChange({ ...draft, atSeconds: null })}
              />
            </>
          )}
        </Row>
      )}
      <BareInput
        multiline
        aria-label={label}
        placeholder={label}
        maxLength={MAX_COMMENT_LENGTH}
        value={draft.text}
        onChangeText={(text) => onChange({ ...draft, text })}
        style={[styles.input, !video && styles.inputWithoutMoment]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'column', alignItems: 'stretch' },
  moment: { minHeight: 44, paddingHorizontal: spacing.md },
  input: {
    minHeight: 68,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  inputWithoutMoment: { minHeight: 96, paddingTop: spacing.md },
});
