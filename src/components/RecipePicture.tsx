import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useServices } from '../services/services';
import { applyOpacity, colors } from '../theme';
import { getRecipePictureUrls } from '../utils/recipePictures';

/** The largest `size` at which the 240 px thumbnail is sharp on a 3x screen. */
const MAX_THUMBNAIL_SIZE = 80;

interface RecipePictureProps {
  /** The `pictureId` of a recipe, planned meal, meal option or food log. Missing until the server renders it. */
  pictureId: string | null | undefined;
  /** The width and height. The image is sharp up to 240. */
  size: number;
}

/** The variant that fits `size`. After a failure it is the other one, which may be cached while offline. */
function selectUrl(apiUrl: string, pictureId: string, size: number, hasFailed: boolean): string {
  const { thumbnailUrl, fullUrl } = getRecipePictureUrls(apiUrl, pictureId);
  if (size <= MAX_THUMBNAIL_SIZE) return hasFailed ? fullUrl : thumbnailUrl;
  return hasFailed ? thumbnailUrl : fullUrl;
}

/** A recipe's photo or illustration, cached on disk. An empty plate shows until it has loaded. Decorative. */
export function RecipePicture({ pictureId, size }: RecipePictureProps) {
  const { apiUrl } = useServices();
  const [loadedId, setLoadedId] = useState<string>();
  const [failedId, setFailedId] = useState<string>();
  const isLoaded = loadedId !== undefined && loadedId === pictureId;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {/* Stays mounted, so that a recycled list row reuses its native views. */}
      <View testID="empty-plate" style={{ opacity: isLoaded ? 0 : 1 }}>
        <EmptyPlate size={size} />
      </View>
      {pictureId ? (
        <Image
          testID="recipe-picture"
          source={selectUrl(apiUrl, pictureId, size, failedId === pictureId)}
          recyclingKey={pictureId}
          cachePolicy="memory-disk"
          onLoad={() => setLoadedId(pictureId)}
          onError={() => setFailedId(pictureId)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const EmptyPlate = memo(function EmptyPlate({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={45} fill={applyOpacity(colors.text, 0.08)} stroke={applyOpacity(colors.text, 0.12)} />
      <Circle r={33} fill={applyOpacity(colors.background, 0.3)} stroke={applyOpacity(colors.text, 0.08)} />
      <Path
        d="M-13 -15v8a5 5 0 0 0 10 0v-8M-8 -15v30M11 15v-30c-6 4 -7 12 -6 18h6"
        fill="none"
        stroke={applyOpacity(colors.text, 0.4)}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
