import { Image, type ImageSource } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { applyOpacity, colors, gradients, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';

const COVERS = {
  workout: { gradient: gradients.coverGreen, icon: 'barbell' },
  pilates: { gradient: gradients.coverTeal, icon: 'body' },
  breathwork: { gradient: gradients.coverIndigo, icon: 'leaf' },
  meditation: { gradient: gradients.coverViolet, icon: 'moon' },
  meal: { gradient: gradients.coverAmber, icon: 'restaurant' },
  neutral: { gradient: gradients.coverSlate, icon: 'body' },
} as const;

/** Gives white text a contrast of 4.5:1 on the left of bright art. */
const TEXT_SCRIM = [applyOpacity(colors.background, 0.32), applyOpacity(colors.background, 0)] as const;
const ARC_RADII = [0.38, 0.68, 0.98, 1.28];
const THUMBNAIL_MAX_HEIGHT = 88;

interface CoverArtProps {
  type: keyof typeof COVERS;
  /** The minimum height. At 88 or less the cover is a square thumbnail with a centered icon. */
  height: number;
  icon?: IconName;
  /** Fills the cover in place of the arcs and the icon. */
  art?: ReactNode;
  /** An uploaded cover, drawn over the generated art. */
  image?: Pick<ImageSource, 'uri' | 'cacheKey'>;
  /** Rendered at the bottom of the cover. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function CoverArt({
  type,
  height,
  icon = COVERS[type].icon,
  art,
  image,
  children,
  style,
}: CoverArtProps) {
  const isThumbnail = height <= THUMBNAIL_MAX_HEIGHT;
  const iconSize = Math.min(68, height * 0.46);
  const canvasSize = height * 3;
  const center = isThumbnail
    ? { top: height / 2, right: height / 2 }
    : { top: height * 0.33, right: iconSize / 2 + spacing.lg };

  return (
    <LinearGradient
      colors={COVERS[type].gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.cover,
        { minHeight: height },
        isThumbnail && [styles.thumbnail, { width: height }],
        style,
      ]}
    >
      {art ?? (
        <View style={[styles.art, center]}>
          <Svg width={canvasSize} height={canvasSize} style={styles.arcs}>
            {ARC_RADII.map((radius) => (
              <Circle key={radius} cx="50%" cy="50%" r={radius * height} stroke={colors.border} fill="none" />
            ))}
          </Svg>
          <View style={[styles.icon, { width: iconSize, opacity: isThumbnail ? 0.75 : 0.32 }]}>
            <Icon name={icon} size={iconSize} />
          </View>
        </View>
      )}
      {art && children ? (
        <LinearGradient
          colors={TEXT_SCRIM}
          locations={[0.3, 0.7]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {image ? (
        <Image
          source={image}
          recyclingKey={image.cacheKey}
          cachePolicy="memory-disk"
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {image && children ? (
        <LinearGradient
          colors={[applyOpacity(colors.background, 0.3), applyOpacity(colors.background, 0.9)]}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', padding: spacing.lg, borderRadius: radii.cover, overflow: 'hidden' },
  thumbnail: { padding: 0, borderRadius: radii.field },
  art: { position: 'absolute', width: 0, height: 0, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute' },
  icon: { position: 'absolute' },
});
