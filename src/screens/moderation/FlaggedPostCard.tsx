import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { FlaggedPost } from '../../api/generated';
import { AppText, Button, Card, Chip, Row, Stack, Touchable } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { PostStateChip } from '../community/PostContent';
import { PostHeader } from '../community/PostHeader';
import { REPORT_REASON_LABELS } from '../community/postText';
import type { Decision } from './usePostDecision';

interface FlaggedPostCardProps {
  flaggedPost: FlaggedPost;
  pendingDecision: Decision | null;
  onDecide: (decision: Decision) => void;
  onOpenMenu: () => void;
}

export function FlaggedPostCard({
  flaggedPost: { post, reports, heldTerms },
  pendingDecision,
  onDecide,
  onOpenMenu,
}: FlaggedPostCardProps) {
  const navigation = useNavigation();
  return (
    <Card>
      <PostHeader post={post} onOpenMenu={onOpenMenu} />
      <Touchable
        accessibilityHint="Opens the conversation"
        onPress={() => navigation.navigate('Post', { postId: post.parentId ?? post.id })}
      >
        <AppText>{post.body}</AppText>
      </Touchable>
      <Stack gap="sm" style={styles.causes}>
        <Row gap="xs" wrap>
          {post.state === 'visible' ? (
            <Chip label="Still visible" icon="eye" />
          ) : (
            <PostStateChip state={post.state} />
          )}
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
          label={post.state === 'held' ? 'Approve' : 'Dismiss'}
          isLoading={pendingDecision === 'dismiss'}
          disabled={pendingDecision === 'hide'}
          onPress={() => onDecide('dismiss')}
          style={styles.button}
        />
        <Button
          size="small"
          variant="danger"
          label="Hide"
          isLoading={pendingDecision === 'hide'}
          disabled={pendingDecision === 'dismiss'}
          onPress={() => onDecide('hide')}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  causes: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.field },
  button: { flex: 1 },
});
