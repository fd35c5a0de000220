import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Announcement } from '../../api/generated';
import { AppText, Card, Icon, IconButton, Row, Touchable } from '../../components';
import { saveLog } from '../../hooks/useLogs';
import { applyOpacity, colors, spacing } from '../../theme';
import { getFirstName } from '../../utils/names';

export const AnnouncementCard = memo(function AnnouncementCard({
  postId,
  authorName,
  excerpt,
}: Announcement) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Icon name="megaphone" size={18} tone="violet" />
        <AppText variant="overline" tone="violet" role="heading" numberOfLines={1} style={styles.title}>
          {`From ${getFirstName(authorName)}`}
        </AppText>
        <IconButton
          icon="close"
          label="Dismiss announcement"
          variant="plain"
          tone="muted"
          size={24}
          onPress={() => void saveLog('announcementDismissal', { postId })}
        />
      </Row>
      <Touchable onPress={() => navigation.navigate('Post', { postId })} style={styles.text}>
        <AppText numberOfLines={3}>{excerpt}</AppText>
        <AppText variant="label" tone="violet">
          Read and reply
        </AppText>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderColor: applyOpacity(colors.violet, 0.4) },
  title: { flex: 1 },
  text: { gap: spacing.xs },
});
