import { APPEARANCES, type Appearance } from './appearances';
import { drawBody } from './drawBody';
import { drawProp, getPropExtent } from './drawProps';
import { projectToPoint, SIDE_CAMERA, traceCapsule, traceEllipse } from './paths';
import { solveSkeleton, type Skeleton } from './skeleton';
import type { Demonstration, Shape } from './types';
import type { Vector } from './vectors';

/** Clears the head, hair and weights, which extend beyond the joints. */
const MARGIN = 34;
const MIN_VIEW_WIDTH = 230;
const FLOOR_DEPTH = -200;

export interface Figure {
  viewBox: string;
  /** In drawing order. `paths` has one entry per frame, from the first pose to the last. */
  layers: { fill: string; paths: string[] }[];
}

/** Selects an entry by a hash of `key`, so a demonstration always has the same appearance and backdrop. */
export function selectByKey<Entries extends readonly [unknown, ...unknown[]]>(
  entries: Entries,
  key: string,
): Entries[number] {
  const hash = [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 1_000_003, 0);
  return entries[hash % entries.length] ?? entries[0];
}

export function getAppearance(key: string): Appearance {
  return selectByKey(APPEARANCES, key);
}

function listJoints({ head, pelvis, arms, legs }: Skeleton): Vector[] {
  return [head.center, pelvis.center, ...[...arms, ...legs].flatMap((limb) => [limb.middle, limb.tip])];
}

function measureBounds(demonstration: Demonstration, skeletons: Skeleton[]) {
  const { camera = SIDE_CAMERA, props = [] } = demonstration;
  const points = [...skeletons.flatMap(listJoints), ...props.flatMap(getPropExtent)].map((point) =>
    projectToPoint(point, camera),
  );
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(0, ...ys) };
}

/** Draws `frameCount` evenly spaced frames. A single frame shows the last pose. */
export function drawFigure(demonstration: Demonstration, appearance: Appearance, frameCount: number): Figure {
  const { camera = SIDE_CAMERA, props = [], hasMat } = demonstration;
  const skeletons = Array.from({ length: frameCount }, (_, index) =>
    solveSkeleton(demonstration, frameCount === 1 ? 1 : index / (frameCount - 1)),
  );
  const { left, right, top, bottom } = measureBounds(demonstration, skeletons);
  const width = Math.max(MIN_VIEW_WIDTH, right - left + 2 * MARGIN);
  const centerX = (left + right) / 2;
  const floorRadius = 2 + camera.elevation;
  const matHalfLength = width / 2 - floorRadius;
  const floor: Shape = {
    path: hasMat
      ? traceCapsule([centerX - matHalfLength, 1], floorRadius, [centerX + matHalfLength, 1])
      : traceEllipse([centerX, 1], width / 2 - 10, floorRadius),
    fill: hasMat ? '#FFFFFF30' : '#00000030',
    depth: FLOOR_DEPTH,
  };

  const frames = skeletons.map((skeleton) => [
    floor,
    ...drawBody(skeleton, appearance, camera),
    ...props.flatMap((prop) => drawProp(prop, skeleton, camera)),
  ]);
  // The last frame fixes the order and colors, so only the paths change during the animation.
  const layers = (frames.at(-1) ?? [])
    .map(({ fill, depth }, index) => ({
      fill,
      depth,
      paths: frames.map((frame) => frame[index]?.path ?? ''),
    }))
    .sort((first, second) => first.depth - second.depth);
  const height = Math.max(bottom, floorRadius) + 10 - top + MARGIN;
  return { viewBox: [centerX - width / 2, top - MARGIN, width, height].map(Math.round).join(' '), layers };
}

const stillFigures = new Map<Demonstration, Map<Appearance, Figure>>();

/** The last pose. Cached, because lists draw the same figures as they scroll. */
export function drawStillFigure(demonstration: Demonstration, appearanceKey: string): Figure {
  const appearance = getAppearance(appearanceKey);
  const figures = stillFigures.get(demonstration) ?? new Map<Appearance, Figure>();
  const figure = figures.get(appearance) ?? drawFigure(demonstration, appearance, 1);
  stillFigures.set(demonstration, figures.set(appearance, figure));
  return figure;
}
