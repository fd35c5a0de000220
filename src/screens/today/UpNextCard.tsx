import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';

import type { ContentItem } from '../../api/generated';
import { AppText, Icon, Row, Stack, Touchable } from '../../components';
import { applyOpacity, colors, layout, radii, spacing } from '../../theme';
import { formatDuration } from '../../utils/units';
import { ContentCover } from '../media/shared/ContentCover';

const PLAY_DIAMETER = layout.touchTarget;

export function UpNextCard({
  item,
  onComplete,
  onPress,
}: {
  item: ContentItem;
  onComplete: () => void;
  onPress: () => void;
}) {
  function markItemDone() {
    void impactAsync(ImpactFeedbackStyle.Light);
    onComplete();
  }

  return (
    <View>
      <Touchable aria-label={`Start ${item.title}`} onPress={onPress}>
        <ContentCover item={item} variant="full" height={156} style={styles.cover}>
          <Stack gap={2} style={styles.text}>
            <AppText variant="overline">Up next · {formatDuration(item.durationMin)}</AppText>
            <AppText variant="title" numberOfLines={3}>
              {item.title}
            </AppText>
          </Stack>
          <View style={styles.play}>
            <Icon name="play" size={22} tone="onPrimary" />
          </View>
        </ContentCover>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={`${item.title} done`}
        aria-checked={false}
        onPress={markItemDone}
        style={styles.doneTarget}
      >
        <Row gap={4} style={styles.donePill}>
          <Icon name="checkmark" size={15} />
          <AppText variant="smallStrong" maxFontSizeMultiplier={1.3}>
            Mark done
          </AppText>
        </Row>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'space-between', gap: spacing.xs },
  text: { width: '58%' },
  play: {
    width: PLAY_DIAMETER,
    height: PLAY_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: PLAY_DIAMETER / 2,
    backgroundColor: colors.text,
  },
  doneTarget: {
    position: 'absolute',
    bottom: spacing.lg,
    left: spacing.lg + PLAY_DIAMETER + spacing.xs,
    minHeight: layout.touchTarget,
    justifyContent: 'center',
  },
  donePill: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.background, 0.4),
  },
});
