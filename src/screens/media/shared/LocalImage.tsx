import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/Icon';
import { colors } from '../../../theme';

interface LocalImageProps {
  source: string | null | undefined;
  accessibilityLabel?: string;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

/** A photo on the phone that is not uploaded yet. It has no thumbnail, so it is decoded at the view's size. */
export function LocalImage({ source, accessibilityLabel, style }: LocalImageProps) {
  const [failedSource, setFailedSource] = useState<LocalImageProps['source']>();
  const hasFailed = Boolean(source) && source === failedSource;
  return (
    <View style={[styles.frame, style]}>
      {hasFailed && <Icon name="image-outline" size={26} tone="muted" />}
      <Image
        source={source}
        accessibilityLabel={accessibilityLabel}
        cachePolicy="none"
        enforceEarlyResizing
        onError={() => setFailedSource(source)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
