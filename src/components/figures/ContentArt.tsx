import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { calmPalettes, type figureBackdrops } from '../../theme';
import { CalmScene } from './CalmScene';
import { selectByKey } from './drawFigure';
import { ExerciseFigure } from './ExerciseFigure';

interface ArtProps {
  /** Moves the subject to the right, beside the cover's text. */
  isBesideText: boolean;
}

interface WorkoutArtProps extends ArtProps {
  demonstration: string;
  backdrop: (typeof figureBackdrops)[number];
}

interface MindfulnessArtProps extends ArtProps {
  type: 'breathwork' | 'meditation';
  /** Selects the colors and the figure's appearance. */
  variantKey: string;
}

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Fills its parent with a still figure on a gradient. */
export function WorkoutArt({ demonstration, backdrop, isBesideText }: WorkoutArtProps) {
  return (
    <LinearGradient {...DIAGONAL} colors={backdrop} style={StyleSheet.absoluteFill}>
      <ExerciseFigure
        isTransparent
        demonstration={demonstration}
        style={[styles.figure, isBesideText && styles.figureBesideText]}
      />
    </LinearGradient>
  );
}

/** Fills its parent with a calm scene. */
export function MindfulnessArt({ type, variantKey, isBesideText }: MindfulnessArtProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const palette = selectByKey(calmPalettes, variantKey);
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <LinearGradient colors={palette.sky} style={StyleSheet.absoluteFill} />
      <View style={StyleSheet.absoluteFill}>
        {size.height > 0 && (
          <CalmScene
            type={type}
            palette={palette}
            appearanceKey={variantKey}
            centerRatio={isBesideText ? 0.76 : 0.5}
            width={size.width}
            height={size.height}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { position: 'absolute', top: '2%', bottom: '2%', left: 0, right: 0 },
  figureBesideText: { left: '52%' },
});
