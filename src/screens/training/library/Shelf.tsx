import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import type { LibraryItem } from '../../../api/generated';
import { AppText, Button, Row, Stack, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { formatDuration } from '../../../utils/units';
import { ContentCover } from '../../media/shared/ContentCover';
import { describeEquipment, getContentAppearance } from '../shared/contentLabels';

/** Leaves the edge of a third tile visible, as a hint that the shelf scrolls. */
const TILE_WIDTH_RATIO = 0.415;
const MAX_TILE_WIDTH = 220;
const COVER_HEIGHT_RATIO = 0.72;

/** `30 min · Dumbbells`. A mat is named only when it is all that `item` needs. */
function describeTile(item: LibraryItem): string {
  const equipment = item.equipment.filter((key) => key !== 'mat' || item.equipment.length === 1);
  const detail = item.type === 'workout' ? describeEquipment(equipment) : getContentAppearance(item).label;
  return `${formatDuration(item.durationMin)} · ${detail}`;
}

interface ShelfProps {
  title: string;
  items: LibraryItem[];
  onOpenItem: (item: LibraryItem) => void;
  onSeeAll: () => void;
}

export function Shelf({ title, items, onOpenItem, onSeeAll }: ShelfProps) {
  const tileWidth = Math.min(MAX_TILE_WIDTH, Math.round(useWindowDimensions().width * TILE_WIDTH_RATIO));

  function renderTile({ item }: { item: LibraryItem }) {
    return (
      <Touchable style={{ width: tileWidth }} onPress={() => onOpenItem(item)}>
        <ContentCover item={item} height={Math.max(96, Math.round(tileWidth * COVER_HEIGHT_RATIO))} />
        <Stack gap={0} style={styles.caption}>
          <AppText variant="label" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {describeTile(item)}
          </AppText>
        </Stack>
      </Touchable>
    );
  }

  return (
    <Stack gap={0}>
      <Row>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <Button variant="text" label="See all" accessibilityLabel={`See all, ${title}`} onPress={onSeeAll} />
      </Row>
      <FlatList
        horizontal
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderTile}
        initialNumToRender={3}
        windowSize={3}
        snapToInterval={tileWidth + spacing.md}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.tiles}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  list: { marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  caption: { marginTop: spacing.xs },
});
