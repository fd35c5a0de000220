import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContentItem } from '../../api/generated';
import { AppText, Icon, Row, Stack, Touchable } from '../../components';
import { colors, spacing } from '../../theme';
import { formatDuration } from '../../utils/units';
import { ContentCover } from '../training/ContentCover';

const PLAY_DIAMETER = 48;

export function UpNextCard({
  item,
  tick,
  onPress,
}: {
  item: ContentItem;
  tick: ReactNode;
  onPress: () => void;
}) {
  return (
    <View>
      <Touchable aria-label={`Start ${item.title}`} onPress={onPress}>
        <ContentCover item={item} height={136}>
          <Row align="flex-end" style={styles.content}>
            <Stack flex gap={2}>
              <AppText variant="overline">Up next · {formatDuration(item.durationMin)}</AppText>
              <AppText variant="title" numberOfLines={2}>
                {item.title}
              </AppText>
            </Stack>
            <View style={styles.play}>
              <Icon name="play" size={22} tone="onPrimary" />
            </View>
          </Row>
        </ContentCover>
      </Touchable>
      <View style={styles.tick}>{tick}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: 40 },
  play: {
    width: PLAY_DIAMETER,
    height: PLAY_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: PLAY_DIAMETER / 2,
    backgroundColor: colors.text,
  },
  tick: { position: 'absolute', top: spacing.lg, left: spacing.lg },
});
