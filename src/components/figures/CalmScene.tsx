import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, type calmPalettes } from '../../theme';
import { SEATED_BREATHING } from './demonstrations/pilates';
import { drawStillFigure } from './drawFigure';

const RING_RADII = [84, 108, 134];
const STAR_POINTS = [
  [-150, -118],
  [-104, -72],
  [-72, -134],
  [-22, -104],
  [84, -128],
  [118, -84],
  [160, -120],
] as const;
/** The hills extend past the view box, so that they span a cover of any width. */
const FAR_HILLS =
  'M-900 -30Q-640 -80 -420 -26Q-300 -2 -170 -44Q-100 -66 -20 -26Q70 -70 170 -30Q400 20 900 -50V60H-900Z';
const NEAR_HILLS = 'M-900 0Q-500 -40 -260 -4Q-150 10 -40 -10Q80 -28 220 0Q500 24 900 -16V60H-900Z';

interface CalmSceneProps {
  type: 'breathwork' | 'meditation';
  palette: (typeof calmPalettes)[number];
  /** Selects the figure's skin, hair and build. */
  appearanceKey: string;
  /** The horizontal position of the scene's center, from 0 to 1. */
  centerRatio: number;
  width: number;
  height: number;
}

const SCENE_HEIGHT = 180;

/** A seated figure within rings for breathwork, and a sun or moon over hills for meditation. */
export const CalmScene = memo(function CalmScene({
  type,
  palette,
  appearanceKey,
  centerRatio,
  width,
  height,
}: CalmSceneProps) {
  const sceneWidth = (SCENE_HEIGHT * width) / height;
  const isBreathwork = type === 'breathwork';
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-sceneWidth * centerRatio} -158 ${sceneWidth} ${SCENE_HEIGHT}`}
    >
      {RING_RADII.map((radius) => (
        <Circle
          key={radius}
          cy={-66}
          r={isBreathwork ? radius : radius - 32}
          fill={palette.light}
          opacity={0.09}
        />
      ))}
      <Circle cy={-66} r={isBreathwork ? 62 : 32} fill={palette.light} opacity={isBreathwork ? 0.3 : 0.95} />
      {!isBreathwork && (
        <G fill={colors.text} opacity={0.6}>
          {STAR_POINTS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={1.5} />
          ))}
        </G>
      )}
      {!isBreathwork && <Path d={FAR_HILLS} fill={palette.hills} opacity={0.85} />}
      <Path d={NEAR_HILLS} fill={isBreathwork ? palette.hills : colors.background} opacity={0.4} />
      {isBreathwork &&
        drawStillFigure(SEATED_BREATHING, appearanceKey).layers.map(({ fill, paths }, index) => (
          <Path key={index} fill={fill} d={paths[0]} />
        ))}
    </Svg>
  );
});
