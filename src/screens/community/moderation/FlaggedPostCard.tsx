import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { FlaggedPost, ForumPost } from '../../../api/generated';
import { AppText, Button, Card, Chip, Row, Stack, Touchable } from '../../../components';
import { colors, radii, spacing, tones } from '../../../theme';
import { PostStateChip } from '../shared/PostContent';
import { PostHeader } from '../shared/PostHeader';
import { REPORT_REASON_LABELS } from '../shared/postText';
import type { Decision } from '../shared/usePostDecision';

interface FlaggedPostCardProps {
  flaggedPost: FlaggedPost;
  pendingDecision: Decision | null;
  onDecide: (decision: Decision) => void;
  onOpenMenu?: () => void;
}

export function FlaggedPostCard({
  flaggedPost: { post, reports, heldTerms },
  pendingDecision,
  onDecide,
  onOpenMenu,
}: FlaggedPostCardProps) {
  const navigation = useNavigation();
  const earlierBodies = [...new Set(reports.map(({ reportedBody }) => reportedBody))].filter(
    (body) => body !== post.body,
  );

  return (
    <Card>
      <PostHeader post={post} onOpenMenu={onOpenMenu} />
      {earlierBodies.map((body) => (
        <Stack key={body} gap={2} style={styles.earlierBody}>
          <AppText variant="captionStrong" tone="amber">
            What was reported
          </AppText>
          <AppText>{body}</AppText>
        </Stack>
      ))}
      {post.body !== null && (
        <Touchable
          accessibilityHint="Opens the conversation"
          onPress={() => navigation.navigate('Post', { postId: post.parentId ?? post.id })}
        >
          <Stack gap={2} style={earlierBodies.length > 0 && styles.editedBody}>
            {earlierBodies.length > 0 && (
              <AppText variant="captionStrong" tone="muted">
                What it says now
              </AppText>
            )}
            <AppText>{post.body}</AppText>
          </Stack>
        </Touchable>
      )}
      <Stack gap="sm" style={styles.causes}>
        <Row gap="xs" wrap>
          <VisibilityChip post={post} />
          {heldTerms.map((term) => (
            <Chip key={term} label={`“${term}”`} />
          ))}
        </Row>
        {reports.map(({ reporter, reason, details }) => (
          <Stack key={reporter.id} gap={0}>
            <AppText variant="caption" tone="muted">
              <AppText variant="captionStrong">{REPORT_REASON_LABELS[reason]}</AppText>
              {` · ${reporter.displayName}`}
            </AppText>
            {details ? (
              <AppText variant="caption" tone="muted">
                {`“${details}”`}
              </AppText>
            ) : null}
          </Stack>
        ))}
      </Stack>
      <Row>
        <Button
          size="small"
          variant="secondary"
          label={getDismissLabel(post)}
          isLoading={pendingDecision === 'dismiss'}
          disabled={pendingDecision === 'hide'}
          onPress={() => onDecide('dismiss')}
          style={styles.button}
        />
        {post.body !== null && (
          <Button
            size="small"
            variant="danger"
            label={post.state === 'reported' ? 'Keep hidden' : 'Hide'}
            isLoading={pendingDecision === 'hide'}
            disabled={pendingDecision === 'dismiss'}
            onPress={() => onDecide('hide')}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

function getDismissLabel({ body, state }: ForumPost): string {
  if (body === null) return 'Mark as reviewed';
  if (state === 'held') return 'Approve';
  return state === 'reported' ? 'Restore' : 'Dismiss';
}

function VisibilityChip({ post: { body, state } }: { post: ForumPost }) {
  if (body === null) return <Chip label="Deleted by its author" icon="trash" />;
  return state === 'visible' ? <Chip label="Still visible" icon="eye" /> : <PostStateChip state={state} />;
}

const quoteStyle = { paddingLeft: spacing.md, borderLeftWidth: 2 };

const styles = StyleSheet.create({
  earlierBody: { ...quoteStyle, borderLeftColor: tones.amber },
  editedBody: { ...quoteStyle, borderLeftColor: colors.borderStrong },
  causes: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.field },
  button: { flex: 1 },
});
